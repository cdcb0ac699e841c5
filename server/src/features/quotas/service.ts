import { createHmac } from 'node:crypto';

import { tz } from '@date-fns/tz';
import { addDays, addHours, max, startOfDay } from 'date-fns';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { Problem } from '../../http/problem.ts';
import { getPremiumUntil } from '../billing/entitlements.ts';
import { quotaCounters, type QuotaFeature, quotaUses } from './tables.ts';

const DAILY_LIMITS: Record<QuotaFeature, number> = { coachMessage: 10, photoScan: 3 };

/** The length of the day on which daylight saving time begins. */
const MIN_HOURS_BETWEEN_RESETS = 23;

const RETRY_WINDOW_DAYS = 30;

interface QuotaRequest {
  userId: string;
  feature: QuotaFeature;
  requestId: string;
  /** The message or photo. A reused `requestId` with other content is a new request. */
  content: string | Buffer;
  timeZone: string;
}

type Counter = Pick<typeof quotaCounters.$inferSelect, 'usedCount' | 'resetsAt'>;

function matchCounter(userId: string, feature: QuotaFeature): SQL | undefined {
  return and(eq(quotaCounters.userId, userId), eq(quotaCounters.feature, feature));
}

/** Returns `counter`, or a new one if it has reset. Changing `timeZone` brings no earlier reset. */
function getCurrentCounter(counter: Counter | undefined, now: Date, timeZone: string): Counter {
  if (counter && counter.resetsAt > now) return counter;
  const nextMidnight = startOfDay(addDays(now, 1, { in: tz(timeZone) }));
  const earliestReset = counter ? addHours(counter.resetsAt, MIN_HOURS_BETWEEN_RESETS) : now;
  return { usedCount: 0, resetsAt: new Date(max([nextMidnight, earliestReset]).getTime()) };
}

/** Counts the request and returns its counter's reset instant, or null if it is a retry. */
async function consumeQuota(
  database: Database,
  { userId, feature, timeZone }: QuotaRequest,
  requestHash: string,
  now: Date,
): Promise<Date | null> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(quotaUses)
      .values({ userId, requestHash, expiresAt: addDays(now, RETRY_WINDOW_DAYS) })
      .onConflictDoNothing();
    if (rowCount === 0) return null;

    // The upsert changes nothing in an existing row; it locks it until the transaction ends.
    const [storedCounter] = await transaction
      .insert(quotaCounters)
      .values({ userId, feature, usedCount: 0, resetsAt: new Date(0) })
      .onConflictDoUpdate({
        target: [quotaCounters.userId, quotaCounters.feature],
        set: { feature },
      })
      .returning();
    const { usedCount, resetsAt } = getCurrentCounter(storedCounter, now, timeZone);
    if (usedCount >= DAILY_LIMITS[feature]) {
      const detail = `The daily ${feature} limit of ${DAILY_LIMITS[feature]} is reached.`;
      throw new Problem(402, 'quota_exceeded', detail, { resetsAt: resetsAt.toISOString() });
    }
    await transaction
      .update(quotaCounters)
      .set({ usedCount: usedCount + 1, resetsAt })
      .where(matchCounter(userId, feature));
    return resetsAt;
  });
}

async function refundQuota(
  database: Database,
  { userId, feature }: QuotaRequest,
  requestHash: string,
  resetsAt: Date,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction
      .delete(quotaUses)
      .where(and(eq(quotaUses.userId, userId), eq(quotaUses.requestHash, requestHash)));
    await transaction
      .update(quotaCounters)
      .set({ usedCount: sql`${quotaCounters.usedCount} - 1` })
      .where(and(matchCounter(userId, feature), eq(quotaCounters.resetsAt, resetsAt)));
  });
}

/**
 * Runs `work` as one use of a free member's daily quota, or throws a 402 problem. The use is
 * refunded if `work` throws or returns `isCounted: false`.
 */
export async function runWithQuota<Result>(
  { config, database, getNow }: Pick<Dependencies, 'config' | 'database' | 'getNow'>,
  request: QuotaRequest,
  work: () => Promise<{ result: Result; isCounted: boolean }>,
): Promise<Result> {
  const now = getNow();
  if (await getPremiumUntil(database, request.userId, now)) return (await work()).result;

  const requestHash = createHmac('sha256', config.SERVER_SECRET)
    .update(`${request.feature}/${request.requestId}/`)
    .update(request.content)
    .digest('base64url');
  const resetsAt = await consumeQuota(database, request, requestHash, now);
  let isCounted = false;
  try {
    const outcome = await work();
    isCounted = outcome.isCounted;
    return outcome.result;
  } finally {
    if (resetsAt && !isCounted) await refundQuota(database, request, requestHash, resetsAt);
  }
}

/** Returns how many uses of `feature` a free member has left at `now`. */
export async function getRemainingQuota(
  database: Database,
  userId: string,
  feature: QuotaFeature,
  now: Date,
): Promise<number> {
  const [counter] = await database
    .select()
    .from(quotaCounters)
    .where(matchCounter(userId, feature));
  return DAILY_LIMITS[feature] - (counter && counter.resetsAt > now ? counter.usedCount : 0);
}
