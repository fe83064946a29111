import { FOCUS_CYCLE_COUNT, type FocusSession } from './focus';
import type { PenaltyAttempt } from './penalty';

export const READINESS_ATTEMPT_COUNT = 20;
export const FORM_RATING_COUNT = 5;
export const FORM_WEIGHTS = { rating: 0.5, focus: 0.25, readiness: 0.25 };
export const MAX_CYCLE_POINTS = 50;
export const MAX_CALM_GAIN = 5;
export const POINTS_PER_CALM_STEP = 10;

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
    cyclePoints: (cyclesDone / FOCUS_CYCLE_COUNT) * MAX_CYCLE_POINTS,
    calmPoints: Math.min(Math.max(calmGain, 0), MAX_CALM_GAIN) * POINTS_PER_CALM_STEP,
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

/** The share of the scoring rate that counts towards readiness: 1 at pressure 10. */
export function calculatePressureFactor(meanPressure: number): number {
  return 0.7 + 0.03 * meanPressure;
}

export function calculatePenaltyReadiness(
  attemptsOldestFirst: readonly Pick<PenaltyAttempt, 'outcome' | 'pressure'>[],
): number | null {
  const attempts = attemptsOldestFirst.slice(-READINESS_ATTEMPT_COUNT);
  const meanPressure = calculateMean(attempts.map(({ pressure }) => pressure));
  if (meanPressure === null) return null;
  const scoredCount = attempts.filter(({ outcome }) => outcome === 'scored').length;
  return Math.min(
    100,
    (scoredCount / attempts.length) * 100 * calculatePressureFactor(meanPressure),
  );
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
    { score: calculateRatingScore(ratingsOldestFirst), weight: FORM_WEIGHTS.rating },
    { score: focusScore, weight: FORM_WEIGHTS.focus },
    { score: penaltyReadiness, weight: FORM_WEIGHTS.readiness },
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
