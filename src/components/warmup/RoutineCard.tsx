import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type RoutineId, sumPhaseSeconds, type WarmupRoutine } from '../../domain/warmupRoutines';
import { type ColorName, colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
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
  isDisabled: boolean;
  onStart: () => void;
};

export function RoutineCard({ routine, suggestion, isDisabled, onStart }: Props): ReactElement {
  const { id, name, phases } = routine;
  const totalSeconds = sumPhaseSeconds(phases);
  const isSuggested = suggestion !== undefined;
  const spokenPhases = phases.map(
    (phase) => `${phase.name}, ${formatSpokenDuration(phase.seconds)}`,
  );
  const hint = [suggestion, formatSpokenDuration(totalSeconds), ...spokenPhases]
    .filter(Boolean)
    .join('. ');

  return (
    <Touchable
      disabled={isDisabled}
      label={`Start ${name}`}
      accessibilityHint={hint}
      onPress={onStart}
      style={[styles.card, isSuggested && styles.suggestedCard]}
    >
      {isSuggested && (
        <AppText variant="label" color="accentText">
          {suggestion}
        </AppText>
      )}
      <View style={commonStyles.row}>
        <IconTile {...ROUTINE_ICONS[id]} />
        <View style={commonStyles.fill}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="mutedText">
            {`${totalSeconds / 60} min · ${phases.length} phases`}
          </AppText>
        </View>
        <View
          style={[commonStyles.centered, styles.playMark, isSuggested && styles.suggestedPlayMark]}
        >
          <Icon name="play" size={20} color="onAccentFill" />
        </View>
      </View>
      <SegmentedProgress
        weights={phases.map(({ seconds }) => seconds)}
        position={phases.length}
        color={ROUTINE_ICONS[id].color}
      />
      <View style={styles.phases}>
        {phases.map((phase) => (
          <View key={phase.name} style={commonStyles.row}>
            <AppText variant="caption" style={commonStyles.fill}>
              {phase.name}
            </AppText>
            <AppText variant="caption" color="mutedText" style={styles.phaseTime}>
              {formatMinutesAndSeconds(phase.seconds)}
            </AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
  },
  suggestedCard: { borderWidth: 1.5, borderColor: colors.accentFill },
  playMark: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.hero,
    backgroundColor: colors.controlBackground,
  },
  suggestedPlayMark: { backgroundColor: colors.accentFill },
  phases: { gap: spacing.xs },
  phaseTime: { fontVariant: ['tabular-nums'] },
});
