import { EMPTY_COLLECTIONS } from '../../src/domain/collections';
import { serializeBackup } from '../../src/storage/backupFormat';
import { buildJournalEntry, TEST_NOW } from '../../test/builders';
import { generateSeasons } from '../../test/seasons';
import { pickFile } from '../support/files';
import { test } from '../support/fixtures';

function restoreText(app, page, text) {
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  return pickFile(page, () => app.press('Restore'), file);
}

function buildBackupText(collections, incompleteCollections = []) {
  const createdAt = TEST_NOW.toISOString();
  return serializeBackup({ createdAt, collections, incompleteCollections }, []);
}

test('captures Settings and delete-all', async ({ app }) => {
  await app.open({ scenario: 'season' });
  await app.press('Settings');
  await app.press('Sound', 'switch');
  await app.capture('settings');
  await app.getByRole('button', 'Delete all data').scrollIntoViewIfNeeded();
  await app.capture('settings-scrolled');
  await app.press('Delete all data');
  await app.capture('settings-delete');
  await app.typeText('Type DELETE to confirm', 'delete');
  await app.capture('settings-delete-confirmed');
  await app.press('Delete everything');
  await app.getByRole('alert', 'All data deleted').waitFor();
  await app.capture('settings-deleted');
});

test('captures restore', async ({ app, page }) => {
  const seasons = generateSeasons({ seasonCount: 10, seed: 2, now: TEST_NOW });
  await app.open({ scenario: 'season' });
  await app.press('Settings');
  await restoreText(app, page, '{"app":"floodlit","version":1,"coll');
  await app.capture('restore-error');
  await restoreText(app, page, buildBackupText(EMPTY_COLLECTIONS, ['journalEntries']));
  await app.capture('restore-incomplete');
  await app.press('Close sheet');
  await restoreText(app, page, buildBackupText(seasons));
  await app.getByRole('button', 'Restore backup').waitFor();
  await app.capture('restore-preview');
  await app.press('Restore backup');
  await app.getByRole('alert', 'Backup restored').waitFor();
  await app.capture('restore-done');
});

test('captures the notice for corrupt data', async ({ app }) => {
  await app.open({ scenario: 'corruptData' });
  await app.capture('storage-notice');
  await app.press('Journal entries: Saved data is damaged');
  await app.capture('storage-notice-sheet');
});

test('captures an unreadable collection beside one of a newer version', async ({ app, page }) => {
  await page.addInitScript(() => {
    localStorage.setItem('floodlit:penaltyAttempts', '{"version":2}');
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'floodlit:journalEntries') throw new Error('Injected read failure');
      return getItem.call(this, key);
    };
  });
  await app.open({ collections: { journalEntries: [buildJournalEntry()] } });
  await app.press('Penalties and 1 more: Couldn’t be loaded');
  await app.capture('storage-unreadable-sheet');
  await app.press('Try again');
  await page.getByRole('alert').waitFor();
  await app.capture('storage-unreadable-retry');
  await app.press('Settings');
  await app.press('Save a backup');
  await app.capture('backup-incomplete');
});

test('captures the recovery screen', async ({ app, page }) => {
  await app.open({ scenario: 'season' });
  // React logs the error that the boundary catches.
  await page.evaluate(() => {
    console.error = () => undefined;
    const { toFixed } = Number.prototype;
    // eslint-disable-next-line no-extend-native -- Penalty prep formats a score with no decimals.
    Number.prototype.toFixed = function (decimalCount) {
      if (decimalCount === 0) throw new Error('Injected render failure');
      return toFixed.call(this, decimalCount);
    };
  });
  await app.press('Penalty');
  await app.getByRole('heading', 'Play has stopped').waitFor();
  await app.capture('recovery');
});
