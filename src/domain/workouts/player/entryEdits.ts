import { FIELD_LIMITS } from '@/constants/generated/limits';

import {
  type ActiveWorkout,
  findCurrentSet,
  findPreviousSet,
  isPending,
  isSkipped,
  type WorkoutEntry,
  type WorkoutSet,
} from './activeWorkout';
import { startCountdown, startSet, type Transition } from './transitions';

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

/** Inserts `newEntries` before the cool-down, unless the cool-down has begun. */
export function insertEntries(
  entries: readonly WorkoutEntry[],
  newEntries: WorkoutEntry[],
): WorkoutEntry[] {
  const coolDownIndex = entries.findIndex(({ section }) => section === 'coolDown');
  const index = entries[coolDownIndex]?.sets.every(isPending) ? coolDownIndex : entries.length;
  return [...entries.slice(0, index), ...newEntries, ...entries.slice(index)];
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

function reopenSets(entry: WorkoutEntry, isReopened: (set: WorkoutSet) => boolean): WorkoutEntry {
  const sets = entry.sets.map((set): WorkoutSet =>
    isReopened(set) ? { ...set, status: 'pending', seconds: entry.item.seconds } : set,
  );
  return { ...entry, sets };
}

/** Moves the entry at `index` before the current one, and makes its skipped sets pending again. */
export function bringForward(entries: readonly WorkoutEntry[], index: number): WorkoutEntry[] {
  const entry = entries[index]!;
  const others = entries.filter((other) => other !== entry);
  const newIndex = findCurrentSet({ entries: others })?.entryIndex ?? others.length;
  return [...others.slice(0, newIndex), reopenSets(entry, isSkipped), ...others.slice(newIndex)];
}

/** Returns to the previous set. If that was skipped, all skipped sets of its exercise reopen. */
export const undoPreviousSet: Transition = (workout, now) => {
  const previous = findPreviousSet(workout);
  if (!previous) return workout;
  const isReopened = isSkipped(previous.set)
    ? isSkipped
    : (set: WorkoutSet) => set === previous.set;
  const entries = workout.entries.map((entry) =>
    entry === previous.entry ? reopenSets(entry, isReopened) : entry,
  );
  const reopened = startCountdown({ ...workout, entries }, 'ready', 0, now);
  // A set of reps needs no countdown, so she can correct its numbers at once.
  return previous.set.seconds === null ? startSet(reopened, now) : reopened;
};
