import { startOfMinute } from 'date-fns/startOfMinute';
import * as v from 'valibot';
import {
  CHECKLIST_MAX_ITEM_COUNT,
  checklistItemSchema,
  DEFAULT_CHECKLIST,
  getPlanChecklist,
} from './checklist';
import type { Collections } from './collections';
import { PRESET_CUES } from './cues';
import { sortJournalEntries } from './journal';
import { suggestKickoff } from './kickoff';
import { type MatchPlan, matchPlanSchema } from './plan';
import { compareStrings } from './records';

const DEFAULT_INTENSITY = 3;

const { label, kickoffAt, goal, intensity, focusCue, improveArea, note } = matchPlanSchema.entries;

const planFormSchema = v.object({
  label: v.unwrap(label),
  kickoffAt,
  goal,
  intensity,
  focusCue,
  improveArea,
  note: v.unwrap(note),
  checklist: v.pipe(
    v.array(v.pick(checklistItemSchema, ['id', 'text', 'done'])),
    v.maxLength(CHECKLIST_MAX_ITEM_COUNT),
  ),
});
export type PlanFormValues = v.InferOutput<typeof planFormSchema>;

type PlanCollections = Pick<Collections, 'plans' | 'checklistItems' | 'journalEntries'>;

/** `getNow` is called at each validation, because the editor can stay open across kickoff. */
export function createPlanFormSchema(
  isNewPlan: boolean,
  getNow: () => Date,
): v.GenericSchema<PlanFormValues> {
  return v.object({
    ...planFormSchema.entries,
    kickoffAt: v.pipe(
      kickoffAt,
      v.check(
        (instant) => !isNewPlan || new Date(instant) >= startOfMinute(getNow()),
        'That time has passed. Pick a later kickoff',
      ),
    ),
  });
}

export function createChecklist(
  texts: readonly string[],
  createId: () => string,
): PlanFormValues['checklist'] {
  return texts.map((text) => ({ id: createId(), text, done: false }));
}

function findLastCreatedPlan(plans: readonly MatchPlan[]): MatchPlan | undefined {
  return [...plans]
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt))
    .pop();
}

/** Only the goal is missing. The weekly kickoff, cue and area carry over from the last plan. */
function getNewPlanValues(
  { plans }: PlanCollections,
  now: Date,
  createId: () => string,
): PlanFormValues {
  const lastPlan = findLastCreatedPlan(plans);
  return {
    label: '',
    kickoffAt: suggestKickoff(lastPlan, plans, now),
    goal: '',
    intensity: DEFAULT_INTENSITY,
    focusCue: lastPlan?.focusCue ?? PRESET_CUES[0],
    improveArea: lastPlan?.improveArea ?? 'passing',
    note: '',
    checklist: createChecklist(DEFAULT_CHECKLIST, createId),
  };
}

function getStoredPlanValues(plan: MatchPlan, { checklistItems }: PlanCollections): PlanFormValues {
  const checklist = getPlanChecklist(checklistItems, plan.id);
  return {
    label: plan.label ?? '',
    kickoffAt: plan.kickoffAt,
    goal: plan.goal,
    intensity: plan.intensity,
    focusCue: plan.focusCue,
    improveArea: plan.improveArea,
    note: plan.note ?? '',
    checklist: checklist.map(({ id, text, done }) => ({ id, text, done })),
  };
}

/** Keeps each tick of `storedValues`: the match screen can add one while a draft is pending. */
export function keepStoredTicks(
  values: Partial<PlanFormValues>,
  storedValues: PlanFormValues,
): Partial<PlanFormValues> {
  const tickedIds = storedValues.checklist.filter(({ done }) => done).map(({ id }) => id);
  const checklist = values.checklist?.map((item) => ({
    ...item,
    done: item.done || tickedIds.includes(item.id),
  }));
  return { ...values, checklist };
}

/** A copy of `plan` in the next free week, with its ticks cleared. */
function getDuplicatePlanValues(
  plan: MatchPlan,
  collections: PlanCollections,
  now: Date,
  createId: () => string,
): PlanFormValues {
  const values = getStoredPlanValues(plan, collections);
  const sourceKickoff = new Date(plan.kickoffAt);
  const texts = values.checklist.map(({ text }) => text);
  return {
    ...values,
    kickoffAt: suggestKickoff(plan, collections.plans, sourceKickoff > now ? sourceKickoff : now),
    checklist: createChecklist(texts, createId),
  };
}

/** The checklist of the last plan that has one, unless it is the default checklist. */
function findLastKitList({ plans, checklistItems }: PlanCollections): string[] | undefined {
  const planIds = new Set(checklistItems.map(({ planId }) => planId));
  const plan = findLastCreatedPlan(plans.filter(({ id }) => planIds.has(id)));
  if (!plan) return undefined;
  const texts = getPlanChecklist(checklistItems, plan.id).map(({ text }) => text);
  return JSON.stringify(texts) === JSON.stringify(DEFAULT_CHECKLIST) ? undefined : texts;
}

/** The `improve` text of the latest entry that has one. It can be longer than a goal may be. */
function findLastImproveNote({ journalEntries, plans }: PlanCollections): string | undefined {
  const entriesWithNote = journalEntries.filter(({ improve }) => improve !== '');
  return sortJournalEntries(entriesWithNote, plans).pop()?.improve;
}

type PlanFormSetup = {
  mode: 'create' | 'duplicate' | 'edit';
  storedPlan?: MatchPlan;
  initialValues: PlanFormValues;
  lastImproveNote?: string;
  lastKitList?: string[];
};

/** Edits the plan with `planId` if it is stored. Otherwise `planId` is the id of a new plan. */
export function getPlanFormSetup(
  { planId, duplicateOfPlanId }: { planId: string; duplicateOfPlanId?: string },
  collections: PlanCollections,
  now: Date,
  createId: () => string,
): PlanFormSetup {
  const storedPlan = collections.plans.find(({ id }) => id === planId);
  if (storedPlan) {
    const initialValues = getStoredPlanValues(storedPlan, collections);
    return { mode: 'edit', storedPlan, initialValues };
  }

  const lastImproveNote = findLastImproveNote(collections);
  const sourcePlan = collections.plans.find(({ id }) => id === duplicateOfPlanId);
  if (sourcePlan) {
    const initialValues = getDuplicatePlanValues(sourcePlan, collections, now, createId);
    return { mode: 'duplicate', initialValues, lastImproveNote };
  }

  const initialValues = getNewPlanValues(collections, now, createId);
  return {
    mode: 'create',
    initialValues,
    lastImproveNote,
    lastKitList: findLastKitList(collections),
  };
}
