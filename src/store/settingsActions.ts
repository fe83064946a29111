import { getSettings, type Settings } from '../domain/settings';
import { INITIAL_STATE } from './appState';
import type { ActionContext } from './persistence';

export type SettingsActions = {
  toggleSetting: (name: keyof Settings) => Promise<boolean>;
  deleteAllData: () => Promise<boolean>;
};

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { store, services, repository, toastActions, save } = context;
  return {
    toggleSetting: (name) =>
      save(['settings'], (current) => {
        const settings = getSettings(current);
        return { settings: [{ ...settings, [name]: !settings[name] }] };
      }),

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
      toastActions.showMessage('success', 'All data deleted');
      return true;
    },
  };
}
