import { sumBy } from 'es-toolkit';

import { isInRange } from '../../dates';
import { createDeletion, type RecordChange } from '../../records';
import { estimateSetSeconds, type PlanItem, type Section } from '../items';
import { type ActivePlan, getPlanRange, type PlanDay, recreateDay, updateDay } from '../plan';
import { estimateKcal, type LoggedExercise, type LoggedSet, type Session } from '../sessions';
import {
  type ActiveWorkout,
  getElapsedSeconds,
  listMainEntries,
  type WorkoutEntry,
} from './activeWorkout';

/** Standing and walking between sets. */
const REST_MET = 2;

function listDoneSets({ sets }: WorkoutEntry): LoggedSet[] {
  return sets
    .filter(({ status }) => status === 'done')
    .map(({ reps, seconds, kg }) => ({ reps, seconds, kg }));
}

/** The mean of each exercise's MET over its working time and `REST_MET` over the remainder. */
function getMeanMet({ entries }: ActiveWorkout, elapsedSeconds: number): number {
  const getWorkSeconds = (entry: WorkoutEntry): number =>
    sumBy(listDoneSets(entry), (set) => estimateSetSeconds(set, entry.exercise.isUnilateral));
  const workSeconds = sumBy(entries, getWorkSeconds);
  const restSeconds = Math.max(0, elapsedSeconds - workSeconds);
  const metSeconds =
    sumBy(entries, (entry) => entry.exercise.met * getWorkSeconds(entry)) + REST_MET * restSeconds;
  return metSeconds / Math.max(1, workSeconds + restSeconds);
}

export function estimateWorkoutKcal(workout: ActiveWorkout, weightKg: number, now: number): number {
  const elapsedSeconds = getElapsedSeconds(workout, now);
  return estimateKcal(getMeanMet(workout, elapsedSeconds), weightKg, elapsedSeconds / 60);
}

function toLoggedExercise(entry: WorkoutEntry): LoggedExercise {
  const { exercise, item } = entry;
  const target = item.reps === null ? null : { sets: item.sets, reps: item.reps };
  return { exerciseId: exercise.id, name: exercise.name, target, sets: listDoneSets(entry) };
}

export function createSession(
  workout: ActiveWorkout,
  effort: number,
  weightKg: number,
  now: number,
): Session {
  const elapsedSeconds = getElapsedSeconds(workout, now);
  const exercises = listMainEntries(workout)
    .map(toLoggedExercise)
    .filter(({ sets }) => sets.length > 0);
  const data = {
    planDayId: workout.planDay?.id ?? null,
    title: workout.title,
    startedAt: new Date(workout.startedAt).toISOString(),
    endedAt: new Date(workout.startedAt + elapsedSeconds * 1000).toISOString(),
    effort,
    kcalEstimate: estimateWorkoutKcal(workout, weightKg, now),
    completedItems: exercises.length,
    exercises,
  };
  return { type: 'workoutSession', id: workout.id, date: workout.date, data };
}

/** Marks `day` done and stores the items as they were prescribed, adaptation included. */
function completeDay(day: PlanDay, { entries }: ActiveWorkout): PlanDay {
  const listSectionItems = (name: Section): PlanItem[] =>
    entries.filter(({ section }) => section === name).map(({ item }) => item);
  return updateDay(day, {
    status: 'done',
    warmUp: listSectionItems('warmUp'),
    items: listSectionItems('items'),
    coolDown: listSectionItems('coolDown'),
  });
}

/** Saves `session` and completes `day`, which moves to the session's date if that is free. */
export function finishPlanDay(
  activePlan: ActivePlan | null,
  day: PlanDay,
  workout: ActiveWorkout,
  session: Session,
): RecordChange[] {
  const doneDay = completeDay(day, workout);
  const isDateFree =
    activePlan?.plan.id === day.data.planId &&
    isInRange(session.date, getPlanRange(activePlan.plan)) &&
    !activePlan.days.some(({ date }) => date === session.date);
  if (!isDateFree) return [session, doneDay];

  const movedDay = recreateDay(doneDay, session.date, session.id);
  return [
    { ...session, data: { ...session.data, planDayId: movedDay.id } },
    movedDay,
    createDeletion(day),
  ];
}
