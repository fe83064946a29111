import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type RoutineId, sumPhaseSeconds, type WarmupRoutine } from '../../domain/warmupRoutines';
import { type ColorName, colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { SegmentedProgress } from '../ui/SegmentedProgress';
import { Touchable } from '../ui/Touchable';
import { formatSpokenDuration } from './formatSpokenDuration';

const ROUTINE_ICONS: Record<RoutineId, { icon: IconName; color: ColorName }> = {
  quick: { icon: 'flash', color: 'statusWarning' },
  power: { icon: 'flame', color: 'accentText' },
  calm: { icon: 'water', color: 'focusAccent' },
};

type Props = {
  routine: WarmupRoutine;
  /** Why this routine is the suggested one. */
  suggestion?: string;
  /** Omitted while another run is in progress. */
  onStart?: () => void;
};

/** The button lies behind the text: the whole card starts the routine, and each row is still read. */
export function RoutineCard({ routine, suggestion, onStart }: Props): ReactElement {
  const { id, name, phases } = routine;
  const { icon, color } = ROUTINE_ICONS[id];
  const isSuggested = suggestion !== undefined;
  return (
    <Card>
      {onStart && (
        <Touchable
          label={`Start ${name}`}
          onPress={onStart}
          style={[StyleSheet.absoluteFill, styles.button, isSuggested && styles.suggestedButton]}
        >
          <View
            style={[
              commonStyles.centered,
              styles.playMark,
              isSuggested && styles.suggestedPlayMark,
            ]}
          >
            <Icon name="play" size={20} color="onAccentFill" />
          </View>
        </Touchable>
      )}
      <View style={[commonStyles.stack, styles.content]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <View style={styles.duration}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="caption" color="mutedText" style={commonStyles.fill}>
              {`${sumPhaseSeconds(phases) / 60} min · ${phases.length} phases`}
            </AppText>
          </View>
        </View>
        {isSuggested && (
          <AppText variant="captionBold" color="accentText">
            {suggestion}
          </AppText>
        )}
        <SegmentedProgress
          weights={phases.map(({ seconds }) => seconds)}
          position={phases.length}
          color={color}
        />
        <View style={styles.phases}>
          {phases.map((phase) => (
            <View
              key={phase.name}
              accessible
              role="group"
              aria-label={`${phase.name}, ${formatSpokenDuration(phase.seconds)}`}
              style={commonStyles.row}
            >
              <AppText variant="caption" style={commonStyles.fill}>
                {phase.name}
              </AppText>
              <AppText variant="caption" color="mutedText" style={styles.phaseTime}>
                {formatMinutesAndSeconds(phase.seconds)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', padding: spacing.lg, borderRadius: radii.card },
  suggestedButton: { borderWidth: 1, borderColor: colors.accentFill },
  playMark: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: sizes.iconTile / 2,
    backgroundColor: colors.controlBackground,
  },
  suggestedPlayMark: { backgroundColor: colors.accentFill },
  content: { pointerEvents: 'none' },
  header: { paddingRight: sizes.iconTile + spacing.sm },
  duration: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  phases: { gap: spacing.xs },
  phaseTime: { fontVariant: ['tabular-nums'] },
});
