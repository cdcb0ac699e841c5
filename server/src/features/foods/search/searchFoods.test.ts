import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createCatalogueFood } from '../../../../test/foods.ts';
import { createTestServer } from '../../../../test/testServer.ts';
import { seedFoods } from '../seed.ts';

const server = await createTestServer();
const member = await server.createMember();

await seedFoods(
  server.database,
  [
    { name: 'Roti', aliases: ['chapati', 'रोटी'], popularity: 1 },
    { name: 'Chapati roll', popularity: 1 },
    { name: 'Paneer', dietTag: 'veg' },
    { name: 'Palak paneer', dietTag: 'veg' },
    { name: 'Aloo paratha' },
    { name: 'Kachori', aliases: ['dal kachori'] },
    { name: 'Dal fry' },
    { name: 'Pani puri' },
    { name: 'Watermelon' },
    { name: 'Jalapeño' },
    { name: 'Fruit chaat' },
    { name: 'Mango chaas' },
    { name: 'Strawberry' },
    { name: 'Chicken biryani', aliases: ['biryani'], dietTag: 'non_veg', popularity: 1 },
    { name: 'Veg biryani', popularity: 1 },
    { name: 'Lamb curry with potatoes', dietTag: 'non_veg', popularity: 3 },
    { name: 'Lamb, canned', dietTag: 'non_veg', popularity: 4, source: 'usda' },
    { name: 'Babyfood, lamb', dietTag: 'non_veg', popularity: 5, source: 'usda' },
    ...Array.from({ length: 60 }, (_, index) => ({ name: `Soup ${index}`, popularity: 1 })),
    { name: 'Clear vegetable broth', aliases: ['soup'], popularity: 3 },
  ].map(createCatalogueFood),
);

async function searchNames(query: string, { diet = undefined, api = member.api } = {}) {
  const { body } = await api.get('/food/search').query({ query, diet }).expect(200);
  return body.foods.map((food) => food.name);
}

describe('matching', () => {
  it.each([
    ['a plural', 'strawberries', 'Strawberry'],
    ['a prefix', 'palak pa', 'Palak paneer'],
    ['a missing letter', 'pneer', 'Paneer'],
    ['swapped letters', 'watremelon', 'Watermelon'],
    ['a transliteration variant', 'chappaathi', 'Roti'],
    ['another word order', 'paneer palak', 'Palak paneer'],
    ['joined words', 'panipuri', 'Pani puri'],
    ['a split word', 'water melon', 'Watermelon'],
    ['a translated word', 'potato paratha', 'Aloo paratha'],
    ['a Devanagari alias', 'रोटी', 'Roti'],
    ['Devanagari with no alias', 'पालक पनीर', 'Palak paneer'],
    ['a name typed without its accent', 'JALAPENO', 'Jalapeño'],
    ['an amount and a unit', '1 katori dal', 'Dal fry'],
    ['a word that no food has', 'dhaba dal fry', 'Dal fry'],
    ['a typo that is another word', 'fruit chaas', 'Fruit chaat'],
  ])('finds the food from %s', async (_description, query, expectedName) => {
    expect((await searchNames(query))[0]).toBe(expectedName);
  });

  it.each(['xqzzwv', '   ', `'&|!:*\\ %_`, '🥗'])('returns no foods for %j', async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });

  it('treats query operators as punctuation', async () => {
    expect((await searchNames("!palak' & (paneer:*"))[0]).toBe('Palak paneer');
  });

  it.each([
    ['is empty', ''],
    ['is longer than 200 characters', 'a'.repeat(201)],
    ['contains NUL', 'dal\0'],
  ])('rejects a query that %s', async (_description, query) => {
    await member.api.get('/food/search').query({ query }).expect(400);
  });
});

describe('ranking', () => {
  it('puts an exact alias before any number of more popular partial matches', async () => {
    expect((await searchNames('soup'))[0]).toBe('Clear vegetable broth');
  });

  it('returns at most 20 foods', async () => {
    expect(await searchNames('soup')).toHaveLength(20);
  });

  it('puts dishes before reference foods, and baby foods last', async () => {
    expect(await searchNames('lamb')).toEqual([
      'Lamb curry with potatoes',
      'Lamb, canned',
      'Babyfood, lamb',
    ]);
  });

  it('puts foods of the requested diet first and keeps the others', async () => {
    expect(await searchNames('biryani', { diet: 'veg' })).toEqual([
      'Veg biryani',
      'Chicken biryani',
    ]);
  });

  it('puts a food outside the diet first when the query names it', async () => {
    expect((await searchNames('chiken biriyani', { diet: 'veg' }))[0]).toBe('Chicken biryani');
  });

  it("defaults to the diet of the member's profile", async () => {
    const vegetarian = await server.createMember();
    await server.database.execute(sql`
      insert into records (user_id, type, id, updated_at, data, version)
      values (${vegetarian.userId}, 'profile', 'profile', now(), '{"diet": "veg"}', 1)`);

    expect((await searchNames('biryani', { api: vegetarian.api }))[0]).toBe('Veg biryani');
    expect((await searchNames('biryani'))[0]).toBe('Chicken biryani');
  });
});

describe('console edits', () => {
  const insertFood = (id: string, name: string) =>
    server.database.execute(
      sql`insert into foods (id, name, kcal, protein, carb, fat) values (${id}, ${name}, 90, 2, 9, 5)`,
    );

  it('finds an inserted food, even misspelled', async () => {
    await insertFood('thoran', 'Beetroot thoran');

    expect(await searchNames('betroot toran')).toEqual(['Beetroot thoran']);
  });

  it('finds a renamed food by its new name only', async () => {
    await insertFood('renamed', 'Undhiyu');
    await server.database.execute(sql`update foods set name = 'Erissery' where id = 'renamed'`);

    expect(await searchNames('erissery')).toEqual(['Erissery']);
    expect(await searchNames('undhiyu')).toEqual([]);
  });

  it('finds a food by an added alias', async () => {
    await insertFood('aliased', 'Sundal');
    await server.database.execute(
      sql`update foods set aliases = '{Guggillu}' where id = 'aliased'`,
    );

    expect(await searchNames('guggillu')).toEqual(['Sundal']);
  });
});
