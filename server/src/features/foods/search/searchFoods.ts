import { uniqBy } from 'es-toolkit';
import type pg from 'pg';

import type { Diet } from '../diets.ts';
import { type FoodRow, toFood } from '../repository.ts';
import type { Food } from '../schemas.ts';
import { expandQuery, findFullMatches, findPartialMatches, RESULT_COUNT } from './candidates.ts';
import { toQueryTerms } from './queryTerms.ts';
import { type RankedFood, rankFoods } from './rankFoods.ts';
import { transliterateDevanagari } from './transliterate.ts';

type Ranking = RankedFood<FoodRow>[];

/** Above this cost, the best full match is too obscure or too distant to trust on its own. */
const MAX_CONFIDENT_COST = 2.5;

function getBestCost(ranking: Ranking): number {
  return ranking[0]?.cost ?? Infinity;
}

/** Adds foods that lack a term, and readings in which a real word is a typo of another. */
async function rankWithPartialMatches(
  pool: pg.Pool,
  query: string,
  fullMatches: FoodRow[],
  diet: Diet,
): Promise<Ranking> {
  const terms = toQueryTerms(await expandQuery(pool, query, { shouldCorrectKnownWords: true }));
  const matches = [...fullMatches, ...(await findPartialMatches(pool, terms))];
  const distinctMatches = uniqBy(matches, (food) => food.id);
  return rankFoods(distinctMatches, terms, diet);
}

async function rankMatches(pool: pg.Pool, query: string, diet: Diet): Promise<Ranking> {
  const terms = toQueryTerms(await expandQuery(pool, query, { shouldCorrectKnownWords: false }));
  if (terms.length === 0) return [];

  const fullMatches = await findFullMatches(pool, terms);
  const ranking = rankFoods(fullMatches, terms, diet);
  if (getBestCost(ranking) <= MAX_CONFIDENT_COST) return ranking;
  return rankWithPartialMatches(pool, query, fullMatches, diet);
}

/** Returns up to 20 catalogue foods for `query`, best first. `diet` reorders and never filters. */
export async function searchFoods(
  pool: pg.Pool,
  query: string,
  diet: Diet = 'non_veg',
): Promise<Food[]> {
  let ranking = await rankMatches(pool, query, diet);
  const latinQuery = transliterateDevanagari(query);
  // Only some foods have a Devanagari alias, and only an exact one has a negative cost.
  if (latinQuery !== query && getBestCost(ranking) >= 0) {
    const latinRanking = await rankMatches(pool, latinQuery, diet);
    if (getBestCost(latinRanking) < getBestCost(ranking)) ranking = latinRanking;
  }
  return ranking.slice(0, RESULT_COUNT).map(({ food }) => toFood(food));
}
