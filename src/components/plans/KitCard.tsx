import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ChecklistItem, getChecklistProgress } from '../../domain/checklist';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { formatKitCount, formatSpokenKitCount } from '../../utils/formatMatchday';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { AnimatedTick } from './AnimatedTick';

type Props = { checklist: readonly ChecklistItem[]; onToggle: (itemId: string) => void };

export function KitCard({ checklist, onToggle }: Props): ReactElement {
  const kit = getChecklistProgress(checklist);
  const isEmpty = kit.itemCount === 0;
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={isEmpty ? 'Kit bag' : `Kit bag, ${formatSpokenKitCount(kit)}`}
        style={commonStyles.spaceBetween}
      >
        <AppText variant="label" color="mutedText">
          Kit bag
        </AppText>
        {!isEmpty && (
          <AppText
            variant="bodyBold"
            color={kit.doneCount === kit.itemCount ? 'statusSuccess' : 'text'}
          >
            {formatKitCount(kit)}
          </AppText>
        )}
      </View>
      {isEmpty && (
        <AppText color="mutedText" style={styles.item}>
          Nothing on the list. Edit the plan to add your kit.
        </AppText>
      )}
      {checklist.map(({ id, text, done }) => (
        <Touchable
          key={id}
          role="checkbox"
          label={text}
          aria-checked={done}
          onPress={() => onToggle(id)}
          style={[commonStyles.row, styles.item]}
        >
          <AnimatedTick isTicked={done} />
          <AppText
            color={done ? 'mutedText' : 'text'}
            style={[commonStyles.fill, done && styles.doneText]}
          >
            {text}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  item: { paddingVertical: spacing.sm },
  doneText: { textDecorationLine: 'line-through' },
});
