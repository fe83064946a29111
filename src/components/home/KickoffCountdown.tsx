import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS, useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';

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
  const remainingMs = Math.max(0, Date.parse(kickoffAt) - now.getTime());
  return (
    <View role="timer" testID="kickoff-countdown" style={styles.countdown}>
      {getCountdownParts(Math.ceil(remainingMs / SECOND_MS)).map(({ value, unit }) => (
        <View key={unit} style={styles.part}>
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
  countdown: { flexDirection: 'row', gap: spacing.sm },
  // On a narrow screen each unit wraps below its digits.
  part: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  digits: { minWidth: 58, fontSize: 58, lineHeight: 66 },
});
