import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './device';
import { createFixedRandom } from './fakeServices';
import { press, renderApp } from './renderApp';

/** Longer than the flight at any power. */
export const FLIGHT_TIMEOUT_MS = 1200;

// The draws of one shot at the initial setup: top right, power 5, pressure 5, no read.
export const DRAWS = { scored: [0.5, 0.1], saved: [0.5, 0.9], missed: [0, 0.1] };

export async function openPenalty({ draws = DRAWS.scored, collections } = {}) {
  const app = await renderApp(collections, { random: createFixedRandom(draws) });
  await press('Penalty');
  return {
    ...app,
    getOutcomes: () => app.getStoredRecords('penaltyAttempts').map(({ outcome }) => outcome),
  };
}

/** Moves the slider named `label`, "Power" or "Pressure", as a drag does. */
export async function dragSlider(label, value) {
  const slider = screen.getByTestId(`slider-${label}`, { includeHiddenElements: true });
  await fireEvent(slider, 'valueChange', value);
}

/** Starts a shot and skips the breath. The ball is then in flight. */
export async function kickBall() {
  await press(/^Shoot( again)?$/);
  await press('Skip breath');
}

export async function takeShot() {
  await kickBall();
  await advanceTime(FLIGHT_TIMEOUT_MS);
}
