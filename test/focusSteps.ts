import { advanceTime } from './device';
import { press, renderApp } from './renderApp';

/** The lead-in, six cycles and five cue steps of Calm. */
export const CALM_SESSION_MS = 102_000;

/** Launches the app and starts a focus session from Home. */
export async function startFocusSession({ modeName = 'Calm', collections } = {}) {
  const app = await renderApp(collections);
  await press('Focus');
  await press(modeName, 'radio');
  await press('Start');
  return app;
}

/** Launches the app and runs a Calm session until it asks for the ratings. */
export async function finishBreathing() {
  const app = await startFocusSession();
  await advanceTime(CALM_SESSION_MS, CALM_SESSION_MS);
  return app;
}

export async function saveCalmRatings(calmBefore, calmAfter) {
  await press(`Calm before ${calmBefore}`, 'radio');
  await press(`Calm now ${calmAfter}`, 'radio');
  await press('Save session');
}
