import { eq } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies.ts';
import { deleteRateLimitCounters, REQUEST_RULE } from '../../http/rateLimit.ts';
import { revokeIdentities } from '../auth/identities.ts';
import { createAccountDeletedProblem, markSessionsDeleted } from '../auth/sessions.ts';
import { deleteSignInState } from '../auth/signInCodes.ts';
import { users } from '../auth/tables.ts';
import { getPremiumUntil } from '../billing/entitlements.ts';
import { getRemainingQuota } from '../quotas/service.ts';
import type { QuotaFeature } from '../quotas/tables.ts';
import type { Account } from './schemas.ts';

export async function getAccount(
  { database, getNow }: Dependencies,
  userId: string,
): Promise<Account> {
  const now = getNow();
  const [user] = await database.select().from(users).where(eq(users.userId, userId));
  if (!user) throw createAccountDeletedProblem();
  const premiumUntil = await getPremiumUntil(database, userId, now);
  const getRemainingCount = async (feature: QuotaFeature): Promise<number | null> =>
    premiumUntil ? null : getRemainingQuota(database, userId, feature, now);
  return {
    userId,
    email: user.email,
    premiumUntil: premiumUntil?.toISOString() ?? null,
    coachMessagesRemaining: await getRemainingCount('coachMessage'),
    photoScansRemaining: await getRemainingCount('photoScan'),
  };
}

/** Deletes every row of the member in one transaction; member tables cascade from `users`. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { config, database, getNow } = dependencies;
  await revokeIdentities(dependencies, userId);
  await database.transaction(async (transaction) => {
    await markSessionsDeleted(transaction, userId, getNow());
    const [user] = await transaction.delete(users).where(eq(users.userId, userId)).returning();
    if (user?.email) await deleteSignInState(transaction, config.SERVER_SECRET, user.email);
    await deleteRateLimitCounters(transaction, [REQUEST_RULE], userId);
  });
}
