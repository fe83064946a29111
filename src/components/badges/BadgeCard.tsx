import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BadgeStatus } from '../../domain/badgeProgress';
import { type BadgeId, BADGES } from '../../domain/badges';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { BADGE_EMBLEMS, BadgeShield } from './BadgeShield';
import { formatBadgeStatus } from './formatBadgeStatus';

// The longest word still fits half of a 320-point screen. The detail sheet scales in full.
const MAX_CARD_TEXT_SCALE = 1.5;

type Props = { status: BadgeStatus; onOpen: (badgeId: BadgeId) => void };

export const BadgeCard = memo(function BadgeCard({ status, onOpen }: Props): ReactElement {
  const { badgeId, isLocked } = status;
  const { name } = BADGES[badgeId];
  const statusText = formatBadgeStatus(status);
  return (
    <TouchableCard
      label={`${name}, ${statusText}, ${isLocked ? 'locked' : 'unlocked'}`}
      onPress={() => onOpen(badgeId)}
      style={styles.card}
    >
      <BadgeShield badgeId={badgeId} size={72} isLocked={isLocked} />
      <AppText
        variant="bodyBold"
        color={isLocked ? 'mutedText' : 'text'}
        isCentered
        maxFontSizeMultiplier={MAX_CARD_TEXT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText
        variant="caption"
        color="mutedText"
        isCentered
        maxFontSizeMultiplier={MAX_CARD_TEXT_SCALE}
        style={styles.status}
      >
        {statusText}
      </AppText>
      {isLocked && (
        <ProgressBar
          fraction={status.progress.current / status.progress.target}
          color={BADGE_EMBLEMS[badgeId].color}
          style={styles.bar}
        />
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', paddingHorizontal: spacing.md },
  name: { marginTop: spacing.sm },
  status: { flexGrow: 1 },
  bar: { alignSelf: 'stretch', marginTop: spacing.sm },
});
