import { useEffect, useRef, useState } from 'react';
import { useServices } from './useAppStore';
import { SECOND_MS } from './useNow';

// A longer interval between two ticks is a clock change or a suspended process, not elapsed time.
const MAX_TICK_MS = 2 * SECOND_MS;

/**
 * The milliseconds for which `isRunning` has been true, updated on each whole second and on pause.
 * It stops at `limitMs`.
 */
export function useStopwatch(isRunning: boolean, limitMs: number): number {
  const { clock } = useServices();
  const totalMsRef = useRef(0);
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (!isRunning) return undefined;
    let previousTimeMs = clock.getNow().getTime();
    let timeout: ReturnType<typeof setTimeout>;

    function addElapsedTime(): void {
      const timeMs = clock.getNow().getTime();
      const tickMs = Math.min(Math.max(timeMs - previousTimeMs, 0), MAX_TICK_MS);
      totalMsRef.current = Math.min(totalMsRef.current + tickMs, limitMs);
      previousTimeMs = timeMs;
      setElapsedMs(totalMsRef.current);
    }

    function scheduleTick(): void {
      timeout = setTimeout(
        () => {
          addElapsedTime();
          if (totalMsRef.current < limitMs) scheduleTick();
        },
        SECOND_MS - (totalMsRef.current % SECOND_MS),
      );
    }

    scheduleTick();
    return () => {
      clearTimeout(timeout);
      addElapsedTime();
    };
  }, [clock, isRunning, limitMs]);

  return elapsedMs;
}
