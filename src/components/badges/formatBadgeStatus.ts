import type { BadgeStatus } from '../../domain/badgeProgress';
import { formatFullDate } from '../../utils/formatDate';

/** "12 Sep 2026" for an unlocked badge, "9 of 10 warm-ups" for a locked one. */
export function formatBadgeStatus(status: BadgeStatus): string {
  if (!status.isLocked) return formatFullDate(new Date(status.unlockedAt));
  const { current, target, unit } = status.progress;
  // A badge is earned and still locked only when writing its unlock failed.
  return current >= target ? 'Unlocks on your next save' : `${current} of ${target} ${unit}`;
}
