import { COLLECTION_NAMES, EMPTY_COLLECTIONS } from '../src/domain/collections';
import { createAppStore } from '../src/store/createAppStore';
import { createFakeServices } from './fakeServices';
import { createIosStorage } from './iosStorage';
import { createMemoryStorage } from './memoryStorage';

export const STORAGE_FAKES = [
  ['Android', createMemoryStorage],
  ['iOS', createIosStorage],
];

/** Starts a new process on `storage`: the real store, hydrated, with no screen. */
export async function launchStore(storage, serviceOverrides = {}) {
  storage.reopen?.();
  const services = createFakeServices({ storage, ...serviceOverrides });
  const { store, actions } = createAppStore(services);
  await actions.hydrate();
  return {
    ...actions,
    fileTransfer: services.fileTransfer,
    getState: store.getState,
    getCollections: () =>
      Object.fromEntries(COLLECTION_NAMES.map((name) => [name, store.getState()[name]])),
    getMessages: () => store.getState().toasts.flatMap(({ message }) => message ?? []),
  };
}

/** As `launchStore`, with every injected fault removed first. */
export function relaunchStore(storage) {
  storage.acceptReads();
  storage.acceptWrites();
  return launchStore(storage);
}

/** Offers `text` to the store's file picker and restores it. */
export async function restoreText(app, text) {
  app.fileTransfer.pickFile.mockResolvedValueOnce(buildPickedFile(text));
  const backup = await app.pickBackup();
  return backup !== undefined && app.restoreBackup(backup);
}

export function buildPickedFile(text) {
  return { byteCount: Buffer.byteLength(text), readText: async () => text };
}

export function buildBackup(collections) {
  return {
    createdAt: '2027-01-10T18:00:00.000Z',
    incompleteCollections: [],
    collections: { ...EMPTY_COLLECTIONS, ...collections },
  };
}
