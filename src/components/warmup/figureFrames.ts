import type { FigureAnimation, Pose } from './figurePoses';

export const BONE_LENGTHS = { torso: 25, upperArm: 14, thigh: 21, shin: 21, foot: 8 };

const FRAMES_PER_POSE = 6;
const MAX_ANKLE_FLEXION = 34;
const MAX_ANKLE_EXTENSION = 22;

/** Clockwise degrees, each relative to the parent segment. */
type SideRotations = { hip: number; knee: number; ankle: number; shoulder: number; elbow: number };

export type FigureFrame = {
  /** The position of the hip in points, relative to the middle of the ground line. */
  x: number;
  y: number;
  lean: number;
  near: SideRotations;
  far: SideRotations;
};

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Evaluates the closed Catmull-Rom spline through `poses` at `position`, a fractional index. */
function interpolatePose(poses: readonly Pose[], position: number): Pose {
  const t = position % 1;
  const weights = [
    (-(t ** 3) + 2 * t ** 2 - t) / 2,
    (3 * t ** 3 - 5 * t ** 2 + 2) / 2,
    (-3 * t ** 3 + 4 * t ** 2 + t) / 2,
    (t ** 3 - t ** 2) / 2,
  ];
  const getValue = (valueIndex: number): number =>
    weights.reduce((sum, weight, offset) => {
      const pose = poses[(Math.floor(position) + offset - 1 + poses.length) % poses.length];
      return sum + weight * (pose?.[valueIndex] ?? 0);
    }, 0);
  return [
    getValue(0),
    getValue(1),
    getValue(2),
    getValue(3),
    getValue(4),
    getValue(5),
    getValue(6),
    getValue(7),
    getValue(8),
  ];
}

/** Forward kinematics from the hip. The foot stays level as far as the ankle's range allows. */
function solveLeg(hip: number, knee: number): { ankle: number; ankleX: number; depth: number } {
  const { thigh, shin, foot } = BONE_LENGTHS;
  const shinAngle = hip - knee;
  const ankle = Math.min(Math.max(shinAngle, -MAX_ANKLE_FLEXION), MAX_ANKLE_EXTENSION);
  const ankleY = thigh * Math.cos(toRadians(hip)) + shin * Math.cos(toRadians(shinAngle));
  return {
    ankle,
    ankleX: thigh * Math.sin(toRadians(hip)) + shin * Math.sin(toRadians(shinAngle)),
    depth: ankleY + Math.max(foot * Math.sin(toRadians(ankle - shinAngle)), 0),
  };
}

/** Evenly spaced frames of one loop, with the lower foot on the ground. The last equals the first. */
export function createFigureFrames({
  poses,
  stripeCount,
  offsetX = 0,
}: FigureAnimation): FigureFrame[] {
  return Array.from({ length: poses.length * FRAMES_PER_POSE + 1 }, (_, frameIndex) => {
    const [lean, nearHip, nearKnee, farHip, farKnee, nearShoulder, farShoulder, elbow, lift] =
      interpolatePose(poses, frameIndex / FRAMES_PER_POSE);
    const nearLeg = solveLeg(nearHip, nearKnee);
    const farLeg = solveLeg(farHip, farKnee);
    return {
      x: offsetX - (stripeCount === undefined ? farLeg.ankleX : 0),
      y: -Math.max(nearLeg.depth, farLeg.depth) - Math.max(lift, 0),
      lean,
      near: {
        hip: -nearHip,
        knee: nearKnee,
        ankle: nearLeg.ankle,
        shoulder: -nearShoulder,
        elbow: -elbow,
      },
      far: {
        hip: -farHip,
        knee: farKnee,
        ankle: farLeg.ankle,
        shoulder: -farShoulder,
        elbow: -elbow,
      },
    };
  });
}
