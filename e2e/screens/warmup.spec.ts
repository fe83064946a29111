import { buildList, buildPlan, buildWarmupRun, TEST_NOW } from '../../test/builders';
import { test } from '../support/fixtures';

const UNLOCKED_AT = '2027-01-15T10:00:00.000Z';
const BADGE_UNLOCKS = ['firstWhistle', 'warmedUp'].map((badgeId) => ({
  badgeId,
  unlockedAt: UNLOCKED_AT,
}));

function buildMatchday(planOverrides = {}) {
  return {
    plans: [buildPlan({ intensity: 4, kickoffAt: '2027-01-16T10:25:00.000Z', ...planOverrides })],
    warmupRuns: buildList(9, () => buildWarmupRun()),
    badgeUnlocks: BADGE_UNLOCKS,
  };
}

/** Jumps past the flash that marks the phase change. */
async function skipPhase(app, page) {
  await app.press('Skip phase');
  await page.clock.fastForward(20_000);
}

test('captures a completed warm-up', async ({ app, page }) => {
  await app.open({ collections: buildMatchday() });
  await app.press('Warm-up');
  await app.capture('warmup-picker');
  await app.getByText('Stride and cue').scrollIntoViewIfNeeded();
  await app.capture('warmup-picker-scrolled');
  await app.press('Start Power warm-up');
  await app.capture('warmup-lead-in');
  await page.clock.fastForward(10_000);
  await skipPhase(app, page);
  await skipPhase(app, page);
  await app.capture('warmup-running');
  await app.press('Pause');
  await app.capture('warmup-paused');
  await app.press('Resume');
  await skipPhase(app, page);
  await skipPhase(app, page);
  await app.capture('warmup-cone-diagram');
  await skipPhase(app, page);
  await skipPhase(app, page);
  await app.capture('warmup-final-phase');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const [, minutes, seconds] = (await page.getByRole('timer').innerText()).match(/(\d+):(\d+)/);
  await page.clock.fastForward((Number(minutes) * 60 + Number(seconds)) * 1000);
  await page.clock.resume();
  await app.capture('warmup-completed-toast');
  await page.clock.fastForward(4000);
  await app.getByText('Complete 10 warm-ups').scrollIntoViewIfNeeded();
  await app.capture('warmup-completed');
});

test('captures a stopped warm-up whose write fails', async ({ app, page }) => {
  await app.open();
  await app.press('Warm-up');
  await app.capture('warmup-picker-no-plan');
  await app.press('Start Quick activation');
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward(230_000);
  await app.press('Stop');
  await app.capture('warmup-stop-sheet');
  await app.rejectWrites();
  await app.press('Stop warm-up');
  await app.getByRole('button', 'Retry').waitFor();
  await app.capture('warmup-save-failed-toast');
  await page.clock.fastForward(8000);
  await app.capture('warmup-save-failed');
  await app.press('Leave without saving');
  await app.capture('warmup-leave-sheet');
});

test('captures a run that persisted across a restart', async ({ app, page }) => {
  const label = 'Wolverhampton Sporting Community Under-Eighteens Second Team';
  const activeWarmups = [
    { id: 'run', routineId: 'calm', startedAt: TEST_NOW.toISOString(), events: [] },
  ];
  await app.open({ collections: { ...buildMatchday({ label }), warmupRuns: [], activeWarmups } });
  await app.press('Warm-up');
  await app.capture('warmup-picker-resume');
  await app.press('Back');
  await page.clock.fastForward(1_200_000);
  await app.capture('warmup-finished-away');
});
