import { getTableName, inArray } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { Database } from '../db/connection.ts';
import { rateLimits } from '../db/tables.ts';
import { Problem } from './problem.ts';

export const REQUEST_RULE = { name: 'requests', windowSeconds: 60 };

/** A process adds a member's requests to the shared counter in groups of this size. */
const REQUEST_GROUP_SIZE = 50;

/** Counts one use by `key`, or throws a 429 problem. */
export type RateLimit = (key: string) => Promise<void>;

interface RateLimitRule {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Returns an IPv4 address itself, and an IPv6 address's /64, all of which one client holds. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}

function createSharedLimiter(pool: pg.Pool, rule: RateLimitRule): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rule.name,
    points: rule.maxCount,
    duration: rule.windowSeconds,
  });
}

async function consumePoints(
  limiter: RateLimiterAbstract,
  key: string,
  points: number,
): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key, points);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    const detail = `Too many requests; retry in ${retryAfterSeconds} seconds.`;
    throw new Problem(429, 'rate_limited', detail, { retryAfterSeconds });
  }
}

/** An exact limit that all server processes share. Each use is one database write. */
export function createRateLimit(pool: pg.Pool, rule: RateLimitRule): RateLimit {
  const limiter = createSharedLimiter(pool, rule);
  return async (key) => {
    await consumePoints(limiter, key, 1);
  };
}

/**
 * A limit that is cheap enough for every request. All processes share it, and each may admit up
 * to REQUEST_GROUP_SIZE requests beyond it.
 */
export function createRequestRateLimit(pool: pg.Pool, maxPerMinute: number): RateLimit {
  const local = new RateLimiterMemory({
    points: maxPerMinute,
    duration: REQUEST_RULE.windowSeconds,
  });
  const shared = createSharedLimiter(pool, { ...REQUEST_RULE, maxCount: maxPerMinute });
  return async (key) => {
    const { consumedPoints } = await consumePoints(local, key, 1);
    if (consumedPoints % REQUEST_GROUP_SIZE !== 0) return;
    try {
      await consumePoints(shared, key, REQUEST_GROUP_SIZE);
    } catch (error) {
      if (error instanceof Problem) await local.block(key, error.details.retryAfterSeconds ?? 1);
      throw error;
    }
  };
}

/** Deletes the shared counters of `key` under each of `rules`. */
export async function deleteRateLimitCounters(
  database: Database,
  rules: Pick<RateLimitRule, 'name'>[],
  key: string,
): Promise<void> {
  const storedKeys = rules.map(({ name }) => `${name}:${key}`);
  await database.delete(rateLimits).where(inArray(rateLimits.key, storedKeys));
}
