import { screen } from '@testing-library/react-native';
import { buildChecklist, buildJournalEntry, buildPlan } from '../../../test/builders';
import { moveClock } from '../../../test/device';
import { queryHeading } from '../../../test/editors';
import {
  getTab,
  openTab,
  pickDateTime,
  press,
  pressInSheet,
  renderApp,
  typeText,
} from '../../../test/renderApp';

const PAST_KICKOFF_ERROR = 'That time has passed. Pick a later kickoff';

async function openNewPlan(collections = {}) {
  const app = await renderApp(collections);
  await press('New plan');
  return app;
}

async function saveWithGoal() {
  await typeText('My goal', 'Talk all game');
  await press('Save plan');
}

describe('a new plan', () => {
  test('saves with a goal alone', async () => {
    const app = await openNewPlan();
    await saveWithGoal();
    expect(app.getStoredRecords('plans')).toStrictEqual([
      {
        id: expect.any(String),
        kickoffAt: '2027-01-16T15:00:00.000Z',
        goal: 'Talk all game',
        intensity: 3,
        focusCue: 'Scan before it arrives',
        improveArea: 'passing',
        status: 'saved',
        createdAt: '2027-01-16T10:00:00.000Z',
        updatedAt: '2027-01-16T10:00:00.000Z',
      },
    ]);
  });

  test('returns to the list after Save', async () => {
    await openNewPlan();
    await saveWithGoal();
    expect(getTab('Prepare')).toBeSelected();
  });

  test('stores every field, with text trimmed', async () => {
    const app = await openNewPlan();
    await typeText('Opponent', ' Mill Lane ');
    await press('Tomorrow', 'radio');
    await press('Kickoff time: 15:00');
    await pickDateTime(new Date('2027-01-01T10:30:45.000Z'));
    await press('Intensity 5', 'radio');
    await press('Defending', 'radio');
    await typeText('Focus cue', 'Head up');
    await typeText('Note', 'Meet at 9:30\n');
    await saveWithGoal();
    expect(app.getStoredRecords('plans')).toMatchObject([
      {
        label: 'Mill Lane',
        kickoffAt: '2027-01-17T10:30:00.000Z',
        intensity: 5,
        improveArea: 'defending',
        focusCue: 'Head up',
        note: 'Meet at 9:30',
      },
    ]);
  });

  test.each(['', ' \n '])('is blocked by an inline error when the goal is %j', async (goal) => {
    const app = await openNewPlan();
    await typeText('My goal', goal);
    await press('Save plan');
    expect(screen.getByText('Add a goal for this match')).toBeOnTheScreen();
    expect(app.getStoredRecords('plans')).toEqual([]);
  });

  test.each([
    ['Opponent', 60],
    ['My goal', 120],
    ['Focus cue', 60],
    ['Note', 200],
    ['Item 1', 60],
  ])('shows the error of %s as it is typed past %i code points', async (label, limit) => {
    const error = `Keep this to ${limit} characters or fewer`;
    await openNewPlan();
    await typeText(label, '🥅'.repeat(limit));
    expect(screen.queryByText(error)).toBeNull();
    await typeText(label, '🥅'.repeat(limit + 1));
    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(screen.getByText(`${limit + 1}/${limit}`)).toBeOnTheScreen();
  });

  test('accepts a kickoff in the current minute', async () => {
    const app = await openNewPlan();
    moveClock(5 * 3_600_000 + 59_000);
    await saveWithGoal();
    expect(app.getStoredRecords('plans')).toHaveLength(1);
  });

  test('rejects a kickoff that has passed while the editor was open', async () => {
    await openNewPlan();
    moveClock(5 * 3_600_000 + 60_000);
    await saveWithGoal();
    expect(screen.getByText(PAST_KICKOFF_ERROR)).toBeOnTheScreen();
  });

  test('has no Delete', async () => {
    await openNewPlan();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('takes the last improvement note as the goal', async () => {
    await openNewPlan({
      journalEntries: [
        buildJournalEntry({ matchDate: '2027-01-09', improve: 'Track my runner' }),
        buildJournalEntry({ matchDate: '2027-01-13', improve: '' }),
        buildJournalEntry({ matchDate: '2027-01-02', improve: 'Older note' }),
      ],
    });
    await press('Use my last note as the goal');
    expect(screen.getByLabelText('My goal')).toHaveDisplayValue('Track my runner');
  });

  test('takes an over-long note in full and shows the error', async () => {
    await openNewPlan({ journalEntries: [buildJournalEntry({ improve: 'a'.repeat(300) })] });
    await press('Use my last note as the goal');
    expect(screen.getByLabelText('My goal')).toHaveDisplayValue('a'.repeat(300));
    expect(screen.getByText('Keep this to 120 characters or fewer')).toBeOnTheScreen();
  });
});

describe('a stored plan', () => {
  const plan = buildPlan({ note: 'Pitch 2' });
  const checklistItems = buildChecklist(plan.id, 3);

  async function openStoredPlan(actionName) {
    const app = await renderApp({ plans: [plan], checklistItems });
    await openTab('Prepare');
    await press(/Northside Rovers/);
    await press(actionName);
    return app;
  }

  test('returns to the match screen after Save', async () => {
    await openStoredPlan('Edit plan');
    await saveWithGoal();
    expect(queryHeading('Match plan')).toBeOnTheScreen();
    expect(screen.getByText('Talk all game')).toBeOnTheScreen();
  });

  test('keeps every value that was not edited', async () => {
    const app = await openStoredPlan('Edit plan');
    await press('Save plan');
    expect(app.getStoredRecords('plans')).toEqual([
      { ...plan, updatedAt: '2027-01-16T10:00:00.000Z' },
    ]);
    expect(app.getStoredRecords('checklistItems')).toEqual(checklistItems);
  });

  test('drops a cleared note', async () => {
    const app = await openStoredPlan('Edit plan');
    await typeText('Note', ' ');
    await press('Save plan');
    expect(app.getStoredRecords('plans')[0]).not.toHaveProperty('note');
  });

  test('accepts a past kickoff', async () => {
    const app = await openStoredPlan('Edit plan');
    await press('Kickoff date: Sat 16 Jan');
    await pickDateTime(new Date('2027-01-09T00:00:00.000Z'));
    await press('Save plan');
    expect(app.getStoredRecords('plans')).toMatchObject([
      { kickoffAt: '2027-01-09T15:00:00.000Z', status: 'played' },
    ]);
  });

  test('is kept when the deletion is cancelled', async () => {
    const app = await openStoredPlan('Edit plan');
    await press('Delete');
    await pressInSheet('Cancel');
    expect(app.getStoredRecords('plans')).toEqual([plan]);
  });

  test('is deleted after confirmation, even with unsaved changes', async () => {
    const app = await openStoredPlan('Edit plan');
    await typeText('My goal', 'Unsaved');
    await press('Delete');
    await pressInSheet('Delete plan');
    expect(app.getStoredRecords('plans')).toEqual([]);
    expect(getTab('Prepare')).toBeSelected();
  });

  test('is duplicated onto the next week', async () => {
    const app = await openStoredPlan('Duplicate');
    await press('Save plan');
    expect(app.getStoredRecords('plans')).toMatchObject([
      plan,
      { label: plan.label, goal: plan.goal, kickoffAt: '2027-01-23T15:00:00.000Z' },
    ]);
  });

  test('keeps its ticks, and its duplicate has none', async () => {
    const app = await openStoredPlan('Duplicate');
    await press('Save plan');
    expect(app.getStoredRecords('checklistItems')).toMatchObject([
      ...checklistItems,
      ...checklistItems.map(({ text }) => ({ text, done: false })),
    ]);
  });
});
