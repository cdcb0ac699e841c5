import { useServices } from '@/core/services/ServicesProvider';
import { createFoodLogChanges } from '@/domain/food/foodLogs';
import { describePortions } from '@/domain/food/labels';
import type { FoodPortion, LogMethod, MealTarget } from '@/domain/food/types';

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
    return saveRecords(
      createFoodLogChanges(portions, { date, meal, method }, context),
      `${describePortions(portions)} added to ${meal}`,
    );
  };
}
