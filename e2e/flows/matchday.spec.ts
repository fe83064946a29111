import { expect, test } from '../support/fixtures';
import { completeFocusSession, completeWarmup } from '../support/steps';

test('finds a whole matchday again after a reload', async ({ app, page }) => {
  // Draws from 0.5 to 0.6 are on target and send the keeper to the centre.
  await page.addInitScript(() => {
    const random = Math.random;
    Math.random = () => 0.5 + random() / 10;
  });
  await app.open({ now: new Date('2027-01-16T13:00:00Z') });

  await test.step('plan the match and tick the kit', async () => {
    await app.press('Create plan');
    await app.typeText('Opponent', 'Northside Rovers');
    await app.typeText('My goal', 'Win my first three duels');
    await app.press('Save plan');
    await app.press('16 Jan, Northside Rovers, Today 15:00, 0/5 packed');
    for (const itemText of ['Boots', 'Shin pads', 'Kit']) await app.press(itemText, 'checkbox');
  });

  await test.step('warm up and focus', async () => {
    await app.press('Start warm-up');
    await completeWarmup(app, page);
    await app.press('Start focus');
    await completeFocusSession(app, page);
    await app.press('Back');
  });

  await test.step('take a penalty', async () => {
    await app.openTab('Home');
    await app.press('Penalty');
    await app.press('Shoot');
    await app.getByRole('button', 'Shoot again').waitFor();
    await app.press('Back');
  });

  await test.step('reflect after the match', async () => {
    await page.clock.fastForward('04:00:00');
    await app.press('Reflect');
    await app.press('Yes', 'radio');
    await app.press('Rating 8', 'radio');
    await app.press('Great', 'radio');
    await app.press('CB, Centre back', 'radio');
    await app.typeText('What went well', 'Won every header');
    await app.press('Save entry');
    await app.getByRole('heading', 'No match planned').waitFor();
  });

  await page.reload();

  await app.openTab('Prepare');
  await app.press('16 Jan, Northside Rovers, Today 15:00, Rated 8');
  await expect(app.getByText('3/5')).toBeVisible();
  await app.press('Back');

  await app.openTab('Journal');
  await expect(app.getByText('Won every header')).toBeVisible();

  await app.openTab('Progress');
  for (const name of [
    'Average rating: 8.0 out of 10, 1 match',
    'Focus score: 80 out of 100, 1 session',
    'Readiness: 85 out of 100, 1 penalty',
    'Routines done: 1, 8 minutes',
  ]) {
    await expect(app.getByRole('img', name)).toBeVisible();
  }
  await expect(app.getByRole('img', /^Form: 81 out of 100/)).toBeVisible();

  await app.openTab('Badges');
  await expect(app.getByRole('button', /, unlocked$/)).toHaveText([/First Whistle/, /Warmed Up/]);
});
