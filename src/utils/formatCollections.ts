import type { CollectionName } from '../domain/collections';

export const COLLECTION_LABELS: Record<CollectionName, string> = {
  plans: 'Match plans',
  checklistItems: 'Kit lists',
  warmupRuns: 'Warm-ups',
  focusSessions: 'Focus sessions',
  penaltyAttempts: 'Penalties',
  journalEntries: 'Journal entries',
  badgeUnlocks: 'Badges',
  settings: 'Settings',
  activeWarmups: 'Running warm-up',
  editorDrafts: 'Unsaved drafts',
};

/** "match plans, kit lists and penalties". */
export function formatCollectionNames(names: readonly CollectionName[]): string {
  return names
    .map((name) => COLLECTION_LABELS[name].toLowerCase())
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
}
