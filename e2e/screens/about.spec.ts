import { test } from '../support/fixtures';

test('captures About and a licence', async ({ app }) => {
  await app.open({ scenario: 'empty' });
  await app.press('Settings');
  await app.press('About');
  await app.capture('about');
  await app.getByRole('button', 'Ionicons, MIT License').scrollIntoViewIfNeeded();
  await app.capture('about-licences');
  await app.press('Inter, SIL Open Font License 1.1');
  await app.capture('about-licence-sheet');
});
