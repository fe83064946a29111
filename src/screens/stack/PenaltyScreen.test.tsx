import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildList, buildPenaltyAttempt } from '../../../test/builders';
import { advanceTime, setAppState, suspendApp } from '../../../test/device';
import {
  dragSlider,
  DRAWS,
  FLIGHT_TIMEOUT_MS,
  kickBall,
  openPenalty,
  takeShot,
} from '../../../test/penaltySteps';
import { press } from '../../../test/renderApp';

const BREATH_MS = 2000;

const getSlider = (name) => screen.getByRole('adjustable', { name });

describe('setup', () => {
  test.each([
    ['Friendly', 2],
    ['League', 5],
    ['Shootout', 8],
    ['Last minute', 10],
  ])('presets the pressure of %s to %i', async (scenarioName, pressure) => {
    await openPenalty();
    await dragSlider('Pressure', 1);
    await press(scenarioName, 'radio');
    expect(getSlider('Pressure')).toHaveAccessibilityValue({ now: pressure });
  });

  test.each([
    [5, 'increment', 6],
    [5, 'decrement', 4],
    [10, 'increment', 10],
    [1, 'decrement', 1],
  ])('adjusts power %i by %s to %i', async (power, actionName, expectedPower) => {
    await openPenalty();
    await dragSlider('Power', power);
    await fireEvent(getSlider('Power'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(getSlider('Power')).toHaveAccessibilityValue({ now: expectedPower });
  });

  test('shows the miss chance of the current setup', async () => {
    await openPenalty();
    await press('Middle centre', 'radio');
    await press('Last minute', 'radio');
    await dragSlider('Power', 10);
    expect(screen.getByText('Miss chance 19.5%')).toBeOnTheScreen();
  });

  test('opens the rules', async () => {
    await openPenalty();
    await press('How penalties work');
    expect(screen.getByText(/^A read is practice/)).toBeOnTheScreen();
  });
});

describe('a shot', () => {
  test('is stored with every choice', async () => {
    const app = await openPenalty({ draws: [0.5, 0.1] });
    await press('Bottom left', 'radio');
    await press('Shootout', 'radio');
    await dragSlider('Power', 8);
    await press('Right', 'radio');
    await takeShot();
    expect(app.getStoredRecords('penaltyAttempts')).toMatchObject([
      {
        zone: 6,
        scenario: 'shootout',
        power: 8,
        pressure: 8,
        keeperRead: 'right',
        keeperDive: 'left',
        outcome: 'scored',
      },
    ]);
  });

  test.each([
    ['scored', 'success', 'Scored. The keeper dived left and you went right.'],
    ['saved', 'heavy', 'Saved. The keeper dived right, and power 5 was too soft.'],
    ['missed', 'error', 'Missed. Wide of the post: that shot misses 7.5% of the time.'],
  ])('that is %s has its own text and the %s haptic', async (outcome, haptic, text) => {
    const app = await openPenalty({ draws: DRAWS[outcome] });
    await takeShot();
    expect(screen.getByLabelText(text)).toBeOnTheScreen();
    expect(app.playHaptic.mock.calls.flat()).toEqual(['medium', haptic]);
    expect(app.getOutcomes()).toEqual([outcome]);
  });

  test('plays no haptic with haptics off', async () => {
    const app = await openPenalty({ collections: { settings: [{ haptics: false, sound: true }] } });
    await press('Top left', 'radio');
    await takeShot();
    expect(app.playHaptic).not.toHaveBeenCalled();
  });

  test('follows the breath with no further tap', async () => {
    const app = await openPenalty();
    await press('Shoot');
    await advanceTime(BREATH_MS + FLIGHT_TIMEOUT_MS);
    expect(app.getOutcomes()).toEqual(['scored']);
  });

  test.each([
    [1, 1100],
    [10, 380],
  ])('at power %i arrives after %i ms', async (power, flightMs) => {
    await openPenalty();
    await dragSlider('Power', power);
    await kickBall();
    await advanceTime(flightMs - 1);
    expect(screen.queryByLabelText(/^Scored\./)).toBeNull();
    await advanceTime(1);
    expect(screen.getByLabelText(/^Scored\./)).toBeOnTheScreen();
  });

  test('scrolls the scene into view', async () => {
    await openPenalty();
    ScrollView.prototype.scrollTo.mockClear();
    await press('Shoot');
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
  });

  test('is repeated with one tap', async () => {
    const app = await openPenalty({ draws: [...DRAWS.scored, ...DRAWS.saved] });
    await takeShot();
    await press('Shoot again');
    await advanceTime(BREATH_MS + FLIGHT_TIMEOUT_MS);
    expect(app.getOutcomes()).toEqual(['scored', 'saved']);
  });

  test('is stored once when Shoot is tapped twice within 100 ms', async () => {
    const app = await openPenalty();
    const button = screen.getByRole('button', { name: 'Shoot' });
    await fireEvent.press(button);
    await advanceTime(50);
    await fireEvent.press(button);
    await advanceTime(2 * (BREATH_MS + FLIGHT_TIMEOUT_MS));
    expect(app.getOutcomes()).toEqual(['scored']);
  });

  test('is simulated once when Skip breath is tapped twice before a render', async () => {
    const app = await openPenalty();
    await press('Shoot');
    const { onClick } = screen.getByRole('button', { name: 'Skip breath' }).props;
    await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
    await advanceTime(FLIGHT_TIMEOUT_MS);
    expect(app.getOutcomes()).toEqual(['scored']);
  });

  test.each([
    ['leaves the screen', () => press('Back')],
    ['locks the phone', () => setAppState('background')],
  ])('is stored at once, and only once, when the player %s in flight', async (_name, leave) => {
    const app = await openPenalty();
    await kickBall();
    await leave();
    expect(app.getOutcomes()).toEqual(['scored']);
    await advanceTime(FLIGHT_TIMEOUT_MS);
    expect(app.getOutcomes()).toEqual(['scored']);
  });

  test.each([
    ['leaves the screen', () => press('Back')],
    ['locks the phone', () => suspendApp(1000)],
    ['opens the rules', () => press('How penalties work')],
  ])('is not taken when the player %s during the breath', async (_name, leave) => {
    const app = await openPenalty();
    await press('Shoot');
    await leave();
    await advanceTime(BREATH_MS + FLIGHT_TIMEOUT_MS);
    expect(app.getOutcomes()).toEqual([]);
  });
});

describe('history', () => {
  test('lists the newest attempt first, with its setup and outcome', async () => {
    await openPenalty({
      draws: DRAWS.saved,
      collections: { penaltyAttempts: [buildPenaltyAttempt()] },
    });
    await takeShot();
    const [newest, oldest] = screen.getAllByRole('listitem');
    expect(newest).toHaveTextContent(/League matchSaved · Top rightPower 5 · Pressure 5$/);
    expect(oldest).toHaveTextContent(/League matchScored · Top leftPower 7 · Pressure 5$/);
  });

  test('updates the readiness when the ball arrives', async () => {
    await openPenalty();
    await takeShot();
    expect(screen.getByLabelText('Readiness: 85 out of 100, Scored 1 of 1')).toBeOnTheScreen();
  });

  test('reveals the outcome by no readiness or badge toast while the ball is in flight', async () => {
    await openPenalty({
      collections: { penaltyAttempts: buildList(9, () => buildPenaltyAttempt()) },
    });
    await kickBall();
    await advanceTime(700);
    expect(screen.getByLabelText(/Scored 9 of 9/)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
