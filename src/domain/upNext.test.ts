import {
  buildChecklist,
  buildFocusSession,
  buildJournalEntry,
  buildPlan,
  buildWarmupRun,
} from '../../test/builders';
import { EMPTY_COLLECTIONS } from './collections';
import { selectUpNext } from './upNext';

/** `dayAndTime` is a day of January 2027 and a time, such as "16 15:00". */
const toInstant = (dayAndTime) => `2027-01-${dayAndTime.replace(' ', 'T')}:00.000Z`;

function describeUpNext(records, dayAndTime) {
  const upNext = selectUpNext(
    { ...EMPTY_COLLECTIONS, ...records },
    new Date(toInstant(dayAndTime)),
  );
  return upNext ? [upNext.type, upNext.plan?.id].join(' ').trim() : 'nothing';
}

const buildPlanAt = (id, dayAndTime) => buildPlan({ id, kickoffAt: toInstant(dayAndTime) });
const buildFocus = (planId, dayAndTime, overrides = {}) => ({
  focusSessions: [buildFocusSession({ planId, createdAt: toInstant(dayAndTime), ...overrides })],
});
const buildWarmup = (planId, dayAndTime, overrides = {}) => ({
  warmupRuns: [buildWarmupRun({ planId, startedAt: toInstant(dayAndTime), ...overrides })],
});
const buildEntries = (...planIds) => ({
  journalEntries: planIds.map((planId) => buildJournalEntry({ planId })),
});

const league = buildPlanAt('league', '16 15:00');
const unpacked = { checklistItems: buildChecklist('league', 3) };
const packed = { checklistItems: buildChecklist('league', 5) };
const focused = buildFocus('league', '16 13:00');
const warmedUp = buildWarmup('league', '16 14:00');

describe('one match on the 16th at 15:00', () => {
  const running = { activeWarmups: [{ id: 'run', routineId: 'quick', events: [] }] };
  const stoppedFocus = buildFocus('league', '16 13:00', { completed: false });
  const stoppedWarmup = buildWarmup('league', '16 14:00', { completed: false });
  const dismissed = { plans: [{ ...league, isReflectionDismissed: true }] };

  test.each([
    ['no plan', '16 10:00', 'nothing', { plans: [] }],
    ['a draft', '16 14:00', 'nothing', { plans: [{ ...league, status: 'draft' }] }],
    ['kit to pack', '10 10:00', 'packKit league', unpacked],
    ['kit to pack', '16 14:00', 'packKit league', unpacked],
    ['kit packed', '16 11:59', 'nothing', packed],
    ['kit packed', '16 12:00', 'focus league', packed],
    ['an empty kit list', '16 12:00', 'focus league', {}],
    ['focus stopped', '16 14:00', 'focus league', stoppedFocus],
    ['focus for another match', '16 14:00', 'focus league', buildFocus('cup', '16 13:00')],
    ['only the warm-up done', '16 14:30', 'focus league', warmedUp],
    ['focus done', '16 14:00', 'warmUp league', focused],
    ['warm-up stopped', '16 14:30', 'warmUp league', { ...focused, ...stoppedWarmup }],
    ['all done', '16 14:59', 'ready league', { ...packed, ...focused, ...warmedUp }],
    ['kicked off', '16 15:00', 'reflect league', unpacked],
    ['48 hours later', '18 15:00', 'reflect league', {}],
    ['over 48 hours later', '18 15:01', 'nothing', {}],
    ['reflected', '16 17:00', 'nothing', buildEntries('league')],
    ['dismissed', '16 17:00', 'nothing', { ...dismissed, ...unpacked }],
    ['a warm-up running', '16 14:00', 'resumeWarmup', { ...running, ...unpacked }],
    ['a warm-up running', '16 15:05', 'resumeWarmup', running],
  ])('%s, at %s: %s', (_description, dayAndTime, expected, records) => {
    expect(describeUpNext({ plans: [league], ...records }, dayAndTime)).toBe(expected);
  });
});

describe('a tournament at 10:00, 12:00 and 14:00', () => {
  const first = buildPlanAt('first', '16 10:00');
  const laterPlans = [buildPlanAt('final', '16 14:00'), buildPlanAt('second', '16 12:00')];
  const firstPrepared = { ...buildFocus('first', '16 09:00'), ...buildWarmup('first', '16 09:30') };
  const firstDismissed = { plans: [...laterPlans, { ...first, isReflectionDismissed: true }] };
  const secondUnpacked = { checklistItems: buildChecklist('second') };

  test.each([
    ['later kit unpacked', '16 09:00', 'focus first', secondUnpacked],
    ['first prepared', '16 09:50', 'ready first', firstPrepared],
    ['first played', '16 11:00', 'reflect first', {}],
    ['first reflected', '16 11:00', 'focus second', { ...firstPrepared, ...buildEntries('first') }],
    ['first dismissed', '16 11:00', 'packKit second', { ...firstDismissed, ...secondUnpacked }],
    ['none reflected', '16 16:00', 'reflect final', {}],
    ['final reflected', '16 16:00', 'reflect second', buildEntries('final')],
    ['all reflected', '16 16:00', 'nothing', buildEntries('first', 'second', 'final')],
  ])('%s, at %s: %s', (_description, dayAndTime, expected, records) => {
    expect(describeUpNext({ plans: [...laterPlans, first], ...records }, dayAndTime)).toBe(
      expected,
    );
  });
});

describe('a match prepared on the 16th and postponed to the 23rd', () => {
  const plans = [{ ...league, kickoffAt: toInstant('23 15:00'), status: 'played' }];

  test.each([
    ['after the old kickoff', '16 18:00', 'nothing', {}],
    ['on the new day', '23 13:00', 'focus league', {}],
    ['focus done again', '23 14:00', 'warmUp league', buildFocus('league', '23 13:00')],
    ['after the new kickoff', '23 17:00', 'reflect league', {}],
  ])('%s, at %s: %s', (_description, dayAndTime, expected, records) => {
    const allRecords = { plans, ...packed, ...focused, ...warmedUp, ...records };
    expect(describeUpNext(allRecords, dayAndTime)).toBe(expected);
  });
});
