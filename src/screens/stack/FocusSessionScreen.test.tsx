import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { advanceTime, moveClock, pressAndroidBack, suspendApp } from '../../../test/device';
import {
  CALM_SESSION_MS,
  finishBreathing,
  saveCalmRatings,
  startFocusSession,
} from '../../../test/focusSteps';
import { press, pressInSheet } from '../../../test/renderApp';

const MINUTE_MS = 60_000;
const SECOND_INHALE_MS = 21_000;

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('breathing', () => {
  test.each([
    [3000, 'Inhale', '4'],
    [8000, 'Hold', '3'],
    [11_000, 'Exhale', '6'],
  ])('shows at %i ms %s with %s seconds left', async (elapsedMs, label, secondsLeft) => {
    await startFocusSession();
    await advanceTime(elapsedMs);
    expectTexts('Breath 1 of 6', label, secondsLeft);
  });

  test('shows and announces the cue between cycles', async () => {
    await startFocusSession();
    await advanceTime(17_000);
    expectTexts('Say it', 'Scan before it arrives');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Your cue: Scan before it arrives',
    );
  });

  test('guides the first touch after the first cycle of First Actions', async () => {
    await startFocusSession({ modeName: 'First Actions' });
    await advanceTime(18_000);
    expectTexts('First touch', 'The ball comes to you. See your touch take it into space.');
  });

  test('plays one distinct haptic each for inhale, hold and exhale', async () => {
    const app = await startFocusSession();
    await advanceTime(SECOND_INHALE_MS);
    expect(app.playHaptic.mock.calls.flat()).toEqual(['heavy', 'light', 'warning', 'heavy']);
  });

  test('plays no haptic with haptics off', async () => {
    const app = await startFocusSession({
      collections: { settings: [{ haptics: false, sound: true }] },
    });
    await advanceTime(CALM_SESSION_MS);
    await saveCalmRatings(4, 7);
    expect(app.playHaptic).not.toHaveBeenCalled();
  });

  test('counts no time while paused', async () => {
    await startFocusSession();
    await advanceTime(5000);
    await press('Pause');
    await advanceTime(MINUTE_MS, MINUTE_MS);
    await press('Resume');
    expectTexts('Inhale', '2');
  });

  test('resumes the circle on the native driver for the rest of the step', async () => {
    await startFocusSession();
    await advanceTime(4500);
    await press('Pause');
    const timing = jest.spyOn(Animated, 'timing');
    await press('Resume');
    expect(timing).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({ toValue: 7000, duration: 2500, useNativeDriver: true }),
    );
    timing.mockRestore();
  });

  test('is paused in cycle 2 after a five-minute lock', async () => {
    const app = await startFocusSession();
    await advanceTime(SECOND_INHALE_MS);
    await suspendApp(5 * MINUTE_MS);
    await advanceTime(CALM_SESSION_MS, CALM_SESSION_MS);
    expectTexts('Paused', 'Breath 2 of 6');
    expect(app.getStoredRecords('focusSessions')).toEqual([]);
  });

  test.each([60, -60])('stays in its step when the clock moves by %i minutes', async (minutes) => {
    await startFocusSession();
    await advanceTime(SECOND_INHALE_MS);
    moveClock(minutes * MINUTE_MS);
    await advanceTime(1000);
    expectTexts('Inhale', 'Breath 2 of 6');
  });
});

describe('stopping', () => {
  test.each([
    ['Close', () => press('Close')],
    ['Android back', pressAndroidBack],
  ])('stores a stopped session with null ratings after %s is confirmed', async (_name, leave) => {
    const app = await startFocusSession();
    await advanceTime(SECOND_INHALE_MS);
    await leave();
    await pressInSheet('Stop session');
    expectTexts('No match planned');
    expect(app.getStoredRecords('focusSessions')).toMatchObject([
      { completed: false, cyclesDone: 1, calmBefore: null, calmAfter: null },
    ]);
  });

  test('continues from the same second after Cancel', async () => {
    await startFocusSession();
    await advanceTime(5000);
    await pressAndroidBack();
    await advanceTime(MINUTE_MS, MINUTE_MS);
    await pressInSheet('Cancel');
    expectTexts('Inhale', '2');
  });

  test('offers Retry when the stopped session cannot be stored', async () => {
    const app = await startFocusSession();
    app.storage.rejectWrites();
    await press('Close');
    await pressInSheet('Stop session');
    app.storage.acceptWrites();
    await press('Retry');
    expect(app.getStoredRecords('focusSessions')).toMatchObject([{ completed: false }]);
  });
});

describe('keep-awake', () => {
  test('is active while breathing', async () => {
    const app = await startFocusSession();
    expect(app.keepAwake.activeTags.size).toBe(1);
  });

  test('is released when the breathing ends', async () => {
    const app = await finishBreathing();
    expect(app.keepAwake.activeTags.size).toBe(0);
  });

  test.each([
    ['Close', () => press('Close')],
    ['Android back', pressAndroidBack],
  ])('is released after a stop by %s', async (_name, leave) => {
    const app = await startFocusSession();
    await leave();
    await pressInSheet('Stop session');
    expect(app.keepAwake.activeTags.size).toBe(0);
  });
});
