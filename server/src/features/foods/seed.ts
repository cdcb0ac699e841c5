import { sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { mergeSeedRows } from '../../db/mergeSeedRows.ts';
import type { Seed } from '../../db/seed.ts';
import { computeFilesChecksum, listDataFiles } from '../../db/seedFiles.ts';
import type { CatalogueFood } from './catalogueFood.ts';
import { loadRecipeFoods } from './recipes/loadRecipeFoods.ts';
import { foods, foodWords } from './tables.ts';
import { loadUsdaFoods } from './usda/loadUsdaFoods.ts';

/** Increment this when a change to `usda/` or `recipes/` gives other foods from the same data. */
const LOADER_REVISION = 1;

export async function seedFoods(database: Database, catalogue: CatalogueFood[]): Promise<void> {
  const rows = catalogue.map(({ per100g, ...food }) => ({
    ...food,
    ...per100g,
    fibre: per100g.fibre ?? null,
    ironMg: per100g.ironMg ?? null,
    calciumMg: per100g.calciumMg ?? null,
  }));
  await mergeSeedRows(database, foods, rows);
  await database.execute(sql`analyze ${foods}, ${foodWords}`);
}

export const foodSeed: Seed = {
  name: 'foods',
  get version() {
    return `${LOADER_REVISION}:${computeFilesChecksum(listDataFiles('data/foods'))}`;
  },
  run: (database) => {
    const usdaFoods = loadUsdaFoods();
    return seedFoods(database, [...loadRecipeFoods(usdaFoods), ...usdaFoods]);
  },
};
