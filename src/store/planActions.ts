import * as v from 'valibot';
import {
  CHECKLIST_MAX_ITEM_COUNT,
  type ChecklistItem,
  checklistItemSchema,
} from '../domain/checklist';
import { type MatchPlan, matchPlanSchema } from '../domain/plan';
import { applyPlanStatuses, unlinkPlan } from '../domain/planSchedule';
import { removeRecords, updateRecords, upsertRecord } from '../domain/records';
import type { ActionContext } from './persistence';

type PlanInput = Omit<MatchPlan, 'status' | 'isReflectionDismissed' | 'createdAt' | 'updatedAt'> & {
  checklist: Pick<ChecklistItem, 'id' | 'text' | 'done'>[];
};

export type PlanActions = {
  /** Creates or replaces the plan with `input.id`, and its whole checklist. */
  savePlan: (input: PlanInput) => Promise<boolean>;
  deletePlan: (planId: string) => Promise<boolean>;
  toggleChecklistItem: (itemId: string) => Promise<boolean>;
  dismissReflection: (planId: string) => Promise<boolean>;
};

const checklistSchema = v.pipe(v.array(checklistItemSchema), v.maxLength(CHECKLIST_MAX_ITEM_COUNT));

export function createPlanActions({ services, save }: ActionContext): PlanActions {
  return {
    savePlan: ({ checklist, ...fields }) =>
      save(['plans', 'checklistItems', 'journalEntries'], (current) => {
        const now = services.clock.getNow();
        const storedPlan = current.plans.find(({ id }) => id === fields.id);
        const isSameKickoff = storedPlan?.kickoffAt === fields.kickoffAt;
        const plan = v.parse(matchPlanSchema, {
          ...fields,
          status: 'saved',
          isReflectionDismissed: isSameKickoff ? storedPlan.isReflectionDismissed : undefined,
          createdAt: storedPlan?.createdAt ?? now.toISOString(),
          updatedAt: now.toISOString(),
        });
        const items = v.parse(
          checklistSchema,
          checklist.map((item, order) => ({ ...item, planId: plan.id, order })),
        );
        const otherItems = current.checklistItems.filter(({ planId }) => planId !== plan.id);
        return {
          plans: applyPlanStatuses(upsertRecord(current.plans, plan), current.journalEntries, now),
          checklistItems: [...otherItems, ...items],
        };
      }),

    deletePlan: (planId) =>
      save(
        [
          'plans',
          'checklistItems',
          'journalEntries',
          'focusSessions',
          'warmupRuns',
          'activeWarmups',
        ],
        (current) => ({
          plans: removeRecords(current.plans, ({ id }) => id === planId),
          checklistItems: removeRecords(current.checklistItems, (item) => item.planId === planId),
          journalEntries: unlinkPlan(current.journalEntries, planId),
          focusSessions: unlinkPlan(current.focusSessions, planId),
          warmupRuns: unlinkPlan(current.warmupRuns, planId),
          activeWarmups: unlinkPlan(current.activeWarmups, planId),
        }),
      ),

    toggleChecklistItem: (itemId) =>
      save(['checklistItems'], ({ checklistItems }) => ({
        checklistItems: updateRecords(checklistItems, (item) =>
          item.id === itemId ? { ...item, done: !item.done } : item,
        ),
      })),

    dismissReflection: (planId) =>
      save(['plans'], ({ plans }) => ({
        plans: updateRecords(plans, (plan) =>
          plan.id === planId ? { ...plan, isReflectionDismissed: true } : plan,
        ),
      })),
  };
}
