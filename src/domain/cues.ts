import { createTextSchema } from './fields';
import { compareStrings } from './records';

export const CUE_MAX_LENGTH = 60;
const RECENT_CUE_COUNT = 4;

export const PRESET_CUES = [
  'Scan before it arrives',
  'First touch into space',
  'Open body, see both sides',
  'Pass and move',
  'Talk early, talk loud',
  'Stay low, watch the ball',
  'Set feet, hands ready',
  'Pick a spot, hit through it',
  'Next ball',
  'Win the first duel',
  'Breathe out, reset',
  'Strong to the whistle',
] as const;

export const cueSchema = createTextSchema(CUE_MAX_LENGTH, 'Pick a cue or write your own');

/** The distinct custom cues of `plans` and `focusSessions`, most recently used first. */
export function getRecentCues(
  plans: readonly { focusCue: string; updatedAt: string }[],
  focusSessions: readonly { cue: string; createdAt: string }[],
): string[] {
  const presetCues = new Set<string>(PRESET_CUES);
  const customCues = [
    ...plans.map(({ focusCue, updatedAt }) => ({ cue: focusCue, usedAt: updatedAt })),
    ...focusSessions.map(({ cue, createdAt }) => ({ cue, usedAt: createdAt })),
  ]
    .filter(({ cue }) => !presetCues.has(cue))
    .sort((first, second) => compareStrings(second.usedAt, first.usedAt))
    .map(({ cue }) => cue);
  return [...new Set(customCues)].slice(0, RECENT_CUE_COUNT);
}
