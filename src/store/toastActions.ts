import type { BadgeId } from '../domain/badges';
import type { StateStore, Toast } from './appState';

export type ToastActions = {
  /** Shows `message` at once. It replaces an earlier message and precedes queued badges. */
  showMessage: (type: 'success' | 'error', message: string) => void;
  queueBadgeToasts: (badgeIds: readonly BadgeId[]) => void;
  dismissToast: (toast: Toast) => void;
  dismissErrorToast: () => void;
};

export function createToastActions(store: StateStore): ToastActions {
  function dismissToast(toast: Toast): void {
    store.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
  }

  return {
    dismissToast,

    showMessage(type, message) {
      store.setState(({ toasts }) => ({
        toasts: [{ type, message }, ...toasts.filter((toast) => toast.type === 'badge')],
      }));
    },

    queueBadgeToasts(badgeIds) {
      const badgeToasts = badgeIds.map((badgeId): Toast => ({ type: 'badge', badgeId }));
      store.setState(({ toasts }) => ({ toasts: [...toasts, ...badgeToasts] }));
    },

    dismissErrorToast() {
      const errorToast = store.getState().toasts.find(({ type }) => type === 'error');
      if (errorToast) dismissToast(errorToast);
    },
  };
}
