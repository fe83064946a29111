import { BADGE_IDS, type BadgeId } from './badges';
import type { Collections } from './collections';
import { calculateFocusScore } from './scores';

const LOCKED_IN_SESSION_COUNT = 5;
const LOCKED_IN_SCORE = 70;
const ICE_COLD_PRESSURE = 8;

export type BadgeRecords = Pick<
  Collections,
  'plans' | 'warmupRuns' | 'focusSessions' | 'penaltyAttempts' | 'journalEntries'
>;

/** A badge is earned when `current` reaches `target`. `unit` names what both count. */
export type BadgeProgress = { current: number; target: number; unit: string };

function getLockedInProgress({ focusSessions }: BadgeRecords): BadgeProgress {
  const sessions = focusSessions
    .filter(({ completed }) => completed)
    .slice(-LOCKED_IN_SESSION_COUNT);
  return sessions.length < LOCKED_IN_SESSION_COUNT
    ? { current: sessions.length, target: LOCKED_IN_SESSION_COUNT, unit: 'sessions' }
    : { current: calculateFocusScore(sessions) ?? 0, target: LOCKED_IN_SCORE, unit: 'points' };
}

function countCompletedRuns({ warmupRuns }: BadgeRecords): number {
  return warmupRuns.filter(({ completed }) => completed).length;
}

function countScoredPenalties({ penaltyAttempts }: BadgeRecords, minPressure: number): number {
  return penaltyAttempts.filter(
    ({ outcome, pressure }) => outcome === 'scored' && pressure >= minPressure,
  ).length;
}

export function getBadgeProgress(badgeId: BadgeId, records: BadgeRecords): BadgeProgress {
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
  records: BadgeRecords,
  badgeUnlocks: Collections['badgeUnlocks'],
): BadgeId[] {
  return BADGE_IDS.filter((badgeId) => {
    if (badgeUnlocks.some((unlock) => unlock.badgeId === badgeId)) return false;
    const { current, target } = getBadgeProgress(badgeId, records);
    return current >= target;
  });
}
