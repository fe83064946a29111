import { buildFocusSession, buildPlan } from '../../test/builders';
import { test } from '../support/fixtures';
import { skipSeconds } from '../support/steps';

const LONGEST_CUE = 'Watch the winger’s hips, show him wide and wait for the help';

/** Fixes the time during the capture, so that axe cannot measure a prompt while it fades in. */
async function captureStep({ app, page }, name) {
  await page.clock.fastForward(400);
  const timeMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(timeMs);
  await app.capture(name);
  await page.clock.setSystemTime(timeMs);
}

test('captures the focus setup', async ({ app }) => {
  await app.open({
    collections: {
      plans: [
        buildPlan({ kickoffAt: '2027-01-16T12:00:00.000Z' }),
        buildPlan({ label: undefined, kickoffAt: '2027-01-23T15:00:00.000Z' }),
      ],
      focusSessions: [buildFocusSession({ cue: LONGEST_CUE })],
      badgeUnlocks: [{ badgeId: 'firstWhistle', unlockedAt: '2027-01-15T10:00:00.000Z' }],
    },
  });
  await app.press('Focus');
  await app.capture('focus-setup');
  await app.getByRole('radio', 'No match').scrollIntoViewIfNeeded();
  await app.capture('focus-setup-scrolled');
  await app.press('Pick a cue');
  await app.capture('focus-cues');
  await app.press('Close sheet');
  await app.typeText('Your cue', `${LONGEST_CUE} to arrive`);
  await app.press('Start');
  await app.capture('focus-setup-error');
});

test('captures a focus session from start to result', async ({ app, page }) => {
  await app.open();
  await app.press('Focus');
  await app.press('First Actions', 'radio');
  await app.press('Start');
  await skipSeconds(page, 5);
  await captureStep({ app, page }, 'focus-breathing');
  await app.press('Pause');
  await app.capture('focus-paused');
  await app.press('Close');
  await app.capture('focus-stop');
  await app.press('Cancel');
  await app.press('Resume');
  while (!(await app.getByText('First duel').isVisible())) await skipSeconds(page, 1);
  await captureStep({ app, page }, 'focus-rehearsal');
  await skipSeconds(page, 100);
  await app.press('Calm before 4', 'radio');
  await app.capture('focus-rating');
  await app.press('Calm now 7', 'radio');
  await app.press('Save session');
  await app.capture('focus-result');
});

test('captures the longest cue and a failed write', async ({ app, page }) => {
  await app.open();
  await app.press('Focus');
  await app.typeText('Your cue', LONGEST_CUE);
  await app.press('Confidence', 'radio');
  await app.press('Start');
  await skipSeconds(page, 13);
  await captureStep({ app, page }, 'focus-longest-cue');
  await app.rejectWrites();
  await app.press('Close');
  await app.press('Stop session');
  await app.getByRole('button', 'Retry').waitFor();
  await app.capture('focus-storage-error');
});
