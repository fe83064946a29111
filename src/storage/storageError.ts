export type StorageErrorCode = 'readFailed' | 'writeFailed' | 'newerVersion' | 'documentTooLarge';

export class StorageError extends Error {
  readonly code: StorageErrorCode;
  readonly key: string;

  constructor(code: StorageErrorCode, key: string, cause?: unknown) {
    super(`Storage operation failed: code=${code}, key=${key}`, { cause });
    this.name = 'StorageError';
    this.code = code;
    this.key = key;
  }
}

/** A `catch` handler that swallows a storage fault and rethrows a programming error. */
export function ignoreStorageError(error: unknown): undefined {
  if (!(error instanceof StorageError)) throw error;
}
