import { TEST_NOW } from '../../test/builders';
import { generateSeasons } from '../../test/seasons';
import { pickFile } from '../support/files';
import { expect, test } from '../support/fixtures';

const season = generateSeasons({ seasonCount: 1, seed: 1, now: TEST_NOW });

const readStoredValues = (page) => page.evaluate(() => ({ ...localStorage }));

/** The accessible text of the Progress tab, which holds every score. */
async function readProgress(app, page) {
  await app.openTab('Progress');
  await app.press('All time', 'radio');
  // The charts follow the period switch in a deferred render.
  await expect(page.getByRole('slider').first()).toHaveAttribute('aria-valuemax', '44');
  const snapshot = await page.locator('#root').ariaSnapshot();
  await app.openTab('Home');
  return snapshot;
}

test('backup, delete-all and restore return the same records and scores', async ({ app, page }) => {
  await app.open({ collections: season });
  const storedValues = await readStoredValues(page);
  const progress = await readProgress(app, page);
  expect(progress).toMatch(/Form: \d+/);

  await app.press('Settings');
  const downloadEvent = page.waitForEvent('download');
  await app.press('Save a backup');
  const backupPath = await (await downloadEvent).path();

  await app.press('Delete all data');
  await app.typeText('Type DELETE to confirm', 'delete');
  await app.press('Delete everything');
  await expect(app.getByRole('heading', 'No match planned')).toBeVisible();
  expect(await readStoredValues(page)).toEqual({});

  await app.press('Settings');
  await pickFile(page, () => app.press('Restore'), backupPath);
  await expect(app.getByRole('img', 'Penalties: 1,500. 1,500 new')).toBeVisible();
  await app.press('Restore backup');
  await expect(app.getByRole('alert', 'Backup restored')).toBeVisible();

  await page.reload();
  expect(await readProgress(app, page)).toBe(progress);
  expect(await readStoredValues(page)).toEqual(storedValues);
});
