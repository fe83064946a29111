import { getSettings, type Settings } from '../domain/settings';
import { INITIAL_STATE } from './appState';
import type { ActionContext } from './persistence';

export type SettingsActions = {
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
  deleteAllData: () => Promise<boolean>;
};

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { store, services, repository, toastActions, save } = context;
  return {
    updateSettings: (changes) =>
      save(['settings'], (current) => ({ settings: [{ ...getSettings(current), ...changes }] })),

    async deleteAllData() {
      try {
        await services.fileTransfer.deleteCachedFiles();
        await repository.deleteAll();
      } catch {
        toastActions.showMessage(
          'error',
          'Couldn’t delete your data. It’s all still here. Try again.',
        );
        return false;
      }
      store.setState({ ...INITIAL_STATE, isHydrated: true });
      return true;
    },
  };
}
