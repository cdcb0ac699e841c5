import { Readable } from 'node:stream';

import { beforeEach, describe, expect, it } from 'vitest';

import { createTestServer } from '../../../../test/testServer.ts';
import { foods } from '../tables.ts';
import { collectNutrients } from './exportedProduct.ts';
import { importProducts } from './importProducts.ts';

const server = await createTestServer();
const { database } = server;
const member = await server.createMember();

const NUTRIENTS = { 'energy-kcal': 450, proteins: 8, carbohydrates: 70, fat: 15 };

function createProduct({ nutrients = {}, ...fields } = {}) {
  return {
    code: '8900000000012',
    name: 'Jeera crackers',
    brands: 'Kaveri, Kaveri Foods',
    countryTags: ['en:india'],
    ingredientAnalysisTags: [],
    servingGrams: 25,
    nutrients: collectNutrients((name) => ({ ...NUTRIENTS, ...nutrients })[name]),
    ...fields,
  };
}

function runImport(products: unknown[], options = {}) {
  return importProducts(database, Readable.from(products), options);
}

async function importAndScan(fields: object) {
  await runImport([createProduct(fields)]);
  return (await member.api.get('/food/barcode/8900000000012').expect(200)).body;
}

beforeEach(async () => {
  await database.delete(foods);
});

describe('an imported product', () => {
  it('is found by its barcode, with minerals in milligrams', async () => {
    expect(await importAndScan({ nutrients: { iron: 0.0042 } })).toMatchObject({
      name: 'Jeera crackers',
      brand: 'Kaveri',
      region: 'indian',
      per100g: { kcal: 450, protein: 8, carb: 70, fat: 15, ironMg: 4.2, calciumMg: null },
      servingUnits: [{ label: 'serving', grams: 25 }],
      source: 'open_food_facts',
    });
  });

  it('is found by its brand and name', async () => {
    await runImport([createProduct()]);

    const { body } = await member.api.get('/food/search').query({ query: 'kaveri crakers' });

    expect(body.foods).toMatchObject([{ name: 'Jeera crackers' }]);
  });

  it('has a name without control characters', async () => {
    expect((await importAndScan({ name: 'Jeera\0\ncrackers\ud800' })).name).toBe('Jeera crackers');
  });

  it.each([
    ['kJ if there is no kcal value', { 'energy-kcal': null, energy: 1882.8 }, 450],
    [
      'kJ if the kcal value contradicts the macronutrients',
      { 'energy-kcal': 15, energy: 1882.8 },
      450,
    ],
    ['null if there is no energy value', { 'energy-kcal': null }, null],
  ])('takes its energy as %s', async (_description, nutrients, expectedKcal) => {
    expect((await importAndScan({ nutrients })).per100g.kcal).toBe(expectedKcal);
  });
});

describe('skipped rows', () => {
  it.each([
    ['invalid_barcode', { code: '12ab' }],
    ['invalid_barcode', { code: '123456789012345678' }],
    ['missing_name', { name: ' ' }],
    ['implausible_nutrients', { nutrients: { fat: 60 } }],
    ['implausible_nutrients', { nutrients: { fat: 'much' } }],
    ['implausible_energy', { nutrients: { 'energy-kcal': 1880 } }],
  ])('counts %s for %j', async (reason, fields) => {
    const counts = await runImport([createProduct(fields)]);

    expect(counts).toMatchObject({ read: 1, inserted: 0, skipped: { [reason]: 1 } });
  });

  it('skips products of other countries', async () => {
    const british = createProduct({ code: '5000000000012', countryTags: ['en:united-kingdom'] });

    const counts = await runImport([createProduct(), british], { countries: ['United Kingdom'] });

    expect(counts).toMatchObject({ inserted: 1, skipped: { other_country: 1 } });
  });

  it('keeps the last of two rows with the same normalized barcode', async () => {
    await runImport([createProduct(), createProduct({ code: '08900000000012', name: 'Newer' })]);

    expect(await database.select().from(foods)).toMatchObject([{ name: 'Newer' }]);
  });
});

describe('a second import', () => {
  beforeEach(async () => {
    await runImport([createProduct()]);
  });

  it('leaves an identical product unchanged', async () => {
    expect(await runImport([createProduct()])).toMatchObject({ updated: 0, unchanged: 1 });
  });

  it('updates a changed product', async () => {
    expect((await importAndScan({ name: 'Cumin crackers' })).name).toBe('Cumin crackers');
  });

  it('keeps a console edit', async () => {
    await database.update(foods).set({ name: 'Edited' });

    expect((await importAndScan({ name: 'Cumin crackers' })).name).toBe('Edited');
  });
});

it('stores full batches before the file ends', async () => {
  async function* generateProductsThenFail() {
    for (let index = 0; index < 2001; index++) yield createProduct({ code: `${1e12 + index}` });
    throw new Error('read error');
  }

  await expect(importProducts(database, generateProductsThenFail())).rejects.toThrow('read error');

  expect(await database.$count(foods)).toBe(2000);
});
