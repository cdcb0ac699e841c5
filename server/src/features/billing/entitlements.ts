import { and, eq, lte, max } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { entitlements } from './tables.ts';

type Entitlement = typeof entitlements.$inferSelect;

/** Stores `entitlement`, unless it is older than the stored one or belongs to another member. */
export async function saveEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  const { userId, expiresAt, statedAt } = entitlement;
  await database
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({
      target: [entitlements.source, entitlements.purchaseId],
      set: { expiresAt, statedAt },
      setWhere: and(eq(entitlements.userId, userId), lte(entitlements.statedAt, statedAt)),
    });
}

/** Replaces the member's operator grant. Her store subscriptions are unaffected. */
export async function grantPremium(
  database: Database,
  userId: string,
  expiresAt: Date,
  now: Date,
): Promise<void> {
  const source = 'operator';
  await saveEntitlement(database, { userId, source, purchaseId: userId, expiresAt, statedAt: now });
}

/** Returns when the member's Premium ends, or null if she is not Premium at `now`. */
export async function getPremiumUntil(
  database: Database,
  userId: string,
  now: Date,
): Promise<Date | null> {
  const [row] = await database
    .select({ expiresAt: max(entitlements.expiresAt) })
    .from(entitlements)
    .where(eq(entitlements.userId, userId));
  return row?.expiresAt && row.expiresAt > now ? row.expiresAt : null;
}
