import * as fc from 'fast-check';
import { buildList } from '../../test/builders';
import { createFixedRandom } from '../../test/fakeServices';
import { calculateMissChance, KEEPER_READS, SIDES, simulatePenalty } from './penalty';

describe.each([
  [0, 5, 5, 'none', [0.2, 0.2], 7.5, 'left', 'saved'],
  [0, 8, 5, 'none', [0.2, 0.2], 15.5, 'left', 'scored'],
  [0, 8, 10, 'left', [0.2, 0.2], 23, 'left', 'missed'],
  [4, 10, 10, 'none', [0.2, 0.5], 19.5, 'centre', 'scored'],
  [0, 5, 5, 'right', [0.5, 0.9, 0.59], 7.5, 'right', 'scored'],
  [0, 5, 5, 'right', [0.5, 0.9, 0.6], 7.5, 'left', 'saved'],
  [8, 5, 5, 'centre', [0.5, 0.5, 0.8], 7.5, 'right', 'saved'],
])(
  'zone %i, power %i, pressure %i, read %s, draws %j',
  (zone, power, pressure, keeperRead, draws, missPercent, keeperDive, outcome) => {
    const shot = { zone, power, pressure, keeperRead };

    test(`has a miss chance of ${missPercent}%`, () => {
      expect(calculateMissChance(shot)).toBe(missPercent / 100);
    });

    test(`is ${outcome} with a dive ${keeperDive}`, () => {
      expect(simulatePenalty(shot, createFixedRandom(draws))).toEqual({ keeperDive, outcome });
    });
  },
);

describe('for any shot and draws', () => {
  const level = fc.integer({ min: 1, max: 10 });
  const shotArbitrary = fc.record({
    zone: fc.integer({ min: 0, max: 8 }),
    power: level,
    pressure: level,
    keeperRead: fc.constantFrom(...KEEPER_READS),
  });
  const draw = fc.integer({ min: 0, max: 999 }).map((thousandths) => thousandths / 1000);

  function assertProperty(check) {
    const property = fc.property(shotArbitrary, fc.tuple(draw, draw, draw), (shot, draws) => {
      const random = jest.fn(createFixedRandom(draws));
      check({ shot, draws, random, ...simulatePenalty(shot, random) });
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  }

  test('the shot is missed exactly when the first draw is below the miss chance', () => {
    assertProperty(({ shot, draws, outcome }) => {
      expect(outcome === 'missed').toBe(draws[0] < calculateMissChance(shot));
    });
  });

  test('a shot on target is saved exactly when the dive matches its column below power 6', () => {
    assertProperty(({ shot, keeperDive, outcome }) => {
      fc.pre(outcome !== 'missed');
      expect(outcome === 'saved').toBe(keeperDive === SIDES[shot.zone % 3] && shot.power < 6);
    });
  });

  test('the dive is re-rolled only for a shot on target whose read equals the first dive', () => {
    assertProperty(({ shot, draws, random, outcome }) => {
      const isRerolled =
        outcome !== 'missed' && shot.keeperRead === SIDES[Math.floor(draws[1] * 3)];
      expect(random).toHaveBeenCalledTimes(isRerolled ? 3 : 2);
    });
  });

  test('the miss chance outside the corners is half that of a corner', () => {
    assertProperty(({ shot }) => {
      const divisor = [0, 2, 6, 8].includes(shot.zone) ? 1 : 2;
      expect(calculateMissChance(shot)).toBe(calculateMissChance({ ...shot, zone: 0 }) / divisor);
    });
  });
});

test.each([
  ['none', 300],
  ['right', 360],
])(
  'saves, with read %s, %i of 900 evenly drawn soft shots to the left',
  (keeperRead, expectedCount) => {
    const draws = buildList(30, (index) => (index + 0.5) / 30);
    const shot = { zone: 0, power: 5, pressure: 5, keeperRead };
    const results = draws.flatMap((diveDraw) =>
      draws.map((rerollDraw) =>
        simulatePenalty(shot, createFixedRandom([0.99, diveDraw, rerollDraw])),
      ),
    );
    expect(results.filter(({ outcome }) => outcome === 'saved')).toHaveLength(expectedCount);
  },
);
