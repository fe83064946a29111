import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WARMUP_ROUTINES } from '../../domain/warmupRoutines';
import type { ActiveWarmup } from '../../domain/warmupRun';
import { useWarmupTimer } from '../../hooks/useWarmupTimer';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { SegmentedProgress } from '../ui/SegmentedProgress';
import { formatSpokenDuration } from './formatSpokenDuration';

// The header is pinned, so larger text would push the digits off a small screen.
const MAX_HEADER_TEXT_SCALE = 1.3;

/** The position in the routine and the total time left. Re-renders once a second. */
export function RoutineProgress({ warmup }: { warmup: ActiveWarmup }): ReactElement {
  const { name, phases } = WARMUP_ROUTINES[warmup.routineId];
  const status = useWarmupTimer(warmup, 'status');
  const phase = useWarmupTimer(warmup, 'phase');
  const phaseIndex = useWarmupTimer(warmup, 'phaseIndex');
  const secondsLeft = useWarmupTimer(warmup, 'secondsLeft');
  const totalSecondsLeft = useWarmupTimer(warmup, 'totalSecondsLeft');
  return (
    <View style={styles.header}>
      <SegmentedProgress
        weights={phases.map(({ seconds }) => seconds)}
        position={status === 'leadIn' ? 0 : phaseIndex + 1 - secondsLeft / phase.seconds}
        color={status === 'paused' ? 'statusWarning' : 'accentText'}
      />
      <View style={commonStyles.row}>
        <AppText
          variant="label"
          color="mutedText"
          aria-label={`${name}, phase ${phaseIndex + 1} of ${phases.length}`}
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          style={commonStyles.fill}
        >
          {`${name} · ${phaseIndex + 1}\u00A0of\u00A0${phases.length}`}
        </AppText>
        <AppText
          variant="bodyBold"
          aria-label={`${formatSpokenDuration(totalSecondsLeft)} left in total`}
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          style={styles.timeLeft}
        >
          {`${formatMinutesAndSeconds(totalSecondsLeft)} left`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  timeLeft: { fontVariant: ['tabular-nums'] },
});
