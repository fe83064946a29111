import {
  calculateMissChance,
  getZoneSide,
  type PenaltyAttempt,
  type PenaltyShot,
} from '../../domain/penalty';
import { roundHalfUp } from '../../domain/scores';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

type OutcomeAppearance = { label: string; icon: IconName; color: ColorName };

export const OUTCOME_APPEARANCES: Record<PenaltyAttempt['outcome'], OutcomeAppearance> = {
  scored: { label: 'Scored', icon: 'checkmark', color: 'statusSuccess' },
  saved: { label: 'Saved', icon: 'hand-left', color: 'statusWarning' },
  missed: { label: 'Missed', icon: 'close', color: 'accentText' },
};

const DIVE_PHRASES = { left: 'dived left', centre: 'stayed central', right: 'dived right' };

/** "7.5%". Two decimals show every possible value exactly. */
export function formatMissChance(shot: PenaltyShot): string {
  return `${roundHalfUp(calculateMissChance(shot) * 100, 2)}%`;
}

function explainOutcome(attempt: PenaltyAttempt): string {
  const { zone, power, keeperDive, outcome } = attempt;
  const side = getZoneSide(zone);
  const dive = `The keeper ${DIVE_PHRASES[keeperDive]}`;
  if (outcome === 'missed') {
    const direction = side === 'centre' ? 'Over the bar' : 'Wide of the post';
    return `${direction}: that shot misses ${formatMissChance(attempt)} of the time.`;
  }
  if (outcome === 'saved') return `${dive}, and power ${power} was too soft.`;
  if (keeperDive === side) return `${dive}, but power ${power} was too much.`;
  return `${dive} and you went ${side === 'centre' ? 'down the middle' : side}.`;
}

/** Why the shot ended as it did and, if the player read the keeper, whether the read was correct. */
export function explainAttempt(attempt: PenaltyAttempt): string {
  const explanation = explainOutcome(attempt);
  if (attempt.keeperRead === 'none') return explanation;
  const isReadCorrect = attempt.keeperRead === attempt.keeperDive;
  return `${explanation} You ${isReadCorrect ? 'read' : 'misread'} the keeper.`;
}
