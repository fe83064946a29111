import { screen } from '@testing-library/react-native';
import { pressAndroidBack } from '../../../test/device';
import { finishBreathing, saveCalmRatings } from '../../../test/focusSteps';
import { press, pressInSheet } from '../../../test/renderApp';

test('preselects no rating', async () => {
  await finishBreathing();
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(20);
});

test('disables Save session until both ratings are chosen', async () => {
  await finishBreathing();
  await press('Calm before 4', 'radio');
  expect(screen.getByRole('button', { name: 'Save session' })).toBeDisabled();
});

test('stores one completed session with its ratings', async () => {
  const app = await finishBreathing();
  await saveCalmRatings(4, 7);
  expect(app.getStoredRecords('focusSessions')).toEqual([
    {
      id: expect.any(String),
      mode: 'calm',
      cue: 'Scan before it arrives',
      cyclesDone: 6,
      calmBefore: 4,
      calmAfter: 7,
      completed: true,
      createdAt: '2027-01-16T10:01:42.000Z',
    },
  ]);
});

test.each([
  [4, 7, 80, 'Calm rose by 3', '50 for six breaths + 30 for calm gained'],
  [5, 5, 50, 'Calm held steady', '50 for six breaths + 0 for calm gained'],
  [8, 3, 50, 'Calm fell by 5', '50 for six breaths + 0 for calm gained'],
  [1, 10, 100, 'Calm rose by 9', '50 for six breaths + 50 for calm gained'],
])('shows calm %i to %i as a score of %i', async (before, after, score, title, explanation) => {
  await finishBreathing();
  await saveCalmRatings(before, after);
  expect(screen.getByLabelText(`Focus score: ${score} out of 100`)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('returns on Done to the screen that opened the setup', async () => {
  await finishBreathing();
  await saveCalmRatings(4, 7);
  await press('Done');
  expect(screen.getByText('No match planned')).toBeOnTheScreen();
});

test('keeps a chosen rating when leaving is cancelled', async () => {
  await finishBreathing();
  await press('Calm before 4', 'radio');
  await pressAndroidBack();
  await pressInSheet('Cancel');
  expect(screen.getByRole('radio', { name: 'Calm before 4' })).toBeChecked();
});

test('stores the six cycles with null ratings when leaving is confirmed', async () => {
  const app = await finishBreathing();
  await press('Close');
  await pressInSheet('Leave without rating');
  expect(app.getStoredRecords('focusSessions')).toMatchObject([
    { completed: true, cyclesDone: 6, calmBefore: null, calmAfter: null },
  ]);
});

describe('when the write fails', () => {
  let app;

  beforeEach(async () => {
    app = await finishBreathing();
    app.storage.rejectWrites();
    await saveCalmRatings(4, 7);
  });

  test('keeps the result on screen and marks it as unsaved', () => {
    expect(screen.getByLabelText('Focus score: 80 out of 100')).toBeOnTheScreen();
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test('stores one session after repeated retries', async () => {
    await press('Retry');
    app.storage.acceptWrites();
    await press('Retry');
    expect(app.getStoredRecords('focusSessions')).toMatchObject([{ calmBefore: 4, calmAfter: 7 }]);
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('leaves only after confirmation', async () => {
    await press('Close');
    await pressInSheet('Leave without saving');
    expect(screen.getByText('No match planned')).toBeOnTheScreen();
  });
});
