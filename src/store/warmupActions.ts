import * as v from 'valibot';
import { findImminentPlan, getPlanSchedule } from '../domain/planSchedule';
import { upsertRecord } from '../domain/records';
import type { RoutineId } from '../domain/warmupRoutines';
import { type ActiveWarmup, warmupRunSchema } from '../domain/warmupRun';
import {
  addWarmupEvent,
  createActiveWarmup,
  endLeadIn,
  getEndedRun,
  rebaseWarmup,
} from '../domain/warmupTimer';
import { ignoreStorageError } from '../storage/storageError';
import type { WarmupResult } from './appState';
import type { ActionContext } from './persistence';

/** Bounds the time that a run loses if the process is terminated and the clock is then set back. */
const CHECKPOINT_INTERVAL_MS = 10_000;

/**
 * Unlike other actions, these change `activeWarmups` in the state first and store it afterwards,
 * because a timer has to respond even when storage does not. A failed write is repeated at the next
 * event or checkpoint.
 */
export type WarmupActions = {
  /** Does nothing while a run is in progress or a result is not yet stored. */
  startWarmup: (routineId: RoutineId, planId?: string) => void;
  skipWarmupLeadIn: () => void;
  recordWarmupEvent: (type: 'pause' | 'resume' | 'skip' | 'stop') => void;
  /** Reads the clock, and stores the run if it has ended. */
  tickWarmup: () => void;
  checkpointWarmup: () => void;
  retryWarmupSave: () => Promise<void>;
  /** Drops the run in progress, or the result that could not be stored. */
  discardWarmup: () => void;
  dismissWarmupResult: () => void;
};

export function createWarmupActions(context: ActionContext): WarmupActions {
  const { store, services, repository, save } = context;
  let lastCheckpointMs = 0;
  let hasCheckpointFailed = false;

  /** Evaluated inside the transaction, so a queued write cannot restore a deleted run. */
  function getRecordsToStore(): readonly ActiveWarmup[] {
    const { activeWarmups, warmupClockMs, warmupResult, warmupRuns } = store.getState();
    // An ended run stays stored until its record is, so that the next launch can store it.
    if (warmupResult && !warmupRuns.some(({ id }) => id === warmupResult.run.id))
      return [warmupResult.warmup];
    return activeWarmups.map((warmup) =>
      warmupClockMs === null ? warmup : addWarmupEvent(warmup, 'checkpoint', warmupClockMs),
    );
  }

  // Bypasses `saveSilently`, which would replace newer state with the record that it wrote.
  async function storeCheckpoint(): Promise<void> {
    lastCheckpointMs = services.clock.getNow().getTime();
    const storedCollections = await repository
      .update(['activeWarmups'], () => ({ activeWarmups: getRecordsToStore() }))
      .catch(ignoreStorageError);
    hasCheckpointFailed = !storedCollections;
  }

  async function saveResult(result: WarmupResult): Promise<void> {
    const previousBadgeIds = store.getState().badgeUnlocks.map(({ badgeId }) => badgeId);
    const isStored = await save(['warmupRuns', 'activeWarmups'], ({ warmupRuns }) => ({
      warmupRuns: upsertRecord(warmupRuns, v.parse(warmupRunSchema, result.run)),
      activeWarmups: [],
    }));
    const { warmupResult, badgeUnlocks } = store.getState();
    if (warmupResult?.run !== result.run || warmupResult.saveStatus === 'saved') return;

    const unlockedBadgeIds = badgeUnlocks
      .map(({ badgeId }) => badgeId)
      .filter((badgeId) => !previousBadgeIds.includes(badgeId));
    const saveStatus = isStored ? 'saved' : 'failed';
    store.setState({ warmupResult: { ...result, saveStatus, unlockedBadgeIds } });
    if (!isStored) await storeCheckpoint();
  }

  /** Applies `update` to the run in progress at the current time, and ends the run if it is over. */
  function updateWarmup(update: (warmup: ActiveWarmup, nowMs: number) => ActiveWarmup): void {
    const { activeWarmups, warmupClockMs } = store.getState();
    const [previousWarmup] = activeWarmups;
    if (!previousWarmup) return;
    const nowMs = services.clock.getNow().getTime();
    const warmup = update(rebaseWarmup(previousWarmup, warmupClockMs, nowMs), nowMs);

    const endedRun = getEndedRun(warmup, nowMs);
    if (endedRun) {
      const result: WarmupResult = {
        ...endedRun,
        warmup,
        saveStatus: 'saving',
        unlockedBadgeIds: [],
      };
      store.setState({ activeWarmups: [], warmupClockMs: null, warmupResult: result });
      void saveResult(result);
      return;
    }

    const hasChanged = warmup !== previousWarmup;
    store.setState({ activeWarmups: hasChanged ? [warmup] : activeWarmups, warmupClockMs: nowMs });
    if (hasChanged || nowMs - lastCheckpointMs >= CHECKPOINT_INTERVAL_MS) void storeCheckpoint();
  }

  const tickWarmup = (): void => updateWarmup((warmup) => warmup);

  return {
    tickWarmup,

    startWarmup(routineId, requestedPlanId) {
      const { activeWarmups, warmupResult, plans, journalEntries } = store.getState();
      if (activeWarmups.length > 0 || (warmupResult && warmupResult.saveStatus !== 'saved')) return;
      const now = services.clock.getNow();
      const { upcoming } = getPlanSchedule(plans, journalEntries, now);
      const planId = requestedPlanId ?? findImminentPlan(upcoming, now)?.id;
      const nowMs = now.getTime();
      const warmup = createActiveWarmup({ id: services.createId(), routineId, planId }, nowMs);
      store.setState({ activeWarmups: [warmup], warmupClockMs: nowMs, warmupResult: null });
      void storeCheckpoint();
    },

    skipWarmupLeadIn: () => updateWarmup(endLeadIn),

    recordWarmupEvent: (type) =>
      updateWarmup((warmup, nowMs) => addWarmupEvent(warmup, type, nowMs)),

    checkpointWarmup() {
      tickWarmup();
      if (store.getState().activeWarmups.length > 0 || hasCheckpointFailed) void storeCheckpoint();
    },

    async retryWarmupSave() {
      const { warmupResult } = store.getState();
      if (warmupResult?.saveStatus === 'failed') await saveResult(warmupResult);
    },

    discardWarmup() {
      store.setState({ activeWarmups: [], warmupClockMs: null, warmupResult: null });
      void storeCheckpoint();
    },

    dismissWarmupResult() {
      store.setState({ warmupResult: null });
    },
  };
}
