import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const appStateListeners = new Set();
const backListeners = new Set();

function subscribeListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function installDeviceFakes() {
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => subscribeListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => subscribeListener(backListeners, listener));
}

/** Runs timers for `milliseconds`, rendering after each step of at most `stepMs`. */
export async function advanceTime(milliseconds, stepMs = 1000) {
  for (let remainingMs = milliseconds; remainingMs > 0; remainingMs -= stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
  }
}

export async function setAppState(status) {
  AppState.currentState = status;
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

/** Moves the wall clock and runs no timer, as when the process is suspended. */
export function moveClock(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
}

export async function suspendApp(milliseconds) {
  await setAppState('background');
  moveClock(milliseconds);
  await setAppState('active');
}

/** As on Android, the top modal takes the event. Otherwise the newest listener that handles it. */
export async function pressAndroidBack() {
  const topModal = screen.container.queryAll(({ type }) => type === 'Modal').at(-1);
  await act(async () => {
    if (topModal) topModal.props.onRequestClose();
    else [...backListeners].reverse().some((listener) => listener());
  });
}
