import * as fc from 'fast-check';
import { buildFocusSession, buildList, buildPenaltyAttempt } from '../../test/builders';
import { OUTCOMES } from './penalty';
import {
  calculateFocusScore,
  calculateFormScore,
  calculatePenaltyReadiness,
  roundHalfUp,
} from './scores';

const PROPERTY_OPTIONS = { seed: 20270116, numRuns: 300 };

const oneToTen = fc.integer({ min: 1, max: 10 });
const sessions = fc.array(
  fc.record({ calmBefore: oneToTen, calmAfter: oneToTen }).map(buildFocusSession),
  { minLength: 1 },
);
const attempt = fc.record({ outcome: fc.constantFrom(...OUTCOMES), pressure: oneToTen });
const attempts = fc.array(attempt, { minLength: 1, maxLength: 60, size: 'max' });
const optionalScore = fc.option(fc.double({ min: 0, max: 100, noNaN: true }));

function checkProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

function buildAttempts(scoredCount, takenCount, pressure) {
  return buildList(takenCount, (index) =>
    buildPenaltyAttempt({ pressure, outcome: index < scoredCount ? 'scored' : 'saved' }),
  );
}

describe('calculateFocusScore', () => {
  test.each([
    [4, 7, 80],
    [8, 3, 50],
    [1, 10, 100],
  ])('scores calm from %i to %i as %i', (calmBefore, calmAfter, expected) => {
    expect(calculateFocusScore([buildFocusSession({ calmBefore, calmAfter })])).toBe(expected);
  });

  test('averages the sessions', () => {
    const focusSessions = [
      [4, 7],
      [5, 5],
      [2, 9],
    ].map(([calmBefore, calmAfter]) => buildFocusSession({ calmBefore, calmAfter }));
    expect(calculateFocusScore(focusSessions)).toBeCloseTo(76.67, 2);
  });

  test('is null with no completed session', () => {
    expect(calculateFocusScore([buildFocusSession({ completed: false })])).toBeNull();
  });

  test('lies between 50 and 100 for any completed sessions', () => {
    checkProperty(sessions, (focusSessions) => {
      expect(calculateFocusScore(focusSessions)).toBeGreaterThanOrEqual(50);
      expect(calculateFocusScore(focusSessions)).toBeLessThanOrEqual(100);
    });
  });

  test('is unchanged by any stopped session', () => {
    checkProperty(sessions, fc.integer({ min: 0, max: 5 }), (focusSessions, cyclesDone) => {
      const stoppedSession = { cyclesDone, calmBefore: null, calmAfter: null, completed: false };
      expect(calculateFocusScore([...focusSessions, stoppedSession])).toBe(
        calculateFocusScore(focusSessions),
      );
    });
  });
});

describe('calculatePenaltyReadiness', () => {
  test.each([
    [15, 20, 5, 63.75],
    [1, 2, 3, 39.5],
    [0, 3, 5, 0],
    [20, 20, 10, 100],
  ])('scores %i of %i at pressure %i as %d', (scoredCount, takenCount, pressure, expected) => {
    expect(calculatePenaltyReadiness(buildAttempts(scoredCount, takenCount, pressure))).toBeCloseTo(
      expected,
      9,
    );
  });

  test('is null with no attempt', () => {
    expect(calculatePenaltyReadiness([])).toBeNull();
  });

  test('lies between 0 and 100 for any attempts', () => {
    checkProperty(attempts, (history) => {
      expect(calculatePenaltyReadiness(history)).toBeGreaterThanOrEqual(0);
      expect(calculatePenaltyReadiness(history)).toBeLessThanOrEqual(100);
    });
  });

  test('is unchanged by any attempts before the last 20', () => {
    checkProperty(
      attempts,
      fc.array(attempt, { minLength: 20, maxLength: 20 }),
      (older, latest) => {
        expect(calculatePenaltyReadiness([...older, ...latest])).toBe(
          calculatePenaltyReadiness(latest),
        );
      },
    );
  });

  test('is higher when the last attempt is scored than when it is missed', () => {
    checkProperty(attempts, oneToTen, (history, pressure) => {
      const calculateAfter = (outcome) =>
        calculatePenaltyReadiness([...history, { outcome, pressure }]);
      expect(calculateAfter('scored')).toBeGreaterThan(calculateAfter('missed'));
    });
  });
});

describe('calculateFormScore', () => {
  test.each([
    [[8, 6], null, null, 70],
    [[8, 6], 80, null, 73.33],
    [[8, 6], 80, 63.75, 70.94],
    [[1, 8, 6, 7, 9, 5], null, null, 70],
    [[], 80, null, 80],
    [[9], null, 0, 60],
  ])(
    'scores ratings %j, focus %p and readiness %p as %d',
    (ratingsOldestFirst, focusScore, penaltyReadiness, expected) => {
      expect(calculateFormScore({ ratingsOldestFirst, focusScore, penaltyReadiness })).toBeCloseTo(
        expected,
        2,
      );
    },
  );

  test('is null with no part', () => {
    expect(
      calculateFormScore({ ratingsOldestFirst: [], focusScore: null, penaltyReadiness: null }),
    ).toBeNull();
  });

  test('lies between its lowest and highest part', () => {
    checkProperty(
      oneToTen,
      optionalScore,
      optionalScore,
      (rating, focusScore, penaltyReadiness) => {
        const parts = [rating * 10, focusScore, penaltyReadiness].filter((part) => part !== null);
        const score = calculateFormScore({
          ratingsOldestFirst: [rating],
          focusScore,
          penaltyReadiness,
        });
        expect(score).toBeGreaterThanOrEqual(Math.min(...parts) - 1e-9);
        expect(score).toBeLessThanOrEqual(Math.max(...parts) + 1e-9);
      },
    );
  });
});

describe('roundHalfUp', () => {
  test('rounds the readiness of 1 of 2 at pressure 3 to 40', () => {
    expect(roundHalfUp(calculatePenaltyReadiness(buildAttempts(1, 2, 3)))).toBe(40);
  });

  test.each([
    [6.25, 1, 6.3],
    [6.249, 1, 6.2],
    [1.005, 2, 1.01],
  ])('rounds %d to %i decimals as %d', (value, decimalCount, expected) => {
    expect(roundHalfUp(value, decimalCount)).toBe(expected);
  });

  test('rounds any readiness as integer arithmetic does', () => {
    checkProperty(fc.array(attempt, { minLength: 1, maxLength: 20, size: 'max' }), (history) => {
      const scoredCount = history.filter(({ outcome }) => outcome === 'scored').length;
      const pressureSum = history.reduce((sum, { pressure }) => sum + pressure, 0);
      const numerator = scoredCount * (70 * history.length + 3 * pressureSum);
      const denominator = history.length ** 2;
      const expected = Math.floor((2 * numerator + denominator) / (2 * denominator));
      expect(roundHalfUp(calculatePenaltyReadiness(history))).toBe(expected);
    });
  });
});
