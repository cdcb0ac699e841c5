import { groupBy } from 'es-toolkit';

import type { Equipment } from '../equipment';
import type { Schemas } from '../records';

export type Exercise = Schemas['Exercise'];

export type Pattern = Exercise['pattern'];

export interface Catalogue {
  /** Staples first, then by name. */
  exercises: readonly Exercise[];
  byId: ReadonlyMap<string, Exercise>;
  byPattern: Partial<Record<Pattern, readonly Exercise[]>>;
}

export const LEVEL_RANKS: Record<Exercise['level'], number> = {
  beginner: 0,
  intermediate: 1,
  advanced: 2,
};

const MIN_CONTINUOUS_SECONDS = 120;

const LOAD_EQUIPMENT: Equipment[] = [
  'dumbbell',
  'kettlebell',
  'barbell',
  'plate',
  'cable',
  'machine',
  'medicine_ball',
];

function compareExercises(first: Exercise, second: Exercise): number {
  return first.tier - second.tier || (first.name < second.name ? -1 : 1);
}

export function createCatalogue(unsortedExercises: readonly Exercise[]): Catalogue {
  const exercises = [...unsortedExercises].sort(compareExercises);
  return {
    exercises,
    byId: new Map(exercises.map((exercise) => [exercise.id, exercise])),
    byPattern: groupBy(exercises, (exercise) => exercise.pattern),
  };
}

/** True if the member logs a weight, and more of it is harder, unlike on an assisted machine. */
export function hasLoad({ equipment, name }: Exercise): boolean {
  return equipment.some((item) => LOAD_EQUIPMENT.includes(item)) && !/assisted/i.test(name);
}

/** True for an exercise that lasts minutes, such as a walk or a ride. */
export function isContinuous({ defaultSeconds }: Exercise): boolean {
  return defaultSeconds !== null && defaultSeconds >= MIN_CONTINUOUS_SECONDS;
}
