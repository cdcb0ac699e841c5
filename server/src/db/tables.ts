import { bigint, integer, jsonb, pgTable, primaryKey, text, varchar } from 'drizzle-orm/pg-core';

export const appliedSeeds = pgTable('applied_seeds', {
  name: text().primaryKey(),
  version: text().notNull(),
});

/** The columns, in this order, are the ones that rate-limiter-flexible reads and writes. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** Each catalogue row as the seed last supplied it; a difference from the live row is an edit. */
export const seededRows = pgTable(
  'seeded_rows',
  {
    tableName: text().notNull(),
    id: text().notNull(),
    content: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.id] })],
);
