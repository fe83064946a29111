import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { durations, spacing } from '../../theme/metrics';

type Props = { motion: 'rise' | 'pop'; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Animates its children in when it mounts. With Reduce Motion on, it only fades. */
export function Entrance({ motion, style, children }: Props): ReactElement {
  const progress = useAnimatedValue(0);
  const isMotionReduced = useReduceMotion();

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: durations.long,
      easing: Easing.out(Easing.back(1.6)),
      useNativeDriver: true,
    }).start();
  }, [progress]);

  const interpolateProgress = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const transform =
    motion === 'rise'
      ? [{ translateY: interpolateProgress(spacing.lg, 0) }]
      : [{ scale: interpolateProgress(0.5, 1) }];

  return (
    <Animated.View style={[style, { opacity: progress }, !isMotionReduced && { transform }]}>
      {children}
    </Animated.View>
  );
}
