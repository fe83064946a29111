import type { ReactElement } from 'react';
import { type BadgeId, BADGES, type BadgeUnlock } from '../../domain/badges';
import { compareStrings } from '../../domain/records';
import { sizes } from '../../theme/metrics';
import { BadgeShield } from '../badges/BadgeShield';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

type Props = { badgeUnlocks: readonly BadgeUnlock[]; onOpenBadge: (badgeId: BadgeId) => void };

/** Shows the latest unlock or, with none, how to earn the first badge. */
export function NewestBadgeCard({ badgeUnlocks, onOpenBadge }: Props): ReactElement {
  const newestUnlock = [...badgeUnlocks]
    .sort((first, second) => compareStrings(first.unlockedAt, second.unlockedAt))
    .pop();
  const badgeId = newestUnlock?.badgeId ?? 'firstWhistle';
  const { name } = BADGES[badgeId];
  const overline = newestUnlock ? 'Newest badge' : 'Your first badge';
  const title = newestUnlock ? name : `Save a plan to earn ${name}`;
  return (
    <TouchableCard label={`${overline}: ${title}`} onPress={() => onOpenBadge(badgeId)}>
      <ListRow
        overline={overline}
        title={title}
        leading={<BadgeShield badgeId={badgeId} size={sizes.iconTile} isLocked={!newestUnlock} />}
        trailing={newestUnlock && <Icon name="chevron-forward" size={18} color="mutedText" />}
      />
    </TouchableCard>
  );
}
