import backupFile from '../../test/fixtures/version1/backup.json';
import documents from '../../test/fixtures/version1/documents.json';
import { launchStore, restoreText } from '../../test/launchStore';
import { createMemoryStorage } from '../../test/memoryStorage';
import { COLLECTION_NAMES } from '../domain/collections';

// The fixtures stand for data on players' phones. If a test here fails, migrate; do not edit them.

const storedValues = Object.fromEntries(
  Object.entries(documents).map(([key, document]) => [key, JSON.stringify(document)]),
);

const launchOnDocuments = () => launchStore(createMemoryStorage(storedValues));

test('the documents open with no problem', async () => {
  expect((await launchOnDocuments()).getState().storageProblems).toEqual([]);
});

test.each(COLLECTION_NAMES.filter((name) => name !== 'penaltyAttempts'))(
  'the %s document loads as it is stored',
  async (name) => {
    const app = await launchOnDocuments();
    expect(app.getState()[name]).toEqual(documents[`floodlit:${name}`].records);
  },
);

test('the penalty rows decode to their fields', async () => {
  const { penaltyAttempts } = (await launchOnDocuments()).getState();
  const shots = penaltyAttempts.map(
    ({ zone, scenario, power, pressure, keeperRead, keeperDive, outcome }) =>
      `${zone} ${scenario} ${power} ${pressure} ${keeperRead} ${keeperDive} ${outcome}`,
  );
  expect(shots).toEqual([
    '0 friendly 5 2 left left saved',
    '4 league 6 5 centre right scored',
    '8 shootout 7 8 right centre missed',
    '6 lastMinute 8 10 none right scored',
  ]);
});

test('the backup restores the records of the documents', async () => {
  const app = await launchStore(createMemoryStorage());
  await restoreText(app, JSON.stringify(backupFile));
  const collections = (await launchOnDocuments()).getCollections();
  expect(app.getCollections()).toEqual({ ...collections, activeWarmups: [], editorDrafts: [] });
});
