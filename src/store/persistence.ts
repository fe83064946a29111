import { isValiError } from 'valibot';
import { findEarnedBadgeIds } from '../domain/badgeProgress';
import type { BadgeId } from '../domain/badges';
import type { CollectionName } from '../domain/collections';
import type { Services } from '../services/services';
import type { CollectionsUpdate, Repository } from '../storage/repository';
import { ignoreStorageError } from '../storage/storageError';
import type { StateStore } from './appState';
import { getSaveErrorMessage } from './saveErrorMessages';
import type { ToastActions } from './toastActions';

/**
 * Resolves to whether the change was stored, and rejects only on a programming error. State changes
 * only after the write resolves.
 */
type StoreChange = <Name extends CollectionName>(
  names: readonly Name[],
  getChanges: CollectionsUpdate<Name>,
) => Promise<boolean>;

type Persistence = {
  /** For a change that the player asked for: a failure shows a toast, a success checks badges. */
  save: StoreChange;
  /** For a change that the app repeats by itself: no toast and no badge check. */
  saveSilently: StoreChange;
  checkBadges: () => Promise<void>;
};

type Dependencies = {
  store: StateStore;
  services: Services;
  repository: Repository;
  toastActions: ToastActions;
};

/** What each actions file receives. */
export type ActionContext = Dependencies & Persistence;

export function createPersistence(dependencies: Dependencies): Persistence {
  const { store, services, repository, toastActions } = dependencies;

  async function writeCollections<Name extends CollectionName>(
    names: readonly Name[],
    getChanges: CollectionsUpdate<Name>,
  ): Promise<void> {
    const collections = await repository.update(names, getChanges);
    store.setState(({ storageProblems }) => {
      const remainingProblems = storageProblems.filter(
        ({ type, collectionName }) => type !== 'unreadable' || !(collectionName in collections),
      );
      const isUnchanged = remainingProblems.length === storageProblems.length;
      return { ...collections, storageProblems: isUnchanged ? storageProblems : remainingProblems };
    });
  }

  const saveSilently: StoreChange = async (names, getChanges) => {
    try {
      await writeCollections(names, getChanges);
      return true;
    } catch (error) {
      ignoreStorageError(error);
      return false;
    }
  };

  async function checkBadges(): Promise<void> {
    if (findEarnedBadgeIds(store.getState(), store.getState().badgeUnlocks).length === 0) return;
    let badgeIds: BadgeId[] = [];
    const isStored = await saveSilently(['badgeUnlocks'], ({ badgeUnlocks }) => {
      // Evaluated again inside the transaction, because a concurrent check may have run first.
      badgeIds = findEarnedBadgeIds(store.getState(), badgeUnlocks);
      if (badgeIds.length === 0) return {};
      const unlockedAt = services.clock.getNow().toISOString();
      const newUnlocks = badgeIds.map((badgeId) => ({ badgeId, unlockedAt }));
      return { badgeUnlocks: [...badgeUnlocks, ...newUnlocks] };
    });
    if (isStored) toastActions.queueBadgeToasts(badgeIds);
  }

  const save: StoreChange = async (names, getChanges) => {
    try {
      await writeCollections(names, getChanges);
    } catch (error) {
      toastActions.showMessage('error', getSaveErrorMessage(error));
      if (!isValiError(error)) ignoreStorageError(error);
      return false;
    }
    toastActions.dismissErrorToast();
    await checkBadges();
    return true;
  };

  return { save, saveSilently, checkBadges };
}
