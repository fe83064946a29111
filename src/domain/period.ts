import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import type { ActivityRecords } from './activityRecords';

export const PERIODS = ['30days', 'allTime'] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_DAY_COUNT = 30;

/** Local midnight before `instant`. It runs once a record, where date-fns costs several times more. */
export function getDayStartMs(instant: string): number {
  return new Date(instant).setHours(0, 0, 0, 0);
}

/** `30days` keeps the local calendar day of `now` and the 29 days before it. */
export function filterByPeriod(
  records: ActivityRecords,
  period: Period,
  now: Date,
): ActivityRecords {
  if (period === 'allTime') return records;

  const start = startOfDay(addDays(now, 1 - PERIOD_DAY_COUNT));
  const end = startOfDay(addDays(now, 1));
  const [startInstant, endInstant] = [start.toISOString(), end.toISOString()];
  const [startDate, endDate] = [format(start, 'yyyy-MM-dd'), format(end, 'yyyy-MM-dd')];
  const isInPeriod = (instant: string): boolean => instant >= startInstant && instant < endInstant;

  return {
    plans: records.plans.filter(({ kickoffAt }) => isInPeriod(kickoffAt)),
    warmupRuns: records.warmupRuns.filter(({ startedAt }) => isInPeriod(startedAt)),
    focusSessions: records.focusSessions.filter(({ createdAt }) => isInPeriod(createdAt)),
    penaltyAttempts: records.penaltyAttempts.filter(({ createdAt }) => isInPeriod(createdAt)),
    journalEntries: records.journalEntries.filter(
      ({ matchDate }) => matchDate >= startDate && matchDate < endDate,
    ),
  };
}
