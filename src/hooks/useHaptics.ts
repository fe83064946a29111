import { useCallback } from 'react';
import { useAppContext } from '../context/AppContext';
import { getSettings } from '../domain/settings';
import type { HapticPattern } from '../services/services';

/** Returns the only function through which the app plays haptics. It honours the setting. */
export function useHaptics(): (pattern: HapticPattern) => void {
  const { store, services } = useAppContext();
  return useCallback(
    (pattern) => {
      if (getSettings(store.getState()).haptics) services.playHaptic(pattern);
    },
    [store, services],
  );
}
