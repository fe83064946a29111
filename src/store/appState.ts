import type { StoreApi } from 'zustand/vanilla';
import type { BadgeId } from '../domain/badges';
import { type Collections, EMPTY_COLLECTIONS } from '../domain/collections';
import type { ActiveWarmup, WarmupOutcome, WarmupRun } from '../domain/warmupRun';
import type { StorageProblem } from '../storage/repository';

export type Toast =
  { type: 'badge'; badgeId: BadgeId } | { type: 'success' | 'error'; message: string };

/** A run that has ended and whose summary has not been closed. */
export type WarmupResult = {
  warmup: ActiveWarmup;
  run: WarmupRun;
  outcome: WarmupOutcome;
  saveStatus: 'saving' | 'saved' | 'failed';
  unlockedBadgeIds: readonly BadgeId[];
};

export type AppState = Collections & {
  isHydrated: boolean;
  storageProblems: readonly StorageProblem[];
  /** A queue: only the first toast is visible. */
  toasts: readonly Toast[];
  /** The latest clock reading of the run in progress, in epoch milliseconds. */
  warmupClockMs: number | null;
  warmupResult: WarmupResult | null;
};

export type StateStore = StoreApi<AppState>;

export const INITIAL_STATE: AppState = {
  ...EMPTY_COLLECTIONS,
  isHydrated: false,
  storageProblems: [],
  toasts: [],
  warmupClockMs: null,
  warmupResult: null,
};
