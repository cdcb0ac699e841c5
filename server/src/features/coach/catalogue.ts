import { inArray } from 'drizzle-orm';
import type pg from 'pg';

import type { Database } from '../../db/connection.ts';
import { getCatalogueVersion, listExercises } from '../exercises/repository.ts';
import type { Exercise } from '../exercises/schemas.ts';
import { findFoodsByIds } from '../foods/repository.ts';
import type { Food } from '../foods/schemas.ts';
import type { Diet } from '../foods/diets.ts';
import { searchFoods } from '../foods/search/searchFoods.ts';
import { foods } from '../foods/tables.ts';

const FOOD_CANDIDATE_COUNT = 5;

interface NamedFood extends Food {
  /** The normalized name and aliases. */
  searchNames: string[];
}

/** The coach's view of the food and exercise catalogues. */
export interface Catalogue {
  /** Returns the best few matches that have an energy value. */
  searchFoods: (query: string, diet: Diet | undefined) => Promise<NamedFood[]>;
  findFoods: (ids: string[]) => Promise<Food[]>;
  /** Returns the same array until the content editor changes an exercise. */
  listExercises: () => Promise<Exercise[]>;
}

export function createCatalogue(database: Database, pool: pg.Pool): Catalogue {
  let exerciseCache: { version: string; exercises: Exercise[] } | undefined;
  return {
    async searchFoods(query, diet) {
      const candidates = (await searchFoods(pool, query, diet))
        .filter(({ per100g }) => per100g.kcal !== null)
        .slice(0, FOOD_CANDIDATE_COUNT);
      const candidateIds = candidates.map(({ id }) => id);
      const rows = await database
        .select({ id: foods.id, searchNames: foods.searchNames })
        .from(foods)
        .where(inArray(foods.id, candidateIds));
      return candidates.map((food) => ({
        ...food,
        searchNames: rows.find(({ id }) => id === food.id)?.searchNames ?? [],
      }));
    },

    findFoods: (ids) => findFoodsByIds(database, [...new Set(ids)]),

    async listExercises() {
      const version = await getCatalogueVersion(database);
      if (exerciseCache?.version !== version) {
        exerciseCache = { version, exercises: await listExercises(database) };
      }
      return exerciseCache.exercises;
    },
  };
}
