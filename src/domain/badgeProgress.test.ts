import {
  buildFocusSession,
  buildJournalEntry,
  buildList,
  buildPenaltyAttempt,
  buildPlan,
  buildWarmupRun,
} from '../../test/builders';
import { findEarnedBadgeIds, getBadgeProgress } from './badgeProgress';
import { EMPTY_COLLECTIONS } from './collections';

function findEarned(records, badgeUnlocks = []) {
  return findEarnedBadgeIds({ ...EMPTY_COLLECTIONS, ...records }, badgeUnlocks);
}

function buildSessionsWithGains(calmGains) {
  return calmGains.map((gain) => buildFocusSession({ calmBefore: 4, calmAfter: 4 + gain }));
}

describe.each([
  ['firstWhistle', 1, 'plans', buildPlan, { status: 'draft' }],
  ['warmedUp', 1, 'warmupRuns', buildWarmupRun, { completed: false }],
  ['routineMachine', 10, 'warmupRuns', buildWarmupRun, { completed: false }],
  ['reflector', 5, 'journalEntries', buildJournalEntry, null],
  ['lockedIn', 5, 'focusSessions', buildFocusSession, { completed: false }],
  ['spotKick', 10, 'penaltyAttempts', buildPenaltyAttempt, { outcome: 'saved' }],
  [
    'iceCold',
    5,
    'penaltyAttempts',
    (fields) => buildPenaltyAttempt({ pressure: 8, ...fields }),
    { pressure: 7 },
  ],
])('%s', (badgeId, threshold, collectionName, buildRecord, ineligibleFields) => {
  test(`is earned at ${threshold}`, () => {
    expect(findEarned({ [collectionName]: buildList(threshold, () => buildRecord()) })).toContain(
      badgeId,
    );
  });

  test(`is not earned with ${threshold - 1} eligible records`, () => {
    const records = buildList(threshold - 1, () => buildRecord());
    if (ineligibleFields) records.push(buildRecord(ineligibleFields));
    expect(findEarned({ [collectionName]: records })).not.toContain(badgeId);
  });
});

test.each([
  [[2, 2, 2, 2, 2], ['lockedIn']],
  [[2, 2, 2, 2, 1], []],
  [[0, 0, 2, 2, 2, 2, 2], ['lockedIn']],
  [[5, 5, 2, 2, 2, 2, 1], []],
])('calm gains %j earn %j from the latest five sessions', (calmGains, expected) => {
  expect(findEarned({ focusSessions: buildSessionsWithGains(calmGains) })).toEqual(expected);
});

test('reports a focus score of 69.67 as 69 of 70', () => {
  const focusSessions = [
    ...buildSessionsWithGains([2, 2, 2, 3]),
    buildFocusSession({ cyclesDone: 1, calmBefore: 1, calmAfter: 6 }),
  ];
  expect(getBadgeProgress('lockedIn', { ...EMPTY_COLLECTIONS, focusSessions })).toEqual({
    current: 69,
    target: 70,
    unit: 'focus score',
  });
});

test('omits a badge that is already unlocked', () => {
  const unlock = { badgeId: 'firstWhistle', unlockedAt: '2026-09-12T10:00:00.000Z' };
  expect(findEarned({ plans: [buildPlan()] }, [unlock])).toEqual([]);
});
