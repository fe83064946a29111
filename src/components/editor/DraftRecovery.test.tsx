import { screen } from '@testing-library/react-native';
import { buildChecklist, buildJournalEntry, buildPlan } from '../../../test/builders';
import { advanceTime, pressAndroidBack, setAppState, suspendApp } from '../../../test/device';
import { fillEntry, openNewEntry, queryHeading } from '../../../test/editors';
import { openTab, press, pressInSheet, renderApp, typeText } from '../../../test/renderApp';

function buildEntryDraft(id, overrides = {}) {
  const { matchDate, rating, position, mood, improve } = buildJournalEntry();
  const values = {
    matchDate,
    rating,
    position,
    mood,
    improve,
    wentWell: 'Draft text',
    ...overrides,
  };
  return { id, editor: 'journal', values, updatedAt: '2027-01-15T20:00:00.000Z' };
}

async function restartDuringPlanEdit(goal = 'Talk all game') {
  const app = await renderApp();
  await press('New plan');
  await typeText('My goal', goal);
  await typeText('Item 1', 'Spare boots');
  await setAppState('background');
  await app.restart();
  return app;
}

test('offers the text back after the process is terminated in the background', async () => {
  await restartDuringPlanEdit();
  expect(queryHeading('Finish your plan?')).toBeOnTheScreen();
  expect(screen.getByText('Talk all game')).toBeOnTheScreen();
});

test('restores the fields of a plan', async () => {
  await restartDuringPlanEdit();
  await pressInSheet('Keep editing');
  expect(screen.getByLabelText('My goal')).toHaveDisplayValue('Talk all game');
  expect(screen.getByLabelText('Item 1')).toHaveDisplayValue('Spare boots');
});

test('opens the pending draft of a match on Reflect', async () => {
  const plan = buildPlan({ kickoffAt: '2027-01-15T15:00:00.000Z', status: 'played' });
  await renderApp({ plans: [plan], editorDrafts: [buildEntryDraft('draft', { planId: plan.id })] });
  await pressInSheet('Close sheet');
  await press('Reflect');
  expect(screen.getByLabelText('What went well')).toHaveDisplayValue('Draft text');
});

test('keeps a tick that was stored after the draft', async () => {
  const plan = buildPlan();
  const checklistItems = buildChecklist(plan.id, 1);
  const checklist = checklistItems.map(({ id, text }) => ({ id, text, done: false }));
  const draft = { id: plan.id, editor: 'plan', values: { checklist }, updatedAt: plan.updatedAt };
  await renderApp({ plans: [plan], checklistItems, editorDrafts: [draft] });
  await pressInSheet('Keep editing');
  expect(screen.getByRole('checkbox', { name: 'Boots' })).toBeChecked();
});

test('restores over-long text in full, with its error', async () => {
  await restartDuringPlanEdit('a'.repeat(150));
  await pressInSheet('Keep editing');
  expect(screen.getByLabelText('My goal')).toHaveDisplayValue('a'.repeat(150));
  expect(screen.getByText('Keep this to 120 characters or fewer')).toBeOnTheScreen();
});

test('restores a partly filled entry without selecting a rating', async () => {
  const app = await renderApp();
  await openNewEntry();
  await typeText('What needs improvement', 'Track my runner');
  await setAppState('inactive');
  await app.restart();
  await pressInSheet('Keep editing');
  expect(screen.getByLabelText('What needs improvement')).toHaveDisplayValue('Track my runner');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('deletes the draft when the restored form is saved', async () => {
  const app = await restartDuringPlanEdit();
  await pressInSheet('Keep editing');
  await press('Save plan');
  expect(app.getStoredRecords('plans')).toMatchObject([{ goal: 'Talk all game' }]);
  expect(app.getStoredRecords('editorDrafts')).toEqual([]);
});

test('deletes the draft when the restored form is discarded', async () => {
  const app = await restartDuringPlanEdit();
  await pressInSheet('Keep editing');
  await press('Close');
  await pressInSheet('Discard');
  expect(app.getStoredRecords('editorDrafts')).toEqual([]);
});

test('deletes the draft when the offer is discarded', async () => {
  const app = await restartDuringPlanEdit();
  await pressInSheet('Discard');
  expect(app.getStoredRecords('editorDrafts')).toEqual([]);
});

test('offers the draft again at the next launch when the sheet is closed without a choice', async () => {
  const app = await restartDuringPlanEdit();
  await pressAndroidBack();
  await advanceTime(200);
  expect(queryHeading('Finish your plan?')).toBeNull();
  await app.restart();
  expect(screen.getByText('Talk all game')).toBeOnTheScreen();
});

test('stores no draft of an unchanged form', async () => {
  const app = await renderApp();
  await press('New plan');
  await setAppState('background');
  expect(app.getStoredRecords('editorDrafts')).toEqual([]);
});

test('deletes the draft when the changes are undone', async () => {
  const app = await renderApp();
  await press('New plan');
  await typeText('My goal', 'Talk all game');
  await suspendApp(1000);
  await typeText('My goal', '');
  expect(app.getStoredRecords('editorDrafts')).toEqual([]);
});

test('offers no draft after a return from the background and a save', async () => {
  const app = await renderApp();
  await openNewEntry();
  await fillEntry();
  await suspendApp(1000);
  await press('Save entry');
  await app.restart();
  expect(queryHeading('Finish your entry?')).toBeNull();
});

test('offers the older of two drafts after the newer is discarded', async () => {
  const editorDrafts = [
    buildEntryDraft('a', { wentWell: 'Older' }),
    buildEntryDraft('b', { wentWell: 'Newer' }),
  ];
  await renderApp({ editorDrafts });
  await pressInSheet('Discard');
  expect(screen.getByText('Older')).toBeOnTheScreen();
});

test('updates the stored entry that the draft belongs to', async () => {
  const entry = buildJournalEntry();
  const app = await renderApp({
    journalEntries: [entry],
    editorDrafts: [buildEntryDraft(entry.id)],
  });
  await pressInSheet('Keep editing');
  await press('Save entry');
  expect(app.getStoredRecords('journalEntries')).toMatchObject([
    { id: entry.id, wentWell: 'Draft text' },
  ]);
});

test('restores the draft when its entry is opened from the list', async () => {
  const entry = buildJournalEntry();
  await renderApp({ journalEntries: [entry], editorDrafts: [buildEntryDraft(entry.id)] });
  await pressInSheet('Close sheet');
  await openTab('Journal');
  await press(/^Rated 7/);
  expect(screen.getByLabelText('What went well')).toHaveDisplayValue('Draft text');
});

test('opens the draft of a deleted plan as a new plan', async () => {
  const { id, goal, updatedAt } = buildPlan();
  const app = await renderApp({
    editorDrafts: [{ id, editor: 'plan', values: { goal }, updatedAt }],
  });
  await pressInSheet('Keep editing');
  expect(queryHeading('New plan')).toBeOnTheScreen();
  await press('Save plan');
  expect(app.getStoredRecords('plans')).toMatchObject([{ id, goal }]);
});

test('saves the draft of an entry with no link when its plan has been deleted', async () => {
  const app = await renderApp({
    editorDrafts: [buildEntryDraft('entry', { planId: 'deleted-plan' })],
  });
  await pressInSheet('Keep editing');
  await press('Save entry');
  expect(app.getStoredRecords('journalEntries')[0]).not.toHaveProperty('planId');
});

test('replaces a draft value of the wrong type with the default', async () => {
  await renderApp({ editorDrafts: [buildEntryDraft('entry', { matchDate: 'never', improve: 7 })] });
  await pressInSheet('Keep editing');
  expect(screen.getByRole('button', { name: 'Match date: Today' })).toBeOnTheScreen();
  expect(screen.getByLabelText('What needs improvement')).toHaveDisplayValue('');
});
