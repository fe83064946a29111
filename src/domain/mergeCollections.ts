import type { BadgeUnlock } from './badges';
import { CHECKLIST_MAX_ITEM_COUNT, type ChecklistItem } from './checklist';
import type { CollectionName, Collections } from './collections';
import { unlinkOtherPlans } from './planLinks';
import { applyPlanStatuses } from './planSchedule';
import { compareStrings } from './records';
import { getSettings } from './settings';

/** A running warm-up and unsaved drafts belong to one moment on one phone, so they are left out. */
export const BACKUP_COLLECTION_NAMES = [
  'plans',
  'checklistItems',
  'journalEntries',
  'warmupRuns',
  'focusSessions',
  'penaltyAttempts',
  'badgeUnlocks',
  'settings',
] as const satisfies readonly CollectionName[];

export type BackupCollections = Pick<Collections, (typeof BACKUP_COLLECTION_NAMES)[number]>;

type MergeableRecord = { id: string; planId?: string; updatedAt?: string };

/** Returns `storedRecords` itself when nothing changes, so the repository skips the write. */
function mergeByKey<T>(
  storedRecords: readonly T[],
  backupRecords: readonly T[],
  getKey: (record: T) => string,
  resolveConflict: (storedRecord: T, backupRecord: T) => T,
): readonly T[] {
  const recordsByKey = new Map(storedRecords.map((record) => [getKey(record), record]));
  let isChanged = false;
  for (const backupRecord of backupRecords) {
    const key = getKey(backupRecord);
    const storedRecord = recordsByKey.get(key);
    const record = storedRecord ? resolveConflict(storedRecord, backupRecord) : backupRecord;
    isChanged ||= record !== storedRecord;
    recordsByKey.set(key, record);
  }
  return isChanged ? [...recordsByKey.values()] : storedRecords;
}

function getId({ id }: { id: string }): string {
  return id;
}

function pickLaterRecord<T extends MergeableRecord>(storedRecord: T, backupRecord: T): T {
  const order = compareStrings(backupRecord.updatedAt ?? '', storedRecord.updatedAt ?? '');
  if (order !== 0) return order > 0 ? backupRecord : storedRecord;
  // Deleting a plan unlinks its records without changing `updatedAt`. The link returns with it.
  const { planId } = backupRecord;
  return planId && !storedRecord.planId ? { ...storedRecord, planId } : storedRecord;
}

function pickEarlierUnlock(storedUnlock: BadgeUnlock, backupUnlock: BadgeUnlock): BadgeUnlock {
  return backupUnlock.unlockedAt < storedUnlock.unlockedAt ? backupUnlock : storedUnlock;
}

/**
 * An item has no `updatedAt`, so it follows its plan: the backup's items count unless the stored
 * plan is later. No stored item or tick is removed, and no list grows past the editor's limit.
 */
function mergeChecklists(
  stored: BackupCollections,
  backup: BackupCollections,
): readonly ChecklistItem[] {
  const storedDates = new Map(stored.plans.map(({ id, updatedAt }) => [id, updatedAt]));
  const backupDates = new Map(backup.plans.map(({ id, updatedAt }) => [id, updatedAt]));
  const comparePlans = (planId: string): number =>
    compareStrings(backupDates.get(planId) ?? '', storedDates.get(planId) ?? '');

  const storedIds = new Set(stored.checklistItems.map(getId));
  const itemCounts = new Map<string, number>();
  function countItem({ planId }: ChecklistItem): number {
    const itemCount = (itemCounts.get(planId) ?? 0) + 1;
    itemCounts.set(planId, itemCount);
    return itemCount;
  }
  stored.checklistItems.forEach(countItem);

  const backupItems = backup.checklistItems
    .filter(({ planId }) => backupDates.has(planId) && comparePlans(planId) >= 0)
    .filter((item) => storedIds.has(item.id) || countItem(item) <= CHECKLIST_MAX_ITEM_COUNT);
  return mergeByKey(stored.checklistItems, backupItems, getId, (item, { text, done, order }) =>
    comparePlans(item.planId) > 0 ? { ...item, text, order, done: item.done || done } : item,
  );
}

/** Merges `backup` into `stored` by id. It removes no stored record and is idempotent. */
export function mergeCollections(
  stored: BackupCollections,
  backup: BackupCollections,
  now: Date,
): BackupCollections {
  const plans = mergeByKey(stored.plans, backup.plans, getId, pickLaterRecord);
  const planIds = plans.map(getId);
  const mergeRecords = <T extends MergeableRecord>(
    storedRecords: readonly T[],
    backupRecords: readonly T[],
  ): readonly T[] =>
    mergeByKey(storedRecords, unlinkOtherPlans(backupRecords, planIds), getId, pickLaterRecord);

  const journalEntries = mergeRecords(stored.journalEntries, backup.journalEntries);
  const keepsSettings = stored.settings.length > 0 || backup.settings.length === 0;
  return {
    plans: applyPlanStatuses(plans, journalEntries, now),
    checklistItems: mergeChecklists(stored, backup),
    journalEntries,
    warmupRuns: mergeRecords(stored.warmupRuns, backup.warmupRuns),
    focusSessions: mergeRecords(stored.focusSessions, backup.focusSessions),
    penaltyAttempts: mergeRecords(stored.penaltyAttempts, backup.penaltyAttempts),
    badgeUnlocks: mergeByKey(
      stored.badgeUnlocks,
      backup.badgeUnlocks,
      ({ badgeId }) => badgeId,
      pickEarlierUnlock,
    ),
    settings: keepsSettings ? stored.settings : [getSettings(backup)],
  };
}
