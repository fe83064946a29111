import type { CollectionName } from '../domain/collections';
import type { AtomicStorage } from './atomicStorage';
import { RECOVERY_KEY_PREFIX } from './storageKeys';

/** Stores `text` under the next free recovery key of `name`, unless one already holds it. */
export async function storeRecoveryCopy(
  storage: AtomicStorage,
  name: CollectionName,
  text: string,
): Promise<void> {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const key = `${RECOVERY_KEY_PREFIX}${name}:${copyNumber}`;
    const storedText = await storage.read(key);
    if (storedText === text) return;
    if (storedText === null) return storage.write([{ key, previousText: null, text }]);
  }
}
