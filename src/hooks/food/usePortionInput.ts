import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import {
  createPortion,
  getQuantity,
  hasEnergy,
  replaceEnergy,
  validateAmount,
} from '@/domain/food/portions';
import type { Amount, FoodChoice, FoodPortion, ServingUnit } from '@/domain/food/types';
import { validateNumber, type Validation } from '@/domain/numbers';

interface PortionInput {
  quantityText: string;
  unit: ServingUnit | undefined;
  amount: Validation<Amount>;
  /** The typed kcal per 100 g, for a food that states none. */
  energyText: string;
  energyError: string | undefined;
  /** Undefined while the input is invalid. */
  portion: FoodPortion | undefined;
  isDirty: boolean;
  setQuantityText: (text: string) => void;
  setEnergyText: (text: string) => void;
  selectUnit: (unit: ServingUnit | undefined) => void;
}

export function usePortionInput({ food, amount: initialAmount }: FoodChoice): PortionInput {
  const initialText = String(getQuantity(initialAmount));
  const [quantityText, setQuantityText] = useState(initialText);
  const [unit, setUnit] = useState(initialAmount.unit);
  const [energyText, setEnergyText] = useState('');

  // The displayed quantity is rounded, so an untouched one must not change the weight.
  const isUntouched = quantityText === initialText && isEqual(unit, initialAmount.unit);
  const amount = isUntouched ? { value: initialAmount } : validateAmount(quantityText, unit);
  const energy = validateNumber(energyText, FIELD_LIMITS.Per100g.kcal, { unit: 'kcal' });
  const completeFood = hasEnergy(food) ? food : replaceEnergy(food, energy.value ?? null);

  /** Switching to grams keeps the weight; switching to a serving starts from one. */
  function selectUnit(newUnit: ServingUnit | undefined): void {
    if (isEqual(newUnit, unit)) return;
    setUnit(newUnit);
    setQuantityText(newUnit ? '1' : String(amount.value?.grams ?? 100));
  }

  return {
    quantityText,
    unit,
    amount,
    energyText,
    energyError: energy.error,
    portion:
      amount.value && hasEnergy(completeFood)
        ? createPortion(completeFood, amount.value)
        : undefined,
    isDirty: !isUntouched || energyText !== '',
    setQuantityText,
    setEnergyText,
    selectUnit,
  };
}
