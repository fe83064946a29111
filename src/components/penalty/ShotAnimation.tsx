import { memo, type ReactElement, useEffect } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { getFlightDurationMs, type PenaltyAttempt } from '../../domain/penalty';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors } from '../../theme/colors';
import { KeeperFigure } from './KeeperFigure';
import {
  getBallDestination,
  getBoxStyle,
  getKeeperPlacement,
  KEEPER,
  PENALTY_SPOT,
} from './sceneGeometry';

const BALL = { width: 26, height: 26 };
const BALL_END_SCALES = { scored: 0.6, saved: 0.72, missed: 0.5 };
const KEYFRAMES = [0, 0.2, 0.4, 0.6, 0.8, 1];
const ARC_HEIGHT_PER_POWER = 3;
const BALL_SPIN_DEGREES = 540;
const TO_DEGREES = { inputRange: [0, 360], outputRange: ['0deg', '360deg'] };

const BALL_FIGURE = (
  <Svg width="100%" height="100%" viewBox="-13 -13 26 26">
    <Circle r={12.4} fill={colors.text} />
    <Path d="M0 -4.6L4.4 -1.4L2.7 3.7H-2.7L-4.4 -1.4Z" fill={colors.screenBackground} />
    {[0, 72, 144, 216, 288].map((degrees) => (
      <G key={degrees} transform={`rotate(${degrees})`}>
        <Path
          d="M0 -4V-8.4L4 -11.2Q0 -12.6 -4 -11.2L0 -8.4"
          fill={colors.screenBackground}
          stroke={colors.screenBackground}
          strokeWidth={0.8}
        />
      </G>
    ))}
  </Svg>
);

export function RestingFigures(): ReactElement {
  return (
    <>
      <View style={getBoxStyle(KEEPER, KEEPER)}>
        <KeeperFigure pose="ready" />
      </View>
      <View style={getBoxStyle(PENALTY_SPOT, BALL)}>{BALL_FIGURE}</View>
    </>
  );
}

type Props = {
  attempt: PenaltyAttempt;
  /** Points per scene unit. */
  scale: number;
};

/** Plays the flight and the dive when it mounts. With Reduce Motion on, the last frame fades in. */
export const ShotAnimation = memo(function ShotAnimation({ attempt, scale }: Props): ReactElement {
  const isMotionReduced = useReduceMotion();
  const progress = useAnimatedValue(0);

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: getFlightDurationMs(attempt.power),
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }, [progress, attempt.power]);

  /** Samples `getValue` from fraction 0 to 1, because the native driver interpolates linearly. */
  function interpolateProgress(
    getValue: (fraction: number) => number,
  ): Animated.AnimatedInterpolation<number> {
    const outputRange = KEYFRAMES.map((fraction) => getValue(isMotionReduced ? 1 : fraction));
    return progress.interpolate({ inputRange: KEYFRAMES, outputRange });
  }

  // The ball slows as it recedes, and a softer shot has a higher arc.
  const destination = getBallDestination(attempt);
  const getDistance = (fraction: number): number => fraction * (1.5 - fraction / 2);
  const getLift = (fraction: number): number =>
    Math.sin(Math.PI * fraction) * (11 - attempt.power) * ARC_HEIGHT_PER_POWER;
  const ballTransform = [
    {
      translateX: interpolateProgress(
        (fraction) => (destination.x - PENALTY_SPOT.x) * getDistance(fraction) * scale,
      ),
    },
    {
      translateY: interpolateProgress(
        (fraction) =>
          ((destination.y - PENALTY_SPOT.y) * getDistance(fraction) - getLift(fraction)) * scale,
      ),
    },
    {
      scale: interpolateProgress(
        (fraction) => 1 - (1 - BALL_END_SCALES[attempt.outcome]) * getDistance(fraction),
      ),
    },
    {
      rotate: interpolateProgress((fraction) => fraction * BALL_SPIN_DEGREES).interpolate(
        TO_DEGREES,
      ),
    },
  ];

  // The keeper reacts at the first keyframe after the kick.
  const keeper = getKeeperPlacement(attempt);
  const getDive = (fraction: number): number => Math.max(0, (fraction - 0.2) / 0.8);
  const keeperTransform = [
    {
      translateX: interpolateProgress(
        (fraction) => (keeper.x - KEEPER.x) * getDive(fraction) * scale,
      ),
    },
    {
      translateY: interpolateProgress(
        (fraction) => (keeper.y - KEEPER.y) * getDive(fraction) * scale,
      ),
    },
    {
      rotate: interpolateProgress((fraction) => keeper.degrees * getDive(fraction)).interpolate(
        TO_DEGREES,
      ),
    },
  ];
  const readyOpacity = interpolateProgress((fraction) => (getDive(fraction) > 0 ? 0 : 1));
  const diveOpacity = interpolateProgress((fraction) => (getDive(fraction) > 0 ? 1 : 0));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, isMotionReduced && { opacity: progress }]}>
      <Animated.View style={[getBoxStyle(KEEPER, KEEPER), { transform: keeperTransform }]}>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: readyOpacity }]}>
          <KeeperFigure pose="ready" />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: diveOpacity }]}>
          <KeeperFigure pose={keeper.pose} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[getBoxStyle(PENALTY_SPOT, BALL), { transform: ballTransform }]}>
        {BALL_FIGURE}
      </Animated.View>
    </Animated.View>
  );
});
