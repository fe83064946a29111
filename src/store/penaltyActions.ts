import * as v from 'valibot';
import { type PenaltyAttempt, penaltyAttemptSchema } from '../domain/penalty';
import { upsertRecord } from '../domain/records';
import type { ActionContext } from './persistence';

export type PenaltyActions = {
  savePenaltyAttempt: (attempt: PenaltyAttempt) => Promise<boolean>;
};

export function createPenaltyActions({ save }: ActionContext): PenaltyActions {
  return {
    savePenaltyAttempt: (attempt) =>
      save(['penaltyAttempts'], ({ penaltyAttempts }) => ({
        penaltyAttempts: upsertRecord(penaltyAttempts, v.parse(penaltyAttemptSchema, attempt)),
      })),
  };
}
