import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { useServices } from '@/core/services/ServicesProvider';
import { summarizePortions } from '@/domain/food/labels';
import { validateSavedMeal } from '@/domain/food/savedMeals';
import type { FoodPortion, Meal } from '@/domain/food/types';
import { useForm } from '@/hooks/food/useForm';
import { useSaveRecords } from '@/hooks/useSaveRecords';

import { SaveButton } from '../SaveButton';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface Props {
  meal: Meal;
  portions: FoodPortion[];
  onClose: () => void;
}

/** Names `portions` and keeps them as a saved meal. */
export function SaveMealSheet({ meal, portions, onClose }: Props): ReactNode {
  const { cryptography } = useServices();
  const saveRecords = useSaveRecords();
  const form = useForm({ name: '', items: portions }, validateSavedMeal);

  async function saveMeal(): Promise<void> {
    const data = form.submit();
    if (!data) return;
    const change = { type: 'savedMeal', id: cryptography.createUuid(), date: null, data } as const;
    if (await saveRecords([change], `${data.name} saved to your meals`)) onClose();
  }

  return (
    <Sheet
      title="Save as a meal"
      subtitle={summarizePortions(portions)}
      footer={<SaveButton label="Save meal" onPress={saveMeal} />}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Meal name"
        placeholder={`My usual ${meal}`}
        maxLength={FIELD_LIMITS.SavedMeal.name.max}
        value={form.values.name}
        error={form.errors.name ?? form.errors.items}
        onChangeText={(text) => form.setField('name', text)}
      />
    </Sheet>
  );
}
