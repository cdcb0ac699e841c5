import { round } from 'es-toolkit';

import type { Food } from '../schemas.ts';
import type { ExportedProduct } from './exportedProduct.ts';

type Nutrients = ExportedProduct['nutrients'];

const KJ_PER_KCAL = 4.184;
const MAX_KCAL = 950;
/** Labels round each macronutrient, so their sum may exceed 100 g slightly. */
const MAX_MACRO_SUM_GRAMS = 105;
const MAX_IRON_GRAMS = 1;
const MAX_CALCIUM_GRAMS = 40;

function roundAmount(amount: number): number {
  return round(amount, 2);
}

/** Returns `grams` times `factor`, or null (unknown) if `grams` is absent or out of range. */
function toMicronutrient(grams: number | null, maxGrams: number, factor: number): number | null {
  return grams !== null && grams >= 0 && grams <= maxGrams ? roundAmount(grams * factor) : null;
}

/**
 * The energy that the macronutrients allow, with margins for labelling rules. Carbohydrate adds
 * nothing to the minimum, because sweeteners such as erythritol are carbohydrates with no energy.
 */
function getEnergyRange(nutrients: Nutrients): { min: number; estimate: number; max: number } {
  const { proteins, carbohydrates, fat, fiber, alcohol } = nutrients;
  const proteinAndFatKcal = 4 * (proteins ?? 0) + 9 * (fat ?? 0);
  const estimate =
    proteinAndFatKcal + 4 * (carbohydrates ?? 0) + 2 * (fiber || 0) + 5.5 * (alcohol || 0);
  const hasAllMacros = proteins !== null && carbohydrates !== null && fat !== null;
  return {
    min: Math.max(0, 0.7 * proteinAndFatKcal - 10),
    estimate,
    max: hasAllMacros ? Math.min(MAX_KCAL, 1.5 * estimate + 100) : MAX_KCAL,
  };
}

/** Prefers the kcal field, unless the macronutrients show that only the kJ field is right. */
function selectKcal(nutrients: Nutrients): number | null | 'implausible_energy' {
  const kilojoules = nutrients.energy ?? nutrients['energy-kj'];
  const statedValues = [nutrients['energy-kcal'], kilojoules && kilojoules / KJ_PER_KCAL].filter(
    (kcal) => kcal !== null,
  );
  if (statedValues.length === 0) return null;

  const { min, estimate, max } = getEnergyRange(nutrients);
  const plausibleValues = statedValues.filter((kcal) => kcal >= min && kcal <= max);
  const kcal =
    plausibleValues.find((value) => Math.abs(value - estimate) <= 0.25 * estimate + 20) ??
    plausibleValues[0];
  return kcal === undefined ? 'implausible_energy' : roundAmount(kcal);
}

/** `kcal` is null if the product states no energy. An absent macronutrient becomes 0. */
export function toPer100g(
  nutrients: Nutrients,
): Food['per100g'] | 'implausible_nutrients' | 'implausible_energy' {
  const protein = nutrients.proteins ?? 0;
  const carb = nutrients.carbohydrates ?? 0;
  const fat = nutrients.fat ?? 0;
  const isInRange = [protein, carb, fat].every((grams) => grams >= 0 && grams <= 100);
  if (!isInRange || protein + carb + fat > MAX_MACRO_SUM_GRAMS) return 'implausible_nutrients';

  const kcal = selectKcal(nutrients);
  if (kcal === 'implausible_energy') return kcal;
  return {
    kcal,
    protein: roundAmount(protein),
    carb: roundAmount(carb),
    fat: roundAmount(fat),
    fibre: toMicronutrient(nutrients.fiber, 100, 1),
    ironMg: toMicronutrient(nutrients.iron, MAX_IRON_GRAMS, 1000),
    calciumMg: toMicronutrient(nutrients.calcium, MAX_CALCIUM_GRAMS, 1000),
  };
}
