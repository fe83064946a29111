import { screen } from '@testing-library/react-native';
import { advanceTime } from './device';
import { press, pressInSheet } from './renderApp';

/** From Home, starts `routineName` and ends its lead-in. No time passes. */
export async function startRoutine(routineName = 'Quick activation') {
  await press('Warm-up');
  await press(`Start ${routineName}`);
  await press('Start now');
}

/** Runs the timer in the foreground, rendering once a minute. */
export async function advanceSeconds(seconds) {
  await advanceTime(seconds * 1000, 60_000);
}

export async function stopRoutine() {
  await press('Stop');
  await pressInSheet('Stop warm-up');
}

/** The total time left as the header shows it, such as "8:00". */
export function getTotalTimeLeft() {
  return screen.getByText(/^\d+:\d\d left$/).props.children.replace(' left', '');
}
