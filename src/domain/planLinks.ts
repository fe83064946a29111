import { unlinkPlan } from './planSchedule';

export type LinkedRecord = { planId?: string };

/** The collections whose records have an optional link to a plan. */
export const LINKED_COLLECTION_NAMES = [
  'journalEntries',
  'focusSessions',
  'warmupRuns',
  'activeWarmups',
] as const;

/** The plan ids that `records` link to and `knownPlanIds` lacks. */
export function findOtherPlanIds(
  records: readonly LinkedRecord[],
  knownPlanIds: readonly (string | undefined)[],
): string[] {
  const planIds = new Set(records.map(({ planId }) => planId));
  for (const planId of knownPlanIds) planIds.delete(planId);
  return [...planIds].filter((planId) => planId !== undefined);
}

/** Removes each link to a plan that is not in `knownPlanIds`. */
export function unlinkOtherPlans<T extends LinkedRecord>(
  records: readonly T[],
  knownPlanIds: readonly (string | undefined)[],
): readonly T[] {
  return findOtherPlanIds(records, knownPlanIds).reduce(unlinkPlan, records);
}
