import type { ReactElement } from 'react';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function StorageNotice(): ReactElement | null {
  const hasProblems = useAppState((state) => state.storageProblems.length > 0);
  const { dismissStorageProblems } = useActions();
  if (!hasProblems) return null;
  return (
    <Card tint="statusWarning">
      <ListRow
        title="Some of your data couldn’t be read"
        trailing={<IconButton label="Dismiss" icon="close" onPress={dismissStorageProblems} />}
      />
    </Card>
  );
}
