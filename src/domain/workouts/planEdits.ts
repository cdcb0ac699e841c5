import { addDays, isInRange, type LocalDate } from '../dates';
import type { Catalogue, Exercise } from '../exercises/catalogue';
import type { Validation } from '../numbers';
import { createDeletion, type Profile, type RecordChange } from '../records';
import { generatePlan, type GeneratedPlan } from './generation/generatePlan';
import { DAYS_PER_WEEK_BY_LEVEL, getDefaultWeekdays } from './generation/weekdays';
import { listItems, mapSections, type PlanItem, replaceExercise, type Sections } from './items';
import {
  type ActivePlan,
  getPlanRange,
  listUpcomingDays,
  type PlanDay,
  recreateDay,
  updateDay,
  updatePlan,
} from './plan';
import { getDefaultProgramme } from './programmes';
import type { Session } from './sessions';

/** The plan that follows onboarding. Two phones that generate it on one date get the same ids. */
export function generateFirstPlan(
  profile: Profile,
  catalogue: Catalogue,
  today: LocalDate,
): GeneratedPlan {
  const request = {
    id: `first:${today}`,
    // Any plan that the member creates is newer, so `findActivePlan` prefers it.
    createdAt: profile.disclaimerAcceptedAt,
    startDate: today,
    programme: getDefaultProgramme(profile),
    place: profile.place,
    weekdays: getDefaultWeekdays(DAYS_PER_WEEK_BY_LEVEL[profile.fitnessLevel], today),
  };
  return generatePlan(request, profile, catalogue);
}

/** Today, or tomorrow if today's planned workout is done. */
export function getNextPlanStart(current: ActivePlan | null, today: LocalDate): LocalDate {
  const isTodayDone = current?.days.some(
    ({ date, data }) => date === today && data.status === 'done',
  );
  return isTodayDone ? addDays(today, 1) : today;
}

/** Saves `next`, archives `current` and deletes the days of `current` that are still to come. */
export function replacePlan(
  current: ActivePlan | null,
  next: GeneratedPlan,
  today: LocalDate,
): RecordChange[] {
  const creations = [...next.days, next.plan];
  if (!current) return creations;
  const deletions = listUpcomingDays(current.days, today).map(createDeletion);
  return [...creations, updatePlan(current.plan, { status: 'archived' }), ...deletions];
}

/** Moves `day` to `toDate`, exchanging it with a day that is there and not done. */
export function moveDay(
  { plan, days }: ActivePlan,
  day: PlanDay,
  toDate: LocalDate,
  { idPrefix, today }: { idPrefix: string; today: LocalDate },
): Validation<RecordChange[]> {
  const otherDay = days.find(({ date }) => date === toDate);
  if (toDate === day.date) return { error: 'This workout is already on that day.' };
  if (!isInRange(toDate, getPlanRange(plan))) return { error: 'That day is outside your plan.' };
  if (otherDay?.data.status === 'done')
    return { error: 'You’ve already finished a workout on that day.' };
  // The exchange would put the other workout in the past.
  if (otherDay && day.date < today) return { error: 'That day has a workout. Choose a free day.' };

  const movedDay = recreateDay(updateDay(day, { status: 'pending' }), toDate, idPrefix);
  if (!otherDay) return { value: [movedDay, createDeletion(day)] };
  return {
    value: [
      movedDay,
      recreateDay(otherDay, day.date, idPrefix),
      createDeletion(day),
      createDeletion(otherDay),
    ],
  };
}

export function hasExercise(sections: Sections, exerciseId: string): boolean {
  return listItems(sections).some((item) => item.exerciseId === exerciseId);
}

/** Changes the pending `days` that have `exerciseId` and do not have `replacement` yet. */
export function swapExercise(
  days: readonly PlanDay[],
  exerciseId: string,
  replacement: Exercise,
): PlanDay[] {
  const swapItem = (item: PlanItem): PlanItem =>
    item.exerciseId === exerciseId ? replaceExercise(item, replacement) : item;
  return days
    .filter(
      ({ data }) =>
        data.status === 'pending' &&
        hasExercise(data, exerciseId) &&
        !hasExercise(data, replacement.id),
    )
    .map((day) =>
      updateDay(
        day,
        mapSections(day.data, (items) => items.map(swapItem)),
      ),
    );
}

/** The day that `session` finished is pending again, with the sets that it had then. */
export function deleteSession(session: Session, days: readonly PlanDay[]): RecordChange[] {
  const finishedDays = days.filter(({ id }) => id === session.data.planDayId);
  return [
    createDeletion(session),
    ...finishedDays.map((day) =>
      updateDay(day, { status: 'pending', isEdited: true, isLight: false }),
    ),
  ];
}
