import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { press, pressInSheet, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await press('Settings');
  await press('About');
});

test('shows the version from package.json', () => {
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test.each([
  'Your data stays on this phone',
  /your Floodlit data is included/,
  /no claim to prevent injury or improve performance/,
])('states: %s', (statement) => {
  expect(screen.getByText(statement)).toBeOnTheScreen();
});

test.each([
  ['Barlow Condensed, SIL Open Font License 1.1', /2017 The Barlow Project/, /^TERMINATION/],
  ['Inter, SIL Open Font License 1.1', /2020 The Inter Project/, /^TERMINATION/],
  ['Ionicons, MIT License', /2015-present Ionic/, /^The above copyright notice/],
])('opens the copyright line and licence text of %s', async (name, copyright, paragraph) => {
  await press(name);
  expect(screen.getByText(copyright)).toBeOnTheScreen();
  expect(screen.getByText(paragraph)).toBeOnTheScreen();
});

test('closes a licence', async () => {
  await press('Ionicons, MIT License');
  await pressInSheet('Close sheet');
  expect(screen.queryByText(/2015-present Ionic/)).not.toBeOnTheScreen();
});
