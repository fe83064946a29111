import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { type FocusStep, type FocusTimeline, getBreathLevel } from '../../domain/focusTimeline';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { BreathOrb } from './BreathOrb';

const KEYFRAME_INTERVAL_MS = 250;
const EXHALED_SCALE = 0.6;
const EXHALED_OPACITY = 0.3;

export type BreathingState = {
  timeline: FocusTimeline;
  step: FocusStep;
  elapsedMs: number;
  isPaused: boolean;
};

type Props = BreathingState & { children: ReactNode };

/** Maps `timeMs` to `getBreathLevel` by keyframes, which the native driver can evaluate. */
function interpolateBreathLevel(
  timeMs: Animated.Value,
  timeline: FocusTimeline,
): Animated.AnimatedInterpolation<number> {
  const inputRange = Array.from(
    { length: timeline.durationMs / KEYFRAME_INTERVAL_MS + 1 },
    (_, index) => index * KEYFRAME_INTERVAL_MS,
  );
  const outputRange = inputRange.map((keyframeMs) => getBreathLevel(timeline, keyframeMs));
  return timeMs.interpolate({ inputRange, outputRange });
}

/** Fills the available space. With Reduce Motion on, it brightens and dims at a fixed size. */
export function BreathingCircle({
  timeline,
  step,
  elapsedMs,
  isPaused,
  children,
}: Props): ReactElement {
  const isMotionReduced = useReduceMotion();
  const timeMs = useAnimatedValue(0);
  const [size, setSize] = useState(0);

  const animatedStyle = useMemo(() => {
    const level = interpolateBreathLevel(timeMs, timeline);
    const interpolateFrom = (exhaledValue: number): Animated.AnimatedInterpolation<number> =>
      level.interpolate({ inputRange: [0, 1], outputRange: [exhaledValue, 1] });
    return isMotionReduced
      ? { opacity: interpolateFrom(EXHALED_OPACITY) }
      : { transform: [{ scale: interpolateFrom(EXHALED_SCALE) }] };
  }, [timeMs, timeline, isMotionReduced]);

  // Each step and each resume starts from `elapsedMs`, so the animation cannot drift from it.
  const getElapsedMs = useEffectEvent(() => elapsedMs);
  useEffect(() => {
    if (isPaused) return undefined;
    timeMs.setValue(getElapsedMs());
    const animation = Animated.timing(timeMs, {
      toValue: step.endMs,
      duration: step.endMs - getElapsedMs(),
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [timeMs, step, isPaused]);

  const squareStyle = { width: size, height: size };
  return (
    <View
      style={[commonStyles.fill, commonStyles.centered]}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View aria-hidden style={[styles.layer, squareStyle]}>
        <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
          <Circle
            r={99}
            fill="none"
            stroke={colors.mutedText}
            strokeOpacity={0.45}
            strokeDasharray="0.01 5.174"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Animated.View aria-hidden style={[styles.layer, squareStyle, animatedStyle]}>
        <BreathOrb color={isPaused ? 'statusWarning' : 'focusAccent'} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
