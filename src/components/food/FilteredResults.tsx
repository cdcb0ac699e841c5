import type { ReactNode } from 'react';

import type { FoodLibrary } from '@/domain/food/library';
import { filterByName } from '@/domain/food/matching';
import type { FoodChoice, FoodPortion } from '@/domain/food/types';
import { useRecords } from '@/hooks/useRecords';

import { EmptyState } from '../EmptyState';
import { ChoiceSection } from './ChoiceSection';
import { LIBRARY_EMPTY_STATES } from './libraryEmptyStates';
import { SavedMealSection } from './SavedMealSection';
import { SearchResults } from './SearchResults';

export const SEARCH_FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'foods', label: 'My foods' },
  { value: 'meals', label: 'Meals' },
] as const;

export type SearchFilter = (typeof SEARCH_FILTERS)[number]['value'];

const MAX_CUSTOM_FOOD_COUNT = 50;

interface Props {
  filter: SearchFilter;
  library: FoodLibrary;
  query: string;
  onSelect: (choice: FoodChoice) => void;
  onAdd: (portions: FoodPortion[]) => void;
}

/** The foods and saved meals that match `query` under `filter`. */
export function FilteredResults({ filter, library, query, onSelect, onAdd }: Props): ReactNode {
  const meals = filterByName(useRecords('savedMeal') ?? [], query, (meal) => meal.data.name);
  const handlers = { onSelect, onAdd: (portion: FoodPortion) => onAdd([portion]) };

  if (filter === 'all') {
    return (
      <>
        {query !== '' && <SavedMealSection meals={meals} onAdd={onAdd} />}
        <SearchResults library={library} query={query} {...handlers} />
      </>
    );
  }
  if (filter === 'meals' && meals.length > 0) {
    return <SavedMealSection meals={meals} onAdd={onAdd} />;
  }
  const choices = filterByName(library.custom, query, (choice) => choice.food.name);
  if (filter === 'foods' && choices.length > 0) {
    const visibleChoices = choices.slice(0, MAX_CUSTOM_FOOD_COUNT);
    return <ChoiceSection title="Your foods and recipes" choices={visibleChoices} {...handlers} />;
  }
  const emptyState = LIBRARY_EMPTY_STATES[filter];
  return (
    <EmptyState {...emptyState} title={query ? `No match in your ${filter}` : emptyState.title} />
  );
}
