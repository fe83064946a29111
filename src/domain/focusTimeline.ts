import { FOCUS_CYCLE_COUNT, FOCUS_MODE_DETAILS, type FocusMode } from './focus';

const LEAD_IN_SECONDS = 3;
const CUE_SECONDS = 3;
const REHEARSAL_SECONDS = 8;

/** One for each interval between two cycles of First Actions. */
const REHEARSALS = [
  { title: 'First touch', prompt: 'The ball comes to you. See your touch take it into space.' },
  {
    title: 'First duel',
    prompt: 'It’s there to be won. Get low, get there first, come away with it.',
  },
  { title: 'First call', prompt: 'A teammate needs you. Hear yourself call early and loud.' },
  { title: 'All three', prompt: 'Now at match speed: the touch, the duel, the call.' },
  { title: 'Kickoff', prompt: 'Take your position. Hear the whistle and say your cue.' },
];

export type FocusStep = {
  type: 'leadIn' | 'inhale' | 'hold' | 'exhale' | 'cue' | 'rehearsal';
  /** The cycles completed before this step. */
  cyclesDone: number;
  startMs: number;
  endMs: number;
  rehearsal?: { title: string; prompt: string };
};

export type FocusTimeline = { steps: FocusStep[]; durationMs: number };

export function buildFocusTimeline(mode: FocusMode): FocusTimeline {
  const [inhaleSeconds, holdSeconds, exhaleSeconds] = FOCUS_MODE_DETAILS[mode].seconds;
  const steps: FocusStep[] = [];
  let durationMs = 0;

  function appendStep(seconds: number, step: Omit<FocusStep, 'startMs' | 'endMs'>): void {
    const startMs = durationMs;
    durationMs += seconds * 1000;
    steps.push({ ...step, startMs, endMs: durationMs });
  }

  appendStep(LEAD_IN_SECONDS, { type: 'leadIn', cyclesDone: 0 });
  for (let cyclesDone = 0; cyclesDone < FOCUS_CYCLE_COUNT; cyclesDone += 1) {
    if (cyclesDone > 0) {
      appendStep(CUE_SECONDS, { type: 'cue', cyclesDone });
      if (mode === 'firstActions') {
        const rehearsal = REHEARSALS[cyclesDone - 1];
        appendStep(REHEARSAL_SECONDS, { type: 'rehearsal', cyclesDone, rehearsal });
      }
    }
    appendStep(inhaleSeconds, { type: 'inhale', cyclesDone });
    appendStep(holdSeconds, { type: 'hold', cyclesDone });
    appendStep(exhaleSeconds, { type: 'exhale', cyclesDone });
  }
  return { steps, durationMs };
}

/** The step at `elapsedMs`, or `undefined` once the last cycle has ended. */
export function findFocusStep(timeline: FocusTimeline, elapsedMs: number): FocusStep | undefined {
  return timeline.steps.find(({ endMs }) => elapsedMs < endMs);
}

function getStepFraction({ startMs, endMs }: FocusStep, elapsedMs: number): number {
  return (elapsedMs - startMs) / (endMs - startMs);
}

/** The completed cycles plus the fraction of the current one, such as 2.5. */
export function getCyclePosition(step: FocusStep, elapsedMs: number): number {
  const breathIndex = ['inhale', 'hold', 'exhale'].indexOf(step.type);
  if (breathIndex === -1) return step.cyclesDone;
  return step.cyclesDone + (breathIndex + getStepFraction(step, elapsedMs)) / 3;
}

/** From 0, exhaled, to 1, inhaled, with sine easing. */
export function getBreathLevel(timeline: FocusTimeline, elapsedMs: number): number {
  const step = findFocusStep(timeline, elapsedMs);
  if (!step) return 0;
  const easedFraction = (1 - Math.cos(Math.PI * getStepFraction(step, elapsedMs))) / 2;
  if (step.type === 'inhale') return easedFraction;
  if (step.type === 'exhale') return 1 - easedFraction;
  return step.type === 'hold' ? 1 : 0;
}
