import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SeriesPoint } from '../../domain/progressSeries';
import { useHorizontalScrub } from '../../hooks/useHorizontalScrub';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/typography';
import { formatFullDate } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { ChartCard } from './ChartCard';
import { formatPointDate, formatPointValue } from './formatProgress';
import { InsightCard } from './InsightCard';
import { findNearestIndex, LinePlot, PLOT_HEIGHT } from './LinePlot';

const AXIS_WIDTH = 30;
// The plot width follows from the window, so the first render draws it without a layout pass.
const HORIZONTAL_MARGIN = 2 * (sizes.screenPadding + spacing.lg) + AXIS_WIDTH;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  title: string;
  /** Oldest first. */
  points: readonly SeriesPoint[];
  maximum: number;
  color: ColorName;
  emptyMessage: string;
};

function describePoint(point: SeriesPoint): string {
  const prefix = point.startDate ? 'average ' : '';
  return `${prefix}${formatPointValue(point)}, ${formatPointDate(point)}`;
}

function summarizeSeries(points: readonly SeriesPoint[]): string {
  const sortedPoints = [...points].sort((first, second) => first.value - second.value);
  const landmarks = {
    First: points[0],
    Latest: points.at(-1),
    Lowest: sortedPoints[0],
    Highest: sortedPoints.at(-1),
  };
  return Object.entries(points.length === 1 ? { Latest: points[0] } : landmarks)
    .map(([name, point]) => point && `${name} ${describePoint(point)}.`)
    .join(' ');
}

function AxisLabel({ text }: { text: string | number }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="mutedText"
      maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
      style={styles.axisLabel}
    >
      {text}
    </AppText>
  );
}

/** Shows the latest point until a tap, a drag or a screen reader's adjustment selects another. */
export function LineChart({ title, points, maximum, color, emptyMessage }: Props): ReactElement {
  const plotWidth = useWindowDimensions().width - HORIZONTAL_MARGIN;
  // A point of an earlier series is not found in `points`, so new data resets the selection.
  const [chosenPoint, setChosenPoint] = useState<SeriesPoint>();
  const scrubHandlers = useHorizontalScrub((x) =>
    setChosenPoint(points[findNearestIndex(x, plotWidth, points.length)]),
  );

  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) {
    return <InsightCard title={title} subtitle={emptyMessage} icon="analytics" color={color} />;
  }
  const selectedPoint = points.find((point) => point === chosenPoint) ?? lastPoint;
  const selectedIndex = points.indexOf(selectedPoint);

  return (
    <ChartCard
      title={title}
      subtitle={`${selectedPoint.startDate ? 'Avg ' : ''}${formatPointDate(selectedPoint)}`}
      trailing={
        <AppText variant="figure" color={color}>
          {formatPointValue(selectedPoint)}
        </AppText>
      }
    >
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`${title} chart. ${summarizeSeries(points)}`}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={describePoint(selectedPoint)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          setChosenPoint(points[selectedIndex + step] ?? selectedPoint);
        }}
        style={styles.chart}
      >
        <View style={styles.valueAxis}>
          <AxisLabel text={maximum} />
          <AxisLabel text={maximum / 2} />
          <AxisLabel text={0} />
        </View>
        <View testID={`${title} plot`} style={styles.plot} {...scrubHandlers}>
          <LinePlot
            fractions={points.map(({ value }) => value / maximum)}
            selectedIndex={selectedIndex}
            width={plotWidth}
            color={color}
          />
          <View style={[styles.dateAxis, points.length === 1 && styles.singleDate]}>
            <AxisLabel text={formatFullDate(firstPoint.startDate ?? firstPoint.endDate)} />
            {points.length > 1 && <AxisLabel text={formatFullDate(lastPoint.endDate)} />}
          </View>
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  valueAxis: { width: AXIS_WIDTH, height: PLOT_HEIGHT, justifyContent: 'space-between' },
  // The plot itself has to be the touch target, because `locationX` is relative to the target.
  plot: { flex: 1, pointerEvents: 'box-only' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  singleDate: { justifyContent: 'center' },
  axisLabel: { fontSize: 12 },
});
