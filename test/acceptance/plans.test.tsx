import { screen } from '@testing-library/react-native';
import { buildChecklist, buildJournalEntry, buildPlan } from '../builders';
import { advanceTime } from '../device';
import { openTab, press, pressInSheet, renderApp, typeText } from '../renderApp';

async function saveWithoutGoal() {
  const app = await renderApp();
  await press('New plan');
  await press('Save plan');
  return app;
}

async function saveWithGoal() {
  await saveWithoutGoal();
  await typeText('My goal', 'Win my first three duels');
  await press('Save plan');
}

describe('2. Plan save', () => {
  test('a missing goal shows an inline error and stores nothing', async () => {
    const app = await saveWithoutGoal();
    expect(screen.getByText('Add a goal for this match')).toBeOnTheScreen();
    expect(app.getStoredRecords('plans')).toEqual([]);
  });

  test('adding a goal lists the plan', async () => {
    await saveWithGoal();
    const name = '16 Jan, Saturday’s match, Today 15:00, 0/5 packed';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('the first saved plan shows the First Whistle toast', async () => {
    await saveWithGoal();
    expect(screen.getByRole('alert', { name: 'Badge unlocked: First Whistle' })).toBeOnTheScreen();
  });
});

describe('3. Checklist', () => {
  test('ticking three of the five default items shows 3/5 on Home', async () => {
    await saveWithGoal();
    await openTab('Home');
    await press('Open match plan');
    for (const itemText of ['Boots', 'Shin pads', 'Kit']) await press(itemText, 'checkbox');
    await press('Back');
    expect(screen.getByText('3/5')).toBeOnTheScreen();
  });
});

describe('11. Plan deletion', () => {
  test('the linked journal entry remains with no link', async () => {
    const plan = buildPlan({ kickoffAt: '2027-01-09T15:00:00.000Z', status: 'played' });
    const entry = buildJournalEntry();
    const app = await renderApp({
      plans: [plan],
      checklistItems: buildChecklist(plan.id),
      journalEntries: [{ ...entry, planId: plan.id }],
    });
    await openTab('Prepare');
    await press(/^9 Jan, Northside Rovers/);
    await press('Delete');
    await pressInSheet('Delete plan');
    await advanceTime(1000);
    expect(app.getStoredRecords('plans')).toEqual([]);
    expect(app.getStoredRecords('journalEntries')).toStrictEqual([entry]);
  });
});
