import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../db/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';

const FEATURES = ['coachMessage', 'photoScan'] as const;

export type QuotaFeature = (typeof FEATURES)[number];

export const quotaCounters = pgTable(
  'quota_counters',
  {
    userId: createUserIdColumn(),
    feature: text({ enum: FEATURES }).notNull(),
    usedCount: integer().notNull(),
    resetsAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.feature] })],
);

/** The requests that were counted, so that a retry is not counted again. */
export const quotaUses = pgTable(
  'quota_uses',
  {
    userId: createUserIdColumn(),
    requestHash: text().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.requestHash] })],
);
