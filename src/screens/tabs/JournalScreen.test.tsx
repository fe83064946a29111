import { screen } from '@testing-library/react-native';
import { buildJournalEntry, buildList, buildPlan } from '../../../test/builders';
import { fillEntry, queryHeading } from '../../../test/editors';
import { openTab, press, renderApp, typeText } from '../../../test/renderApp';

async function openJournal(collections = {}) {
  await renderApp(collections);
  await openTab('Journal');
}

/** The accessible name of each entry, up to its notes. */
function getEntrySummaries() {
  return screen
    .queryAllByRole('button', { name: /^Rated / })
    .map(({ props }) => props.accessibilityLabel.split('. ')[0]);
}

test('lists an entry that is added from the empty state', async () => {
  await openJournal();
  await press('Add entry');
  await fillEntry();
  await press('Save entry');
  expect(getEntrySummaries()).toEqual(['Rated 8, Saturday’s match, Sat 16 Jan · CB, Good']);
});

test('groups the entries by month, latest first', async () => {
  const matchDates = ['2026-12-31', '2027-01-09', '2026-01-10', '2027-01-01'];
  await openJournal({
    journalEntries: matchDates.map((matchDate) => buildJournalEntry({ matchDate })),
  });
  expect(screen.getAllByText(/ 202\d$| · CM$/).map(({ props }) => props.children)).toEqual([
    'January 2027',
    'Sat 9 Jan · CM',
    'Fri 1 Jan · CM',
    'December 2026',
    'Thu 31 Dec · CM',
    'January 2026',
    'Sat 10 Jan · CM',
  ]);
});

test('shows three tournament matches of one date in kickoff order', async () => {
  const plans = ['12', '14', '10'].map((hour) =>
    buildPlan({ label: 'County Cup', kickoffAt: `2027-01-09T${hour}:00:00.000Z` }),
  );
  await openJournal({
    plans,
    journalEntries: plans.map(({ id }) => buildJournalEntry({ planId: id })),
  });
  expect(getEntrySummaries()).toEqual([
    'Rated 7, County Cup, Sat 9 Jan 10:00 · CM, Good',
    'Rated 7, County Cup, Sat 9 Jan 12:00 · CM, Good',
    'Rated 7, County Cup, Sat 9 Jan 14:00 · CM, Good',
  ]);
});

test('numbers the unlinked matches of one date', async () => {
  await openJournal({ journalEntries: buildList(2, () => buildJournalEntry()) });
  expect(getEntrySummaries()).toEqual([
    'Rated 7, Saturday’s match, Sat 9 Jan · Match 1 · CM, Good',
    'Rated 7, Saturday’s match, Sat 9 Jan · Match 2 · CM, Good',
  ]);
});

test('renders only the first rows of 450 entries', async () => {
  await openJournal({ journalEntries: buildList(450, () => buildJournalEntry()) });
  expect(screen.getByText('450 reflections')).toBeOnTheScreen();
  expect(getEntrySummaries()).toHaveLength(6);
});

describe('search', () => {
  const plan = buildPlan({ label: 'Atlético Norte', kickoffAt: '2027-01-09T15:00:00.000Z' });
  const journalEntries = [
    buildJournalEntry({ rating: 9, planId: plan.id }),
    buildJournalEntry({ rating: 5, matchDate: '2027-01-02', wentWell: 'Linked up with José' }),
    buildJournalEntry({ rating: 3, matchDate: '2026-12-19', improve: 'Weaker foot' }),
  ];

  beforeEach(() => openJournal({ plans: [plan], journalEntries }));

  test.each([
    ['the opponent', 'ATLETICO', 'Rated 9, Atlético Norte, Sat 9 Jan · CM, Good'],
    ['what went well', 'jose', 'Rated 5, Saturday’s match, Sat 2 Jan · CM, Good'],
    ['what needs improvement', 'wéaker', 'Rated 3, Saturday’s match, Sat 19 Dec · CM, Good'],
  ])('matches %s, ignoring case and accents', async (_name, query, expectedSummary) => {
    await typeText('Search your notes', query);
    expect(getEntrySummaries()).toEqual([expectedSummary]);
  });

  test('says when nothing matches', async () => {
    await typeText('Search your notes', 'bicycle kick');
    expect(queryHeading('Nothing found')).toBeOnTheScreen();
  });

  test.each(['Show all entries', 'Clear search'])('lists every entry again on %s', async (name) => {
    await typeText('Search your notes', 'bicycle kick');
    await press(name);
    expect(getEntrySummaries()).toHaveLength(3);
  });
});
