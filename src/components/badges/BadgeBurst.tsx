import { type ReactElement, useEffect, useId } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { BadgeId } from '../../domain/badges';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { BADGE_EMBLEMS, BadgeShield } from './BadgeShield';

const BURST_DURATION_MS = 2400;
const RAYS_SCALE = 2.2;
const RAY_COUNT = 12;

/** The point on the rim of the 100-unit view box that is `rayOffset` rays round from the top. */
function getRimPoint(rayOffset: number): string {
  const angle = (rayOffset / RAY_COUNT) * 2 * Math.PI;
  return `${(50 + 50 * Math.sin(angle)).toFixed(1)} ${(50 - 50 * Math.cos(angle)).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M50 50 L${getRimPoint(index - 0.2)} L${getRimPoint(index + 0.2)} Z`,
).join(' ');

type Props = { badgeId: BadgeId; size: number };

/** An unlocked shield that pops in over turning rays. With Reduce Motion on, it is still. */
export function BadgeBurst({ badgeId, size }: Props): ReactElement {
  const gradientId = useId();
  const isMotionReduced = useReduceMotion();
  const progress = useAnimatedValue(0);
  const color = colors[BADGE_EMBLEMS[badgeId].color];
  const raysSize = size * RAYS_SCALE;

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: BURST_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, isMotionReduced]);

  const interpolateScale = (
    inputRange: number[],
    outputRange: number[],
  ): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const raysMotion = {
    transform: [
      { scale: interpolateScale([0.15, 0.45], [0, 1]) },
      { rotate: progress.interpolate({ inputRange: [0, 1], outputRange: ['-90deg', '0deg'] }) },
    ],
  };
  const shieldMotion = {
    transform: [{ scale: interpolateScale([0.05, 0.26, 0.36, 0.44], [0.2, 1.25, 0.94, 1]) }],
  };

  return (
    <View aria-hidden style={[commonStyles.centered, { width: size, height: size }]}>
      <Animated.View style={[styles.rays, !isMotionReduced && raysMotion]}>
        <Svg width={raysSize} height={raysSize} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={50} cy={50} r={50}>
              <Stop offset={0} stopColor={color} stopOpacity={0.7} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} fillOpacity={0.3} />
          <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
      <Animated.View style={!isMotionReduced && shieldMotion}>
        <BadgeShield badgeId={badgeId} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ rays: { position: 'absolute', pointerEvents: 'none' } });
