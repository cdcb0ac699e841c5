import { FIELD_LIMITS } from '@/constants/generated/limits';

import { addDays, toLocalDate } from '../dates';
import { formatCount, formatNumber, validateNumber, type Validation } from '../numbers';
import type { RecordData, Schemas, StoredRecord } from '../records';
import { formatQuantity, type Unit } from '../units';
import { formatSeconds } from './items';

export type Session = Omit<StoredRecord<'workoutSession'>, 'updatedAt'>;

export type LoggedExercise = Schemas['LoggedExercise'];

export type LoggedSet = Schemas['LoggedSet'];

export type Activity = Schemas['Activity'];

type SessionData = RecordData<'workoutSession'>;

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 1440;

export const MINUTE_LIMITS = { min: 1, max: 600 };

/** The MET values are those of a moderate pace. */
export const ACTIVITIES: Record<Activity, { label: string; met: number }> = {
  walk: { label: 'Walk', met: 3.5 },
  run: { label: 'Run', met: 8.3 },
  cycle: { label: 'Cycling', met: 6.8 },
  swim: { label: 'Swim', met: 5.8 },
  dance: { label: 'Dance', met: 5 },
  yoga: { label: 'Yoga', met: 2.5 },
  sport: { label: 'Sport', met: 6 },
  hike: { label: 'Hike', met: 6 },
  other: { label: 'Other', met: 4 },
};

/** One MET is 1 kcal per kilogram of body weight and hour. */
export function estimateKcal(met: number, weightKg: number, minutes: number): number {
  return Math.min(
    Math.round((met * weightKg * minutes) / 60),
    FIELD_LIMITS.WorkoutSession.kcalEstimate.max,
  );
}

export function getSessionMinutes({
  startedAt,
  endedAt,
}: Pick<SessionData, 'startedAt' | 'endedAt'>): number {
  return Math.max(
    1,
    Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / MILLISECONDS_PER_MINUTE),
  );
}

export function getSessionTitle({ title, activity }: SessionData): string {
  return title ?? (activity && activity !== 'other' ? ACTIVITIES[activity].label : 'Workout');
}

export function compareStartTimes(first: Session, second: Session): number {
  return Date.parse(first.data.startedAt) - Date.parse(second.data.startedAt);
}

/** `10 × 12 kg`, `10 reps`, `30 s`. */
export function formatSet({ reps, seconds, kg }: LoggedSet, unit: Unit): string {
  const load = kg ? ` × ${formatQuantity(kg, unit)}` : '';
  if (seconds !== null) return formatSeconds(seconds) + load;
  return load ? `${reps}${load}` : formatCount(reps ?? 0, 'rep');
}

/** `3 sets of 10 × 12 kg` if the sets are equal, else each set in turn. */
export function formatSets(sets: readonly LoggedSet[], unit: Unit): string {
  const texts = sets.map((set) => formatSet(set, unit));
  return sets.length > 1 && new Set(texts).size === 1
    ? `${sets.length} sets of ${texts[0]}`
    : texts.join(', ');
}

/** `32 min · 180 kcal · effort 6/10`. */
export function describeSession(data: SessionData): string {
  return `${getSessionMinutes(data)} min · ${formatNumber(data.kcalEstimate)} kcal · effort ${data.effort}/10`;
}

export function validateMinutes(text: string): Validation<number> {
  return validateNumber(text, MINUTE_LIMITS, { unit: 'minutes', isInteger: true });
}

interface ActivityLog {
  id: string;
  activity: Activity;
  minutes: number;
  effort: number;
  /** 0 is today and -1 yesterday. */
  dayOffset: number;
}

export function createActivitySession(
  { id, activity, minutes, effort, dayOffset }: ActivityLog,
  weightKg: number,
  now: Date,
): Session {
  const date = addDays(toLocalDate(now), dayOffset);
  const endTime = new Date(now.getTime() + dayOffset * MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE);
  const data = {
    planDayId: null,
    startedAt: new Date(endTime.getTime() - minutes * MILLISECONDS_PER_MINUTE).toISOString(),
    endedAt: endTime.toISOString(),
    effort,
    kcalEstimate: estimateKcal(ACTIVITIES[activity].met, weightKg, minutes),
    completedItems: 0,
    activity,
  };
  return { type: 'workoutSession', id, date, data };
}

export interface SessionCorrection {
  minutes: number;
  effort: number;
  exercises: LoggedExercise[];
}

/** The kcal estimate scales with the duration. */
export function correctSession(
  { type, id, date, data }: Session,
  { minutes, effort, exercises }: SessionCorrection,
): Session {
  const kcalEstimate = Math.round((data.kcalEstimate * minutes) / getSessionMinutes(data));
  const corrections = {
    effort,
    exercises,
    completedItems: data.exercises || exercises.length > 0 ? exercises.length : data.completedItems,
    endedAt: new Date(Date.parse(data.startedAt) + minutes * MILLISECONDS_PER_MINUTE).toISOString(),
    kcalEstimate: Math.min(kcalEstimate, FIELD_LIMITS.WorkoutSession.kcalEstimate.max),
  };
  return { type, id, date, data: { ...data, ...corrections } };
}
