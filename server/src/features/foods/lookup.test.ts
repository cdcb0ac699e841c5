import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCatalogueFood } from '../../../test/foods.ts';
import { putRecord } from '../../../test/records.ts';
import { createTestServer, type TestMember } from '../../../test/testServer.ts';
import { seedFoods } from './seed.ts';
import { foods } from './tables.ts';

const server = await createTestServer();
const member = await server.createMember();

await seedFoods(server.database, [createCatalogueFood({ name: 'Dal fry' })]);
await server.database.insert(foods).values(
  [
    { id: 'upc-a', barcode: '0036000291452' },
    { id: 'expanded', barcode: '0042100005264' },
    { id: 'compressed', barcode: '01234565' },
    { id: 'ean-13', barcode: '8901234567890' },
  ].map((fields) => ({ name: 'Biscuits', kcal: 450, protein: 7, carb: 70, fat: 15, ...fields })),
);

async function saveCustomFood(owner: TestMember, barcode: string) {
  const per100g = { kcal: 380, protein: 20, carb: 40, fat: 15 };
  const data = { name: 'My bar', region: 'indian', barcode, per100g, servingUnits: [] };
  const record = { type: 'food', id: randomUUID(), date: null, updatedAt: '2026-06-12T08:00:00Z' };
  await putRecord(owner, { ...record, data }).expect(200);
  return record;
}

describe('GET /food/barcode/:code', () => {
  it.each([
    ['a 12-digit UPC-A', '036000291452', 'upc-a'],
    ['a 14-digit GTIN', '00036000291452', 'upc-a'],
    ['a UPC-E stored expanded', '04252614', 'expanded'],
    ['a UPC-A stored compressed', '012345000065', 'compressed'],
  ])('finds %s', async (_description, code, expectedId) => {
    const { body } = await member.api.get(`/food/barcode/${code}`).expect(200);

    expect(body.id).toBe(expectedId);
  });

  it('answers 404 for an unknown code', async () => {
    await member.api.get('/food/barcode/4000000000006').expect(404);
  });

  it('rejects a code that is not digits', async () => {
    await member.api.get('/food/barcode/89012345x').expect(400);
  });

  it("prefers the member's custom food to the catalogue", async () => {
    const owner = await server.createMember();
    const { id } = await saveCustomFood(owner, '8901234567890');

    const { body } = await owner.api.get('/food/barcode/8901234567890').expect(200);

    expect(body).toMatchObject({ id, ownerId: owner.userId, source: 'member' });
  });

  it('finds a custom food saved with another number of leading zeros', async () => {
    await saveCustomFood(member, '055555555557');

    await member.api.get('/food/barcode/0055555555557').expect(200);
  });

  it("does not return another member's custom food", async () => {
    await saveCustomFood(await server.createMember(), '8900000000012');

    await member.api.get('/food/barcode/8900000000012').expect(404);
  });

  it('does not return a deleted custom food', async () => {
    const record = await saveCustomFood(member, '8900000000029');
    await putRecord(member, { ...record, updatedAt: '2026-06-12T09:00:00Z', data: null });

    await member.api.get('/food/barcode/8900000000029').expect(404);
  });
});

describe('GET /food/items/:id', () => {
  it('returns the food, with an unknown micronutrient as null', async () => {
    const { body } = await member.api.get('/food/items/dal-fry').expect(200);

    expect(body).toEqual({
      id: 'dal-fry',
      name: 'Dal fry',
      region: 'indian',
      barcode: null,
      per100g: { kcal: 120, protein: 5, carb: 16, fat: 4, fibre: 3, ironMg: null, calciumMg: 20 },
      servingUnits: [{ label: 'katori', grams: 150 }],
      ownerId: null,
      brand: null,
      dietTag: 'vegan',
      source: 'ritu',
    });
  });

  it('answers 404 for an unknown id', async () => {
    await member.api.get('/food/items/unknown').expect(404);
  });
});
