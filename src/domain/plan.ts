import * as v from 'valibot';
import { cueSchema } from './cues';
import { createTextSchema, idSchema, instantSchema } from './fields';

export const LABEL_MAX_LENGTH = 60;
export const GOAL_MAX_LENGTH = 120;
export const NOTE_MAX_LENGTH = 200;

export const INTENSITIES = [1, 2, 3, 4, 5];

export const INTENSITY_LABELS: Record<number, string> = {
  1: 'Easy',
  2: 'Light',
  3: 'Steady',
  4: 'High',
  5: 'All out',
};

export const IMPROVE_AREAS = [
  'passing',
  'firstTouch',
  'defending',
  'finishing',
  'communication',
  'fitness',
  'other',
] as const;
export type ImproveArea = (typeof IMPROVE_AREAS)[number];

export const IMPROVE_AREA_LABELS: Record<ImproveArea, string> = {
  passing: 'Passing',
  firstTouch: 'First touch',
  defending: 'Defending',
  finishing: 'Finishing',
  communication: 'Communication',
  fitness: 'Fitness',
  other: 'Other',
};

export const matchPlanSchema = v.object({
  id: idSchema,
  label: v.optional(createTextSchema(LABEL_MAX_LENGTH)),
  kickoffAt: instantSchema,
  goal: createTextSchema(GOAL_MAX_LENGTH, 'Add a goal for this match'),
  intensity: v.picklist(INTENSITIES),
  focusCue: cueSchema,
  improveArea: v.picklist(IMPROVE_AREAS),
  note: v.optional(createTextSchema(NOTE_MAX_LENGTH)),
  status: v.picklist(['draft', 'saved', 'played']),
  isReflectionDismissed: v.optional(v.boolean()),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type MatchPlan = v.InferOutput<typeof matchPlanSchema>;
