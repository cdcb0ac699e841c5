import { formatDecimal, formatInteger } from '../formatting.ts';
import type { Nutrient } from '../slots/keywords.ts';

/** Each nutrient's wording, and its field in a day's summary and in the profile. */
export const NUTRIENTS = {
  kcal: { name: 'calories', unit: 'kcal', dayField: 'kcal', targetField: 'kcalTarget' },
  protein: { name: 'protein', unit: 'g', dayField: 'proteinG', targetField: 'proteinG' },
  carb: { name: 'carbs', unit: 'g', dayField: 'carbG', targetField: 'carbG' },
  fat: { name: 'fat', unit: 'g', dayField: 'fatG', targetField: 'fatG' },
  fibre: { name: 'fibre', unit: 'g', dayField: 'fibreG', targetField: undefined },
  ironMg: { name: 'iron', unit: 'mg', dayField: 'ironMg', targetField: undefined },
  calciumMg: { name: 'calcium', unit: 'mg', dayField: 'calciumMg', targetField: undefined },
} as const;

export const MACROS = ['protein', 'carb', 'fat'] as const;

/** Returns, for example, "4.5 g". Amounts from 20 up have no decimal. */
export function formatAmount(nutrient: Nutrient, amount: number): string {
  return `${amount < 20 ? formatDecimal(amount) : formatInteger(amount)} ${NUTRIENTS[nutrient].unit}`;
}

/** Returns, for example, "4.5 g of protein" or "120 kcal". */
export function formatNutrient(nutrient: Nutrient, amount: number): string {
  const suffix = nutrient === 'kcal' ? '' : ` of ${NUTRIENTS[nutrient].name}`;
  return formatAmount(nutrient, amount) + suffix;
}
