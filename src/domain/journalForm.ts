import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import type { Collections } from './collections';
import { toCalendarDate } from './fields';
import {
  hasReflection,
  type JournalEntry,
  journalEntryFields,
  sortJournalEntries,
} from './journal';
import type { MatchPlan } from './plan';

const { matchDate, planId, rating, position, mood, wentWell, improve, goalResult, finalScore } =
  journalEntryFields;

// A cleared field is `null`, because react-hook-form replaces `undefined` with the default value.
const journalFormSchema = v.object({
  matchDate,
  planId: v.nullable(v.unwrap(planId)),
  goalResult: v.nullable(v.unwrap(goalResult)),
  rating,
  mood,
  position,
  wentWell,
  improve,
  finalScore: v.nullable(v.unwrap(finalScore)),
});
export type JournalFormValues = v.InferOutput<typeof journalFormSchema>;

export type JournalEntryContent = Omit<JournalEntry, 'id' | 'createdAt' | 'updatedAt'>;

type JournalCollections = Pick<Collections, 'plans' | 'journalEntries'>;

/** The date of `storedEntry` stays valid even where a change of time zone puts it in the future. */
export function createJournalFormSchema(
  storedEntry: JournalEntry | undefined,
  getNow: () => Date,
): v.GenericSchema<JournalFormValues> {
  return v.pipe(
    v.object({
      ...journalFormSchema.entries,
      matchDate: v.pipe(
        matchDate,
        v.check(
          (date) => date <= toCalendarDate(getNow()) || date === storedEntry?.matchDate,
          'Pick today or an earlier date',
        ),
      ),
    }),
    v.forward(
      v.partialCheck(
        [['wentWell'], ['improve']],
        (texts) => hasReflection(texts),
        'Write what went well or what needs improvement',
      ),
      ['wentWell'],
    ),
  );
}

/** The local date of the kickoff, or today's if the kickoff is later than `now`. */
export function getMatchDate(plan: MatchPlan | undefined, now: Date): string {
  const kickoff = plan ? new Date(plan.kickoffAt) : now;
  return toCalendarDate(kickoff < now ? kickoff : now);
}

/** Rating and mood have no default. Position is that of the latest entry, if there is one. */
export function getNewEntryValues(
  plan: MatchPlan | undefined,
  { journalEntries, plans }: JournalCollections,
  now: Date,
): Partial<JournalFormValues> {
  return {
    matchDate: getMatchDate(plan, now),
    planId: plan?.id ?? null,
    goalResult: null,
    rating: undefined,
    mood: undefined,
    position: sortJournalEntries(journalEntries, plans).pop()?.position,
    wentWell: '',
    improve: '',
    finalScore: null,
  };
}

export function getStoredEntryValues(entry: JournalEntry): JournalFormValues {
  return v.parse(journalFormSchema, { planId: null, goalResult: null, finalScore: null, ...entry });
}

export function toEntryContent(values: JournalFormValues): JournalEntryContent {
  return {
    ...values,
    planId: values.planId ?? undefined,
    goalResult: values.goalResult ?? undefined,
    finalScore: values.finalScore ?? undefined,
  };
}

/**
 * The plans that the entry with `entryId` can link to: those of today or earlier that no other
 * entry links to. The plan nearest to noon on `date` is first.
 */
export function getLinkablePlans(
  { plans, journalEntries }: JournalCollections,
  entryId: string,
  date: string,
  now: Date,
): MatchPlan[] {
  const linkedPlanIds = new Set(
    journalEntries.filter(({ id }) => id !== entryId).map((entry) => entry.planId),
  );
  const endOfToday = endOfDay(now).toISOString();
  const noonMs = parseISO(`${date}T12:00`).getTime();
  return plans
    .filter((plan) => plan.kickoffAt <= endOfToday && !linkedPlanIds.has(plan.id))
    .map((plan) => ({ plan, distanceMs: Math.abs(Date.parse(plan.kickoffAt) - noonMs) }))
    .sort((first, second) => first.distanceMs - second.distanceMs)
    .map(({ plan }) => plan);
}
