import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { LoopProgress } from '../../hooks/useLoopProgress';
import { type ColorName, colors } from '../../theme/colors';
import { BONE_LENGTHS, type FigureFrame } from './figureFrames';
import { interpolateKeyframes } from './scene';

/** Each segment is a square centred on its joint, so that it rotates about that joint. */
const SEGMENT_RADIUS = 48;
const SEGMENT_SIZE = 2 * SEGMENT_RADIUS;
const VIEW_BOX = `${-SEGMENT_RADIUS} ${-SEGMENT_RADIUS} ${SEGMENT_SIZE} ${SEGMENT_SIZE}`;

const PALETTES = {
  near: { skin: 'figure', kit: 'accentFill', trim: 'text' },
  far: { skin: 'mutedText', kit: 'accentFillDark', trim: 'mutedText' },
} as const;

function drawStroke(path: string, width: number, color: ColorName): ReactElement {
  return <Path d={path} stroke={colors[color]} strokeWidth={width} strokeLinecap="round" />;
}

type SegmentProps = {
  rotate: Animated.AnimatedInterpolation<string>;
  /** The distance of the joint below the parent's joint. */
  top?: number;
  /** SVG elements, with the joint at the origin. */
  shape?: ReactNode;
  children?: ReactNode;
};

function Segment({ rotate, top = 0, shape, children }: SegmentProps): ReactElement {
  return (
    <Animated.View style={[styles.segment, { top, transform: [{ rotate }] }]}>
      {children}
      {shape && (
        <Svg width={SEGMENT_SIZE} height={SEGMENT_SIZE} viewBox={VIEW_BOX} style={styles.segment}>
          {shape}
        </Svg>
      )}
    </Animated.View>
  );
}

type Props = { frames: readonly FigureFrame[]; progress: LoopProgress };

/** A jointed player who stands on the top left corner of the parent. */
export function PlayerFigure({ frames, progress }: Props): ReactElement {
  const { torso, upperArm, thigh, shin, foot } = BONE_LENGTHS;
  const getRotation = (getDegrees: (frame: FigureFrame) => number): SegmentProps['rotate'] =>
    interpolateKeyframes(
      progress,
      frames.map((frame) => `${getDegrees(frame).toFixed(1)}deg`),
    );
  const leanRotation = getRotation(({ lean }) => lean);

  function renderLeg(side: keyof typeof PALETTES): ReactElement {
    const { skin, kit, trim } = PALETTES[side];
    return (
      <Segment
        rotate={getRotation((frame) => frame[side].hip)}
        shape={
          <>
            {drawStroke(`M0 0V${thigh}`, 7.5, skin)}
            <Path d="M-6 0A6 6 0 0 1 6 0L5.4 13H-5.4Z" fill={colors[trim]} />
          </>
        }
      >
        <Segment
          top={thigh}
          rotate={getRotation((frame) => frame[side].knee)}
          shape={
            <>
              {drawStroke('M0 0V6', 7, skin)}
              <Path d={`M-3.8 6H3.6L2.4 ${shin - 1}H-2.4Z`} fill={colors[kit]} />
            </>
          }
        >
          <Segment
            top={shin}
            rotate={getRotation((frame) => frame[side].ankle)}
            shape={drawStroke(`M0 0L${foot} 0.5`, 5, trim)}
          />
        </Segment>
      </Segment>
    );
  }

  function renderArm(side: keyof typeof PALETTES): ReactElement {
    const { skin, kit } = PALETTES[side];
    return (
      <Segment rotate={leanRotation}>
        <Segment
          top={2 - torso}
          rotate={getRotation((frame) => frame[side].shoulder)}
          shape={
            <>
              {drawStroke(`M0 0V${upperArm}`, 5.5, skin)}
              {drawStroke('M0 0V6', 7.5, kit)}
            </>
          }
        >
          <Segment
            top={upperArm}
            rotate={getRotation((frame) => frame[side].elbow)}
            shape={drawStroke('M0 0V12', 5, skin)}
          />
        </Segment>
      </Segment>
    );
  }

  const translateX = interpolateKeyframes(
    progress,
    frames.map(({ x }) => x),
  );
  const translateY = interpolateKeyframes(
    progress,
    frames.map(({ y }) => y),
  );
  return (
    <View style={styles.origin}>
      <Animated.View style={[styles.segment, { transform: [{ translateX }, { translateY }] }]}>
        {renderArm('far')}
        {renderLeg('far')}
        {renderLeg('near')}
        <Segment
          rotate={leanRotation}
          shape={
            <>
              <Path
                d={`M-6 -2L-7 ${2 - torso}A7 6 0 0 1 7 ${2 - torso}L6 -2Z`}
                fill={colors.accentFill}
              />
              <Circle cx={1} cy={-torso - 12} r={6.5} fill={colors.figure} />
            </>
          }
        />
        {renderArm('near')}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: -SEGMENT_RADIUS, top: -SEGMENT_RADIUS },
  segment: { position: 'absolute', left: 0, width: SEGMENT_SIZE, height: SEGMENT_SIZE },
});
