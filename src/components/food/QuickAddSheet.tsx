import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { QUICK_ADD_NAME } from '@/domain/food/foodLogs';
import { shortenName } from '@/domain/food/labels';
import { createQuickAddForm, validateQuickAdd } from '@/domain/food/quickAdd';
import type { FoodPortion } from '@/domain/food/types';
import { useForm } from '@/hooks/food/useForm';

import { Row } from '../Layout';
import { NumberField } from '../NumberField';
import { SaveButton } from '../SaveButton';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import type { PortionFormProps } from './PortionSheet';

interface Props extends PortionFormProps {
  /** The weightless portion to edit; a new one is created without it. */
  portion?: FoodPortion;
}

/** Takes calories without a food. */
export function QuickAddSheet(props: Props): ReactNode {
  const { portion, submitLabel, secondaryAction, children, isDirty, onSubmit, onClose } = props;
  const form = useForm(createQuickAddForm(portion), (values) => validateQuickAdd(values, portion));

  async function submitPortion(): Promise<void> {
    const newPortion = form.submit();
    if (newPortion) await onSubmit(newPortion);
  }

  const footer = (
    <Row gap="sm">
      {secondaryAction}
      <SaveButton fill label={submitLabel} onPress={submitPortion} />
    </Row>
  );
  return (
    <Sheet
      title={shortenName(portion?.name ?? QUICK_ADD_NAME)}
      subtitle={portion ? undefined : 'For when you only know the calories'}
      footer={footer}
      isDirty={isDirty || form.isDirty}
      onClose={onClose}
    >
      <NumberField
        autoFocus={!portion}
        label="Calories"
        suffix="kcal"
        value={form.values.kcal}
        error={form.errors.kcal}
        onChangeText={(text) => form.setField('kcal', text)}
      />
      <TextField
        label="Name (optional)"
        placeholder="Office lunch"
        maxLength={FIELD_LIMITS.FoodLog.name.max}
        value={form.values.name}
        onChangeText={(text) => form.setField('name', text)}
      />
      {children}
    </Sheet>
  );
}
