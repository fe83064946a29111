import type { ComponentType } from 'react';
import type { ColorName } from '../../theme/colors';
import { ScoreboardArtwork } from '../progress/ScoreboardArtwork';
import type { IconName } from '../ui/Icon';
import { PenaltyArtwork, PlanArtwork, PrepareArtwork, ReflectArtwork } from './tourArtwork';

export type TourStep = {
  overline: string;
  title: string;
  color: ColorName;
  Illustration: ComponentType;
  tips: readonly { icon: IconName; text: string }[];
};

export const TOUR_STEPS: readonly TourStep[] = [
  {
    overline: 'The night before',
    title: 'Plan the match',
    color: 'accentText',
    Illustration: PlanArtwork,
    tips: [
      { icon: 'flag', text: 'Set your kickoff and one goal you can control.' },
      { icon: 'bag-check', text: 'Tick off your kit as you pack it.' },
      { icon: 'home', text: 'Home counts down and shows the one thing to do next.' },
    ],
  },
  {
    overline: 'Before kickoff',
    title: 'Focus, then warm up',
    color: 'focusAccent',
    Illustration: PrepareArtwork,
    tips: [
      { icon: 'leaf', text: 'Take six slow breaths and pick one cue for the match.' },
      { icon: 'flame', text: 'Follow a timed warm-up. Your plan says when to start.' },
      { icon: 'lock-closed', text: 'The warm-up keeps time with your phone locked.' },
    ],
  },
  {
    overline: 'Any time',
    title: 'Rehearse penalties',
    color: 'statusSuccess',
    Illustration: PenaltyArtwork,
    tips: [
      { icon: 'locate', text: 'Pick your spot, your power and the pressure.' },
      { icon: 'football', text: 'Take a breath, commit to it and shoot.' },
      { icon: 'grid', text: 'Your goal map shows where you score.' },
    ],
  },
  {
    overline: 'After the whistle',
    title: 'Reflect on it',
    color: 'statusWarning',
    Illustration: ReflectArtwork,
    tips: [
      { icon: 'star', text: 'Rate your match and say whether you hit your goal.' },
      { icon: 'book', text: 'Note what went well and what needs work.' },
      { icon: 'phone-portrait', text: 'It stays on your phone. Save a backup in Settings.' },
    ],
  },
  {
    overline: 'Next week',
    title: 'Carry it forward',
    color: 'accentText',
    Illustration: ScoreboardArtwork,
    tips: [
      { icon: 'repeat', text: 'One tap makes last match’s lesson your next goal.' },
      { icon: 'stats-chart', text: 'Progress shows your form and what keeps coming up.' },
      { icon: 'ribbon', text: 'Badges mark the milestones on the way.' },
    ],
  },
];
