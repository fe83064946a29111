import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useAppStore';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/**
 * The current time. It changes once in each multiple of `intervalMs`, and only while the screen is
 * focused. Call it in the smallest component that shows the time.
 */
export function useNow(intervalMs: number): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useFocusEffect(
    useCallback(() => {
      let timeout: ReturnType<typeof setTimeout>;
      const getIntervalIndex = (date: Date): number => Math.floor(date.getTime() / intervalMs);

      function updateNow(): void {
        const nextNow = clock.getNow();
        setNow((previousNow) =>
          getIntervalIndex(previousNow) === getIntervalIndex(nextNow) ? previousNow : nextNow,
        );
        clearTimeout(timeout);
        timeout = setTimeout(updateNow, intervalMs - (nextNow.getTime() % intervalMs));
      }

      updateNow();
      const subscription = AppState.addEventListener('change', updateNow);
      return () => {
        clearTimeout(timeout);
        subscription.remove();
      };
    }, [clock, intervalMs]),
  );

  return now;
}
