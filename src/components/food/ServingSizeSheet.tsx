import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { validateServingSize } from '@/domain/food/servingSizes';
import type { ServingUnit } from '@/domain/food/types';
import { useForm } from '@/hooks/food/useForm';

import { NumberField } from '../NumberField';
import { SaveButton } from '../SaveButton';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface Props {
  foodName: string;
  initialGrams: number | undefined;
  onSave: (unit: ServingUnit) => Promise<void>;
  onClose: () => void;
}

/** Names a weight of a food, such as her own bowl. */
export function ServingSizeSheet({ foodName, initialGrams, onSave, onClose }: Props): ReactNode {
  const form = useForm({ label: '', grams: String(initialGrams ?? '') }, validateServingSize);

  async function saveUnit(): Promise<void> {
    const unit = form.submit();
    if (unit) await onSave(unit);
  }

  return (
    <Sheet
      title="Your serving size"
      subtitle={foodName}
      footer={<SaveButton label="Save serving" onPress={saveUnit} />}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Serving name"
        placeholder="My katori"
        maxLength={FIELD_LIMITS.ServingUnit.label.max}
        value={form.values.label}
        error={form.errors.label}
        onChangeText={(text) => form.setField('label', text)}
      />
      <NumberField
        label="Serving weight"
        suffix="g"
        hint="Weigh it once and Ritu offers it whenever you log this food."
        value={form.values.grams}
        error={form.errors.grams}
        onChangeText={(text) => form.setField('grams', text)}
      />
    </Sheet>
  );
}
