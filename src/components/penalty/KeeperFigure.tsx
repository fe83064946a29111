import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { KEEPER, type KeeperPose } from './sceneGeometry';

/** The right half of each pose, relative to the sprite's centre. `bodyY` lowers the head and torso. */
const POSES: Record<
  KeeperPose,
  { bodyY: number; arm: string; glove: [number, number]; leg: string; boot: string }
> = {
  ready: {
    bodyY: 5,
    arm: 'M10 -13L23 -2L31 -11',
    glove: [33, -14],
    leg: 'M6 20L15 36L15 54',
    boot: 'M14 56H21',
  },
  stretch: {
    bodyY: 0,
    arm: 'M10 -18L15 -35L8 -49',
    glove: [7, -53],
    leg: 'M5 15L8 35L6 54',
    boot: 'M6 55L10 58',
  },
  catch: {
    bodyY: 0,
    arm: 'M10 -18L20 -4L11 -7',
    glove: [8, -9],
    leg: 'M5 15L11 35L12 54',
    boot: 'M11 56H18',
  },
  crouch: {
    bodyY: 22,
    arm: 'M10 4L15 21L9 33',
    glove: [8, 36],
    leg: 'M6 36L20 40L15 54',
    boot: 'M14 56H21',
  },
};

export const KeeperFigure = memo(function KeeperFigure({
  pose,
}: {
  pose: KeeperPose;
}): ReactElement {
  const { bodyY, arm, glove, leg, boot } = POSES[pose];
  const { width, height } = KEEPER;
  const renderMirrored = (half: ReactElement): ReactElement => (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {half}
      <G transform="scale(-1 1)">{half}</G>
    </G>
  );
  return (
    <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      {renderMirrored(
        <>
          <Path d={leg} stroke={colors.figure} strokeWidth={7.5} />
          <Path d={boot} stroke={colors.accentFill} strokeWidth={5} />
        </>,
      )}
      <G transform={`translate(0 ${bodyY})`}>
        <Path d="M-10 7H10L14 22L3 25L0 18L-3 25L-14 22Z" fill={colors.accentFill} />
        <Path d="M-13 -20Q0 -25 13 -20L10 9H-10Z" fill={colors.statusWarning} />
        <Path
          d="M-2.5 -11L1 -14V0"
          fill="none"
          stroke={colors.screenBackground}
          strokeWidth={2.4}
          strokeLinejoin="round"
        />
        <Circle cy={-31} r={7.5} fill={colors.figure} />
        <Path d="M-7.6 -31A7.6 8.6 0 0 1 7.6 -31Q0 -37 -7.6 -31Z" fill={colors.divider} />
      </G>
      {renderMirrored(
        <>
          <Path d={arm} stroke={colors.statusWarning} strokeWidth={7} />
          <Circle cx={glove[0]} cy={glove[1]} r={5.2} fill={colors.text} />
        </>,
      )}
    </Svg>
  );
});
