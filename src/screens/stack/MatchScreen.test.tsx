import { screen } from '@testing-library/react-native';
import {
  buildChecklist,
  buildFocusSession,
  buildJournalEntry,
  buildPlan,
  buildWarmupRun,
} from '../../../test/builders';
import { advanceTime } from '../../../test/device';
import { openTab, press, pressInSheet, renderApp, typeText } from '../../../test/renderApp';

const plan = buildPlan({ intensity: 4, focusCue: 'Next ball', note: 'Meet at 13:45' });
const planId = plan.id;
const playedPlan = { ...plan, kickoffAt: '2027-01-09T15:00:00.000Z', status: 'played' };
const MORNING_INSTANT = '2027-01-16T09:00:00.000Z';

async function openMatch(collections = {}) {
  const app = await renderApp({
    plans: [plan],
    checklistItems: buildChecklist(planId, 2),
    ...collections,
  });
  await openTab('Prepare');
  await press(/Northside Rovers/);
  return app;
}

test('opens from the hero card on Home', async () => {
  await renderApp({ plans: [plan] });
  await press('Open match plan');
  expect(screen.getByText('Today 15:00 · In 5 h')).toBeOnTheScreen();
});

test('shows the goal, area, cue and note', async () => {
  await openMatch();
  expect(screen.getByText('Win my first three duels')).toBeOnTheScreen();
  expect(screen.getByText('First touch')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cue: Next ball')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note: Meet at 13:45')).toBeOnTheScreen();
});

describe('the kit list', () => {
  test('stores a tick at once', async () => {
    const app = await openMatch();
    await press('Water', 'checkbox');
    const tickedItems = app.getStoredRecords('checklistItems').filter(({ done }) => done);
    expect(tickedItems.map(({ text }) => text)).toEqual(['Boots', 'Shin pads', 'Water']);
  });

  test('shows a tick on Home', async () => {
    await openMatch();
    await press('Water', 'checkbox');
    await press('Back');
    await openTab('Home');
    expect(screen.getByText('3/5')).toBeOnTheScreen();
  });

  test('leaves the item unticked and shows the error when the write fails', async () => {
    const app = await openMatch();
    app.storage.rejectWrites();
    await press('Water', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Water' })).not.toBeChecked();
    expect(screen.getByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
  });

  test('says how to add kit when it is empty', async () => {
    await openMatch({ checklistItems: [] });
    expect(screen.getByText(/Edit the plan to add your kit/)).toBeOnTheScreen();
  });
});

describe('the steps', () => {
  test.each([
    ['Power warm-up Start by 14:35', {}],
    ['After the final whistle', {}],
    [
      'Done · calm 4 to 7',
      { focusSessions: [buildFocusSession({ planId, createdAt: MORNING_INSTANT })] },
    ],
    [
      'Done',
      {
        focusSessions: [
          buildFocusSession({
            planId,
            createdAt: MORNING_INSTANT,
            calmBefore: null,
            calmAfter: null,
          }),
        ],
      },
    ],
    ['Last done: Yesterday', { focusSessions: [buildFocusSession({ planId })] }],
    [
      'Done · Quick activation',
      { warmupRuns: [buildWarmupRun({ planId, startedAt: MORNING_INSTANT })] },
    ],
    ['Rated 7 · Good', { plans: [playedPlan], journalEntries: [buildJournalEntry({ planId })] }],
  ])('show the state "%s"', async (expectedText, collections) => {
    await openMatch(collections);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('start the suggested warm-up linked to the plan', async () => {
    const app = await openMatch();
    await press('Start warm-up');
    expect(app.getStoredRecords('activeWarmups')).toMatchObject([{ routineId: 'power', planId }]);
  });

  test('link another routine to the plan', async () => {
    const app = await openMatch();
    await press('Pick another warm-up');
    await press(/Calm control/);
    expect(app.getStoredRecords('activeWarmups')).toMatchObject([{ routineId: 'calm', planId }]);
  });

  test('open focus with the cue of the plan', async () => {
    await openMatch();
    await press('Start focus');
    expect(screen.getByDisplayValue(plan.focusCue)).toBeOnTheScreen();
  });

  test('offer Reflect once the screen has been open across kickoff', async () => {
    await openMatch({ plans: [{ ...plan, kickoffAt: '2027-01-16T10:01:00.000Z' }] });
    expect(screen.queryByRole('button', { name: 'Reflect' })).toBeNull();
    await advanceTime(60_000, 60_000);
    expect(screen.getByRole('button', { name: 'Reflect' })).toBeOnTheScreen();
  });

  test('offer no preparation for a played match', async () => {
    await openMatch({ plans: [playedPlan] });
    expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
  });

  test('open the entry of a reflected match', async () => {
    const entry = buildJournalEntry({ planId });
    await openMatch({ plans: [playedPlan], journalEntries: [entry] });
    await press('Open journal entry');
    expect(screen.getByDisplayValue(entry.wentWell)).toBeOnTheScreen();
  });
});

test('shows an edit after it is saved', async () => {
  await openMatch();
  await press('Edit plan');
  await typeText('My goal', 'Shoot early');
  await press('Save plan');
  expect(screen.getByText('Shoot early')).toBeOnTheScreen();
});

test('opens a duplicate in the editor', async () => {
  await openMatch();
  await press('Duplicate');
  expect(screen.getByRole('heading', { name: 'Duplicate plan' })).toBeOnTheScreen();
});

test('returns to the list when the plan is deleted', async () => {
  await openMatch();
  await press('Delete');
  await pressInSheet('Delete plan');
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Plan deleted' })).toBeOnTheScreen();
});

test('closes when the plan is deleted in the editor above it', async () => {
  await openMatch();
  await press('Edit plan');
  await press('Delete');
  await pressInSheet('Delete plan');
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
});
