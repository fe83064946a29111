import { screen } from '@testing-library/react-native';
import { buildJournalEntry } from '../../test/builders';
import { advanceTime } from '../../test/device';
import { getTab, openTab, press, renderApp } from '../../test/renderApp';

jest.mock('../screens/stack/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('Injected render failure');
  },
}));

jest.mock('../screens/tabs/ProgressScreen', () => ({
  ProgressScreen() {
    throw new Error('Injected render failure');
  },
}));

const journalEntries = [buildJournalEntry()];

async function openThrowingScreen() {
  const app = await renderApp({ journalEntries });
  await press('Settings');
  return app;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => console.error.mockRestore());

test('replaces a screen that throws with the recovery screen', async () => {
  await openThrowingScreen();
  expect(screen.getByRole('heading', { name: 'Play has stopped' })).toBeOnTheScreen();
});

test('returns to Home on Try again', async () => {
  await openThrowingScreen();
  await press('Try again');
  expect(getTab('Home')).toBeSelected();
});

test('leaves the stored data untouched', async () => {
  const app = await openThrowingScreen();
  await press('Try again');
  expect(app.getStoredRecords('journalEntries')).toEqual(journalEntries);
});

test('keeps Home open when a preloaded tab throws', async () => {
  await renderApp();
  await advanceTime(3000, 300);
  expect(screen.getByRole('heading', { name: 'No match planned' })).toBeOnTheScreen();
});

test('shows the recovery screen inside a tab that throws', async () => {
  await renderApp();
  await openTab('Progress');
  expect(screen.getByRole('heading', { name: 'Play has stopped' })).toBeOnTheScreen();
  expect(getTab('Progress')).toBeSelected();
});
