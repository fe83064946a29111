import { act, screen } from '@testing-library/react-native';
import { buildJournalEntry, buildList } from '../../../test/builders';
import { advanceTime, pressAndroidBack } from '../../../test/device';
import { fillEntry, openNewEntry, queryHeading } from '../../../test/editors';
import { openTab, press, pressInSheet, renderApp, typeText } from '../../../test/renderApp';

const WRITE_ERROR = 'Couldn’t save. Nothing is lost. Free some space on your phone and try again.';
const READ_ERROR =
  'Couldn’t read your saved data, so nothing was changed. Try again, or close and reopen Floodlit.';

describe('saving', () => {
  async function saveAfterRejectedRead() {
    const journalEntries = buildList(40, () => buildJournalEntry());
    const app = await renderApp({ journalEntries });
    await openNewEntry();
    await fillEntry();
    jest.spyOn(app.storage, 'getItem').mockRejectedValueOnce(new Error('Injected read failure'));
    await press('Save entry');
    return { app, journalEntries };
  }

  test('keeps all 40 entries when a read is rejected', async () => {
    const { app, journalEntries } = await saveAfterRejectedRead();
    expect(app.getStoredRecords('journalEntries')).toEqual(journalEntries);
  });

  test('keeps the form open with the error toast when a read is rejected', async () => {
    await saveAfterRejectedRead();
    expect(screen.getByRole('alert', { name: READ_ERROR })).toBeOnTheScreen();
    expect(screen.getByLabelText('What went well')).toHaveDisplayValue('Won my headers');
  });

  test('stores the 41st entry on a retry after a rejected read', async () => {
    const { app } = await saveAfterRejectedRead();
    await press('Save entry');
    expect(app.getStoredRecords('journalEntries')).toHaveLength(41);
  });

  test('stores one record and shows one toast when Save is tapped twice during a slow write', async () => {
    const app = await renderApp();
    await openNewEntry();
    await fillEntry();
    const { setItem } = app.storage;
    const slowSetItem = jest
      .spyOn(app.storage, 'setItem')
      .mockImplementation(async (key, value) => {
        await new Promise((resolve) => setTimeout(resolve, 100));
        await setItem(key, value);
      });
    await press('Save entry');
    await press('Save entry');
    await advanceTime(1000, 100);

    expect(app.getStoredRecords('journalEntries')).toHaveLength(1);
    expect(slowSetItem).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('alert', { name: 'Entry saved' })).toBeOnTheScreen();
    await advanceTime(3000);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the form and its text when the write fails', async () => {
    const app = await renderApp();
    await press('New plan');
    await typeText('My goal', 'Talk all game');
    app.storage.rejectWrites();
    await press('Save plan');
    expect(screen.getByRole('alert', { name: WRITE_ERROR })).toBeOnTheScreen();
    expect(screen.getByLabelText('My goal')).toHaveDisplayValue('Talk all game');
  });

  test('stores one record and shows one toast on a retry after a failed write', async () => {
    const app = await renderApp();
    await press('New plan');
    await typeText('My goal', 'Talk all game');
    app.storage.rejectWrites();
    await press('Save plan');
    app.storage.acceptWrites();
    await press('Save plan');

    expect(app.getStoredRecords('plans')).toHaveLength(1);
    expect(screen.getByRole('alert', { name: 'Badge unlocked: First Whistle' })).toBeOnTheScreen();
    await advanceTime(4000);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the editor open when a deletion fails', async () => {
    const app = await renderApp({ journalEntries: [buildJournalEntry()] });
    await openTab('Journal');
    await press(/^Rated 7/);
    app.storage.rejectWrites();
    await press('Delete');
    await pressInSheet('Delete entry');
    expect(screen.getByRole('alert', { name: WRITE_ERROR })).toBeOnTheScreen();
    expect(queryHeading('Edit entry')).toBeOnTheScreen();
  });
});

describe.each([
  ['Close', () => press('Close')],
  ['Android back', pressAndroidBack],
])('%s', (_name, requestExit) => {
  async function requestExitWithChanges() {
    const app = await renderApp();
    await press('New plan');
    await typeText('My goal', 'Talk all game');
    await requestExit();
    return app;
  }

  test('leaves an unchanged editor without asking', async () => {
    await renderApp();
    await openNewEntry();
    await requestExit();
    expect(queryHeading('New entry')).toBeNull();
  });

  test('asks before discarding changes', async () => {
    await requestExitWithChanges();
    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps the text after Keep editing', async () => {
    await requestExitWithChanges();
    await pressInSheet('Keep editing');
    expect(screen.getByLabelText('My goal')).toHaveDisplayValue('Talk all game');
  });

  test('leaves and stores nothing after Discard', async () => {
    const app = await requestExitWithChanges();
    await pressInSheet('Discard');
    expect(queryHeading('New plan')).toBeNull();
    expect(app.getStoredRecords('plans')).toEqual([]);
  });
});

test('asks before discarding a removed checklist item', async () => {
  await renderApp();
  await press('New plan');
  await press('Remove ID card');
  await press('Close');
  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

describe('rendering', () => {
  /** A host element gets a new props object whenever its component renders. */
  async function getRenderedLabels(changeForm) {
    const getPropsByLabel = () =>
      new Map(
        screen.container
          .queryAll(({ type }) => type === 'TextInput')
          .map(({ props }) => [props['aria-label'], props]),
      );
    const previousProps = getPropsByLabel();
    await changeForm();
    await act(async () => undefined);
    return [...getPropsByLabel()]
      .filter(([label, props]) => props !== previousProps.get(label))
      .map(([label]) => label);
  }

  test.each(['My goal', 'Focus cue', 'Item 3'])(
    'renders only %s on a keystroke in it',
    async (label) => {
      await renderApp();
      await press('New plan');
      expect(await getRenderedLabels(() => typeText(label, 'a'))).toEqual([label]);
    },
  );

  test.each(['What went well', 'What needs improvement'])(
    'renders only %s on a keystroke in it',
    async (label) => {
      await renderApp();
      await openNewEntry();
      expect(await getRenderedLabels(() => typeText(label, 'a'))).toEqual([label]);
    },
  );
});
