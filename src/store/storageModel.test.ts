import * as fc from 'fast-check';
import {
  buildFocusSession,
  buildJournalEntry,
  buildPenaltyAttempt,
  buildPlan,
} from '../../test/builders';
import { buildBackup, launchStore, STORAGE_FAKES } from '../../test/launchStore';

/** The number of sequences on each storage fake. */
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 500;

const BACKUP = buildBackup({
  plans: [buildPlan({ id: 'backup-plan', goal: 'From the backup' })],
  journalEntries: [buildJournalEntry({ id: 'backup-entry', wentWell: 'A', planId: 'backup-plan' })],
  penaltyAttempts: [buildPenaltyAttempt({ id: 'backup-attempt' })],
});

/** The fields that the model predicts, by collection and id. */
function projectState(state) {
  const indexById = (records, getValue) =>
    Object.fromEntries(records.map((record) => [record.id, getValue(record)]));
  return {
    plans: indexById(state.plans, ({ goal }) => goal),
    checklistItems: indexById(state.checklistItems, ({ planId, done }) => ({ planId, done })),
    journalEntries: indexById(state.journalEntries, ({ planId, wentWell }) => ({
      planId,
      wentWell,
    })),
    focusSessions: indexById(state.focusSessions, ({ planId }) => ({ planId })),
    penaltyAttempts: indexById(state.penaltyAttempts, () => true),
    settings: { haptics: state.settings[0]?.haptics ?? true },
  };
}

function createModel() {
  return {
    plans: {},
    checklistItems: {},
    journalEntries: {},
    focusSessions: {},
    penaltyAttempts: {},
    settings: { haptics: true },
  };
}

function removeChecklist(model, planId) {
  for (const [id, item] of Object.entries(model.checklistItems)) {
    if (item.planId === planId) delete model.checklistItems[id];
  }
}

const buildItems = ({ planId, size }) =>
  Array.from({ length: size }, (_, index) => ({
    id: `${planId}-${index}`,
    text: 'Boots',
    done: false,
  }));
const getLink = (model, planId) => (planId in model.plans ? planId : undefined);
// Sizes make the documents grow and shrink across iOS's 1,024-character inline limit.
const buildText = (size, lengthPerUnit) => 'x'.repeat(1 + size * lengthPerUnit);

/** `run` calls the real store. `apply` changes the model, and is called if `run` acknowledged. */
const ACTIONS = {
  savePlan: {
    run: (app, input) =>
      app.savePlan({
        ...buildPlan({ id: input.planId, goal: buildText(input.size, 7) }),
        checklist: buildItems(input),
      }),
    apply(model, input) {
      model.plans[input.planId] = buildText(input.size, 7);
      removeChecklist(model, input.planId);
      for (const { id } of buildItems(input)) {
        model.checklistItems[id] = { planId: input.planId, done: false };
      }
    },
  },
  deletePlan: {
    run: (app, { planId }) => app.deletePlan(planId),
    apply(model, { planId }) {
      delete model.plans[planId];
      removeChecklist(model, planId);
      for (const record of [model.journalEntries, model.focusSessions].flatMap(Object.values)) {
        if (record.planId === planId) record.planId = undefined;
      }
    },
  },
  toggleItem: {
    run: (app, { planId }) => app.toggleChecklistItem(`${planId}-0`),
    apply(model, { planId }) {
      const item = model.checklistItems[`${planId}-0`];
      if (item) item.done = !item.done;
    },
  },
  saveEntry: {
    run: (app, { id, planId, size }) =>
      app.saveJournalEntry(buildJournalEntry({ id, planId, wentWell: buildText(size, 30) })),
    apply(model, { id, planId, size }) {
      model.journalEntries[id] = { planId: getLink(model, planId), wentWell: buildText(size, 30) };
    },
  },
  deleteEntry: {
    run: (app, { id }) => app.deleteJournalEntry(id),
    apply: (model, { id }) => delete model.journalEntries[id],
  },
  saveSession: {
    run: (app, { id, planId }) => app.saveFocusSession(buildFocusSession({ id, planId })),
    apply(model, { id, planId }) {
      model.focusSessions[id] = { planId: getLink(model, planId) };
    },
  },
  saveAttempt: {
    run: (app, { id }) => app.savePenaltyAttempt(buildPenaltyAttempt({ id })),
    apply: (model, { id }) => (model.penaltyAttempts[id] = true),
  },
  toggleHaptics: {
    run: (app) => app.toggleSetting('haptics'),
    apply: (model) => (model.settings.haptics = !model.settings.haptics),
  },
  restore: {
    run: (app) => app.restoreBackup(BACKUP),
    apply(model) {
      const restored = projectState(BACKUP.collections);
      for (const name of ['plans', 'journalEntries', 'penaltyAttempts']) {
        Object.assign(model[name], restored[name]);
      }
    },
  },
  deleteAll: {
    run: (app) => app.deleteAllData(),
    apply: (model) => Object.assign(model, createModel()),
  },
};

const SAVE_NAMES = Object.keys(ACTIONS).filter((name) => name !== 'deleteAll');

const createActionArbitrary = (names) =>
  fc.record({
    name: fc.constantFrom(...names),
    id: fc.constantFrom('a', 'b', 'c'),
    planId: fc.constantFrom('p', 'q', 'r', 's'),
    size: fc.nat(16),
  });

/** Writes fail at `writeIndexes`, and from `exitIndex` on, which is how a dying process looks. */
const faultsArbitrary = fc.record(
  {
    writeIndexes: fc.array(fc.nat(12), { maxLength: 4 }),
    readIndex: fc.nat(12),
    exitIndex: fc.nat(20),
  },
  { requiredKeys: [] },
);

const stepArbitrary = fc.record({
  // The actions of one step run concurrently.
  actions: fc.oneof(
    {
      weight: 6,
      arbitrary: fc.array(createActionArbitrary(SAVE_NAMES), { minLength: 1, maxLength: 3 }),
    },
    { weight: 3, arbitrary: fc.tuple(createActionArbitrary(['savePlan', 'saveEntry'])) },
    {
      weight: 1,
      arbitrary: fc.tuple(createActionArbitrary(SAVE_NAMES), createActionArbitrary(['deleteAll'])),
    },
  ),
  faults: fc.option(faultsArbitrary, { freq: 3 }),
  launchFaults: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, faultsArbitrary),
});

function injectFaults(storage, faults) {
  const { writeIndexes = [], readIndex, exitIndex = Infinity } = faults ?? {};
  storage.rejectWritesWhere((_key, index) => writeIndexes.includes(index) || index >= exitIndex);
  storage.rejectReadsWhere((_key, index) => index === readIndex);
  if (readIndex !== undefined) storage.clearCache?.();
}

function expectShownState(app, model) {
  const state = app.getState();
  const shown = projectState(state);
  for (const { collectionName, type } of state.storageProblems) {
    expect(type).toBe('unreadable');
    if (collectionName in model) shown[collectionName] = model[collectionName];
  }
  expect(shown).toEqual(model);
}

async function runSequence(createStorage, steps) {
  const storage = createStorage();
  const model = createModel();
  let app = await launchStore(storage);
  let hasReadFault = false;

  for (const { actions, faults, launchFaults } of steps) {
    injectFaults(storage, faults);
    hasReadFault ||= faults?.readIndex !== undefined;
    const results = await Promise.all(actions.map((input) => ACTIONS[input.name].run(app, input)));
    actions.forEach((input, index) => results[index] && ACTIONS[input.name].apply(model, input));

    // Only a failed read, which iOS cannot repeat, may outlast the fault that caused it.
    if (!faults && !hasReadFault) expect(results).not.toContain(false);
    expectShownState(app, model);
    const nextProcess = await launchStore(createStorage(Object.fromEntries(storage.values)));
    expect(nextProcess.getState().storageProblems).toEqual([]);
    expectShownState(nextProcess, model);

    if (launchFaults) {
      injectFaults(storage, launchFaults);
      hasReadFault = launchFaults.readIndex !== undefined;
      app = await launchStore(storage);
      expectShownState(app, model);
    }
  }
}

test.each(STORAGE_FAKES)(
  'on %s storage, keeps every acknowledged save and shows no failed one',
  async (_platform, createStorage) => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 20, size: 'max' });
    const property = fc.asyncProperty(stepsArbitrary, (steps) => runSequence(createStorage, steps));
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  TIMEOUT_MS,
);
