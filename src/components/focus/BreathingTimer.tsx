import { type ReactElement, useEffect, useMemo } from 'react';
import { FOCUS_CYCLE_COUNT, type FocusMode } from '../../domain/focus';
import { buildFocusTimeline, findFocusStep } from '../../domain/focusTimeline';
import { useStopwatch } from '../../hooks/useStopwatch';
import { BreathingGuide } from './BreathingGuide';

type Props = {
  mode: FocusMode;
  cue: string;
  isRunning: boolean;
  onCyclesDoneChange: (cyclesDone: number) => void;
};

/** Owns the stopwatch, so that the screen around it renders once a cycle and not once a second. */
export function BreathingTimer(props: Props): ReactElement | null {
  const { mode, cue, isRunning, onCyclesDoneChange } = props;
  const timeline = useMemo(() => buildFocusTimeline(mode), [mode]);
  const elapsedMs = useStopwatch(isRunning, timeline.durationMs);
  const step = findFocusStep(timeline, elapsedMs);
  const cyclesDone = step?.cyclesDone ?? FOCUS_CYCLE_COUNT;

  useEffect(() => onCyclesDoneChange(cyclesDone), [cyclesDone, onCyclesDoneChange]);

  if (!step) return null;
  return (
    <BreathingGuide
      timeline={timeline}
      step={step}
      elapsedMs={elapsedMs}
      isPaused={!isRunning}
      cue={cue}
      mode={mode}
    />
  );
}
