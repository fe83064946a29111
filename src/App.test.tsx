import { screen } from '@testing-library/react-native';
import { buildPlan } from '../test/builders';
import { advanceTime, pressAndroidBack, suspendApp } from '../test/device';
import { press, renderApp } from '../test/renderApp';

const HOUR_MS = 3_600_000;

test('unlocks at launch a badge that the stored records earn', async () => {
  await renderApp({ plans: [buildPlan()] });
  expect(screen.getByRole('alert', { name: 'Badge unlocked: First Whistle' })).toBeOnTheScreen();
});

test('dismisses a badge toast after four seconds', async () => {
  await renderApp({ plans: [buildPlan()] });
  await advanceTime(4000);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('stores a plan as played on return to the foreground three hours after kickoff', async () => {
  const app = await renderApp({ plans: [buildPlan()] });
  await suspendApp(8 * HOUR_MS);
  expect(app.getStoredRecords('plans')[0].status).toBe('played');
});

test('returns from a stack screen to the tabs on Android back', async () => {
  await renderApp();
  await press('Settings');
  await pressAndroidBack();
  expect(screen.getByText('No match planned')).toBeOnTheScreen();
});
