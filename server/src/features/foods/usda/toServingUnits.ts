import { round, sortBy, uniqBy } from 'es-toolkit';

import type { CatalogueFood } from '../catalogueFood.ts';
import type { Sr28Record } from './readSr28Records.ts';

type ServingUnit = CatalogueFood['servingUnits'][number];

/** Heavier measures are whole roasts, cakes and catering packs. */
const MAX_SERVING_GRAMS = 1000;
const MEASURE = /^(\d*\.?\d+)\s+([^,(]+)(?:,\s*([^,(]*))?/;
const NON_SERVING = /^(lb|g|grams?|unit|quart|recipe|gallon)\b|yield from 1 lb/;
const WEIGHT_OR_VOLUME = /^(fl )?oz\b/;
const DESCRIPTIVE_QUALIFIER =
  /^(small|medium|large|thin|thick|chopped|sliced|diced|shredded|mashed|cubes|halves|whole)$/;

const SINGULAR_UNITS: Record<string, string> = {
  tablespoon: 'tbsp',
  teaspoon: 'tsp',
  each: 'piece',
  item: 'piece',
  leave: 'leaf',
  halve: 'half',
  pattie: 'patty',
  berrie: 'berry',
  cherrie: 'cherry',
  pastrie: 'pastry',
};

function toSingularUnit(unit: string): string {
  const stem = unit.replace(/(?<![su])s$/, '');
  return SINGULAR_UNITS[stem] ?? stem;
}

function toServingUnit({ description, grams }: Sr28Record['measures'][number]): ServingUnit[] {
  const [, amountText, unitText, qualifierText = ''] =
    MEASURE.exec(description.toLowerCase()) ?? [];
  if (!amountText || !unitText || grams <= 0 || grams > MAX_SERVING_GRAMS) return [];

  const amount = Number(amountText);
  const unit = toSingularUnit(unitText.trim());
  const qualifier = qualifierText.trim();
  if (NON_SERVING.test(unit) || NON_SERVING.test(description.replace(/^\S+ /, ''))) return [];
  if (unit === 'inch') return [{ label: `${amount}-inch ${qualifier}`.trim(), grams }];
  if (WEIGHT_OR_VOLUME.test(unit) && amount > 1) {
    return [{ label: `serving (${amount} ${unit})`, grams }];
  }
  const label = DESCRIPTIVE_QUALIFIER.test(qualifier) ? `${unit} (${qualifier})` : unit;
  return [{ label, grams: round(grams / amount, 1) }];
}

/** Converts measures such as ".5 cup, chopped" to single units, with bare ounces last. */
export function toServingUnits(measures: Sr28Record['measures']): ServingUnit[] {
  const units = measures
    .flatMap(toServingUnit)
    .filter((unit) => unit.grams > 0 && unit.grams <= MAX_SERVING_GRAMS);
  const distinctUnits = uniqBy(units, ({ label }) => label);
  return sortBy(distinctUnits, [({ label }) => Number(WEIGHT_OR_VOLUME.test(label))]);
}
