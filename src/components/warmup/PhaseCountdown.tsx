import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ActiveWarmup } from '../../domain/warmupRun';
import { LEAD_IN_SECONDS } from '../../domain/warmupTimer';
import { useWarmupTimer } from '../../hooks/useWarmupTimer';
import type { ColorName } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { ProgressRing } from '../ui/ProgressRing';
import { formatSpokenDuration } from './formatSpokenDuration';

const MIN_RING_SIZE = 176;
const STROKE_RATIO = 0.055;
const DIGIT_RATIO = 0.42;

type Props = { warmup: ActiveWarmup; color: ColorName };

/** The ring and its digits, as large as the free space allows. Re-renders once a second. */
export function PhaseCountdown({ warmup, color }: Props): ReactElement {
  const status = useWarmupTimer(warmup, 'status');
  const phase = useWarmupTimer(warmup, 'phase');
  const secondsLeft = useWarmupTimer(warmup, 'secondsLeft');
  const [size, setSize] = useState(MIN_RING_SIZE);

  const isLeadIn = status === 'leadIn';
  const isPaused = status === 'paused';
  const fontSize = Math.round(size * DIGIT_RATIO);
  const spokenTime = formatSpokenDuration(secondsLeft);
  const phaseCaption = isPaused ? 'Paused' : `of ${formatMinutesAndSeconds(phase.seconds)}`;
  const phaseLabel = `${isPaused ? 'Paused, ' : ''}${spokenTime} left in this phase`;

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height)))
      }
    >
      <View
        accessible
        role="timer"
        aria-label={isLeadIn ? `Starting in ${spokenTime}` : phaseLabel}
        style={[StyleSheet.absoluteFill, commonStyles.centered]}
      >
        <ProgressRing
          fraction={secondsLeft / (isLeadIn ? LEAD_IN_SECONDS : phase.seconds)}
          size={size}
          strokeWidth={Math.round(size * STROKE_RATIO)}
          color={color}
        >
          <AppText
            variant="figure"
            color={isPaused ? color : 'text'}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.1 }}
          >
            {isLeadIn ? secondsLeft : formatMinutesAndSeconds(secondsLeft)}
          </AppText>
          <AppText
            variant="label"
            color={isLeadIn || isPaused ? color : 'mutedText'}
            maxFontSizeMultiplier={1.4}
          >
            {isLeadIn ? 'Get ready' : phaseCaption}
          </AppText>
        </ProgressRing>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: MIN_RING_SIZE, marginVertical: spacing.xs },
});
