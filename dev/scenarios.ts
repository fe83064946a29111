import { getDocumentKey } from '../src/storage/storageKeys';
import { createMemoryStorage, type MemoryStorage } from '../test/memoryStorage';
import { generateSeasons } from '../test/seasons';
import { serializeCollections } from '../test/serializeCollections';

function createSeasonStorage(seasonCount: number, now: Date): MemoryStorage {
  return createMemoryStorage(serializeCollections(generateSeasons({ seasonCount, seed: 1, now })));
}

const SCENARIOS: Record<string, (now: Date) => MemoryStorage> = {
  empty: () => createMemoryStorage(),
  season: (now) => createSeasonStorage(1, now),
  tenSeasons: (now) => createSeasonStorage(10, now),

  writeFailure(now) {
    const storage = createSeasonStorage(1, now);
    storage.rejectWrites();
    return storage;
  },

  corruptData: (now) =>
    createMemoryStorage({
      ...serializeCollections(generateSeasons({ seasonCount: 1, seed: 1, now })),
      [getDocumentKey('journalEntries')]: '{"version":1,"records":[{"id":"entry-1","matchDa',
    }),
};

export function createScenarioStorage(scenarioName: string, now: Date): MemoryStorage {
  const createStorage = SCENARIOS[scenarioName];
  if (!createStorage) {
    const validNames = Object.keys(SCENARIOS).join(', ');
    throw new Error(`Unknown scenario "${scenarioName}". Expected one of: ${validNames}.`);
  }
  return createStorage(now);
}
