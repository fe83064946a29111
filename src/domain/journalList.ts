import { type JournalEntry, sortJournalEntries } from './journal';
import type { MatchPlan } from './plan';
import { compareStrings } from './records';

export type JournalListItem = {
  entry: JournalEntry;
  plan?: MatchPlan;
  /** Counts from 1 within the match date. Absent when the date has only this entry. */
  matchNumber?: number;
};

/** Latest date first. The entries of one date are in kickoff order. */
export function getJournalListItems(
  journalEntries: readonly JournalEntry[],
  plans: readonly MatchPlan[],
): JournalListItem[] {
  const planById = new Map<string | undefined, MatchPlan>(plans.map((plan) => [plan.id, plan]));
  const entries = sortJournalEntries(journalEntries, plans).sort((first, second) =>
    compareStrings(second.matchDate, first.matchDate),
  );
  let matchNumber = 0;
  return entries.map((entry, index) => {
    matchNumber = entries[index - 1]?.matchDate === entry.matchDate ? matchNumber + 1 : 1;
    const isDateShared = matchNumber > 1 || entries[index + 1]?.matchDate === entry.matchDate;
    return {
      entry,
      plan: planById.get(entry.planId),
      matchNumber: isDateShared ? matchNumber : undefined,
    };
  });
}

export function getSearchableText({ entry, plan }: JournalListItem): string {
  return `${plan?.label ?? ''} ${entry.wentWell} ${entry.improve}`;
}

/** Inserts the month, as `YYYY-MM`, before the first item of each month. */
export function insertMonthHeadings(
  items: readonly JournalListItem[],
): (JournalListItem | string)[] {
  return items.flatMap((item, index) => {
    const month = item.entry.matchDate.slice(0, 'YYYY-MM'.length);
    return items[index - 1]?.entry.matchDate.startsWith(month) ? [item] : [month, item];
  });
}
