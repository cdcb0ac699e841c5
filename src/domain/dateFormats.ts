import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, getYear, type LocalDate } from './dates';

/** Formats with a date-fns pattern. The default gives `4 May`. */
export function formatDate(date: LocalDate, pattern = 'd MMMM'): string {
  return format(parseISO(date), pattern);
}

/** `4 May`, or `4 May 2025` in another year than that of `today`. */
export function formatPastDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'd MMMM' : 'd MMMM yyyy');
}

/** `Tuesday 4 May`. */
export function formatLongDate(date: LocalDate): string {
  return formatDate(date, 'EEEE d MMMM');
}

/** `Today`, `Yesterday`, `Tomorrow`, `Tue 4 May`, or `4 May 2025` in another year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const name = ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1];
  return name ?? formatDate(date, getYear(date) === getYear(today) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** The time of an ISO instant in the phone's time zone: `8:05 am`. */
export function formatTime(instant: string): string {
  return format(new Date(instant), 'h:mm aaa');
}
