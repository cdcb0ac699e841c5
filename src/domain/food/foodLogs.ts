import { sortBy } from 'es-toolkit';

import { createDeletion, type RecordChange } from '../records';
import type { FoodLog, FoodPortion, LogMethod, Meal, MealTarget } from './types';

export const QUICK_ADD_NAME = 'Quick add';

export interface LogContext {
  now: Date;
  createId: () => string;
}

/** One new diary entry for each portion. Entries that are copied keep their method. */
export function createFoodLogChanges(
  portions: readonly (FoodPortion & { method?: LogMethod })[],
  { date, meal, method }: MealTarget & { method: LogMethod },
  { now, createId }: LogContext,
): RecordChange<'foodLog'>[] {
  return portions.map((portion, index) => ({
    type: 'foodLog',
    id: createId(),
    date,
    data: {
      method,
      ...portion,
      meal,
      // Distinct instants give the entries the same order on every phone.
      loggedAt: new Date(now.getTime() + index).toISOString(),
    },
  }));
}

/** Replaces the entry's portion and meal. A new date needs a new record, since `date` is fixed. */
export function createEditChanges(
  log: FoodLog,
  portion: FoodPortion,
  { date, meal }: MealTarget,
  createId: () => string,
): RecordChange[] {
  const data = { ...portion, meal, method: log.data.method, loggedAt: log.data.loggedAt };
  if (date === log.date) return [{ type: 'foodLog', id: log.id, date, data }];
  return [{ type: 'foodLog', id: createId(), date, data }, createDeletion(log)];
}

export function createQuickPortion(kcal: number): FoodPortion {
  return { foodId: null, name: QUICK_ADD_NAME, grams: null, kcal, protein: 0, carb: 0, fat: 0 };
}

export function toPortion({ data }: FoodLog): FoodPortion {
  const { meal, method, loggedAt, ...portion } = data;
  return portion;
}

function getLogTime({ data }: FoodLog): number {
  return data.loggedAt ? Date.parse(data.loggedAt) : 0;
}

/** The entries of `meal`, in the order in which they were logged. */
export function listMealLogs(logs: readonly FoodLog[], meal: Meal): FoodLog[] {
  return sortBy(
    logs.filter((log) => log.data.meal === meal),
    [getLogTime],
  );
}
