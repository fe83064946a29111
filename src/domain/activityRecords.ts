import type { Collections } from './collections';

/** The collections from which progress and badges are derived. */
export type ActivityRecords = Pick<
  Collections,
  'plans' | 'warmupRuns' | 'focusSessions' | 'penaltyAttempts' | 'journalEntries'
>;

/** Whether `records` hold an entry, an attempt, a completed run or a completed session. */
export function hasActivity(records: ActivityRecords): boolean {
  return (
    records.journalEntries.length > 0 ||
    records.penaltyAttempts.length > 0 ||
    records.warmupRuns.some(({ completed }) => completed) ||
    records.focusSessions.some(({ completed }) => completed)
  );
}
