import { buildJournalEntry } from '../../test/builders';
import { expect, test } from '../support/fixtures';

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('shows and saves the same match date', async ({ app, page }) => {
      await app.open({
        collections: { journalEntries: [buildJournalEntry({ matchDate: '2027-01-09' })] },
      });
      await app.openTab('Journal');
      await page.getByRole('button', { name: /^Rated 7/ }).click();
      await expect(app.getByRole('button', 'Match date: Sat 9 Jan')).toBeVisible();
      await app.press('Rating 9', 'radio');
      await app.press('Save entry');
      await expect(
        page.getByRole('button', { name: /^Rated 9, Saturday’s match, Sat 9 Jan/ }),
      ).toBeVisible();
    });
  });
}
