import { isNotNil, round, sum, sumBy } from 'es-toolkit';

export interface Nutrients {
  kcal: number;
  protein: number;
  carb: number;
  fat: number;
}

export function sumNutrients(portions: readonly Nutrients[]): Nutrients {
  return {
    kcal: sumBy(portions, (portion) => portion.kcal),
    protein: sumBy(portions, (portion) => portion.protein),
    carb: sumBy(portions, (portion) => portion.carb),
    fat: sumBy(portions, (portion) => portion.fat),
  };
}

export type Micronutrient = 'fibre' | 'ironMg' | 'calciumMg';

export interface MicronutrientTotal {
  /** The sum over the portions that state a value, or null if none does. */
  value: number | null;
  /** True if a portion states no value, so that `value` is a lower bound. */
  isPartial: boolean;
}

export function sumMicronutrient(
  portions: readonly Partial<Record<Micronutrient, number | null>>[],
  nutrient: Micronutrient,
): MicronutrientTotal {
  const values = portions.map((portion) => portion[nutrient]).filter(isNotNil);
  return {
    value: values.length > 0 ? sum(values) : null,
    isPartial: values.length < portions.length,
  };
}

type AllNutrients = Nutrients & Partial<Record<Micronutrient, number | null>>;

/** Enough for a 1 g portion to restore the values per 100 g to two decimals. */
const STORED_DECIMAL_COUNT = 4;

/** Multiplies each nutrient by `factor`. An unknown micronutrient stays unknown. */
export function scaleNutrients(nutrients: AllNutrients, factor: number): AllNutrients {
  const scaleValue = (value: number): number => round(value * factor, STORED_DECIMAL_COUNT);
  const { kcal, protein, carb, fat, fibre, ironMg, calciumMg } = nutrients;
  return {
    kcal: scaleValue(kcal),
    protein: scaleValue(protein),
    carb: scaleValue(carb),
    fat: scaleValue(fat),
    fibre: fibre == null ? null : scaleValue(fibre),
    ironMg: ironMg == null ? null : scaleValue(ironMg),
    calciumMg: calciumMg == null ? null : scaleValue(calciumMg),
  };
}
