export const ROUTINE_IDS = ['quick', 'power', 'calm'] as const;
export type RoutineId = (typeof ROUTINE_IDS)[number];

export type Movement =
  | 'walk'
  | 'jog'
  | 'sprint'
  | 'quickFeet'
  | 'dribble'
  | 'legSwing'
  | 'lunge'
  | 'squat'
  | 'jump'
  | 'balance'
  | 'cut';

export type WarmupPhase = {
  name: string;
  seconds: number;
  movement: Movement;
  instruction: string;
};
export type WarmupRoutine = { id: RoutineId; name: string; phases: readonly WarmupPhase[] };

export const WARMUP_ROUTINES: Record<RoutineId, WarmupRoutine> = {
  quick: {
    id: 'quick',
    name: 'Quick activation',
    phases: [
      {
        name: 'Jog',
        seconds: 120,
        movement: 'jog',
        instruction: 'Easy jog, then side shuffles and backward runs.',
      },
      {
        name: 'Open hips',
        seconds: 90,
        movement: 'legSwing',
        instruction: 'Knee up and out, knee up and in, then leg swings.',
      },
      {
        name: 'Lunge and squat',
        seconds: 90,
        movement: 'lunge',
        instruction: 'Walking lunges, then squats. Keep your knees in line.',
      },
      {
        name: 'Quick feet',
        seconds: 90,
        movement: 'quickFeet',
        instruction: 'Two steps forward, one back. Hop and land softly.',
      },
      {
        name: 'Build-up runs',
        seconds: 90,
        movement: 'sprint',
        instruction: 'Three 20 m runs at 70, 80 and 90%. Walk back.',
      },
    ],
  },
  power: {
    id: 'power',
    name: 'Power warm-up',
    phases: [
      {
        name: 'Jog',
        seconds: 180,
        movement: 'jog',
        instruction: 'Jog, skip and shuffle, a little faster each minute.',
      },
      {
        name: 'Mobilise',
        seconds: 120,
        movement: 'legSwing',
        instruction: 'Hip circles, leg swings, hamstring sweeps. Keep moving.',
      },
      {
        name: 'Activate',
        seconds: 120,
        movement: 'squat',
        instruction: 'Squats, side lunges and calf raises: eight of each, twice through.',
      },
      {
        name: 'Jump and land',
        seconds: 90,
        movement: 'jump',
        instruction: 'Five jumps, then three hops on each leg. Land softly.',
      },
      {
        name: 'Plant and cut',
        seconds: 120,
        movement: 'cut',
        instruction: 'Run, plant, change direction. Don’t let the knee cave in.',
      },
      {
        name: 'Ball work',
        seconds: 150,
        movement: 'dribble',
        instruction: 'Sharp passes or dribbles with both feet. Longer balls last.',
      },
      {
        name: 'Sprints',
        seconds: 120,
        movement: 'sprint',
        instruction: 'Three 20 m sprints at 80, 90 and 95%. Walk back.',
      },
    ],
  },
  calm: {
    id: 'calm',
    name: 'Calm control',
    phases: [
      {
        name: 'Settle',
        seconds: 60,
        movement: 'walk',
        instruction: 'Walk tall. Breathe in for four, out for six.',
      },
      {
        name: 'Easy jog',
        seconds: 150,
        movement: 'jog',
        instruction: 'Jog at talking pace, shoulders loose.',
      },
      {
        name: 'Move and balance',
        seconds: 120,
        movement: 'balance',
        instruction: 'Slow lunges, hip circles, then balance on each leg.',
      },
      {
        name: 'Touch and scan',
        seconds: 150,
        movement: 'dribble',
        instruction: 'Soft touches with both feet. Look up between them.',
      },
      {
        name: 'Stride and cue',
        seconds: 120,
        movement: 'sprint',
        instruction: 'Three smooth runs up to 85%. Say your cue walking back.',
      },
    ],
  },
};

export function sumPhaseSeconds(phases: readonly WarmupPhase[]): number {
  return phases.reduce((totalSeconds, { seconds }) => totalSeconds + seconds, 0);
}

export function suggestRoutine(intensity: number): WarmupRoutine {
  if (intensity <= 2) return WARMUP_ROUTINES.calm;
  return intensity === 3 ? WARMUP_ROUTINES.quick : WARMUP_ROUTINES.power;
}
