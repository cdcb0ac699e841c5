import { randomUUID } from 'node:crypto';

import { addMonths } from 'date-fns';

import type { IdentityProvider } from '../src/features/auth/identities.ts';
import { createInvalidTokenProblem } from '../src/features/auth/identityTokens.ts';
import {
  createInvalidReceiptProblem,
  type Purchase,
  type Store,
} from '../src/features/billing/purchases.ts';

/** Accepts an address at ritu.test as the identity token. */
export const fakeIdentityProvider: IdentityProvider = {
  async verify({ identityToken }) {
    if (!/^[a-z\d.+-]+@ritu\.test$/.test(identityToken)) {
      throw createInvalidTokenProblem('identityToken must be an address at ritu.test.');
    }
    return { subject: identityToken, email: identityToken };
  },
};

/** Takes any receipt without "invalid" as a new purchase of a month, or a year if it says so. */
export function createFakeStore(source: Purchase['source']): Store {
  return {
    async verifyReceipt(receipt) {
      if (receipt.includes('invalid')) throw createInvalidReceiptProblem('receipt is invalid.');
      const now = new Date();
      const expiresAt = addMonths(now, /year|annual/.test(receipt) ? 12 : 1);
      return { source, purchaseId: randomUUID(), purchasedAt: now, expiresAt, statedAt: now };
    },
    verifyNotification: async () => null,
  };
}
