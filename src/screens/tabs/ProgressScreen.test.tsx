import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildFocusSession,
  buildJournalEntry,
  buildList,
  buildPenaltyAttempt,
  buildPlan,
  buildWarmupRun,
} from '../../../test/builders';
import { advanceTime, moveClock, suspendApp } from '../../../test/device';
import { openTab, press, renderApp } from '../../../test/renderApp';
import * as progressModule from '../../domain/progress';

const HOUR_MS = 3_600_000;
const EMPTY_TITLE = 'Play and log to see progress';

const THREE_MATCHES = [
  buildJournalEntry({ matchDate: '2026-12-26', rating: 6 }),
  buildJournalEntry({ matchDate: '2027-01-02', rating: 9, position: 'ST' }),
  buildJournalEntry({ matchDate: '2027-01-09', rating: 7 }),
];

async function openProgress(collections) {
  await renderApp(collections);
  await openTab('Progress');
}

function getFigure(name) {
  return screen.getByRole('img', { name });
}

describe('empty state', () => {
  test('opens a new journal entry', async () => {
    await openProgress();
    await press('Log a match');
    expect(screen.getByRole('button', { name: 'Save entry' })).toBeOnTheScreen();
  });

  test('leads from an empty 30 days to the older records', async () => {
    await openProgress({ journalEntries: [buildJournalEntry({ matchDate: '2026-10-03' })] });
    await press('Show all time');
    expect(getFigure('Average rating: 7.0 out of 10, 1 match')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test.each([
    'Form: 71 out of 100, Ratings 70, Focus 80, Penalties 64, Based on 2 matches, 1 focus session, last 20 penalties',
    'Average rating: 7.0 out of 10, 2 matches',
    'Focus score: 80 out of 100, 1 session',
    'Readiness: 64 out of 100, last 20 penalties',
    'Routines done: 1, 8 minutes',
  ])('shows "%s"', async (name) => {
    await openProgress({
      journalEntries: [8, 6].map((rating) => buildJournalEntry({ rating })),
      focusSessions: [buildFocusSession()],
      warmupRuns: [buildWarmupRun(), buildWarmupRun({ completed: false })],
      penaltyAttempts: buildList(25, (index) =>
        buildPenaltyAttempt({ outcome: index < 10 ? 'saved' : 'scored' }),
      ),
    });
    expect(getFigure(name)).toBeOnTheScreen();
  });

  test('shows a dash for a score with no data', async () => {
    await openProgress({ warmupRuns: [buildWarmupRun()] });
    expect(getFigure('Readiness: –, 0 penalties')).toBeOnTheScreen();
  });

  test('shows a readiness of zero as a value', async () => {
    await openProgress({ penaltyAttempts: [buildPenaltyAttempt({ outcome: 'missed' })] });
    expect(getFigure('Readiness: 0 out of 100, 1 penalty')).toBeOnTheScreen();
  });

  test('includes older records after a switch to all time', async () => {
    const oldEntry = buildJournalEntry({ matchDate: '2026-10-03', rating: 3 });
    await openProgress({ journalEntries: [oldEntry, ...THREE_MATCHES] });
    await press('All time', 'radio');
    expect(getFigure('Average rating: 6.3 out of 10, 4 matches')).toBeOnTheScreen();
  });
});

describe('rating chart', () => {
  const getChart = () => screen.getByRole('adjustable', { name: /^Match rating chart/ });
  const PLOT_LEFT = 66;

  function fireTouch(eventName, x) {
    const nativeEvent = { locationX: x, pageX: PLOT_LEFT + x };
    return fireEvent(screen.getByTestId('Match rating plot'), eventName, { nativeEvent });
  }

  beforeEach(() => openProgress({ journalEntries: THREE_MATCHES }));

  test('has a spoken summary', () => {
    expect(getChart()).toHaveAccessibleName(
      'Match rating chart. First 6, 26 Dec 2026. Latest 7, 9 Jan 2027. Lowest 6, 26 Dec 2026. Highest 9, 2 Jan 2027.',
    );
  });

  test('selects the point nearest to a tap', async () => {
    await fireTouch('responderGrant', 300);
    await fireTouch('responderRelease', 300);
    expect(screen.getByText('2 Jan 2027')).toBeOnTheScreen();
  });

  test('follows a horizontal drag past its edge', async () => {
    await fireTouch('responderGrant', 300);
    await fireTouch('responderMove', -40);
    expect(getChart()).toHaveAccessibilityValue({ text: '6, 26 Dec 2026' });
  });

  test('keeps its selection during a vertical drag', async () => {
    await fireTouch('responderGrant', 300);
    await fireTouch('responderMove', 304);
    expect(getChart()).toHaveAccessibilityValue({ text: '7, 9 Jan 2027' });
  });

  test.each([
    ['decrement', '9, 2 Jan 2027'],
    ['increment', '7, 9 Jan 2027'],
  ])('on a screen reader’s %s from the latest point, reads "%s"', async (actionName, text) => {
    await fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(getChart()).toHaveAccessibilityValue({ text });
  });

  test('returns to the latest point when the period changes', async () => {
    await fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await press('All time', 'radio');
    expect(getChart()).toHaveAccessibilityValue({ text: '7, 9 Jan 2027' });
  });
});

describe('breakdowns and insights', () => {
  test('summarises a readiness chart of one point', async () => {
    await openProgress({ penaltyAttempts: [buildPenaltyAttempt()] });
    const name = 'Penalty readiness chart. Latest 85, 15 Jan 2027.';
    expect(screen.getByRole('adjustable', { name })).toBeOnTheScreen();
  });

  test('summarises the position split', async () => {
    await openProgress({ journalEntries: THREE_MATCHES });
    const name = 'Position split chart. Central midfield 67%, 2 matches. Striker 33%, 1 match.';
    expect(getFigure(name)).toBeOnTheScreen();
  });

  test('maps scored out of taken for each zone', async () => {
    const penaltyAttempts = ['scored', 'saved', 'missed'].map((outcome) =>
      buildPenaltyAttempt({ zone: 2, outcome }),
    );
    await openProgress({ penaltyAttempts });
    expect(getFigure('Top right: 1 of 3 scored')).toBeOnTheScreen();
    expect(getFigure('Top left: no shots')).toBeOnTheScreen();
  });

  test('names the most frequent area to improve', async () => {
    await openProgress({ plans: [buildPlan(), buildPlan()], journalEntries: THREE_MATCHES });
    expect(screen.getByText('First touch keeps coming up')).toBeOnTheScreen();
  });

  test.each([
    [['low', 'low', 'good'], 'Log 1 more match to see it'],
    [['low', 'low', 'good', 'good'], 'Your mood is rising'],
  ])('describes moods %j as "%s"', async (moods, expected) => {
    await openProgress({ journalEntries: moods.map((mood) => buildJournalEntry({ mood })) });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('counts the goals hit', async () => {
    await openProgress({
      journalEntries: ['yes', 'partly', 'no'].map((goalResult) =>
        buildJournalEntry({ goalResult }),
      ),
    });
    expect(screen.getByText('1 of 3 match goals')).toBeOnTheScreen();
  });

  test('compares ratings with three matches on each side', async () => {
    const preparedEntries = buildList(3, () =>
      buildJournalEntry({ matchDate: '2027-01-15', rating: 8 }),
    );
    await openProgress({
      journalEntries: [...THREE_MATCHES, ...preparedEntries],
      warmupRuns: [buildWarmupRun()],
    });
    expect(getFigure('With a warm-up: average rating 8.0, 3 matches')).toBeOnTheScreen();
    expect(getFigure('No warm-up: average rating 7.3, 3 matches')).toBeOnTheScreen();
  });

  test('says what a comparison still needs', async () => {
    await openProgress({ journalEntries: THREE_MATCHES });
    const expected =
      'Needs 3 matches with a focus session and 3 without. You have 0 with and 3 without.';
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('recalculation', () => {
  const oldestEntry = buildJournalEntry({ matchDate: '2026-12-18' });

  async function takePenaltyFromHome() {
    await openTab('Home');
    await press('Penalty');
    await press('Shoot');
    await advanceTime(10_000);
    await press('Back');
  }

  test('drops the oldest day at midnight while open', async () => {
    await openProgress({ journalEntries: [oldestEntry] });
    moveClock(14 * HOUR_MS - 60_000);
    await advanceTime(60_000, 60_000);
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('drops the oldest day on return from a night in the background', async () => {
    await openProgress({ journalEntries: [oldestEntry] });
    await suspendApp(20 * HOUR_MS);
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('shows a penalty that was taken while it was hidden', async () => {
    await openProgress();
    await takePenaltyFromHome();
    await openTab('Progress');
    expect(getFigure(/^Readiness: \d+ out of 100, 1 penalty$/)).toBeOnTheScreen();
  });

  test.each([
    ['as minutes pass', () => advanceTime(300_000, 60_000)],
    ['on return from another tab', () => openTab('Home').then(() => openTab('Progress'))],
    ['for a penalty saved while it is hidden', takePenaltyFromHome],
  ])('does not recalculate %s', async (_name, performAction) => {
    await openProgress({ journalEntries: THREE_MATCHES });
    const calculateProgress = jest.spyOn(progressModule, 'calculateProgress').mockClear();
    await performAction();
    expect(calculateProgress).not.toHaveBeenCalled();
  });
});
