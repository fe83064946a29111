import { screen } from '@testing-library/react-native';
import { finishBreathing, saveCalmRatings } from '../focusSteps';
import { openTab, press } from '../renderApp';

describe('7. Focus score', () => {
  test('a completed session with calm 4 to 7 shows 80 in Progress', async () => {
    await finishBreathing();
    await saveCalmRatings(4, 7);
    await press('Done');
    await openTab('Progress');
    expect(screen.getByLabelText('Focus score: 80 out of 100, 1 session')).toBeOnTheScreen();
  });
});
