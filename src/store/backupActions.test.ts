import { buildJournalEntry, buildPlan, TEST_NOW } from '../../test/builders';
import { buildBackup, launchStore, restoreText, STORAGE_FAKES } from '../../test/launchStore';
import { createMemoryStorage } from '../../test/memoryStorage';
import { generateSeasons } from '../../test/seasons';
import { serializeCollections } from '../../test/serializeCollections';
import {
  calculateFocusScore,
  calculateFormScore,
  calculatePenaltyReadiness,
} from '../domain/scores';
import { serializeBackup } from '../storage/backupFormat';

const JOURNAL_KEY = 'floodlit:journalEntries';

const season = generateSeasons({ seasonCount: 1, seed: 1, now: TEST_NOW });
const seasonText = serializeBackup(buildBackup(season), []);

const launchWithValues = (values = {}) => launchStore(createMemoryStorage(values));

function calculateScores({ journalEntries, focusSessions, penaltyAttempts }) {
  const focusScore = calculateFocusScore(focusSessions);
  const penaltyReadiness = calculatePenaltyReadiness(penaltyAttempts);
  const ratingsOldestFirst = journalEntries.map(({ rating }) => rating);
  const formScore = calculateFormScore({ ratingsOldestFirst, focusScore, penaltyReadiness });
  return { focusScore, penaltyReadiness, formScore };
}

function editBackup(editFile) {
  const file = JSON.parse(seasonText);
  editFile(file);
  return JSON.stringify(file);
}

test.each(STORAGE_FAKES)(
  'on %s storage, backup, delete-all and restore return ten seasons with their scores',
  async (_platform, createStorage) => {
    const seasons = generateSeasons({ seasonCount: 10, seed: 1, now: TEST_NOW });
    const values = serializeCollections({
      ...seasons,
      settings: [{ haptics: false, sound: true }],
    });
    const storage = createStorage(values);
    const app = await launchStore(storage);
    const { text } = await app.createBackupFile();
    await app.deleteAllData();
    await restoreText(app, text);

    expect(Object.fromEntries(storage.values)).toEqual(values);
    expect(calculateScores(app.getState())).toEqual(calculateScores(seasons));
  },
);

describe('createBackupFile', () => {
  async function readBackup(app) {
    const file = await app.createBackupFile();
    return { fileName: file.name, ...JSON.parse(file.text) };
  }

  test('names the file by the local date and time', async () => {
    expect(await readBackup(await launchWithValues())).toMatchObject({
      fileName: 'floodlit-backup-2027-01-16-1000.json',
      incompleteCollections: [],
    });
  });

  test('includes each recovery copy once', async () => {
    const values = { [JOURNAL_KEY]: '{"vers', 'floodlit:recovery:journalEntries:1': 'earlier' };
    expect((await readBackup(await launchWithValues(values))).recoveryCopies).toEqual([
      { collectionName: 'journalEntries', text: 'earlier' },
      { collectionName: 'journalEntries', text: '{"vers' },
    ]);
  });

  test('includes corrupt text whose recovery copy could not be stored', async () => {
    const storage = createMemoryStorage({ [JOURNAL_KEY]: '{"vers' });
    storage.rejectWrites();
    expect((await readBackup(await launchStore(storage))).recoveryCopies).toEqual([
      { collectionName: 'journalEntries', text: '{"vers' },
    ]);
  });

  test('marks the file as incomplete when a collection is unreadable', async () => {
    const storage = createMemoryStorage(serializeCollections(season));
    const app = await launchStore(storage);
    storage.rejectReadsWhere((key) => key === JOURNAL_KEY);
    expect(await readBackup(app)).toMatchObject({
      fileName: 'floodlit-backup-2027-01-16-1000-incomplete.json',
      incompleteCollections: ['journalEntries'],
    });
  });

  test('carries a document of a newer version as text, and marks the file as incomplete', async () => {
    const text = '{"version":2}';
    expect(await readBackup(await launchWithValues({ [JOURNAL_KEY]: text }))).toMatchObject({
      incompleteCollections: ['journalEntries'],
      recoveryCopies: [{ collectionName: 'journalEntries', text }],
    });
  });
});

describe('a restore', () => {
  const reverseKeys = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const indentedText = JSON.stringify(JSON.parse(seasonText), null, '\t');

  test.each([
    ['indentation', indentedText],
    ['CRLF line ends', `${indentedText.replaceAll('\n', '\r\n')}\r\n`],
    ['reversed key order', JSON.stringify(JSON.parse(seasonText), reverseKeys)],
    ['a byte-order mark', `\uFEFF${seasonText}`],
  ])('gives the same records for a file with %s', async (_name, text) => {
    const app = await launchWithValues();
    await restoreText(app, text);
    expect(app.getCollections()).toEqual(season);
  });

  test('writes nothing the second time', async () => {
    const storage = createMemoryStorage(serializeCollections({ plans: [buildPlan()] }));
    const app = await launchStore(storage);
    await restoreText(app, seasonText);
    storage.rejectWrites();
    expect(await restoreText(app, seasonText)).toBe(true);
  });

  test('unlocks a badge that the merged records earn', async () => {
    const app = await launchWithValues();
    await app.restoreBackup(buildBackup({ plans: [buildPlan()] }));
    expect(app.getState().badgeUnlocks).toMatchObject([{ badgeId: 'firstWhistle' }]);
  });

  test('replaces a corrupt collection and clears its notice', async () => {
    const app = await launchWithValues({ [JOURNAL_KEY]: '{"vers' });
    const journalEntries = [buildJournalEntry()];
    await app.restoreBackup(buildBackup({ journalEntries }));
    expect(app.getState()).toMatchObject({ journalEntries, storageProblems: [] });
  });
});

describe('a file that cannot be restored', () => {
  const TRUNCATED = 'That file is cut short or damaged. Nothing was changed. Try another copy.';
  const FOREIGN = 'That file isn’t a Floodlit backup. Nothing was changed. Pick another file.';
  const getFieldMessage = (fieldPath) =>
    `That backup’s “${fieldPath}” is missing or damaged. Nothing was changed. Try another copy.`;

  test.each([
    ['truncated', seasonText.slice(0, -1), TRUNCATED],
    ['empty', '', TRUNCATED],
    ['not JSON', 'date,rating\n2027-01-09,7', FOREIGN],
    ['JSON from another app', '{"version":1,"workouts":[]}', FOREIGN],
    ['JSON null', 'null', FOREIGN],
    [
      'of a newer version',
      '{"app":"floodlit","version":2}',
      'That backup is from a newer Floodlit. Nothing was changed. Update the app.',
    ],
    ['without a version', editBackup((file) => delete file.version), getFieldMessage('version')],
    [
      'without a collection',
      editBackup((file) => delete file.collections.plans),
      getFieldMessage('collections.plans'),
    ],
    [
      'with an invalid record',
      editBackup((file) => (file.collections.journalEntries[44].rating = 11)),
      'That backup has 1 damaged record in its journal entries. Nothing was changed. Try another copy.',
    ],
  ])('is refused with its cause when it is %s', async (_name, text, expectedMessage) => {
    const storage = createMemoryStorage();
    const app = await launchStore(storage);
    await restoreText(app, text);
    expect(app.getMessages()).toEqual([expectedMessage]);
    expect(storage.values.size).toBe(0);
  });

  test('is refused before it is read when it is over 20 MB', async () => {
    const app = await launchWithValues();
    const readText = jest.fn();
    app.fileTransfer.pickFile.mockResolvedValue({ byteCount: 20_000_001, readText });
    await app.pickBackup();
    expect(app.getMessages()).toEqual([
      'That file is over 20 MB, too big for a backup. Nothing was changed. Pick another.',
    ]);
    expect(readText).not.toHaveBeenCalled();
  });

  test('is reported when reading it fails', async () => {
    const app = await launchWithValues();
    const readText = () => Promise.reject(new Error('The file is not text'));
    app.fileTransfer.pickFile.mockResolvedValue({ byteCount: 100, readText });
    await app.pickBackup();
    expect(app.getMessages()).toEqual([
      'Couldn’t open that file. Nothing was changed. Pick a Floodlit backup.',
    ]);
  });
});
