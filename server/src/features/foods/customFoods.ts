import { and, desc, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { records } from '../records/tables.ts';
import { CustomFoodSchema } from '../records/types/food.ts';
import { normalizeBarcode } from './barcodes.ts';
import type { Food } from './schemas.ts';

/** Returns the member's undeleted custom foods that meet `condition`, the latest saved first. */
async function findCustomFoods(
  database: Database,
  userId: string,
  condition: SQL,
): Promise<Food[]> {
  const isCustomFood = and(eq(records.type, 'food'), isNotNull(records.data));
  const rows = await database
    .select({ id: records.id, data: records.data })
    .from(records)
    .where(and(eq(records.userId, userId), isCustomFood, condition))
    .orderBy(desc(records.updatedAt));
  return rows.map(({ id, data }) => {
    const { name, region, barcode, per100g, servingUnits } = CustomFoodSchema.parse(data);
    return {
      id,
      name,
      region,
      barcode: barcode && normalizeBarcode(barcode),
      per100g,
      servingUnits,
      ownerId: userId,
      brand: null,
      dietTag: null,
      source: 'member',
    };
  });
}

/** Omits unknown and deleted `ids`. */
export function findCustomFoodsByIds(
  database: Database,
  userId: string,
  ids: string[],
): Promise<Food[]> {
  return findCustomFoods(database, userId, inArray(records.id, ids));
}

/** Returns the member's most recently saved custom food with one of `barcodes`. */
export async function findCustomFoodByBarcode(
  database: Database,
  userId: string,
  barcodes: string[],
): Promise<Food | undefined> {
  const hasBarcode = inArray(
    sql`ltrim(${records.data} ->> 'barcode', '0')`,
    barcodes.map((barcode) => barcode.replace(/^0+/, '')),
  );
  const [food] = await findCustomFoods(database, userId, hasBarcode);
  return food;
}
