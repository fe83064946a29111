import * as v from 'valibot';
import { idSchema, instantSchema, ONE_TO_TEN } from './fields';

// The stored format refers to these values by index: append to the lists, never reorder them.
export const SCENARIOS = ['friendly', 'league', 'shootout', 'lastMinute'] as const;
export const SIDES = ['left', 'centre', 'right'] as const;
export const KEEPER_READS = [...SIDES, 'none'] as const;
export const OUTCOMES = ['scored', 'saved', 'missed'] as const;

/** Left to right, top to bottom, from the taker's view. */
export const ZONES = [0, 1, 2, 3, 4, 5, 6, 7, 8];

export const ZONE_LABELS = [
  'Top left',
  'Top centre',
  'Top right',
  'Middle left',
  'Middle centre',
  'Middle right',
  'Bottom left',
  'Bottom centre',
  'Bottom right',
];

const CORNER_ZONES = [0, 2, 6, 8];
const UNSAVEABLE_POWER = 6;

export const penaltyAttemptSchema = v.object({
  id: idSchema,
  zone: v.picklist(ZONES),
  scenario: v.picklist(SCENARIOS),
  power: v.picklist(ONE_TO_TEN),
  pressure: v.picklist(ONE_TO_TEN),
  keeperRead: v.picklist(KEEPER_READS),
  keeperDive: v.picklist(SIDES),
  outcome: v.picklist(OUTCOMES),
  createdAt: instantSchema,
});
export type PenaltyAttempt = v.InferOutput<typeof penaltyAttemptSchema>;

type Scenario = (typeof SCENARIOS)[number];
export type Side = (typeof SIDES)[number];
export type PenaltyShot = Pick<PenaltyAttempt, 'zone' | 'power' | 'pressure' | 'keeperRead'>;
/** What the player chooses before a shot. */
export type PenaltySetup = PenaltyShot & Pick<PenaltyAttempt, 'scenario'>;
export type PenaltyResult = Pick<PenaltyAttempt, 'keeperDive' | 'outcome'>;

export function getZoneSide(zone: number): Side {
  return SIDES[zone % 3] ?? 'centre';
}

/** The probability, from 0 to 1, that the shot is off target. */
export function calculateMissChance({
  zone,
  power,
  pressure,
}: Omit<PenaltyShot, 'keeperRead'>): number {
  const cornerPercent = Math.max(0, power - 7) * 8 + pressure * 1.5;
  return (CORNER_ZONES.includes(zone) ? cornerPercent : cornerPercent / 2) / 100;
}

function drawDive(draw: number): Side {
  if (draw < 1 / 3) return 'left';
  return draw < 2 / 3 ? 'centre' : 'right';
}

/** Keeps `readSide` with 60% weight and takes each other side, leftmost first, with 20%. */
function rerollDive(readSide: Side, draw: number): Side {
  if (draw < 0.6) return readSide;
  if (draw < 0.8) return readSide === 'left' ? 'centre' : 'left';
  return readSide === 'right' ? 'centre' : 'right';
}

/** Calls `random` for the miss, then the dive, then the re-roll if the read matches the dive. */
export function simulatePenalty(shot: PenaltyShot, random: () => number): PenaltyResult {
  const isMissed = random() < calculateMissChance(shot);
  const firstDive = drawDive(random());
  if (isMissed) return { keeperDive: firstDive, outcome: 'missed' };

  const keeperDive = shot.keeperRead === firstDive ? rerollDive(firstDive, random()) : firstDive;
  const isSaved = keeperDive === getZoneSide(shot.zone) && shot.power < UNSAVEABLE_POWER;
  return { keeperDive, outcome: isSaved ? 'saved' : 'scored' };
}

/** The scenario does not enter the simulation: it only presets the pressure. */
export const SCENARIO_DETAILS: Record<
  Scenario,
  { name: string; shortName: string; pressure: number }
> = {
  friendly: { name: 'Friendly', shortName: 'Friendly', pressure: 2 },
  league: { name: 'League match', shortName: 'League', pressure: 5 },
  shootout: { name: 'Cup shootout', shortName: 'Shootout', pressure: 8 },
  lastMinute: { name: 'Last-minute equaliser', shortName: 'Last minute', pressure: 10 },
};

export const PRE_SHOT_BREATH_MS = 2000;

/** From 1,100 ms at power 1 to 380 ms at power 10. */
export function getFlightDurationMs(power: number): number {
  return 1180 - 80 * power;
}
