import { screen } from '@testing-library/react-native';
import { buildPlan } from '../../../test/builders';
import { pressAndroidBack, suspendApp } from '../../../test/device';
import { press, pressInSheet, renderApp } from '../../../test/renderApp';
import { advanceSeconds, startRoutine, stopRoutine } from '../../../test/warmupSteps';

const TWENTY_MINUTES_MS = 1_200_000;

const queryHeading = (name) => screen.queryByRole('heading', { name });

let app;

describe('after Quick activation has started', () => {
  beforeEach(async () => {
    app = await renderApp();
    await startRoutine();
  });

  test.each([
    ['completing', 'Ready to play', () => advanceSeconds(480)],
    ['stopping', 'Stopped early', stopRoutine],
    ['a long suspension', 'Finished while you were away', () => suspendApp(TWENTY_MINUTES_MS)],
    ['a late relaunch', 'Finished while you were away', () => app.restart(TWENTY_MINUTES_MS)],
  ])('%s shows "%s"', async (_scenario, title, endRun) => {
    await endRun();
    expect(queryHeading(title)).toBeOnTheScreen();
  });

  test('a run that finished in the background shows its end time', async () => {
    await suspendApp(TWENTY_MINUTES_MS);
    expect(screen.getByText('Today at 10:08. It still counts.')).toBeOnTheScreen();
  });

  test('a stopped run adds nothing to the routine count', async () => {
    await stopRoutine();
    expect(screen.getByLabelText('Routines: 0')).toBeOnTheScreen();
  });

  test('a summary that opened at launch stays closed after Done', async () => {
    await app.restart(TWENTY_MINUTES_MS);
    await press('Done');
    expect(screen.getByText('No match planned')).toBeOnTheScreen();
  });
});

describe('after a completed run', () => {
  beforeEach(async () => {
    app = await renderApp();
    await startRoutine();
    await advanceSeconds(480);
  });

  test.each(['Time: 8:00', 'Routines: 1'])('shows "%s"', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('shows the badge toast', () => {
    expect(screen.getByRole('alert', { name: 'Badge unlocked: Warmed Up' })).toBeOnTheScreen();
  });

  test('names the badge once while its toast is showing', () => {
    expect(screen.getAllByText('Warmed Up')).toHaveLength(1);
  });

  test('shows the badge card when the toast is dismissed', async () => {
    await advanceSeconds(10);
    expect(screen.getByText('Complete a warm-up')).toBeOnTheScreen();
  });

  test('Done returns to Home', async () => {
    await press('Done');
    expect(screen.getByText('No match planned')).toBeOnTheScreen();
  });

  test('Android back returns to the picker', async () => {
    await pressAndroidBack();
    expect(screen.getByRole('button', { name: 'Start Calm control' })).toBeOnTheScreen();
  });

  test('"Start a focus session" opens focus setup', async () => {
    await press('Start a focus session');
    expect(queryHeading(/^Focus/)).toBeOnTheScreen();
  });

  test('Back from focus setup returns to Home', async () => {
    await press('Start a focus session');
    await press('Back');
    expect(screen.getByText('No match planned')).toBeOnTheScreen();
  });
});

test('shows the time until the linked match', async () => {
  await renderApp({ plans: [buildPlan({ kickoffAt: '2027-01-16T10:18:00.000Z' })] });
  await startRoutine();
  await advanceSeconds(480);
  expect(screen.getByText('Northside Rovers · kickoff in 10 min')).toBeOnTheScreen();
});

describe('when the final write fails', () => {
  beforeEach(async () => {
    app = await renderApp();
    await startRoutine();
    app.storage.rejectWrites();
    await advanceSeconds(480);
  });

  test('shows the error toast', () => {
    expect(screen.getByRole('alert', { name: /^Couldn’t save/ })).toBeOnTheScreen();
  });

  test('keeps the result after a failed Retry', async () => {
    await press('Retry');
    expect(screen.getByLabelText('Time: 8:00')).toBeOnTheScreen();
  });

  test('Retry stores one run with its original end', async () => {
    await press('Retry');
    await advanceSeconds(60);
    app.storage.acceptWrites();
    await press('Retry');
    expect(app.getStoredRecords('warmupRuns')).toMatchObject([
      { endedAt: '2027-01-16T10:08:00.000Z' },
    ]);
  });

  test('asks before leaving on Android back', async () => {
    await pressAndroidBack();
    expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
  });

  test('lets the player leave and start another run', async () => {
    await press('Leave without saving');
    await pressInSheet('Leave');
    await startRoutine('Calm control');
    expect(queryHeading('Settle')).toBeOnTheScreen();
  });

  test('removes a discarded run from storage once writes succeed', async () => {
    await press('Leave without saving');
    await pressInSheet('Leave');
    app.storage.acceptWrites();
    await suspendApp(0);
    expect(app.getStoredRecords('activeWarmups')).toEqual([]);
  });
});
