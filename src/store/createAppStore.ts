import { createStore } from 'zustand/vanilla';
import type { Services } from '../services/services';
import { createRepository } from '../storage/repository';
import { INITIAL_STATE, type StateStore } from './appState';
import { type BackupActions, createBackupActions } from './backupActions';
import { createDraftActions, type DraftActions } from './draftActions';
import { createFocusActions, type FocusActions } from './focusActions';
import { createJournalActions, type JournalActions } from './journalActions';
import { createLifecycleActions, type LifecycleActions } from './lifecycleActions';
import { createPenaltyActions, type PenaltyActions } from './penaltyActions';
import { createPersistence } from './persistence';
import { createPlanActions, type PlanActions } from './planActions';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createToastActions, type ToastActions } from './toastActions';
import { createWarmupActions, type WarmupActions } from './warmupActions';

export type AppActions = BackupActions &
  DraftActions &
  FocusActions &
  JournalActions &
  LifecycleActions &
  PenaltyActions &
  PlanActions &
  SettingsActions &
  ToastActions &
  WarmupActions;

export type AppStore = { store: StateStore; actions: AppActions };

export function createAppStore(services: Services): AppStore {
  const store = createStore(() => INITIAL_STATE);
  const toastActions = createToastActions(store);
  const repository = createRepository(services.storage);
  const dependencies = { store, services, repository, toastActions };
  const context = { ...dependencies, ...createPersistence(dependencies) };
  return {
    store,
    actions: {
      ...toastActions,
      ...createBackupActions(context),
      ...createDraftActions(context),
      ...createFocusActions(context),
      ...createJournalActions(context),
      ...createLifecycleActions(context),
      ...createPenaltyActions(context),
      ...createPlanActions(context),
      ...createSettingsActions(context),
      ...createWarmupActions(context),
    },
  };
}
