import type { ReactElement } from 'react';
import type { StorageProblem } from '../../storage/repository';
import { formatCollectionNames } from '../../utils/formatCollections';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { PROBLEM_MESSAGES } from './problemMessages';

type Props = {
  problems: readonly StorageProblem[];
  onRetry: () => void;
  onDismiss: () => void;
  onClose: () => void;
};

export function StorageProblemsSheet(props: Props): ReactElement {
  const { problems, onRetry, onDismiss, onClose } = props;
  const types = [...new Set(problems.map(({ type }) => type))];
  const getNames = (type: StorageProblem['type']): string =>
    formatCollectionNames(
      problems.filter((problem) => problem.type === type).map((problem) => problem.collectionName),
    );

  return (
    <BottomSheet
      title="Some data didn’t load"
      onClose={onClose}
      renderFooter={(close) =>
        // An unreadable list looks empty, so its notice stays until the list has loaded.
        types.includes('unreadable') ? (
          <Button label="Try again" icon="refresh" onPress={() => close(onRetry)} />
        ) : (
          <Button label="Hide this notice" variant="secondary" onPress={() => close(onDismiss)} />
        )
      }
    >
      {types.map((type) => (
        <Card key={type}>
          <ListRow
            overline={getNames(type)}
            overlineColor="statusWarning"
            title={PROBLEM_MESSAGES[type].cause}
            subtitle={PROBLEM_MESSAGES[type].advice}
          />
        </Card>
      ))}
    </BottomSheet>
  );
}
