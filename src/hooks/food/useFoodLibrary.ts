import { getTrailingRange } from '@/domain/dates';
import { createFoodLibrary, type FoodLibrary, HISTORY_DAY_COUNT } from '@/domain/food/library';
import type { Meal } from '@/domain/food/types';

import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

/** Her recent and custom foods, or undefined while they load. Foods eaten at `meal` rank higher. */
export function useFoodLibrary(meal?: Meal): FoodLibrary | undefined {
  const today = useToday();
  const logs = useRecords('foodLog', getTrailingRange(today, HISTORY_DAY_COUNT));
  const customFoods = useRecords('food');
  return logs && customFoods && createFoodLibrary(logs, customFoods, today, meal);
}
