import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { jwtVerify } from 'jose';
import { beforeEach, describe, expect, test } from 'vitest';

import { createMockServer } from '../../../test/mockServer.ts';
import { createTestServer, type TestMember } from '../../../test/testServer.ts';
import { createTokenIssuer } from '../../../test/tokenIssuer.ts';
import { createGooglePlay } from './googlePlay.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.ritu/purchases';
const CLIENT_EMAIL = 'billing@ritu.example';
const AUDIENCE = 'ritu-billing';
const JULY = '2026-07-01T00:00:00.000Z';
const AUGUST = '2026-08-01T00:00:00.000Z';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const pushIssuer = await createTokenIssuer();
const subscriptions = new Map<string, object>();
const acknowledgedPaths: string[] = [];

const mock = await createMockServer();
mock.app.get('/keys', (_request, response) => response.json(pushIssuer.keySet));
mock.app.post('/token', async (request, response) => {
  const { payload } = await jwtVerify(request.body.assertion, publicKey, { issuer: CLIENT_EMAIL });
  response.json({ access_token: payload.scope });
});
mock.app.use((request, response, next) => {
  const hasScope = request.headers.authorization?.endsWith('/auth/androidpublisher');
  return hasScope ? next() : response.sendStatus(401);
});
mock.app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
  if (params.token === 'outage') return response.sendStatus(500);
  response
    .status(subscriptions.has(params.token) ? 200 : 400)
    .json(subscriptions.get(params.token));
});
mock.app.post(`${PURCHASES_PATH}/subscriptions/premium/tokens/:action`, ({ params }, response) => {
  acknowledgedPaths.push(params.action);
  response.end();
});

const googlePlay = createGooglePlay(
  {
    packageName: 'app.ritu',
    clientEmail: CLIENT_EMAIL,
    privateKey,
    notificationAudience: AUDIENCE,
    allowsSandbox: false,
    apiUrl: mock.url,
    tokenUrl: `${mock.url}/token`,
    keysUrl: `${mock.url}/keys`,
  },
  () => server.clock.getNow(),
);
const server = await createTestServer({
  environment: { LOG_LEVEL: 'silent' },
  overrides: { stores: { google_play: googlePlay } },
});

let member: TestMember;
let purchaseToken: string;
beforeEach(async () => {
  server.clock.set('2026-06-12T00:00:00Z');
  member = await server.createMember();
  purchaseToken = randomUUID();
});

function setSubscription({
  token = purchaseToken,
  state = 'ACTIVE',
  expiryTime = JULY,
  ...fields
} = {}) {
  subscriptions.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: '2026-06-01T00:00:00Z',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: member.userId },
    lineItems: [{ productId: 'premium', expiryTime }],
    ...fields,
  });
}

function submitReceipt(receipt = purchaseToken, submitter = member) {
  return submitter.api.post('/billing/receipts').send({ store: 'google_play', receipt });
}

async function sendNotification(notification: object | undefined, email = CLIENT_EMAIL) {
  const claims = {
    iss: 'https://accounts.google.com',
    aud: AUDIENCE,
    sub: '1',
    email,
    email_verified: true,
  };
  return server.api
    .post('/billing/notifications/google-play')
    .auth(await pushIssuer.signToken(claims), { type: 'bearer' })
    .send({ message: { data: btoa(JSON.stringify(notification)) } });
}

async function getPremiumUntil() {
  return (await member.api.get('/account')).body.premiumUntil;
}

describe('receipts', () => {
  test.each([
    ['ACTIVE', JULY],
    ['IN_GRACE_PERIOD', JULY],
    ['CANCELED', JULY],
    ['PENDING', null],
    ['ON_HOLD', null],
    ['EXPIRED', null],
  ])('a subscription in state %s gives premiumUntil %s', async (state, expected) => {
    setSubscription({ state });

    expect((await submitReceipt()).body.premiumUntil).toBe(expected);
  });

  test('acknowledges a delivered purchase', async () => {
    setSubscription();

    await submitReceipt();

    expect(acknowledgedPaths).toContain(`${purchaseToken}:acknowledge`);
  });

  test('refuses an unknown purchase token', async () => {
    expect((await submitReceipt()).body.code).toBe('invalid_receipt');
  });

  test('refuses a test purchase', async () => {
    setSubscription({ testPurchase: {} });

    expect((await submitReceipt()).body.code).toBe('invalid_receipt');
  });

  test("refuses another member's purchase", async () => {
    setSubscription();

    await submitReceipt(purchaseToken, await server.createMember()).expect(409);
  });

  test("an outage is a 503 that gives Google Play's status", async () => {
    const { body } = await submitReceipt('outage').expect(503);

    expect(body.detail).toContain('status 500');
  });

  test('a change of plan retires the linked purchase for good', async () => {
    setSubscription({ expiryTime: AUGUST });
    await submitReceipt();
    setSubscription({
      token: 'new',
      linkedPurchaseToken: purchaseToken,
      startTime: '2026-06-10T00:00:00Z',
    });

    await submitReceipt('new');
    await submitReceipt();

    expect(await getPremiumUntil()).toBe(JULY);
  });
});

describe('notifications', () => {
  test('a renewal extends Premium', async () => {
    setSubscription();
    await submitReceipt();
    setSubscription({ expiryTime: AUGUST });

    await sendNotification({ subscriptionNotification: { purchaseToken } });

    expect(await getPremiumUntil()).toBe(AUGUST);
  });

  test('a refund that revokes the subscription ends Premium', async () => {
    setSubscription();
    await submitReceipt();
    setSubscription({ state: 'EXPIRED' });

    await sendNotification({ voidedPurchaseNotification: { purchaseToken } });

    expect(await getPremiumUntil()).toBeNull();
  });

  test('accepts a test notification', async () => {
    expect((await sendNotification({ testNotification: {} })).status).toBe(204);
  });

  test('refuses data that is not JSON', async () => {
    expect((await sendNotification(undefined)).status).toBe(400);
  });

  test('refuses a notification from another service account', async () => {
    expect((await sendNotification({ testNotification: {} }, 'other@example.com')).status).toBe(
      401,
    );
  });
});
