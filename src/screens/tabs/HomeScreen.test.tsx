import { screen } from '@testing-library/react-native';
import {
  buildChecklist,
  buildFocusSession,
  buildJournalEntry,
  buildPenaltyAttempt,
  buildPlan,
  buildWarmupRun,
} from '../../../test/builders';
import { advanceTime, suspendApp } from '../../../test/device';
import { openTab, press, renderApp, typeText } from '../../../test/renderApp';
import * as appTextModule from '../../components/ui/AppText';

const MINUTE_MS = 60_000;
const plan = buildPlan();
const imminentPlan = buildPlan({ kickoffAt: '2027-01-16T11:00:00.000Z', intensity: 4 });
const playedPlan = buildPlan({ kickoffAt: '2027-01-15T19:00:00.000Z', status: 'played' });
const focusSessions = [
  buildFocusSession({ planId: imminentPlan.id, createdAt: '2027-01-16T09:00:00.000Z' }),
];

afterEach(() => jest.restoreAllMocks());

describe('with no data', () => {
  test('shows the date and the empty state', async () => {
    await renderApp();
    expect(screen.getByText('Saturday 16 January')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No match planned' })).toBeOnTheScreen();
  });

  test('says how to earn the first badge', async () => {
    await renderApp();
    expect(screen.getByText('Save a plan to earn First Whistle')).toBeOnTheScreen();
  });

  test.each([
    ['Create plan', 'New plan'],
    ['New plan', 'New plan'],
    ['Warm-up', 'Warm-up'],
    ['Focus', 'Focus'],
    ['Penalty', 'Penalty prep'],
    ['Settings', 'Settings'],
    ['How Floodlit works', 'How Floodlit works'],
  ])('"%s" opens the screen "%s"', async (buttonName, heading) => {
    await renderApp();
    await press(buttonName);
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('the next match', () => {
  test('shows checklist completion', async () => {
    await renderApp({ plans: [plan], checklistItems: buildChecklist(plan.id, 3) });
    expect(screen.getByText('3/5')).toBeOnTheScreen();
  });

  test('follows a 12-hour clock', async () => {
    const clock = { getNow: () => new Date(), uses24HourClock: () => false };
    await renderApp({ plans: [plan] }, { clock });
    expect(screen.getByText('Today 3:00 pm')).toBeOnTheScreen();
  });

  test('counts down each second', async () => {
    await renderApp({ plans: [plan] });
    await advanceTime(2000);
    expect(screen.getByRole('timer')).toHaveTextContent('04hrs59min58sec');
  });

  test('counts days when the kickoff is far off', async () => {
    await renderApp({ plans: [buildPlan({ kickoffAt: '2027-01-23T11:30:00.000Z' })] });
    expect(screen.getByRole('timer')).toHaveTextContent('07days01hrs30min');
  });

  test('renders only the countdown on a tick', async () => {
    const appTextSpy = jest.spyOn(appTextModule, 'AppText');
    await renderApp({ plans: [plan] });
    await advanceTime(5000);
    appTextSpy.mockClear();
    await advanceTime(1000);
    const renderedTexts = appTextSpy.mock.calls.map(([props]) => props.children);
    expect(renderedTexts).toEqual(['04', 'hrs', '59', 'min', '54', 'sec']);
  });

  test('does not tick while another tab is open', async () => {
    await renderApp({ plans: [plan] });
    await openTab('Prepare');
    await advanceTime(2000);
    const countdown = screen.getByRole('timer', { includeHiddenElements: true });
    expect(countdown).toHaveTextContent('05hrs00min00sec');
  });

  test('reads "Under way" when left open across kickoff', async () => {
    await renderApp({ plans: [buildPlan({ kickoffAt: '2027-01-16T10:01:00.000Z' })] });
    await advanceTime(MINUTE_MS, MINUTE_MS);
    expect(screen.getByText('Under way')).toBeOnTheScreen();
  });

  test('leaves Home when left open until three hours after kickoff', async () => {
    await renderApp({ plans: [buildPlan({ kickoffAt: '2027-01-16T07:01:00.000Z' })] });
    await advanceTime(MINUTE_MS, MINUTE_MS);
    expect(screen.getByText('No match planned')).toBeOnTheScreen();
  });

  test('becomes today’s when left open across midnight', async () => {
    jest.setSystemTime(new Date('2027-01-15T23:59:00.000Z'));
    await renderApp({ plans: [plan] });
    expect(screen.getByText('Tomorrow 15:00')).toBeOnTheScreen();
    await advanceTime(MINUTE_MS, MINUTE_MS);
    expect(screen.getByText('Today 15:00')).toBeOnTheScreen();
    expect(screen.getByText('Saturday 16 January')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Matchday' })).toBeOnTheScreen();
  });

  test('catches up on return from the background', async () => {
    await renderApp({ plans: [plan] });
    await suspendApp(90 * MINUTE_MS);
    expect(screen.getByRole('timer', { name: 'Kickoff in 3 hrs 30 min' })).toBeOnTheScreen();
  });
});

describe('Up next', () => {
  test.each([
    [0, 'Boots, Shin pads +3'],
    [3, 'Water, ID card'],
  ])('with %i items ticked names "%s"', async (doneCount, expectedText) => {
    await renderApp({ plans: [plan], checklistItems: buildChecklist(plan.id, doneCount) });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the kit list', async () => {
    await renderApp({ plans: [plan], checklistItems: buildChecklist(plan.id) });
    await press('Open kit list');
    expect(screen.getByRole('checkbox', { name: 'Boots' })).toBeOnTheScreen();
  });

  test('opens focus with the cue of the plan', async () => {
    await renderApp({ plans: [{ ...imminentPlan, focusCue: 'Next ball' }] });
    await press('Start focus');
    expect(screen.getByDisplayValue('Next ball')).toBeOnTheScreen();
  });

  test('starts the suggested warm-up for the plan in one tap', async () => {
    const app = await renderApp({ plans: [imminentPlan], focusSessions });
    await press('Start warm-up');
    expect(app.getStoredRecords('activeWarmups')).toMatchObject([
      { routineId: 'power', planId: imminentPlan.id },
    ]);
  });

  test('resumes a warm-up that persisted across a restart', async () => {
    const app = await renderApp({ plans: [imminentPlan], focusSessions });
    await press('Start warm-up');
    await app.restart(MINUTE_MS);
    await press('Resume warm-up');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('shows the cue when every step is done', async () => {
    const run = buildWarmupRun({ planId: imminentPlan.id, startedAt: '2027-01-16T09:30:00.000Z' });
    await renderApp({ plans: [imminentPlan], focusSessions, warmupRuns: [run] });
    expect(screen.getByText('Your cue: Scan before it arrives')).toBeOnTheScreen();
  });

  test('opens the journal editor with the goal of the match', async () => {
    await renderApp({ plans: [playedPlan] });
    await press('Reflect');
    expect(screen.getByText(playedPlan.goal)).toBeOnTheScreen();
  });

  test('saves a linked reflection in five taps', async () => {
    const app = await renderApp({ plans: [playedPlan] });
    await press('Reflect');
    await press('Rating 8', 'radio');
    await press('Good', 'radio');
    await press(/^CB/, 'radio');
    await typeText('What went well', 'Won my headers');
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')).toMatchObject([{ planId: playedPlan.id }]);
  });

  test('keeps a dismissed reflection away after a restart', async () => {
    const app = await renderApp({ plans: [playedPlan] });
    await press('Dismiss reflection');
    await app.restart();
    expect(screen.queryByText('Up next')).toBeNull();
  });
});

describe('rating, form and badge', () => {
  const journalEntries = [
    buildJournalEntry({ rating: 6, matchDate: '2026-10-10' }),
    buildJournalEntry({ rating: 8, matchDate: '2026-10-03' }),
  ];

  test('takes the last rating from the latest match date', async () => {
    await renderApp({ journalEntries });
    expect(screen.getByLabelText('Last rating: 6 out of 10, Sat 10 Oct 2026')).toBeOnTheScreen();
  });

  test.each([
    ['70 out of 100, From 2 matches', { journalEntries }],
    ['73 out of 100, From 2 matches, focus', { journalEntries, focusSessions }],
    [
      '0 out of 100, From penalties',
      { penaltyAttempts: [buildPenaltyAttempt({ outcome: 'missed' })] },
    ],
    ['–, Nothing logged yet', { plans: [plan] }],
  ])('shows the all-time form as "%s"', async (expectedText, collections) => {
    await renderApp(collections);
    expect(screen.getByLabelText(`Form: ${expectedText}`)).toBeOnTheScreen();
  });

  test('opens the detail of the newest badge', async () => {
    await renderApp({
      badgeUnlocks: [
        { badgeId: 'iceCold', unlockedAt: '2027-01-10T10:00:00.000Z' },
        { badgeId: 'spotKick', unlockedAt: '2027-01-03T10:00:00.000Z' },
      ],
    });
    await press('Newest badge: Ice Cold');
    expect(screen.getByRole('heading', { name: 'Ice Cold' })).toBeOnTheScreen();
  });
});
