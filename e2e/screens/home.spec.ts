import {
  buildChecklist,
  buildFocusSession,
  buildJournalEntry,
  buildPlan,
  buildWarmupRun,
} from '../../test/builders';
import { expect, test } from '../support/fixtures';

const badgeUnlocks = ['warmedUp', 'firstWhistle'].map((badgeId) => ({
  badgeId,
  unlockedAt: '2027-01-09T10:00:00.000Z',
}));
const plan = buildPlan({ intensity: 4, note: 'Meet at the clubhouse at 13:45. Pitch 2.' });
const focusSession = buildFocusSession({ planId: plan.id, createdAt: '2027-01-16T12:10:00.000Z' });
const warmupRun = buildWarmupRun({ planId: plan.id, startedAt: '2027-01-16T12:20:00.000Z' });
const BEFORE_KICKOFF = new Date('2027-01-16T12:45:24.000Z');

function scrollTo(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function getButton(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true }).first();
}

async function swipeLeft(page, row) {
  await scrollTo(row);
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 130, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('captures Home and Prepare with no data', async ({ app }) => {
  await app.open({ scenario: 'empty' });
  await app.capture('home-empty');
  await scrollTo(app.getByRole('button', 'How Floodlit works'));
  await app.capture('home-empty-scrolled');
  await app.openTab('Prepare');
  await app.capture('prepare-empty');
});

test('captures Home, Prepare and a played match with a season', async ({ app, page }) => {
  await app.open({ scenario: 'season' });
  await app.capture('home-season');
  await scrollTo(getButton(page, /^Newest badge/));
  await app.capture('home-season-scrolled');

  await app.openTab('Prepare');
  await app.capture('prepare-season');
  await swipeLeft(page, getButton(page, /0\/5 packed$/));
  await app.capture('prepare-swiped');
  await getButton(page, /^Delete /).click();
  await app.capture('prepare-delete');
  await app.press('Delete plan');
  await expect(app.getByText('Plan deleted')).toBeVisible();
  await app.capture('prepare-deleted');

  await expect(app.getByText('Plan deleted')).toBeHidden();
  await getButton(page, /Rated \d+$/).click();
  await scrollTo(app.getByRole('button', 'Open journal entry'));
  await app.capture('match-played');
});

test('captures a matchday from packing to reflection', async ({ app, page }) => {
  await app.open({
    now: BEFORE_KICKOFF,
    collections: {
      plans: [plan],
      checklistItems: buildChecklist(plan.id, 3),
      focusSessions: [focusSession],
      journalEntries: [buildJournalEntry()],
      badgeUnlocks,
    },
  });
  await app.capture('home-pack');
  await app.press('Open kit list');
  await app.capture('match-upcoming');
  await app.press('Water', 'checkbox');
  await app.press('ID card', 'checkbox');
  await scrollTo(app.getByRole('button', 'Start warm-up'));
  await app.capture('match-steps');
  await app.press('Back');
  await app.capture('home-warm-up');

  await page.clock.fastForward('02:30:00');
  await scrollTo(app.getByRole('button', 'Reflect'));
  await app.capture('home-under-way');
  await page.clock.fastForward('12:00:00');
  await app.rejectWrites();
  await app.press('Dismiss reflection');
  await app.capture('home-reflect-storage-error');
});

test('captures the longest text', async ({ app, page }) => {
  const fillText = (length) =>
    'Wolverhampton Sporting Community Reserves and friends '.repeat(4).slice(0, length);
  const longText = { label: fillText(60), goal: fillText(120), focusCue: fillText(60) };
  await app.open({
    now: BEFORE_KICKOFF,
    collections: {
      plans: [
        { ...plan, ...longText, improveArea: 'communication', note: fillText(200) },
        buildPlan({ label: undefined, kickoffAt: '2026-12-19T11:00:00.000Z' }),
      ],
      checklistItems: buildChecklist(plan.id, 5).map((item) => ({ ...item, text: fillText(60) })),
      focusSessions: [focusSession],
      warmupRuns: [warmupRun],
      badgeUnlocks,
    },
  });
  await scrollTo(app.getByText('Ready'));
  await app.capture('home-ready-longest');
  await app.openTab('Prepare');
  await scrollTo(getButton(page, /Reflect$/));
  await app.capture('prepare-longest');
  await getButton(page, /packed$/).click();
  await app.capture('match-longest');
  await scrollTo(app.getByRole('button', 'Delete'));
  await app.capture('match-longest-scrolled');
});
