import * as v from 'valibot';
import type { GuardedStorage } from './guardedStorage';
import { StorageError } from './storageError';
import { getUndoKey, TRANSACTION_KEY, UNDO_KEY_PREFIX } from './storageKeys';

export type KeyChange = { key: string; previousText: string | null; text: string };

export type AtomicStorage = {
  listKeys: () => Promise<string[]>;
  read: (key: string) => Promise<string | null>;
  /** Stores all of `changes` or none, even if the process dies between two writes. */
  write: (changes: KeyChange[]) => Promise<void>;
  /** Removes every key or none, even if the process dies between two removals. */
  clear: () => Promise<void>;
  /** Completes the clean-up that a failed or interrupted operation left. */
  repair: () => Promise<void>;
};

const markerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('clear') }),
    v.object({
      type: v.literal('write'),
      keys: v.array(v.object({ key: v.string(), hasUndoCopy: v.boolean() })),
    }),
  ]),
);

type PreviousTexts = Map<string, string | null>;

/** Clean-up that has to succeed before the next write. Reads already show its result. */
type PendingRepair =
  | { type: 'none' }
  | { type: 'clear' }
  | { type: 'removeMarker' }
  | { type: 'rollBack'; previousTexts: PreviousTexts };

/**
 * Adds transactions to a key-value store with an undo log. A write of several keys copies their
 * previous texts to undo keys, stores a marker, stores the new texts and commits by removing the
 * marker. Calls must not overlap.
 */
export function createAtomicStorage(storage: GuardedStorage): AtomicStorage {
  let pendingRepair: PendingRepair | undefined;

  async function readInterruptedTransaction(): Promise<PendingRepair> {
    const marker = v.safeParse(markerSchema, await storage.read(TRANSACTION_KEY));
    if (!marker.success) return { type: 'none' };
    if (marker.output.type === 'clear') return { type: 'clear' };

    const previousTexts: PreviousTexts = new Map();
    for (const { key, hasUndoCopy } of marker.output.keys) {
      const text = hasUndoCopy ? await storage.read(getUndoKey(key)) : null;
      if (hasUndoCopy && text === null) throw new StorageError('readFailed', getUndoKey(key));
      previousTexts.set(key, text);
    }
    return { type: 'rollBack', previousTexts };
  }

  async function getPendingRepair(): Promise<PendingRepair> {
    pendingRepair ??= await readInterruptedTransaction();
    return pendingRepair;
  }

  async function removeUndoCopies(): Promise<void> {
    for (const key of await storage.listKeys()) {
      if (key.startsWith(UNDO_KEY_PREFIX)) await storage.write(key, null);
    }
  }

  async function writeUndoCopies(previousTexts: PreviousTexts): Promise<void> {
    for (const [key, text] of previousTexts) {
      if (text !== null) await storage.write(getUndoKey(key), text);
    }
  }

  async function writeTexts(texts: PreviousTexts, previousTexts: PreviousTexts): Promise<void> {
    const needsMarker = texts.size > 1;
    if (needsMarker) {
      const keys = [...previousTexts].map(([key, text]) => ({ key, hasUndoCopy: text !== null }));
      await storage.write(TRANSACTION_KEY, JSON.stringify({ type: 'write', keys }));
    }
    for (const [key, text] of texts) await storage.write(key, text);
    if (needsMarker) await storage.write(TRANSACTION_KEY, null);
  }

  async function removeAllKeys(): Promise<void> {
    for (const key of await storage.listKeys()) {
      if (key !== TRANSACTION_KEY) await storage.forceWrite(key, null);
    }
    await storage.forceWrite(TRANSACTION_KEY, null);
  }

  async function repair(): Promise<void> {
    const task = await getPendingRepair();
    if (task.type === 'clear') await removeAllKeys();
    if (task.type === 'removeMarker') await storage.write(TRANSACTION_KEY, null);
    if (task.type === 'rollBack') await writeTexts(task.previousTexts, task.previousTexts);
    pendingRepair = { type: 'none' };
  }

  return {
    repair,

    async listKeys() {
      return (await getPendingRepair()).type === 'clear' ? [] : storage.listKeys();
    },

    async read(key) {
      const task = await getPendingRepair();
      if (task.type === 'clear') return null;
      const previousText = task.type === 'rollBack' ? task.previousTexts.get(key) : undefined;
      return previousText === undefined ? storage.read(key) : previousText;
    },

    async write(changes) {
      if (changes.length === 0) return;
      await repair();
      const previousTexts = new Map(changes.map(({ key, previousText }) => [key, previousText]));
      if (changes.length > 1) await writeUndoCopies(previousTexts);
      // A rejected write can stay in AsyncStorage's cache on iOS, so one key is rolled back too.
      pendingRepair = { type: 'rollBack', previousTexts };
      await writeTexts(new Map(changes.map(({ key, text }) => [key, text])), previousTexts);
      pendingRepair = { type: 'none' };
      // The write has committed. An undo copy without a marker is ignored and removed later.
      await removeUndoCopies().catch(() => undefined);
    },

    async clear() {
      await repair();
      pendingRepair = { type: 'removeMarker' };
      await storage.forceWrite(TRANSACTION_KEY, JSON.stringify({ type: 'clear' }));
      pendingRepair = { type: 'clear' };
      // The marker has committed the deletion. The next write or launch resumes a failed removal.
      await repair().catch(() => undefined);
    },
  };
}
