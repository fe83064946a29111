import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOCUS_CYCLE_COUNT, FOCUS_MODE_DETAILS, type FocusMode } from '../../domain/focus';
import { type FocusStep, getCyclePosition } from '../../domain/focusTimeline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { SECOND_MS } from '../../hooks/useNow';
import type { HapticPattern } from '../../services/services';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/Entrance';
import { SegmentedProgress } from '../ui/SegmentedProgress';
import { BreathingCircle, type BreathingState } from './BreathingCircle';

// With eyes closed, inhale is one firm pulse, hold one soft pulse and exhale two pulses.
const STEP_SIGNALS: Record<FocusStep['type'], { label: string; haptic?: HapticPattern }> = {
  leadIn: { label: 'Settle' },
  inhale: { label: 'Inhale', haptic: 'heavy' },
  hold: { label: 'Hold', haptic: 'light' },
  exhale: { label: 'Exhale', haptic: 'warning' },
  cue: { label: 'Say it' },
  rehearsal: { label: 'See it', haptic: 'selection' },
};

const CYCLE_WEIGHTS = Array<number>(FOCUS_CYCLE_COUNT).fill(1);
const LONG_CUE_LENGTH = 30;

type Props = BreathingState & { cue: string; mode: FocusMode };

function getStepAnnouncement(step: FocusStep, cue: string): string {
  if (step.type === 'cue') return `Your cue: ${cue}`;
  return step.rehearsal?.prompt ?? STEP_SIGNALS[step.type].label;
}

/** The running session. It signals each step and keeps the screen on while it is mounted. */
export function BreathingGuide({ cue, mode, ...circleProps }: Props): ReactElement {
  const { step, elapsedMs, isPaused } = circleProps;
  const { label, haptic } = STEP_SIGNALS[step.type];
  const isCompact = useIsShortWindow();
  const playHaptic = useHaptics();

  useKeepAwake();
  useAnnouncement(isPaused ? 'Paused' : getStepAnnouncement(step, cue));
  useEffect(() => {
    if (haptic && !isPaused) playHaptic(haptic);
  }, [haptic, isPaused, playHaptic]);

  const isBetweenCycles = step.type === 'cue' || step.type === 'rehearsal';
  const cueVariant = isCompact || cue.length > LONG_CUE_LENGTH ? 'heading' : 'display';

  return (
    <View style={styles.guide}>
      <SegmentedProgress
        weights={CYCLE_WEIGHTS}
        position={getCyclePosition(step, elapsedMs)}
        color={isPaused ? 'statusWarning' : 'focusAccent'}
      />
      <View style={commonStyles.spaceBetween}>
        <AppText variant="label" color="mutedText" maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}>
          {isBetweenCycles
            ? `${step.cyclesDone} of ${FOCUS_CYCLE_COUNT} done`
            : `Breath ${step.cyclesDone + 1} of ${FOCUS_CYCLE_COUNT}`}
        </AppText>
        <AppText variant="captionBold" maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}>
          {FOCUS_MODE_DETAILS[mode].seconds.join('-')}
        </AppText>
      </View>
      <BreathingCircle {...circleProps}>
        <AppText variant={isCompact ? 'title' : 'hero'} allowFontScaling={false}>
          {isPaused ? 'Paused' : label}
        </AppText>
        <AppText variant={isCompact ? 'figureSmall' : 'figure'} allowFontScaling={false}>
          {Math.ceil((step.endMs - elapsedMs) / SECOND_MS)}
        </AppText>
      </BreathingCircle>
      <View style={isCompact ? styles.compactPromptArea : styles.promptArea}>
        <Entrance key={isBetweenCycles ? step.type : 'breath'} motion="rise" style={styles.prompt}>
          <AppText
            variant="label"
            color={isBetweenCycles ? 'focusAccent' : 'mutedText'}
            maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
          >
            {step.rehearsal?.title ?? 'Your cue'}
          </AppText>
          <AppText
            variant={step.rehearsal ? 'largeBold' : cueVariant}
            color={isBetweenCycles ? 'text' : 'mutedText'}
            isCentered
            maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
            style={styles.promptText}
          >
            {step.rehearsal?.prompt ?? cue}
          </AppText>
        </Entrance>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { ...commonStyles.fill, gap: spacing.md, paddingHorizontal: sizes.screenPadding },
  // The minimum heights keep the circle the same size when the prompt changes.
  promptArea: { minHeight: 132, justifyContent: 'center' },
  compactPromptArea: { minHeight: 102, justifyContent: 'center' },
  prompt: { alignItems: 'center', gap: spacing.xs },
  promptText: { alignSelf: 'stretch' },
});
