import { screen } from '@testing-library/react-native';
import { fillEntry, openNewEntry } from '../editors';
import { openTab, press, renderApp } from '../renderApp';

describe('9. Journal validation', () => {
  test('an entry with both texts empty is blocked with an error', async () => {
    const app = await renderApp();
    await openNewEntry();
    await fillEntry('');
    await press('Save entry');
    expect(screen.getByText('Write what went well or what needs improvement')).toBeOnTheScreen();
    expect(app.getStoredRecords('journalEntries')).toEqual([]);
  });
});

describe('10. Form score', () => {
  test.each([
    ['Home', 'Form: 70 out of 100, From 2 matches'],
    ['Progress', 'Form: 70 out of 100, Ratings 70, Based on 2 matches'],
  ])('ratings 8 and 6 with no other data show 70 on %s', async (tabName, label) => {
    await renderApp();
    for (const rating of [8, 6]) {
      await openNewEntry();
      await fillEntry();
      await press(`Rating ${rating}`, 'radio');
      await press('Save entry');
    }
    await openTab(tabName);
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});
