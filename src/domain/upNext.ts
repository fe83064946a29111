import { subHours } from 'date-fns/subHours';
import { type ChecklistItem, getPlanChecklist } from './checklist';
import type { Collections } from './collections';
import { getMatchPreparation } from './matchPreparation';
import type { MatchPlan } from './plan';
import { findImminentPlan, hasKickedOff } from './planSchedule';
import { compareStrings } from './records';
import type { RoutineId } from './warmupRoutines';

const REFLECTION_WINDOW_HOURS = 48;

export type UpNextRecords = Pick<
  Collections,
  'plans' | 'checklistItems' | 'journalEntries' | 'focusSessions' | 'warmupRuns' | 'activeWarmups'
>;

export type UpNext =
  | { type: 'resumeWarmup'; routineId: RoutineId }
  | { type: 'packKit'; plan: MatchPlan; unpackedItems: ChecklistItem[] }
  | { type: 'reflect' | 'focus' | 'warmUp' | 'ready'; plan: MatchPlan };

/** The listed plans with no entry that kick off from 48 hours before `now`, earliest first. */
function getOpenPlans({ plans, journalEntries }: UpNextRecords, now: Date): MatchPlan[] {
  const earliestKickoff = subHours(now, REFLECTION_WINDOW_HOURS).toISOString();
  return plans
    .filter(({ status, kickoffAt }) => status !== 'draft' && kickoffAt >= earliestKickoff)
    .filter(({ id }) => !journalEntries.some(({ planId }) => planId === id))
    .sort((first, second) => compareStrings(first.kickoffAt, second.kickoffAt));
}

/** The highest-priority action at `now`, if there is one. The checks are in order of priority. */
export function selectUpNext(records: UpNextRecords, now: Date): UpNext | undefined {
  const [activeWarmup] = records.activeWarmups;
  if (activeWarmup) return { type: 'resumeWarmup', routineId: activeWarmup.routineId };

  const openPlans = getOpenPlans(records, now);
  const unreflectedPlan = openPlans
    .filter((plan) => hasKickedOff(plan, now) && !plan.isReflectionDismissed)
    .pop();
  if (unreflectedPlan) return { type: 'reflect', plan: unreflectedPlan };

  const plan = openPlans.find((openPlan) => !hasKickedOff(openPlan, now));
  if (!plan) return undefined;

  const checklist = getPlanChecklist(records.checklistItems, plan.id);
  const unpackedItems = checklist.filter(({ done }) => !done);
  if (unpackedItems.length > 0) return { type: 'packKit', plan, unpackedItems };

  if (plan !== findImminentPlan(openPlans, now)) return undefined;
  const { isFocusDone, isWarmupDone } = getMatchPreparation(plan, records);
  if (!isFocusDone) return { type: 'focus', plan };
  return { type: isWarmupDone ? 'ready' : 'warmUp', plan };
}
