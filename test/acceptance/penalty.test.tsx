import { screen } from '@testing-library/react-native';
import { dragSlider, openPenalty, takeShot } from '../penaltySteps';
import { press } from '../renderApp';

const LEFT_DIVE_DRAW = 0.2;

describe('8. Penalty outcome', () => {
  // At pressure 5 in zone 0, the miss chance is 7.5% at power 5 and 15.5% at power 8.
  test.each([
    { power: 5, missDraw: 0.15, outcome: 'saved', label: /^Saved\./ },
    { power: 8, missDraw: 0.15, outcome: 'missed', label: /^Missed\./ },
    { power: 8, missDraw: 0.16, outcome: 'scored', label: /^Scored\./ },
  ])(
    'zone 0, dive left, power $power and miss draw $missDraw is $outcome',
    async ({ power, missDraw, outcome, label }) => {
      const app = await openPenalty({ draws: [missDraw, LEFT_DIVE_DRAW] });
      await press('Top left', 'radio');
      await dragSlider('Power', power);
      await takeShot();
      expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
      expect(app.getStoredRecords('penaltyAttempts')).toMatchObject([
        { zone: 0, power, pressure: 5, keeperDive: 'left', outcome },
      ]);
    },
  );
});
