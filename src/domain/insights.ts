import { type JournalEntry, MOODS } from './journal';
import type { ImproveArea, MatchPlan } from './plan';
import { compareStrings } from './records';

export const MOOD_TREND_MIN_ENTRY_COUNT = 4;
const MOOD_TREND_THRESHOLD = 0.5;

export type ImproveAreaInsight = { area: ImproveArea; areaCount: number; planCount: number };

export type MoodTrend =
  | { direction: 'rising' | 'falling' | 'steady'; entriesPerHalf: number }
  | { direction: 'unknown'; missingEntryCount: number };

/** The most frequent area of the saved plans. A tie goes to the latest kickoff. */
export function findTopImproveArea(plans: readonly MatchPlan[]): ImproveAreaInsight | null {
  const plansLatestFirst = plans
    .filter(({ status }) => status !== 'draft')
    .sort((first, second) => compareStrings(second.kickoffAt, first.kickoffAt));
  const countByArea = new Map<ImproveArea, number>();
  for (const { improveArea } of plansLatestFirst) {
    countByArea.set(improveArea, (countByArea.get(improveArea) ?? 0) + 1);
  }

  let insight: ImproveAreaInsight | null = null;
  for (const [area, areaCount] of countByArea) {
    if (insight === null || areaCount > insight.areaCount) {
      insight = { area, areaCount, planCount: plansLatestFirst.length };
    }
  }
  return insight;
}

function sumMoodValues(entries: readonly JournalEntry[]): number {
  return entries.reduce((sum, { mood }) => sum + MOODS.indexOf(mood) + 1, 0);
}

/** Compares the newer half with the older half. The middle entry of an odd count is in neither. */
export function calculateMoodTrend(entriesOldestFirst: readonly JournalEntry[]): MoodTrend {
  const missingEntryCount = MOOD_TREND_MIN_ENTRY_COUNT - entriesOldestFirst.length;
  if (missingEntryCount > 0) return { direction: 'unknown', missingEntryCount };

  const entriesPerHalf = Math.floor(entriesOldestFirst.length / 2);
  const olderSum = sumMoodValues(entriesOldestFirst.slice(0, entriesPerHalf));
  const newerSum = sumMoodValues(entriesOldestFirst.slice(-entriesPerHalf));
  // The sums are integers, so a difference of exactly 0.5 has no floating-point error.
  const difference = (newerSum - olderSum) / entriesPerHalf;
  if (Math.abs(difference) < MOOD_TREND_THRESHOLD) return { direction: 'steady', entriesPerHalf };
  return { direction: difference > 0 ? 'rising' : 'falling', entriesPerHalf };
}
