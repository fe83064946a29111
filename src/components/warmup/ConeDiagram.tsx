import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Path, Polyline, Rect } from 'react-native-svg';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { colors } from '../../theme/colors';
import { interpolateKeyframes, SCENE_SIZE } from './scene';

const LOOP_DURATION_MS = 3600;
const MARKER_SIZE = 14;
const CONE_OFFSET = 14;
const WAYPOINTS = [
  { x: 32, y: 104 },
  { x: 88, y: 82 },
  { x: 32, y: 60 },
  { x: 88, y: 38 },
  { x: 32, y: 16 },
];
/** At each waypoint the marker plants for one interval, then runs for two. */
const MARKER_KEYFRAMES = WAYPOINTS.flatMap((point, index) => {
  const next = WAYPOINTS[index + 1] ?? point;
  return [point, point, { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 }];
});
const CONES_PATH = WAYPOINTS.map(({ x, y }) => {
  const coneX = x + Math.sign(x - SCENE_SIZE / 2) * CONE_OFFSET;
  return `M${coneX - 1} ${y - 8}h2l4 12h2v2h-14v-2h2Z`;
}).join('');

/** A zigzag between cones, seen from above. */
export function ConeDiagram({ playMs }: { playMs: number }): ReactElement {
  const progress = useLoopProgress(LOOP_DURATION_MS, playMs);
  const translateX = interpolateKeyframes(
    progress,
    MARKER_KEYFRAMES.map(({ x }) => x),
  );
  const translateY = interpolateKeyframes(
    progress,
    MARKER_KEYFRAMES.map(({ y }) => y),
  );
  return (
    <>
      <Svg width={SCENE_SIZE} height={SCENE_SIZE}>
        <Rect width={SCENE_SIZE} height={SCENE_SIZE} fill={colors.grassDark} />
        <Path d="M0 12h120M0 60h120M0 108h120" stroke={colors.grass} strokeWidth={24} />
        <Polyline
          points={WAYPOINTS.flatMap(({ x, y }) => [x, y]).join(' ')}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeDasharray={[2, 5]}
          strokeLinecap="round"
        />
        <Path d={CONES_PATH} fill={colors.statusWarning} />
      </Svg>
      <Animated.View style={[styles.marker, { transform: [{ translateX }, { translateY }] }]} />
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.accentFill,
  },
});
