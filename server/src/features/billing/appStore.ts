import { z } from 'zod';

import { Problem } from '../../http/problem.ts';
import { verifySignedPayload } from './appleSignatures.ts';
import { createInvalidReceiptProblem, type Purchase, type Store } from './purchases.ts';

/** The SHA-256 fingerprint of Apple Root CA - G3. */
const APPLE_ROOT_FINGERPRINT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

/** The `status` of a subscription whose renewal failed and that Apple says to keep providing. */
const BILLING_GRACE_PERIOD_STATUS = 4;

const EpochMillisecondsSchema = z.number().transform((time) => new Date(time));

const TransactionSchema = z.object({
  bundleId: z.string(),
  environment: z.string(),
  originalTransactionId: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: EpochMillisecondsSchema,
  expiresDate: EpochMillisecondsSchema,
  revocationDate: EpochMillisecondsSchema.optional(),
  signedDate: EpochMillisecondsSchema,
});

const RenewalInfoSchema = z.object({ gracePeriodExpiresDate: EpochMillisecondsSchema });

const NotificationSchema = z.object({
  data: z
    .object({
      status: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

interface AppStoreOptions {
  bundleId: string;
  allowsSandbox: boolean;
  rootFingerprint?: string;
}

export function createAppStore({
  bundleId,
  allowsSandbox,
  rootFingerprint = APPLE_ROOT_FINGERPRINT,
}: AppStoreOptions): Store {
  const environments = allowsSandbox ? ['Production', 'Sandbox'] : ['Production'];

  async function verifyReceipt(signedTransaction: string): Promise<Purchase> {
    const payload = await verifySignedPayload(signedTransaction, rootFingerprint);
    const { data: transaction } = TransactionSchema.safeParse(payload);
    if (!transaction) {
      throw createInvalidReceiptProblem('receipt is not a subscription signed by the App Store.');
    }
    if (transaction.bundleId !== bundleId || !environments.includes(transaction.environment)) {
      throw createInvalidReceiptProblem('receipt is for another bundleId or environment.');
    }
    return {
      source: 'app_store',
      purchaseId: transaction.originalTransactionId,
      accountToken: transaction.appAccountToken,
      purchasedAt: transaction.purchaseDate,
      expiresAt: transaction.revocationDate ?? transaction.expiresDate,
      statedAt: transaction.signedDate,
    };
  }

  async function findGracePeriodEnd(signedRenewalInfo = ''): Promise<Date | null> {
    const payload = await verifySignedPayload(signedRenewalInfo, rootFingerprint);
    return RenewalInfoSchema.safeParse(payload).data?.gracePeriodExpiresDate ?? null;
  }

  return {
    verifyReceipt,

    async verifyNotification(signedPayload) {
      const payload = await verifySignedPayload(signedPayload, rootFingerprint);
      const { data: notification } = NotificationSchema.safeParse(payload);
      if (!notification) {
        throw new Problem(401, 'unauthorized', 'signedPayload is not signed by the App Store.');
      }
      const { status, signedTransactionInfo, signedRenewalInfo } = notification.data ?? {};
      if (!signedTransactionInfo) return null;
      const isInGracePeriod = status === BILLING_GRACE_PERIOD_STATUS;
      return {
        ...(await verifyReceipt(signedTransactionInfo)),
        gracePeriodEndsAt: isInGracePeriod ? await findGracePeriodEnd(signedRenewalInfo) : null,
      };
    },
  };
}
