import { customType, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../db/columns.ts';
import { createUserIdColumn } from '../auth/tables.ts';
import type { ConfirmedItem } from './schemas.ts';

const int8Vector = customType<{ data: Int8Array; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (vector) => Buffer.from(vector),
  fromDriver: (bytes) => new Int8Array(bytes),
});

/** The embedding of each scanned photo. The photo itself is never stored. */
export const photoEmbeddings = pgTable(
  'photo_embeddings',
  {
    userId: createUserIdColumn(),
    id: text().notNull(),
    modelVersion: text().notNull(),
    embedding: int8Vector().notNull(),
    /** Null until the member confirms the scan. */
    items: jsonb().$type<ConfirmedItem[]>(),
    updatedAt: createInstantColumn().notNull(),
    /** Null once the member confirms the scan. */
    expiresAt: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('photo_embeddings_expiry_index').on(table.expiresAt),
  ],
);
