import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Dimensions } from 'react-native';
import { advanceTime, pressAndroidBack, suspendApp } from '../../../test/device';
import { press, pressInSheet, renderApp } from '../../../test/renderApp';
import {
  advanceSeconds,
  getTotalTimeLeft,
  startRoutine,
  stopRoutine,
} from '../../../test/warmupSteps';
import * as controlsModule from '../../components/warmup/WarmupControls';
import * as ringModule from '../../components/ui/ProgressRing';

const getTimerName = () => screen.getByRole('timer').props['aria-label'];

afterEach(() => jest.restoreAllMocks());

describe('during the lead-in', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await press('Warm-up');
    await press('Start Quick activation');
  });

  test('counts down from five seconds', async () => {
    await advanceSeconds(2);
    expect(getTimerName()).toBe('Starting in 3 seconds');
  });

  test('starts the routine with all of its time after five seconds', async () => {
    await advanceSeconds(5);
    expect(getTimerName()).toBe('2 minutes left in this phase');
  });

  test('Cancel returns to the picker', async () => {
    await press('Cancel');
    expect(screen.getByRole('button', { name: 'Start Quick activation' })).toBeOnTheScreen();
  });

  test('Cancel stores nothing', async () => {
    await press('Cancel');
    expect([
      ...app.getStoredRecords('activeWarmups'),
      ...app.getStoredRecords('warmupRuns'),
    ]).toEqual([]);
  });
});

describe('while running', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await startRoutine();
    app.playHaptic.mockClear();
  });

  test.each([
    'Open hips',
    'Knee up and out, knee up and in, then leg swings.',
    '1:22',
    'Lunge and squat',
    '5:52 left',
  ])('shows "%s" after 128 seconds', async (text) => {
    await advanceSeconds(128);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('counts no time while paused', async () => {
    await advanceSeconds(10);
    await press('Pause');
    await advanceSeconds(60);
    await press('Resume');
    await advanceSeconds(5);
    expect(getTotalTimeLeft()).toBe('7:45');
  });

  test('skips to the start of the next phase', async () => {
    await advanceSeconds(10);
    await press('Skip phase');
    expect(getTotalTimeLeft()).toBe('6:00');
  });

  test('disables Skip in the final phase', async () => {
    await advanceSeconds(390);
    expect(screen.getByRole('button', { name: 'Skip phase' })).toBeDisabled();
  });

  test('pauses at once when the write fails', async () => {
    app.storage.rejectWrites();
    await press('Pause');
    await advanceSeconds(30);
    expect(getTimerName()).toBe('Paused, 2 minutes left in this phase');
  });

  test('skips at once while the write is pending', async () => {
    app.storage.setItem = () => new Promise(() => undefined);
    await press('Skip phase');
    expect(getTotalTimeLeft()).toBe('6:00');
  });

  test('plays one haptic at each phase change and one at the end', async () => {
    await advanceSeconds(480);
    expect(app.playHaptic.mock.calls.flat()).toEqual([
      'heavy',
      'heavy',
      'heavy',
      'heavy',
      'success',
    ]);
  });

  test('flashes the screen at a phase change', async () => {
    await press('Skip phase');
    expect(screen.getByTestId('phase-flash', { includeHiddenElements: true })).toHaveStyle({
      opacity: 0.6,
    });
  });

  test('announces a phase change', async () => {
    await advanceSeconds(120);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Open hips, 1 minute 30 seconds. Knee up and out, knee up and in, then leg swings.',
    );
  });

  test.each([
    [30, []],
    [320, ['heavy']],
    [1200, ['success']],
  ])('after %i seconds in the background plays the haptics %j', async (seconds, patterns) => {
    await suspendApp(seconds * 1000);
    expect(app.playHaptic.mock.calls.flat()).toEqual(patterns);
  });

  test('asks before stopping on Android back', async () => {
    await pressAndroidBack();
    expect(screen.getByRole('heading', { name: 'Stop this warm-up?' })).toBeOnTheScreen();
  });

  test('loses no time to Android back in phase 3 followed by Cancel', async () => {
    await advanceSeconds(220);
    await pressAndroidBack();
    await advanceSeconds(10);
    await pressInSheet('Cancel');
    await advanceSeconds(10);
    expect(getTotalTimeLeft()).toBe('4:00');
  });

  test('renders the ring once a second', async () => {
    const ringSpy = jest.spyOn(ringModule, 'ProgressRing');
    await advanceTime(15_000, 100);
    expect(ringSpy).toHaveBeenCalledTimes(15);
  });

  test('does not render the controls on a tick', async () => {
    const controlsSpy = jest.spyOn(controlsModule, 'WarmupControls');
    await advanceTime(15_000);
    expect(controlsSpy).not.toHaveBeenCalled();
  });

  test('keeps the screen awake', () => {
    expect(app.keepAwake.activeTags.size).toBe(1);
  });

  test.each([
    ['completing', () => advanceSeconds(480)],
    ['finishing in the background', () => suspendApp(1_200_000)],
    ['Stop', stopRoutine],
    ['Android back', () => pressAndroidBack().then(() => pressInSheet('Stop warm-up'))],
    ['unmounting', () => screen.unmount()],
  ])('releases keep-awake after %s', async (_route, leaveTimer) => {
    await leaveTimer();
    expect(app.keepAwake.activeTags.size).toBe(0);
  });
});

test('plays no haptic with haptics off', async () => {
  const app = await renderApp({ settings: [{ haptics: false, sound: true }] });
  await startRoutine();
  await press('Skip phase');
  await advanceSeconds(360);
  expect(app.playHaptic).not.toHaveBeenCalled();
});

test.each([
  [{ width: 390, height: 844, fontScale: 1 }, 1],
  [{ width: 390, height: 844, fontScale: 2 }, 0],
  [{ width: 320, height: 568, fontScale: 1 }, 0],
])('in the window %j shows %i movement scenes', async (window, sceneCount) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...window, scale: 2 });
  await renderApp();
  await startRoutine();
  expect(screen.queryAllByTestId('movement-scene', { includeHiddenElements: true })).toHaveLength(
    sceneCount,
  );
});

test.each([
  [false, 1],
  [true, 0],
])('with Reduce Motion %s starts %i figure animations', async (isMotionReduced, animationCount) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isMotionReduced);
  const timingSpy = jest.spyOn(Animated, 'timing');
  await renderApp();
  await startRoutine();
  expect(timingSpy.mock.calls.filter(([, { duration }]) => duration >= 120_000)).toHaveLength(
    animationCount,
  );
});
