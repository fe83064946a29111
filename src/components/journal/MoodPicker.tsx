import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Mood, MOOD_LABELS, MOODS } from '../../domain/journal';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { MoodFace } from './MoodFace';

type Props = { value: Mood | undefined; onChange: (mood: Mood) => void };

export function MoodPicker({ value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.group}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            label={MOOD_LABELS[mood]}
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            style={[commonStyles.centered, styles.option, isSelected && styles.selected]}
          >
            <MoodFace mood={mood} size={30} color={isSelected ? 'onAccentFill' : undefined} />
            <AppText
              variant="captionBold"
              color={isSelected ? 'onAccentFill' : 'mutedText'}
              style={styles.label}
            >
              {MOOD_LABELS[mood]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...commonStyles.wrap, gap: spacing.xs + 2 },
  option: {
    flexGrow: 1,
    minWidth: 46,
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.cardBackground,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { fontSize: 11 },
});
