import { suggestRoutine, sumPhaseSeconds, WARMUP_ROUTINES } from './warmupRoutines';

test.each([
  ['quick', 5, 480],
  ['power', 7, 900],
  ['calm', 5, 600],
])('%s has %i phases and lasts %i seconds', (routineId, phaseCount, totalSeconds) => {
  const { phases } = WARMUP_ROUTINES[routineId];
  expect([phases.length, sumPhaseSeconds(phases)]).toEqual([phaseCount, totalSeconds]);
});

test.each([
  [1, 'calm'],
  [2, 'calm'],
  [3, 'quick'],
  [4, 'power'],
  [5, 'power'],
])('intensity %i suggests %s', (intensity, routineId) => {
  expect(suggestRoutine(intensity).id).toBe(routineId);
});
