import {
  buildChecklist,
  buildFocusSession,
  buildJournalEntry,
  buildList,
  buildPlan,
  buildWarmupRun,
  TEST_NOW,
} from '../../test/builders';
import { EMPTY_COLLECTIONS } from './collections';
import { mergeCollections } from './mergeCollections';

const EARLIER = '2027-01-14T10:00:00.000Z';
const LATER = '2027-01-16T09:00:00.000Z';

const plan = buildPlan();
const items = buildChecklist(plan.id);
const entry = buildJournalEntry();

function mergeBackup(stored, backup) {
  const addDefaults = (collections) => ({ ...EMPTY_COLLECTIONS, ...collections });
  return mergeCollections(addDefaults(stored), addDefaults(backup), TEST_NOW);
}

test('keeps the stored records and adds the new ones', () => {
  const newEntry = buildJournalEntry();
  const merged = mergeBackup({ journalEntries: [entry] }, { journalEntries: [newEntry] });
  expect(merged.journalEntries).toEqual([entry, newEntry]);
});

test.each([
  ['later', LATER, 9],
  ['earlier', EARLIER, 7],
  ['equal', entry.updatedAt, 7],
])('resolves a conflict where the backup’s updatedAt is %s', (_name, updatedAt, rating) => {
  const backupEntry = { ...entry, rating: 9, updatedAt };
  const merged = mergeBackup({ journalEntries: [entry] }, { journalEntries: [backupEntry] });
  expect(merged.journalEntries).toMatchObject([{ rating }]);
});

test('stores one record for an id that the backup repeats', () => {
  expect(mergeBackup({}, { journalEntries: [entry, entry] }).journalEntries).toEqual([entry]);
});

test.each([
  ['journalEntries', buildJournalEntry],
  ['focusSessions', buildFocusSession],
  ['warmupRuns', buildWarmupRun],
])('unlinks %s from a plan that neither side has', (name, buildRecord) => {
  const [record] = mergeBackup({}, { [name]: [buildRecord({ planId: 'missing' })] })[name];
  expect(record).not.toHaveProperty('planId');
});

test('links an entry again when its deleted plan returns', () => {
  const backup = { plans: [plan], journalEntries: [{ ...entry, planId: plan.id }] };
  expect(mergeBackup({ journalEntries: [entry] }, backup).journalEntries).toEqual(
    backup.journalEntries,
  );
});

test('marks a plan as played when its kickoff has passed since the backup', () => {
  const backup = { plans: [buildPlan({ kickoffAt: EARLIER, status: 'saved' })] };
  expect(mergeBackup({}, backup).plans).toMatchObject([{ status: 'played' }]);
});

test('marks a stored plan as played when the backup has its entry', () => {
  const backup = { journalEntries: [{ ...entry, planId: plan.id }] };
  expect(mergeBackup({ plans: [plan] }, backup).plans).toMatchObject([{ status: 'played' }]);
});

test.each([
  [EARLIER, LATER],
  [LATER, EARLIER],
])('keeps the earlier badge date of stored %s and backup %s', (storedAt, backupAt) => {
  const withBadge = (unlockedAt) => ({ badgeUnlocks: [{ badgeId: 'spotKick', unlockedAt }] });
  expect(mergeBackup(withBadge(storedAt), withBadge(backupAt))).toMatchObject(withBadge(EARLIER));
});

describe('settings', () => {
  const backup = { settings: [{ haptics: false, sound: false }] };

  test('come from the backup when none are stored', () => {
    expect(mergeBackup({}, backup).settings).toEqual(backup.settings);
  });

  test('stay as stored', () => {
    const settings = [{ haptics: true, sound: false }];
    expect(mergeBackup({ settings }, backup).settings).toEqual(settings);
  });
});

describe('checklists', () => {
  const laterPlan = { ...plan, updatedAt: LATER };

  function mergeItems(storedPlan, storedItems, backupPlan, backupItems) {
    const stored = { plans: [storedPlan], checklistItems: storedItems };
    return mergeBackup(stored, { plans: [backupPlan], checklistItems: backupItems }).checklistItems;
  }

  test('skip an item whose plan the backup lacks', () => {
    expect(mergeBackup({}, { checklistItems: items }).checklistItems).toEqual([]);
  });

  test('do not regain an item that a later edit removed', () => {
    expect(mergeItems(laterPlan, items.slice(1), plan, items)).toEqual(items.slice(1));
  });

  test('regain the missing items of an unchanged plan', () => {
    expect(mergeItems(plan, [], plan, items)).toEqual(items);
  });

  test('take the text of a later backup and keep the stored tick', () => {
    const storedItem = { ...items[0], done: true };
    expect(mergeItems(plan, [storedItem], laterPlan, [{ ...items[0], text: 'Gloves' }])).toEqual([
      { ...storedItem, text: 'Gloves' },
    ]);
  });

  test('keep every stored item and stop at the editor’s limit of 20', () => {
    const buildItems = () => buildList(3, () => buildChecklist(plan.id)).flat();
    const [storedItems, backupItems] = [buildItems(), buildItems()];
    expect(mergeItems(plan, storedItems, laterPlan, backupItems)).toEqual([
      ...storedItems,
      ...backupItems.slice(0, 5),
    ]);
  });
});
