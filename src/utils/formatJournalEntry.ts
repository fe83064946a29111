import { parseISO } from 'date-fns/parseISO';
import {
  type FinalScore,
  GOAL_RESULT_LABELS,
  MOOD_LABELS,
  POSITION_LABELS,
} from '../domain/journal';
import type { JournalEntryContent } from '../domain/journalForm';
import type { MatchPlan } from '../domain/plan';
import { formatFullDate } from './formatDate';
import { formatPlanTitle } from './formatText';

/** The opponent, or the day of the match. */
export function formatEntryTitle(matchDate: string, plan: MatchPlan | undefined): string {
  return formatPlanTitle({ label: plan?.label, kickoffAt: parseISO(matchDate).toISOString() });
}

/** "Won 2–1", "Drew 0–0" or "Lost 1–3". */
export function formatFinalScore({ goalsFor, goalsAgainst }: FinalScore): string {
  const score = `${goalsFor}–${goalsAgainst}`;
  if (goalsFor === goalsAgainst) return `Drew ${score}`;
  return goalsFor > goalsAgainst ? `Won ${score}` : `Lost ${score}`;
}

export function formatShareText(entry: JournalEntryContent, plan: MatchPlan | undefined): string {
  const { matchDate, finalScore, rating, position, mood, goalResult, wentWell, improve } = entry;
  const paragraphs = [
    [
      `${formatEntryTitle(matchDate, plan)} · ${formatFullDate(parseISO(matchDate))}`,
      finalScore && formatFinalScore(finalScore),
      `Rating: ${rating}/10`,
      `Position: ${POSITION_LABELS[position]}`,
      `Mood: ${MOOD_LABELS[mood]}`,
    ],
    [plan && `My goal: ${plan.goal}`, goalResult && `Goal hit: ${GOAL_RESULT_LABELS[goalResult]}`],
    [wentWell && `Went well: ${wentWell}`],
    [improve && `Needs improvement: ${improve}`],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
