import { sumBy } from 'es-toolkit';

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
