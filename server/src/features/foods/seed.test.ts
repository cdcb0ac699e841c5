import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCatalogueFood } from '../../../test/foods.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { seedFoods } from './seed.ts';
import { foods } from './tables.ts';

const { database, dependencies } = await createTestServer();
const idli = createCatalogueFood({ name: 'Idli' });
const upma = createCatalogueFood({ name: 'Upma' });

async function listNames() {
  const rows = await database.select().from(foods).orderBy(foods.id);
  return rows.map(({ name }) => name);
}

function renameIdli(name: string) {
  return database.update(foods).set({ name }).where(eq(foods.id, idli.id));
}

beforeEach(async () => {
  await database.execute(sql`delete from foods; delete from seeded_rows`);
  await seedFoods(database, [idli]);
});

describe('a later seed', () => {
  it('adds a new food', async () => {
    await seedFoods(database, [idli, upma]);

    expect(await listNames()).toEqual(['Idli', 'Upma']);
  });

  it('writes no row when nothing has changed', async () => {
    const selectRowVersions = sql`select xmin from foods union all select xmin from seeded_rows`;
    const before = await database.execute(selectRowVersions);

    await seedFoods(database, [idli]);

    expect((await database.execute(selectRowVersions)).rows).toEqual(before.rows);
  });

  it('keeps an edited field and updates the others', async () => {
    await renameIdli('Steamed idli');

    await seedFoods(database, [{ ...idli, name: 'Rice idli', popularity: 1 }]);

    expect(await database.select().from(foods)).toMatchObject([
      { name: 'Steamed idli', popularity: 1 },
    ]);
  });

  it('does not restore a deleted food', async () => {
    await database.delete(foods);

    await seedFoods(database, [{ ...idli, popularity: 1 }]);

    expect(await listNames()).toEqual([]);
  });

  it('removes a food that left the catalogue', async () => {
    await seedFoods(database, [upma]);

    expect(await listNames()).toEqual(['Upma']);
  });

  it('keeps an edited food that left the catalogue', async () => {
    await renameIdli('Steamed idli');

    await seedFoods(database, [upma]);

    expect(await listNames()).toEqual(['Steamed idli', 'Upma']);
  });

  it('rejects a duplicate id', async () => {
    await expect(seedFoods(database, [upma, upma])).rejects.toThrow('two rows with id upma');
  });
});

it.each([
  ["name = ' '", 'foods_name_check'],
  ['kcal = 1200', 'foods_kcal_check'],
  ['kcal = null', 'foods_kcal_check'],
  ['fat = -1', 'foods_macros_check'],
  ["diet_tag = 'vegetarian'", 'foods_diet_tag_check'],
  ["barcode = '036000291452'", 'foods_barcode_check'],
  [`serving_units = '[{"label": "piece"}]'`, 'foods_serving_units_check'],
  [`serving_units = '[{"label": "piece", "grams": "40"}]'`, 'foods_serving_units_check'],
])('refuses the console edit %s', async (assignment, constraint) => {
  await expect(dependencies.pool.query(`update foods set ${assignment}`)).rejects.toMatchObject({
    constraint,
  });
});
