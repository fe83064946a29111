import { useEffect } from 'react';
import { Animated, Easing } from 'react-native';
import { useAnimatedValue } from './useAnimatedValue';
import { useReduceMotion } from './useReduceMotion';

/** Repeats from 0 to 1 on the native driver. It rests at 0 when not playing or with Reduce Motion. */
export function useLoopProgress(durationMs: number, isPlaying: boolean): Animated.Value {
  const progress = useAnimatedValue(0);
  const isMotionReduced = useReduceMotion();

  useEffect(() => {
    if (!isPlaying || isMotionReduced) return undefined;
    const loop = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => {
      loop.stop();
      progress.setValue(0);
    };
  }, [progress, durationMs, isPlaying, isMotionReduced]);

  return progress;
}
