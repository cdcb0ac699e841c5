import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { fetchUpstream } from '../../http/upstream.ts';

const SubscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  /** Absent while the first payment is pending. */
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

export type Subscription = z.output<typeof SubscriptionSchema>;

export interface GooglePlayApiOptions {
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl?: string;
  apiUrl?: string;
}

interface GooglePlayApi {
  /** Returns null if Google Play does not know `purchaseToken` for this app. */
  getSubscription: (purchaseToken: string) => Promise<Subscription | null>;
  acknowledgeSubscription: (productId: string, purchaseToken: string) => Promise<void>;
}

export function createGooglePlayApi({
  packageName,
  clientEmail,
  privateKey,
  tokenUrl = 'https://oauth2.googleapis.com/token',
  apiUrl = 'https://androidpublisher.googleapis.com',
}: GooglePlayApiOptions): GooglePlayApi {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function createHeaders(): Promise<Record<string, string>> {
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const response = await fetchUpstream(tokenUrl, { method: 'POST', body });
    const grant = z.object({ access_token: z.string() }).parse(await response.json());
    return { Authorization: `Bearer ${grant.access_token}`, 'Content-Type': 'application/json' };
  }

  return {
    async getSubscription(purchaseToken) {
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await fetchUpstream(
        url,
        { headers: await createHeaders() },
        [400, 404, 410],
      );
      return response.ok ? SubscriptionSchema.parse(await response.json()) : null;
    },

    async acknowledgeSubscription(productId, purchaseToken) {
      const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      await fetchUpstream(url, { method: 'POST', headers: await createHeaders(), body: '{}' });
    },
  };
}
