import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { colors } from '../../theme/colors';
import { createFigureFrames } from './figureFrames';
import type { FigureAnimation } from './figurePoses';
import { PlayerFigure } from './PlayerFigure';
import { interpolateKeyframes, SCENE_SIZE } from './scene';

const GRASS_HEIGHT = 24;
const GROUND_Y = SCENE_SIZE - 13;
const STRIPE_PERIOD = SCENE_SIZE / 2;
const GRASS_WIDTH = 2 * SCENE_SIZE;
const BALL_SIZE = 14;
/** The ball rolls away from a touch, and the player catches up with it. */
const BALL_OFFSETS = [22, 36, 41, 39, 32, 22];

type Props = { animation: FigureAnimation; playMs: number };

export function FigureScene({ animation, playMs }: Props): ReactElement {
  const { durationMs, stripeCount = 0, offsetX = 0, hasBall } = animation;
  const progress = useLoopProgress(durationMs, playMs);
  const grassX = interpolateKeyframes(progress, [0, -stripeCount * STRIPE_PERIOD]);
  const ballTransform = [
    {
      translateX: interpolateKeyframes(
        progress,
        BALL_OFFSETS.map((x) => x + offsetX),
      ),
    },
    { rotate: interpolateKeyframes(progress, ['0deg', '360deg']) },
  ];
  return (
    <>
      <Svg width={SCENE_SIZE} height={SCENE_SIZE}>
        <Path d="M104 -8L8 100H112L120 -8Z" fill={colors.text} opacity={0.05} />
      </Svg>
      <Animated.View style={[styles.grass, { transform: [{ translateX: grassX }] }]}>
        <Svg width={GRASS_WIDTH} height={GRASS_HEIGHT}>
          <Rect width={GRASS_WIDTH} height={GRASS_HEIGHT} fill={colors.grassDark} />
          <Path
            d={`M0 ${GRASS_HEIGHT / 2}H${GRASS_WIDTH}`}
            stroke={colors.grass}
            strokeWidth={GRASS_HEIGHT}
            strokeDasharray={[STRIPE_PERIOD / 2, STRIPE_PERIOD / 2]}
          />
        </Svg>
      </Animated.View>
      <View style={styles.ground}>
        <PlayerFigure frames={createFigureFrames(animation)} progress={progress} />
        {hasBall && (
          <Animated.View style={[styles.ball, { transform: ballTransform }]}>
            <Svg width={BALL_SIZE} height={BALL_SIZE} viewBox="-7 -7 14 14">
              <Circle r={7} fill={colors.text} />
              <Path
                d="M0-2.8 2.7-.9 1.6 2.3H-1.6L-2.7-.9ZM0-2.8V-7M2.7-.9 6.7-2.2M1.6 2.3 4.1 5.7M-1.6 2.3-4.1 5.7M-2.7-.9-6.7-2.2"
                fill={colors.nightSky}
                stroke={colors.nightSky}
                strokeWidth={0.7}
              />
            </Svg>
          </Animated.View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grass: { position: 'absolute', left: 0, bottom: 0 },
  ground: { position: 'absolute', left: SCENE_SIZE / 2, top: GROUND_Y },
  ball: { position: 'absolute', top: 3 - BALL_SIZE },
});
