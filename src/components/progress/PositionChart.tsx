import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { PositionShare } from '../../domain/breakdowns';
import { type Position, POSITION_LABELS } from '../../domain/journal';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii } from '../../theme/metrics';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { Artwork } from '../ui/Artwork';
import { ChartCard } from './ChartCard';
import { formatMatchCount, formatPercent } from './formatProgress';
import { InsightCard } from './InsightCard';
import { ScoreBar } from './ScoreBar';

const PITCH_WIDTH = 320;
const PITCH_HEIGHT = 160;
const MIN_RADIUS = 15;
const MAX_RADIUS = 27;
const LABEL_SIZE = 32;

/** The team attacks from left to right. */
const MARKER_CENTERS: Record<Position, { x: number; y: number }> = {
  GK: { x: 32, y: 80 },
  CB: { x: 76, y: 102 },
  FB: { x: 92, y: 36 },
  DM: { x: 122, y: 80 },
  CM: { x: 168, y: 102 },
  AM: { x: 214, y: 80 },
  W: { x: 250, y: 36 },
  ST: { x: 272, y: 92 },
};

export function PositionChart({ shares }: { shares: readonly PositionShare[] }): ReactElement {
  const title = 'Position split';
  if (shares.length === 0) {
    return (
      <InsightCard
        title={title}
        subtitle="Log a match to see where you play"
        icon="shirt"
        color="accentText"
      />
    );
  }

  const summary = shares
    .map(
      ({ position, matchCount, fraction }) =>
        `${POSITION_LABELS[position]} ${formatPercent(fraction)}, ${formatMatchCount(matchCount)}.`,
    )
    .join(' ');

  return (
    <ChartCard title={title} subtitle={`${formatCount(shares.length, 'position')} played`}>
      <View
        accessible
        role="img"
        aria-label={`${title} chart. ${summary}`}
        style={commonStyles.stack}
      >
        <View style={styles.pitch}>
          <Artwork viewBoxWidth={PITCH_WIDTH} viewBoxHeight={PITCH_HEIGHT}>
            <Path d="M0 80 H320" stroke={colors.grass} strokeWidth={160} strokeDasharray="32" />
            <G fill="none" stroke={colors.text} strokeOpacity={0.25} strokeWidth={1.5}>
              <Rect x={8} y={8} width={304} height={144} rx={4} />
              <Path d="M160 8 V152 M8 42 H52 V118 H8 M312 42 H268 V118 H312" />
              <Circle cx={160} cy={80} r={24} />
            </G>
            {shares.map(({ position, fraction }) => (
              <Circle
                key={position}
                cx={MARKER_CENTERS[position].x}
                cy={MARKER_CENTERS[position].y}
                r={MIN_RADIUS + fraction * (MAX_RADIUS - MIN_RADIUS)}
                fill={colors.accentFill}
                stroke={colors.onAccentFill}
                strokeWidth={1.5}
              />
            ))}
          </Artwork>
          {shares.map(({ position }) => {
            const { x, y } = MARKER_CENTERS[position];
            return (
              <AppText
                key={position}
                variant="captionBold"
                color="onAccentFill"
                isCentered
                allowFontScaling={false}
                style={[
                  styles.markerLabel,
                  { left: `${(x / PITCH_WIDTH) * 100}%`, top: `${(y / PITCH_HEIGHT) * 100}%` },
                ]}
              >
                {position}
              </AppText>
            );
          })}
        </View>
        {shares.map(({ position, matchCount, fraction }) => (
          <ScoreBar
            key={position}
            label={`${POSITION_LABELS[position]} · ${formatMatchCount(matchCount)}`}
            value={formatPercent(fraction)}
            fraction={fraction}
            color="accentText"
          />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  pitch: { overflow: 'hidden', borderRadius: radii.chip, backgroundColor: colors.grassDark },
  markerLabel: {
    position: 'absolute',
    width: LABEL_SIZE,
    margin: -LABEL_SIZE / 2,
    fontSize: 11,
    lineHeight: LABEL_SIZE,
  },
});
