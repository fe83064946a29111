import { buildJournalEntry, buildPenaltyAttempt, buildWarmupRun } from '../../test/builders';
import { expect, test } from '../support/fixtures';

const UNLOCKED_AT = '2026-09-12T10:00:00.000Z';

async function scrollToHeading(app, name) {
  await app.getByRole('heading', name).evaluate((heading) => heading.scrollIntoView());
}

async function captureSections(app, prefix, headings) {
  await app.capture(prefix);
  for (const heading of headings) {
    await scrollToHeading(app, heading);
    await app.capture(`${prefix}-${heading.toLowerCase().replaceAll(' ', '-')}`);
  }
}

test('captures Progress with no data', async ({ app }) => {
  await app.open({ scenario: 'empty' });
  await app.openTab('Progress');
  await app.capture('progress-empty');
});

test('captures Progress with one old record of each kind', async ({ app }) => {
  const collections = {
    journalEntries: [buildJournalEntry({ matchDate: '2026-10-03' })],
    penaltyAttempts: [buildPenaltyAttempt({ createdAt: UNLOCKED_AT })],
  };
  await app.open({ collections });
  await app.openTab('Progress');
  await app.capture('progress-empty-period');
  await app.press('Show all time');
  await captureSections(app, 'progress-one', ['Match rating', 'Goal map', 'Position split']);
});

test('captures Progress with two matches', async ({ app }) => {
  const journalEntries = [
    buildJournalEntry({ matchDate: '2027-01-02', rating: 10, position: 'GK' }),
    buildJournalEntry({ rating: 1, position: 'CB' }),
  ];
  await app.open({ collections: { journalEntries } });
  await app.openTab('Progress');
  await captureSections(app, 'progress-two', ['Match rating', 'From the spot']);
});

test('captures Progress with a season', async ({ app, page }) => {
  await app.open({ scenario: 'season' });
  await app.openTab('Progress');
  await captureSections(app, 'progress-season', ['Match rating', 'From the spot', 'On the pitch']);
  await page.getByRole('img', { name: /^Readiness:/ }).scrollIntoViewIfNeeded();
  await app.capture('progress-season-tiles');
});

test('captures Progress with ten seasons and a touched point', async ({ app, page }) => {
  await app.open({ scenario: 'tenSeasons' });
  await app.openTab('Progress');
  await app.press('All time', 'radio');
  // The charts follow the period switch in a deferred render.
  await expect(page.getByRole('slider').first()).toHaveAttribute('aria-valuemax', '44');
  await page.getByTestId('Match rating plot').click({ position: { x: 4, y: 60 } });
  await expect(page.getByRole('slider').first()).toHaveAttribute('aria-valuenow', '0');
  await captureSections(app, 'progress-ten', ['From the spot', 'Goal map', 'Goals hit']);
});

test('captures the badge grid, toast and sheets', async ({ app, page }) => {
  const collections = {
    warmupRuns: Array.from({ length: 9 }, () => buildWarmupRun()),
    penaltyAttempts: Array.from({ length: 5 }, () => buildPenaltyAttempt({ pressure: 9 })),
    badgeUnlocks: ['firstWhistle', 'warmedUp', 'reflector'].map((badgeId) => ({
      badgeId,
      unlockedAt: UNLOCKED_AT,
    })),
  };
  await app.open({ collections });
  await app.openTab('Badges');
  await page.clock.fastForward(1000);
  await app.capture('badges-toast');
  await page.clock.fastForward(4000);
  await app.press('Ice Cold, 16 Jan 2027, unlocked');
  await page.clock.fastForward(3000);
  await app.capture('badges-sheet-unlocked');
  await app.press('Close sheet');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.capture('badges-scrolled');
  await app.press('Routine Machine, 9 of 10 warm-ups, locked');
  await app.capture('badges-sheet-locked');
});

test('captures the score guide', async ({ app }) => {
  await app.open({ scenario: 'empty' });
  await app.openTab('Progress');
  await app.press('How scores are worked out');
  await captureSections(app, 'guide-scores', ['Penalty readiness', 'Insights']);
});

test('captures each step of the introduction', async ({ app, page }) => {
  await app.open({ scenario: 'empty' });
  await page.getByRole('button', { name: /^How Floodlit works/ }).click();
  for (const stepNumber of [1, 2, 3, 4]) {
    await app.capture(`guide-tour-${stepNumber}`);
    await app.press('Next');
  }
  await app.capture('guide-tour-5');
  await app.press('Done');
  await expect(app.getByText('No match planned')).toBeVisible();
});
