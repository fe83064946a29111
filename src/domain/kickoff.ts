import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { MatchPlan } from './plan';

const SUNDAY = 0;
const SATURDAY = 6;
const DAYS_PER_WEEK = 7;

/** Saturday at 15:00 local time. Only its weekday and time of day are used. */
const DEFAULT_WEEKLY_KICKOFF = new Date(2000, 0, 1, 15);

/** The local date of `day` at the local hour and minute of `time`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/** The first date on or after `start` that falls on `weekday`, where Sunday is 0. */
function findWeekday(start: Date, weekday: number): Date {
  return addDays(start, (weekday - start.getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Saturday and Sunday are the next ones after today. */
export function getDateShortcuts(now: Date): { label: string; day: Date }[] {
  const tomorrow = addDays(now, 1);
  return [
    { label: 'Today', day: now },
    { label: 'Tomorrow', day: tomorrow },
    { label: 'Saturday', day: findWeekday(tomorrow, SATURDAY) },
    { label: 'Sunday', day: findWeekday(tomorrow, SUNDAY) },
  ];
}

/**
 * The first instant after `after` that has the weekday and time of `templatePlan`, or Saturday at
 * 15:00 without one, and at which none of `plans` kicks off.
 */
export function suggestKickoff(
  templatePlan: MatchPlan | undefined,
  plans: readonly MatchPlan[],
  after: Date,
): string {
  const template = templatePlan ? new Date(templatePlan.kickoffAt) : DEFAULT_WEEKLY_KICKOFF;
  const plannedKickoffs = new Set(plans.map(({ kickoffAt }) => kickoffAt));
  let kickoff = combineDayAndTime(findWeekday(after, template.getDay()), template);
  while (kickoff <= after || plannedKickoffs.has(kickoff.toISOString())) {
    kickoff = combineDayAndTime(addDays(kickoff, DAYS_PER_WEEK), template);
  }
  return kickoff.toISOString();
}
