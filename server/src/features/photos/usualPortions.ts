import { subDays } from 'date-fns';
import { and, desc, eq, gte, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { RECENCY_DATE, records } from '../records/tables.ts';

const HISTORY_DAY_COUNT = 180;
const SAMPLE_SIZE = 5;

export interface UsualPortion {
  /** The median of the member's latest logs of the food. */
  grams: number;
  logCount: number;
}

/** Returns the usual portion, by food id, of each of `foodIds` that the member logged recently. */
export async function findUsualPortions(
  database: Database,
  userId: string,
  foodIds: string[],
  now: Date,
): Promise<Map<string, UsualPortion>> {
  const foodId = sql<string>`${records.data} ->> 'foodId'`;
  const grams = sql`(${records.data} ->> 'grams')::float8`;
  const gramsByRecency = sql<number[]>`
    array_agg(${grams} order by ${desc(records.date)}, ${desc(records.version)})`;
  const minDate = subDays(now, HISTORY_DAY_COUNT).toISOString().slice(0, 10);
  const rows = await database
    .select({ foodId, gramsByRecency })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        gte(RECENCY_DATE, minDate),
        eq(records.type, 'foodLog'),
        inArray(foodId, foodIds),
        isNotNull(grams),
      ),
    )
    .groupBy(foodId);
  return new Map(rows.map((row) => [row.foodId, computeUsualPortion(row.gramsByRecency)]));
}

function computeUsualPortion(gramsByRecency: number[]): UsualPortion {
  const sample = gramsByRecency.slice(0, SAMPLE_SIZE).sort((left, right) => left - right);
  return { grams: sample[Math.floor((sample.length - 1) / 2)]!, logCount: gramsByRecency.length };
}
