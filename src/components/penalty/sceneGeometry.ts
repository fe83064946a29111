import type { ViewStyle } from 'react-native';
import { getZoneSide, type PenaltyAttempt } from '../../domain/penalty';

// All values are in scene units. One unit is one point on a 320-point screen.

type Point = { x: number; y: number };

export const SCENE = { width: 280, height: 208 };
export const GOAL = { x: 26, y: 30, width: 228, height: 135 };
export const ZONE = { width: GOAL.width / 3, height: GOAL.height / 3 };
export const PENALTY_SPOT: Point = { x: 140, y: 189 };

/** The keeper's sprite rotates about its centre. `reach` is from there to the stretched gloves. */
export const KEEPER = { width: 80, height: 124, x: 140, y: 107, reach: 54 };

export type KeeperPose = 'ready' | 'stretch' | 'catch' | 'crouch';
type KeeperPlacement = Point & { pose: KeeperPose; degrees: number };

const DIRECTIONS = { left: -1, centre: 0, right: 1 };
const WIDE_DISTANCE = GOAL.width / 2 + 14;
const OVER_BAR_Y = GOAL.y - 16;
const CORNER_OFFSET = 16;
const PAST_BODY_OFFSET = 31;
const SHORT_DIVE_OFFSET = 14;

export function getZoneCentre(zone: number): Point {
  return {
    x: GOAL.x + ((zone % 3) + 0.5) * ZONE.width,
    y: GOAL.y + (Math.floor(zone / 3) + 0.5) * ZONE.height,
  };
}

/** Outside the goal for a miss. Otherwise in the zone: at the gloves, or clear of the keeper. */
export function getBallDestination({ zone, keeperDive, outcome }: PenaltyAttempt): Point {
  const { x, y } = getZoneCentre(zone);
  const direction = DIRECTIONS[getZoneSide(zone)];
  if (outcome === 'saved') return { x, y };
  if (outcome === 'missed') {
    return direction === 0 ? { x, y: OVER_BAR_Y } : { x: KEEPER.x + direction * WIDE_DISTANCE, y };
  }
  if (direction !== 0) return { x: x + direction * CORNER_OFFSET, y };
  return { x: x + (keeperDive === 'right' ? -PAST_BODY_OFFSET : PAST_BODY_OFFSET), y };
}

function getRowMovement(zone: number): { diveDegrees: number; centralPose: KeeperPose } {
  if (zone < 3) return { diveDegrees: 52, centralPose: 'stretch' };
  if (zone < 6) return { diveDegrees: 72, centralPose: 'catch' };
  return { diveDegrees: 86, centralPose: 'crouch' };
}

/** The keeper goes to `keeperDive` at the height of the shot, and stops short of a goal on that side. */
export function getKeeperPlacement({ zone, keeperDive, outcome }: PenaltyAttempt): KeeperPlacement {
  const { diveDegrees, centralPose } = getRowMovement(zone);
  const direction = DIRECTIONS[keeperDive];
  if (direction === 0) return { x: KEEPER.x, y: KEEPER.y, pose: centralPose, degrees: 0 };

  const isBeatenByPower = outcome === 'scored' && keeperDive === getZoneSide(zone);
  const gloveDistance = ZONE.width - (isBeatenByPower ? SHORT_DIVE_OFFSET : 0);
  const radians = (diveDegrees * Math.PI) / 180;
  return {
    x: KEEPER.x + direction * (gloveDistance - KEEPER.reach * Math.sin(radians)),
    y: getZoneCentre(zone).y + KEEPER.reach * Math.cos(radians),
    pose: 'stretch',
    degrees: direction * diveDegrees,
  };
}

/** The absolute layout, in percentages of the scene, of a box centred on `centre`. */
export function getBoxStyle(
  centre: Point,
  { width, height }: { width: number; height: number },
): ViewStyle {
  return {
    position: 'absolute',
    left: `${((centre.x - width / 2) / SCENE.width) * 100}%`,
    top: `${((centre.y - height / 2) / SCENE.height) * 100}%`,
    width: `${(width / SCENE.width) * 100}%`,
    height: `${(height / SCENE.height) * 100}%`,
  };
}
