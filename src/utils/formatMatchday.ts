import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { ChecklistProgress } from '../domain/checklist';
import { getWarmupStartTime } from '../domain/matchPreparation';
import type { MatchPlan } from '../domain/plan';
import { hasKickedOff } from '../domain/planSchedule';
import { formatRelativeDay, formatTime } from './formatDate';
import { formatCount } from './formatText';

const MINUTES_PER_DAY = 24 * 60;

/** "Today 15:00" or "Sat 23 Jan 15:00". */
export function formatKickoff(plan: MatchPlan, now: Date, uses24HourClock: boolean): string {
  const kickoff = new Date(plan.kickoffAt);
  return `${formatRelativeDay(kickoff, now)} ${formatTime(kickoff, uses24HourClock)}`;
}

/** For use beside the day and month: "Today 15:00", "Sat 15:00" or "Sat 15:00 · 2026". */
export function formatShortKickoff(plan: MatchPlan, now: Date, uses24HourClock: boolean): string {
  const kickoff = new Date(plan.kickoffAt);
  if (Math.abs(differenceInCalendarDays(kickoff, now)) <= 1) {
    return formatKickoff(plan, now, uses24HourClock);
  }
  const dayAndTime = `${format(kickoff, 'EEE')} ${formatTime(kickoff, uses24HourClock)}`;
  const year = kickoff.getFullYear();
  return year === now.getFullYear() ? dayAndTime : `${dayAndTime} · ${year}`;
}

/** "In 3 days", "In 2 h 14 min", "Under way" or "Played". */
export function formatMatchStatus(plan: MatchPlan, now: Date): string {
  if (plan.status === 'played') return 'Played';
  if (hasKickedOff(plan, now)) return 'Under way';
  const totalMinutes = Math.ceil((Date.parse(plan.kickoffAt) - now.getTime()) / 60_000);
  if (totalMinutes >= MINUTES_PER_DAY) {
    return `In ${formatCount(differenceInCalendarDays(plan.kickoffAt, now), 'day')}`;
  }
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return ['In', hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** "Start by 14:35", or "Start now" from that time on. */
export function formatWarmupStart(plan: MatchPlan, now: Date, uses24HourClock: boolean): string {
  const startTime = getWarmupStartTime(plan);
  return now < startTime ? `Start by ${formatTime(startTime, uses24HourClock)}` : 'Start now';
}

/** "3/5". */
export function formatKitCount({ doneCount, itemCount }: ChecklistProgress): string {
  return `${doneCount}/${itemCount}`;
}

/** For screen readers, which can read "3/5" as a date. */
export function formatSpokenKitCount({ doneCount, itemCount }: ChecklistProgress): string {
  return `${doneCount} of ${itemCount} packed`;
}
