import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildJournalEntry, buildPlan } from '../../../test/builders';
import { press, pressInSheet, renderApp, typeText } from '../../../test/renderApp';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

async function openSettings(collections) {
  const app = await renderApp(collections);
  await press('Settings');
  return app;
}

async function deleteAllData(typedText = 'DELETE') {
  await press('Delete all data');
  await typeText(CONFIRMATION_LABEL, typedText);
  await pressInSheet('Delete everything');
}

describe.each([
  ['Haptics', { haptics: false, sound: true }],
  ['Sound', { haptics: true, sound: false }],
])('the %s switch', (name, expectedSettings) => {
  test('is on by default', async () => {
    await openSettings();
    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  test('stores only its own setting', async () => {
    const app = await openSettings();
    await press(name, 'switch');
    expect(app.getStoredRecords('settings')).toEqual([expectedSettings]);
  });

  test('stays off after a restart', async () => {
    const app = await openSettings();
    await press(name, 'switch');
    await app.restart();
    await press('Settings');
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  test('stays on when the write fails', async () => {
    const app = await openSettings();
    app.storage.rejectWrites();
    await press(name, 'switch');
    expect(screen.getByRole('switch', { name })).toBeChecked();
  });
});

test('plays a haptic when haptics are switched on, and none when they are switched off', async () => {
  const app = await openSettings();
  await press('Haptics', 'switch');
  await press('Haptics', 'switch');
  expect(app.playHaptic.mock.calls).toEqual([['medium']]);
});

test('says what the sound switch does on this platform', async () => {
  await openSettings();
  const subtitles = { ios: 'iOS has no tap sound', android: 'Tap sound on buttons' };
  expect(screen.getByText(subtitles[Platform.OS])).toBeOnTheScreen();
});

test.each(['How Floodlit works', 'How scores are worked out', 'About'])(
  'opens a screen from the row "%s"',
  async (name) => {
    await openSettings();
    await press(name);
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
  },
);

describe('delete-all', () => {
  test.each(['', 'DELET', 'DELETE ALL'])('is disabled for the text "%s"', async (typedText) => {
    await openSettings();
    await press('Delete all data');
    await typeText(CONFIRMATION_LABEL, typedText);
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test.each(['DELETE', 'delete', 'Delete '])('removes every key for "%s"', async (typedText) => {
    const app = await openSettings({ plans: [buildPlan()], journalEntries: [buildJournalEntry()] });
    await deleteAllData(typedText);
    expect([...app.storage.values.keys()]).toEqual([]);
  });

  test('returns to the empty Home', async () => {
    await openSettings({ plans: [buildPlan()] });
    await deleteAllData();
    expect(screen.getByRole('heading', { name: 'No match planned' })).toBeOnTheScreen();
  });

  test('resets the settings', async () => {
    await openSettings({ settings: [{ haptics: false, sound: false }] });
    await deleteAllData();
    await press('Settings');
    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  });

  test('deletes the cached backup files', async () => {
    const app = await openSettings();
    await deleteAllData();
    expect(app.fileTransfer.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  test('keeps the data and says so when storage fails', async () => {
    const app = await openSettings({ plans: [buildPlan()] });
    app.storage.rejectWrites();
    await deleteAllData();
    const name = 'Couldn’t delete your data. It’s all still here. Try again.';
    expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
    expect(app.getStoredRecords('plans')).toHaveLength(1);
  });
});
