import { useAppContext } from '../context/AppContext';
import { useHaptics } from './useHaptics';

/** Returns a function that confirms a stored change. A badge toast replaces its message. */
export function useSuccessFeedback(): (message: string) => void {
  const { store, actions } = useAppContext();
  const playHaptic = useHaptics();
  return (message) => {
    playHaptic('success');
    const hasBadgeToast = store.getState().toasts.some(({ type }) => type === 'badge');
    if (!hasBadgeToast) actions.showMessage('success', message);
  };
}
