import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  getFlightDurationMs,
  type PenaltyAttempt,
  type PenaltySetup,
  PRE_SHOT_BREATH_MS,
  simulatePenalty,
} from '../domain/penalty';
import { useActions, useServices } from './useAppStore';
import { useExclusiveTask } from './useExclusiveTask';
import { useForegroundChange } from './useForegroundChange';
import { useHaptics } from './useHaptics';

export type ShotState =
  | { phase: 'aim' | 'breath' }
  | { phase: 'flight'; attempt: PenaltyAttempt }
  | { phase: 'result'; attempt: PenaltyAttempt };

type PenaltyShotControls = {
  shot: ShotState;
  isSaving: boolean;
  hasSaveFailed: boolean;
  startBreath: () => void;
  /** Ends the breath and simulates the shot. */
  kickBall: () => void;
  /** Shows the result and stores the attempt, if the ball is in flight. */
  endFlight: () => void;
  retrySave: () => void;
  resetShot: () => void;
};

const OUTCOME_HAPTICS = { scored: 'success', saved: 'heavy', missed: 'error' } as const;

/**
 * Runs a shot through its phases: aim, breath, flight, result. The attempt is stored when the flight
 * ends, so that no list, score or badge toast reveals the outcome early. Leaving the foreground
 * stores it at once.
 */
export function usePenaltyShot(setup: PenaltySetup): PenaltyShotControls {
  const { clock, createId, random } = useServices();
  const { savePenaltyAttempt } = useActions();
  const { isRunning: isSaving, runTask } = useExclusiveTask();
  const playHaptic = useHaptics();
  const [shot, setShot] = useState<ShotState>({ phase: 'aim' });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A ref, so that two events before the next render cannot simulate or store a shot twice.
  const attemptInFlightRef = useRef<PenaltyAttempt>(undefined);

  function storeAttempt(attempt: PenaltyAttempt): void {
    void runTask(async () => setHasSaveFailed(!(await savePenaltyAttempt(attempt))));
  }

  function kickBall(): void {
    if (attemptInFlightRef.current) return;
    const attempt = {
      id: createId(),
      ...setup,
      ...simulatePenalty(setup, random),
      createdAt: clock.getNow().toISOString(),
    };
    attemptInFlightRef.current = attempt;
    playHaptic('medium');
    setShot({ phase: 'flight', attempt });
  }

  function endFlight(): void {
    const attempt = attemptInFlightRef.current;
    if (!attempt) return;
    attemptInFlightRef.current = undefined;
    setShot({ phase: 'result', attempt });
    storeAttempt(attempt);
  }

  function resetShot(): void {
    setHasSaveFailed(false);
    setShot({ phase: 'aim' });
  }

  const handlePhaseTimeout = useEffectEvent(() => {
    if (shot.phase === 'breath') kickBall();
    if (shot.phase === 'flight') {
      playHaptic(OUTCOME_HAPTICS[shot.attempt.outcome]);
      endFlight();
    }
  });
  useEffect(() => {
    if (shot.phase !== 'breath' && shot.phase !== 'flight') return undefined;
    const durationMs =
      shot.phase === 'flight' ? getFlightDurationMs(shot.attempt.power) : PRE_SHOT_BREATH_MS;
    const timeout = setTimeout(handlePhaseTimeout, durationMs);
    return () => clearTimeout(timeout);
  }, [shot]);

  useForegroundChange((isForeground) => {
    if (isForeground) return;
    if (shot.phase === 'breath') resetShot();
    endFlight();
  });

  return {
    shot,
    isSaving,
    hasSaveFailed,
    startBreath: () => setShot({ phase: 'breath' }),
    kickBall,
    endFlight,
    retrySave() {
      if (shot.phase === 'result') storeAttempt(shot.attempt);
    },
    resetShot,
  };
}
