import { screen } from '@testing-library/react-native';
import { buildJournalEntry, buildList, buildPlan } from '../../../test/builders';
import { fillEntry, openNewEntry } from '../../../test/editors';
import { press, pressInSheet, renderApp, typeText } from '../../../test/renderApp';

const DAY_MS = 86_400_000;

const plan = buildPlan({ kickoffAt: '2027-01-15T19:00:00.000Z', status: 'played' });

async function openChooser(collections) {
  const app = await renderApp(collections);
  await openNewEntry();
  await press('Match plan: Link a plan');
  return app;
}

const buildWeeklyPlans = (count) =>
  buildList(count, (index) =>
    buildPlan({
      label: `Team ${index}`,
      kickoffAt: new Date(Date.parse(plan.kickoffAt) - index * 7 * DAY_MS).toISOString(),
      status: 'played',
    }),
  );

test('links a plan and takes its date', async () => {
  const app = await openChooser({ plans: [plan] });
  await pressInSheet('Northside Rovers, Yesterday 19:00');
  await fillEntry();
  await press('Save entry');
  expect(app.getStoredRecords('journalEntries')).toMatchObject([
    { planId: plan.id, matchDate: '2027-01-15' },
  ]);
});

test('omits a plan of a later day and a plan that has an entry', async () => {
  const futurePlan = buildPlan({ kickoffAt: '2027-01-17T00:00:00.000Z' });
  await openChooser({
    plans: [plan, futurePlan],
    journalEntries: [buildJournalEntry({ planId: plan.id })],
  });
  expect(screen.getByText(/^No plan is waiting for a reflection/)).toBeOnTheScreen();
});

test('shows the nearest eight of 450 plans', async () => {
  await openChooser({ plans: buildWeeklyPlans(450) });
  const titles = screen.getAllByText(/^Team \d+$/).map(({ props }) => props.children);
  expect(titles).toEqual(buildList(8, (index) => `Team ${index}`));
});

test('finds the oldest of 450 plans by its opponent', async () => {
  await openChooser({ plans: buildWeeklyPlans(450) });
  await typeText('Search opponents', 'team 449');
  expect(screen.getByRole('button', { name: /^Team 449,/ })).toBeOnTheScreen();
});
