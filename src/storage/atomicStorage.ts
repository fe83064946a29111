import * as v from 'valibot';
import type { GuardedStorage } from './guardedStorage';
import { ignoreStorageError } from './storageError';
import { DELETION_KEY, getUndoKey, TRANSACTION_KEY, UNDO_KEY_PREFIX } from './storageKeys';

export type KeyChange = { key: string; previousText: string | null; text: string };

export type AtomicStorage = {
  read: (key: string) => Promise<string | null>;
  /** Stores all of `changes` or none, even if the process is terminated between two writes. */
  write: (changes: readonly KeyChange[]) => Promise<void>;
  /** Removes every key or none, even if the process is terminated between two removals. */
  clear: () => Promise<void>;
  /** Completes a failed or interrupted rollback or deletion. Reads already show its result. */
  repair: () => Promise<void>;
};

type TextsByKey = Map<string, string | null>;

/** AsyncStorage on iOS keeps a value of up to this length in its manifest, a longer one in a file. */
const MAX_INLINE_LENGTH = 1024;

const markerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ key: v.string(), hasUndoCopy: v.boolean() })),
);

/** iOS deletes a value's file before it writes the manifest that holds the shorter value. */
function isAtomicWrite({ previousText, text }: KeyChange): boolean {
  return text.length > MAX_INLINE_LENGTH || (previousText ?? '').length <= MAX_INLINE_LENGTH;
}

/**
 * Adds transactions to a key-value store with an undo log. A transaction copies the previous texts
 * to undo keys, stores a marker, stores the new texts and commits by removing the marker. Calls
 * must not overlap.
 */
export function createAtomicStorage(storage: GuardedStorage): AtomicStorage {
  /** What an uncommitted transaction has to restore. `undefined` until the marker is read. */
  let rollbackTexts: TextsByKey | undefined;

  function isDeletionPending(): Promise<boolean> {
    return storage.hasKey(DELETION_KEY);
  }

  async function getRollbackTexts(): Promise<TextsByKey> {
    if (rollbackTexts) return rollbackTexts;
    const marker = v.safeParse(markerSchema, await storage.read(TRANSACTION_KEY));
    const texts: TextsByKey = new Map();
    for (const { key, hasUndoCopy } of marker.success ? marker.output : []) {
      texts.set(key, hasUndoCopy ? await storage.read(getUndoKey(key)) : null);
    }
    rollbackTexts = texts;
    return texts;
  }

  /** A rollback stores the marker again, because iOS drops a key even if its removal is rejected. */
  async function writeUnderMarker(texts: TextsByKey, previousTexts: TextsByKey): Promise<void> {
    const marker = [...previousTexts].map(([key, text]) => ({ key, hasUndoCopy: text !== null }));
    rollbackTexts = previousTexts;
    await storage.write(TRANSACTION_KEY, JSON.stringify(marker));
    for (const [key, text] of texts) await storage.write(key, text);
    await storage.write(TRANSACTION_KEY, null);
    rollbackTexts = new Map();
  }

  async function removeUndoCopies(): Promise<void> {
    for (const key of await storage.listKeys()) {
      if (key.startsWith(UNDO_KEY_PREFIX)) await storage.write(key, null);
    }
  }

  async function removeAllKeys(): Promise<void> {
    rollbackTexts = new Map();
    for (const key of await storage.listKeys()) {
      if (key !== DELETION_KEY) await storage.forceWrite(key, null);
    }
    await storage.forceWrite(DELETION_KEY, null);
  }

  async function repair(): Promise<void> {
    if (await isDeletionPending()) await removeAllKeys();
    const texts = await getRollbackTexts();
    if (texts.size > 0) await writeUnderMarker(texts, texts);
    // An undo copy without a marker is ignored, so a failed removal can wait for the next repair.
    await removeUndoCopies().catch(ignoreStorageError);
  }

  async function writeTransaction(changes: readonly KeyChange[]): Promise<void> {
    try {
      for (const { key, previousText } of changes) {
        if (previousText !== null) await storage.write(getUndoKey(key), previousText);
      }
      await writeUnderMarker(
        new Map(changes.map(({ key, text }) => [key, text])),
        new Map(changes.map(({ key, previousText }) => [key, previousText])),
      );
    } finally {
      await repair().catch(ignoreStorageError);
    }
  }

  async function writeKey(
    { key, previousText, text }: KeyChange,
    writeText: GuardedStorage['write'],
  ): Promise<void> {
    try {
      await writeText(key, text);
    } catch (error) {
      // iOS keeps a rejected value in memory, where reads find it and a later write can persist it.
      // Writing the previous text evicts it, even if that write is rejected too.
      await storage.write(key, previousText).catch(ignoreStorageError);
      throw error;
    }
  }

  return {
    repair,

    async read(key) {
      if (await isDeletionPending()) return null;
      const rollbackText = (await getRollbackTexts()).get(key);
      return rollbackText === undefined ? storage.read(key) : rollbackText;
    },

    async write(changes) {
      const [firstChange] = changes;
      if (!firstChange) return;
      await repair();
      if (changes.length > 1 || !isAtomicWrite(firstChange)) await writeTransaction(changes);
      else await writeKey(firstChange, storage.write);
    },

    async clear() {
      if (!(await isDeletionPending())) {
        await writeKey({ key: DELETION_KEY, previousText: null, text: '1' }, storage.forceWrite);
      }
      // The marker has committed the deletion. The next write or launch resumes a failed removal.
      await removeAllKeys().catch(ignoreStorageError);
    },
  };
}
