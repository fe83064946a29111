import * as v from 'valibot';
import { type FocusSession, focusSessionSchema } from '../domain/focus';
import { upsertRecord } from '../domain/records';
import type { ActionContext } from './persistence';

export type FocusActions = {
  saveFocusSession: (session: FocusSession) => Promise<boolean>;
};

export function createFocusActions({ save }: ActionContext): FocusActions {
  return {
    saveFocusSession: (session) =>
      save(['focusSessions'], ({ focusSessions }) => ({
        focusSessions: upsertRecord(focusSessions, v.parse(focusSessionSchema, session)),
      })),
  };
}
