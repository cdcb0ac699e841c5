/** A local calendar date, `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

const MILLISECONDS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. Date-only strings parse as UTC, so no time zone is involved. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return toDayNumber(end) - toDayNumber(start);
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  const firstDay = toDayNumber(start);
  const length = Math.max(0, toDayNumber(end) - firstDay + 1);
  return Array.from({ length }, (_, index) => fromDayNumber(firstDay + index));
}

export function isInRange(date: LocalDate, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

/** The range of `dayCount` days that ends on `end`. */
export function getTrailingRange(end: LocalDate, dayCount: number): DateRange {
  return { start: addDays(end, 1 - dayCount), end };
}

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** The calendar date of `instant` in the phone's current time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return fromDayNumber(
    Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()) / MILLISECONDS_PER_DAY,
  );
}
