import * as v from 'valibot';
import {
  calendarDateSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  ONE_TO_TEN,
} from './fields';
import type { MatchPlan } from './plan';
import { compareStrings } from './records';

export const REFLECTION_MAX_LENGTH = 500;
export const MAX_TEAM_GOALS = 99;

export const POSITIONS = ['GK', 'CB', 'FB', 'DM', 'CM', 'AM', 'W', 'ST'] as const;
export type Position = (typeof POSITIONS)[number];

export const POSITION_LABELS: Record<Position, string> = {
  GK: 'Goalkeeper',
  CB: 'Centre back',
  FB: 'Full back',
  DM: 'Defensive midfield',
  CM: 'Central midfield',
  AM: 'Attacking midfield',
  W: 'Winger',
  ST: 'Striker',
};

/** Ordered from worst to best. */
export const MOODS = ['frustrated', 'low', 'neutral', 'good', 'great'] as const;
export type Mood = (typeof MOODS)[number];

export const MOOD_LABELS: Record<Mood, string> = {
  frustrated: 'Frustrated',
  low: 'Low',
  neutral: 'Neutral',
  good: 'Good',
  great: 'Great',
};

export const GOAL_RESULTS = ['yes', 'partly', 'no'] as const;
export type GoalResult = (typeof GOAL_RESULTS)[number];

export const GOAL_RESULT_LABELS: Record<GoalResult, string> = {
  yes: 'Yes',
  partly: 'Partly',
  no: 'No',
};

const teamGoalsSchema = createIntegerSchema(0, MAX_TEAM_GOALS);

export const journalEntryFields = {
  id: idSchema,
  matchDate: calendarDateSchema,
  planId: v.optional(idSchema),
  rating: v.picklist(ONE_TO_TEN, 'Rate your match from 1 to 10'),
  position: v.picklist(POSITIONS, 'Pick the position you played'),
  mood: v.picklist(MOODS, 'Pick how you feel'),
  wentWell: createTextSchema(REFLECTION_MAX_LENGTH),
  improve: createTextSchema(REFLECTION_MAX_LENGTH),
  goalResult: v.optional(v.picklist(GOAL_RESULTS)),
  finalScore: v.optional(v.object({ goalsFor: teamGoalsSchema, goalsAgainst: teamGoalsSchema })),
  createdAt: instantSchema,
  updatedAt: instantSchema,
};

export function hasReflection(entry: { wentWell: string; improve: string }): boolean {
  return entry.wentWell.trim() !== '' || entry.improve.trim() !== '';
}

export const journalEntrySchema = v.pipe(
  v.object(journalEntryFields),
  v.check((entry) => hasReflection(entry)),
);
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type FinalScore = NonNullable<JournalEntry['finalScore']>;

/** Oldest first: by match date, then by the linked plan's kickoff, or `createdAt` with no plan. */
export function sortJournalEntries(
  journalEntries: readonly JournalEntry[],
  plans: readonly MatchPlan[],
): JournalEntry[] {
  const kickoffByPlanId = new Map<string | undefined, string>(
    plans.map(({ id, kickoffAt }) => [id, kickoffAt]),
  );
  const getInstant = (entry: JournalEntry): string =>
    kickoffByPlanId.get(entry.planId) ?? entry.createdAt;
  return [...journalEntries].sort(
    (first, second) =>
      compareStrings(first.matchDate, second.matchDate) ||
      compareStrings(getInstant(first), getInstant(second)),
  );
}
