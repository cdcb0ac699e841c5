import { round } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { validateNumber, type Validation } from '../numbers';
import type { RecordData } from '../records';
import { validateBarcode } from './barcodes';
import { type FieldErrors, type FormResult, hasErrors, validateOptionalNumber } from './forms';
import { scaleNutrients } from './nutrients';
import { GRAM_LIMITS } from './portions';

type CustomFood = RecordData<'food'>;

export type NutrientField = keyof CustomFood['per100g'];

export const NUTRIENT_UNITS: Record<NutrientField, string> = {
  kcal: 'kcal',
  protein: 'g',
  carb: 'g',
  fat: 'g',
  fibre: 'g',
  ironMg: 'mg',
  calciumMg: 'mg',
};

const NUTRIENT_FIELDS = Object.keys(NUTRIENT_UNITS) as NutrientField[];

const PER_100G_LIMITS = { ...FIELD_LIMITS.Per100g, fibre: { min: 0, max: 100 } };

/** Labels round each macro, so their sum can slightly exceed the weight. */
const MAX_MACRO_GRAMS_PER_100G = 105;

export type CustomFoodField = NutrientField | 'name' | 'barcode' | 'servingLabel' | 'servingGrams';

/** The text of each field. `basis` is the amount to which the nutrients refer. */
export type CustomFoodForm = Record<CustomFoodField, string> & { basis: 'per100g' | 'perServing' };

export function createCustomFoodForm(food: Partial<CustomFood>): CustomFoodForm {
  const serving = food.servingUnits?.[0];
  const nutrientTexts = NUTRIENT_FIELDS.map((field) => {
    const value = food.per100g?.[field];
    // parseDecimal reads no exponent, and two decimals are more than any label gives.
    return [field, value == null ? '' : String(round(value, 2))];
  });
  return {
    ...(Object.fromEntries(nutrientTexts) as Record<NutrientField, string>),
    name: food.name ?? '',
    barcode: food.barcode ?? '',
    servingLabel: serving?.label ?? '',
    servingGrams: String(serving?.grams ?? ''),
    basis: 'per100g',
  };
}

function validateServingGrams(form: CustomFoodForm): Validation<number | null> {
  const isRequired = form.basis === 'perServing' || form.servingLabel.trim() !== '';
  return isRequired
    ? validateNumber(form.servingGrams, GRAM_LIMITS, { unit: 'g' })
    : validateOptionalNumber(form.servingGrams, GRAM_LIMITS, 'g');
}

/** Converts nutrients that were typed for `basisGrams` of the food. */
function validatePer100g(
  form: CustomFoodForm,
  basisGrams: number,
): FormResult<CustomFood['per100g'], NutrientField> {
  const errors: FieldErrors<NutrientField> = {};
  const values: Partial<Record<NutrientField, number>> = {};
  for (const field of NUTRIENT_FIELDS) {
    if (field !== 'kcal' && form[field].trim() === '') continue;
    const limits = { min: 0, max: (PER_100G_LIMITS[field].max * basisGrams) / 100 };
    const { value, error } = validateNumber(form[field], limits, { unit: NUTRIENT_UNITS[field] });
    values[field] = value;
    errors[field] = error;
  }
  if (hasErrors(errors)) return { errors };

  const value = scaleNutrients(
    { kcal: 0, protein: 0, carb: 0, fat: 0, ...values },
    100 / basisGrams,
  );
  if (value.protein + value.carb + value.fat <= MAX_MACRO_GRAMS_PER_100G) return { value };
  return { errors: { fat: 'Protein, carbs and fat add up to more than the food weighs.' } };
}

export function validateCustomFood(form: CustomFoodForm): FormResult<CustomFood, CustomFoodField> {
  const name = form.name.trim();
  const barcode = form.barcode.trim() === '' ? undefined : validateBarcode(form.barcode);
  const servingGrams = validateServingGrams(form);
  const basisGrams = form.basis === 'perServing' ? servingGrams.value : 100;
  const per100g = basisGrams ? validatePer100g(form, basisGrams) : undefined;
  const errors = {
    ...per100g?.errors,
    name: name ? undefined : 'Give this food a name.',
    barcode: barcode?.error,
    servingGrams: servingGrams.error,
  };
  if (hasErrors(errors) || !per100g?.value) return { errors };

  const label = form.servingLabel.trim() || 'serving';
  return {
    value: {
      name,
      region: 'international',
      barcode: barcode?.value ?? null,
      per100g: per100g.value,
      servingUnits: servingGrams.value ? [{ label, grams: servingGrams.value }] : [],
    },
  };
}
