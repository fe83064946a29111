import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildChecklist,
  buildJournalEntry,
  buildList,
  buildPenaltyAttempt,
  buildPlan,
} from '../../../test/builders';
import { openTab, press, pressInSheet, renderApp } from '../../../test/renderApp';

const ROW_NAME_PATTERN = /^\d+ [A-Z][a-z]{2}, /;

async function openPrepare(collections = {}) {
  const app = await renderApp(collections);
  await openTab('Prepare');
  return app;
}

function getRowNames() {
  const rows = screen.queryAllByRole('button', { name: ROW_NAME_PATTERN });
  return rows.map(({ props }) => props.accessibilityLabel);
}

async function requestDelete() {
  const row = screen.getByRole('button', { name: ROW_NAME_PATTERN });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test.each([
  ['Plan a match', 'New plan'],
  ['New plan', 'New plan'],
  ['Warm-up, 3 routines', 'Warm-up'],
  ['Focus, 3 modes', 'Focus'],
  ['Penalty, Rehearse', 'Penalty prep'],
])('"%s" opens the screen "%s"', async (buttonName, heading) => {
  await openPrepare();
  await press(buttonName);
  expect(screen.queryByRole('heading', { name: 'Prepare' })).toBeNull();
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('shows penalty readiness on its tile', async () => {
  await openPrepare({ penaltyAttempts: [buildPenaltyAttempt()] });
  expect(screen.getByRole('button', { name: 'Penalty, Readiness 85' })).toBeOnTheScreen();
});

test('lists upcoming plans, then past plans, each with its tag', async () => {
  await openPrepare({
    plans: [
      buildPlan({ id: 'rated', label: 'Harbour Town', kickoffAt: '2027-01-09T15:00:00.000Z' }),
      buildPlan({ id: 'next', label: undefined, kickoffAt: '2027-01-17T11:00:00.000Z' }),
      buildPlan({ label: 'Five-a-side', kickoffAt: '2027-01-13T19:00:00.000Z' }),
      buildPlan({ label: 'Mill Lane', kickoffAt: '2027-01-16T09:30:00.000Z' }),
    ],
    checklistItems: buildChecklist('next', 3),
    journalEntries: [buildJournalEntry({ planId: 'rated', rating: 8 })],
  });
  expect(getRowNames()).toEqual([
    '16 Jan, Mill Lane, Today 09:30, Under way',
    '17 Jan, Sunday’s match, Tomorrow 11:00, 3/5 packed',
    '13 Jan, Five-a-side, Wed 19:00, Reflect',
    '9 Jan, Harbour Town, Sat 15:00, Rated 8',
  ]);
});

test('mounts only the first rows of 450 plans', async () => {
  await openPrepare({ plans: buildList(450, () => buildPlan()) });
  expect(getRowNames()).toHaveLength(9);
});

test('opens the match from its row', async () => {
  await openPrepare({ plans: [buildPlan()] });
  await press(ROW_NAME_PATTERN);
  expect(screen.getByRole('heading', { name: 'Match plan' })).toBeOnTheScreen();
});

describe('deleting a plan', () => {
  test('hides the covered Delete button from screen readers', async () => {
    await openPrepare({ plans: [buildPlan()] });
    expect(screen.queryByRole('button', { name: 'Delete Northside Rovers' })).toBeNull();
  });

  test('asks first when the button behind the row is pressed', async () => {
    await openPrepare({ plans: [buildPlan()] });
    const query = { name: 'Delete Northside Rovers', includeHiddenElements: true };
    await fireEvent.press(screen.getByRole('button', query));
    expect(screen.getByRole('heading', { name: 'Delete this plan?' })).toBeOnTheScreen();
  });

  test('removes it once confirmed', async () => {
    const app = await openPrepare({ plans: [buildPlan()] });
    await requestDelete();
    await pressInSheet('Delete plan');
    expect(app.getStoredRecords('plans')).toEqual([]);
    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });

  test('keeps it when cancelled', async () => {
    await openPrepare({ plans: [buildPlan()] });
    await requestDelete();
    await pressInSheet('Cancel');
    expect(getRowNames()).toHaveLength(1);
  });

  test('keeps it and shows the error when the write fails', async () => {
    const app = await openPrepare({ plans: [buildPlan()] });
    app.storage.rejectWrites();
    await requestDelete();
    await pressInSheet('Delete plan');
    expect(getRowNames()).toHaveLength(1);
    expect(screen.getByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
  });
});
