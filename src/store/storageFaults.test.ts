import {
  buildChecklist,
  buildJournalEntry,
  buildList,
  buildPenaltyAttempt,
  buildPlan,
} from '../../test/builders';
import { launchStore, relaunchStore, STORAGE_FAKES } from '../../test/launchStore';
import { serializeCollections } from '../../test/serializeCollections';

const JOURNAL_KEY = 'floodlit:journalEntries';
const RECOVERY_KEY = 'floodlit:recovery:journalEntries:1';
const BADGES_KEY = 'floodlit:badgeUnlocks';
const CORRUPT_TEXT = '{"version":1,"records":[{"id":"entry-1","matchDa';
const NEWER_TEXT = '{"version":2,"entries":[{"id":"entry-1"}]}';
const READ_ERROR =
  'Couldn’t read your saved data, so nothing was changed. Try again, or close and reopen Floodlit.';

const entries = buildList(40, () => buildJournalEntry());
const journalValues = serializeCollections({
  journalEntries: entries,
  badgeUnlocks: [{ badgeId: 'reflector', unlockedAt: '2027-01-15T10:00:00.000Z' }],
});

const buildPlanInput = () => ({ ...buildPlan(), checklist: buildChecklist('unused') });
const getIds = (records) => records.map(({ id }) => id);
const rejectJournalReads = (storage) => storage.rejectReadsWhere((key) => key === JOURNAL_KEY);

describe.each(STORAGE_FAKES)('on %s storage', (_platform, createStorage) => {
  describe('a rejected read', () => {
    test('fails the save with the error toast and keeps all 40 entries', async () => {
      const storage = createStorage(journalValues);
      const app = await launchStore(storage);
      storage.clearCache?.();
      storage.rejectReadsWhere((_key, index) => index === 0);

      expect(await app.saveJournalEntry(buildJournalEntry())).toBe(false);
      expect(app.getMessages()).toEqual([READ_ERROR]);
      expect((await relaunchStore(storage)).getState().journalEntries).toEqual(entries);
    });

    test('at launch is reported, with that collection empty', async () => {
      const storage = createStorage(journalValues);
      rejectJournalReads(storage);
      expect((await launchStore(storage)).getState()).toMatchObject({
        journalEntries: [],
        storageProblems: [{ collectionName: 'journalEntries', type: 'unreadable' }],
      });
    });

    test('does not stop delete-all', async () => {
      const storage = createStorage(journalValues);
      rejectJournalReads(storage);
      expect(await (await launchStore(storage)).deleteAllData()).toBe(true);
      expect(storage.values.size).toBe(0);
    });
  });

  describe('a corrupt document', () => {
    test('loads as empty and is reported', async () => {
      const app = await launchStore(createStorage({ [JOURNAL_KEY]: CORRUPT_TEXT }));
      expect(app.getState()).toMatchObject({
        journalEntries: [],
        storageProblems: [{ collectionName: 'journalEntries', type: 'corrupt' }],
      });
    });

    test('is copied to one recovery key, however often the app launches', async () => {
      const storage = createStorage({ [JOURNAL_KEY]: CORRUPT_TEXT });
      await launchStore(storage);
      await launchStore(storage);
      expect(Object.fromEntries(storage.values)).toEqual({
        [JOURNAL_KEY]: CORRUPT_TEXT,
        [RECOVERY_KEY]: CORRUPT_TEXT,
      });
    });

    test('does not replace an earlier recovery copy', async () => {
      const storage = createStorage({ [JOURNAL_KEY]: CORRUPT_TEXT, [RECOVERY_KEY]: 'earlier' });
      await launchStore(storage);
      expect(Object.fromEntries(storage.values)).toMatchObject({
        [RECOVERY_KEY]: 'earlier',
        'floodlit:recovery:journalEntries:2': CORRUPT_TEXT,
      });
    });

    test('is not overwritten while its recovery copy cannot be stored', async () => {
      const storage = createStorage({ [JOURNAL_KEY]: CORRUPT_TEXT });
      storage.rejectWrites(RECOVERY_KEY);
      const app = await launchStore(storage);
      expect(await app.saveJournalEntry(buildJournalEntry())).toBe(false);
      expect(storage.values.get(JOURNAL_KEY)).toBe(CORRUPT_TEXT);
    });

    test('is deleted by delete-all, with its recovery copy', async () => {
      const storage = createStorage({ [JOURNAL_KEY]: CORRUPT_TEXT });
      await (await launchStore(storage)).deleteAllData();
      expect(storage.values.size).toBe(0);
    });
  });

  describe('one invalid record', () => {
    const invalidEntry = buildJournalEntry({ rating: 11 });
    const values = serializeCollections({ journalEntries: [entries[0], invalidEntry, entries[1]] });

    test('leaves the valid records loaded', async () => {
      expect((await launchStore(createStorage(values))).getState()).toMatchObject({
        journalEntries: [entries[0], entries[1]],
        storageProblems: [{ collectionName: 'journalEntries', type: 'invalidRecords' }],
      });
    });

    test('is kept under a recovery key after the next save', async () => {
      const storage = createStorage(values);
      await (await launchStore(storage)).saveJournalEntry(buildJournalEntry());
      expect(JSON.parse(storage.values.get(RECOVERY_KEY)).records).toEqual([invalidEntry]);
    });
  });

  test('never overwrites a document of a newer version', async () => {
    const storage = createStorage({ [JOURNAL_KEY]: NEWER_TEXT });
    const app = await launchStore(storage);
    expect(await app.saveJournalEntry(buildJournalEntry())).toBe(false);
    expect(Object.fromEntries(storage.values)).toEqual({ [JOURNAL_KEY]: NEWER_TEXT });
  });

  describe('a rejected write', () => {
    test('is not stored by a later save to the same collection', async () => {
      const storage = createStorage(journalValues);
      const app = await launchStore(storage);
      storage.rejectWrites();
      await app.saveJournalEntry(buildJournalEntry({ id: 'rejected' }));
      storage.acceptWrites();
      await app.saveJournalEntry(buildJournalEntry({ id: 'accepted' }));

      const { journalEntries } = (await relaunchStore(storage)).getState();
      expect(getIds(journalEntries)).toEqual([...getIds(entries), 'accepted']);
    });

    test('is not stored by a later save to another collection', async () => {
      const storage = createStorage();
      const app = await launchStore(storage);
      storage.rejectWrites();
      await app.saveJournalEntry(buildJournalEntry());
      storage.acceptWrites();
      await app.toggleSetting('sound');
      expect([...storage.values.keys()]).toEqual(['floodlit:settings']);
    });

    test('stores one record when it is retried', async () => {
      const storage = createStorage();
      const app = await launchStore(storage);
      const attempt = buildPenaltyAttempt();
      storage.rejectWrites();
      await app.savePenaltyAttempt(attempt);
      storage.acceptWrites();
      await app.savePenaltyAttempt(attempt);
      expect((await relaunchStore(storage)).getState().penaltyAttempts).toEqual([attempt]);
    });

    test('shows one toast when it is repeated', async () => {
      const storage = createStorage();
      const app = await launchStore(storage);
      storage.rejectWrites();
      await Promise.all([app.toggleSetting('sound'), app.toggleSetting('sound')]);
      expect(app.getMessages()).toEqual([
        'Couldn’t save. Nothing is lost. Free some space on your phone and try again.',
      ]);
    });

    test('that leaves a rollback pending does not stop delete-all', async () => {
      const storage = createStorage(journalValues);
      const app = await launchStore(storage);
      storage.rejectWrites('floodlit:checklistItems');
      await app.savePlan(buildPlanInput());
      expect(await app.deleteAllData()).toBe(true);
      expect((await relaunchStore(storage)).getState().journalEntries).toEqual([]);
    });
  });

  describe('a rejected badge write', () => {
    async function savePlanWithoutBadge() {
      const storage = createStorage();
      const app = await launchStore(storage);
      storage.rejectWrites(BADGES_KEY);
      return { storage, app, isSaved: await app.savePlan(buildPlanInput()) };
    }

    test('leaves the save acknowledged, with no badge and no toast', async () => {
      const { app, isSaved } = await savePlanWithoutBadge();
      expect(isSaved).toBe(true);
      expect(app.getState()).toMatchObject({ plans: [{}], badgeUnlocks: [], toasts: [] });
    });

    test('does not block a save to another collection', async () => {
      const { app } = await savePlanWithoutBadge();
      expect(await app.savePenaltyAttempt(buildPenaltyAttempt())).toBe(true);
    });

    test('unlocks the badge at the next check', async () => {
      const { storage, app } = await savePlanWithoutBadge();
      storage.acceptWrites();
      await app.toggleSetting('sound');
      expect(app.getState().toasts).toEqual([{ type: 'badge', badgeId: 'firstWhistle' }]);
    });
  });

  test('stores every save that starts during a slow write', async () => {
    const storage = createStorage();
    const app = await launchStore(storage);
    const attempts = buildList(4, () => buildPenaltyAttempt());
    storage.delayWrites(500);
    const saves = [...attempts.map(app.savePenaltyAttempt), app.savePlan(buildPlanInput())];
    await jest.runAllTimersAsync();
    await Promise.all(saves);

    storage.delayWrites(0);
    const state = (await relaunchStore(storage)).getState();
    expect(state).toMatchObject({ penaltyAttempts: attempts, plans: [{}] });
  });

  test('unlocks no badge for a save that delete-all follows at once', async () => {
    const storage = createStorage();
    const app = await launchStore(storage);
    await Promise.all([app.savePlan(buildPlanInput()), app.deleteAllData()]);
    expect(storage.values.size).toBe(0);
  });
});
