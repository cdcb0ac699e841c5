import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { CustomFoodFields } from '@/components/food/CustomFoodFields';
import { EditorScreen, EditorSkeleton } from '@/components/EditorScreen';
import { LogPortionSheet } from '@/components/food/LogPortionSheet';
import type { ScreenProps } from '@/core/routes';
import { createCustomFoodForm, validateCustomFood } from '@/domain/food/customFoods';
import { toFood } from '@/domain/food/library';
import { getTypicalAmount } from '@/domain/food/portions';
import type { Food } from '@/domain/food/types';
import { useForm } from '@/hooks/food/useForm';
import { type LibraryRecord, useLibraryRecord } from '@/hooks/food/useLibraryRecord';

type Props = ScreenProps<'CustomFood'>;

function CustomFoodEditor(props: Props & { record: LibraryRecord<'food'> }): ReactNode {
  const { navigation, route, record } = props;
  const { name, barcode, target } = route.params;
  const form = useForm(createCustomFoodForm(record.data ?? { name, barcode }), validateCustomFood);
  const [savedFood, setSavedFood] = useState<Food | null>(null);

  async function saveFood(): Promise<boolean> {
    const data = form.submit();
    if (!data || !(await record.save(data))) return false;
    setSavedFood(toFood({ id: record.id, data }));
    return target === undefined;
  }

  return (
    <EditorScreen
      title={record.data ? 'Edit food' : 'New food'}
      saveLabel="Save food"
      isDirty={form.isDirty && !savedFood}
      onSave={saveFood}
      onDelete={record.remove}
    >
      {barcode && (
        <Banner
          icon="barcode-outline"
          tone="primary"
          text="Ritu doesn’t know this barcode yet. Copy the label once and the next scan finds it."
        />
      )}
      <CustomFoodFields form={form} />
      {savedFood && target && (
        <LogPortionSheet
          choice={{ food: savedFood, amount: getTypicalAmount(savedFood) }}
          target={target}
          method={barcode ? 'barcode' : 'search'}
          onLogged={() => navigation.goBack()}
          onClose={() => navigation.goBack()}
        />
      )}
    </EditorScreen>
  );
}

export function CustomFoodScreen(props: Props): ReactNode {
  const record = useLibraryRecord('food', props.route.params.foodId);
  return record ? <CustomFoodEditor {...props} record={record} /> : <EditorSkeleton />;
}
