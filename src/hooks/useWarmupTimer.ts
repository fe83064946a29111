import type { ActiveWarmup } from '../domain/warmupRun';
import { getWarmupTimerState, type WarmupTimerState } from '../domain/warmupTimer';
import { useAppState } from './useAppStore';

/** One field of the timer state. The caller re-renders only when that field changes. */
export function useWarmupTimer<Key extends keyof WarmupTimerState>(
  warmup: ActiveWarmup,
  key: Key,
): WarmupTimerState[Key] {
  // Before the first tick there is no reading, and 0 gives the state at the last stored event.
  return useAppState(({ warmupClockMs }) => getWarmupTimerState(warmup, warmupClockMs ?? 0)[key]);
}
