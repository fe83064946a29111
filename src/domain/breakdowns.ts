import { type GOAL_RESULTS, type JournalEntry, type Position, POSITIONS } from './journal';
import { type PenaltyAttempt, ZONES } from './penalty';

export type PositionShare = { position: Position; matchCount: number; fraction: number };
export type ZoneTally = { zone: number; scoredCount: number; takenCount: number };
export type GoalResultCounts = Record<(typeof GOAL_RESULTS)[number], number>;

/** The positions played, most frequent first. */
export function calculatePositionSplit(entries: readonly JournalEntry[]): PositionShare[] {
  return POSITIONS.map((position) => {
    const matchCount = entries.filter((entry) => entry.position === position).length;
    return { position, matchCount, fraction: matchCount / entries.length };
  })
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount);
}

/** One tally for each zone, in zone order. */
export function tallyZones(attempts: readonly PenaltyAttempt[]): ZoneTally[] {
  const tallies = ZONES.map((zone) => ({ zone, scoredCount: 0, takenCount: 0 }));
  for (const { zone, outcome } of attempts) {
    const tally = tallies[zone] as ZoneTally;
    tally.takenCount += 1;
    if (outcome === 'scored') tally.scoredCount += 1;
  }
  return tallies;
}

export function countGoalResults(entries: readonly JournalEntry[]): GoalResultCounts {
  const counts = { yes: 0, partly: 0, no: 0 };
  for (const { goalResult } of entries) {
    if (goalResult) counts[goalResult] += 1;
  }
  return counts;
}
