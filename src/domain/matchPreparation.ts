import { subHours } from 'date-fns/subHours';
import { subSeconds } from 'date-fns/subSeconds';
import type { Collections } from './collections';
import type { FocusSession } from './focus';
import type { MatchPlan } from './plan';
import { suggestRoutine, sumPhaseSeconds } from './warmupRoutines';
import type { WarmupRun } from './warmupRun';

const WARMUP_END_TO_KICKOFF_SECONDS = 10 * 60;
const PREPARATION_WINDOW_HOURS = 12;

export type MatchPreparation = {
  /** The latest completed session linked to the plan. */
  focusSession: FocusSession | undefined;
  /** The latest completed run linked to the plan. */
  warmupRun: WarmupRun | undefined;
  isFocusDone: boolean;
  isWarmupDone: boolean;
};

/**
 * A step is done if its record is at most 12 hours older than the kickoff, so a rehearsal earlier
 * in the week, or the preparation for a match that was then postponed, does not count.
 */
export function getMatchPreparation(
  plan: MatchPlan,
  { focusSessions, warmupRuns }: Pick<Collections, 'focusSessions' | 'warmupRuns'>,
): MatchPreparation {
  const isCompletedForPlan = ({ planId, completed }: FocusSession | WarmupRun): boolean =>
    completed && planId === plan.id;
  const focusSession = focusSessions.filter(isCompletedForPlan).pop();
  const warmupRun = warmupRuns.filter(isCompletedForPlan).pop();
  const windowStart = subHours(plan.kickoffAt, PREPARATION_WINDOW_HOURS).toISOString();
  return {
    focusSession,
    warmupRun,
    isFocusDone: focusSession !== undefined && focusSession.createdAt >= windowStart,
    isWarmupDone: warmupRun !== undefined && warmupRun.startedAt >= windowStart,
  };
}

/** When the suggested routine has to start in order to end 10 minutes before kickoff. */
export function getWarmupStartTime(plan: MatchPlan): Date {
  const routineSeconds = sumPhaseSeconds(suggestRoutine(plan.intensity).phases);
  return subSeconds(plan.kickoffAt, routineSeconds + WARMUP_END_TO_KICKOFF_SECONDS);
}
