import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { describeFood, formatGrams, shortenName } from '@/domain/food/labels';
import { GRAM_LIMITS, hasEnergy } from '@/domain/food/portions';
import type { FoodChoice, FoodPortion, ServingUnit } from '@/domain/food/types';
import { usePortionInput } from '@/hooks/food/usePortionInput';
import { useServingUnits } from '@/hooks/food/useServingUnits';

import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { FieldError } from '../FieldError';
import { Row } from '../Layout';
import { NumberField } from '../NumberField';
import { SaveButton } from '../SaveButton';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { Attribution } from './Attribution';
import { NutrientSummary } from './NutrientSummary';
import { ServingSizeSheet } from './ServingSizeSheet';

const SERVING_STEP = 0.5;
const GRAM_STEP = 10;

export interface PortionFormProps {
  submitLabel: string;
  /** A button beside the primary one. */
  secondaryAction?: ReactNode;
  /** Further fields, below the sheet's own. */
  children?: ReactNode;
  /** The fields in `children` hold unsaved changes. */
  isDirty?: boolean;
  onSubmit: (portion: FoodPortion) => Promise<void> | void;
  onClose: () => void;
}

/** Takes a quantity and a unit of one food, and shows its nutrients as they change. */
export function PortionSheet(props: PortionFormProps & { choice: FoodChoice }): ReactNode {
  const { choice, submitLabel, secondaryAction, children, isDirty, onSubmit, onClose } = props;
  const { food } = choice;
  const input = usePortionInput(choice);
  const { units, saveUnit } = useServingUnits(food);
  const [isAddingUnit, setIsAddingUnit] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { unit, amount, portion } = input;

  async function addUnit(newUnit: ServingUnit): Promise<void> {
    if (!(await saveUnit(newUnit))) return;
    input.selectUnit(newUnit);
    setIsAddingUnit(false);
  }

  async function submitPortion(): Promise<void> {
    setIsSubmitted(true);
    if (portion) await onSubmit(portion);
  }

  if (isAddingUnit) {
    return (
      <ServingSizeSheet
        foodName={shortenName(food.name)}
        initialGrams={amount.value?.grams}
        onSave={addUnit}
        onClose={() => setIsAddingUnit(false)}
      />
    );
  }

  const footer = (
    <Row gap="sm">
      {secondaryAction}
      <SaveButton fill label={submitLabel} onPress={submitPortion} />
    </Row>
  );
  return (
    <Sheet
      title={shortenName(food.name)}
      subtitle={describeFood(food)}
      footer={footer}
      isDirty={isDirty || input.isDirty}
      onClose={onClose}
    >
      {!hasEnergy(food) && (
        <NumberField
          label="Calories per 100 g"
          suffix="kcal"
          hint="Ritu doesn’t know these yet. Copy them from the pack."
          value={input.energyText}
          error={isSubmitted ? input.energyError : undefined}
          onChangeText={input.setEnergyText}
        />
      )}
      <Stepper
        label="Quantity"
        caption={unit ? formatGrams(amount.value?.grams ?? 0) : 'grams'}
        value={input.quantityText}
        step={unit ? SERVING_STEP : GRAM_STEP}
        limits={unit ? { min: SERVING_STEP, max: GRAM_LIMITS.max / unit.grams } : GRAM_LIMITS}
        onChange={input.setQuantityText}
      />
      <FieldError message={isSubmitted || input.quantityText !== '' ? amount.error : undefined} />
      <ChipGroup>
        {units.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={upperFirst(option.label)}
            isSelected={option.label === unit?.label}
            onPress={() => input.selectUnit(option)}
          />
        ))}
        <Chip
          role="radio"
          label="Grams"
          isSelected={!unit}
          onPress={() => input.selectUnit(undefined)}
        />
        {food.id && <Chip icon="add" label="My serving" onPress={() => setIsAddingUnit(true)} />}
      </ChipGroup>
      <NutrientSummary nutrients={portion} />
      {children}
      <Attribution foods={[food]} />
    </Sheet>
  );
}
