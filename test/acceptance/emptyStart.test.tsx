import { screen } from '@testing-library/react-native';
import { generateSeasons } from '../seasons';
import { TEST_NOW } from '../builders';
import { openTab, press, pressInSheet, renderApp, typeText } from '../renderApp';

async function renderAfterDeleteAll() {
  const app = await renderApp(generateSeasons({ seasonCount: 1, seed: 1, now: TEST_NOW }));
  await press('Settings');
  await press('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressInSheet('Delete everything');
  return app;
}

describe.each([
  ['1. Empty start', () => renderApp()],
  ['12. Delete all', renderAfterDeleteAll],
])('%s', (_title, launchApp) => {
  test('Home shows "No match planned"', async () => {
    await launchApp();
    expect(screen.getByRole('heading', { name: 'No match planned' })).toBeOnTheScreen();
  });

  test('Progress shows its empty state', async () => {
    await launchApp();
    await openTab('Progress');
    expect(screen.getByRole('heading', { name: 'Play and log to see progress' })).toBeOnTheScreen();
  });

  test('all seven badges are locked', async () => {
    await launchApp();
    await openTab('Badges');
    expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(7);
  });

  test('storage holds no key', async () => {
    const app = await launchApp();
    expect([...app.storage.values.keys()]).toEqual([]);
  });
});
