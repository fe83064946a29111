import {
  type RoutineId,
  sumPhaseSeconds,
  WARMUP_ROUTINES,
  type WarmupPhase,
} from './warmupRoutines';
import type { ActiveWarmup, WarmupEventType, WarmupOutcome, WarmupRun } from './warmupRun';

export const LEAD_IN_SECONDS = 5;

const SECOND_MS = 1000;
const LEAD_IN_MS = LEAD_IN_SECONDS * SECOND_MS;
/** An end that is detected later than this has the outcome `finishedAway`. */
const AWAY_THRESHOLD_MS = 3 * SECOND_MS;

type Replay = {
  status: 'running' | 'paused' | 'completed' | 'stopped';
  /** The offset into the routine, including skipped time. Negative during the lead-in. */
  positionMs: number;
  skippedMs: number;
  /** The clock reading at `positionMs`. Once the run has ended, the time of its end. */
  clockMs: number;
};

export type WarmupTimerState = {
  status: Replay['status'] | 'leadIn';
  phase: WarmupPhase;
  phaseIndex: number;
  /** During the lead-in, the seconds left of the lead-in. */
  secondsLeft: number;
  totalSecondsLeft: number;
  /** The time until `secondsLeft` next changes. */
  nextTickMs: number;
};

/** The phase that contains `positionMs`. The lead-in maps to the first and the end to the last. */
function findPhase(
  phases: readonly WarmupPhase[],
  positionMs: number,
): { phase: WarmupPhase; phaseIndex: number; endMs: number } {
  let endMs = 0;
  for (const [phaseIndex, phase] of phases.entries()) {
    endMs += phase.seconds * SECOND_MS;
    if (positionMs < endMs || phaseIndex === phases.length - 1) return { phase, phaseIndex, endMs };
  }
  throw new Error('phases must not be empty');
}

/** An interval in which the clock went backwards adds no time. */
function advanceReplay(replay: Replay, clockMs: number, totalMs: number): Replay {
  if (replay.status === 'paused') return { ...replay, clockMs };
  if (replay.status !== 'running') return replay;
  const remainingMs = totalMs - replay.positionMs;
  const intervalMs = Math.max(clockMs - replay.clockMs, 0);
  return intervalMs < remainingMs
    ? { ...replay, positionMs: replay.positionMs + intervalMs, clockMs }
    : {
        ...replay,
        status: 'completed',
        positionMs: totalMs,
        clockMs: replay.clockMs + remainingMs,
      };
}

function applyEvent(replay: Replay, type: WarmupEventType, phases: readonly WarmupPhase[]): Replay {
  if (replay.status === 'completed' || replay.status === 'stopped') return replay;
  switch (type) {
    case 'pause':
      return { ...replay, status: 'paused' };
    case 'resume':
      return { ...replay, status: 'running' };
    case 'stop':
      return { ...replay, status: 'stopped' };
    case 'checkpoint':
      return replay;
    case 'skip': {
      const { phaseIndex, endMs } = findPhase(phases, replay.positionMs);
      if (replay.positionMs < 0 || phaseIndex === phases.length - 1) return replay;
      const skippedMs = replay.skippedMs + endMs - replay.positionMs;
      return { ...replay, positionMs: endMs, skippedMs };
    }
  }
}

function getLeadInStartMs(warmup: ActiveWarmup): number {
  return Date.parse(warmup.startedAt) - LEAD_IN_MS;
}

function replayWarmup(warmup: ActiveWarmup, nowMs: number): Replay {
  const { phases } = WARMUP_ROUTINES[warmup.routineId];
  const totalMs = sumPhaseSeconds(phases) * SECOND_MS;
  let replay: Replay = {
    status: 'running',
    positionMs: -LEAD_IN_MS,
    skippedMs: 0,
    clockMs: getLeadInStartMs(warmup),
  };
  for (const { type, at } of warmup.events) {
    replay = applyEvent(advanceReplay(replay, Date.parse(at), totalMs), type, phases);
  }
  return advanceReplay(replay, nowMs, totalMs);
}

export function getWarmupTimerState(warmup: ActiveWarmup, nowMs: number): WarmupTimerState {
  const { phases } = WARMUP_ROUTINES[warmup.routineId];
  const { status, positionMs } = replayWarmup(warmup, nowMs);
  const { phase, phaseIndex, endMs } = findPhase(phases, positionMs);
  const isLeadIn = positionMs < 0;
  const remainingMs = (isLeadIn ? 0 : endMs) - positionMs;
  return {
    status: isLeadIn && status === 'running' ? 'leadIn' : status,
    phase,
    phaseIndex,
    secondsLeft: Math.ceil(remainingMs / SECOND_MS),
    totalSecondsLeft: sumPhaseSeconds(phases) - Math.floor(Math.max(positionMs, 0) / SECOND_MS),
    nextTickMs: remainingMs % SECOND_MS || SECOND_MS,
  };
}

/** A run whose lead-in starts at `nowMs`. */
export function createActiveWarmup(
  fields: { id: string; routineId: RoutineId; planId?: string },
  nowMs: number,
): ActiveWarmup {
  return { ...fields, startedAt: new Date(nowMs + LEAD_IN_MS).toISOString(), events: [] };
}

/** Starts the routine at `nowMs`. Returns `warmup` itself once the lead-in is over. */
export function endLeadIn(warmup: ActiveWarmup, nowMs: number): ActiveWarmup {
  if (replayWarmup(warmup, nowMs).positionMs >= 0) return warmup;
  return { ...warmup, startedAt: new Date(nowMs).toISOString(), events: [] };
}

export function addWarmupEvent(
  warmup: ActiveWarmup,
  type: WarmupEventType,
  nowMs: number,
): ActiveWarmup {
  return { ...warmup, events: [...warmup.events, { type, at: new Date(nowMs).toISOString() }] };
}

/**
 * If the clock has been set back since the reading `previousMs`, or since the last event when there
 * is no reading, keeps the time counted so far and continues from `nowMs`. Otherwise returns
 * `warmup` itself.
 */
export function rebaseWarmup(
  warmup: ActiveWarmup,
  previousMs: number | null,
  nowMs: number,
): ActiveWarmup {
  const lastEvent = warmup.events[warmup.events.length - 1];
  const latestMs = previousMs ?? (lastEvent ? Date.parse(lastEvent.at) : getLeadInStartMs(warmup));
  if (nowMs >= latestMs) return warmup;
  return addWarmupEvent(addWarmupEvent(warmup, 'checkpoint', latestMs), 'checkpoint', nowMs);
}

/** The run to store, or `undefined` if `warmup` has not ended by `nowMs`. */
export function getEndedRun(
  warmup: ActiveWarmup,
  nowMs: number,
): { run: WarmupRun; outcome: WarmupOutcome } | undefined {
  const { status, positionMs, skippedMs, clockMs } = replayWarmup(warmup, nowMs);
  if (status !== 'completed' && status !== 'stopped') return undefined;
  const { id, routineId, planId, startedAt } = warmup;
  const doneMs = Math.max(positionMs - skippedMs, 0);
  // After the clock was set back, `clockMs` can precede `startedAt`.
  const endedAt = new Date(Math.max(clockMs, Date.parse(startedAt) + doneMs)).toISOString();
  const completed = status === 'completed';
  const secondsDone = Math.floor(doneMs / SECOND_MS);
  return {
    run: { id, routineId, planId, startedAt, endedAt, completed, secondsDone },
    outcome: completed && nowMs - clockMs > AWAY_THRESHOLD_MS ? 'finishedAway' : status,
  };
}
