import type * as v from 'valibot';
import { badgeUnlockSchema } from './badges';
import { checklistItemSchema } from './checklist';
import { editorDraftSchema } from './editorDraft';
import { focusSessionSchema } from './focus';
import { journalEntrySchema } from './journal';
import { penaltyAttemptSchema } from './penalty';
import { matchPlanSchema } from './plan';
import { settingsSchema } from './settings';
import { activeWarmupSchema, warmupRunSchema } from './warmupRun';

export const RECORD_SCHEMAS = {
  plans: matchPlanSchema,
  checklistItems: checklistItemSchema,
  warmupRuns: warmupRunSchema,
  focusSessions: focusSessionSchema,
  penaltyAttempts: penaltyAttemptSchema,
  journalEntries: journalEntrySchema,
  badgeUnlocks: badgeUnlockSchema,
  settings: settingsSchema,
  activeWarmups: activeWarmupSchema,
  editorDrafts: editorDraftSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = v.InferOutput<(typeof RECORD_SCHEMAS)[Name]>;

/**
 * Everything that the app stores. `warmupRuns`, `focusSessions` and `penaltyAttempts` are ordered
 * oldest first. `settings` and `activeWarmups` hold at most one record.
 */
export type Collections = { [Name in CollectionName]: readonly RecordOf<Name>[] };

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export const EMPTY_COLLECTIONS: Collections = {
  plans: [],
  checklistItems: [],
  warmupRuns: [],
  focusSessions: [],
  penaltyAttempts: [],
  journalEntries: [],
  badgeUnlocks: [],
  settings: [],
  activeWarmups: [],
  editorDrafts: [],
};
