import { addDays, getWeekday, type LocalDate } from '../../dates';
import type { Profile } from '../../records';

export const DAYS_PER_WEEK_BY_LEVEL: Record<Profile['fitnessLevel'], number> = {
  beginner: 3,
  intermediate: 4,
  advanced: 5,
};

/** Days after the start, keyed by the number of training days in a week. */
const DAY_OFFSETS: Record<number, number[]> = {
  2: [0, 3],
  3: [0, 2, 4],
  4: [0, 1, 3, 4],
  5: [0, 1, 2, 4, 5],
  6: [0, 1, 2, 3, 4, 5],
};

/** `dayCount` (2 to 6) ISO weekdays that include that of `startDate` and spread the rest days. */
export function getDefaultWeekdays(dayCount: number, startDate: LocalDate): number[] {
  return DAY_OFFSETS[dayCount]!.map((offset) => getWeekday(addDays(startDate, offset))).sort();
}

export function followsTrainingDay(weekday: number, weekdays: readonly number[]): boolean {
  return weekdays.includes(weekday - 1 || 7);
}

/** `weekdays` in training order, from the first on or after `startDate` that follows a rest day. */
export function orderWeekdays(weekdays: readonly number[], startDate: LocalDate): number[] {
  const getOffset = (weekday: number): number => (weekday - getWeekday(startDate) + 7) % 7;
  const ordered = [...weekdays].sort((first, second) => getOffset(first) - getOffset(second));
  const firstIndex = ordered.findIndex((weekday) => !followsTrainingDay(weekday, weekdays));
  return [...ordered.slice(firstIndex), ...ordered.slice(0, firstIndex)];
}
