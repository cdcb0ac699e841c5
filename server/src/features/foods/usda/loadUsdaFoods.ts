import type { CatalogueFood } from '../catalogueFood.ts';
import { deriveDietTag, derivePopularity } from './classifyRecord.ts';
import { readCommonFoods } from './readCommonFoods.ts';
import { readSr28Records } from './readSr28Records.ts';
import { toServingUnits } from './toServingUnits.ts';

/** Lists other foods with similar nutrients, which an alias must not name. */
const INCLUSION_NOTE = / ?\(includes [^)]*\)/gi;

/** Returns every SR28 food. A renamed food keeps USDA's description as its last alias. */
export function loadUsdaFoods(): CatalogueFood[] {
  const commonFoods = new Map(readCommonFoods().map((food) => [food.ndbNumber, food]));

  return readSr28Records().map((record) => {
    const commonFood = commonFoods.get(record.ndbNumber);
    return {
      id: `usda-${record.ndbNumber}`,
      name: commonFood?.name ?? record.description,
      aliases: commonFood
        ? [...commonFood.aliases, record.description.replace(INCLUSION_NOTE, '')]
        : [],
      region: 'international',
      dietTag: commonFood?.dietTag ?? deriveDietTag(record),
      per100g: record.per100g,
      servingUnits: commonFood?.servingUnits ?? toServingUnits(record.measures),
      popularity: commonFood?.popularity ?? derivePopularity(record),
      source: 'usda',
    };
  });
}
