import { buildChecklist, buildJournalEntry, buildList, buildPlan } from '../../test/builders';
import { createIosStorage } from '../../test/iosStorage';
import { launchStore, relaunchStore } from '../../test/launchStore';
import { createMemoryStorage } from '../../test/memoryStorage';
import { serializeCollections } from '../../test/serializeCollections';

const JOURNAL_KEY = 'floodlit:journalEntries';

const entries = buildList(4, () => buildJournalEntry({ wentWell: 'x'.repeat(500) }));
const journalValues = serializeCollections({ journalEntries: entries });

describe('on iOS, where the retry of a rejected read returns null', () => {
  async function launchAfterRejectedRead() {
    const storage = createIosStorage(journalValues);
    storage.rejectReadsWhere((key) => key === JOURNAL_KEY);
    const app = await launchStore(storage);
    storage.acceptReads();
    return { storage, app };
  }

  test('does not take the collection as empty', async () => {
    const { storage, app } = await launchAfterRejectedRead();
    expect(await app.saveJournalEntry(buildJournalEntry())).toBe(false);
    expect((await relaunchStore(storage)).getState().journalEntries).toEqual(entries);
  });

  test('refuses a save to another collection, which would orphan the file', async () => {
    const { storage, app } = await launchAfterRejectedRead();
    expect(await app.toggleSetting('sound')).toBe(false);
    expect((await relaunchStore(storage)).getState().journalEntries).toEqual(entries);
  });
});

test('on iOS, delete-all removes a rejected value that is still in memory', async () => {
  const storage = createIosStorage();
  const app = await launchStore(storage);
  storage.rejectWritesWhere((_key, index) => index > 0);
  await app.savePlan({ ...buildPlan(), checklist: buildChecklist('unused') });
  storage.acceptWrites();
  await app.deleteAllData();
  expect(storage.values.size).toBe(0);
});

test('on iOS, a missing file is reported and does not block saves', async () => {
  const app = await launchStore(createIosStorage({ [JOURNAL_KEY]: undefined }));
  expect(app.getState().storageProblems).toEqual([
    { collectionName: 'journalEntries', type: 'corrupt' },
  ]);
  expect(await app.saveJournalEntry(buildJournalEntry())).toBe(true);
});

test('on Android, a row too large to read does not block other collections', async () => {
  const app = await launchStore(createMemoryStorage({ [JOURNAL_KEY]: 'x'.repeat(2_200_000) }));
  expect(await app.toggleSetting('sound')).toBe(true);
});

test('on Android, a full database refuses the save and keeps what is stored', async () => {
  const storage = createMemoryStorage(journalValues, Object.values(journalValues).join('').length);
  expect(await (await launchStore(storage)).saveJournalEntry(buildJournalEntry())).toBe(false);
  expect(Object.fromEntries(storage.values)).toEqual(journalValues);
});

test('refuses a write that takes a document past 1.9 MB of UTF-8, and prunes nothing', async () => {
  const text = '⚽'.repeat(500);
  const buildLongEntry = (id) => buildJournalEntry({ id, wentWell: text, improve: text });
  const entryBytes = Buffer.byteLength(JSON.stringify(buildLongEntry('e-000'))) + 1;
  const journalEntries = buildList(Math.floor(1_899_970 / entryBytes), (index) =>
    buildLongEntry(`e-${String(index).padStart(3, '0')}`),
  );
  const storage = createMemoryStorage(serializeCollections({ journalEntries }));
  const app = await launchStore(storage);

  expect(await app.saveJournalEntry(buildLongEntry('e-new'))).toBe(false);
  expect(app.getMessages()).toEqual([
    'Couldn’t save: this list has reached its 1.9 MB limit. Nothing was removed. Save a backup in Settings.',
  ]);
  expect((await relaunchStore(storage)).getState().journalEntries).toEqual(journalEntries);
});
