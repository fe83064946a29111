import { applyPlanStatuses } from '../domain/planSchedule';
import type { ActionContext } from './persistence';

export type LifecycleActions = {
  /** Loads every collection. Calling it again retries the reads that failed. */
  hydrate: () => Promise<void>;
  /** Stores what the passage of time has changed. Runs at launch and on return to the foreground. */
  refreshForCurrentTime: () => Promise<void>;
  dismissStorageProblems: () => void;
};

export function createLifecycleActions(context: ActionContext): LifecycleActions {
  const { store, services, repository, saveSilently, checkBadges } = context;

  async function refreshForCurrentTime(): Promise<void> {
    const now = services.clock.getNow();
    const state = store.getState();
    if (applyPlanStatuses(state.plans, state.journalEntries, now) !== state.plans) {
      await saveSilently(['plans', 'journalEntries'], ({ plans, journalEntries }) => ({
        plans: applyPlanStatuses(plans, journalEntries, now),
      }));
    }
    await checkBadges();
  }

  return {
    refreshForCurrentTime,

    async hydrate() {
      const { collections, problems } = await repository.load();
      store.setState({ ...collections, storageProblems: problems, isHydrated: true });
      await refreshForCurrentTime();
    },

    dismissStorageProblems() {
      store.setState({ storageProblems: [] });
    },
  };
}
