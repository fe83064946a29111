import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BadgeStatus } from '../../domain/badgeProgress';
import { BADGES } from '../../domain/badges';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Tag } from '../ui/Tag';
import { BadgeBurst } from './BadgeBurst';
import { BADGE_EMBLEMS, BadgeShield } from './BadgeShield';
import { formatBadgeStatus } from './formatBadgeStatus';

const SHIELD_SIZE = 104;

type Props = {
  status: BadgeStatus;
  /** The step towards the badge, offered while it is locked. */
  actionLabel: string;
  onAction: () => void;
  onClose: () => void;
};

export function BadgeSheet({ status, actionLabel, onAction, onClose }: Props): ReactElement {
  const { badgeId, isLocked } = status;
  const { name, condition } = BADGES[badgeId];
  const { color } = BADGE_EMBLEMS[badgeId];
  const statusText = formatBadgeStatus(status);
  return (
    <BottomSheet
      title={name}
      onClose={onClose}
      renderFooter={(close) =>
        isLocked && <Button label={actionLabel} onPress={() => close(onAction)} />
      }
    >
      <View style={[commonStyles.centered, commonStyles.stack]}>
        <View style={isLocked ? styles.lockedShield : styles.unlockedShield}>
          {isLocked ? (
            <BadgeShield badgeId={badgeId} size={SHIELD_SIZE} isLocked />
          ) : (
            <BadgeBurst badgeId={badgeId} size={SHIELD_SIZE} />
          )}
        </View>
        <AppText variant="largeBold" isCentered>
          {condition}
        </AppText>
        {isLocked ? (
          <>
            <ProgressBar
              fraction={status.progress.current / status.progress.target}
              color={color}
              style={styles.bar}
            />
            <AppText color="mutedText" isCentered>{`Locked · ${statusText}`}</AppText>
          </>
        ) : (
          <Tag text={`Unlocked ${statusText}`} color={color} />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  lockedShield: { paddingVertical: spacing.sm },
  // Leaves room for the rays.
  unlockedShield: { paddingTop: SHIELD_SIZE * 0.55, paddingBottom: SHIELD_SIZE * 0.35 },
  bar: { alignSelf: 'stretch' },
});
