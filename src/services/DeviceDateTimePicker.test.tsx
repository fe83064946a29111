import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime } from '../../test/device';
import { press, pressInSheet, renderApp } from '../../test/renderApp';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

// On Android the library requires these four native modules when it is imported.
function mockDialogModule() {
  return { __esModule: true, default: { open: jest.fn(), dismiss: jest.fn() } };
}
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () =>
  mockDialogModule(),
);

const SELECTED_TIMESTAMP = Date.parse('2027-01-20T15:00:00.000Z');
// The kickoff field renders again each minute.
const RENDER_INTERVAL_MS = 60_000;

async function openDatePicker() {
  await renderApp({}, { DateTimePicker: DeviceDateTimePicker });
  await press('New plan');
  await press('Kickoff date: Sat 16 Jan');
}

function expectKickoffDate(text) {
  expect(screen.getByRole('button', { name: `Kickoff date: ${text}` })).toBeOnTheScreen();
}

function defineIosTests() {
  const getNativePicker = () =>
    screen.container.queryAll(({ type }) => type === 'RNDateTimePicker')[0];
  const selectDate = () =>
    fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: SELECTED_TIMESTAMP } });

  beforeEach(openDatePicker);

  test('uses the dark theme', () => {
    expect(getNativePicker()).toHaveProp('themeVariant', 'dark');
  });

  test('keeps its selection when the parent renders again', async () => {
    await selectDate();
    await advanceTime(RENDER_INTERVAL_MS, RENDER_INTERVAL_MS);
    expect(getNativePicker()).toHaveProp('date', SELECTED_TIMESTAMP);
  });

  test('confirms the selection on Done', async () => {
    await selectDate();
    await pressInSheet('Done');
    expectKickoffDate('Wed 20 Jan');
  });

  test('drops the selection when the sheet is closed', async () => {
    await selectDate();
    await pressInSheet('Close sheet');
    expectKickoffDate('Sat 16 Jan');
  });
}

function defineAndroidTests() {
  const dateDialog = jest.requireMock(
    '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  ).default;
  let dialogResult;

  beforeEach(async () => {
    dateDialog.open
      .mockReset()
      .mockImplementation(
        () => new Promise((resolve, reject) => (dialogResult = { resolve, reject })),
      );
    await openDatePicker();
  });

  test('opens the dialog on the current value, with today as the minimum', () => {
    expect(dateDialog.open.mock.calls[0][0]).toMatchObject({
      value: Date.parse('2027-01-16T15:00:00.000Z'),
      minimumDate: Date.parse('2027-01-16T00:00:00.000Z'),
    });
  });

  test('does not reopen the dialog when the parent renders again', async () => {
    await advanceTime(RENDER_INTERVAL_MS, RENDER_INTERVAL_MS);
    expect(dateDialog.open).toHaveBeenCalledTimes(1);
  });

  test('confirms the selection on OK', async () => {
    await act(async () =>
      dialogResult.resolve({ action: 'dateSetAction', timestamp: SELECTED_TIMESTAMP }),
    );
    expectKickoffDate('Wed 20 Jan');
  });

  test.each([
    ['is dismissed', () => dialogResult.resolve({ action: 'dismissedAction' })],
    ['fails', () => dialogResult.reject(new Error('Injected dialog failure'))],
  ])('can open again after the dialog %s', async (_name, closeDialog) => {
    await act(async () => closeDialog());
    await press('Kickoff date: Sat 16 Jan');
    expect(dateDialog.open).toHaveBeenCalledTimes(2);
  });
}

describe(Platform.OS, Platform.OS === 'ios' ? defineIosTests : defineAndroidTests);
