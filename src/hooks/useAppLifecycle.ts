import { useEffect } from 'react';
import { useActions } from './useAppStore';
import { useForegroundChange } from './useForegroundChange';

/** Loads the stored data at launch and refreshes it on return to the foreground. */
export function useAppLifecycle(): void {
  const { hydrate, refreshForCurrentTime } = useActions();
  useEffect(() => void hydrate(), [hydrate]);
  useForegroundChange((isForeground) => {
    if (isForeground) void refreshForCurrentTime();
  });
}
