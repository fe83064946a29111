import { screen } from '@testing-library/react-native';
import { buildPlan } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';
import { advanceSeconds, getTotalTimeLeft, startRoutine } from '../../../test/warmupSteps';

const getStartButtonNames = () =>
  screen.getAllByRole('button', { name: /^Start / }).map(({ props }) => props.accessibilityLabel);

async function openPickerDuringRun() {
  const app = await renderApp();
  await startRoutine();
  await app.restart(60_000);
  await press('Warm-up');
}

describe('with no plan', () => {
  beforeEach(async () => {
    await renderApp();
    await press('Warm-up');
  });

  test('shows the duration of each routine', () => {
    expect(screen.getAllByText(/ min · /).map(({ props }) => props.children)).toEqual([
      '8 min · 5 phases',
      '15 min · 7 phases',
      '10 min · 5 phases',
    ]);
  });

  test('lists a phase with its time', () => {
    expect(screen.getByLabelText('Open hips, 1 minute 30 seconds')).toHaveTextContent(
      'Open hips1:30',
    );
  });

  test('shows the safety note', () => {
    expect(screen.getByText('Stop if anything hurts')).toBeOnTheScreen();
  });

  test('suggests no routine', () => {
    expect(screen.queryByText(/^Suggested/)).toBeNull();
  });
});

test('lists first the routine that the next plan’s intensity suggests', async () => {
  const laterPlan = buildPlan({ intensity: 5, kickoffAt: '2027-01-23T15:00:00.000Z' });
  await renderApp({ plans: [laterPlan, buildPlan({ intensity: 2 })] });
  await press('Warm-up');
  expect(getStartButtonNames()).toEqual([
    'Start Calm control',
    'Start Quick activation',
    'Start Power warm-up',
  ]);
});

test('suggests for the next kickoff while an earlier match is under way', async () => {
  const planUnderWay = buildPlan({ label: 'Mill Lane', kickoffAt: '2027-01-16T09:00:00.000Z' });
  await renderApp({ plans: [planUnderWay, buildPlan()] });
  await press('Warm-up');
  expect(screen.getByText('Suggested for Northside Rovers')).toBeOnTheScreen();
});

test('names the plan behind the suggestion', async () => {
  await renderApp({ plans: [buildPlan()] });
  await press('Warm-up');
  expect(screen.getByText('Suggested for Northside Rovers')).toBeOnTheScreen();
});

test.each([
  ['2027-01-16T13:00:00.000Z', 'plan'],
  ['2027-01-16T13:01:00.000Z', undefined],
  ['2027-01-16T09:59:00.000Z', undefined],
])('a run started at 10:00 with kickoff at %s has planId %s', async (kickoffAt, planId) => {
  const app = await renderApp({ plans: [buildPlan({ id: 'plan', kickoffAt })] });
  await startRoutine();
  await advanceSeconds(480);
  expect(app.getStoredRecords('warmupRuns').map((run) => run.planId)).toEqual([planId]);
});

test('links a run started from a match, however distant its kickoff', async () => {
  const app = await renderApp({ plans: [buildPlan({ id: 'plan' })] });
  await press('Open match plan');
  await press('Start warm-up');
  await advanceSeconds(485);
  expect(app.getStoredRecords('warmupRuns').map((run) => run.planId)).toEqual(['plan']);
});

describe('while a run is in progress', () => {
  beforeEach(openPickerDuringRun);

  test('offers no routine that would replace it', () => {
    expect(screen.queryByRole('button', { name: /^Start / })).toBeNull();
  });

  test('resumes it', async () => {
    await press('Resume warm-up');
    expect(getTotalTimeLeft()).toBe('7:00');
  });

  test('opens the summary when it ends', async () => {
    await advanceSeconds(420);
    expect(screen.getByRole('heading', { name: 'Ready to play' })).toBeOnTheScreen();
  });
});
