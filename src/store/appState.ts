import type { StoreApi } from 'zustand/vanilla';
import type { BadgeId } from '../domain/badges';
import { type Collections, EMPTY_COLLECTIONS } from '../domain/collections';
import type { StorageProblem } from '../storage/repository';

export type Toast =
  { type: 'badge'; badgeId: BadgeId } | { type: 'success' | 'error'; message: string };

export type AppState = Collections & {
  isHydrated: boolean;
  storageProblems: readonly StorageProblem[];
  /** A queue: only the first toast is visible. */
  toasts: readonly Toast[];
};

export type StateStore = StoreApi<AppState>;

export const INITIAL_STATE: AppState = {
  ...EMPTY_COLLECTIONS,
  isHydrated: false,
  storageProblems: [],
  toasts: [],
};
