import { type ReactNode, useState } from 'react';

import { EditorScreen, EditorSkeleton } from '@/components/EditorScreen';
import { FoodPicker } from '@/components/food/FoodPicker';
import { RecipeFields } from '@/components/food/RecipeFields';
import type { ScreenProps } from '@/core/routes';
import { createRecipeForm, validateRecipe } from '@/domain/food/recipes';
import type { FoodPortion } from '@/domain/food/types';
import { useForm } from '@/hooks/food/useForm';
import { type LibraryRecord, useLibraryRecord } from '@/hooks/food/useLibraryRecord';

function RecipeEditor({ record }: { record: LibraryRecord<'food'> }): ReactNode {
  const form = useForm(createRecipeForm(record.data), validateRecipe);
  const [isPicking, setIsPicking] = useState(false);

  function addIngredients(portions: FoodPortion[]): void {
    form.setField('ingredients', [...form.values.ingredients, ...portions]);
    setIsPicking(false);
  }

  async function saveRecipe(): Promise<boolean> {
    const data = form.submit();
    return data !== undefined && record.save(data);
  }

  if (isPicking) return <FoodPicker title="Add an ingredient" onFinish={addIngredients} />;
  return (
    <EditorScreen
      title={record.data ? 'Edit recipe' : 'New recipe'}
      saveLabel="Save recipe"
      isDirty={form.isDirty}
      onSave={saveRecipe}
      onDelete={record.remove}
    >
      <RecipeFields form={form} onAddIngredient={() => setIsPicking(true)} />
    </EditorScreen>
  );
}

export function RecipeScreen({ route }: ScreenProps<'Recipe'>): ReactNode {
  const record = useLibraryRecord('food', route.params.foodId);
  return record ? <RecipeEditor record={record} /> : <EditorSkeleton />;
}
