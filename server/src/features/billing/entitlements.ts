import { and, eq, max, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { entitlements } from './tables.ts';

export type Entitlement = typeof entitlements.$inferSelect;

/**
 * Stores `entitlement`; an existing one keeps its member. Statements can arrive in any order, so
 * the one about the latest period wins, and then the one made last.
 */
export async function saveEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  const { purchasedAt, expiresAt, statedAt } = entitlement;
  await database
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({
      target: [entitlements.source, entitlements.purchaseId],
      set: { purchasedAt, expiresAt, statedAt },
      setWhere: sql`(${entitlements.purchasedAt}, ${entitlements.statedAt}) <= (excluded.purchased_at, excluded.stated_at)`,
    });
}

export async function findEntitlementOwner(
  database: Database,
  source: Entitlement['source'],
  purchaseId: string,
): Promise<string | undefined> {
  const [row] = await database
    .select({ userId: entitlements.userId })
    .from(entitlements)
    .where(and(eq(entitlements.source, source), eq(entitlements.purchaseId, purchaseId)));
  return row?.userId;
}

/** Replaces the member's operator grant. Her store subscriptions are unaffected. */
export async function grantPremium(
  database: Database,
  userId: string,
  expiresAt: Date,
  now: Date,
): Promise<void> {
  await saveEntitlement(database, {
    userId,
    source: 'operator',
    purchaseId: userId,
    purchasedAt: now,
    expiresAt,
    statedAt: now,
  });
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
