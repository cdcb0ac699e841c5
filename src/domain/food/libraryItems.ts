import { sortBy } from 'es-toolkit';

import { formatCount, formatNumber } from '../numbers';
import type { StoredRecord } from '../records';
import { formatGrams, summarizePortions } from './labels';

export type LibraryKind = 'foods' | 'recipes' | 'meals' | 'servings';

export type LibraryItem =
  StoredRecord<'food'> | StoredRecord<'savedMeal'> | StoredRecord<'servingSize'>;

function getKind(item: LibraryItem): LibraryKind {
  if (item.type === 'food') return item.data.recipe ? 'recipes' : 'foods';
  return item.type === 'savedMeal' ? 'meals' : 'servings';
}

export function describeLibraryItem(item: LibraryItem): { title: string; subtitle: string } {
  if (item.type === 'savedMeal') {
    return { title: item.data.name, subtitle: summarizePortions(item.data.items) };
  }
  if (item.type === 'servingSize') {
    const { label, foodName, grams } = item.data;
    return { title: label, subtitle: `${foodName} · ${formatGrams(grams)}` };
  }
  const { name, per100g, servingUnits, recipe } = item.data;
  const [serving] = servingUnits;
  const energy = serving
    ? `${formatNumber((per100g.kcal * serving.grams) / 100)} kcal per ${serving.label}`
    : `${formatNumber(per100g.kcal)} kcal per 100 g`;
  const ingredients = recipe && formatCount(recipe.ingredients.length, 'ingredient');
  return { title: name, subtitle: [ingredients, energy].filter(Boolean).join(' · ') };
}

/** The items of `kind`, by title. */
export function listLibraryItems(items: readonly LibraryItem[], kind: LibraryKind): LibraryItem[] {
  return sortBy(
    items.filter((item) => getKind(item) === kind),
    [({ data }) => ('name' in data ? data.name : data.label).toLowerCase()],
  );
}
