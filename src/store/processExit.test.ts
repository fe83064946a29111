import {
  buildChecklist,
  buildFocusSession,
  buildJournalEntry,
  buildList,
  buildPlan,
  buildWarmupRun,
} from '../../test/builders';
import { buildBackup, launchStore, relaunchStore, STORAGE_FAKES } from '../../test/launchStore';
import { serializeCollections } from '../../test/serializeCollections';

/** Five plans, each with every kind of linked record, so that every document is a file on iOS. */
function buildLinkedRecords() {
  const plans = buildList(5, () => buildPlan({ status: 'played' }));
  const buildLinked = (buildRecord) => plans.map(({ id }) => buildRecord({ planId: id }));
  return {
    plans,
    checklistItems: plans.flatMap(({ id }) => buildChecklist(id)),
    journalEntries: buildLinked(buildJournalEntry),
    focusSessions: [...buildLinked(buildFocusSession), ...buildLinked(buildFocusSession)],
    warmupRuns: [...buildLinked(buildWarmupRun), ...buildLinked(buildWarmupRun)],
  };
}

const season = buildLinkedRecords();
const otherSeason = buildLinkedRecords();
const planInput = { ...buildPlan(), checklist: buildChecklist('unused') };
const longEntries = buildList(2, () => buildJournalEntry({ wentWell: 'x'.repeat(500) }));

const OPERATIONS = [
  ['saving a plan', season, (app) => app.savePlan(planInput)],
  ['deleting a plan', season, (app) => app.deletePlan(season.plans[3].id)],
  ['delete-all', season, (app) => app.deleteAllData()],
  ['restore', season, (app) => app.restoreBackup(buildBackup(otherSeason))],
  [
    'shrinking a document to under 1,024 characters',
    { journalEntries: longEntries },
    (app) => app.deleteJournalEntry(longEntries[0].id),
  ],
];

describe.each(STORAGE_FAKES)('on %s storage', (_platform, createStorage) => {
  /** No write from `exitIndex` on reaches the disk, as when the process is terminated there. */
  async function runUntilExit(collections, runOperation, exitIndex) {
    const storage = createStorage(serializeCollections(collections));
    const app = await launchStore(storage);
    const stateBefore = app.getCollections();
    let writeCount = 0;
    storage.rejectWritesWhere(() => (writeCount += 1) > exitIndex);
    const isAcknowledged = await runOperation(app);
    return { storage, stateBefore, stateAfter: app.getCollections(), isAcknowledged, writeCount };
  }

  test.each(OPERATIONS)(
    'an exit between any two writes of %s leaves the state before or the state after',
    async (_name, collections, runOperation) => {
      const completeRun = await runUntilExit(collections, runOperation, Infinity);
      const { stateBefore, stateAfter, writeCount } = completeRun;
      expect(stateAfter).not.toEqual(stateBefore);

      for (let exitIndex = 0; exitIndex <= writeCount; exitIndex += 1) {
        const { storage, isAcknowledged } = await runUntilExit(
          collections,
          runOperation,
          exitIndex,
        );
        const app = await relaunchStore(storage);
        expect(app.getCollections()).toEqual(isAcknowledged ? stateAfter : stateBefore);
        expect([...storage.values.keys()].join()).not.toMatch(/undo|transaction|deletion/);
      }
    },
  );
});
