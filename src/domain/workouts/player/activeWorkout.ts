import { takeWhile } from 'es-toolkit';

import type { LocalDate } from '../../dates';
import { type Catalogue, type Exercise, hasLoad } from '../../exercises/catalogue';
import type { Units } from '../../units';
import { type ExerciseHistory, suggestLoadKg } from '../exerciseHistory';
import {
  MIN_TRANSITION_SECONDS,
  type PlanItem,
  type Section,
  SECTIONS,
  type Sections,
} from '../items';
import type { LoggedSet } from '../sessions';

export interface WorkoutSet extends LoggedSet {
  status: 'pending' | 'done' | 'skipped';
}

export interface WorkoutEntry {
  /** A copy, so that a catalogue update cannot change a workout in progress. */
  exercise: Exercise;
  section: Section;
  item: PlanItem;
  sets: WorkoutSet[];
  suggestedKg: number | null;
}

/** A workout in progress. Times are epoch milliseconds. */
export interface ActiveWorkout {
  /** Becomes the id of the session. */
  id: string;
  title: string;
  date: LocalDate;
  planDay: { id: string; date: LocalDate } | null;
  entries: WorkoutEntry[];
  /** `ready` precedes the first set, and `switch` the second side of a timed set. */
  phase: 'ready' | 'work' | 'switch' | 'rest';
  side: 1 | 2;
  phaseStartedAt: number;
  /** Null while a set of reps waits for her tap. */
  phaseEndsAt: number | null;
  startedAt: number;
  pausedAt: number | null;
  pausedMs: number;
}

export interface PrefillContext {
  history: ExerciseHistory;
  units: Units;
  suggestsLoad: boolean;
}

export interface SetPosition {
  entry: WorkoutEntry;
  entryIndex: number;
  set: WorkoutSet;
  setIndex: number;
}

/** The load comes from last time, and so do the reps if the target has not changed. */
export function createEntry(
  item: PlanItem,
  section: Section,
  exercise: Exercise,
  context: PrefillContext,
): WorkoutEntry {
  const last = context.history.get(exercise.id)?.at(-1);
  const hasSameTarget = item.reps !== null && last?.target?.reps === item.reps;
  const sets = Array.from({ length: item.sets }, (_, index): WorkoutSet => {
    const lastSet = last?.sets[index] ?? last?.sets.at(-1);
    return {
      reps: hasSameTarget ? (lastSet?.reps ?? item.reps) : item.reps,
      seconds: item.seconds,
      kg: hasLoad(exercise) ? (lastSet?.kg ?? null) : null,
      status: 'pending',
    };
  });
  const suggestedKg =
    last && hasSameTarget && context.suggestsLoad
      ? suggestLoadKg(exercise, last, context.units)
      : null;
  return { exercise, section, item, sets, suggestedKg };
}

export function createWorkout(
  details: Pick<ActiveWorkout, 'id' | 'title' | 'date' | 'planDay'>,
  sections: Sections,
  context: PrefillContext & { catalogue: Catalogue },
  now: number,
): ActiveWorkout {
  const entries = SECTIONS.flatMap((section) =>
    sections[section].flatMap((item) => {
      const exercise = context.catalogue.byId.get(item.exerciseId);
      return exercise ? [createEntry(item, section, exercise, context)] : [];
    }),
  );
  return {
    ...details,
    entries,
    phase: 'ready',
    side: 1,
    phaseStartedAt: now,
    phaseEndsAt: entries.length > 0 ? now + MIN_TRANSITION_SECONDS * 1000 : null,
    startedAt: now,
    pausedAt: entries.length > 0 ? null : now,
    pausedMs: 0,
  };
}

export function isPending({ status }: WorkoutSet): boolean {
  return status === 'pending';
}

export function isSkipped({ status }: WorkoutSet): boolean {
  return status === 'skipped';
}

/** The entries that a session stores: all but the warm-up and the cool-down. */
export function listMainEntries({ entries }: ActiveWorkout): WorkoutEntry[] {
  return entries.filter(({ section }) => section === 'items');
}

export function countDoneSets(entries: readonly WorkoutEntry[]): number {
  return entries.flatMap(({ sets }) => sets).filter(({ status }) => status === 'done').length;
}

/** The first pending set, or undefined when the workout is complete. */
export function findCurrentSet({
  entries,
}: Pick<ActiveWorkout, 'entries'>): SetPosition | undefined {
  const entryIndex = entries.findIndex(({ sets }) => sets.some(isPending));
  const entry = entries[entryIndex];
  if (!entry) return undefined;
  const setIndex = entry.sets.findIndex(isPending);
  return { entry, entryIndex, set: entry.sets[setIndex]!, setIndex };
}

/** The done or skipped set before the current one; the last set when the workout is complete. */
export function findPreviousSet({ entries }: ActiveWorkout): SetPosition | undefined {
  const positions = entries.flatMap((entry, entryIndex) =>
    entry.sets.map((set, setIndex) => ({ entry, entryIndex, set, setIndex })),
  );
  return takeWhile(positions, ({ set }) => !isPending(set)).at(-1);
}

export function findNextEntry(
  { entries }: ActiveWorkout,
  { entryIndex }: SetPosition,
): WorkoutEntry | undefined {
  return entries.slice(entryIndex + 1).find(({ sets }) => sets.some(isPending));
}

export function getElapsedSeconds(
  { startedAt, pausedAt, pausedMs }: ActiveWorkout,
  now: number,
): number {
  return Math.max(0, Math.floor(((pausedAt ?? now) - startedAt - pausedMs) / 1000));
}

export function getRemainingSeconds(
  { phaseEndsAt, pausedAt }: ActiveWorkout,
  now: number,
): number | null {
  return phaseEndsAt === null
    ? null
    : Math.max(0, Math.ceil((phaseEndsAt - (pausedAt ?? now)) / 1000));
}

/** `0:45`, `12:48`. */
export function formatClock(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
