import { formatCount } from '../../numbers';
import { isShownInMinutes } from '../items';
import { type ActiveWorkout, findCurrentSet, type SetPosition } from './activeWorkout';

function describeAmount({ entry, set }: SetPosition): string {
  const amount =
    set.seconds === null ? formatCount(set.reps ?? 0, 'rep') : describeDuration(set.seconds);
  return entry.exercise.isUnilateral ? `${amount} each side` : amount;
}

function describeDuration(seconds: number): string {
  return isShownInMinutes(seconds)
    ? formatCount(seconds / 60, 'minute')
    : formatCount(seconds, 'second');
}

/** Changes exactly when a new cue is due. */
export function getCueKey(workout: ActiveWorkout): string {
  const current = findCurrentSet(workout);
  return [current?.entry.exercise.id, current?.setIndex, workout.phase, workout.side].join('/');
}

/** What the player says at the start of the current phase. */
export function getCue(workout: ActiveWorkout): string {
  const current = findCurrentSet(workout);
  if (!current) return 'Workout complete. Well done.';
  const { entry, setIndex } = current;
  const upcomingSet =
    setIndex === 0 ? entry.exercise.name : `set ${setIndex + 1} of ${entry.sets.length}`;
  switch (workout.phase) {
    case 'ready':
      return `Get ready: ${upcomingSet}.`;
    case 'rest':
      return `Rest. Next: ${upcomingSet}.`;
    case 'switch':
      return 'Switch sides.';
    case 'work':
      return workout.side === 2 ? 'Go.' : `Go. ${describeAmount(current)}.`;
  }
}
