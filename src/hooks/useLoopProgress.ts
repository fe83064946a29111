import { useEffect, useMemo } from 'react';
import { Animated, Easing } from 'react-native';
import { useAnimatedValue } from './useAnimatedValue';
import { useReduceMotion } from './useReduceMotion';

export type LoopProgress = ReturnType<typeof Animated.modulo>;

/**
 * Repeats from 0 to 1 every `loopMs`, for at least `playMs`, as one animation on the native driver.
 * It stays at 0 when `playMs` is 0 or Reduce Motion is on.
 */
export function useLoopProgress(loopMs: number, playMs: number): LoopProgress {
  const elapsedLoops = useAnimatedValue(0);
  const loopCount = useReduceMotion() ? 0 : Math.ceil(playMs / loopMs);

  useEffect(() => {
    if (loopCount === 0) return undefined;
    Animated.timing(elapsedLoops, {
      toValue: loopCount,
      duration: loopCount * loopMs,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
    // Setting the value also stops the animation.
    return () => elapsedLoops.setValue(0);
  }, [elapsedLoops, loopCount, loopMs]);

  return useMemo(() => Animated.modulo(elapsedLoops, 1), [elapsedLoops]);
}
