import type { CollectionName } from '../domain/collections';

export const KEY_PREFIX = 'floodlit:';
export const UNDO_KEY_PREFIX = `${KEY_PREFIX}undo:`;
export const TRANSACTION_KEY = `${KEY_PREFIX}transaction`;
export const DELETION_KEY = `${KEY_PREFIX}deletion`;

export function getDocumentKey(name: CollectionName): string {
  return KEY_PREFIX + name;
}

export function getRecoveryKey(name: CollectionName, copyNumber: number): string {
  return `${KEY_PREFIX}recovery:${name}:${copyNumber}`;
}

export function getUndoKey(key: string): string {
  return key.replace(KEY_PREFIX, UNDO_KEY_PREFIX);
}
