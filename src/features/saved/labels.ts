import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatCharge } from '@/src/chemistry/labels';
import type { SystemSettings } from '@/src/chemistry/system';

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

/** Returns a line such as `300 K · 10 Å box · charge −1`. */
export function formatSettings(settings: SystemSettings): string {
  const box = settings.boxEnabled ? `${settings.boxLength} Å box` : 'no box';
  return `${settings.targetTemperature} K · ${box} · charge ${formatCharge(settings.charge)}`;
}
