import { orderBy } from 'es-toolkit';

import type { LocalDate } from '../dates';
import { toDisplayValue, type Unit } from '../units';
import type { ExerciseHistory, Performance } from './exerciseHistory';

export interface ProgressSeries {
  /** `kg`, `lb`, `reps` or `s`. */
  symbol: string;
  /** The best set of each session, oldest first. */
  points: { date: LocalDate; value: number }[];
}

/** The load of each session's best set, or its reps or time if she has never logged a load. */
export function createProgressSeries(
  performances: readonly Performance[],
  unit: Unit,
): ProgressSeries {
  if (performances.some(({ bestSet }) => bestSet.kg)) {
    const points = performances.flatMap(({ date, bestSet }) =>
      bestSet.kg ? { date, value: toDisplayValue(bestSet.kg, unit) } : [],
    );
    return { symbol: unit.symbol, points };
  }
  const field = performances.at(-1)?.bestSet.reps === null ? 'seconds' : 'reps';
  const points = performances.flatMap(({ date, bestSet }) =>
    bestSet[field] ? { date, value: bestSet[field] } : [],
  );
  return { symbol: field === 'reps' ? 'reps' : 's', points };
}

/** The performances of each exercise: those with a load first, then the most often done. */
export function rankExercises(history: ExerciseHistory): (readonly Performance[])[] {
  return orderBy(
    [...history.values()],
    [(performances) => Boolean(performances.at(-1)!.bestSet.kg), 'length'],
    ['desc', 'desc'],
  );
}
