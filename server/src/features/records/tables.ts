import { sql } from 'drizzle-orm';
import { bigint, date, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../db/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';
import type { RecordType } from './schemas.ts';

/**
 * The date that `minDate` is compared with. A phone always loads undated records, cycle days and
 * weights whole, so they pass every `minDate`.
 */
export const RECENCY_DATE = sql`(case when "date" is null or "type" in ('cycleDay', 'weightEntry') then 'infinity'::date else "date" end)`;

export const records = pgTable(
  'records',
  {
    userId: createUserIdColumn(),
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    date: date(),
    updatedAt: createInstantColumn().notNull(),
    /** Null for a tombstone. */
    data: jsonb().$type<Record<string, unknown>>(),
    /** The member's `recordVersion` at the last write: the sync cursor. */
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    index('records_version_index').on(table.userId, table.version),
    index('records_recency_index').on(table.userId, RECENCY_DATE),
  ],
);
