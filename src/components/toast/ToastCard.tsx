import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BADGES } from '../../domain/badges';
import type { Toast } from '../../store/appState';
import { colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { BADGE_EMBLEMS, BadgeShield } from '../badges/BadgeShield';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

type Props = { toast: Toast; onDismiss: () => void };

export function ToastCard({ toast, onDismiss }: Props): ReactElement {
  if (toast.type === 'badge') {
    const { name } = BADGES[toast.badgeId];
    return (
      <Touchable
        role="alert"
        label={`Badge unlocked: ${name}`}
        onPress={onDismiss}
        style={styles.card}
      >
        <ListRow
          leading={<BadgeShield badgeId={toast.badgeId} size={44} />}
          overline="Badge unlocked"
          overlineColor={BADGE_EMBLEMS[toast.badgeId].color}
          title={name}
        />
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
      <AppText style={commonStyles.fill}>{toast.message}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.controlBackground,
    boxShadow: `0 8px 24px ${getTint('shadow', 0.5)}`,
  },
});
