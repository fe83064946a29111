import { buildJournalEntry } from '../../test/builders';
import { createFakeServices } from '../../test/fakeServices';
import { createMemoryStorage } from '../../test/memoryStorage';
import { serializeCollections } from '../../test/serializeCollections';
import { createAppStore } from './createAppStore';

test('keeps the link of an edited entry while the plans document is corrupt', async () => {
  const entry = buildJournalEntry({ planId: 'plan-in-recovery' });
  const storage = createMemoryStorage({
    ...serializeCollections({ journalEntries: [entry] }),
    'floodlit:plans': '{"version":1,"rec',
  });
  const { store, actions } = createAppStore(createFakeServices({ storage }));
  await actions.hydrate();
  await actions.saveJournalEntry({ ...entry, rating: 9 });
  expect(store.getState().journalEntries).toMatchObject([
    { rating: 9, planId: 'plan-in-recovery' },
  ]);
});
