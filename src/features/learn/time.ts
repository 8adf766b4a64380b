import { formatDuration } from 'date-fns/formatDuration';

function splitTime(timeSec: number): { minutes: number; seconds: number } {
  return { minutes: Math.floor(timeSec / 60), seconds: Math.floor(timeSec % 60) };
}

/** Returns "1:05" for 65. */
export function formatClockTime(timeSec: number): string {
  const { minutes, seconds } = splitTime(timeSec);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** Returns "1 minute 5 seconds" for 65, for a screen reader. */
export function formatSpokenTime(timeSec: number): string {
  return formatDuration(splitTime(timeSec)) || '0 seconds';
}
