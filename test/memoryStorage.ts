import type { KeyValueStorage } from '../src/services/services';
import { createFaultInjector, type FaultControls } from './storageFaults';

const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

export type MemoryStorage = KeyValueStorage &
  FaultControls & {
    /** What a new process would find. */
    values: Map<string, string>;
  };

/**
 * AsyncStorage as it behaves on Android: a rejected write changes nothing, a value over 2 MB is
 * stored and then fails every read, and a write that would exceed `maxTotalLength` is rejected.
 */
export function createMemoryStorage(
  initialValues: Record<string, string> = {},
  maxTotalLength = Infinity,
): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const { controls, checkRead, checkWrite } = createFaultInjector();

  return {
    ...controls,
    values,
    async getAllKeys() {
      checkRead('*');
      return [...values.keys()];
    },
    async getItem(key) {
      checkRead(key);
      const value = values.get(key) ?? '';
      if (value.length > MAX_READABLE_LENGTH) throw new Error(`Row too big to read: key=${key}`);
      return value || null;
    },
    async setItem(key, value) {
      await checkWrite(key);
      const nextValues = [...new Map(values).set(key, value).values()];
      const totalLength = nextValues.reduce((sum, { length }) => sum + length, 0);
      if (totalLength > maxTotalLength) throw new Error(`Database is full: key=${key}`);
      values.set(key, value);
    },
    async removeItem(key) {
      await checkWrite(key);
      values.delete(key);
    },
  };
}
