import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WARMUP_ROUTINES } from '../../domain/warmupRoutines';
import type { ActiveWarmup } from '../../domain/warmupRun';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions } from '../../hooks/useAppStore';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useWarmupTimer } from '../../hooks/useWarmupTimer';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Entrance } from '../ui/Entrance';
import { Screen } from '../ui/Screen';
import { formatSpokenDuration } from './formatSpokenDuration';
import { MovementCard } from './MovementCard';
import { NextPhaseCard } from './NextPhaseCard';
import { PhaseChangeSignal } from './PhaseChangeSignal';
import { PhaseCountdown } from './PhaseCountdown';
import { RoutineProgress } from './RoutineProgress';
import { WarmupControls } from './WarmupControls';

/** The safe height, in points, below which the figure gives way to the digits. */
const MIN_HEIGHT_FOR_FIGURE = 700;
/** The height of the text that grows with the font scale. */
const SCALABLE_TEXT_HEIGHT = 200;

function useHasSpaceForFigure(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom - SCALABLE_TEXT_HEIGHT * (fontScale - 1) >= MIN_HEIGHT_FOR_FIGURE;
}

/** Re-renders when the phase or status changes. Its two ticking children subscribe themselves. */
export function RunningWarmup({ warmup }: { warmup: ActiveWarmup }): ReactElement {
  const navigation = useRootNavigation();
  const { skipWarmupLeadIn, recordWarmupEvent, discardWarmup } = useActions();
  const status = useWarmupTimer(warmup, 'status');
  const phase = useWarmupTimer(warmup, 'phase');
  const phaseIndex = useWarmupTimer(warmup, 'phaseIndex');
  const hasSpaceForFigure = useHasSpaceForFigure();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  const nextPhase = WARMUP_ROUTINES[warmup.routineId].phases[phaseIndex + 1];
  const isLeadIn = status === 'leadIn';
  const isPaused = status === 'paused';
  const activeColor = isLeadIn ? 'statusSuccess' : 'accentFill';
  const color = isPaused ? 'statusWarning' : activeColor;

  useKeepAwake();
  useAnnouncement(
    isLeadIn
      ? 'Get ready'
      : `${phase.name}, ${formatSpokenDuration(phase.seconds)}. ${phase.instruction}`,
  );
  usePreventRemove(true, ({ data }) => {
    if (isLeadIn) {
      discardWarmup();
      navigation.dispatch(data.action);
    } else {
      setIsConfirmingStop(true);
    }
  });

  return (
    <View style={commonStyles.fill}>
      <Screen
        isScrollable={false}
        glowColor={color}
        header={<RoutineProgress warmup={warmup} />}
        footer={
          <WarmupControls
            status={status}
            isFinalPhase={nextPhase === undefined}
            onStartNow={skipWarmupLeadIn}
            onEvent={recordWarmupEvent}
            onStop={() => navigation.goBack()}
          />
        }
      >
        {/* Scrolls only when enlarged text does not fit. */}
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={[
            commonStyles.screenContent,
            styles.content,
            !hasSpaceForFigure && styles.compactContent,
          ]}
        >
          <Entrance key={phaseIndex} motion="rise" style={styles.phase}>
            <AppText
              role="heading"
              variant={hasSpaceForFigure ? 'hero' : 'title'}
              isCentered={!hasSpaceForFigure}
            >
              {phase.name}
            </AppText>
            {hasSpaceForFigure && <MovementCard phase={phase} isPlaying={!isPaused} />}
          </Entrance>
          <PhaseCountdown warmup={warmup} color={color} />
          {!hasSpaceForFigure && (
            <AppText isCentered style={styles.instruction}>
              {phase.instruction}
            </AppText>
          )}
          <NextPhaseCard phase={nextPhase} />
        </ScrollView>
      </Screen>
      <PhaseChangeSignal phaseKey={isLeadIn ? status : phase.name} />
      {isConfirmingStop && (
        <ConfirmSheet
          title="Stop this warm-up?"
          message="Your time so far is saved, but it won’t count as a completed routine."
          confirmLabel="Stop warm-up"
          onConfirm={() => recordWarmupEvent('stop')}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  compactContent: { gap: spacing.sm },
  phase: { gap: spacing.xs },
  // Two lines, so that the ring keeps its size from phase to phase.
  instruction: { minHeight: 42 },
});
