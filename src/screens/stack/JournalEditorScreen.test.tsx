import { screen } from '@testing-library/react-native';
import { buildJournalEntry, buildPlan } from '../../../test/builders';
import { fillEntry, openNewEntry, queryHeading } from '../../../test/editors';
import {
  openTab,
  pickDateTime,
  press,
  pressInSheet,
  renderApp,
  typeText,
} from '../../../test/renderApp';

const REFLECTION_ERROR = 'Write what went well or what needs improvement';

const plan = buildPlan({ kickoffAt: '2027-01-15T19:00:00.000Z', status: 'played' });

function getCheckedNames() {
  return screen
    .queryAllByRole('radio', { checked: true })
    .map(({ props }) => props.accessibilityLabel);
}

describe('Reflect', () => {
  test('fills in the plan, its date and goal, and the last position alone', async () => {
    await renderApp({ plans: [plan], journalEntries: [buildJournalEntry({ position: 'DM' })] });
    await press(/^Reflect/);
    expect(screen.getByRole('button', { name: 'Match plan: Northside Rovers' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Match date: Yesterday' })).toBeOnTheScreen();
    expect(screen.getByText(plan.goal)).toBeOnTheScreen();
    expect(getCheckedNames()).toEqual(['DM, Defensive midfield']);
  });

  test('saves the very first entry in five taps from Home', async () => {
    const app = await renderApp({ plans: [plan] });
    await press(/^Reflect/);
    await press('Rating 8', 'radio');
    await press('Good', 'radio');
    await press('ST, Striker', 'radio');
    await typeText('What went well', 'Scored');
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')).toStrictEqual([
      {
        id: expect.any(String),
        matchDate: '2027-01-15',
        planId: plan.id,
        rating: 8,
        position: 'ST',
        mood: 'good',
        wentWell: 'Scored',
        improve: '',
        createdAt: '2027-01-16T10:00:00.000Z',
        updatedAt: '2027-01-16T10:00:00.000Z',
      },
    ]);
  });

  test('stores whether the goal was hit', async () => {
    const app = await renderApp({ plans: [plan] });
    await press(/^Reflect/);
    await press('Partly', 'radio');
    await fillEntry();
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')[0].goalResult).toBe('partly');
  });
});

describe('a new entry', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp();
    await openNewEntry();
  });

  test('shows every error at the first Save', async () => {
    await press('Save entry');
    for (const error of [
      'Rate your match from 1 to 10',
      'Pick how you feel',
      'Pick the position you played',
      REFLECTION_ERROR,
    ]) {
      expect(screen.getByText(error)).toBeOnTheScreen();
    }
  });

  test('is blocked when both texts are blank', async () => {
    await fillEntry(' \n');
    await press('Save entry');
    expect(screen.getByText(REFLECTION_ERROR)).toBeOnTheScreen();
    expect(app.getStoredRecords('journalEntries')).toEqual([]);
  });

  test('clears that error when the second text is typed', async () => {
    await press('Save entry');
    await typeText('What needs improvement', 'Track my runner');
    expect(screen.queryByText(REFLECTION_ERROR)).toBeNull();
  });

  test('stores a text of 500 code points', async () => {
    await fillEntry('🥅'.repeat(500));
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')[0].wentWell).toBe('🥅'.repeat(500));
  });

  test('shows the error of a 501st code point as it is typed', async () => {
    await typeText('What went well', '🥅'.repeat(501));
    expect(screen.getByText('Keep this to 500 characters or fewer')).toBeOnTheScreen();
  });

  test('rejects a future match date', async () => {
    await press('Match date: Today');
    await pickDateTime(new Date('2027-01-17T00:00:00.000Z'));
    expect(screen.getByText('Pick today or an earlier date')).toBeOnTheScreen();
  });

  test('stores the local date of the picked day', async () => {
    await press('Match date: Today');
    await pickDateTime(new Date('2026-06-12T23:00:00.000Z'));
    await fillEntry();
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')[0].matchDate).toBe('2026-06-13');
  });

  test('stores a final score that never goes below zero', async () => {
    await press('Add final score');
    await press('Us: one goal more');
    await press('Us: one goal more');
    await press('Them: one goal fewer');
    await fillEntry();
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')[0].finalScore).toEqual({
      goalsFor: 2,
      goalsAgainst: 0,
    });
  });
});

describe('a stored entry', () => {
  const entry = buildJournalEntry({
    matchDate: '2027-01-15',
    planId: plan.id,
    goalResult: 'yes',
    finalScore: { goalsFor: 2, goalsAgainst: 1 },
  });
  const SHARE_TEXT = `Northside Rovers · 15 Jan 2027
Won 2–1
Rating: 7/10
Position: Central midfield
Mood: Good

My goal: Win my first three duels
Goal hit: Yes

Went well: Kept it simple under pressure

Needs improvement: Check my shoulder before receiving`;

  async function openStoredEntry(overrides = {}) {
    const app = await renderApp({ plans: [plan], journalEntries: [{ ...entry, ...overrides }] });
    await openTab('Journal');
    await press(/^Rated 7/);
    return app;
  }

  test('keeps every value that was not edited', async () => {
    const app = await openStoredEntry();
    await press('Rating 9', 'radio');
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')).toEqual([
      { ...entry, rating: 9, updatedAt: '2027-01-16T10:00:00.000Z' },
    ]);
  });

  test('keeps a match date that a change of time zone has put in the future', async () => {
    const app = await openStoredEntry({ matchDate: '2027-01-17' });
    await press('Rating 9', 'radio');
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')).toMatchObject([
      { matchDate: '2027-01-17', rating: 9 },
    ]);
  });

  test('loses its goal result when it is unlinked', async () => {
    const app = await openStoredEntry();
    await press('Match plan: Northside Rovers');
    await pressInSheet('Unlink plan');
    await press('Save entry');
    const [{ planId, goalResult }] = app.getStoredRecords('journalEntries');
    expect([planId, goalResult]).toEqual([undefined, undefined]);
  });

  test('drops a removed final score', async () => {
    const app = await openStoredEntry();
    await press('Remove score');
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')[0]).not.toHaveProperty('finalScore');
  });

  test('is deleted after confirmation', async () => {
    const app = await openStoredEntry();
    await press('Delete');
    await pressInSheet('Delete entry');
    expect(app.getStoredRecords('journalEntries')).toEqual([]);
    expect(queryHeading('No reflections yet')).toBeOnTheScreen();
  });

  test('is previewed before anything is shared', async () => {
    const app = await openStoredEntry();
    await press('Share entry');
    expect(screen.getByText(SHARE_TEXT)).toBeOnTheScreen();
    expect(app.fileTransfer.shareText).not.toHaveBeenCalled();
  });

  test('is shared as the previewed text', async () => {
    const app = await openStoredEntry();
    await press('Share entry');
    await pressInSheet('Share');
    expect(app.fileTransfer.shareText.mock.calls).toEqual([[SHARE_TEXT]]);
  });

  test('shows an error when the share sheet fails', async () => {
    const app = await openStoredEntry();
    app.fileTransfer.shareText.mockRejectedValueOnce(new Error('Injected share failure'));
    await press('Share entry');
    await pressInSheet('Share');
    expect(screen.getByRole('alert', { name: /^Couldn’t open sharing/ })).toBeOnTheScreen();
  });
});
