import { buildJournalEntry, buildList, buildWarmupRun } from '../../test/builders';
import { compareRatings } from './ratingComparison';

function compareByRuns(entries, runs) {
  return compareRatings(entries, runs, ({ startedAt }) => startedAt);
}

function compareGroups(preparedCount, unpreparedCount) {
  const entries = buildList(preparedCount + unpreparedCount, (index) =>
    buildJournalEntry({ planId: `plan-${index}`, rating: index < preparedCount ? 8 : 5 }),
  );
  return compareByRuns(
    entries,
    buildList(preparedCount, (index) => buildWarmupRun({ planId: `plan-${index}` })),
  );
}

test('averages each group', () => {
  expect(compareGroups(3, 4)).toMatchObject({
    withPreparation: { matchCount: 3, averageRating: 8 },
    withoutPreparation: { matchCount: 4, averageRating: 5 },
  });
});

test.each([
  [3, 3, true],
  [2, 9, false],
  [9, 2, false],
])('with %i and %i matches, isComparable is %s', (preparedCount, unpreparedCount, expected) => {
  expect(compareGroups(preparedCount, unpreparedCount).isComparable).toBe(expected);
});

test.each([
  ['counts a run linked to the plan', { planId: 'a' }, { planId: 'a' }, 1],
  ['ignores a stopped run', { planId: 'a' }, { planId: 'a', completed: false }, 0],
  ['ignores a run linked to another match that day', {}, { planId: 'b' }, 0],
  ['ignores an unlinked run for a match with a plan', { planId: 'a' }, {}, 0],
  ['counts an unlinked run on the local day of a match with no plan', {}, {}, 1],
  ['ignores an unlinked run on another day', { matchDate: '2026-07-03' }, {}, 0],
])('%s', (_name, entryFields, runFields, expected) => {
  const entry = buildJournalEntry({ matchDate: '2026-07-04', ...entryFields });
  const run = buildWarmupRun({ startedAt: '2026-07-03T23:30:00.000Z', ...runFields });
  expect(compareByRuns([entry], [run]).withPreparation.matchCount).toBe(expected);
});
