import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/connection.ts';
import { Problem } from '../../http/problem.ts';
import { users } from '../auth/tables.ts';
import { type Entitlement, findEntitlementOwner, saveEntitlement } from './entitlements.ts';

export const StoreNameSchema = z.enum(['app_store', 'google_play']);

type StoreName = z.output<typeof StoreNameSchema>;

/** What a store states about one subscription. */
export interface Purchase {
  source: StoreName;
  purchaseId: string;
  /** The user id that the app gave the store. A purchase made outside the app has none. */
  accountToken?: string;
  purchasedAt: Date;
  expiresAt: Date;
  statedAt: Date;
  /** The end of the billing grace period. Null if there is none; absent if the store does not say. */
  gracePeriodEndsAt?: Date | null;
  /** The subscription that this one replaces after a change of plan. */
  replacedPurchaseId?: string;
  /** Present if the store awaits confirmation that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface Store {
  /** Throws a problem unless `receipt` is a genuine purchase of this app. */
  verifyReceipt: (receipt: string) => Promise<Purchase>;
  /** Returns null for a genuine notification that concerns no subscription. */
  verifyNotification: (payload: string, authorization?: string) => Promise<Purchase | null>;
}

export type Stores = Partial<Record<StoreName, Store>>;

export function createInvalidReceiptProblem(detail: string): Problem {
  return new Problem(400, 'invalid_receipt', detail);
}

export function getStore(stores: Stores, name: StoreName): Store {
  const store = stores[name];
  if (!store) throw new Problem(400, 'store_not_configured', `store ${name} is not configured.`);
  return store;
}

/** Returns the member who holds the purchase or made it, if her account still exists. */
async function findPurchaseOwner(
  database: Database,
  purchase: Purchase,
): Promise<string | undefined> {
  const holderId = await findEntitlementOwner(database, purchase.source, purchase.purchaseId);
  if (holderId) return holderId;
  const { data: buyerId } = z.uuid().safeParse(purchase.accountToken?.toLowerCase());
  return buyerId && (await database.$count(users, eq(users.userId, buyerId))) > 0
    ? buyerId
    : undefined;
}

function listEntitlements(purchase: Purchase, userId: string): Entitlement[] {
  const { source, purchaseId, purchasedAt, expiresAt, statedAt } = purchase;
  const subscription = { userId, source, purchaseId, purchasedAt, expiresAt, statedAt };
  const entitlements = [subscription];
  if (purchase.replacedPurchaseId) {
    // With the newer `purchasedAt`, no later statement about the old purchase revives it.
    const retired = { purchaseId: purchase.replacedPurchaseId, expiresAt: purchasedAt };
    entitlements.push({ ...subscription, ...retired });
  }
  if (purchase.gracePeriodEndsAt !== undefined) {
    // It has its own row, so that a later receipt, which does not state it, does not end it.
    entitlements.push({
      ...subscription,
      purchaseId: `${purchaseId}/grace`,
      expiresAt: purchase.gracePeriodEndsAt ?? purchasedAt,
    });
  }
  return entitlements;
}

async function savePurchase(database: Database, purchase: Purchase, userId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const entitlement of listEntitlements(purchase, userId)) {
      await saveEntitlement(transaction, entitlement);
    }
  });
  await purchase.acknowledge?.();
}

/** Binds the purchase to the member, or throws a 409 problem if it belongs to another. */
export async function claimPurchase(
  database: Database,
  purchase: Purchase,
  userId: string,
): Promise<void> {
  await savePurchase(database, purchase, (await findPurchaseOwner(database, purchase)) ?? userId);
  // Checked after saving, so that only one of two concurrent claims succeeds.
  if ((await findPurchaseOwner(database, purchase)) !== userId) {
    throw new Problem(
      409,
      'purchase_bound_to_another_account',
      'receipt belongs to another account.',
    );
  }
}

/** Applies a renewal, expiry or refund. A purchase with no owner waits for a member's claim. */
export async function updatePurchase(database: Database, purchase: Purchase): Promise<void> {
  const ownerId = await findPurchaseOwner(database, purchase);
  if (ownerId) await savePurchase(database, purchase, ownerId);
}
