import {
  buildFocusSession,
  buildJournalEntry,
  buildPenaltyAttempt,
  buildPlan,
  buildWarmupRun,
  TEST_NOW,
} from '../../test/builders';
import { EMPTY_COLLECTIONS } from './collections';
import { filterByPeriod } from './period';

const OLD_INSTANT = '2026-01-01T10:00:00.000Z';

function isKept(collectionName, record, now = TEST_NOW, period = '30days') {
  const records = filterByPeriod({ ...EMPTY_COLLECTIONS, [collectionName]: [record] }, period, now);
  return records[collectionName].length === 1;
}

test.each([
  ['2026-12-17', false],
  ['2026-12-18', true],
  ['2027-01-16', true],
  ['2027-01-17', false],
])('on 16 January, an entry dated %s is in the 30 days: %s', (matchDate, expected) => {
  expect(isKept('journalEntries', buildJournalEntry({ matchDate }))).toBe(expected);
});

test.each([
  ['2026-12-17T23:59:59.999Z', false],
  ['2026-12-18T00:00:00.000Z', true],
  ['2027-01-16T23:59:59.999Z', true],
  ['2027-01-17T00:00:00.000Z', false],
])('on 16 January, a kickoff at %s is in the 30 days: %s', (kickoffAt, expected) => {
  expect(isKept('plans', buildPlan({ kickoffAt }))).toBe(expected);
});

test.each([
  ['starts', '2027-04-09T23:30:00.000Z', '2027-03-12T00:00:00.000Z'],
  ['ends', '2026-11-10T23:30:00.000Z', '2026-10-11T23:00:00.000Z'],
])('begins at local midnight when daylight saving %s in the period', (_change, now, start) => {
  const isAttemptKept = (timeMs) =>
    isKept(
      'penaltyAttempts',
      buildPenaltyAttempt({ createdAt: new Date(timeMs).toISOString() }),
      new Date(now),
    );
  expect(isAttemptKept(Date.parse(start))).toBe(true);
  expect(isAttemptKept(Date.parse(start) - 1)).toBe(false);
});

test('dates a run by its start', () => {
  expect(isKept('warmupRuns', buildWarmupRun({ startedAt: OLD_INSTANT }))).toBe(false);
});

test('dates a focus session by its creation', () => {
  expect(isKept('focusSessions', buildFocusSession({ createdAt: OLD_INSTANT }))).toBe(false);
});

test('keeps an old record in all time', () => {
  expect(isKept('plans', buildPlan({ kickoffAt: OLD_INSTANT }), TEST_NOW, 'allTime')).toBe(true);
});
