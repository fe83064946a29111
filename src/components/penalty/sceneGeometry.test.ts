import { buildPenaltyAttempt } from '../../../test/builders';
import { SIDES, ZONES } from '../../domain/penalty';
import { getBallDestination, getKeeperPlacement, GOAL, KEEPER, SCENE, ZONE } from './sceneGeometry';

const SHOTS = ZONES.flatMap((zone) => SIDES.map((keeperDive) => ({ zone, keeperDive })));
const SAME_SIDE_SHOTS = SHOTS.filter(({ zone, keeperDive }) => keeperDive === SIDES[zone % 3]);
const SAME_SIDE_DIVES = SAME_SIDE_SHOTS.filter(({ keeperDive }) => keeperDive !== 'centre');

function buildAttempts(shots, outcome) {
  return shots.map((shot) => buildPenaltyAttempt({ ...shot, outcome }));
}

function findBallZone(attempt) {
  const { x, y } = getBallDestination(attempt);
  const column = Math.floor((x - GOAL.x) / ZONE.width);
  const row = Math.floor((y - GOAL.y) / ZONE.height);
  return [column, row].every((index) => index >= 0 && index < 3) ? row * 3 + column : null;
}

function measureGloveDistance(attempt) {
  const ball = getBallDestination(attempt);
  const { x, y, degrees } = getKeeperPlacement(attempt);
  const radians = (degrees * Math.PI) / 180;
  const gloveX = x + KEEPER.reach * Math.sin(radians);
  const gloveY = y - KEEPER.reach * Math.cos(radians);
  return Math.round(Math.hypot(ball.x - gloveX, ball.y - gloveY));
}

test('makes each zone at least 44 points on a 320-point screen', () => {
  const scale = (320 - 2 * 20) / SCENE.width;
  expect(Math.min(ZONE.width, ZONE.height) * scale).toBeGreaterThanOrEqual(44);
});

test('ends every shot on target in its zone', () => {
  const attempts = [...buildAttempts(SHOTS, 'scored'), ...buildAttempts(SAME_SIDE_SHOTS, 'saved')];
  expect(attempts.map(findBallZone)).toEqual(attempts.map(({ zone }) => zone));
});

test('ends every missed shot outside the goal', () => {
  expect(buildAttempts(SHOTS, 'missed').map(findBallZone)).toEqual(SHOTS.map(() => null));
});

test('moves the keeper to the recorded side', () => {
  const attempts = [...buildAttempts(SHOTS, 'scored'), ...buildAttempts(SHOTS, 'missed')];
  const sides = attempts.map(
    (attempt) => SIDES[Math.sign(getKeeperPlacement(attempt).x - KEEPER.x) + 1],
  );
  expect(sides).toEqual(attempts.map(({ keeperDive }) => keeperDive));
});

test('puts the gloves on the ball for a diving save', () => {
  expect(buildAttempts(SAME_SIDE_DIVES, 'saved').map(measureGloveDistance)).toEqual(
    Array(6).fill(0),
  );
});

test('stops the gloves short of the ball when power beats a correct dive', () => {
  expect(buildAttempts(SAME_SIDE_DIVES, 'scored').map(measureGloveDistance)).toEqual(
    Array(6).fill(30),
  );
});
