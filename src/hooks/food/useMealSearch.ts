import { useState } from 'react';

import type { FoodLibrary } from '@/domain/food/library';
import type { FoodPortion, MealTarget } from '@/domain/food/types';

import { useFoodLibrary } from './useFoodLibrary';
import { useLogFood } from './useLogFood';

interface MealSearch {
  text: string;
  /** Undefined while it loads. */
  library: FoodLibrary | undefined;
  setText: (text: string) => void;
  addPortions: (portions: FoodPortion[]) => void;
}

/**
 * The search for foods to add to `target`. Logging a food changes its rank, so `library` is frozen
 * from an addition until the next `setText`; otherwise rows would move between two taps.
 */
export function useMealSearch(target: MealTarget): MealSearch {
  const currentLibrary = useFoodLibrary(target.meal);
  const logFood = useLogFood();
  const [text, setText] = useState('');
  const [frozenLibrary, setFrozenLibrary] = useState<FoodLibrary>();
  const library = frozenLibrary ?? currentLibrary;

  return {
    text,
    library,
    setText(newText) {
      setText(newText);
      setFrozenLibrary(undefined);
    },
    addPortions(portions) {
      setFrozenLibrary(library);
      void logFood(portions, target, 'search');
    },
  };
}
