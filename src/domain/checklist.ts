import * as v from 'valibot';
import { createTextSchema, idSchema } from './fields';

export const CHECKLIST_ITEM_MAX_LENGTH = 60;
export const CHECKLIST_MAX_ITEM_COUNT = 20;

export const DEFAULT_CHECKLIST = ['Boots', 'Shin pads', 'Kit', 'Water', 'ID card'];

export const checklistItemSchema = v.object({
  id: idSchema,
  planId: idSchema,
  text: createTextSchema(CHECKLIST_ITEM_MAX_LENGTH, 'Name this item or remove it'),
  done: v.boolean(),
  order: v.custom<number>(Number.isInteger),
});
export type ChecklistItem = v.InferOutput<typeof checklistItemSchema>;

export function getPlanChecklist(
  checklistItems: readonly ChecklistItem[],
  planId: string,
): ChecklistItem[] {
  return checklistItems
    .filter((item) => item.planId === planId)
    .sort((first, second) => first.order - second.order);
}

export type ChecklistProgress = { doneCount: number; itemCount: number };

export function getChecklistProgress(checklist: readonly ChecklistItem[]): ChecklistProgress {
  return { doneCount: checklist.filter(({ done }) => done).length, itemCount: checklist.length };
}
