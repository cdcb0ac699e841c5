import { formatCount, formatNumber } from '../numbers';
import { QUICK_ADD_NAME } from './foodLogs';
import { type Nutrients, sumNutrients } from './nutrients';
import { getQuantity } from './portions';
import type { Amount, Food, FoodPortion } from './types';

const DIET_LABELS = { vegan: 'vegan', veg: 'vegetarian', egg: 'has egg', non_veg: 'non-veg' };

const MAX_LISTED_NAME_COUNT = 3;
const MAX_SHORT_NAME_LENGTH = 60;

/** Shortens a name for a title or a snackbar, which cannot scroll. */
export function shortenName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_SHORT_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_SHORT_NAME_LENGTH).join('').trimEnd()}…`;
}

export function formatGrams(grams: number): string {
  return `${formatNumber(grams, 1)} g`;
}

/** `1.5 katori`, `2 × 8 inch slice` or `225 g`. */
export function formatAmount(amount: Amount): string {
  if (!amount.unit) return formatGrams(amount.grams);
  const separator = /^\d/.test(amount.unit.label) ? ' × ' : ' ';
  return formatNumber(getQuantity(amount), 2) + separator + amount.unit.label;
}

/** `1.5 katori · 225 g` or `225 g`. */
export function formatAmountWithWeight(amount: Amount): string {
  if (!amount.unit) return formatGrams(amount.grams);
  return `${formatAmount(amount)} · ${formatGrams(amount.grams)}`;
}

/** Undefined for a portion without a weight. */
export function formatPortionAmount({ grams, unit }: FoodPortion): string | undefined {
  return grams === null ? undefined : formatAmount({ grams, unit });
}

/** `3 foods · 540 kcal`. */
export function summarizePortions(portions: readonly FoodPortion[]): string {
  const { kcal } = sumNutrients(portions);
  return `${formatCount(portions.length, 'food')} · ${formatNumber(kcal)} kcal`;
}

/** The subject of a confirmation: `Poha`, `3 foods`, or `250 kcal` for an unnamed quick add. */
export function describePortions(portions: readonly FoodPortion[]): string {
  const [portion] = portions;
  if (!portion || portions.length > 1) return formatCount(portions.length, 'food');
  const { name, kcal } = portion;
  return name === QUICK_ADD_NAME ? `${formatNumber(kcal)} kcal` : shortenName(name);
}

/** `Roti, Dal, Curd and 2 more`. */
export function formatPortionNames(portions: readonly FoodPortion[]): string {
  const names = portions.slice(0, MAX_LISTED_NAME_COUNT).map((portion) => portion.name);
  const omittedCount = portions.length - names.length;
  return names.join(', ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
}

/** `23 g protein · 57 g carbs · 14 g fat`, or undefined if only the energy is known. */
export function formatMacros({ protein, carb, fat }: Nutrients): string | undefined {
  if (protein + carb + fat === 0) return undefined;
  return Object.entries({ protein, carbs: carb, fat })
    .map(([label, grams]) => `${formatNumber(grams)}\u00A0g\u00A0${label}`)
    .join(' · ');
}

/** `Indian · vegetarian · 112 kcal per 100 g`. */
export function describeFood({ source, brand, region, dietTag, per100g }: Food): string {
  const origin = source === 'member' ? 'Your food' : (brand ?? (region === 'indian' && 'Indian'));
  const energy = per100g.kcal !== null && `${formatNumber(per100g.kcal, 1)} kcal per 100 g`;
  return [origin, dietTag && DIET_LABELS[dietTag], energy].filter(Boolean).join(' · ');
}
