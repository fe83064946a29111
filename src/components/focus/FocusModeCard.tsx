import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOCUS_MODE_DETAILS, type FocusMode } from '../../domain/focus';
import { buildFocusTimeline } from '../../domain/focusTimeline';
import { SECOND_MS } from '../../hooks/useNow';
import { colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = { mode: FocusMode; isSelected: boolean; onPress: () => void };

export function FocusModeCard({ mode, isSelected, onPress }: Props): ReactElement {
  const { name, description, seconds } = FOCUS_MODE_DETAILS[mode];
  const [inhaleSeconds, holdSeconds, exhaleSeconds] = seconds;
  const duration = formatMinutesAndSeconds(buildFocusTimeline(mode).durationMs / SECOND_MS);
  const rhythm = `In ${inhaleSeconds} · Hold ${holdSeconds} · Out\u00a0${exhaleSeconds}`;
  const color = isSelected ? 'focusAccent' : 'mutedText';
  return (
    <Touchable
      role="radio"
      label={name}
      accessibilityHint={`${description}. ${rhythm}. ${duration} in all.`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={commonStyles.row}>
        <AppText variant="heading" style={commonStyles.fill}>
          {name}
        </AppText>
        <AppText variant="figureSmall" color="mutedText">
          {duration}
        </AppText>
        <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={color} />
      </View>
      <AppText variant="caption" color="mutedText">
        {description}
      </AppText>
      <AppText variant="label" color={color} style={styles.rhythm}>
        {rhythm}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.card,
    borderColor: colors.cardBackground,
    backgroundColor: colors.cardBackground,
  },
  selected: { borderColor: colors.focusAccent, backgroundColor: getTint('focusAccent') },
  rhythm: { marginTop: spacing.sm },
});
