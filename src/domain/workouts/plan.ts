import { clamp, maxBy, sortBy } from 'es-toolkit';

import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../dates';
import type { StoredRecord } from '../records';
import { PROGRAMME_LABELS } from './programmes';

export type Plan = Omit<StoredRecord<'workoutPlan'>, 'updatedAt'>;

export type PlanDay = Omit<StoredRecord<'planDay'>, 'updatedAt'>;

export interface ActivePlan {
  plan: Plan;
  /** Ordered by date. */
  days: readonly PlanDay[];
}

/** Two phones can each create a plan while offline; the one created last is the active one. */
export function findActivePlan(plans: readonly Plan[]): Plan | undefined {
  const activePlans = plans.filter(({ data }) => data.status === 'active');
  // Sorting by id makes every phone break a tie in the same way.
  return maxBy(sortBy(activePlans, ['id']), ({ data }) => Date.parse(data.createdAt));
}

/** The dates that can hold a day of `plan`: its weeks, and one more for moved days. */
export function getPlanRange({ data }: Plan): DateRange {
  return { start: data.startDate, end: addDays(data.startDate, 7 * (data.weeks + 1) - 1) };
}

/** `Toning · week 2 of 4`. */
export function describePlanWeek({ data }: Plan, date: LocalDate): string {
  const weekNumber = clamp(
    Math.floor(countDaysBetween(data.startDate, date) / 7) + 1,
    1,
    data.weeks,
  );
  const name = data.isGentle ? 'Gentle plan' : PROGRAMME_LABELS[data.programme];
  return `${name} · week ${weekNumber} of ${data.weeks}`;
}

export function listUpcomingDays(days: readonly PlanDay[], fromDate: LocalDate): PlanDay[] {
  return days.filter(({ date, data }) => data.status === 'pending' && date >= fromDate);
}

/** The last day before `today`, if she has neither done nor skipped it. */
export function findMissedDay(days: readonly PlanDay[], today: LocalDate): PlanDay | undefined {
  const lastDay = days.filter(({ date }) => date < today).at(-1);
  return lastDay?.data.status === 'pending' ? lastDay : undefined;
}

/** A record's date is immutable, so a moved day is a new record whose id starts with `idPrefix`. */
export function recreateDay({ type, data }: PlanDay, date: LocalDate, idPrefix: string): PlanDay {
  return { type, id: `${idPrefix}:${date}`, date, data };
}

export function updateDay(
  { type, id, date, data }: PlanDay,
  changes: Partial<PlanDay['data']>,
): PlanDay {
  return { type, id, date, data: { ...data, ...changes } };
}

export function updatePlan({ type, id, date, data }: Plan, changes: Partial<Plan['data']>): Plan {
  return { type, id, date, data: { ...data, ...changes } };
}
