import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { AccountSchema } from '../account/schemas.ts';
import { getAccount } from '../account/service.ts';
import { claimPurchase, getStore, StoreNameSchema, updatePurchase } from './purchases.ts';

/** A JWS or a purchase token. The first character rules out the path segments `.` and `..`. */
const ReceiptSchema = z
  .string()
  .max(32_768)
  .regex(/^[\w-][\w.:+/=-]*$/, 'must be a signed transaction or a purchase token');

export const billingRoutes = [
  defineRoute({
    operationId: 'submitReceipt',
    summary: 'Verify a signed App Store transaction or a Google Play purchase token',
    method: 'post',
    path: '/billing/receipts',
    access: 'member',
    body: z.object({ store: StoreNameSchema, receipt: ReceiptSchema }),
    response: AccountSchema,
    problems: [409, 503],
    async handle({ body, userId }, dependencies) {
      const purchase = await getStore(dependencies.stores, body.store).verifyReceipt(body.receipt);
      await claimPurchase(dependencies.database, purchase, userId);
      return getAccount(dependencies, userId);
    },
  }),

  defineRoute({
    operationId: 'receiveAppStoreNotification',
    summary: "Receive an App Store Server Notification, authenticated by Apple's signature",
    method: 'post',
    path: '/billing/notifications/app-store',
    access: 'public',
    body: z.object({ signedPayload: z.string() }),
    response: null,
    problems: [401],
    async handle({ body }, { database, stores }) {
      const purchase = await getStore(stores, 'app_store').verifyNotification(body.signedPayload);
      if (purchase) await updatePurchase(database, purchase);
    },
  }),

  defineRoute({
    operationId: 'receiveGooglePlayNotification',
    summary: "Receive a Google Play notification, authenticated by Pub/Sub's OpenID token",
    method: 'post',
    path: '/billing/notifications/google-play',
    access: 'public',
    body: z.object({ message: z.object({ data: z.base64() }) }),
    response: null,
    problems: [401, 503],
    async handle({ body, request }, { database, stores }) {
      const store = getStore(stores, 'google_play');
      const purchase = await store.verifyNotification(
        body.message.data,
        request.headers.authorization,
      );
      if (purchase) await updatePurchase(database, purchase);
    },
  }),
];
