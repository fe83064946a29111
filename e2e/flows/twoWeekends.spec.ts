import { expect, test } from '../support/fixtures';
import { completeFocusSession, completeWarmup } from '../support/steps';

const KIT_LIST = ['Boots', 'Shin pads', 'Kit', 'Water', 'Tape'];
const LESSON = 'Check my shoulder before receiving';

/** Counts the clicks that reach the page during `steps`. Typing causes none. */
async function countTaps(page, steps) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.onpointerup = () => (window.tapCount += 1);
  });
  await steps();
  return page.evaluate(() => window.tapCount);
}

async function advanceClockTo(page, instant) {
  await page.clock.fastForward(Date.parse(instant) - (await page.evaluate(() => Date.now())));
}

async function packKit(app) {
  await app.openTab('Home');
  await app.press('Open kit list');
  for (const itemText of KIT_LIST) await app.press(itemText, 'checkbox');
  await app.press('Back');
}

/** From Home, less than three hours before kickoff, with the kit packed. */
async function prepareForKickoff(app, page) {
  await app.press('Start focus');
  await completeFocusSession(app, page);
  const warmupTapCount = await countTaps(page, async () => {
    await app.press('Start warm-up');
    await app.getByRole('button', 'Pause').waitFor();
  });
  expect(warmupTapCount).toBe(1);
  await completeWarmup(app, page);
  await expect(app.getByText('Your cue: Scan before it arrives')).toBeVisible();
}

test('carries the kit list and the lesson of one weekend into the next', async ({ app, page }) => {
  await app.open({ now: new Date('2027-01-15T19:00:00Z') });

  await test.step('first weekend', async () => {
    const planTapCount = await countTaps(page, async () => {
      await app.press('Create plan');
      await app.typeText('My goal', 'Win my first three duels');
      await app.typeText('Item 5', 'Tape');
      await app.press('Save plan');
    });
    expect(planTapCount).toBe(2);
    await packKit(app);
    await expect(app.getByText('Up next')).toBeHidden();

    await advanceClockTo(page, '2027-01-16T13:00:00Z');
    await prepareForKickoff(app, page);

    await advanceClockTo(page, '2027-01-16T17:00:00Z');
    const reflectionTapCount = await countTaps(page, async () => {
      await app.press('Reflect');
      await app.press('Rating 6', 'radio');
      await app.press('Neutral', 'radio');
      await app.press('CM, Central midfield', 'radio');
      await app.typeText('What needs improvement', LESSON);
      await app.press('Save entry');
    });
    expect(reflectionTapCount).toBe(5);
    await expect(app.getByRole('heading', 'No match planned')).toBeVisible();
  });

  await test.step('second weekend', async () => {
    await advanceClockTo(page, '2027-01-22T19:00:00Z');
    await app.press('Create plan');
    await app.press('Use my last note as the goal');
    await app.press('Use my last kit list');
    await app.press('Save plan');
    await packKit(app);
    await expect(app.getByText(LESSON)).toBeVisible();

    await advanceClockTo(page, '2027-01-23T13:00:00Z');
    await prepareForKickoff(app, page);

    await advanceClockTo(page, '2027-01-23T17:00:00Z');
    const reflectionTapCount = await countTaps(page, async () => {
      await app.press('Reflect');
      await app.press('Yes', 'radio');
      await app.press('Rating 8', 'radio');
      await app.press('Great', 'radio');
      await app.typeText('What went well', 'Saw the press early');
      await app.press('Save entry');
    });
    expect(reflectionTapCount).toBe(5);
    await expect(app.getByRole('img', /^Last rating: 8 out of 10/)).toBeVisible();
  });
});
