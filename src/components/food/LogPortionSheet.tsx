import { type ReactNode, useState } from 'react';

import type { FoodChoice, FoodPortion, LogMethod, MealTarget } from '@/domain/food/types';
import { useLogFood } from '@/hooks/food/useLogFood';

import { MealControl } from './MealControl';
import { PortionSheet } from './PortionSheet';

interface Props {
  choice: FoodChoice;
  target: MealTarget;
  method: LogMethod;
  onLogged: () => void;
  onClose: () => void;
}

/** The portion sheet that adds a food to the diary. */
export function LogPortionSheet({ choice, target, method, onLogged, onClose }: Props): ReactNode {
  const logFood = useLogFood();
  const [meal, setMeal] = useState(target.meal);

  async function logPortion(portion: FoodPortion): Promise<void> {
    if (await logFood([portion], { date: target.date, meal }, method)) onLogged();
  }

  return (
    <PortionSheet
      choice={choice}
      submitLabel={`Add to ${meal}`}
      onSubmit={logPortion}
      onClose={onClose}
    >
      <MealControl value={meal} onChange={setMeal} />
    </PortionSheet>
  );
}
