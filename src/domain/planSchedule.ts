import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { JournalEntry } from './journal';
import type { MatchPlan } from './plan';
import { compareStrings, updateRecords } from './records';

const PLAYED_AFTER_HOURS = 3;
const PRE_MATCH_HOURS = 3;

/** Sets each plan's status for `now`. Returns `plans` itself when no status changes. */
export function applyPlanStatuses(
  plans: readonly MatchPlan[],
  journalEntries: readonly JournalEntry[],
  now: Date,
): readonly MatchPlan[] {
  const linkedPlanIds = new Set(journalEntries.map(({ planId }) => planId));
  const latestPlayedKickoff = subHours(now, PLAYED_AFTER_HOURS).toISOString();
  return updateRecords(plans, (plan): MatchPlan => {
    if (plan.status === 'draft') return plan;
    const isPlayed = linkedPlanIds.has(plan.id) || plan.kickoffAt <= latestPlayedKickoff;
    const status = isPlayed ? 'played' : 'saved';
    return status === plan.status ? plan : { ...plan, status };
  });
}

export type PlanSchedule = {
  /** Not played, soonest first. */
  upcoming: MatchPlan[];
  /** Played, most recent first. */
  past: MatchPlan[];
};

/** Groups by the status at `now`, which can be ahead of the stored status. */
export function getPlanSchedule(
  plans: readonly MatchPlan[],
  journalEntries: readonly JournalEntry[],
  now: Date,
): PlanSchedule {
  const sortedPlans = [...applyPlanStatuses(plans, journalEntries, now)].sort((first, second) =>
    compareStrings(first.kickoffAt, second.kickoffAt),
  );
  return {
    upcoming: sortedPlans.filter(({ status }) => status === 'saved'),
    past: sortedPlans.filter(({ status }) => status === 'played').reverse(),
  };
}

/** The soonest of `upcomingPlans` that kicks off within the three hours after `now`. */
export function findImminentPlan(
  upcomingPlans: readonly MatchPlan[],
  now: Date,
): MatchPlan | undefined {
  const earliestKickoff = now.toISOString();
  const latestKickoff = addHours(now, PRE_MATCH_HOURS).toISOString();
  return upcomingPlans.find(
    ({ kickoffAt }) => kickoffAt > earliestKickoff && kickoffAt <= latestKickoff,
  );
}

export function hasKickedOff(plan: MatchPlan, now: Date): boolean {
  return plan.kickoffAt <= now.toISOString();
}

/**
 * The plan that Home shows. On a tournament day several are upcoming at once, so an imminent
 * kickoff precedes a match under way, and the latest match under way precedes the earlier ones.
 */
export function findFeaturedPlan(
  upcomingPlans: readonly MatchPlan[],
  now: Date,
): MatchPlan | undefined {
  return (
    findImminentPlan(upcomingPlans, now) ??
    upcomingPlans.filter((plan) => hasKickedOff(plan, now)).pop() ??
    upcomingPlans[0]
  );
}

/** Removes `planId` from the records linked to it. */
export function unlinkPlan<T extends { planId?: string }>(
  records: readonly T[],
  planId: string,
): readonly T[] {
  return updateRecords(records, (record) => {
    if (record.planId !== planId) return record;
    const unlinkedRecord = { ...record };
    delete unlinkedRecord.planId;
    return unlinkedRecord;
  });
}
