import { parseISO } from 'date-fns/parseISO';
import type { JournalEntry } from './journal';
import { getDayStartMs } from './period';
import { calculateMean } from './scores';

export const COMPARISON_MIN_MATCH_COUNT = 3;

export type RatingGroup = { matchCount: number; averageRating: number | null };

export type RatingComparison = {
  withPreparation: RatingGroup;
  withoutPreparation: RatingGroup;
  /** Whether each group has at least `COMPARISON_MIN_MATCH_COUNT` matches. */
  isComparable: boolean;
};

function summarizeRatings(ratings: readonly number[]): RatingGroup {
  return { matchCount: ratings.length, averageRating: calculateMean(ratings) };
}

/**
 * Groups the ratings of `entries` by whether the match had one of the completed `preparations`
 * (runs or sessions). An entry with a plan is matched by `planId`. An entry without one is matched
 * to the unlinked preparations of its local day, so deleting a plan keeps the pair together.
 */
export function compareRatings<T extends { planId?: string; completed: boolean }>(
  entries: readonly JournalEntry[],
  preparations: readonly T[],
  getInstant: (preparation: T) => string,
): RatingComparison {
  const preparedPlanIds = new Set<string>();
  const preparedDayStarts = new Set<number>();
  for (const preparation of preparations) {
    if (!preparation.completed) continue;
    if (preparation.planId) preparedPlanIds.add(preparation.planId);
    else preparedDayStarts.add(getDayStartMs(getInstant(preparation)));
  }

  const ratingsWith: number[] = [];
  const ratingsWithout: number[] = [];
  for (const { planId, matchDate, rating } of entries) {
    const isPrepared = planId
      ? preparedPlanIds.has(planId)
      : preparedDayStarts.has(parseISO(matchDate).getTime());
    (isPrepared ? ratingsWith : ratingsWithout).push(rating);
  }

  return {
    withPreparation: summarizeRatings(ratingsWith),
    withoutPreparation: summarizeRatings(ratingsWithout),
    isComparable: Math.min(ratingsWith.length, ratingsWithout.length) >= COMPARISON_MIN_MATCH_COUNT,
  };
}
