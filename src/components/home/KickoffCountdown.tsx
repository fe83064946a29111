import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SECOND_MS, useNow } from '../../hooks/useNow';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';

/** The narrowest window, at the default text size, that fits each unit beside its digits. */
const INLINE_UNITS_MIN_WIDTH = 375;

function getCountdownParts(totalSeconds: number): { value: number; unit: string }[] {
  const days = Math.floor(totalSeconds / 86_400);
  const parts = [
    { value: days, unit: days === 1 ? 'day' : 'days' },
    { value: Math.floor(totalSeconds / 3600) % 24, unit: 'hrs' },
    { value: Math.floor(totalSeconds / 60) % 60, unit: 'min' },
    { value: totalSeconds % 60, unit: 'sec' },
  ];
  return days > 0 ? parts.slice(0, 3) : parts.slice(1);
}

/** The only part of Home that renders each second. */
export function KickoffCountdown({ kickoffAt }: { kickoffAt: string }): ReactElement {
  const now = useNow(SECOND_MS);
  const { width, fontScale } = useWindowDimensions();
  const hasInlineUnits = width / fontScale >= INLINE_UNITS_MIN_WIDTH;
  const remainingMs = Math.max(0, Date.parse(kickoffAt) - now.getTime());
  const parts = getCountdownParts(Math.ceil(remainingMs / SECOND_MS));
  // Without the smallest unit, so that a focused screen reader does not repeat it each second.
  const spokenParts = parts.slice(0, 2).map(({ value, unit }) => `${value} ${unit}`);
  return (
    <View
      accessible
      role="timer"
      aria-label={`Kickoff in ${spokenParts.join(' ')}`}
      style={styles.countdown}
    >
      {parts.map(({ value, unit }) => (
        <View key={unit} style={[commonStyles.fill, hasInlineUnits && styles.inlinePart]}>
          <AppText
            variant="figure"
            color="onAccentFill"
            allowFontScaling={false}
            style={styles.digits}
          >
            {String(value).padStart(2, '0')}
          </AppText>
          <AppText variant="label" color="onAccentFill" maxFontSizeMultiplier={1.5}>
            {unit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row' },
  inlinePart: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  digits: { fontSize: 58, lineHeight: 66 },
});
