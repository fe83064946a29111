import type { Animated } from 'react-native';
import type { LoopProgress } from '../../hooks/useLoopProgress';

/** The side of the square in which a movement is drawn, in points. */
export const SCENE_SIZE = 120;

/** Maps `progress`, from 0 to 1, onto evenly spaced `keyframes`. */
export function interpolateKeyframes<T extends number | string>(
  progress: LoopProgress,
  keyframes: T[],
): Animated.AnimatedInterpolation<T> {
  const inputRange = keyframes.map((_, index) => index / (keyframes.length - 1));
  return progress.interpolate({ inputRange, outputRange: keyframes });
}
