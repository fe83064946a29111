import type { KeyValueStorage } from '../src/services/services';

export type MemoryStorage = KeyValueStorage & {
  /** What a new process would find. */
  values: Map<string, string>;
  /** Rejects writes to `key`, or to every key, until `acceptWrites`. */
  rejectWrites: (key?: string) => void;
  acceptWrites: () => void;
};

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  let isWriteRejected = (_key: string): boolean => false;

  function checkWrite(key: string): void {
    if (isWriteRejected(key)) throw new Error(`Injected write failure: key=${key}`);
  }

  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      checkWrite(key);
      values.set(key, value);
    },
    async removeItem(key) {
      checkWrite(key);
      values.delete(key);
    },
    rejectWrites(rejectedKey) {
      isWriteRejected = (key) => rejectedKey === undefined || key === rejectedKey;
    },
    acceptWrites() {
      isWriteRejected = () => false;
    },
  };
}
