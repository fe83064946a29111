import { FOCUS_CYCLE_COUNT } from '../../domain/focus';
import { MOOD_TREND_MIN_ENTRY_COUNT } from '../../domain/insights';
import { PERIOD_DAY_COUNT } from '../../domain/period';
import { COMPARISON_MIN_MATCH_COUNT } from '../../domain/ratingComparison';
import {
  calculateFormScore,
  calculatePressureFactor,
  calculateSessionPoints,
  FORM_RATING_COUNT,
  FORM_WEIGHTS,
  MAX_CALM_GAIN,
  MAX_CYCLE_POINTS,
  POINTS_PER_CALM_STEP,
  READINESS_ATTEMPT_COUNT,
} from '../../domain/scores';
import type { ColorName } from '../../theme/colors';
import { formatScore } from '../../utils/formatText';
import { formatPercent } from '../progress/formatProgress';
import { ACTIVITY_ICONS } from '../ui/activityIcons';
import type { IconName } from '../ui/Icon';

/** Each step is a description and its value. `result` is the score that they make. */
type WorkedExample = { steps: readonly [string, string][]; result: number | null };

export type ScoreRule = {
  title: string;
  icon: IconName;
  color: ColorName;
  paragraphs: readonly string[];
  example?: WorkedExample;
};

function buildFormExample(): WorkedExample {
  const [focusScore, penaltyReadiness] = [80, 64];
  return {
    steps: [
      ['Ratings 8 and 6', `70 × ${formatPercent(FORM_WEIGHTS.rating)}`],
      ['Focus score', `${focusScore} × ${formatPercent(FORM_WEIGHTS.focus)}`],
      ['Penalty readiness', `${penaltyReadiness} × ${formatPercent(FORM_WEIGHTS.readiness)}`],
    ],
    result: calculateFormScore({ ratingsOldestFirst: [8, 6], focusScore, penaltyReadiness }),
  };
}

function buildFocusExample(): WorkedExample {
  const session = { cyclesDone: FOCUS_CYCLE_COUNT, calmBefore: 4, calmAfter: 7, completed: true };
  const { cyclePoints, calmPoints } = calculateSessionPoints(session);
  return {
    steps: [
      [`All ${session.cyclesDone} breaths`, formatScore(cyclePoints)],
      [`Calm from ${session.calmBefore} to ${session.calmAfter}`, `+ ${calmPoints}`],
    ],
    result: cyclePoints + calmPoints,
  };
}

function buildReadinessExample(): WorkedExample {
  const [scoredCount, meanPressure] = [15, 5];
  const scoredPercent = (scoredCount / READINESS_ATTEMPT_COUNT) * 100;
  const pressureFactor = calculatePressureFactor(meanPressure);
  return {
    steps: [
      [`Scored ${scoredCount} of ${READINESS_ATTEMPT_COUNT}`, formatScore(scoredPercent)],
      [`Average pressure ${meanPressure}`, `× ${formatPercent(pressureFactor)}`],
    ],
    result: scoredPercent * pressureFactor,
  };
}

export function buildScoreRules(): ScoreRule[] {
  return [
    {
      title: 'Form',
      icon: 'pulse',
      color: 'accentText',
      paragraphs: [
        `Half comes from your last ${FORM_RATING_COUNT} match ratings: their average, times 10. Focus score and penalty readiness make a quarter each.`,
        'A part you haven’t tried is left out, so it never drags you down.',
      ],
      example: buildFormExample(),
    },
    {
      title: 'Focus score',
      ...ACTIVITY_ICONS.focus,
      paragraphs: [
        `Finishing a session is worth ${MAX_CYCLE_POINTS}. Each step calmer you feel adds ${POINTS_PER_CALM_STEP}, up to ${MAX_CALM_GAIN} steps. Feeling less calm takes nothing away.`,
        'Your score is the average of the sessions you finished.',
      ],
      example: buildFocusExample(),
    },
    {
      title: 'Penalty readiness',
      ...ACTIVITY_ICONS.penalty,
      paragraphs: [
        `Start with the share of your last ${READINESS_ATTEMPT_COUNT} penalties that you scored.`,
        `The more pressure you took them under, the more of it counts: ${formatPercent(calculatePressureFactor(1))} at pressure 1, all of it at pressure 10.`,
      ],
      example: buildReadinessExample(),
    },
    {
      title: 'Ratings and routines',
      ...ACTIVITY_ICONS.warmup,
      paragraphs: [
        'Average rating covers every match you logged in the period.',
        'A routine counts when its last phase runs out. One you stopped doesn’t count.',
      ],
    },
    {
      title: 'Insights',
      icon: 'bulb',
      color: 'statusWarning',
      paragraphs: [
        'Your area to improve is the one you picked in most plans. A tie goes to the latest.',
        `Mood trend compares the newer half of your matches with the older half. It needs ${MOOD_TREND_MIN_ENTRY_COUNT} matches, and half a step up or down to move.`,
        `Ratings with and without a warm-up or focus session need ${COMPARISON_MIN_MATCH_COUNT} matches on each side. One counts if you finished it for that match’s plan, or on the day of a match with no plan.`,
      ],
    },
    {
      title: 'Periods',
      icon: 'calendar',
      color: 'focusAccent',
      paragraphs: [
        `“${PERIOD_DAY_COUNT} days” is today and the ${PERIOD_DAY_COUNT - 1} days before it. Home and your badges use all time.`,
        'A dash means there’s nothing to score yet. It isn’t a zero.',
      ],
    },
  ];
}
