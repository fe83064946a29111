import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PenaltyAttempt } from '../../domain/penalty';
import { calculatePenaltyReadiness } from '../../domain/scores';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { formatScore } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { OUTCOME_APPEARANCES } from './penaltyText';

const MARKER_COUNT = 5;
const MARKER_SIZE = 18;

type Props = { attemptsOldestFirst: readonly PenaltyAttempt[] };

/** The last five outcomes and the readiness. Decorative: `AttemptHistory` states both in full. */
export const Scoreboard = memo(function Scoreboard({ attemptsOldestFirst }: Props): ReactElement {
  const attempts = attemptsOldestFirst.slice(-MARKER_COUNT);
  return (
    <View aria-hidden style={styles.scoreboard}>
      {Array.from({ length: MARKER_COUNT }, (_, index) => {
        const attempt = attempts[index];
        const appearance = attempt && OUTCOME_APPEARANCES[attempt.outcome];
        const backgroundColor = colors[appearance?.color ?? 'divider'];
        return (
          <View key={index} style={[commonStyles.centered, styles.marker, { backgroundColor }]}>
            {appearance && <Icon name={appearance.icon} size={12} color="screenBackground" />}
          </View>
        );
      })}
      <AppText variant="label" color="mutedText" allowFontScaling={false} style={styles.label}>
        Readiness
      </AppText>
      <AppText variant="figureSmall" allowFontScaling={false}>
        {formatScore(calculatePenaltyReadiness(attemptsOldestFirst))}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  scoreboard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 30,
    paddingHorizontal: spacing.lg,
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: MARKER_SIZE / 2 },
  label: { flex: 1, textAlign: 'right' },
});
