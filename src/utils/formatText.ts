import { format } from 'date-fns/format';
import type { MatchPlan } from '../domain/plan';
import { roundHalfUp } from '../domain/scores';

// One instance, because `toLocaleString` creates a formatter in every call.
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** "15,000". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 match", "3 matches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Rounds half up. A score with no data is a dash. */
export function formatScore(score: number | null, decimalCount = 0): string {
  return score === null ? '–' : roundHalfUp(score, decimalCount).toFixed(decimalCount);
}

export function formatPlanTitle(plan: Pick<MatchPlan, 'label' | 'kickoffAt'>): string {
  return plan.label || `${format(new Date(plan.kickoffAt), 'EEEE')}’s match`;
}
