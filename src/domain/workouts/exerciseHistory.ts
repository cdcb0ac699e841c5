import type { LocalDate } from '../dates';
import type { Exercise } from '../exercises/catalogue';
import { toDisplayValue, toMetricValue, type Units } from '../units';
import { compareStartTimes, type LoggedExercise, type LoggedSet, type Session } from './sessions';

/** One exercise in one session. */
export interface Performance extends LoggedExercise {
  sessionId: string;
  date: LocalDate;
  bestSet: LoggedSet;
}

/** The performances of each exercise id, oldest first. */
export type ExerciseHistory = ReadonlyMap<string, readonly Performance[]>;

export const HISTORY_DAYS = 365;

const LIGHT_DUMBBELL_KG = 10;

/** Orders by load, then by reps or time. */
function compareSets(first: LoggedSet, second: LoggedSet): number {
  return (
    (first.kg ?? 0) - (second.kg ?? 0) ||
    (first.reps ?? first.seconds ?? 0) - (second.reps ?? second.seconds ?? 0)
  );
}

export function findBestSet(sets: readonly LoggedSet[]): LoggedSet {
  return sets.reduce((best, set) => (compareSets(set, best) > 0 ? set : best));
}

export function createExerciseHistory(sessions: readonly Session[]): ExerciseHistory {
  const history = new Map<string, Performance[]>();
  for (const { id, date, data } of [...sessions].sort(compareStartTimes)) {
    for (const exercise of data.exercises ?? []) {
      const performances = history.get(exercise.exerciseId) ?? [];
      // An exercise that occurs twice in a session is one performance.
      const earlierEntry = performances.at(-1)?.sessionId === id ? performances.pop() : undefined;
      const sets = earlierEntry ? [...earlierEntry.sets, ...exercise.sets] : exercise.sets;
      performances.push({ ...exercise, sets, sessionId: id, date, bestSet: findBestSet(sets) });
      history.set(exercise.exerciseId, performances);
    }
  }
  return history;
}

/** The performances of `sessionId` that beat every earlier one. A first attempt is not a best. */
export function listPersonalBests(history: ExerciseHistory, sessionId: string): Performance[] {
  return [...history.values()].flatMap((performances) => {
    const index = performances.findIndex((performance) => performance.sessionId === sessionId);
    if (index < 1) return [];
    const performance = performances[index]!;
    const previousBest = findBestSet(performances.slice(0, index).map(({ bestSet }) => bestSet));
    return compareSets(performance.bestSet, previousBest) > 0 ? [performance] : [];
  });
}

/** The usual gap between two weights of this equipment, in the member's unit. */
export function getLoadStep(
  { equipment }: Pick<Exercise, 'equipment'>,
  kg: number,
  { system }: Units,
): number {
  const isLight = equipment.includes('dumbbell') && kg < LIGHT_DUMBBELL_KG;
  if (system === 'imperial') return isLight ? 2.5 : 5;
  if (isLight) return 1;
  return equipment.includes('dumbbell') || equipment.includes('kettlebell') ? 2 : 2.5;
}

/** The next load, if `last` completed every prescribed rep of every set with one load. */
export function suggestLoadKg(exercise: Exercise, last: Performance, units: Units): number | null {
  const { target, sets, bestSet } = last;
  const { kg } = bestSet;
  if (!target || !kg) return null;
  const fullSets = sets.filter((set) => set.kg === kg && (set.reps ?? 0) >= target.reps);
  if (fullSets.length < target.sets) return null;
  return toMetricValue(
    toDisplayValue(kg, units.weight) + getLoadStep(exercise, kg, units),
    units.weight,
  );
}
