import { test } from '../support/fixtures';

const DIVE_DRAWS = { left: 0.1, centre: 0.5, right: 0.9 };

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const random = Math.random;
    Math.random = () => window.fixedDraws?.shift() ?? random();
  }),
);

async function takeShot({ app, page }, { zone, dive, isMissed = false }) {
  await app.press(zone, 'radio');
  await page.evaluate(
    (draws) => (window.fixedDraws = draws),
    [isMissed ? 0 : 0.99, DIVE_DRAWS[dive]],
  );
  await app.press('Shoot');
  await page.clock.fastForward(2000);
  await page.getByRole('button', { name: /Shoot again|Retry/ }).waitFor();
}

test('captures each penalty outcome', async ({ app, page }) => {
  await app.open();
  await app.press('Penalty');
  await app.capture('penalty-empty');
  await takeShot({ app, page }, { zone: 'Top right', dive: 'left' });
  await app.capture('penalty-scored');
  await takeShot({ app, page }, { zone: 'Bottom left', dive: 'left' });
  await app.capture('penalty-saved');
  await takeShot({ app, page }, { zone: 'Bottom centre', dive: 'centre' });
  await app.capture('penalty-saved-centre');
  await app.press('Left', 'radio');
  await takeShot({ app, page }, { zone: 'Top centre', dive: 'right', isMissed: true });
  await app.capture('penalty-missed');
  const slider = app.getByRole('slider', 'Power');
  const { width } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.7, y: 36 } });
  await takeShot({ app, page }, { zone: 'Middle right', dive: 'right' });
  await app.capture('penalty-scored-by-power');
  await app.rejectWrites();
  await takeShot({ app, page }, { zone: 'Top left', dive: 'centre', isMissed: true });
  await app.capture('penalty-storage-error');
});

test('captures the penalty history, rules and breath', async ({ app, page }) => {
  await app.open({ scenario: 'season' });
  await app.press('Penalty');
  await app.getByText('Read the keeper').evaluate((label) => label.scrollIntoView());
  await app.capture('penalty-history');
  await app.press('How penalties work');
  await app.capture('penalty-rules');
  await app.press('Close sheet');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.press('Shoot');
  await app.capture('penalty-breath');
});
