import { COLLECTION_NAMES, type Collections } from '../src/domain/collections';
import { serializeDocument } from '../src/storage/documentFormat';
import { getDocumentKey } from '../src/storage/storageKeys';

/** The storage keys and values that hold `collections`. */
export function serializeCollections(collections: Partial<Collections>): Record<string, string> {
  const values: Record<string, string> = {};
  for (const name of COLLECTION_NAMES) {
    const records = collections[name];
    if (records?.length) values[getDocumentKey(name)] = serializeDocument(name, records);
  }
  return values;
}
