import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type BadgeId, BADGES } from '../../domain/badges';
import { useAppState } from '../../hooks/useAppStore';
import { spacing } from '../../theme/metrics';
import { BADGE_EMBLEMS, BadgeShield } from '../badges/BadgeShield';
import { Card } from '../ui/Card';
import { Entrance } from '../ui/Entrance';
import { ListRow } from '../ui/ListRow';

const SHIELD_SIZE = 58;

/** Reserves its space while the badge's toast is showing, and appears when the toast is dismissed. */
export function UnlockedBadgeCard({ badgeId }: { badgeId: BadgeId }): ReactElement {
  const hasToast = useAppState(({ toasts }) =>
    toasts.some((toast) => toast.type === 'badge' && toast.badgeId === badgeId),
  );
  const { name, condition } = BADGES[badgeId];
  const { color } = BADGE_EMBLEMS[badgeId];
  if (hasToast) return <View style={styles.card} />;
  return (
    <Entrance motion="rise">
      <Card accessible tint={color} style={styles.card}>
        <ListRow
          leading={<BadgeShield badgeId={badgeId} size={SHIELD_SIZE} />}
          overline="Badge unlocked"
          overlineColor={color}
          title={name}
          subtitle={condition}
        />
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({ card: { minHeight: SHIELD_SIZE + 2 * spacing.lg } });
