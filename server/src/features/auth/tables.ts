import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { createInstantColumn } from '../../db/columns.ts';

export const users = pgTable('users', {
  userId: uuid().primaryKey().defaultRandom(),
  /** Lower case. Null when an identity provider gave no address that it is authoritative for. */
  email: text().unique(),
  createdAt: createInstantColumn().notNull().defaultNow(),
  /** The highest sync cursor of the member's records. */
  recordVersion: bigint({ mode: 'number' }).notNull().default(0),
  recordCount: integer().notNull().default(0),
});

/** The first column of every member table. Deleting the account deletes the row. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.userId, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    userId: createUserIdColumn(),
    tokenHash: text().primaryKey(),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The token hashes of deleted accounts, linked to nothing. */
export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text().primaryKey(),
  expiresAt: createInstantColumn().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});

export const identities = pgTable(
  'identities',
  {
    userId: createUserIdColumn(),
    provider: text({ enum: ['apple', 'google'] }).notNull(),
    subject: text().notNull(),
    /** Encrypted. Apple requires its revocation when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);
