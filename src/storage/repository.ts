import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  EMPTY_COLLECTIONS,
} from '../domain/collections';
import { BACKUP_COLLECTION_NAMES } from '../domain/mergeCollections';
import {
  findOtherPlanIds,
  LINKED_COLLECTION_NAMES,
  type LinkedRecord,
  unlinkOtherPlans,
} from '../domain/planLinks';
import type { KeyValueStorage } from '../services/services';
import { createAtomicStorage, type KeyChange } from './atomicStorage';
import type { Backup, RecoveryCopy } from './backupFormat';
import {
  MAX_DOCUMENT_BYTES,
  type ParsedDocument,
  parseDocument,
  serializeDocument,
  sortRecords,
} from './documentFormat';
import { createGuardedStorage } from './guardedStorage';
import { readRecoveryCopies, storeRecoveryCopy } from './recoveryCopies';
import { ignoreStorageError, StorageError } from './storageError';
import { getDocumentKey } from './storageKeys';

export type StorageProblem = {
  collectionName: CollectionName;
  type: 'unreadable' | 'corrupt' | 'invalidRecords' | 'newerVersion';
};

/** Returns the collections to store. One that is omitted or returned as given is not written. */
export type CollectionsUpdate<Name extends CollectionName> = (
  current: Pick<Collections, Name>,
) => Partial<Pick<Collections, NoInfer<Name>>>;

type Snapshot = Omit<Backup, 'createdAt'> & { recoveryCopies: RecoveryCopy[] };

export type Repository = {
  /** A collection that cannot be read is empty, and is listed in `problems`. */
  load: () => Promise<{ collections: Collections; problems: StorageProblem[] }>;
  /** Reads, modifies and writes `names` in one transaction. Rejects with a `StorageError`. */
  update: <Name extends CollectionName>(
    names: readonly Name[],
    getChanges: CollectionsUpdate<Name>,
  ) => Promise<Pick<Collections, Name>>;
  /** Everything that a backup holds, read with no write in between. */
  readSnapshot: () => Promise<Snapshot>;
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
    if (!document.unparsedText || document.problem === 'newerVersion') return;
    await storeRecoveryCopy(storage, document.name, document.unparsedText);
  }

  async function load(): ReturnType<Repository['load']> {
    const documents: StoredDocument[] = [];
    const problems: StorageProblem[] = [];
    for (const collectionName of COLLECTION_NAMES) {
      const document = await readDocument(collectionName).catch(ignoreStorageError);
      const type = document ? document.problem : 'unreadable';
      if (document) documents.push(document);
      if (type) problems.push({ collectionName, type });
    }
    // Both steps run again before a write that depends on them, so a failure here loses nothing.
    await storage.repair().catch(ignoreStorageError);
    for (const document of documents)
      await preserveUnparsedText(document).catch(ignoreStorageError);
    return { collections: toCollections(documents), problems };
  }

  async function readSnapshot(): Promise<Snapshot> {
    const documents: StoredDocument[] = [];
    const incompleteCollections: CollectionName[] = [];
    const recoveryCopies: RecoveryCopy[] = [];
    for (const collectionName of BACKUP_COLLECTION_NAMES) {
      const document = await readDocument(collectionName).catch(ignoreStorageError);
      const storedCopies = await readRecoveryCopies(storage, collectionName).catch(
        ignoreStorageError,
      );
      if (document) documents.push(document);
      if (!document || !storedCopies || document.problem === 'newerVersion') {
        incompleteCollections.push(collectionName);
      }
      for (const text of new Set([...(storedCopies ?? []), document?.unparsedText])) {
        if (text) recoveryCopies.push({ collectionName, text });
      }
    }
    return { collections: toCollections(documents), incompleteCollections, recoveryCopies };
  }

  /**
   * Drops a new link to a plan that was deleted while its record was open. A stored link is kept,
   * because its plan may be in a recovery copy or a backup.
   */
  async function removeDanglingLinks(
    current: Collections,
    changes: Partial<Collections>,
  ): Promise<Partial<Collections>> {
    const entries = [];
    for (const name of LINKED_COLLECTION_NAMES) {
      const records = changes[name] ?? [];
      const storedLinks = current[name].map(({ planId }) => planId);
      if (findOtherPlanIds(records, storedLinks).length === 0) continue;
      const plans = changes.plans ?? toCollections([await readDocument('plans')]).plans;
      const knownPlanIds = [...storedLinks, ...plans.map(({ id }) => id)];
      entries.push([name, unlinkOtherPlans<LinkedRecord>(records, knownPlanIds)]);
    }
    return { ...changes, ...Object.fromEntries(entries) };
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

    const current = toCollections(documents);
    const changes = await removeDanglingLinks(current, getChanges(current));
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
    readSnapshot: () => enqueueTask(readSnapshot),
    deleteAll: () => enqueueTask(storage.clear),
  };
}
