/** Advances a second at a time, because a focus session does not count a larger clock jump. */
export async function skipSeconds(page, seconds) {
  for (let elapsed = 0; elapsed < seconds; elapsed += 1) await page.clock.fastForward(1000);
}

/** From the focus setup: completes a Calm session, rates it 4 to 7 and leaves the result. */
export async function completeFocusSession(app, page) {
  await app.press('Start');
  await app.getByRole('button', 'Pause').waitFor();
  await skipSeconds(page, 102);
  await app.press('Calm before 4', 'radio');
  await app.press('Calm now 7', 'radio');
  await app.press('Save session');
  await app.press('Done');
}

/** From the lead-in: lets the routine run out and leaves the summary. */
export async function completeWarmup(app, page) {
  await page.getByRole('timer').filter({ visible: true }).first().waitFor();
  await page.clock.fastForward('16:00');
  await app.press('Done');
}
