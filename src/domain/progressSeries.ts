import { parseISO } from 'date-fns/parseISO';
import type { JournalEntry } from './journal';
import type { PenaltyAttempt } from './penalty';
import { getDayStartMs } from './period';
import { calculateMean, calculatePenaltyReadiness, READINESS_ATTEMPT_COUNT } from './scores';

/** A season of matches fits unreduced, and points stay far enough apart to be touched. */
const MAX_POINT_COUNT = 45;

/** A value on `endDate`. With `startDate`, the mean of several values from that date on. */
export type SeriesPoint = { value: number; startDate?: Date; endDate: Date };

type Bucket<T> = { items: readonly T[]; first: T; last: T };

/** Splits `items` into at most `MAX_POINT_COUNT` consecutive buckets of near-equal length. */
function splitIntoBuckets<T>(items: readonly T[]): Bucket<T>[] {
  const bucketCount = Math.min(items.length, MAX_POINT_COUNT);
  const getStartIndex = (bucketIndex: number): number =>
    Math.floor((bucketIndex * items.length) / bucketCount);
  return Array.from({ length: bucketCount }, (_, index) => {
    const bucketItems = items.slice(getStartIndex(index), getStartIndex(index + 1));
    return { items: bucketItems, first: bucketItems[0] as T, last: bucketItems.at(-1) as T };
  });
}

/** One point for each match. A longer history has the mean of consecutive matches in each point. */
export function buildRatingSeries(entriesOldestFirst: readonly JournalEntry[]): SeriesPoint[] {
  return splitIntoBuckets(entriesOldestFirst).map(({ items, first, last }) => ({
    value: calculateMean(items.map(({ rating }) => rating)) ?? 0,
    startDate: items.length > 1 ? parseISO(first.matchDate) : undefined,
    endDate: parseISO(last.matchDate),
  }));
}

type PracticeDay = { date: Date; endIndex: number };

/** Each local day that has an attempt, with the index that follows its last attempt. */
function findPracticeDays(attemptsOldestFirst: readonly PenaltyAttempt[]): PracticeDay[] {
  const daysNewestFirst: PracticeDay[] = [];
  let dayStartInstant: string | undefined;
  for (let index = attemptsOldestFirst.length - 1; index >= 0; index -= 1) {
    const { createdAt } = attemptsOldestFirst[index] as PenaltyAttempt;
    if (dayStartInstant !== undefined && createdAt >= dayStartInstant) continue;
    const date = new Date(getDayStartMs(createdAt));
    dayStartInstant = date.toISOString();
    daysNewestFirst.push({ date, endIndex: index + 1 });
  }
  return daysNewestFirst.reverse();
}

/** Readiness at the end of each practice day. A longer history is sampled, keeping the last day. */
export function buildReadinessSeries(
  attemptsOldestFirst: readonly PenaltyAttempt[],
): SeriesPoint[] {
  return splitIntoBuckets(findPracticeDays(attemptsOldestFirst)).map(({ last }) => {
    const startIndex = Math.max(0, last.endIndex - READINESS_ATTEMPT_COUNT);
    const attempts = attemptsOldestFirst.slice(startIndex, last.endIndex);
    return { value: calculatePenaltyReadiness(attempts) ?? 0, endDate: last.date };
  });
}
