import { isNotNil, pickBy } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import type { CycleDays } from '../cycle/types';
import type { LocalDate } from '../dates';
import { sumMicronutrient, sumNutrients } from '../food/nutrients';
import type { WeekLogs } from '../progress/weeklyReview';
import type { Schemas } from '../records';
import type { Unit } from '../units';
import { sumWaterMl } from '../water';
import { formatSets, getSessionMinutes, getSessionTitle } from '../workouts/sessions';

type DaySummary = Schemas['CoachDaySummary'];

const LIMITS = FIELD_LIMITS.CoachDaySummary;

/** The context marks what was not logged by leaving it out. */
export function omitMissing<T extends object>(
  values: T,
): { [Key in keyof T]?: NonNullable<T[Key]> } {
  return pickBy(values, isNotNil) as { [Key in keyof T]?: NonNullable<T[Key]> };
}

function summarizeFood(logs: WeekLogs['foodLogs']): Partial<DaySummary> {
  if (logs.length === 0) return {};
  const portions = logs.map((log) => log.data);
  const { kcal, protein, carb, fat } = sumNutrients(portions);
  return omitMissing({
    kcal,
    proteinG: protein,
    carbG: carb,
    fatG: fat,
    fibreG: sumMicronutrient(portions, 'fibre').value,
    ironMg: sumMicronutrient(portions, 'ironMg').value,
    calciumMg: sumMicronutrient(portions, 'calciumMg').value,
    foods: portions
      .slice(0, LIMITS.foods.max)
      .map(({ meal, name, kcal }) => ({ meal, name, kcal })),
  });
}

/** The day's totals and ratings. It never includes her note. */
export function summarizeDay(
  date: LocalDate,
  logs: WeekLogs,
  cycleDays: CycleDays,
  weightUnit: Unit,
): DaySummary {
  const isOnDate = (record: { date: LocalDate }): boolean => record.date === date;
  const { mood, energy, symptoms } = cycleDays.get(date) ?? {};
  const sessions = logs.sessions.filter(isOnDate);
  const exercises = sessions
    .flatMap(({ data }) => data.exercises ?? [])
    .map(({ name, sets }) => ({ name, sets: formatSets(sets, weightUnit) }));
  const workouts = sessions.map(({ data }) => ({
    title: getSessionTitle(data),
    minutes: getSessionMinutes(data),
    effort: data.effort,
    kcal: data.kcalEstimate,
  }));
  return {
    date,
    ...summarizeFood(logs.foodLogs.filter(isOnDate)),
    ...omitMissing({
      waterMl: sumWaterMl(logs.waterLogs.filter(isOnDate)) || null,
      workouts: workouts.length > 0 ? workouts.slice(0, LIMITS.workouts.max) : null,
      exercises: exercises.length > 0 ? exercises.slice(0, LIMITS.exercises.max) : null,
      sleepHours: logs.checkIns.find(isOnDate)?.data.sleepHours,
      mood,
      energy,
      symptoms,
    }),
  };
}
