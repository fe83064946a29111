import * as v from 'valibot';
import { instantSchema } from './fields';

export const BADGE_IDS = [
  'firstWhistle',
  'warmedUp',
  'routineMachine',
  'reflector',
  'lockedIn',
  'spotKick',
  'iceCold',
] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

export const BADGES: Record<BadgeId, { name: string; condition: string }> = {
  firstWhistle: { name: 'First Whistle', condition: 'Save a match plan' },
  warmedUp: { name: 'Warmed Up', condition: 'Complete a warm-up' },
  routineMachine: { name: 'Routine Machine', condition: 'Complete 10 warm-ups' },
  reflector: { name: 'Reflector', condition: 'Write 5 journal entries' },
  lockedIn: {
    name: 'Locked In',
    condition: 'Score 70 or more across your last 5 focus sessions',
  },
  spotKick: { name: 'Spot Kick', condition: 'Score 10 penalties' },
  iceCold: { name: 'Ice Cold', condition: 'Score 5 penalties at pressure 8 or more' },
};

export const badgeUnlockSchema = v.object({
  badgeId: v.picklist(BADGE_IDS),
  unlockedAt: instantSchema,
});
export type BadgeUnlock = v.InferOutput<typeof badgeUnlockSchema>;
