import { type ReactNode, useState } from 'react';

import { EditorSkeleton } from '@/components/EditorScreen';
import { FoodPicker } from '@/components/food/FoodPicker';
import { LibraryEditor } from '@/components/food/LibraryEditor';
import { NutrientSummary } from '@/components/food/NutrientSummary';
import { PortionList } from '@/components/food/PortionList';
import { TextField } from '@/components/TextField';
import { FIELD_LIMITS } from '@/constants/generated/limits';
import type { ScreenProps } from '@/core/routes';
import { sumNutrients } from '@/domain/food/nutrients';
import { validateSavedMeal } from '@/domain/food/savedMeals';
import type { FoodPortion } from '@/domain/food/types';
import type { RecordData } from '@/domain/records';
import { useForm } from '@/hooks/food/useForm';
import { type LibraryRecord, useLibraryRecord } from '@/hooks/food/useLibraryRecord';

function SavedMealEditor({
  record,
}: {
  record: LibraryRecord<RecordData<'savedMeal'>>;
}): ReactNode {
  const form = useForm(record.data ?? { name: '', items: [] }, validateSavedMeal);
  const [isPicking, setIsPicking] = useState(false);
  const { name, items } = form.values;

  function addItems(portions: FoodPortion[]): void {
    form.setField('items', [...items, ...portions]);
    setIsPicking(false);
  }

  if (isPicking) return <FoodPicker title="Add a food" onFinish={addItems} />;
  return (
    <LibraryEditor noun="meal" record={record} form={form}>
      <TextField
        label="Meal name"
        placeholder="My usual lunch"
        maxLength={FIELD_LIMITS.SavedMeal.name.max}
        value={name}
        error={form.errors.name}
        onChangeText={(text) => form.setField('name', text)}
      />
      <PortionList
        title="Foods"
        addLabel="Add a food"
        portions={items}
        error={form.errors.items}
        onChange={(portions) => form.setField('items', portions)}
        onAdd={() => setIsPicking(true)}
      />
      <NutrientSummary nutrients={items.length > 0 ? sumNutrients(items) : undefined} />
    </LibraryEditor>
  );
}

export function SavedMealScreen({ route }: ScreenProps<'SavedMeal'>): ReactNode {
  const record = useLibraryRecord('savedMeal', route.params.mealId);
  return record ? <SavedMealEditor record={record} /> : <EditorSkeleton />;
}
