import type { CatalogueFood } from '../src/features/foods/catalogueFood.ts';

export function createCatalogueFood(
  fields: Partial<CatalogueFood> & { name: string },
): CatalogueFood {
  return {
    id: fields.name.toLowerCase().replace(/\W+/g, '-'),
    aliases: [],
    region: 'indian',
    dietTag: 'vegan',
    per100g: { kcal: 120, protein: 5, carb: 16, fat: 4, fibre: 3, ironMg: null, calciumMg: 20 },
    servingUnits: [{ label: 'katori', grams: 150 }],
    popularity: 2,
    source: 'ritu',
    ...fields,
  };
}
