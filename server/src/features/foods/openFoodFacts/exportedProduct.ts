/** Per 100 g or 100 ml as sold. Energy is in kcal and kJ, everything else in grams. */
const NUTRIENT_NAMES = [
  'energy-kcal',
  'energy-kj',
  'energy',
  'proteins',
  'carbohydrates',
  'fat',
  'fiber',
  'iron',
  'calcium',
  'alcohol',
] as const;

export type NutrientName = (typeof NUTRIENT_NAMES)[number];

/** The fields that Ritu reads from a product, the same for every export format. */
export interface ExportedProduct {
  code: string;
  name: string;
  brands: string;
  countryTags: string[];
  ingredientAnalysisTags: string[];
  servingGrams: number | null;
  /** NaN marks a value that is present and not a number. */
  nutrients: Record<NutrientName, number | null>;
}

/** Returns null for an absent value and NaN for one that is not a number. */
export function parseAmount(value: unknown): number | null {
  if (typeof value === 'string') return value.trim() === '' ? null : Number(value);
  if (value === null || value === undefined) return null;
  return typeof value === 'number' ? value : NaN;
}

export function collectNutrients(
  getValue: (name: NutrientName) => unknown,
): ExportedProduct['nutrients'] {
  const entries = NUTRIENT_NAMES.map((name) => [name, parseAmount(getValue(name))]);
  return Object.fromEntries(entries) as ExportedProduct['nutrients'];
}
