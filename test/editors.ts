import { screen } from '@testing-library/react-native';
import { openTab, press, typeText } from './renderApp';

export async function openNewEntry() {
  await openTab('Journal');
  await press('New entry');
}

/** Fills every required field of the journal editor. */
export async function fillEntry(wentWell = 'Won my headers') {
  await press('Rating 8', 'radio');
  await press('Good', 'radio');
  await press('CB, Centre back', 'radio');
  await typeText('What went well', wentWell);
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}
