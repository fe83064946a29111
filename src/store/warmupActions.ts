import * as v from 'valibot';
import { type WarmupRun, warmupRunSchema } from '../domain/warmupRun';
import { upsertRecord } from '../domain/records';
import type { ActionContext } from './persistence';

export type WarmupActions = {
  saveWarmupRun: (run: WarmupRun) => Promise<boolean>;
};

export function createWarmupActions({ save }: ActionContext): WarmupActions {
  return {
    saveWarmupRun: (run) =>
      save(['warmupRuns'], ({ warmupRuns }) => ({
        warmupRuns: upsertRecord(warmupRuns, v.parse(warmupRunSchema, run)),
      })),
  };
}
