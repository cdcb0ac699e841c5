import { max } from 'date-fns';
import { z } from 'zod';

import { Problem } from '../../http/problem.ts';
import {
  createTokenVerifier,
  getVerifiedEmail,
  GOOGLE_ISSUERS,
  GOOGLE_KEYS_URL,
} from '../auth/identityTokens.ts';
import {
  createGooglePlayApi,
  type GooglePlayApiOptions,
  type Subscription,
} from './googlePlayApi.ts';
import { createInvalidReceiptProblem, type Purchase, type Store } from './purchases.ts';

const EPOCH = new Date(0);

/** A cancelled subscription was paid for until its expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const PurchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();

const NotificationSchema = z.object({
  subscriptionNotification: PurchaseReferenceSchema,
  voidedPurchaseNotification: PurchaseReferenceSchema,
});

interface GooglePlayOptions extends GooglePlayApiOptions {
  allowsSandbox: boolean;
  /** The audience of the Pub/Sub push subscription, which authenticates as `clientEmail`. */
  notificationAudience: string;
  keysUrl?: string;
}

function getExpiry({ subscriptionState, lineItems }: Subscription): Date {
  if (!ENTITLED_STATES.includes(subscriptionState)) return EPOCH;
  return max([EPOCH, ...lineItems.map(({ expiryTime }) => expiryTime ?? EPOCH)]);
}

function decodeNotification(base64Data: string): z.output<typeof NotificationSchema> {
  try {
    return NotificationSchema.parse(JSON.parse(Buffer.from(base64Data, 'base64').toString()));
  } catch {
    throw new Problem(400, 'invalid_request', 'message.data is not a Google Play notification.');
  }
}

export function createGooglePlay(options: GooglePlayOptions, getNow: () => Date): Store {
  const api = createGooglePlayApi(options);
  const verifyPushToken = createTokenVerifier({
    keysUrl: options.keysUrl ?? GOOGLE_KEYS_URL,
    issuer: GOOGLE_ISSUERS,
    audience: options.notificationAudience,
  });

  async function findPurchase(purchaseToken: string): Promise<Purchase | null> {
    const statedAt = getNow();
    const subscription = await api.getSubscription(purchaseToken);
    if (!subscription || (subscription.testPurchase && !options.allowsSandbox)) return null;

    const expiresAt = getExpiry(subscription);
    const productId = subscription.lineItems[0]?.productId;
    const awaitsAcknowledgement =
      expiresAt > statedAt && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      source: 'google_play',
      purchaseId: purchaseToken,
      accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      purchasedAt: subscription.startTime ?? EPOCH,
      expiresAt,
      statedAt,
      replacedPurchaseId: subscription.startTime && subscription.linkedPurchaseToken,
      acknowledge:
        productId && awaitsAcknowledgement
          ? () => api.acknowledgeSubscription(productId, purchaseToken)
          : undefined,
    };
  }

  return {
    async verifyReceipt(purchaseToken) {
      const purchase = await findPurchase(purchaseToken);
      if (!purchase) {
        throw createInvalidReceiptProblem('receipt is not a Google Play subscription.');
      }
      return purchase;
    },

    /** A notification only names a purchase; its state is then read from Google Play. */
    async verifyNotification(base64Data, authorization = '') {
      const claims = await verifyPushToken(authorization.replace(/^Bearer /i, ''));
      if (!claims || getVerifiedEmail(claims) !== options.clientEmail) {
        throw new Problem(
          401,
          'unauthorized',
          'The bearer token is not that of the Pub/Sub subscription.',
        );
      }
      const notification = decodeNotification(base64Data);
      const reference =
        notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return reference ? findPurchase(reference.purchaseToken) : null;
    },
  };
}
