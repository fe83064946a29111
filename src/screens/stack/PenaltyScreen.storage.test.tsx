import { screen } from '@testing-library/react-native';
import { pressAndroidBack } from '../../../test/device';
import { DRAWS, kickBall, openPenalty, takeShot } from '../../../test/penaltySteps';
import { press, pressInSheet } from '../../../test/renderApp';

test('returns to Home on Back while the ball is in flight', async () => {
  await openPenalty();
  await kickBall();
  await press('Back');
  expect(screen.getByText('No match planned')).toBeOnTheScreen();
});

test('asks before leaving when the shot in flight cannot be stored', async () => {
  const app = await openPenalty();
  app.storage.rejectWrites();
  await kickBall();
  await press('Back');
  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

describe('when the write fails', () => {
  let app;

  beforeEach(async () => {
    app = await openPenalty({ draws: DRAWS.saved });
    app.storage.rejectWrites();
    await takeShot();
  });

  test('keeps the result, even if the setup changes', async () => {
    await press('Top left', 'radio');
    expect(screen.getByLabelText(/^Saved\./)).toBeOnTheScreen();
  });

  test('stores the same shot once on Retry', async () => {
    await press('Retry');
    app.storage.acceptWrites();
    await press('Retry');
    expect(app.getOutcomes()).toEqual(['saved']);
  });

  test('allows another shot after Discard', async () => {
    await press('Discard shot');
    expect(screen.getByRole('button', { name: 'Shoot' })).toBeEnabled();
  });

  test('leaves only after confirmation', async () => {
    await pressAndroidBack();
    await pressInSheet('Leave without saving');
    expect(screen.getByText('No match planned')).toBeOnTheScreen();
  });
});
