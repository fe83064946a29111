import * as v from 'valibot';
import { idSchema, instantSchema } from './fields';
import { ROUTINE_IDS } from './warmupRoutines';

export const warmupRunSchema = v.object({
  id: idSchema,
  routineId: v.picklist(ROUTINE_IDS),
  planId: v.optional(idSchema),
  startedAt: instantSchema,
  endedAt: instantSchema,
  completed: v.boolean(),
  secondsDone: v.pipe(v.number(), v.integer(), v.minValue(0)),
});
export type WarmupRun = v.InferOutput<typeof warmupRunSchema>;

/** A run in progress. It is stored so that the timer survives the process. */
export const activeWarmupSchema = v.object({
  ...v.pick(warmupRunSchema, ['id', 'routineId', 'planId', 'startedAt']).entries,
  events: v.array(v.object({ type: v.picklist(['pause', 'resume', 'skip']), at: instantSchema })),
});
export type ActiveWarmup = v.InferOutput<typeof activeWarmupSchema>;
