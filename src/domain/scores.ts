import { FOCUS_CYCLE_COUNT, type FocusSession } from './focus';
import type { PenaltyAttempt } from './penalty';

export const READINESS_ATTEMPT_COUNT = 20;
export const FORM_RATING_COUNT = 5;

// Larger than the floating-point error of any score, and smaller than any real difference.
const ROUNDING_EPSILON = 1e-9;

type ScoredSession = Pick<FocusSession, 'cyclesDone' | 'calmBefore' | 'calmAfter' | 'completed'>;

export function calculateMean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale + 0.5 + ROUNDING_EPSILON) / scale;
}

/** The two parts of one session's score, each from 0 to 50. */
export function calculateSessionPoints({ cyclesDone, calmBefore, calmAfter }: ScoredSession): {
  cyclePoints: number;
  calmPoints: number;
} {
  const calmGain = calmBefore === null || calmAfter === null ? 0 : calmAfter - calmBefore;
  return {
    cyclePoints: (cyclesDone / FOCUS_CYCLE_COUNT) * 50,
    calmPoints: Math.min(Math.max(calmGain, 0), 5) * 10,
  };
}

export function calculateFocusScore(focusSessions: readonly ScoredSession[]): number | null {
  return calculateMean(
    focusSessions
      .filter(({ completed }) => completed)
      .map(calculateSessionPoints)
      .map(({ cyclePoints, calmPoints }) => cyclePoints + calmPoints),
  );
}

export function calculatePenaltyReadiness(
  attemptsOldestFirst: readonly Pick<PenaltyAttempt, 'outcome' | 'pressure'>[],
): number | null {
  const attempts = attemptsOldestFirst.slice(-READINESS_ATTEMPT_COUNT);
  const meanPressure = calculateMean(attempts.map(({ pressure }) => pressure));
  if (meanPressure === null) return null;
  const scoredCount = attempts.filter(({ outcome }) => outcome === 'scored').length;
  return Math.min(100, (scoredCount / attempts.length) * 100 * (0.7 + 0.03 * meanPressure));
}

/** The rating part of the form score, from 10 to 100. */
export function calculateRatingScore(ratingsOldestFirst: readonly number[]): number | null {
  return calculateMean(ratingsOldestFirst.slice(-FORM_RATING_COUNT).map((rating) => rating * 10));
}

export function calculateFormScore({
  ratingsOldestFirst,
  focusScore,
  penaltyReadiness,
}: {
  ratingsOldestFirst: readonly number[];
  focusScore: number | null;
  penaltyReadiness: number | null;
}): number | null {
  const parts = [
    { score: calculateRatingScore(ratingsOldestFirst), weight: 0.5 },
    { score: focusScore, weight: 0.25 },
    { score: penaltyReadiness, weight: 0.25 },
  ];
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { score, weight } of parts) {
    if (score === null) continue;
    weightedSum += score * weight;
    totalWeight += weight;
  }
  return totalWeight === 0 ? null : weightedSum / totalWeight;
}
