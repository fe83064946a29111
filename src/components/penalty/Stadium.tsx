import { memo, type ReactElement, useId } from 'react';
import {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { type ColorName, colors } from '../../theme/colors';
import { Artwork } from '../ui/Artwork';
import { GOAL, PENALTY_SPOT, SCENE } from './sceneGeometry';

const GOAL_LINE_Y = GOAL.y + GOAL.height;
const GOAL_RIGHT_X = GOAL.x + GOAL.width;
const NET_SPACING = 9.5;

function joinPaths(count: number, getPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => getPath(index)).join('');
}

const NET_PATH =
  joinPaths(23, (index) => `M${GOAL.x + (index + 1) * NET_SPACING} ${GOAL.y}V${GOAL_LINE_Y - 8}`) +
  joinPaths(13, (index) => `M${GOAL.x} ${GOAL.y + (index + 1) * NET_SPACING}H${GOAL_RIGHT_X}`);

// Each row of the crowd is a dotted line, offset so that the dots form no columns.
const CROWD_PATH = joinPaths(
  15,
  (index) => `M${-((index * 37) % 53)} ${44 + index * 6.4}H${SCENE.width}`,
);
const CROWD_LAYERS = [
  { color: colors.mutedText, dashes: '0.1 7 0.1 11 0.1 6 0.1 15' },
  { color: colors.accentFill, dashes: '0.1 21 0.1 31' },
];

/** The static background: sky, floodlights, crowd, pitch and goal. */
export const Stadium = memo(function Stadium({
  frameColor,
}: {
  frameColor: ColorName;
}): ReactElement {
  const glowId = useId();
  const beamId = useId();
  const floodlight = (
    <>
      <Circle cx={26} cy={11} r={62} fill={`url(#${glowId})`} />
      <Path d="M14 14L38 9L200 170L50 212Z" fill={`url(#${beamId})`} />
      <Path
        d="M16 11.5L38 8M17 17L39 13.5"
        stroke={colors.text}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="0.1 5.4"
      />
    </>
  );
  return (
    <Artwork viewBoxWidth={SCENE.width} viewBoxHeight={SCENE.height}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.text} stopOpacity={0.55} />
          <Stop offset={0.3} stopColor={colors.focusAccent} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.focusAccent} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={beamId} x1="0" y1="0" x2="0.45" y2="0.85">
          <Stop offset={0} stopColor={colors.text} stopOpacity={0.18} />
          <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect {...SCENE} fill={colors.nightSky} />
      <Rect y={38} width={SCENE.width} height={102} fill={colors.screenBackground} />
      {CROWD_LAYERS.map(({ color, dashes }) => (
        <Path
          key={color}
          d={CROWD_PATH}
          stroke={color}
          strokeOpacity={0.4}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray={dashes}
        />
      ))}
      <Rect y={139} width={SCENE.width} height={12} fill={colors.accentFillDark} />
      <Rect y={151} width={SCENE.width} height={61} fill={colors.grass} />
      <Path d="M0 151h280v7H0zM0 166h280v11H0zM0 192h280v20H0z" fill={colors.grassDark} />
      <Rect {...GOAL} height={GOAL.height - 8} fill={colors.nightSky} fillOpacity={0.68} />
      <G stroke={colors.text} fill="none">
        <Path d={NET_PATH} strokeOpacity={0.15} strokeWidth={0.6} />
        <Path
          d="M26 30L38 42H242L254 30M38 42V157L26 165M242 42V157L254 165M38 157H242"
          strokeOpacity={0.25}
          strokeWidth={0.9}
        />
        <Path d={`M0 ${GOAL_LINE_Y}H${SCENE.width}`} strokeOpacity={0.7} strokeWidth={1.4} />
      </G>
      {floodlight}
      <G transform={`translate(${SCENE.width} 0) scale(-1 1)`}>{floodlight}</G>
      <Ellipse
        cx={PENALTY_SPOT.x}
        cy={PENALTY_SPOT.y + 11}
        rx={13}
        ry={3.2}
        fill={colors.shadow}
        fillOpacity={0.3}
      />
      <Path
        d={`M${GOAL.x - 2} ${GOAL_LINE_Y}V${GOAL.y - 2}H${GOAL_RIGHT_X + 2}V${GOAL_LINE_Y}`}
        fill="none"
        stroke={colors[frameColor]}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Artwork>
  );
});
