import { addDays } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Request } from 'express';

import { createBatchedFunction } from '../../db/batching.ts';
import type { Dependencies } from '../../dependencies.ts';
import { Problem } from '../../http/problem.ts';
import { createRequestRateLimit } from '../../http/rateLimit.ts';
import type { Authenticate } from '../../http/router.ts';
import { hashToken } from './hashing.ts';
import {
  createAccountDeletedProblem,
  isDeletedSession,
  renewSession,
  SESSION_LIFETIME_DAYS,
} from './sessions.ts';
import { sessions } from './tables.ts';

function createUnauthorizedProblem(): Problem {
  return new Problem(401, 'unauthorized', 'The bearer token is missing, unknown or expired.');
}

export function getTokenHash(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedProblem();
  return hashToken(token);
}

/** Checks the session in the database on every request, and applies the member's rate limit. */
export function createAuthenticator({
  config,
  database,
  getNow,
  pool,
}: Dependencies): Authenticate {
  const limitRequestRate = createRequestRateLimit(pool, config.MAX_REQUESTS_PER_MINUTE);
  const selectSessions = database
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('select_sessions');
  const findSession = createBatchedFunction(async (tokenHashes: readonly string[]) => {
    const rows = await selectSessions.execute({ tokenHashes });
    return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
  });

  return async (request) => {
    const tokenHash = getTokenHash(request);
    const now = getNow();
    const session = await findSession(tokenHash);
    if (!session || session.expiresAt <= now) {
      const isDeleted = await isDeletedSession(database, tokenHash, now);
      throw isDeleted ? createAccountDeletedProblem() : createUnauthorizedProblem();
    }
    await limitRequestRate(session.userId);
    // Renewal is a write, so it happens at most once a day.
    if (session.expiresAt < addDays(now, SESSION_LIFETIME_DAYS - 1)) {
      await renewSession(database, tokenHash, now);
    }
    return session.userId;
  };
}
