import * as fc from 'fast-check';
import { TEST_NOW } from '../../test/builders';
import { ROUTINE_IDS, sumPhaseSeconds, WARMUP_ROUTINES } from './warmupRoutines';
import {
  addWarmupEvent,
  createActiveWarmup,
  endLeadIn,
  getEndedRun,
  getWarmupTimerState,
  rebaseWarmup,
} from './warmupTimer';

const HOUR_MS = 3_600_000;

const toClockMs = (secondsAfterStart) => TEST_NOW.getTime() + secondsAfterStart * 1000;

/** A Quick activation that starts at `TEST_NOW`. Each event is `[type, secondsAfterStart]`. */
function buildWarmup(...events) {
  return events.reduce(
    (warmup, [type, seconds]) => addWarmupEvent(warmup, type, toClockMs(seconds)),
    createActiveWarmup({ id: 'run', routineId: 'quick' }, toClockMs(-5)),
  );
}

describe('getWarmupTimerState', () => {
  test.each([
    [-5, 'leadIn', 0, 5, 480],
    [-0.001, 'leadIn', 0, 1, 480],
    [0, 'running', 0, 120, 480],
    [119.999, 'running', 0, 1, 361],
    [120, 'running', 1, 90, 360],
    [479.999, 'running', 4, 1, 1],
    [480, 'completed', 4, 0, 0],
    [9999, 'completed', 4, 0, 0],
  ])(
    'at %d s is %s in phase index %i with %i s left, %i s in total',
    (seconds, status, phaseIndex, secondsLeft, totalSecondsLeft) => {
      expect(getWarmupTimerState(buildWarmup(), toClockMs(seconds))).toMatchObject({
        status,
        phaseIndex,
        secondsLeft,
        totalSecondsLeft,
      });
    },
  );

  test('excludes paused time', () => {
    const warmup = buildWarmup(['pause', 30], ['resume', 630]);
    expect(getWarmupTimerState(warmup, toClockMs(640)).totalSecondsLeft).toBe(440);
  });

  test('stays paused after a skip', () => {
    const warmup = buildWarmup(['pause', 30], ['skip', 40]);
    expect(getWarmupTimerState(warmup, toClockMs(500))).toMatchObject({
      status: 'paused',
      phaseIndex: 1,
      secondsLeft: 90,
    });
  });

  test('ignores a skip in the final phase', () => {
    const warmup = buildWarmup(['skip', 400]);
    expect(getWarmupTimerState(warmup, toClockMs(400)).secondsLeft).toBe(80);
  });

  test('schedules the next tick on the second boundary of the run', () => {
    const warmup = buildWarmup(['pause', 0.25], ['resume', 10]);
    expect(getWarmupTimerState(warmup, toClockMs(10)).nextTickMs).toBe(750);
  });
});

describe('endLeadIn', () => {
  test('moves the start to now', () => {
    expect(endLeadIn(buildWarmup(), toClockMs(-3)).startedAt).toBe('2027-01-16T09:59:57.000Z');
  });

  test('leaves a started routine unchanged', () => {
    const warmup = buildWarmup();
    expect(endLeadIn(warmup, toClockMs(1))).toBe(warmup);
  });
});

describe('getEndedRun', () => {
  test('is undefined before the end', () => {
    expect(getEndedRun(buildWarmup(), toClockMs(479.999))).toBeUndefined();
  });

  test('excludes paused and skipped time from secondsDone', () => {
    const warmup = buildWarmup(['skip', 20], ['pause', 30], ['resume', 90]);
    expect(getEndedRun(warmup, toClockMs(9999)).run).toMatchObject({
      completed: true,
      secondsDone: 380,
      endedAt: '2027-01-16T10:07:20.000Z',
    });
  });

  test.each([
    [[], 480, 'completed'],
    [[], 484, 'finishedAway'],
    [[['stop', 100]], 9999, 'stopped'],
    [[['stop', 481]], 481, 'completed'],
  ])('with events %j at %i s has the outcome %s', (events, seconds, outcome) => {
    expect(getEndedRun(buildWarmup(...events), toClockMs(seconds)).outcome).toBe(outcome);
  });
});

describe('for any sequence of events and clock changes', () => {
  const routineIds = fc.constantFrom(...ROUTINE_IDS);
  const createSteps = (minDeltaMs, ...eventTypes) =>
    fc.array(
      fc.record({
        deltaMs: fc.oneof(
          fc.integer({ min: 0, max: 200_000 }),
          fc.integer({ min: minDeltaMs, max: 2000 }),
        ),
        type: fc.constantFrom(undefined, 'checkpoint', ...eventTypes),
      }),
      { maxLength: 40, size: 'max' },
    );
  const anySteps = createSteps(-HOUR_MS, 'pause', 'resume', 'skip');
  const getTotalSeconds = (routineId) => sumPhaseSeconds(WARMUP_ROUTINES[routineId].phases);
  const checkProperty = (steps, predicate) =>
    fc.assert(fc.property(routineIds, steps, predicate), { seed: 20270116, numRuns: 200 });

  /** Starts the routine at `TEST_NOW`, and returns the state after each step. */
  function runSteps(routineId, steps) {
    let nowMs = toClockMs(0);
    let warmup = createActiveWarmup({ id: 'run', routineId }, toClockMs(-5));
    const states = [getWarmupTimerState(warmup, nowMs)];
    for (const { deltaMs, type } of steps) {
      warmup = rebaseWarmup(warmup, nowMs, nowMs + deltaMs);
      nowMs += deltaMs;
      if (type) warmup = addWarmupEvent(warmup, type, nowMs);
      states.push(getWarmupTimerState(warmup, nowMs));
    }
    return { warmup, nowMs, states };
  }

  test('the total time left never increases', () => {
    checkProperty(anySteps, (routineId, steps) => {
      const values = runSteps(routineId, steps).states.map((state) => state.totalSecondsLeft);
      expect(values).toEqual([...values].sort((first, second) => second - first));
    });
  });

  test('the total time left is the time left in the phase plus the later phases', () => {
    checkProperty(anySteps, (routineId, steps) => {
      const { phaseIndex, secondsLeft, totalSecondsLeft } = runSteps(routineId, steps).states.at(
        -1,
      );
      const laterPhases = WARMUP_ROUTINES[routineId].phases.slice(phaseIndex + 1);
      expect(totalSecondsLeft).toBe(secondsLeft + sumPhaseSeconds(laterPhases));
    });
  });

  test('elapsed time is the forward movement of the clock while not paused, clamped', () => {
    checkProperty(createSteps(-HOUR_MS, 'pause', 'resume'), (routineId, steps) => {
      const { states } = runSteps(routineId, steps);
      let elapsedMs = 0;
      let isPaused = false;
      for (const { deltaMs, type } of steps) {
        if (!isPaused) elapsedMs += Math.max(deltaMs, 0);
        isPaused = type === 'pause' || (isPaused && type !== 'resume');
      }
      const expectedSeconds = Math.max(
        getTotalSeconds(routineId) - Math.floor(elapsedMs / 1000),
        0,
      );
      expect(states.at(-1).totalSecondsLeft).toBe(expectedSeconds);
    });
  });

  test('a checkpoint preserves the state across a restart with the clock set back', () => {
    checkProperty(anySteps, (routineId, steps) => {
      const { warmup, nowMs, states } = runSteps(routineId, steps);
      const storedWarmup = JSON.parse(JSON.stringify(addWarmupEvent(warmup, 'checkpoint', nowMs)));
      const restoredWarmup = rebaseWarmup(storedWarmup, null, nowMs - HOUR_MS);
      expect(getWarmupTimerState(restoredWarmup, nowMs - HOUR_MS)).toEqual(states.at(-1));
    });
  });

  test('secondsDone fits within the routine and between startedAt and endedAt', () => {
    checkProperty(anySteps, (routineId, steps) => {
      const { warmup, nowMs } = runSteps(routineId, [...steps, { deltaMs: 0, type: 'stop' }]);
      const { startedAt, endedAt, secondsDone } = getEndedRun(warmup, nowMs).run;
      const spanSeconds = (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
      expect(secondsDone).toBeLessThanOrEqual(Math.min(getTotalSeconds(routineId), spanSeconds));
    });
  });
});
