import { screen } from '@testing-library/react-native';
import { buildJournalEntry } from '../../../test/builders';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { openTab, press, pressInSheet, renderApp } from '../../../test/renderApp';
import { serializeCollections } from '../../../test/serializeCollections';

const JOURNAL_KEY = 'floodlit:journalEntries';
const CORRUPT_NOTICE = 'Journal entries: Saved data is damaged';
const UNREADABLE_NOTICE = 'Journal entries: Couldn’t be read';

const renderWithValues = (values) => renderApp({}, { storage: createMemoryStorage(values) });

test.each([
  [CORRUPT_NOTICE, { [JOURNAL_KEY]: '{"vers' }],
  [
    'Penalties: Some records are damaged',
    { 'floodlit:penaltyAttempts': '{"version":1,"records":[[]]}' },
  ],
  ['Match plans: From a newer Floodlit. Update the app', { 'floodlit:plans': '{"version":2}' }],
  ['Match plans and 1 more: Saved data is damaged', { 'floodlit:plans': '{', [JOURNAL_KEY]: '{' }],
  [
    'Match plans and 1 more: Couldn’t be loaded',
    { 'floodlit:plans': '{"version":2}', [JOURNAL_KEY]: '{' },
  ],
])('opens on Home with the notice "%s"', async (name, values) => {
  await renderWithValues(values);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('explains in a sheet what is kept', async () => {
  await renderWithValues({ [JOURNAL_KEY]: '{"vers' });
  await press(CORRUPT_NOTICE);
  expect(screen.getByText(/The damaged data is kept and goes into your backups/)).toBeOnTheScreen();
});

test('can be hidden', async () => {
  await renderWithValues({ [JOURNAL_KEY]: '{"vers' });
  await press(CORRUPT_NOTICE);
  await pressInSheet('Hide this notice');
  expect(screen.queryByRole('button', { name: CORRUPT_NOTICE })).toBeNull();
});

describe('for an unreadable collection', () => {
  async function openUnreadableNotice() {
    const journalEntries = [buildJournalEntry({ wentWell: 'Won my headers' })];
    const storage = createMemoryStorage(serializeCollections({ journalEntries }));
    storage.rejectReadsWhere((key) => key === JOURNAL_KEY);
    await renderApp({}, { storage });
    await press(UNREADABLE_NOTICE);
    return storage;
  }

  test('Try again loads the records once the read succeeds', async () => {
    (await openUnreadableNotice()).acceptReads();
    await pressInSheet('Try again');
    await openTab('Journal');
    expect(screen.getByText(/Won my headers/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: UNREADABLE_NOTICE })).toBeNull();
  });

  test('Try again says to reopen the app when the read fails again', async () => {
    await openUnreadableNotice();
    await pressInSheet('Try again');
    const name = 'Still can’t read it. Nothing is lost. Close and reopen Floodlit.';
    expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  });
});
