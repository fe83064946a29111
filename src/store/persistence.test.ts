import { createStore } from 'zustand/vanilla';
import { buildFocusSession, buildJournalEntry } from '../../test/builders';
import { createFakeServices } from '../../test/fakeServices';
import { launchStore } from '../../test/launchStore';
import { createMemoryStorage } from '../../test/memoryStorage';
import { serializeCollections } from '../../test/serializeCollections';
import { createRepository } from '../storage/repository';
import { INITIAL_STATE } from './appState';
import { createPersistence } from './persistence';
import { createToastActions } from './toastActions';

test.each(['save', 'saveSilently'])('%s rethrows a programming error', async (methodName) => {
  const services = createFakeServices();
  const store = createStore(() => INITIAL_STATE);
  const repository = createRepository(services.storage);
  const toastActions = createToastActions(store);
  const persistence = createPersistence({ store, services, repository, toastActions });

  const result = persistence[methodName](['plans'], ({ plans }) => plans[0].id);
  await expect(result).rejects.toThrow(TypeError);
});

test('save refuses an invalid record with a toast', async () => {
  const app = await launchStore(createMemoryStorage());
  expect(await app.saveJournalEntry(buildJournalEntry({ rating: 11 }))).toBe(false);
  expect(app.getMessages()).toEqual([
    'Couldn’t save. Nothing is lost. Check what you entered and try again.',
  ]);
});

describe('a link to a plan that is not stored', () => {
  test('is dropped from a new record', async () => {
    const app = await launchStore(createMemoryStorage());
    await app.saveFocusSession(buildFocusSession({ planId: 'deleted-plan' }));
    expect(app.getState().focusSessions[0]).not.toHaveProperty('planId');
  });

  test('is kept on a stored record, whose plan a backup can bring back', async () => {
    const session = buildFocusSession({ planId: 'damaged-plan' });
    const values = { ...serializeCollections({ focusSessions: [session] }), 'floodlit:plans': '{' };
    const app = await launchStore(createMemoryStorage(values));
    await app.saveFocusSession(buildFocusSession());
    expect(app.getState().focusSessions[0]).toEqual(session);
  });
});
