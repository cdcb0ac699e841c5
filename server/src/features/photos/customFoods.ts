import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import type { Food } from '../foods/schemas.ts';
import { records } from '../records/tables.ts';
import { CustomFoodSchema } from '../records/types/food.ts';

/** Returns the member's custom foods with `ids`, omitting unknown and deleted ones. */
export async function findCustomFoods(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Food[]> {
  const isCustomFood = and(eq(records.type, 'food'), isNotNull(records.data));
  const rows = await database
    .select({ id: records.id, data: records.data })
    .from(records)
    .where(and(eq(records.userId, userId), isCustomFood, inArray(records.id, ids)));
  return rows.map(({ id, data }) => ({
    ...CustomFoodSchema.parse(data),
    id,
    ownerId: userId,
    brand: null,
    dietTag: null,
    source: 'member',
  }));
}
