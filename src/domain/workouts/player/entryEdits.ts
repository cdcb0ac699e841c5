import { FIELD_LIMITS } from '@/constants/generated/limits';

import {
  type ActiveWorkout,
  findCurrentSet,
  isPending,
  type WorkoutEntry,
  type WorkoutSet,
} from './activeWorkout';
import { startCountdown } from './transitions';

/** Replaces the entries. If that changes the current exercise, its countdown starts. */
export function replaceEntries(
  workout: ActiveWorkout,
  entries: WorkoutEntry[],
  now: number,
): ActiveWorkout {
  const edited = { ...workout, entries };
  const isSameExercise =
    findCurrentSet(workout)?.entry.exercise.id === findCurrentSet(edited)?.entry.exercise.id;
  return isSameExercise ? edited : startCountdown(edited, 'ready', 0, now);
}

/** Inserts `entry` before the cool-down, unless the cool-down has begun. */
export function insertEntry(entries: readonly WorkoutEntry[], entry: WorkoutEntry): WorkoutEntry[] {
  const coolDownIndex = entries.findIndex(({ section }) => section === 'coolDown');
  const index = entries[coolDownIndex]?.sets.every(isPending) ? coolDownIndex : entries.length;
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}

export function canAddSet({ sets }: WorkoutEntry): boolean {
  return sets.length < FIELD_LIMITS.LoggedExercise.sets.max;
}

export function addSet(entries: readonly WorkoutEntry[], index: number): WorkoutEntry[] {
  const { item, sets } = entries[index]!;
  const newSet: WorkoutSet = {
    reps: item.reps,
    seconds: item.seconds,
    kg: sets.at(-1)?.kg ?? null,
    status: 'pending',
  };
  return entries.map((entry, entryIndex) =>
    entryIndex === index ? { ...entry, sets: [...sets, newSet] } : entry,
  );
}

/** Removes the last set of the entry at `index`, and the entry with its only set. */
export function removeLastSet(entries: readonly WorkoutEntry[], index: number): WorkoutEntry[] {
  return entries
    .map((entry, entryIndex) =>
      entryIndex === index ? { ...entry, sets: entry.sets.slice(0, -1) } : entry,
    )
    .filter(({ sets }) => sets.length > 0);
}

/** Moves the entry at `index` before the current one, and makes its skipped sets pending again. */
export function bringForward(entries: readonly WorkoutEntry[], index: number): WorkoutEntry[] {
  const entry = entries[index]!;
  const sets = entry.sets.map((set) =>
    set.status === 'skipped' ? { ...set, status: 'pending' as const } : set,
  );
  const others = entries.filter((other) => other !== entry);
  const position = findCurrentSet({ entries: others })?.entryIndex ?? others.length;
  return [...others.slice(0, position), { ...entry, sets }, ...others.slice(position)];
}
