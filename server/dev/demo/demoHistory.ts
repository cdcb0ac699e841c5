import { differenceInCalendarDays, eachDayOfInterval, format, getISODay, subDays } from 'date-fns';

import type { Dependencies } from '../../src/dependencies.ts';
import { findFoodsByIds } from '../../src/features/foods/repository.ts';
import { writeRecords } from '../../src/features/records/service.ts';
import { Problem } from '../../src/http/problem.ts';
import type { DemoDay, DemoRecord } from './demoDay.ts';
import { createDayLogs, DEMO_HABITS } from './demoLogs.ts';
import { createFoodLogs, DEMO_FOOD_IDS } from './demoMeals.ts';

const HISTORY_DAY_COUNT = 183;
const CYCLE_LENGTHS = [28, 29, 27, 30, 28, 27];
const FIRST_PERIOD_START = new Date(2020, 0, 8);

/** The epoch loses to every stored record, so a later sign-in only adds the days since. */
const UPDATED_AT = new Date(0).toISOString();

function getCycleDay(date: Date): number {
  let dayCount = differenceInCalendarDays(date, FIRST_PERIOD_START);
  for (let index = 0; ; index++) {
    const cycleLength = CYCLE_LENGTHS[index % CYCLE_LENGTHS.length]!;
    if (dayCount < cycleLength) return dayCount + 1;
    dayCount -= cycleLength;
  }
}

function listDays(now: Date): DemoDay[] {
  return eachDayOfInterval({ start: subDays(now, HISTORY_DAY_COUNT), end: now }).map((date) => ({
    date: format(date, 'yyyy-MM-dd'),
    daysAgo: differenceInCalendarDays(now, date),
    weekday: getISODay(date),
    cycleDay: getCycleDay(date),
  }));
}

function createUndatedRecords(now: Date): DemoRecord[] {
  const createdAt = subDays(now, HISTORY_DAY_COUNT).toISOString();
  const profile = {
    goal: 'lose_weight',
    birthYear: now.getFullYear() - 30,
    heightCm: 165,
    weightKg: 68,
    targetWeightKg: 64,
    activity: 'moderate',
    fitnessLevel: 'intermediate',
    place: 'home',
    equipment: ['dumbbell', 'mini_band'],
    diet: 'veg',
    kcalTarget: 1770,
    proteinG: 109,
    carbG: 223,
    fatG: 49,
    waterTargetMl: 2500,
    cycleLengthDays: 28,
    periodLengthDays: 5,
    disclaimerAcceptedAt: createdAt,
  };
  return [
    { type: 'profile', id: 'profile', date: null, data: profile },
    ...Object.entries(DEMO_HABITS).map(([id, name]) => ({
      type: 'habit',
      id,
      date: null,
      data: { name, target: 'daily', createdAt },
    })),
  ];
}

/** Gives the account six months of plausible logs, up to today. */
export async function writeDemoHistory(dependencies: Dependencies, userId: string): Promise<void> {
  const now = dependencies.getNow();
  const foods = await findFoodsByIds(dependencies.database, DEMO_FOOD_IDS);
  const records = [
    ...createUndatedRecords(now),
    ...listDays(now).flatMap((day) => [...createDayLogs(day), ...createFoodLogs(day, foods)]),
  ];
  const outcomes = await writeRecords(
    dependencies,
    userId,
    records.map((record) => ({ ...record, updatedAt: UPDATED_AT })),
  );
  const rejection = outcomes.find((outcome) => outcome instanceof Problem);
  if (rejection) throw rejection;
}
