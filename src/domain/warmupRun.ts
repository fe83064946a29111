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

/** A `checkpoint` records a clock reading, so that setting the clock back loses no elapsed time. */
const warmupEventSchema = v.object({
  type: v.picklist(['pause', 'resume', 'skip', 'stop', 'checkpoint']),
  at: instantSchema,
});
export type WarmupEventType = v.InferOutput<typeof warmupEventSchema>['type'];

/**
 * A run in progress. It is stored so that the timer persists across a restart. `startedAt` is the end of
 * the lead-in, and `events` are in the order in which they occurred.
 */
export const activeWarmupSchema = v.object({
  ...v.pick(warmupRunSchema, ['id', 'routineId', 'planId', 'startedAt']).entries,
  events: v.array(warmupEventSchema),
});
export type ActiveWarmup = v.InferOutput<typeof activeWarmupSchema>;

export type WarmupOutcome = 'completed' | 'stopped' | 'finishedAway';
