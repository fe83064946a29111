import { KEEPER_READS, OUTCOMES, type PenaltyAttempt, SCENARIOS, SIDES } from '../domain/penalty';

// As objects, attempts would pass Android's 2 MB row limit at about 10,000.

export function encodePenaltyRow(attempt: PenaltyAttempt): unknown {
  return [
    attempt.id,
    attempt.zone,
    SCENARIOS.indexOf(attempt.scenario),
    attempt.power,
    attempt.pressure,
    KEEPER_READS.indexOf(attempt.keeperRead),
    SIDES.indexOf(attempt.keeperDive),
    OUTCOMES.indexOf(attempt.outcome),
    attempt.createdAt,
  ];
}

/** Does not validate: the caller checks the result against the record schema. */
export function decodePenaltyRow(row: unknown): unknown {
  if (!Array.isArray(row)) return row;
  return {
    id: row[0],
    zone: row[1],
    scenario: SCENARIOS[row[2]],
    power: row[3],
    pressure: row[4],
    keeperRead: KEEPER_READS[row[5]],
    keeperDive: SIDES[row[6]],
    outcome: OUTCOMES[row[7]],
    createdAt: row[8],
  };
}
