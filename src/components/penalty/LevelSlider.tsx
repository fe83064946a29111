import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';

const MIN_LEVEL = 1;
const MAX_LEVEL = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { label: string; value: number; onChange: (value: number) => void };

/** A slider from 1 to 10. The row is the accessible element: the native slider speaks a percentage. */
export function LevelSlider({ label, value, onChange }: Props): ReactElement {
  function changeLevel(level: number): void {
    const nextValue = Math.min(Math.max(Math.round(level), MIN_LEVEL), MAX_LEVEL);
    if (nextValue !== value) onChange(nextValue);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    changeLevel(nativeEvent.actionName === 'increment' ? value + 1 : value - 1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={MIN_LEVEL}
      aria-valuemax={MAX_LEVEL}
      aria-valuenow={value}
      aria-valuetext={`${value} out of ${MAX_LEVEL}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={commonStyles.spaceBetween}
    >
      <AppText variant="label" color="mutedText" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden style={styles.control}>
        <Slider
          testID={`slider-${label}`}
          minimumValue={MIN_LEVEL}
          maximumValue={MAX_LEVEL}
          step={1}
          value={value}
          onValueChange={changeLevel}
          tapToSeek
          minimumTrackTintColor={colors.accentText}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
        <AppText variant="figureSmall" style={styles.value}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 72 },
  // With large text the slider wraps below its label.
  control: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: 26, textAlign: 'right' },
});
