import type { ActivityRecords } from './activityRecords';
import { BADGE_IDS, type BadgeId, type BadgeUnlock } from './badges';
import { calculateFocusScore } from './scores';

const LOCKED_IN_SESSION_COUNT = 5;
const LOCKED_IN_SCORE = 70;
const ICE_COLD_PRESSURE = 8;

/** A badge is earned when `current` reaches `target`. `unit` names what both count. */
export type BadgeProgress = { current: number; target: number; unit: string };

function getLockedInProgress({ focusSessions }: ActivityRecords): BadgeProgress {
  const sessions = focusSessions
    .filter(({ completed }) => completed)
    .slice(-LOCKED_IN_SESSION_COUNT);
  if (sessions.length < LOCKED_IN_SESSION_COUNT) {
    return { current: sessions.length, target: LOCKED_IN_SESSION_COUNT, unit: 'sessions' };
  }
  // Rounded down, so that a score below the target never shows as the target.
  const current = Math.floor(calculateFocusScore(sessions) ?? 0);
  return { current, target: LOCKED_IN_SCORE, unit: 'focus score' };
}

function countCompletedRuns({ warmupRuns }: ActivityRecords): number {
  return warmupRuns.filter(({ completed }) => completed).length;
}

function countScoredPenalties({ penaltyAttempts }: ActivityRecords, minPressure: number): number {
  return penaltyAttempts.filter(
    ({ outcome, pressure }) => outcome === 'scored' && pressure >= minPressure,
  ).length;
}

export function getBadgeProgress(badgeId: BadgeId, records: ActivityRecords): BadgeProgress {
  switch (badgeId) {
    case 'firstWhistle': {
      const savedPlans = records.plans.filter(({ status }) => status !== 'draft');
      return { current: savedPlans.length, target: 1, unit: 'plan' };
    }
    case 'warmedUp':
      return { current: countCompletedRuns(records), target: 1, unit: 'warm-up' };
    case 'routineMachine':
      return { current: countCompletedRuns(records), target: 10, unit: 'warm-ups' };
    case 'reflector':
      return { current: records.journalEntries.length, target: 5, unit: 'entries' };
    case 'lockedIn':
      return getLockedInProgress(records);
    case 'spotKick':
      return { current: countScoredPenalties(records, 1), target: 10, unit: 'scored' };
    case 'iceCold':
      return {
        current: countScoredPenalties(records, ICE_COLD_PRESSURE),
        target: 5,
        unit: 'under pressure',
      };
  }
}

/** The badges that `records` earn and that are still locked. */
export function findEarnedBadgeIds(
  records: ActivityRecords,
  badgeUnlocks: readonly BadgeUnlock[],
): BadgeId[] {
  return BADGE_IDS.filter((badgeId) => {
    if (badgeUnlocks.some((unlock) => unlock.badgeId === badgeId)) return false;
    const { current, target } = getBadgeProgress(badgeId, records);
    return current >= target;
  });
}

/** A badge with its unlock instant, or with its progress while it is locked. */
export type BadgeStatus =
  | { badgeId: BadgeId; isLocked: false; unlockedAt: string }
  | { badgeId: BadgeId; isLocked: true; progress: BadgeProgress };

export function getBadgeStatuses(
  records: ActivityRecords,
  badgeUnlocks: readonly BadgeUnlock[],
): BadgeStatus[] {
  return BADGE_IDS.map((badgeId) => {
    const unlock = badgeUnlocks.find((candidate) => candidate.badgeId === badgeId);
    return unlock
      ? { ...unlock, isLocked: false }
      : { badgeId, isLocked: true, progress: getBadgeProgress(badgeId, records) };
  });
}
