import { round, uniqBy } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { formatNumber, parseDecimal, validateNumber, type Validation } from '../numbers';
import { scaleNutrients } from './nutrients';
import type { Amount, Food, FoodChoice, FoodPortion, ServingUnit } from './types';

export const GRAM_LIMITS = FIELD_LIMITS.FoodPortion.grams;

export function hasEnergy(food: Food): boolean {
  return food.per100g.kcal !== null;
}

export function replaceEnergy(food: Food, kcalPer100g: number | null): Food {
  return { ...food, per100g: { ...food.per100g, kcal: kcalPer100g } };
}

/** Computes the nutrients of `amount` of `food`. Throws if the food has no energy value. */
export function createPortion(food: Food, { grams, unit }: Amount): FoodPortion {
  const { kcal } = food.per100g;
  if (kcal === null) throw new Error('food.per100g.kcal must not be null');
  return {
    foodId: food.id,
    name: food.name,
    grams,
    ...scaleNutrients({ ...food.per100g, kcal }, grams / 100),
    ...(unit && { unit }),
    ...(food.source && { source: food.source }),
  };
}

/** The food as it was when `portion` was logged, or null if the portion has no weight. */
export function restoreChoice(portion: FoodPortion): FoodChoice | null {
  const { foodId, name, grams, unit, source } = portion;
  if (grams === null) return null;
  const per100g = scaleNutrients(portion, 100 / grams);
  return {
    food: { id: foodId, name, per100g, servingUnits: unit ? [unit] : [], source },
    amount: { grams, unit },
  };
}

/** One typical serving, or 100 g of a food that has no serving of a loggable weight. */
export function getTypicalAmount(food: Food): Amount {
  const unit = food.servingUnits.find(({ grams }) => grams >= GRAM_LIMITS.min);
  return unit ? { grams: unit.grams, unit } : { grams: 100 };
}

/** Expresses `grams` in the first serving unit of which it is a multiple of a half. */
export function toAmount(food: Food, grams: number): Amount {
  const unit = food.servingUnits.find((candidate) =>
    Number.isInteger(round((2 * grams) / candidate.grams, 1)),
  );
  return unit && grams >= unit.grams / 2 ? { grams, unit } : { grams };
}

/** The number of units, or of grams without a unit. */
export function getQuantity({ grams, unit }: Amount): number {
  return round(grams / (unit?.grams ?? 1), 2);
}

export function validateAmount(quantityText: string, unit?: ServingUnit): Validation<Amount> {
  if (!unit) {
    const { value, error } = validateNumber(quantityText, GRAM_LIMITS, { unit: 'g' });
    return error === undefined ? { value: { grams: value } } : { error };
  }
  const grams = round((parseDecimal(quantityText) ?? 0) * unit.grams, 2);
  if (grams >= GRAM_LIMITS.min && grams <= GRAM_LIMITS.max) return { value: { grams, unit } };
  return {
    error: `Enter an amount that weighs ${GRAM_LIMITS.min} to ${formatNumber(GRAM_LIMITS.max)} g.`,
  };
}

/** The same number of servings at the weight that a serving of `food` has now. */
export function updateServingWeight(amount: Amount, food: Food): Amount {
  const unit = food.servingUnits.find(({ label }) => label === amount.unit?.label);
  if (!unit || unit.grams === amount.unit?.grams) return amount;
  return validateAmount(String(getQuantity(amount)), unit).value ?? getTypicalAmount(food);
}

/** Concatenates the lists; of units with the same label, the first is kept. */
export function mergeUnits(...unitLists: (readonly ServingUnit[])[]): ServingUnit[] {
  return uniqBy(unitLists.flat(), (unit) => unit.label.toLowerCase());
}
