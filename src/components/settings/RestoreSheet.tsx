import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BackupCollections } from '../../domain/mergeCollections';
import type { Backup } from '../../storage/backupFormat';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { COLLECTION_LABELS, formatCollectionNames } from '../../utils/formatCollections';
import { formatFullDate } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorMessage } from '../ui/ErrorMessage';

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
  const total = totalCount.toLocaleString('en-GB');
  const change = newCount > 0 ? `${newCount.toLocaleString('en-GB')} new` : 'Nothing new';
  return (
    <Card accessible role="img" aria-label={`${label}: ${total}. ${change}`} style={styles.tile}>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
      <View style={commonStyles.spaceBetween}>
        <AppText variant="figureSmall">{total}</AppText>
        <AppText variant="captionBold" color={newCount > 0 ? 'statusSuccess' : 'mutedText'}>
          {change}
        </AppText>
      </View>
    </Card>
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
      <View style={commonStyles.wrap}>
        {PREVIEWED_NAMES.map((name) => (
          <RecordCount
            key={name}
            label={COLLECTION_LABELS[name]}
            totalCount={collections[name].length}
            newCount={countNewRecords(name)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '45%', paddingVertical: spacing.md },
});
