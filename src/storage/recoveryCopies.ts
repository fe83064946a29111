import type { CollectionName } from '../domain/collections';
import type { AtomicStorage } from './atomicStorage';
import { getRecoveryKey } from './storageKeys';

/** The texts under the recovery keys of `name`, oldest first. */
export async function readRecoveryCopies(
  storage: AtomicStorage,
  name: CollectionName,
): Promise<string[]> {
  const texts: string[] = [];
  for (;;) {
    const text = await storage.read(getRecoveryKey(name, texts.length + 1));
    if (text === null) return texts;
    texts.push(text);
  }
}

/** Stores `text` under the next free recovery key of `name`, unless one already holds it. */
export async function storeRecoveryCopy(
  storage: AtomicStorage,
  name: CollectionName,
  text: string,
): Promise<void> {
  const texts = await readRecoveryCopies(storage, name);
  if (texts.includes(text)) return;
  await storage.write([{ key: getRecoveryKey(name, texts.length + 1), previousText: null, text }]);
}
