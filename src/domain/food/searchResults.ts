import { uniqBy } from 'es-toolkit';

import { type FoodLibrary, getFoodKey, proposeChoice } from './library';
import { filterByName } from './matching';
import type { Food, FoodChoice } from './types';

const MAX_RECENT_COUNT = 30;
const MAX_OWN_MATCH_COUNT = 8;

export interface SearchResults {
  /** Her recent, frequent and custom foods. */
  own: FoodChoice[];
  catalogue: FoodChoice[];
}

const getChoiceKey = (choice: FoodChoice): string => getFoodKey(choice.food);

/**
 * Puts her foods first: those that match by name, then those that the catalogue found by an alias.
 * A food in `catalogueFoods` takes its current nutrients from there.
 */
export function mergeSearchResults(
  library: FoodLibrary,
  catalogueFoods: readonly Food[],
  query: string,
): SearchResults {
  const ownChoices = uniqBy([...library.recent, ...library.custom], getChoiceKey);
  if (query === '') return { own: ownChoices.slice(0, MAX_RECENT_COUNT), catalogue: [] };

  const catalogueChoices = catalogueFoods.map((food) => proposeChoice(food, library));
  const ownKeys = new Set(ownChoices.map(getChoiceKey));
  const nameMatches = filterByName(ownChoices, query, (choice) => choice.food.name).map(
    (choice) => catalogueChoices.find(({ food }) => food.id === choice.food.id) ?? choice,
  );
  const aliasMatches = catalogueChoices.filter((choice) => ownKeys.has(getChoiceKey(choice)));
  const own = uniqBy([...nameMatches, ...aliasMatches], getChoiceKey).slice(0, MAX_OWN_MATCH_COUNT);
  return { own, catalogue: catalogueChoices.filter((choice) => !own.includes(choice)) };
}
