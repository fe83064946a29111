import { screen } from '@testing-library/react-native';
import { buildChecklist, buildList, buildPlan } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';

async function openPlanWithGoal(collections = {}) {
  const app = await renderApp(collections);
  await press('New plan');
  await typeText('My goal', 'Talk all game');
  return app;
}

function buildPlanWithKit(texts) {
  const plan = buildPlan();
  const checklistItems = texts.map((text, order) => ({
    id: `kit-${order}`,
    planId: plan.id,
    text,
    done: true,
    order,
  }));
  return { plans: [plan], checklistItems };
}

function getItemTexts() {
  return screen.getAllByLabelText(/^Item \d+$/).map(({ props }) => props.value);
}

test('starts with the five default items', async () => {
  await openPlanWithGoal(buildPlanWithKit(['Gloves']));
  expect(getItemTexts()).toEqual(['Boots', 'Shin pads', 'Kit', 'Water', 'ID card']);
});

test('stores edited, added, removed and ticked items in order', async () => {
  const app = await openPlanWithGoal();
  await typeText('Item 3', 'Away kit');
  await press('Water', 'checkbox');
  await press('Remove Shin pads');
  await press('Add item');
  await typeText('Item 5', ' Tape ');
  await press('Save plan');
  expect(app.getStoredRecords('checklistItems')).toMatchObject([
    { text: 'Boots', done: false, order: 0 },
    { text: 'Away kit', done: false, order: 1 },
    { text: 'Water', done: true, order: 2 },
    { text: 'ID card', done: false, order: 3 },
    { text: 'Tape', done: false, order: 4 },
  ]);
});

test('blocks Save while an item is blank', async () => {
  const app = await openPlanWithGoal();
  await press('Add item');
  await press('Save plan');
  expect(screen.getByText('Name this item or remove it')).toBeOnTheScreen();
  expect(app.getStoredRecords('plans')).toEqual([]);
});

test('clears the error of a removed item', async () => {
  await openPlanWithGoal();
  await typeText('Item 2', '');
  await press('Remove empty item 2');
  expect(screen.queryByText('Name this item or remove it')).toBeNull();
});

test('saves a plan with no items', async () => {
  const app = await openPlanWithGoal();
  for (const text of getItemTexts()) await press(`Remove ${text}`);
  await press('Save plan');
  expect(app.getStoredRecords('plans')).toHaveLength(1);
  expect(app.getStoredRecords('checklistItems')).toEqual([]);
});

test('takes the last kit list with its ticks cleared', async () => {
  await openPlanWithGoal(buildPlanWithKit(['Gloves', 'Towel']));
  await press('Use my last kit list');
  expect(getItemTexts()).toEqual(['Gloves', 'Towel']);
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('does not offer a last kit list that equals the default', async () => {
  const plan = buildPlan();
  await openPlanWithGoal({ plans: [plan], checklistItems: buildChecklist(plan.id) });
  expect(screen.queryByRole('button', { name: 'Use my last kit list' })).toBeNull();
});

test('offers no Add item after the twentieth item', async () => {
  await openPlanWithGoal(buildPlanWithKit(buildList(19, (index) => `Cone ${index}`)));
  await press('Use my last kit list');
  await press('Add item');
  expect(screen.getByText('20 of 20 items')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
});
