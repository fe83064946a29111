import { StorageError, type StorageErrorCode } from '../storage/storageError';

const MESSAGES: Record<StorageErrorCode, string> = {
  writeFailed: 'Couldn’t save. Nothing is lost. Free some space on your phone and try again.',
  readFailed:
    'Couldn’t read your saved data, so nothing was changed. Try again, or close and reopen Floodlit.',
  newerVersion:
    'Couldn’t save: your data is from a newer Floodlit. Nothing is lost. Update the app.',
  documentTooLarge:
    'Couldn’t save: this list has reached its 1.9 MB limit. Nothing was removed. Save a backup in Settings.',
};

export function getSaveErrorMessage(error: unknown): string {
  return error instanceof StorageError
    ? MESSAGES[error.code]
    : 'Couldn’t save. Nothing is lost. Check what you entered and try again.';
}
