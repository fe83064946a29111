import { buildFocusSession, buildPlan } from '../../test/builders';
import { getMatchPreparation, getWarmupStartTime } from './matchPreparation';

test.each([
  [1, '14:40'],
  [3, '14:42'],
  [5, '14:35'],
])('at intensity %i, the warm-up for a 15:00 kickoff starts at %s', (intensity, expectedTime) => {
  const expectedStart = new Date(`2027-01-16T${expectedTime}:00.000Z`);
  expect(getWarmupStartTime(buildPlan({ intensity }))).toEqual(expectedStart);
});

test.each([
  ['02:59', false],
  ['03:00', true],
])('a session at %s counts for a 15:00 kickoff: %s', (time, isFocusDone) => {
  const plan = buildPlan();
  const session = buildFocusSession({ planId: plan.id, createdAt: `2027-01-16T${time}:00.000Z` });
  const preparation = getMatchPreparation(plan, { focusSessions: [session], warmupRuns: [] });
  expect(preparation).toMatchObject({ focusSession: session, isFocusDone });
});
