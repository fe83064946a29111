import { screen } from '@testing-library/react-native';
import { buildWarmupRun } from '../builders';
import { suspendApp } from '../device';
import { openTab, press, renderApp } from '../renderApp';
import { advanceSeconds, getTotalTimeLeft, startRoutine, stopRoutine } from '../warmupSteps';

describe('4. Warm-up completion', () => {
  async function completeQuickRoutine() {
    const app = await renderApp();
    await startRoutine('Quick activation');
    await advanceSeconds(480);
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
    await renderApp();
    await startRoutine('Power warm-up');
    await advanceSeconds(300);
    expect(getTotalTimeLeft()).toBe('10:00');
    await suspendApp(120_000);
    expect(getTotalTimeLeft()).toBe('8:00');
  });
});

describe('6. Stopped run', () => {
  test('the routine count in Progress is unchanged', async () => {
    const app = await renderApp({ warmupRuns: [buildWarmupRun()] });
    await startRoutine('Quick activation');
    await advanceSeconds(180);
    await stopRoutine();
    await press('Done');
    await openTab('Progress');
    expect(app.getStoredRecords('warmupRuns').map(({ completed }) => completed)).toEqual([
      true,
      false,
    ]);
    expect(screen.getByLabelText('Routines done: 1, 8 minutes')).toBeOnTheScreen();
  });
});
