import * as v from 'valibot';
import { type JournalEntry, journalEntrySchema } from '../domain/journal';
import { applyPlanStatuses } from '../domain/planSchedule';
import { removeRecords, upsertRecord } from '../domain/records';
import type { ActionContext } from './persistence';

type JournalEntryInput = Omit<JournalEntry, 'createdAt' | 'updatedAt'>;

export type JournalActions = {
  /** Creates or replaces the entry with `input.id`. */
  saveJournalEntry: (input: JournalEntryInput) => Promise<boolean>;
  deleteJournalEntry: (entryId: string) => Promise<boolean>;
};

export function createJournalActions({ services, save }: ActionContext): JournalActions {
  function saveEntries(
    updateEntries: (entries: readonly JournalEntry[], now: Date) => readonly JournalEntry[],
  ): Promise<boolean> {
    return save(['journalEntries', 'plans'], (current) => {
      const now = services.clock.getNow();
      const journalEntries = updateEntries(current.journalEntries, now);
      return { journalEntries, plans: applyPlanStatuses(current.plans, journalEntries, now) };
    });
  }

  return {
    saveJournalEntry: (input) =>
      saveEntries((journalEntries, now) => {
        const storedEntry = journalEntries.find(({ id }) => id === input.id);
        const entry = v.parse(journalEntrySchema, {
          ...input,
          createdAt: storedEntry?.createdAt ?? now.toISOString(),
          updatedAt: now.toISOString(),
        });
        return upsertRecord(journalEntries, entry);
      }),

    deleteJournalEntry: (entryId) =>
      saveEntries((journalEntries) => removeRecords(journalEntries, ({ id }) => id === entryId)),
  };
}
