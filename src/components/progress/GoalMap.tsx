import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ZoneTally } from '../../domain/breakdowns';
import { ZONE_LABELS } from '../../domain/penalty';
import { colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/typography';
import { formatNumber } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { ChartCard } from './ChartCard';
import { formatPenaltyCount, formatPercent } from './formatProgress';

const MAX_ZONE_OPACITY = 0.45;

function ZoneCell({ zone, scoredCount, takenCount }: ZoneTally): ReactElement {
  const isUntried = takenCount === 0;
  const fraction = isUntried ? 0 : scoredCount / takenCount;
  const spokenTally = isUntried ? 'no shots' : `${scoredCount} of ${takenCount} scored`;
  // Cubed, because most rates lie above one half and would otherwise look alike.
  const backgroundColor = getTint('statusSuccess', fraction ** 3 * MAX_ZONE_OPACITY);
  return (
    <View
      accessible
      role="img"
      aria-label={`${ZONE_LABELS[zone]}: ${spokenTally}`}
      style={[commonStyles.centered, styles.zone, { backgroundColor }]}
    >
      {!isUntried && <AppText variant="figureSmall">{formatPercent(fraction)}</AppText>}
      <AppText
        variant="caption"
        color={isUntried ? 'mutedText' : 'text'}
        isCentered
        maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
        style={styles.tally}
      >
        {isUntried ? 'No shots' : `${scoredCount}/${takenCount}`}
      </AppText>
    </View>
  );
}

type Props = { tallies: readonly ZoneTally[]; attemptCount: number };

export function GoalMap({ tallies, attemptCount }: Props): ReactElement {
  const scoredCount = tallies.reduce((sum, tally) => sum + tally.scoredCount, 0);
  return (
    <ChartCard
      title="Goal map"
      subtitle={`Scored ${formatNumber(scoredCount)} of ${formatPenaltyCount(attemptCount)}`}
    >
      <View>
        <View style={styles.goal}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 300 180" preserveAspectRatio="none">
              {/* Two dashed strokes as wide as the goal draw the net. */}
              <Path
                d="M0 90 H300"
                stroke={colors.controlBackground}
                strokeWidth={180}
                strokeDasharray="1 11"
              />
              <Path
                d="M150 0 V180"
                stroke={colors.controlBackground}
                strokeWidth={300}
                strokeDasharray="1 11"
              />
            </Svg>
          </View>
          {tallies.map((tally) => (
            <ZoneCell key={tally.zone} {...tally} />
          ))}
        </View>
        <View style={styles.grass} />
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  goal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginHorizontal: spacing.xs,
    padding: spacing.xs,
    borderWidth: 4,
    borderBottomWidth: 0,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    borderColor: colors.text,
    backgroundColor: colors.nightSky,
  },
  zone: { flexGrow: 1, flexBasis: '30%', minHeight: 56, borderRadius: spacing.sm },
  tally: { fontSize: 11 },
  grass: { height: spacing.md, borderRadius: spacing.xs, backgroundColor: colors.grass },
});
