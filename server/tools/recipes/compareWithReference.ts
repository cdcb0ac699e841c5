import { median } from 'es-toolkit';

import type { CatalogueFood } from '../../src/features/foods/catalogueFood.ts';

export interface ReferenceFood {
  name: string;
  /** Per 100 g. */
  kcal: number;
}

export interface Comparison {
  food: CatalogueFood;
  /** The median over all matching reference rows. */
  referenceKcal: number;
  referenceNames: string[];
  /** (computed - reference) / reference. */
  relativeDifference: number;
  isOutlier: boolean;
}

const OUTLIER_RELATIVE_DIFFERENCE = 0.35;
/** Keeps thin drinks and soups, where a few kcal are a large fraction, out of the outliers. */
const OUTLIER_KCAL_DIFFERENCE = 30;
/** "NFS" is FNDDS's "not further specified". */
const STOP_WORDS = new Set(['and', 'ka', 'ke', 'ki', 'nfs', 'plain', 'with']);

/** Returns a key that ignores case, punctuation, word order, plurals and stop words. */
function createMatchKey(name: string): string {
  return (name.toLowerCase().match(/[\p{L}\p{M}\d]+/gu) ?? [])
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(/s$/, ''))
    .sort()
    .join(' ');
}

/** Returns the match keys of a name such as "Okra fry (Bhindi sabzi)", one for each synonym. */
function createReferenceKeys(name: string): string[] {
  return name.split(/[()]/).map(createMatchKey).filter(Boolean);
}

/** Compares the energy of each food with the reference rows that share its name or an alias. */
export function compareWithReference(
  foods: CatalogueFood[],
  referenceFoods: ReferenceFood[],
): Comparison[] {
  const references = referenceFoods.map((row) => ({ ...row, keys: createReferenceKeys(row.name) }));
  return foods.flatMap((food) => {
    const foodKeys = new Set([food.name, ...food.aliases].map(createMatchKey));
    const matches = references.filter(({ keys }) => keys.some((key) => foodKeys.has(key)));
    if (matches.length === 0) return [];

    const referenceKcal = median(matches.map(({ kcal }) => kcal));
    const kcalDifference = food.per100g.kcal - referenceKcal;
    const relativeDifference = kcalDifference / referenceKcal;
    return {
      food,
      referenceKcal,
      referenceNames: matches.map(({ name }) => name),
      relativeDifference,
      isOutlier:
        Math.abs(relativeDifference) > OUTLIER_RELATIVE_DIFFERENCE &&
        Math.abs(kcalDifference) > OUTLIER_KCAL_DIFFERENCE,
    };
  });
}
