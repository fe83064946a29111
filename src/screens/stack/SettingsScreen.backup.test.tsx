import { screen } from '@testing-library/react-native';
import { buildJournalEntry } from '../../../test/builders';
import { buildBackup, buildPickedFile } from '../../../test/launchStore';
import { press, pressInSheet, renderApp } from '../../../test/renderApp';
import { serializeBackup } from '../../storage/backupFormat';

const entries = [buildJournalEntry(), buildJournalEntry(), buildJournalEntry()];
const backup = buildBackup({ journalEntries: entries });

async function openSettings() {
  const app = await renderApp({ journalEntries: entries.slice(0, 1) });
  await press('Settings');
  return app;
}

async function openPreview(pickedBackup = backup) {
  const app = await openSettings();
  app.fileTransfer.pickFile.mockResolvedValue(buildPickedFile(serializeBackup(pickedBackup, [])));
  await press('Restore');
  return app;
}

describe('Save a backup', () => {
  async function saveWithUnreadableJournal() {
    const app = await openSettings();
    app.storage.rejectReadsWhere((key) => key === 'floodlit:journalEntries');
    await press('Save a backup');
    return app;
  }

  test('shares one file with the stored records', async () => {
    const app = await openSettings();
    await press('Save a backup');
    const [[, text]] = app.fileTransfer.shareJsonFile.mock.calls;
    expect(JSON.parse(text).collections.journalEntries).toEqual([entries[0]]);
  });

  test('ignores a second tap while the share sheet is open', async () => {
    const app = await openSettings();
    app.fileTransfer.shareJsonFile.mockReturnValue(new Promise(() => undefined));
    await press('Save a backup');
    await press('Save a backup');
    expect(app.fileTransfer.shareJsonFile).toHaveBeenCalledTimes(1);
  });

  test('shows an error when the file cannot be written', async () => {
    const app = await openSettings();
    app.fileTransfer.shareJsonFile.mockRejectedValue(new Error('No space left on device'));
    await press('Save a backup');
    expect(screen.getByRole('alert', { name: /^Couldn’t save the backup/ })).toBeOnTheScreen();
  });

  test('names an unreadable collection before it shares anything', async () => {
    const app = await saveWithUnreadableJournal();
    expect(screen.getByText(/^Floodlit couldn’t read your journal entries,/)).toBeOnTheScreen();
    expect(app.fileTransfer.shareJsonFile).not.toHaveBeenCalled();
  });

  test('shares an incomplete file after confirmation', async () => {
    const app = await saveWithUnreadableJournal();
    await pressInSheet('Save it anyway');
    expect(app.fileTransfer.shareJsonFile).toHaveBeenCalledWith(
      'floodlit-backup-2027-01-16-1000-incomplete.json',
      expect.any(String),
    );
  });
});

describe('Restore', () => {
  test('previews how many records the file holds and how many are new', async () => {
    await openPreview();
    expect(screen.getByLabelText('Journal entries: 3. 2 new')).toBeOnTheScreen();
  });

  test('says in the preview that a backup is incomplete', async () => {
    await openPreview({
      ...backup,
      incompleteCollections: ['plans', 'checklistItems', 'settings'],
    });
    expect(
      screen.getByText(
        'This backup is incomplete: match plans, kit lists and settings couldn’t be read when it was saved.',
      ),
    ).toBeOnTheScreen();
  });

  test('stores the records after confirmation', async () => {
    const app = await openPreview();
    await pressInSheet('Restore backup');
    expect(app.getStoredRecords('journalEntries')).toEqual(entries);
    expect(screen.getByRole('alert', { name: 'Backup restored' })).toBeOnTheScreen();
  });

  test('stores nothing when the preview is closed', async () => {
    const app = await openPreview();
    await pressInSheet('Close sheet');
    expect(app.getStoredRecords('journalEntries')).toEqual([entries[0]]);
  });

  test('shows the error toast when the write fails', async () => {
    const app = await openPreview();
    app.storage.rejectWrites();
    await pressInSheet('Restore backup');
    expect(screen.getByRole('alert', { name: /^Couldn’t save\./ })).toBeOnTheScreen();
  });

  test('shows no toast when the picker is cancelled', async () => {
    await openSettings();
    await press('Restore');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
