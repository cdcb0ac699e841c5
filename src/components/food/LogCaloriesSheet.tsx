import { type ReactNode, useState } from 'react';

import type { FoodPortion, MealTarget } from '@/domain/food/types';
import { useLogFood } from '@/hooks/food/useLogFood';

import { MealControl } from './MealControl';
import { QuickAddSheet } from './QuickAddSheet';

interface Props {
  target: MealTarget;
  onClose: () => void;
}

/** The Quick add sheet that adds calories to the diary. */
export function LogCaloriesSheet({ target, onClose }: Props): ReactNode {
  const logFood = useLogFood();
  const [meal, setMeal] = useState(target.meal);

  async function logPortion(portion: FoodPortion): Promise<void> {
    if (await logFood([portion], { date: target.date, meal }, 'quick')) onClose();
  }

  return (
    <QuickAddSheet submitLabel={`Add to ${meal}`} onSubmit={logPortion} onClose={onClose}>
      <MealControl value={meal} onChange={setMeal} />
    </QuickAddSheet>
  );
}
