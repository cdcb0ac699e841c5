import { toLocalDate } from '../../dates';
import { MIN_TRANSITION_SECONDS } from '../items';
import {
  type ActiveWorkout,
  countDoneSets,
  findCurrentSet,
  isPending,
  type SetPosition,
  type WorkoutEntry,
  type WorkoutSet,
} from './activeWorkout';

export type Transition = (workout: ActiveWorkout, now: number) => ActiveWorkout;

export const REST_EXTENSION_SECONDS = 15;

const SIDE_SWITCH_SECONDS = 5;

/** A longer absence counts as a pause, so that a forgotten workout logs no sets and no hours. */
const MAX_ABSENCE_MS = 20 * 60_000;

function enterPhase(
  workout: ActiveWorkout,
  phase: ActiveWorkout['phase'],
  seconds: number | null,
  now: number,
): ActiveWorkout {
  return {
    ...workout,
    phase,
    phaseStartedAt: now,
    phaseEndsAt: seconds === null ? null : now + seconds * 1000,
  };
}

export const pauseWorkout: Transition = (workout, now) => ({
  ...workout,
  pausedAt: workout.pausedAt ?? now,
});

export const resumeWorkout: Transition = (workout, now) => {
  const { pausedAt, phaseEndsAt } = workout;
  if (pausedAt === null || !findCurrentSet(workout)) return workout;
  const pauseMs = now - pausedAt;
  return {
    ...workout,
    pausedAt: null,
    pausedMs: workout.pausedMs + pauseMs,
    phaseStartedAt: workout.phaseStartedAt + pauseMs,
    phaseEndsAt: phaseEndsAt === null ? null : phaseEndsAt + pauseMs,
  };
};

/** Starts the countdown to the current set, or stops the clock if no set is pending. */
export function startCountdown(
  workout: ActiveWorkout,
  phase: 'ready' | 'rest',
  seconds: number,
  now: number,
): ActiveWorkout {
  if (!findCurrentSet(workout)) return pauseWorkout(enterPhase(workout, 'ready', null, now), now);
  return enterPhase(
    { ...resumeWorkout(workout, now), side: 1 },
    phase,
    Math.max(seconds, MIN_TRANSITION_SECONDS),
    now,
  );
}

export const startSet: Transition = (workout, now) => {
  const current = findCurrentSet(workout);
  return current
    ? enterPhase(resumeWorkout(workout, now), 'work', current.set.seconds, now)
    : workout;
};

export const extendRest: Transition = (workout) =>
  workout.phaseEndsAt === null
    ? workout
    : { ...workout, phaseEndsAt: workout.phaseEndsAt + REST_EXTENSION_SECONDS * 1000 };

function replaceSets(
  workout: ActiveWorkout,
  entry: WorkoutEntry,
  sets: WorkoutSet[],
): ActiveWorkout {
  return {
    ...workout,
    entries: workout.entries.map((other) => (other === entry ? { ...entry, sets } : other)),
  };
}

function updateSet(
  workout: ActiveWorkout,
  { entry, set }: SetPosition,
  changes: Partial<WorkoutSet>,
): ActiveWorkout {
  return replaceSets(
    workout,
    entry,
    entry.sets.map((other) => (other === set ? { ...set, ...changes } : other)),
  );
}

export function setCurrentReps(workout: ActiveWorkout, reps: number): ActiveWorkout {
  const current = findCurrentSet(workout);
  return current ? updateSet(workout, current, { reps }) : workout;
}

/** Changes every pending set of the current exercise. */
export function updatePendingSets(
  workout: ActiveWorkout,
  changes: Partial<WorkoutSet>,
): ActiveWorkout {
  const entry = findCurrentSet(workout)?.entry;
  if (!entry) return workout;
  return replaceSets(
    workout,
    entry,
    entry.sets.map((set) => (isPending(set) ? { ...set, ...changes } : set)),
  );
}

/** True during the first side of a timed one-sided set. A set of reps covers both sides. */
export function hasSecondSide({ side }: ActiveWorkout, { entry, set }: SetPosition): boolean {
  return entry.exercise.isUnilateral && set.seconds !== null && side === 1;
}

/** Ends the current side or set. A timed set that ends early logs the time that it ran. */
export const completeSet: Transition = (pausedWorkout, now) => {
  const workout = resumeWorkout(pausedWorkout, now);
  const current = findCurrentSet(workout);
  if (!current || workout.phase !== 'work') return workout;
  if (hasSecondSide(workout, current))
    return enterPhase({ ...workout, side: 2 }, 'switch', SIDE_SWITCH_SECONDS, now);

  const workedSeconds = Math.max(1, Math.round((now - workout.phaseStartedAt) / 1000));
  const seconds = current.set.seconds && Math.min(current.set.seconds, workedSeconds);
  const { restSec } = current.entry.item;
  const phase = restSec > MIN_TRANSITION_SECONDS ? 'rest' : 'ready';
  return startCountdown(
    updateSet(workout, current, { status: 'done', seconds }),
    phase,
    restSec,
    now,
  );
};

export const skipSet: Transition = (workout, now) => {
  const current = findCurrentSet(workout);
  return current
    ? startCountdown(updateSet(workout, current, { status: 'skipped' }), 'ready', 0, now)
    : workout;
};

export const skipExercise: Transition = (workout, now) =>
  startCountdown(updatePendingSets(workout, { status: 'skipped' }), 'ready', 0, now);

/** Applies every timer that has ended by `now`. Returns `workout` itself if nothing is due. */
export const advanceWorkout: Transition = (workout, now) => {
  if (workout.pausedAt !== null) return workout;
  if (now - (workout.phaseEndsAt ?? workout.phaseStartedAt) > MAX_ABSENCE_MS)
    return pauseWorkout(workout, workout.phaseStartedAt);
  let current = workout;
  while (current.phaseEndsAt !== null && current.phaseEndsAt <= now) {
    const endPhase = current.phase === 'work' ? completeSet : startSet;
    current = endPhase(current, current.phaseEndsAt);
  }
  return current;
};

/** Resumes after she has left the player. A workout without a done set moves to today. */
export const returnToWorkout: Transition = (workout, now) => {
  const resumed = resumeWorkout(advanceWorkout(workout, now), now);
  if (countDoneSets(resumed.entries) > 0) return resumed;
  const { startedAt, pausedMs } = resumed;
  return {
    ...resumed,
    date: toLocalDate(new Date(now)),
    startedAt: startedAt + pausedMs,
    pausedMs: 0,
  };
};
