import { randomBytes } from 'node:crypto';

import { addDays } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { Problem } from '../../http/problem.ts';
import { hashToken } from './hashing.ts';
import type { Session } from './schemas.ts';
import { deletedSessions, sessions } from './tables.ts';

/** A session expires after this many days without use. */
export const SESSION_LIFETIME_DAYS = 90;

const DELETED_SESSION_LIFETIME_DAYS = 30;

export function createAccountDeletedProblem(): Problem {
  return new Problem(401, 'account_deleted', 'The account of this session was deleted.');
}

export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  await database.insert(sessions).values({ userId, tokenHash: hashToken(token), expiresAt });
  return { token, userId };
}

export async function renewSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<void> {
  await database
    .update(sessions)
    .set({ expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
    .where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Keeps the member's token hashes, so that her other phones learn of the account's deletion. */
export async function markSessionsDeleted(
  database: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const expiresAt = sql`${addDays(now, DELETED_SESSION_LIFETIME_DAYS)}::timestamptz`;
  const memberSessions = database
    .select({ tokenHash: sessions.tokenHash, expiresAt: expiresAt.as('expires_at') })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  await database.insert(deletedSessions).select(memberSessions).onConflictDoNothing();
}

export async function isDeletedSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<boolean> {
  const condition = and(
    eq(deletedSessions.tokenHash, tokenHash),
    gt(deletedSessions.expiresAt, now),
  );
  return (await database.$count(deletedSessions, condition)) > 0;
}
