import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { type ColorName, colors } from '../../theme/colors';

export const PLOT_HEIGHT = 132;
/** Leaves room for the marker of a point on the edge. */
const PLOT_INSET = 9;
const MAX_DOT_COUNT = 16;

/** The index of the point nearest to `x` in a plot that is `width` wide. */
export function findNearestIndex(x: number, width: number, pointCount: number): number {
  const fraction = (x - PLOT_INSET) / (width - 2 * PLOT_INSET);
  return Math.round(Math.min(Math.max(fraction, 0), 1) * (pointCount - 1));
}

type Props = {
  /** Each value as a fraction of the top of the scale, oldest first. */
  fractions: readonly number[];
  selectedIndex: number;
  width: number;
  color: ColorName;
};

export function LinePlot({ fractions, selectedIndex, width, color }: Props): ReactElement {
  const gradientId = useId();
  const lineColor = colors[color];
  const lastIndex = fractions.length - 1;
  const getX = (index: number): number =>
    lastIndex === 0 ? width / 2 : PLOT_INSET + (index / lastIndex) * (width - 2 * PLOT_INSET);
  const getY = (fraction: number): number =>
    PLOT_INSET + (1 - fraction) * (PLOT_HEIGHT - 2 * PLOT_INSET);

  const gridPath = [0, 0.5, 1].map((fraction) => `M0 ${getY(fraction)} H${width}`).join(' ');
  const linePath = `M${fractions.map((value, index) => `${getX(index)} ${getY(value)}`).join(' L')}`;
  const marker = { cx: getX(selectedIndex), cy: getY(fractions[selectedIndex] ?? 0) };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={lineColor} stopOpacity={0.35} />
          <Stop offset={1} stopColor={lineColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={gridPath} stroke={colors.divider} />
      {lastIndex > 0 && (
        <>
          <Path d={`${linePath} V${getY(0)} H${getX(0)} Z`} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={lineColor}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </>
      )}
      {fractions.length <= MAX_DOT_COUNT &&
        fractions.map((value, index) => (
          <Circle key={index} cx={getX(index)} cy={getY(value)} r={3.5} fill={lineColor} />
        ))}
      <Path
        d={`M${marker.cx} ${marker.cy} V${getY(0)}`}
        stroke={colors.mutedText}
        strokeDasharray="2 4"
      />
      <Circle {...marker} r={PLOT_INSET} fill={lineColor} fillOpacity={0.35} />
      <Circle {...marker} r={4.5} fill={colors.text} />
    </Svg>
  );
}
