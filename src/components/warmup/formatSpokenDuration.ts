import { formatCount } from '../../utils/formatText';

/** "1 minute 30 seconds", for screen readers, which read "1:30" as a time of day. */
export function formatSpokenDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) return formatCount(seconds, 'second');
  const minutesText = formatCount(minutes, 'minute');
  return seconds === 0 ? minutesText : `${minutesText} ${formatCount(seconds, 'second')}`;
}
