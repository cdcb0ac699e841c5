import { type ReactNode, useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { useServices } from '@/core/services/ServicesProvider';
import { toPortion } from '@/domain/food/foodLogs';
import { summarizePortions } from '@/domain/food/labels';
import { MEAL_LABELS } from '@/domain/food/meals';
import { sumNutrients } from '@/domain/food/nutrients';
import { validateSavedMeal } from '@/domain/food/savedMeals';
import type { FoodLog, MealTarget } from '@/domain/food/types';
import { createDeletion } from '@/domain/records';
import { useLogFood } from '@/hooks/food/useLogFood';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToday } from '@/hooks/useToday';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { NutrientSummary } from './NutrientSummary';
import { SaveButton } from '../SaveButton';

interface Props {
  target: MealTarget;
  logs: FoodLog[];
  onClose: () => void;
}

/** One meal's totals, and the actions on all of its entries. */
export function MealSheet({ target: { date, meal }, logs, onClose }: Props): ReactNode {
  const { cryptography } = useServices();
  const saveRecords = useSaveRecords();
  const logFood = useLogFood();
  const today = useToday();
  const [name, setName] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const portions = logs.map(toPortion);
  const subtitle = summarizePortions(portions);

  async function saveMeal(mealName: string): Promise<void> {
    const { value: data, errors } = validateSavedMeal({ name: mealName, items: portions });
    setError(errors?.name ?? errors?.items);
    if (!data) return;
    const change = { type: 'savedMeal', id: cryptography.createUuid(), date: null, data } as const;
    if (await saveRecords([change], `${data.name} saved to your meals`)) onClose();
  }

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

  if (name !== null) {
    const footer = <SaveButton label="Save meal" onPress={() => saveMeal(name)} />;
    return (
      <Sheet title="Save as a meal" subtitle={subtitle} footer={footer} onClose={onClose}>
        <TextField
          autoFocus
          label="Meal name"
          placeholder={`My usual ${meal}`}
          maxLength={FIELD_LIMITS.SavedMeal.name.max}
          value={name}
          error={error}
          onChangeText={setName}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={MEAL_LABELS[meal]} subtitle={subtitle} onClose={onClose}>
      <NutrientSummary nutrients={sumNutrients(portions)} />
      <ListGroup>
        <ListRow icon="bookmark-outline" title="Save as a meal" onPress={() => setName('')} />
        {date !== today && (
          <ListRow icon="copy-outline" title="Copy to today" onPress={copyToToday} />
        )}
        <ListRow icon="trash-outline" tone="error" title={`Clear ${meal}`} onPress={clearMeal} />
      </ListGroup>
    </Sheet>
  );
}
