import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `listener` when the app enters or leaves the foreground. The `inactive` state of iOS counts
 * as leaving, because the app switcher can end the process from it.
 */
export function useForegroundChange(listener: (isForeground: boolean) => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      notifyListener(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
