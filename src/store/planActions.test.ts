import {
  buildChecklist,
  buildFocusSession,
  buildJournalEntry,
  buildList,
  buildPlan,
  buildWarmupRun,
  TEST_NOW,
} from '../../test/builders';
import { launchStore } from '../../test/launchStore';
import { createMemoryStorage } from '../../test/memoryStorage';
import { serializeCollections } from '../../test/serializeCollections';

/** `loadStoredState` reads storage through a second store, as the next launch would. */
async function setUpStore(collections = {}) {
  const storage = createMemoryStorage(serializeCollections(collections));
  const loadStoredState = async () => (await launchStore(storage)).getState();
  return { ...(await launchStore(storage)), storage, loadStoredState };
}

const plan = buildPlan();
const playedPlan = { ...plan, kickoffAt: '2027-01-15T19:00:00.000Z', status: 'played' };
const input = { ...plan, checklist: [{ id: 'gloves', text: 'Gloves', done: false }] };

describe('savePlan', () => {
  test('stores a new plan as saved, with the current time', async () => {
    const app = await setUpStore();
    await app.savePlan(input);
    const instant = TEST_NOW.toISOString();
    expect((await app.loadStoredState()).plans).toEqual([
      { ...plan, status: 'saved', createdAt: instant, updatedAt: instant },
    ]);
  });

  test('replaces an edited plan and keeps its createdAt', async () => {
    const app = await setUpStore({ plans: [plan] });
    await app.savePlan({ ...input, goal: 'Shoot early' });
    expect(app.getState().plans).toEqual([
      { ...plan, goal: 'Shoot early', updatedAt: TEST_NOW.toISOString() },
    ]);
  });

  test('replaces the checklist of that plan only', async () => {
    const otherPlan = buildPlan();
    const otherItems = buildChecklist(otherPlan.id);
    const checklistItems = [...buildChecklist(plan.id), ...otherItems];
    const app = await setUpStore({ plans: [plan, otherPlan], checklistItems });
    await app.savePlan(input);
    expect(app.getState().checklistItems).toEqual([
      ...otherItems,
      { id: 'gloves', planId: plan.id, text: 'Gloves', done: false, order: 0 },
    ]);
  });

  test.each([
    ['a blank goal', { goal: '  ' }],
    ['a goal of 121 characters', { goal: 'a'.repeat(121) }],
    ['a label of 61 characters', { label: 'a'.repeat(61) }],
    ['a note of 201 characters', { note: 'a'.repeat(201) }],
    ['an item of 61 characters', { checklist: [{ id: 'a', text: 'a'.repeat(61), done: false }] }],
    [
      '21 items',
      { checklist: buildList(21, (id) => ({ id: `${id}`, text: 'Tape', done: false })) },
    ],
  ])('rejects %s', async (_description, overrides) => {
    const app = await setUpStore();
    expect(await app.savePlan({ ...input, ...overrides })).toBe(false);
    expect((await app.loadStoredState()).plans).toEqual([]);
  });

  test('counts code points, so a goal of 120 emoji is valid', async () => {
    const app = await setUpStore();
    expect(await app.savePlan({ ...input, goal: '🥅'.repeat(120) })).toBe(true);
  });

  test('marks a plan as played when an edit moves its kickoff to the past', async () => {
    const app = await setUpStore({ plans: [plan] });
    await app.savePlan({ ...input, kickoffAt: playedPlan.kickoffAt });
    expect(app.getState().plans[0].status).toBe('played');
  });

  test('marks a postponed plan as saved again', async () => {
    const app = await setUpStore({ plans: [playedPlan] });
    await app.savePlan(input);
    expect(app.getState().plans[0].status).toBe('saved');
  });

  test('keeps a postponed plan played while an entry is linked', async () => {
    const journalEntries = [buildJournalEntry({ planId: plan.id })];
    const app = await setUpStore({ plans: [playedPlan], journalEntries });
    await app.savePlan(input);
    expect(app.getState().plans[0].status).toBe('played');
  });

  test.each([
    ['keeps', 'is unchanged', playedPlan.kickoffAt, true],
    ['clears', 'moves', plan.kickoffAt, undefined],
  ])('%s a dismissal when the kickoff %s', async (_action, _change, kickoffAt, expected) => {
    const app = await setUpStore({ plans: [playedPlan] });
    await app.dismissReflection(plan.id);
    await app.savePlan({ ...input, kickoffAt });
    expect((await app.loadStoredState()).plans[0].isReflectionDismissed).toBe(expected);
  });
});

describe('the status of a plan under way', () => {
  const planUnderWay = { ...plan, kickoffAt: '2027-01-16T09:00:00.000Z' };
  const entry = buildJournalEntry({ planId: plan.id });

  test('becomes played when an entry is linked', async () => {
    const app = await setUpStore({ plans: [planUnderWay] });
    await app.saveJournalEntry(entry);
    expect(app.getState().plans[0].status).toBe('played');
  });

  test('returns to saved when its entry is unlinked', async () => {
    const app = await setUpStore({ plans: [planUnderWay], journalEntries: [entry] });
    await app.saveJournalEntry({ ...entry, planId: undefined });
    expect(app.getState().plans[0].status).toBe('saved');
  });

  test('becomes played at a launch three hours after kickoff', async () => {
    const app = await setUpStore({ plans: [planUnderWay] });
    jest.setSystemTime(new Date('2027-01-16T12:00:00.000Z'));
    expect((await app.loadStoredState()).plans[0].status).toBe('played');
  });
});

describe('deletePlan', () => {
  test('removes the plan and its checklist, and no other', async () => {
    const otherPlan = buildPlan();
    const otherItems = buildChecklist(otherPlan.id);
    const checklistItems = [...buildChecklist(plan.id), ...otherItems];
    const app = await setUpStore({ plans: [plan, otherPlan], checklistItems });
    await app.deletePlan(plan.id);
    expect(await app.loadStoredState()).toMatchObject({
      plans: [otherPlan],
      checklistItems: otherItems,
    });
  });

  test.each([
    ['journalEntries', buildJournalEntry()],
    ['focusSessions', buildFocusSession()],
    ['warmupRuns', buildWarmupRun()],
  ])('keeps and unlinks %s', async (name, record) => {
    const app = await setUpStore({ plans: [plan], [name]: [{ ...record, planId: plan.id }] });
    await app.deletePlan(plan.id);
    expect((await app.loadStoredState())[name]).toStrictEqual([record]);
  });

  test('unlinks the warm-up in progress', async () => {
    const app = await setUpStore({ plans: [plan] });
    app.startWarmup('quick', plan.id);
    await app.deletePlan(plan.id);
    expect(app.getState().activeWarmups.map(({ planId }) => planId)).toEqual([undefined]);
  });

  test('changes nothing when the write fails', async () => {
    const collections = { plans: [plan], warmupRuns: [buildWarmupRun({ planId: plan.id })] };
    const app = await setUpStore(collections);
    app.storage.rejectWrites();
    expect(await app.deletePlan(plan.id)).toBe(false);
    expect(app.getState()).toMatchObject(collections);
  });
});

test('toggleChecklistItem stores each of several concurrent toggles', async () => {
  const checklistItems = buildChecklist(plan.id, 1);
  const app = await setUpStore({ plans: [plan], checklistItems });
  await Promise.all(checklistItems.slice(0, 3).map(({ id }) => app.toggleChecklistItem(id)));
  const storedItems = (await app.loadStoredState()).checklistItems;
  expect(storedItems.map(({ done }) => done)).toEqual([false, true, true, false, false]);
});
