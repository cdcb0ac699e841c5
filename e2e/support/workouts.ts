import type { Page } from '@playwright/test';

import { addDays } from '@/domain/dates';
import { createCatalogue, hasLoad } from '@/domain/exercises/catalogue';
import type { Profile, RecordChange } from '@/domain/records';
import { generatePlan } from '@/domain/workouts/generation/generatePlan';
import { getDefaultWeekdays } from '@/domain/workouts/generation/weekdays';
import { type PlanDay, updateDay } from '@/domain/workouts/plan';

import { createProfile } from '../../test/createProfile';
import { loadExercises } from '../../test/fixtures/exercises';
import { createSessionRecord } from '../../test/fixtures/workouts';
import { getToday, openMemberApp } from './app';
import { captureNarrowScreen, captureScreen } from './captureScreen';

export const TRAINED_PROFILE: Partial<Profile> = {
  goal: 'tone',
  fitnessLevel: 'intermediate',
  equipment: ['dumbbell'],
};

/** A plan that began `weekCount` weeks ago, with every earlier day done at `effort`. */
export function createTrainingRecords({
  weekCount = 2,
  effort = 6,
  programme = 'toning' as 'toning' | 'hiit',
} = {}): RecordChange[] {
  const today = getToday();
  const catalogue = createCatalogue(loadExercises());
  const startDate = addDays(today, -7 * weekCount);
  const request = {
    id: 'plan',
    createdAt: `${startDate}T02:00:00.000Z`,
    startDate,
    programme,
    place: 'home' as const,
    weekdays: getDefaultWeekdays(4, startDate),
  };
  const { plan, days } = generatePlan(request, createProfile(TRAINED_PROFILE), catalogue);

  function createSession({ id, date, data }: PlanDay, dayIndex: number) {
    const exercises = data.items.map(({ exerciseId, sets, reps, seconds }) => {
      const exercise = catalogue.byId.get(exerciseId)!;
      const kg = hasLoad(exercise) ? 6 + 2 * Math.floor(dayIndex / 4) : null;
      return {
        exerciseId,
        name: exercise.name,
        target: reps ? { sets, reps } : null,
        sets: Array.from({ length: sets }, () => ({ reps, seconds, kg })),
      };
    });
    return createSessionRecord(date, { planDayId: id, title: data.title, effort, exercises });
  }

  const dayRecords = days.flatMap((day, index) =>
    day.date < today ? [updateDay(day, { status: 'done' }), createSession(day, index)] : [day],
  );
  return [plan, ...dayRecords];
}

export function openTrainedMember(
  page: Page,
  options: Parameters<typeof createTrainingRecords>[0] = {},
) {
  const records = createTrainingRecords(options);
  return openMemberApp(page, { isPremium: true, profile: TRAINED_PROFILE, records });
}

export async function captureBothWidths(page: Page, name: string) {
  await captureScreen(page, name);
  await captureNarrowScreen(page, `${name}-narrow`);
}
