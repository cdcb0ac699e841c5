import { exerciseSeed } from '../features/exercises/seed.ts';
import { foodSeed } from '../features/foods/seed.ts';
import type { Seed } from './seed.ts';

/** The catalogue seeds, in the order in which they run. */
export const SEEDS: Seed[] = [exerciseSeed, foodSeed];
