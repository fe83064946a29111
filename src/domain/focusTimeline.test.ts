import * as fc from 'fast-check';
import { FOCUS_MODES } from './focus';
import {
  buildFocusTimeline,
  findFocusStep,
  getBreathLevel,
  getCyclePosition,
} from './focusTimeline';

function listSteps(mode) {
  return buildFocusTimeline(mode).steps.map(
    ({ type, startMs, endMs }) => `${type} ${(endMs - startMs) / 1000}`,
  );
}

test.each([
  ['calm', ['inhale 4', 'hold 4', 'exhale 6'], ['cue 3']],
  ['confidence', ['inhale 4', 'hold 2', 'exhale 4'], ['cue 3']],
  ['firstActions', ['inhale 4', 'hold 4', 'exhale 4'], ['cue 3', 'rehearsal 8']],
])('builds %s as six cycles of %j separated by %j', (mode, cycle, interval) => {
  const laterCycles = Array(5)
    .fill([...interval, ...cycle])
    .flat();
  expect(listSteps(mode)).toEqual(['leadIn 3', ...cycle, ...laterCycles]);
});

test('rehearses the first touch, duel and call in First Actions', () => {
  const titles = buildFocusTimeline('firstActions').steps.flatMap(
    (step) => step.rehearsal?.title ?? [],
  );
  expect(titles).toEqual(['First touch', 'First duel', 'First call', 'All three', 'Kickoff']);
});

test.each([
  [16_999, 'exhale', 0],
  [17_000, 'cue', 1],
  [101_999, 'exhale', 5],
])('finds at %i ms of Calm the step %s with %i cycles done', (elapsedMs, type, cyclesDone) => {
  expect(findFocusStep(buildFocusTimeline('calm'), elapsedMs)).toMatchObject({ type, cyclesDone });
});

test('finds no step once the sixth cycle has ended', () => {
  expect(findFocusStep(buildFocusTimeline('calm'), 102_000)).toBeUndefined();
});

test.each([
  [3000, 0],
  [5000, 0.5],
  [7000, 1],
  [11_000, 1],
  [14_000, 0.5],
  [17_000, 0],
])('has at %i ms of Calm a breath level of %d', (elapsedMs, expectedLevel) => {
  expect(getBreathLevel(buildFocusTimeline('calm'), elapsedMs)).toBeCloseTo(expectedLevel);
});

describe.each(FOCUS_MODES)('in %s', (mode) => {
  const timeline = buildFocusTimeline(mode);
  const elapsedMsArbitrary = fc.integer({ min: 0, max: timeline.durationMs - 17 });
  const options = { seed: 1, numRuns: 1000 };

  test('the breath level changes by less than 1% in one frame', () => {
    const property = fc.property(elapsedMsArbitrary, (elapsedMs) => {
      const change = getBreathLevel(timeline, elapsedMs + 16) - getBreathLevel(timeline, elapsedMs);
      expect(Math.abs(change)).toBeLessThan(0.01);
    });
    fc.assert(property, options);
  });

  test('the cycle position never decreases', () => {
    const getPosition = (elapsedMs) =>
      getCyclePosition(findFocusStep(timeline, elapsedMs), elapsedMs);
    const property = fc.property(elapsedMsArbitrary, elapsedMsArbitrary, (first, second) => {
      expect(getPosition(Math.max(first, second))).toBeGreaterThanOrEqual(
        getPosition(Math.min(first, second)),
      );
    });
    fc.assert(property, options);
  });
});
