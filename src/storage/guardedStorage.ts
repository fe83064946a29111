import type { KeyValueStorage } from '../services/services';
import { StorageError } from './storageError';
import { KEY_PREFIX } from './storageKeys';

export type GuardedStorage = {
  hasKey: (key: string) => Promise<boolean>;
  /** The keys that may hold a value. On iOS that includes a key whose write was rejected. */
  listKeys: () => Promise<string[]>;
  /** Resolves to `null` only when `key` is not stored. */
  read: (key: string) => Promise<string | null>;
  /** `null` removes `key`. Rejects while a write could orphan an unreadable value. */
  write: (key: string, text: string | null) => Promise<void>;
  /** As `write`, for deleting all data, where an unreadable value needs no protection. */
  forceWrite: (key: string, text: string | null) => Promise<void>;
};

/**
 * Distinguishes "absent" from "unreadable". After a failed file read, AsyncStorage on iOS drops the
 * key from its in-memory manifest and returns `null` for it. A later write to any key can persist
 * that manifest and orphan the file, so every write is refused until the process restarts.
 */
export function createGuardedStorage(storage: KeyValueStorage): GuardedStorage {
  let storedKeys: Set<string> | undefined;
  const unreadableKeys = new Set<string>();
  const rejectedKeys = new Set<string>();

  async function getStoredKeys(): Promise<Set<string>> {
    try {
      storedKeys ??= new Set(
        (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)),
      );
      return storedKeys;
    } catch (error) {
      throw new StorageError('readFailed', KEY_PREFIX, error);
    }
  }

  async function hasKey(key: string): Promise<boolean> {
    return (await getStoredKeys()).has(key);
  }

  async function listKeys(): Promise<string[]> {
    return [...new Set([...(await getStoredKeys()), ...rejectedKeys])];
  }

  async function read(key: string): Promise<string | null> {
    if (!(await hasKey(key))) return null;
    const text = await storage.getItem(key).catch((error: unknown) => {
      unreadableKeys.add(key);
      throw new StorageError('readFailed', key, error);
    });
    if (text === null && unreadableKeys.has(key)) throw new StorageError('readFailed', key);
    unreadableKeys.delete(key);
    // With no earlier rejection, `null` means an empty value or a missing file: nothing to protect.
    return text ?? '';
  }

  async function forceWrite(key: string, text: string | null): Promise<void> {
    const keys = await getStoredKeys();
    try {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    } catch (error) {
      rejectedKeys.add(key);
      throw new StorageError('writeFailed', key, error);
    }
    rejectedKeys.delete(key);
    unreadableKeys.delete(key);
    if (text === null) keys.delete(key);
    else keys.add(key);
  }

  async function write(key: string, text: string | null): Promise<void> {
    for (const unreadableKey of unreadableKeys) {
      // A repeated rejection leaves the manifest intact. Only `null` shows a dropped key.
      const retriedText = await storage.getItem(unreadableKey).catch(() => undefined);
      if (retriedText === null) throw new StorageError('readFailed', unreadableKey);
      if (retriedText !== undefined) unreadableKeys.delete(unreadableKey);
    }
    await forceWrite(key, text);
  }

  return { hasKey, listKeys, read, write, forceWrite };
}
