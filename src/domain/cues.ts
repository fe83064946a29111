import { createTextSchema } from './fields';

export const CUE_MAX_LENGTH = 60;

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
