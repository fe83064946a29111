import { test } from '../support/fixtures';

test('captures Home with no data', async ({ app }) => {
  await app.open({ scenario: 'empty' });
  await app.capture('home-empty');
});

test('captures Home with a season', async ({ app }) => {
  await app.open({ scenario: 'season' });
  await app.capture('home-season');
});
