import { useServices } from '@/core/services/ServicesProvider';
import { createFoodLogChanges } from '@/domain/food/foodLogs';
import type { FoodPortion, LogMethod, MealTarget } from '@/domain/food/types';
import { formatCount } from '@/domain/numbers';

import { useSaveRecords } from '../useSaveRecords';

/** Adds the portions to the diary, with Undo. Resolves to whether they were saved. */
type LogFood = (
  portions: readonly FoodPortion[],
  target: MealTarget,
  method: LogMethod,
) => Promise<boolean>;

export function useLogFood(): LogFood {
  const { clock, cryptography } = useServices();
  const saveRecords = useSaveRecords();

  return (portions, { date, meal }, method) => {
    const context = { now: clock.now(), createId: () => cryptography.createUuid() };
    const subject =
      portions.length === 1 ? portions[0]!.name : formatCount(portions.length, 'food');
    return saveRecords(
      createFoodLogChanges(portions, { date, meal, method }, context),
      `${subject} added to ${meal}`,
    );
  };
}
