import { format } from 'date-fns/format';
import type { SeriesPoint } from '../../domain/progressSeries';
import { formatFullDate } from '../../utils/formatDate';
import { formatCount, formatScore } from '../../utils/formatText';

export function formatMatchCount(count: number): string {
  return formatCount(count, 'match', 'matches');
}

export function formatPenaltyCount(count: number): string {
  return formatCount(count, 'penalty', 'penalties');
}

/** For a score that uses the latest `limit` records: "3 matches", or "last 5 matches". */
export function formatLatestCount(
  count: number,
  limit: number,
  formatRecordCount: (count: number) => string,
): string {
  return count > limit ? `last ${formatRecordCount(limit)}` : formatRecordCount(count);
}

export function formatPercent(fraction: number): string {
  return `${formatScore(fraction * 100)}%`;
}

/** "9 Jan 2027", or "7 Nov 2026 – 9 Jan 2027" for a mean. */
export function formatPointDate({ startDate, endDate }: SeriesPoint): string {
  const endText = formatFullDate(endDate);
  if (!startDate || startDate.getTime() === endDate.getTime()) return endText;
  const isSameYear = startDate.getFullYear() === endDate.getFullYear();
  return `${isSameYear ? format(startDate, 'd MMM') : formatFullDate(startDate)} – ${endText}`;
}

/** "8", or "7.4" for a mean. */
export function formatPointValue({ value, startDate }: SeriesPoint): string {
  return formatScore(value, startDate ? 1 : 0);
}
