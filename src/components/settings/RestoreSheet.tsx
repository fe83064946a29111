import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BackupCollections } from '../../domain/mergeCollections';
import type { Backup } from '../../storage/backupFormat';
import { commonStyles } from '../../theme/commonStyles';
import { COLLECTION_LABELS, formatCollectionNames } from '../../utils/formatCollections';
import { formatFullDate } from '../../utils/formatDate';
import { formatNumber } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorMessage } from '../ui/ErrorMessage';
import { ListRow } from '../ui/ListRow';

const PREVIEWED_NAMES = [
  'plans',
  'journalEntries',
  'warmupRuns',
  'focusSessions',
  'penaltyAttempts',
  'badgeUnlocks',
] as const;

type Props = {
  backup: Backup;
  /** How many of the backup's records in a collection are not on the phone. */
  countNewRecords: (name: keyof BackupCollections) => number;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
};

type CountProps = { label: string; totalCount: number; newCount: number };

function RecordCount({ label, totalCount, newCount }: CountProps): ReactElement {
  const total = formatNumber(totalCount);
  const change = newCount > 0 ? `${formatNumber(newCount)} new` : 'Nothing new';
  return (
    <View accessible role="img" aria-label={`${label}: ${total}. ${change}`}>
      <ListRow
        title={label}
        action={
          <View style={commonStyles.row}>
            {newCount > 0 && (
              <AppText variant="captionBold" color="statusSuccess">
                {change}
              </AppText>
            )}
            <AppText variant="figureSmall">{total}</AppText>
          </View>
        }
      />
    </View>
  );
}

export function RestoreSheet({ backup, countNewRecords, onConfirm, onClose }: Props): ReactElement {
  const { createdAt, collections, incompleteCollections } = backup;
  return (
    <BottomSheet
      title="Restore this backup?"
      onClose={onClose}
      renderFooter={(close) => <Button label="Restore backup" onPress={() => close(onConfirm)} />}
    >
      <AppText color="mutedText">
        Saved {formatFullDate(new Date(createdAt))}. Nothing on this phone is removed. Where both
        have a record, the later edit stays.
      </AppText>
      {incompleteCollections.length > 0 && (
        <ErrorMessage
          message={`This backup is incomplete: ${formatCollectionNames(incompleteCollections)} couldn’t be read when it was saved.`}
        />
      )}
      <Card style={commonStyles.stack}>
        {PREVIEWED_NAMES.map((name) => (
          <RecordCount
            key={name}
            label={COLLECTION_LABELS[name]}
            totalCount={collections[name].length}
            newCount={countNewRecords(name)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
