import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BADGES } from '../../domain/badges';
import type { Toast } from '../../store/appState';
import { colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/typography';
import { BadgeBurst } from '../badges/BadgeBurst';
import { BADGE_EMBLEMS } from '../badges/BadgeShield';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// Larger text would cover most of a small screen.
const MAX_MESSAGE_SCALE = 1.4;

type Props = { toast: Toast; onDismiss: () => void };

export function ToastCard({ toast, onDismiss }: Props): ReactElement {
  if (toast.type === 'badge') {
    const { name, condition } = BADGES[toast.badgeId];
    const { color } = BADGE_EMBLEMS[toast.badgeId];
    return (
      <Touchable
        role="alert"
        label={`Badge unlocked: ${name}`}
        accessibilityHint={condition}
        onPress={onDismiss}
        style={[styles.card, styles.badgeCard, { borderColor: getTint(color, 0.6) }]}
      >
        <View style={styles.badgeContent}>
          <BadgeBurst badgeId={toast.badgeId} size={56} />
          <View style={commonStyles.fill}>
            <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}>
              Badge unlocked
            </AppText>
            <AppText variant="heading">{name}</AppText>
          </View>
        </View>
      </Touchable>
    );
  }

  const isError = toast.type === 'error';
  return (
    <Touchable
      role="alert"
      label={toast.message}
      onPress={onDismiss}
      style={[styles.card, commonStyles.row]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={26}
        color={isError ? 'accentText' : 'statusSuccess'}
      />
      <AppText maxFontSizeMultiplier={MAX_MESSAGE_SCALE} style={commonStyles.fill}>
        {toast.message}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground,
    boxShadow: `0 8px 24px ${getTint('shadow', 0.5)}`,
  },
  badgeCard: { paddingHorizontal: 0, paddingVertical: 0, borderWidth: 1 },
  // Clips the rays. It has the card's padding, so that they reach the border.
  badgeContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card - 1,
    overflow: 'hidden',
  },
});
