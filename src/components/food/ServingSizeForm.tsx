import { type ReactNode, useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { GRAM_LIMITS } from '@/domain/food/portions';
import type { ServingUnit } from '@/domain/food/types';
import { validateNumber } from '@/domain/numbers';

import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { NumberField } from '../NumberField';
import { TextField } from '../TextField';
import { SaveButton } from '../SaveButton';

interface Props {
  initialGrams: number | undefined;
  onSave: (unit: ServingUnit) => Promise<void>;
  onCancel: () => void;
}

/** Names a weight of a food, such as her own bowl. */
export function ServingSizeForm({ initialGrams, onSave, onCancel }: Props): ReactNode {
  const [labelText, setLabelText] = useState('');
  const [gramsText, setGramsText] = useState(String(initialGrams ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const label = labelText.trim();
  const grams = validateNumber(gramsText, GRAM_LIMITS, { unit: 'g' });

  async function saveUnit(): Promise<void> {
    setIsSubmitted(true);
    if (label && grams.value) await onSave({ label, grams: grams.value });
  }

  return (
    <Column gap="md">
      <TextField
        autoFocus
        label="Serving name"
        placeholder="My katori"
        maxLength={FIELD_LIMITS.ServingUnit.label.max}
        value={labelText}
        error={isSubmitted && !label ? 'Give this serving a name.' : undefined}
        onChangeText={setLabelText}
      />
      <NumberField
        label="Serving weight"
        suffix="g"
        hint="Weigh it once and Ritu offers it whenever you log this food."
        value={gramsText}
        error={isSubmitted ? grams.error : undefined}
        onChangeText={setGramsText}
      />
      <Row gap="sm">
        <Button fill variant="secondary" label="Cancel" onPress={onCancel} />
        <SaveButton fill label="Save serving" onPress={saveUnit} />
      </Row>
    </Column>
  );
}
