import {
  buildChecklist,
  buildJournalEntry,
  buildList,
  buildPlan,
  TEST_NOW,
} from '../../test/builders';
import { expect, test } from '../support/fixtures';

const LONGEST_LABEL = 'Wolverhampton Wanderers Development Squad Under-23 Reserves!';
const LONGEST_NOTE = 'Stayed goal side and kept talking to the back four. '
  .repeat(10)
  .slice(0, 500);
const KEYBOARD_HEIGHT = 260;

const badgeUnlocks = [{ badgeId: 'firstWhistle', unlockedAt: TEST_NOW.toISOString() }];

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

/** A browser has no keyboard, so this shrinks the viewport by its height. */
function simulateKeyboard(page) {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
}

test('captures the plan editor', async ({ app }) => {
  const plan = buildPlan({ kickoffAt: '2027-01-09T15:00:00.000Z', status: 'played' });
  const checklistItems = buildChecklist(plan.id).map((item) =>
    item.order === 4 ? { ...item, text: 'Tape' } : item,
  );
  await app.open({
    collections: {
      plans: [plan],
      checklistItems,
      journalEntries: [buildJournalEntry()],
      badgeUnlocks,
    },
  });
  await app.press('New plan');
  await app.capture('plan-editor-new');
  await scrollToTop(app.getByText('Area to improve'));
  await app.capture('plan-editor-middle');
  await app.press('Boots', 'checkbox');
  await app.press('Add item');
  await app.capture('plan-editor-checklist');

  await app.press('Save plan');
  await expect(app.getByText('Add a goal for this match')).toBeInViewport({ ratio: 1 });
  await app.capture('plan-editor-goal-error');
  await app.press('Use my last note as the goal');
  await app.press('Save plan');
  await expect(app.getByText('Name this item or remove it')).toBeInViewport({ ratio: 1 });
  await app.capture('plan-editor-item-error');

  await app.press('Remove empty item 6');
  await app.rejectWrites();
  await app.press('Save plan');
  await app.capture('plan-editor-storage-error');
  await app.press('Close');
  await app.capture('plan-editor-discard');
});

test('captures the last checklist item above the keyboard', async ({ app, page }) => {
  await app.open();
  await app.press('New plan');
  await app.typeText('Item 5', `${LONGEST_LABEL}!`);
  await app.capture('plan-editor-long-item');
  await simulateKeyboard(page);
  await expect(app.getByText('Keep this to 60 characters or fewer')).toBeInViewport({ ratio: 0.9 });
  await app.capture('plan-editor-keyboard');
});

test('captures a recovered draft of a stored plan', async ({ app }) => {
  const plan = buildPlan();
  const values = { label: LONGEST_LABEL, goal: LONGEST_NOTE.slice(0, 130) };
  const editorDrafts = [{ id: plan.id, editor: 'plan', values, updatedAt: TEST_NOW.toISOString() }];
  await app.open({
    collections: {
      plans: [plan],
      checklistItems: buildChecklist(plan.id, 3),
      editorDrafts,
      badgeUnlocks,
    },
  });
  await app.capture('draft-offer');
  await app.press('Keep editing');
  await app.capture('draft-restored');
  await scrollToTop(app.getByRole('button', 'Delete'));
  await app.capture('plan-editor-end');
  await app.press('Delete');
  await app.capture('plan-editor-delete');
});

test('captures the first journal entry', async ({ app, page }) => {
  await app.open();
  await app.openTab('Journal');
  await app.capture('journal-empty');
  await app.press('Add entry');
  await app.capture('journal-editor-new');
  await app.press('Match plan: Link a plan');
  await app.capture('journal-editor-no-plans');
  await app.press('Close sheet');
  await app.press('Save entry');
  await app.capture('journal-editor-errors');
  await app.press('Rating 8', 'radio');
  await app.press('Great', 'radio');
  await app.press('W, Winger', 'radio');

  const viewportSize = page.viewportSize();
  await app.typeText('What needs improvement', `${LONGEST_NOTE}!`);
  await app.capture('journal-editor-long-note');
  await simulateKeyboard(page);
  await expect(app.getByText('Keep this to 500 characters or fewer')).toBeInViewport({
    ratio: 0.9,
  });
  await app.capture('journal-editor-keyboard');
  await page.setViewportSize(viewportSize);
  await app.typeText('What needs improvement', LONGEST_NOTE);
  await app.press('Save entry');
  await app.capture('journal-one-entry');
});

test('captures a season of the journal', async ({ app, page }) => {
  await app.open({ scenario: 'season' });
  await app.openTab('Journal');
  await app.capture('journal-season');
  await app.typeText('Search your notes', 'bicycle kick');
  await app.capture('journal-no-results');
  await app.press('Clear search');
  await page
    .getByRole('button', { name: /^Rated \d/ })
    .filter({ visible: true })
    .first()
    .click();
  await app.capture('journal-editor-stored');
  await scrollToTop(app.getByRole('button', 'Delete'));
  await app.capture('journal-editor-end');
  await app.press('Share entry');
  await app.capture('journal-editor-share');
});

test('captures a tournament day and the plan chooser', async ({ app, page }) => {
  const labels = [LONGEST_LABEL, 'Atlético Norte', 'Mill Lane'];
  const plans = buildList(12, (index) =>
    buildPlan({
      label: labels[index % 3],
      kickoffAt: `2027-01-09T${10 + index}:00:00.000Z`,
      status: 'played',
    }),
  );
  const moods = ['frustrated', 'neutral', 'great'];
  const journalEntries = moods.map((mood, index) =>
    buildJournalEntry({ planId: plans[index].id, mood, rating: 2 + 4 * index }),
  );
  await app.open({ collections: { plans, journalEntries, badgeUnlocks } });
  await app.openTab('Journal');
  await app.capture('journal-tournament');
  await page.getByRole('button', { name: /^Rated 2/ }).click();
  await app.press(`Match plan: ${LONGEST_LABEL}`);
  await app.capture('journal-editor-plan-chooser');
});
