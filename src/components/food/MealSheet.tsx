import { type ReactNode, useState } from 'react';

import { toPortion } from '@/domain/food/foodLogs';
import { MEAL_LABELS } from '@/domain/food/meals';
import { sumNutrients } from '@/domain/food/nutrients';
import type { FoodLog, MealTarget } from '@/domain/food/types';
import { formatCount } from '@/domain/numbers';
import { createDeletion } from '@/domain/records';
import { useLogFood } from '@/hooks/food/useLogFood';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToday } from '@/hooks/useToday';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { NutrientSummary } from './NutrientSummary';
import { SaveMealSheet } from './SaveMealSheet';

interface Props {
  target: MealTarget;
  logs: FoodLog[];
  onClose: () => void;
}

/** One meal's totals, and the actions on all of its entries. */
export function MealSheet({ target: { date, meal }, logs, onClose }: Props): ReactNode {
  const saveRecords = useSaveRecords();
  const logFood = useLogFood();
  const today = useToday();
  const [isNaming, setIsNaming] = useState(false);
  const portions = logs.map(toPortion);

  function copyToToday(): void {
    onClose();
    void logFood(
      logs.map((log) => log.data),
      { date: today, meal },
      'search',
    );
  }

  function clearMeal(): void {
    onClose();
    void saveRecords(logs.map(createDeletion), `${MEAL_LABELS[meal]} cleared`);
  }

  if (isNaming) return <SaveMealSheet meal={meal} portions={portions} onClose={onClose} />;
  return (
    <Sheet
      title={MEAL_LABELS[meal]}
      subtitle={formatCount(portions.length, 'food')}
      onClose={onClose}
    >
      <NutrientSummary nutrients={sumNutrients(portions)} />
      <ListGroup>
        <ListRow icon="bookmark-outline" title="Save as a meal" onPress={() => setIsNaming(true)} />
        {date !== today && (
          <ListRow isAction icon="copy-outline" title="Copy to today" onPress={copyToToday} />
        )}
        <ListRow
          isAction
          icon="trash-outline"
          tone="error"
          title={`Clear ${meal}`}
          onPress={clearMeal}
        />
      </ListGroup>
    </Sheet>
  );
}
