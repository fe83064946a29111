import { screen } from '@testing-library/react-native';
import { buildWarmupRun } from '../builders';
import { advanceTime, suspendApp } from '../device';
import { openTab, press, pressInSheet, renderApp } from '../renderApp';

const MINUTE_MS = 60_000;

async function startRoutine(routineName, collections) {
  const app = await renderApp(collections);
  await press('Warm-up');
  await press(`Start ${routineName}`);
  await press('Start now');
  return app;
}

describe('4. Warm-up completion', () => {
  async function completeQuickRoutine() {
    const app = await startRoutine('Quick activation');
    await advanceTime(8 * MINUTE_MS, MINUTE_MS);
    return app;
  }

  test('one completed run is stored', async () => {
    const app = await completeQuickRoutine();
    expect(app.getStoredRecords('warmupRuns')).toEqual([
      {
        id: expect.any(String),
        routineId: 'quick',
        startedAt: '2027-01-16T10:00:00.000Z',
        endedAt: '2027-01-16T10:08:00.000Z',
        completed: true,
        secondsDone: 480,
      },
    ]);
  });

  test('the Warmed Up badge unlocks', async () => {
    const app = await completeQuickRoutine();
    expect(app.getStoredRecords('badgeUnlocks')).toEqual([
      { badgeId: 'warmedUp', unlockedAt: '2027-01-16T10:08:00.000Z' },
    ]);
  });
});

describe('5. Background accuracy', () => {
  test('two minutes in the background take 10:00 to 8:00', async () => {
    await startRoutine('Power warm-up');
    await advanceTime(5 * MINUTE_MS, MINUTE_MS);
    expect(screen.getByText('10:00 left')).toBeOnTheScreen();
    await suspendApp(2 * MINUTE_MS);
    expect(screen.getByText('8:00 left')).toBeOnTheScreen();
  });
});

describe('6. Stopped run', () => {
  test('the routine count in Progress is unchanged', async () => {
    const app = await startRoutine('Quick activation', { warmupRuns: [buildWarmupRun()] });
    await advanceTime(3 * MINUTE_MS, MINUTE_MS);
    await press('Stop');
    await pressInSheet('Stop warm-up');
    await press('Done');
    await openTab('Progress');
    expect(app.getStoredRecords('warmupRuns').map(({ completed }) => completed)).toEqual([
      true,
      false,
    ]);
    expect(screen.getByLabelText('Routines done: 1, 8 minutes')).toBeOnTheScreen();
  });
});
