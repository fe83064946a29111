import type { Movement } from '../../domain/warmupRoutines';

/**
 * A side view of a player who faces right. Angles are degrees: `lean`, hips and shoulders are
 * positive forwards, knees and `elbow` are flexion. `lift` is the height above the ground in points.
 */
export type Pose = readonly [
  lean: number,
  nearHip: number,
  nearKnee: number,
  farHip: number,
  farKnee: number,
  nearShoulder: number,
  farShoulder: number,
  elbow: number,
  lift: number,
];

export type FigureAnimation = {
  /** Evenly spaced over one loop. The first is the still frame. */
  poses: readonly Pose[];
  durationMs: number;
  /** The number of grass stripes that pass in one loop. With none, the far foot stays planted. */
  stripeCount?: number;
  /** The horizontal offset from the middle of the scene, in points. */
  offsetX?: number;
  hasBall?: boolean;
};

/** One step, followed by the same step on the other side. */
function createStride(...poses: Pose[]): Pose[] {
  const mirroredPoses = poses.map(
    ([lean, nearHip, nearKnee, farHip, farKnee, nearShoulder, farShoulder, elbow, lift]): Pose => [
      lean,
      farHip,
      farKnee,
      nearHip,
      nearKnee,
      farShoulder,
      nearShoulder,
      elbow,
      lift,
    ],
  );
  return [...poses, ...mirroredPoses];
}

const STAND: Pose = [0, 2, 2, -2, 2, -4, 6, 12, 0];
const SQUAT: Pose = [36, 88, 120, 84, 118, 118, 124, 8, 0];
const LUNGE: Pose = [4, 86, 92, -14, 80, -36, 40, 88, 0];
const CROUCH: Pose = [38, 62, 92, 58, 90, -30, -22, 16, 0];
const BALANCE: Pose = [72, -80, 6, 8, 14, 150, 158, 6, 0];
const KNEE_LIFT: Pose = [-2, 92, 96, 0, 2, -34, 38, 84, 0];

const JOG_POSES = createStride(
  [8, 42, 42, -24, 42, -40, 40, 88, 3],
  [9, 14, 32, 16, 100, -4, 6, 88, 0],
);

export const FIGURE_ANIMATIONS: Record<Exclude<Movement, 'cut'>, FigureAnimation> = {
  walk: {
    poses: createStride([1, 24, 4, -16, 12, -20, 20, 18, 0], [1, 2, 4, 14, 50, 0, 0, 14, 0]),
    durationMs: 1400,
    stripeCount: 1,
  },
  jog: { poses: JOG_POSES, durationMs: 800, stripeCount: 1 },
  dribble: { poses: JOG_POSES, durationMs: 900, stripeCount: 1, offsetX: -16, hasBall: true },
  sprint: {
    poses: createStride([18, 72, 78, -36, 24, -52, 72, 86, 6], [20, 16, 34, 22, 128, 6, 14, 86, 0]),
    durationMs: 600,
    stripeCount: 2,
  },
  quickFeet: {
    poses: createStride([16, 58, 92, 12, 28, -16, 42, 92, 1], [16, 24, 44, 24, 44, 12, 14, 92, 0]),
    durationMs: 460,
    stripeCount: 0,
  },
  legSwing: {
    poses: [
      KNEE_LIFT,
      STAND,
      [14, -40, 20, 2, 4, 44, -20, 30, 0],
      [-8, 74, 8, 0, 4, -42, 50, 24, 0],
      [14, -40, 20, 2, 4, 44, -20, 30, 0],
      STAND,
    ],
    durationMs: 3200,
  },
  lunge: {
    poses: [
      LUNGE,
      LUNGE,
      [3, 48, 56, -10, 10, -20, 24, 70, 0],
      STAND,
      SQUAT,
      STAND,
      [3, 58, 66, -8, 8, -20, 24, 70, 0],
    ],
    durationMs: 4600,
    offsetX: -20,
  },
  squat: { poses: [SQUAT, STAND], durationMs: 2400 },
  jump: {
    poses: [
      CROUCH,
      [8, 6, 8, 2, 6, 110, 120, 24, 4],
      [4, 34, 62, 26, 58, 128, 138, 20, 20],
      [10, 18, 24, 14, 22, 70, 78, 24, 2],
      [32, 58, 88, 54, 86, 84, 92, 20, 0],
      STAND,
    ],
    durationMs: 1800,
    stripeCount: 0,
  },
  balance: {
    poses: [KNEE_LIFT, KNEE_LIFT, STAND, BALANCE, BALANCE, STAND],
    durationMs: 6000,
    offsetX: -4,
  },
};
