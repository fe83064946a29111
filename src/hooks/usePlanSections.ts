import { useMemo } from 'react';
import { type ChecklistProgress, getChecklistProgress } from '../domain/checklist';
import type { MatchPlan } from '../domain/plan';
import { useAppState } from './useAppStore';
import { usePlanSchedule } from './usePlanSchedule';

export type PlanListItem = {
  plan: MatchPlan;
  /** Set for an upcoming plan. */
  kit?: ChecklistProgress;
  /** Set for a plan that has a journal entry. */
  rating?: number;
};

export type PlanSection = { key: string; title: string; data: PlanListItem[] };

/** The upcoming and past plans. A section with no plan is omitted. */
export function usePlanSections(now: Date): PlanSection[] {
  const { upcoming, past } = usePlanSchedule(now);
  const checklistItems = useAppState((state) => state.checklistItems);
  const journalEntries = useAppState((state) => state.journalEntries);

  return useMemo(() => {
    const upcomingIds = new Set(upcoming.map(({ id }) => id));
    const upcomingKitItems = checklistItems.filter(({ planId }) => upcomingIds.has(planId));
    const upcomingItems = upcoming.map((plan) => ({
      plan,
      kit: getChecklistProgress(upcomingKitItems.filter(({ planId }) => planId === plan.id)),
    }));
    const ratingByPlanId = new Map(journalEntries.map(({ planId, rating }) => [planId, rating]));
    const pastItems = past.map((plan) => ({ plan, rating: ratingByPlanId.get(plan.id) }));
    return [
      { key: 'upcoming', title: 'Upcoming', data: upcomingItems },
      { key: 'past', title: 'Past', data: pastItems },
    ].filter(({ data }) => data.length > 0);
  }, [upcoming, past, checklistItems, journalEntries]);
}
