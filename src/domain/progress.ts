import { type ActivityRecords, hasActivity } from './activityRecords';
import {
  calculatePositionSplit,
  countGoalResults,
  type GoalResultCounts,
  type PositionShare,
  tallyZones,
  type ZoneTally,
} from './breakdowns';
import {
  calculateMoodTrend,
  findTopImproveArea,
  type ImproveAreaInsight,
  type MoodTrend,
} from './insights';
import { sortJournalEntries } from './journal';
import { filterByPeriod, type Period } from './period';
import { buildRatingSeries, buildReadinessSeries, type SeriesPoint } from './progressSeries';
import { compareRatings, type RatingComparison } from './ratingComparison';
import {
  calculateFocusScore,
  calculateFormScore,
  calculateMean,
  calculatePenaltyReadiness,
  calculateRatingScore,
} from './scores';

/** Every figure and series of one period. Scores are unrounded, and `null` with no data. */
export type Progress = {
  isEmpty: boolean;
  hasAllTimeActivity: boolean;
  matchCount: number;
  completedSessionCount: number;
  attemptCount: number;
  completedRunCount: number;
  completedRunSeconds: number;
  averageRating: number | null;
  ratingScore: number | null;
  focusScore: number | null;
  penaltyReadiness: number | null;
  formScore: number | null;
  ratingSeries: SeriesPoint[];
  readinessSeries: SeriesPoint[];
  positionSplit: PositionShare[];
  zoneTallies: ZoneTally[];
  goalResultCounts: GoalResultCounts;
  topImproveArea: ImproveAreaInsight | null;
  moodTrend: MoodTrend;
  warmupComparison: RatingComparison;
  focusComparison: RatingComparison;
};

export function calculateProgress(
  collections: ActivityRecords,
  period: Period,
  now: Date,
): Progress {
  const records = filterByPeriod(collections, period, now);
  const entries = sortJournalEntries(records.journalEntries, collections.plans);
  const ratingsOldestFirst = entries.map(({ rating }) => rating);
  const completedRuns = records.warmupRuns.filter(({ completed }) => completed);
  const focusScore = calculateFocusScore(records.focusSessions);
  const penaltyReadiness = calculatePenaltyReadiness(records.penaltyAttempts);

  return {
    isEmpty: !hasActivity(records),
    hasAllTimeActivity: hasActivity(collections),
    matchCount: entries.length,
    completedSessionCount: records.focusSessions.filter(({ completed }) => completed).length,
    attemptCount: records.penaltyAttempts.length,
    completedRunCount: completedRuns.length,
    completedRunSeconds: completedRuns.reduce((sum, { secondsDone }) => sum + secondsDone, 0),
    averageRating: calculateMean(ratingsOldestFirst),
    ratingScore: calculateRatingScore(ratingsOldestFirst),
    focusScore,
    penaltyReadiness,
    formScore: calculateFormScore({ ratingsOldestFirst, focusScore, penaltyReadiness }),
    ratingSeries: buildRatingSeries(entries),
    readinessSeries: buildReadinessSeries(records.penaltyAttempts),
    positionSplit: calculatePositionSplit(entries),
    zoneTallies: tallyZones(records.penaltyAttempts),
    goalResultCounts: countGoalResults(entries),
    topImproveArea: findTopImproveArea(records.plans),
    moodTrend: calculateMoodTrend(entries),
    // Not filtered by period: a match on the first day can have a preparation from the day before.
    warmupComparison: compareRatings(entries, collections.warmupRuns, (run) => run.startedAt),
    focusComparison: compareRatings(
      entries,
      collections.focusSessions,
      (session) => session.createdAt,
    ),
  };
}
