import { buildJournalEntry, buildList, buildPenaltyAttempt } from '../../test/builders';
import { buildRatingSeries, buildReadinessSeries } from './progressSeries';

function getInstantOnDay(dayIndex) {
  return new Date(2025, 0, 1 + dayIndex, 12).toISOString();
}

function buildDailyEntries(length) {
  return buildList(length, (index) =>
    buildJournalEntry({ matchDate: getInstantOnDay(index).slice(0, 10), rating: (index % 10) + 1 }),
  );
}

describe('buildRatingSeries', () => {
  test('has one point for each match of a season', () => {
    const series = buildRatingSeries(buildDailyEntries(45));
    expect(series).toHaveLength(45);
    expect(series[1]).toEqual({ value: 2, endDate: new Date(2025, 0, 2) });
  });

  test('reduces 450 matches to 45 means of ten', () => {
    const series = buildRatingSeries(buildDailyEntries(450));
    expect(series).toHaveLength(45);
    expect(series[0]).toEqual({
      value: 5.5,
      startDate: new Date(2025, 0, 1),
      endDate: new Date(2025, 0, 10),
    });
  });

  test('ends on the last match when the buckets differ in length', () => {
    expect(buildRatingSeries(buildDailyEntries(46)).at(-1).endDate).toEqual(new Date(2025, 1, 15));
  });
});

describe('buildReadinessSeries', () => {
  test('has the readiness at the end of each local day', () => {
    const attempts = [
      buildPenaltyAttempt({ createdAt: '2026-07-01T10:00:00.000Z', pressure: 10 }),
      buildPenaltyAttempt({
        createdAt: '2026-07-01T22:59:00.000Z',
        pressure: 10,
        outcome: 'saved',
      }),
      buildPenaltyAttempt({ createdAt: '2026-07-01T23:00:00.000Z', pressure: 10 }),
      buildPenaltyAttempt({ createdAt: '2026-07-02T09:00:00.000Z', pressure: 10 }),
    ];
    expect(buildReadinessSeries(attempts)).toEqual([
      { value: 50, endDate: new Date(2026, 6, 1) },
      { value: 75, endDate: new Date(2026, 6, 2) },
    ]);
  });

  test('reduces 450 days to 45 points that end on the current readiness', () => {
    const attempts = buildList(450, (index) =>
      buildPenaltyAttempt({
        createdAt: getInstantOnDay(index),
        pressure: 10,
        outcome: index < 445 ? 'missed' : 'scored',
      }),
    );
    const series = buildReadinessSeries(attempts);
    expect(series).toHaveLength(45);
    expect(series.at(-1)).toEqual({ value: 25, endDate: new Date(2026, 2, 26) });
  });
});
