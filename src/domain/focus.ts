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

type FocusModeDetails = {
  name: string;
  description: string;
  seconds: readonly [inhale: number, hold: number, exhale: number];
};

export const FOCUS_MODE_DETAILS: Record<FocusMode, FocusModeDetails> = {
  calm: { name: 'Calm', description: 'A long breath out to settle nerves', seconds: [4, 4, 6] },
  confidence: {
    name: 'Confidence',
    description: 'A brisk, even rhythm to stand tall',
    seconds: [4, 2, 4],
  },
  firstActions: {
    name: 'First Actions',
    description: 'Picture your first touch, duel and call',
    seconds: [4, 4, 4],
  },
};
