import { type ReactNode, useState } from 'react';

import { EditorSkeleton } from '@/components/EditorScreen';
import { FoodPicker } from '@/components/food/FoodPicker';
import { LibraryEditor } from '@/components/food/LibraryEditor';
import { RecipeFields } from '@/components/food/RecipeFields';
import type { ScreenProps } from '@/core/routes';
import { createRecipeForm, validateRecipe } from '@/domain/food/recipes';
import type { FoodPortion } from '@/domain/food/types';
import type { RecordData } from '@/domain/records';
import { useForm } from '@/hooks/food/useForm';
import { type LibraryRecord, useLibraryRecord } from '@/hooks/food/useLibraryRecord';

function RecipeEditor({ record }: { record: LibraryRecord<RecordData<'food'>> }): ReactNode {
  const form = useForm(createRecipeForm(record.data), validateRecipe);
  const [isPicking, setIsPicking] = useState(false);

  function addIngredients(portions: FoodPortion[]): void {
    form.setField('ingredients', [...form.values.ingredients, ...portions]);
    setIsPicking(false);
  }

  if (isPicking) return <FoodPicker title="Add an ingredient" onFinish={addIngredients} />;
  return (
    <LibraryEditor noun="recipe" record={record} form={form}>
      <RecipeFields form={form} onAddIngredient={() => setIsPicking(true)} />
    </LibraryEditor>
  );
}

export function RecipeScreen({ route }: ScreenProps<'Recipe'>): ReactNode {
  const record = useLibraryRecord('food', route.params.foodId);
  return record ? <RecipeEditor record={record} /> : <EditorSkeleton />;
}
