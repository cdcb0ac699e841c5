import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { records } from '../records/tables.ts';
import { DietSchema } from '../records/types/profile.ts';
import type { Diet } from './diets.ts';
import type { Food } from './schemas.ts';
import { foods } from './tables.ts';

export type FoodRow = Omit<
  typeof foods.$inferSelect,
  'aliases' | 'importChecksum' | 'searchVector'
>;

export function toFood(row: FoodRow): Food {
  const { id, name, region, barcode, servingUnits, brand, dietTag, source } = row;
  const { kcal, protein, carb, fat, fibre, ironMg, calciumMg } = row;
  const per100g = { kcal, protein, carb, fat, fibre, ironMg, calciumMg };
  return {
    id,
    name,
    region,
    barcode,
    per100g,
    servingUnits,
    ownerId: null,
    brand,
    dietTag,
    source,
  };
}

/** Returns the catalogue foods with `ids`, in that order, omitting unknown ids. */
export async function findFoodsByIds(database: Database, ids: string[]): Promise<Food[]> {
  const rows = await database.select().from(foods).where(inArray(foods.id, ids));
  return ids.flatMap((id) => rows.filter((row) => row.id === id)).map(toFood);
}

/** Prefers a row that the content editor added to an imported one, then the earlier of `barcodes`. */
export async function findCatalogueFoodByBarcode(
  database: Database,
  barcodes: string[],
): Promise<Food | undefined> {
  const [row] = await database
    .select()
    .from(foods)
    .where(inArray(foods.barcode, barcodes))
    .orderBy(
      eq(foods.source, 'open_food_facts'),
      sql`array_position(${sql.param(barcodes)}::text[], ${foods.barcode})`,
    )
    .limit(1);
  return row && toFood(row);
}

export async function findProfileDiet(
  database: Database,
  userId: string,
): Promise<Diet | undefined> {
  const [profile] = await database
    .select({ diet: sql`${records.data} ->> 'diet'` })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, 'profile')));
  return DietSchema.safeParse(profile?.diet).data;
}
