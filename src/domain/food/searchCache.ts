import { uniqBy } from 'es-toolkit';

import { filterByName } from './matching';
import type { Food } from './types';

const MAX_SEARCH_COUNT = 20;
const MAX_RESULT_COUNT = 20;

export interface CachedSearch {
  query: string;
  foods: Food[];
}

/** Puts `search` first. The searches for its prefixes, made while typing it, are dropped. */
export function addCachedSearch(searches: CachedSearch[], search: CachedSearch): CachedSearch[] {
  const otherSearches = searches.filter(({ query }) => {
    const isCompleteWord = search.query[query.length] === ' ';
    return isCompleteWord || !search.query.startsWith(query);
  });
  return [search, ...otherSearches].slice(0, MAX_SEARCH_COUNT);
}

/** The earlier results of `query`, or else the foods of any earlier search that match it. */
export function findCachedFoods(searches: CachedSearch[], query: string): Food[] {
  const sameSearch = searches.find((search) => search.query === query);
  if (sameSearch) return sameSearch.foods;
  const foods = uniqBy(
    searches.flatMap((search) => search.foods),
    (food) => food.id,
  );
  return filterByName(foods, query, (food) => food.name).slice(0, MAX_RESULT_COUNT);
}
