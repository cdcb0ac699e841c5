import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { EditorSkeleton } from '@/components/EditorScreen';
import { CustomFoodFields } from '@/components/food/CustomFoodFields';
import { LibraryEditor } from '@/components/food/LibraryEditor';
import { LogPortionSheet } from '@/components/food/LogPortionSheet';
import type { ScreenProps } from '@/core/routes';
import { createCustomFoodForm, validateCustomFood } from '@/domain/food/customFoods';
import { toFood } from '@/domain/food/library';
import { getTypicalAmount } from '@/domain/food/portions';
import type { Food } from '@/domain/food/types';
import type { RecordData } from '@/domain/records';
import { useForm } from '@/hooks/food/useForm';
import { type LibraryRecord, useLibraryRecord } from '@/hooks/food/useLibraryRecord';

type Props = ScreenProps<'CustomFood'>;

interface EditorProps extends Props {
  record: LibraryRecord<RecordData<'food'>>;
}

function CustomFoodEditor({ navigation, route, record }: EditorProps): ReactNode {
  const { name, barcode, target } = route.params;
  const form = useForm(createCustomFoodForm(record.data ?? { name, barcode }), validateCustomFood);
  const [savedFood, setSavedFood] = useState<Food | null>(null);
  const openPortion = (data: RecordData<'food'>): void =>
    setSavedFood(toFood({ id: record.id, data }));

  return (
    <LibraryEditor
      noun="food"
      record={record}
      form={{ ...form, isDirty: form.isDirty && !savedFood }}
      onSaved={target && openPortion}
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
    </LibraryEditor>
  );
}

export function CustomFoodScreen(props: Props): ReactNode {
  const record = useLibraryRecord('food', props.route.params.foodId);
  return record ? <CustomFoodEditor {...props} record={record} /> : <EditorSkeleton />;
}
