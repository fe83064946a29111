import { buildJournalEntry, buildPlan, buildWarmupRun, TEST_NOW } from '../../test/builders';
import {
  applyPlanStatuses,
  findFeaturedPlan,
  findImminentPlan,
  getPlanSchedule,
  unlinkPlan,
} from './planSchedule';

const buildPlanAt = (time, overrides = {}) =>
  buildPlan({ id: time, kickoffAt: `2027-01-16T${time}:00.000Z`, ...overrides });
const getIds = (plans) => plans.map(({ id }) => id);

describe('applyPlanStatuses at 10:00', () => {
  test.each([
    ['before kickoff', '15:00', 'saved', 'saved'],
    ['one minute short of three hours after kickoff', '07:01', 'saved', 'saved'],
    ['three hours after kickoff', '07:00', 'saved', 'played'],
    ['postponed', '15:00', 'played', 'saved'],
    ['a draft', '07:00', 'draft', 'draft'],
  ])('%s: kickoff %s turns %s into %s', (_description, time, status, expectedStatus) => {
    const [plan] = applyPlanStatuses([buildPlanAt(time, { status })], [], TEST_NOW);
    expect(plan.status).toBe(expectedStatus);
  });

  test('marks a plan with a linked entry as played, even before kickoff', () => {
    const plan = buildPlanAt('15:00');
    const entries = [buildJournalEntry({ planId: plan.id })];
    expect(applyPlanStatuses([plan], entries, TEST_NOW)[0].status).toBe('played');
  });

  test('returns the same array when no status changes', () => {
    const plans = [buildPlanAt('15:00')];
    expect(applyPlanStatuses(plans, [buildJournalEntry()], TEST_NOW)).toBe(plans);
  });
});

describe('getPlanSchedule at 10:00', () => {
  const plans = ['15:00', '05:00', '09:00', '06:00', '12:00'].map((time) => buildPlanAt(time));

  test('lists upcoming plans soonest first, including one under way', () => {
    const { upcoming } = getPlanSchedule(plans, [], TEST_NOW);
    expect(getIds(upcoming)).toEqual(['09:00', '12:00', '15:00']);
  });

  test('lists past plans most recent first', () => {
    expect(getIds(getPlanSchedule(plans, [], TEST_NOW).past)).toEqual(['06:00', '05:00']);
  });

  test('omits drafts', () => {
    const drafts = [buildPlan({ status: 'draft' })];
    expect(getPlanSchedule(drafts, [], TEST_NOW)).toEqual({ upcoming: [], past: [] });
  });
});

test.each([
  ['10:00', false],
  ['10:01', true],
  ['13:00', true],
  ['13:01', false],
])('findImminentPlan at 10:00 finds a kickoff at %s: %s', (time, isFound) => {
  expect(findImminentPlan([buildPlanAt(time)], TEST_NOW) !== undefined).toBe(isFound);
});

test.each([
  [[], undefined],
  [['15:00', '18:00'], '15:00'],
  [['09:00', '15:00'], '09:00'],
  [['08:00', '09:00'], '09:00'],
  [['09:00', '11:00', '12:00'], '11:00'],
])('findFeaturedPlan at 10:00 picks from %j the kickoff %s', (times, expectedTime) => {
  const plans = times.map((time) => buildPlanAt(time));
  expect(findFeaturedPlan(plans, TEST_NOW)?.id).toBe(expectedTime);
});

test('unlinkPlan removes the planId key from the linked records only', () => {
  const run = buildWarmupRun();
  const otherRun = buildWarmupRun({ planId: 'other' });
  const runs = [{ ...run, planId: 'deleted' }, otherRun];
  expect(unlinkPlan(runs, 'deleted')).toStrictEqual([run, otherRun]);
});
