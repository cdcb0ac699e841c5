import { clamp, meanBy } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { addDays, getWeekStart, type LocalDate } from '../dates';
import { formatCount } from '../numbers';
import { compareStartTimes, type Session } from './sessions';

const SESSION_COUNT = 3;
const MAX_EASY_EFFORT = 4;
const MIN_HARD_EFFORT = 9;
const MAX_OFFSET = FIELD_LIMITS.PlanItem.sets.max - FIELD_LIMITS.PlanItem.sets.min;

/** How many days before the plan's start a session still counts. */
export const ADAPTATION_HISTORY_DAYS = 28;

function getSetChange(lastSessions: readonly Session[]): number {
  if (lastSessions.length < SESSION_COUNT) return 0;
  const meanEffort = meanBy(lastSessions, ({ data }) => data.effort);
  if (meanEffort <= MAX_EASY_EFFORT) return 1;
  return meanEffort >= MIN_HARD_EFFORT ? -1 : 0;
}

/**
 * The sets to add in the week of `date`. Each Monday after `planStart` adds one or removes one
 * according to the three sessions before it, unless no session happened since the last Monday.
 */
export function getSetOffset(
  sessions: readonly Session[],
  planStart: LocalDate,
  date: LocalDate,
): number {
  const workouts = sessions.filter(({ data }) => !data.activity).sort(compareStartTimes);
  let offset = 0;
  let countedWorkoutCount = 0;
  const firstMonday = addDays(getWeekStart(planStart), 7);
  for (let monday = firstMonday; monday <= date; monday = addDays(monday, 7)) {
    const earlierWorkouts = workouts.filter((session) => session.date < monday);
    if (earlierWorkouts.length > countedWorkoutCount)
      offset += getSetChange(earlierWorkouts.slice(-SESSION_COUNT));
    countedWorkoutCount = earlierWorkouts.length;
  }
  return clamp(offset, -MAX_OFFSET, MAX_OFFSET);
}

/** The reason that is shown for a non-zero `offset`. */
export function describeSetOffset(offset: number): string {
  if (offset === 1) return 'One more set: recent workouts felt easy';
  if (offset === -1) return 'One set fewer: recent workouts felt very hard';
  return offset > 0
    ? `${offset} more sets: your workouts keep feeling easy`
    : `${-offset} sets fewer: your workouts keep feeling very hard`;
}

/** What a free member is told about the non-zero `offset` that Premium would apply. */
export function describeLockedSetOffset(offset: number): string {
  const sets = formatCount(Math.abs(offset), 'set');
  return offset > 0
    ? `Recent workouts felt easy. Premium would add ${sets}.`
    : `Recent workouts felt very hard. Premium would remove ${sets}.`;
}
