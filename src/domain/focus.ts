import * as v from 'valibot';
import { cueSchema } from './cues';
import { createIntegerSchema, idSchema, instantSchema, ONE_TO_TEN } from './fields';

export const FOCUS_CYCLE_COUNT = 6;

export const FOCUS_MODES = ['calm', 'confidence', 'firstActions'] as const;
export type FocusMode = (typeof FOCUS_MODES)[number];

const calmRatingSchema = v.nullable(v.picklist(ONE_TO_TEN));

export const focusSessionSchema = v.object({
  id: idSchema,
  mode: v.picklist(FOCUS_MODES),
  cue: cueSchema,
  planId: v.optional(idSchema),
  cyclesDone: createIntegerSchema(0, FOCUS_CYCLE_COUNT),
  calmBefore: calmRatingSchema,
  calmAfter: calmRatingSchema,
  completed: v.boolean(),
  createdAt: instantSchema,
});
export type FocusSession = v.InferOutput<typeof focusSessionSchema>;
