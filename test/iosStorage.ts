import { createFaultInjector } from './storageFaults';

const MAX_INLINE_LENGTH = 1024;
const IN_FILE = Symbol('inFile');

/**
 * AsyncStorage 2.2.0 as it behaves on iOS, after RNCAsyncStorage.mm. A manifest holds short values
 * and lists the long ones, which are files. The manifest in memory and the cache change whether or
 * not the disk write succeeds, and each disk write can fail separately. A value of
 * `undefined` is a listed key whose file is missing.
 */
export function createIosStorage(initialValues = {}) {
  const { controls, checkRead, checkWrite } = createFaultInjector();
  const files = new Map();
  const manifest = new Map();
  for (const [key, value] of Object.entries(initialValues)) {
    const isInline = value?.length <= MAX_INLINE_LENGTH;
    manifest.set(key, isInline ? value : IN_FILE);
    if (!isInline && value !== undefined) files.set(key, value);
  }
  const cache = new Map();
  let diskManifest = new Map(manifest);

  async function writeManifest(key) {
    await checkWrite(key);
    diskManifest = new Map(manifest);
  }

  async function removeFile(key) {
    if (manifest.get(key) !== IN_FILE) return;
    cache.delete(key);
    await checkWrite(key).then(
      () => files.delete(key),
      () => undefined,
    );
  }

  const storage = {
    ...controls,
    /** As on a memory warning. */
    clearCache: () => cache.clear(),

    async getAllKeys() {
      checkRead('*');
      return [...manifest.keys()];
    },

    async getItem(key) {
      if (manifest.get(key) !== IN_FILE) return manifest.get(key) || null;
      if (cache.has(key)) return cache.get(key);
      try {
        checkRead(key);
        if (files.has(key)) cache.set(key, files.get(key));
        return files.get(key) ?? null;
      } finally {
        if (!cache.has(key)) manifest.delete(key);
      }
    },

    async setItem(key, value) {
      if (value.length <= MAX_INLINE_LENGTH) {
        await removeFile(key);
        manifest.set(key, value);
        return writeManifest(key);
      }
      cache.set(key, value);
      await checkWrite(key);
      files.set(key, value);
      if (manifest.get(key) === IN_FILE) return;
      manifest.set(key, IN_FILE);
      await writeManifest(key);
    },

    async removeItem(key) {
      await removeFile(key);
      if (manifest.delete(key)) await writeManifest(key);
    },

    /** Discards the state in memory, as a new process does. */
    reopen() {
      cache.clear();
      manifest.clear();
      for (const [key, value] of diskManifest) manifest.set(key, value);
    },
  };

  /** What a new process would find. */
  const getValues = () =>
    new Map(
      [...diskManifest].map(([key, value]) => [key, value === IN_FILE ? files.get(key) : value]),
    );
  return Object.defineProperty(storage, 'values', { get: getValues });
}
