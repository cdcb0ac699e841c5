import { bigint, integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';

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
