import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "15:00" or "3:00 pm". */
export function formatTime(date: Date, uses24HourClock: boolean): string {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

/** "Sat 16 Jan", with the year if it is not the year of `now`. */
export function formatDay(date: Date, now: Date): string {
  return format(date, date.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Today", "Tomorrow" or "Yesterday", otherwise as `formatDay`. */
export function formatRelativeDay(date: Date, now: Date): string {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)] ?? formatDay(date, now);
}

/** "16 Jan 2027". */
export function formatFullDate(date: Date): string {
  return format(date, 'd MMM yyyy');
}

/** "8:05". */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
