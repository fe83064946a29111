import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  EMPTY_COLLECTIONS,
} from '../domain/collections';
import type { KeyValueStorage } from '../services/services';
import { createAtomicStorage, type KeyChange } from './atomicStorage';
import {
  MAX_DOCUMENT_BYTES,
  type ParsedDocument,
  parseDocument,
  serializeDocument,
  sortRecords,
} from './documentFormat';
import { createGuardedStorage } from './guardedStorage';
import { storeRecoveryCopy } from './recoveryCopies';
import { StorageError } from './storageError';
import { getDocumentKey } from './storageKeys';

export type StorageProblem = {
  collectionName: CollectionName;
  type: 'unreadable' | 'corrupt' | 'invalidRecords' | 'newerVersion';
};

/** Returns the collections to store. One that is omitted or returned as given is not written. */
export type CollectionsUpdate<Name extends CollectionName> = (
  current: Pick<Collections, Name>,
) => Partial<Pick<Collections, NoInfer<Name>>>;

export type Repository = {
  /** Never rejects: a collection that cannot be read is empty, and is listed in `problems`. */
  load: () => Promise<{ collections: Collections; problems: StorageProblem[] }>;
  /** Reads, modifies and writes `names` in one transaction. Rejects with a `StorageError`. */
  update: <Name extends CollectionName>(
    names: readonly Name[],
    getChanges: CollectionsUpdate<Name>,
  ) => Promise<Pick<Collections, Name>>;
  deleteAll: () => Promise<void>;
};

type StoredDocument = ParsedDocument<CollectionName> & {
  name: CollectionName;
  text: string | null;
};

function toCollections(documents: readonly StoredDocument[]): Collections {
  const entries = documents.map(({ name, records }) => [name, records]);
  return { ...EMPTY_COLLECTIONS, ...Object.fromEntries(entries) };
}

export function createRepository(keyValueStorage: KeyValueStorage): Repository {
  const storage = createAtomicStorage(createGuardedStorage(keyValueStorage));
  // Avoids parsing and validating a document again when its text has not changed.
  const documentCache = new Map<CollectionName, StoredDocument>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function readDocument(name: CollectionName): Promise<StoredDocument> {
    const text = await storage.read(getDocumentKey(name));
    const cachedDocument = documentCache.get(name);
    if (cachedDocument?.text === text) return cachedDocument;
    const document = { name, text, ...parseDocument(name, text) };
    documentCache.set(name, document);
    return document;
  }

  async function preserveUnparsedText(document: StoredDocument): Promise<void> {
    if (document.unparsedText === undefined || document.problem === 'newerVersion') return;
    await storeRecoveryCopy(storage, document.name, document.unparsedText);
  }

  async function load(): ReturnType<Repository['load']> {
    const documents: StoredDocument[] = [];
    const problems: StorageProblem[] = [];
    for (const collectionName of COLLECTION_NAMES) {
      const document = await readDocument(collectionName).catch(() => undefined);
      const type = document ? document.problem : 'unreadable';
      if (document) documents.push(document);
      if (type) problems.push({ collectionName, type });
    }
    // Both steps run again before a write that depends on them, so a failure here loses nothing.
    await storage.repair().catch(() => undefined);
    for (const document of documents) await preserveUnparsedText(document).catch(() => undefined);
    return { collections: toCollections(documents), problems };
  }

  async function update<Name extends CollectionName>(
    names: readonly Name[],
    getChanges: CollectionsUpdate<Name>,
  ): Promise<Pick<Collections, Name>> {
    const documents: StoredDocument[] = [];
    for (const name of names) {
      const document = await readDocument(name);
      if (document.problem === 'newerVersion') {
        throw new StorageError('newerVersion', getDocumentKey(name));
      }
      documents.push(document);
    }

    const changes: Partial<Collections> = getChanges(toCollections(documents));
    const keyChanges: KeyChange[] = [];
    const updatedDocuments: StoredDocument[] = [];
    for (const document of documents) {
      const { name } = document;
      const changedRecords = changes[name];
      if (!changedRecords || changedRecords === document.records) {
        updatedDocuments.push(document);
        continue;
      }
      const key = getDocumentKey(name);
      const records = sortRecords(name, changedRecords);
      const text = serializeDocument(name, records);
      if (new TextEncoder().encode(text).length > MAX_DOCUMENT_BYTES) {
        throw new StorageError('documentTooLarge', key);
      }
      await preserveUnparsedText(document);
      keyChanges.push({ key, previousText: document.text, text });
      updatedDocuments.push({ name, text, records });
    }

    await storage.write(keyChanges);
    for (const document of updatedDocuments) documentCache.set(document.name, document);
    const entries = updatedDocuments.map(({ name, records }) => [name, records]);
    return Object.fromEntries(entries);
  }

  return {
    load: () => enqueueTask(load),
    update: (names, getChanges) => enqueueTask(() => update(names, getChanges)),
    deleteAll: () => enqueueTask(storage.clear),
  };
}
