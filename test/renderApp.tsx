import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { parseDocument } from '../src/storage/documentFormat';
import { getDocumentKey } from '../src/storage/storageKeys';
import { advanceTime, installDeviceFakes } from './device';
import { createFakeServices } from './fakeServices';
import { createMemoryStorage } from './memoryStorage';
import { serializeCollections } from './serializeCollections';

async function launchApp(services) {
  await render(<App services={services} />);
  await act(async () => undefined);
}

/** Renders the real navigator and store on fakes. `collections` is what storage holds at launch. */
export async function renderApp(collections = {}, serviceOverrides = {}) {
  installDeviceFakes();
  const services = createFakeServices({
    storage: createMemoryStorage(serializeCollections(collections)),
    ...serviceOverrides,
  });
  await launchApp(services);
  return {
    ...services,
    getStoredRecords: (name) =>
      parseDocument(name, services.storage.values.get(getDocumentKey(name)) ?? null).records,
    /** Ends the process, lets `downtimeMs` pass and launches again on the same storage. */
    async restart(downtimeMs = 0) {
      await screen.unmount();
      jest.setSystemTime(Date.now() + downtimeMs);
      await launchApp(services);
    },
  };
}

export async function press(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
}

/** Presses a button that closes a sheet, and waits until the sheet has closed. */
export async function pressInSheet(name, role = 'button') {
  await press(name, role);
  await advanceTime(200);
}

export function getTab(name) {
  return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export async function openTab(name) {
  await fireEvent.press(getTab(name));
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Confirms `value` in the open date or time picker. */
export async function pickDateTime(value) {
  const { onConfirm, onClose } = screen.getByTestId('date-time-picker').props;
  await act(async () => {
    onConfirm(value);
    onClose();
  });
}
