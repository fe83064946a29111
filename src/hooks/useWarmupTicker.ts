import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getWarmupTimerState } from '../domain/warmupTimer';
import { useActions, useAppState, useServices } from './useAppStore';
import { useForegroundChange } from './useForegroundChange';

/** Drives the run in progress, whichever screen is open: one tick on each of its whole seconds. */
export function useWarmupTicker(): void {
  const warmup = useAppState((state) => state.activeWarmups[0]);
  const { tickWarmup, checkpointWarmup } = useActions();
  const { clock } = useServices();

  useForegroundChange((isForeground) => {
    if (!isForeground) checkpointWarmup();
  });

  useEffect(() => {
    if (!warmup) return undefined;
    let timeout: ReturnType<typeof setTimeout>;

    const runTick = (): void => {
      clearTimeout(timeout);
      if (AppState.currentState === 'background') return;
      // Read before the tick, so that a second boundary between the two readings is not missed.
      const { status, nextTickMs } = getWarmupTimerState(warmup, clock.getNow().getTime());
      if (status !== 'paused') timeout = setTimeout(runTick, nextTickMs);
      tickWarmup();
    };

    runTick();
    const subscription = AppState.addEventListener('change', runTick);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [warmup, clock, tickWarmup]);
}
