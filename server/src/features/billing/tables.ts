import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../db/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';

/**
 * One row per store subscription, App Store grace period or operator grant. The primary key binds
 * it to one account.
 */
export const entitlements = pgTable(
  'entitlements',
  {
    userId: createUserIdColumn(),
    source: text({ enum: ['app_store', 'google_play', 'operator'] }).notNull(),
    /** The original transaction id, the purchase token or, for a grant, the user id. */
    purchaseId: text().notNull(),
    /** The start of the billing period that `expiresAt` ends, or of the subscription. */
    purchasedAt: createInstantColumn().notNull().defaultNow(),
    expiresAt: createInstantColumn().notNull(),
    /** When the source stated `expiresAt`. */
    statedAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.source, table.purchaseId] }), index().on(table.userId)],
);
