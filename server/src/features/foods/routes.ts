import { z } from 'zod';

import { createTextSchema, IdSchema } from '../../http/fields.ts';
import { Problem } from '../../http/problem.ts';
import { defineRoute } from '../../http/route.ts';
import { DietSchema } from '../records/types/profile.ts';
import { listBarcodeForms } from './barcodes.ts';
import { findCustomFoodByBarcode } from './customFoods.ts';
import { findCatalogueFoodByBarcode, findFoodsByIds, findProfileDiet } from './repository.ts';
import { FoodSchema } from './schemas.ts';
import { searchFoods } from './search/searchFoods.ts';

export const foodRoutes = [
  defineRoute({
    operationId: 'searchFoods',
    summary: "Search the food catalogue; `diet` defaults to the member's profile",
    method: 'get',
    path: '/food/search',
    access: 'member',
    query: z.object({ query: createTextSchema(1, 200), diet: DietSchema.optional() }),
    response: z.object({ foods: z.array(FoodSchema) }),
    handle: async ({ query: { query, diet }, userId }, { database, pool }) => ({
      foods: await searchFoods(pool, query, diet ?? (await findProfileDiet(database, userId))),
    }),
  }),

  defineRoute({
    operationId: 'getFoodByBarcode',
    summary: "Look up a barcode in the member's custom foods, then in the catalogue",
    method: 'get',
    path: '/food/barcode/{code}',
    access: 'member',
    params: z.object({ code: z.string().regex(/^\d{6,14}$/, 'must be 6 to 14 digits') }),
    response: FoodSchema,
    problems: [404],
    handle: async ({ params: { code }, userId }, { database }) => {
      const barcodes = listBarcodeForms(code);
      const food =
        (await findCustomFoodByBarcode(database, userId, barcodes)) ??
        (await findCatalogueFoodByBarcode(database, barcodes));
      if (!food) throw new Problem(404, 'not_found', `No food has barcode ${code}.`);
      return food;
    },
  }),

  defineRoute({
    operationId: 'getFood',
    summary: 'Get a catalogue food',
    method: 'get',
    path: '/food/items/{id}',
    access: 'member',
    params: z.object({ id: IdSchema }),
    response: FoodSchema,
    problems: [404],
    handle: async ({ params: { id } }, { database }) => {
      const [food] = await findFoodsByIds(database, [id]);
      if (!food) throw new Problem(404, 'not_found', `No food has id ${id}.`);
      return food;
    },
  }),
];
