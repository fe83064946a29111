import { screen } from '@testing-library/react-native';
import { moveClock, setAppState, suspendApp } from '../../../test/device';
import { press, pressInSheet, renderApp, typeText } from '../../../test/renderApp';
import {
  advanceSeconds,
  getTotalTimeLeft,
  startRoutine,
  stopRoutine,
} from '../../../test/warmupSteps';
import { getDocumentKey } from '../../storage/storageKeys';

const MINUTE_MS = 60_000;
const COMPLETED_QUICK_RUN = {
  id: expect.any(String),
  routineId: 'quick',
  startedAt: '2027-01-16T10:00:00.000Z',
  endedAt: '2027-01-16T10:08:00.000Z',
  completed: true,
  secondsDone: 480,
};

let app;
beforeEach(async () => {
  app = await renderApp();
});

async function restartAndResume(downtimeMs) {
  await app.restart(downtimeMs);
  await press('Resume warm-up');
}

describe('a Power warm-up with 10:00 left', () => {
  beforeEach(async () => {
    await startRoutine('Power warm-up');
    await advanceSeconds(300);
  });

  test('shows 8:00 after two minutes in the background', async () => {
    await suspendApp(2 * MINUTE_MS);
    expect(getTotalTimeLeft()).toBe('8:00');
  });

  test('shows 8:00 two minutes after the process was killed', async () => {
    await restartAndResume(2 * MINUTE_MS);
    expect(getTotalTimeLeft()).toBe('8:00');
  });

  test('shows 10:00 two minutes after the process was killed while paused', async () => {
    await press('Pause');
    await restartAndResume(2 * MINUTE_MS);
    expect(getTotalTimeLeft()).toBe('10:00');
  });

  test('stores a pause whose write failed when the app leaves the foreground', async () => {
    app.storage.rejectWrites();
    await press('Pause');
    app.storage.acceptWrites();
    await setAppState('inactive');
    await restartAndResume(2 * MINUTE_MS);
    expect(getTotalTimeLeft()).toBe('10:00');
  });

  test('keeps counting from 10:00 when the clock is set back', async () => {
    await suspendApp(-60 * MINUTE_MS);
    await advanceSeconds(10);
    expect(getTotalTimeLeft()).toBe('9:50');
  });

  test('loses at most the current second when the clock is set back in the foreground', async () => {
    moveClock(-60 * MINUTE_MS);
    await advanceSeconds(10);
    expect(getTotalTimeLeft()).toBe('9:51');
  });

  test('keeps counting from 10:00 when the clock is set back while the process is not running', async () => {
    await restartAndResume(-60 * MINUTE_MS);
    await advanceSeconds(10);
    expect(getTotalTimeLeft()).toBe('9:50');
  });
});

describe('a Quick activation', () => {
  beforeEach(() => startRoutine());

  test.each([
    ['run to its end', () => advanceSeconds(480)],
    ['locked for 20 minutes', () => suspendApp(20 * MINUTE_MS)],
    ['killed for 20 minutes', () => app.restart(20 * MINUTE_MS)],
    ['killed twice', () => app.restart(20 * MINUTE_MS).then(() => app.restart())],
    ['that ends while Home is open', () => app.restart().then(() => advanceSeconds(480))],
  ])('%s is stored once, ending at start + 480 s', async (_scenario, endRun) => {
    await endRun();
    expect(app.getStoredRecords('warmupRuns')).toEqual([COMPLETED_QUICK_RUN]);
  });

  test('that is stopped is stored as not completed', async () => {
    await advanceSeconds(100);
    await stopRoutine();
    expect(app.getStoredRecords('warmupRuns')).toMatchObject([
      { completed: false, secondsDone: 100 },
    ]);
  });

  test('is no longer active once it is stored', async () => {
    await advanceSeconds(480);
    expect(app.getStoredRecords('activeWarmups')).toEqual([]);
  });

  test('is not stored unless the active record is cleared with it', async () => {
    app.storage.rejectWrites(getDocumentKey('activeWarmups'));
    await advanceSeconds(480);
    await app.restart();
    expect(app.getStoredRecords('warmupRuns')).toEqual([]);
  });

  test('whose final write failed is stored at the next launch', async () => {
    app.storage.rejectWrites();
    await advanceSeconds(480);
    app.storage.acceptWrites();
    await app.restart(20 * MINUTE_MS);
    expect(app.getStoredRecords('warmupRuns')).toEqual([COMPLETED_QUICK_RUN]);
  });

  test('that was stopped stays stopped when the next launch stores it', async () => {
    await advanceSeconds(100);
    rejectNextRunWrite();
    await stopRoutine();
    await app.restart(20 * MINUTE_MS);
    expect(app.getStoredRecords('warmupRuns')).toMatchObject([
      { completed: false, secondsDone: 100 },
    ]);
  });

  test('that ends while an editor is open shows its summary after the editor closes', async () => {
    await app.restart();
    await press('New plan');
    await advanceSeconds(480);
    await press('Close');
    expect(screen.getByRole('heading', { name: 'Ready to play' })).toBeOnTheScreen();
  });

  test('is ended by delete-all', async () => {
    await app.restart();
    await press('Settings');
    await press('Delete all data');
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressInSheet('Delete everything');
    await advanceSeconds(600);
    expect([...app.storage.values.keys()]).toEqual([]);
  });
});

function rejectNextRunWrite() {
  const { setItem } = app.storage;
  app.storage.setItem = async (key, value) => {
    if (key !== getDocumentKey('warmupRuns')) return setItem(key, value);
    app.storage.setItem = setItem;
    throw new Error(`Injected write failure: key=${key}`);
  };
}
