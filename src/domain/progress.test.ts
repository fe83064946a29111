import {
  buildFocusSession,
  buildJournalEntry,
  buildList,
  buildPenaltyAttempt,
  buildPlan,
  buildWarmupRun,
  TEST_NOW,
} from '../../test/builders';
import { EMPTY_COLLECTIONS } from './collections';
import { calculateProgress } from './progress';

function calculateRecentProgress(collections) {
  return calculateProgress({ ...EMPTY_COLLECTIONS, ...collections }, '30days', TEST_NOW);
}

test.each([
  ['a plan', { plans: [buildPlan()] }, true],
  ['a stopped run', { warmupRuns: [buildWarmupRun({ completed: false })] }, true],
  ['a stopped session', { focusSessions: [buildFocusSession({ completed: false })] }, true],
  ['an older entry', { journalEntries: [buildJournalEntry({ matchDate: '2026-10-03' })] }, true],
  ['an entry', { journalEntries: [buildJournalEntry()] }, false],
  ['a completed run', { warmupRuns: [buildWarmupRun()] }, false],
  ['a completed session', { focusSessions: [buildFocusSession()] }, false],
  ['a missed penalty', { penaltyAttempts: [buildPenaltyAttempt({ outcome: 'missed' })] }, false],
])('with only %s, isEmpty follows the activity in the period', (_name, collections, expected) => {
  expect(calculateRecentProgress(collections).isEmpty).toBe(expected);
});

test('filters by period before taking the latest 20 attempts', () => {
  const oldAttempts = buildList(5, () =>
    buildPenaltyAttempt({ outcome: 'missed', createdAt: '2026-10-03T10:00:00.000Z' }),
  );
  const penaltyAttempts = [...oldAttempts, buildPenaltyAttempt({ pressure: 10 })];
  expect(calculateRecentProgress({ penaltyAttempts }).penaltyReadiness).toBe(100);
});

test('takes the latest five ratings by match date, whichever was edited last', () => {
  const journalEntries = [
    ...buildList(5, () => buildJournalEntry({ rating: 8 })),
    buildJournalEntry({ rating: 1, matchDate: '2027-01-02', updatedAt: TEST_NOW.toISOString() }),
  ];
  expect(calculateRecentProgress({ journalEntries }).formScore).toBe(80);
});

test('counts and times only the completed runs', () => {
  const warmupRuns = [buildWarmupRun(), buildWarmupRun({ completed: false, secondsDone: 60 })];
  expect(calculateRecentProgress({ warmupRuns })).toMatchObject({
    completedRunCount: 1,
    completedRunSeconds: 480,
  });
});

test('orders the position split by frequency', () => {
  const journalEntries = ['GK', 'ST', 'ST', 'ST'].map((position) =>
    buildJournalEntry({ position }),
  );
  expect(calculateRecentProgress({ journalEntries }).positionSplit).toEqual([
    { position: 'ST', matchCount: 3, fraction: 0.75 },
    { position: 'GK', matchCount: 1, fraction: 0.25 },
  ]);
});

test('counts goal results and omits entries with none', () => {
  const journalEntries = ['yes', 'yes', 'no', undefined].map((goalResult) =>
    buildJournalEntry({ goalResult }),
  );
  expect(calculateRecentProgress({ journalEntries }).goalResultCounts).toEqual({
    yes: 2,
    partly: 0,
    no: 1,
  });
});

test('counts a linked focus session from the evening before the period', () => {
  const { focusComparison } = calculateRecentProgress({
    journalEntries: [buildJournalEntry({ planId: 'a', matchDate: '2026-12-18' })],
    focusSessions: [buildFocusSession({ planId: 'a', createdAt: '2026-12-17T21:00:00.000Z' })],
  });
  expect(focusComparison.withPreparation.matchCount).toBe(1);
});
