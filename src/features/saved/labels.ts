import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns `Today`, `Yesterday`, `4 Jan` or, in another year, `4 Jan 2025`, in local time. */
export function formatSavedDate(date: Date | string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}
