import { hash, randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { createRoot, createSigner } from '../../../test/appleCertificates.ts';
import { createTestServer, type TestMember } from '../../../test/testServer.ts';
import { createAppStore } from './appStore.ts';

const JUNE = Date.parse('2026-06-01');
const JULY = Date.parse('2026-07-01');
const AUGUST = Date.parse('2026-08-01');

const root = await createRoot();
const signer = await createSigner(root);
const rootFingerprint = hash('sha256', Buffer.from(root.certificate.rawData), 'hex');
const appStore = createAppStore({ bundleId: 'app.ritu', allowsSandbox: false, rootFingerprint });
const server = await createTestServer({ overrides: { stores: { app_store: appStore } } });

let member: TestMember;
let transaction: Record<string, unknown>;
beforeEach(async () => {
  server.clock.set('2026-06-12T00:00:00Z');
  member = await server.createMember();
  transaction = {
    bundleId: 'app.ritu',
    environment: 'Production',
    originalTransactionId: randomUUID(),
    appAccountToken: member.userId,
    purchaseDate: JUNE,
    expiresDate: JULY,
    signedDate: JUNE,
  };
});

function submitReceipt(receipt: string, submitter = member) {
  return submitter.api.post('/billing/receipts').send({ store: 'app_store', receipt });
}

async function submitTransaction(changes = {}, submitter = member) {
  return submitReceipt(await signer.sign({ ...transaction, ...changes }), submitter);
}

async function sendNotification(changes: object, data = {}, notificationSigner = signer) {
  const signedTransactionInfo = await signer.sign({ ...transaction, ...changes });
  const signedPayload = await notificationSigner.sign({
    signedDate: JUNE,
    data: { signedTransactionInfo, ...data },
  });
  return server.api.post('/billing/notifications/app-store').send({ signedPayload });
}

async function getPremiumUntil() {
  const { premiumUntil } = (await member.api.get('/account')).body;
  return premiumUntil && Date.parse(premiumUntil);
}

describe('receipts', () => {
  test('a signed transaction grants Premium until it expires', async () => {
    const { body } = await submitTransaction();

    expect(body).toMatchObject({
      premiumUntil: '2026-07-01T00:00:00.000Z',
      coachMessagesRemaining: null,
    });
  });

  test('an expired transaction grants nothing', async () => {
    const { body } = await submitTransaction({ expiresDate: JUNE + 1 });

    expect(body.premiumUntil).toBeNull();
  });

  test.each([
    { bundleId: 'another.app' },
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
    { expiresDate: undefined },
    { signedDate: Date.parse('2027-06-01') },
  ])('refuses a transaction with %o', async (changes) => {
    expect((await submitTransaction(changes)).body.code).toBe('invalid_receipt');
  });

  test.each([{ leafOid: '1.2.3' }, { intermediateOid: '1.2.3' }])(
    'refuses a chain with %o',
    async (oids) => {
      const receipt = await (await createSigner(root, oids)).sign(transaction);

      expect((await submitReceipt(receipt)).body.code).toBe('invalid_receipt');
    },
  );

  test.each([0, 1, 2, 3])(
    "refuses another signer's chain with %i trusted certificates",
    async (trustedCount) => {
      const untrusted = await createSigner(await createRoot());
      const chain = [
        ...untrusted.chain.slice(0, 3 - trustedCount),
        ...signer.chain.slice(3 - trustedCount),
      ];

      const { body } = await submitReceipt(await untrusted.sign(transaction, chain));

      expect(body.code).toBe('invalid_receipt');
    },
  );

  test("refuses a purchase made with another member's account token", async () => {
    const { body } = await submitTransaction({}, await server.createMember());

    expect(body.code).toBe('purchase_bound_to_another_account');
  });

  test('a purchase with no account token goes to one of two concurrent claims', async () => {
    const claimants = [member, await server.createMember()];

    const responses = await Promise.all(
      claimants.map((claimant) => submitTransaction({ appAccountToken: undefined }, claimant)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a new account restores the purchase of a deleted one', async () => {
    await submitTransaction();
    await member.api.delete('/account');

    const { body } = await submitTransaction({}, await server.createMember());

    expect(Date.parse(body.premiumUntil)).toBe(JULY);
  });
});

describe('notifications', () => {
  const renewal = { purchaseDate: JULY, expiresDate: AUGUST, signedDate: JULY };
  const refund = { revocationDate: JUNE + 1, signedDate: JULY + 1 };

  test('a renewal extends Premium', async () => {
    await submitTransaction();

    await sendNotification(renewal);

    expect(await getPremiumUntil()).toBe(AUGUST);
  });

  test('a refund ends Premium, and the earlier receipt does not bring it back', async () => {
    await submitTransaction();

    await sendNotification(refund);
    await submitTransaction();

    expect(await getPremiumUntil()).toBeNull();
  });

  test('a refund of an earlier period leaves the current one', async () => {
    await sendNotification(renewal);

    await sendNotification(refund);

    expect(await getPremiumUntil()).toBe(AUGUST);
  });

  test('refuses a notification from another signer', async () => {
    const { status } = await sendNotification(renewal, {}, await createSigner(await createRoot()));

    expect(status).toBe(401);
  });
});

describe('the billing grace period', () => {
  const GRACE_PERIOD_END = Date.parse('2026-07-17');
  const STATUS = { active: 1, expired: 2, billingGracePeriod: 4, revoked: 5 };

  async function sendStatus(status: number, changes: object) {
    const renewalInfo = { gracePeriodExpiresDate: GRACE_PERIOD_END, signedDate: JULY };
    await sendNotification(changes, { status, signedRenewalInfo: await signer.sign(renewalInfo) });
  }

  beforeEach(async () => {
    await submitTransaction();
    server.clock.set('2026-07-05T00:00:00Z');
    await sendStatus(STATUS.billingGracePeriod, { signedDate: JULY });
  });

  test('keeps Premium after a failed renewal', async () => {
    expect(await getPremiumUntil()).toBe(GRACE_PERIOD_END);
  });

  test('continues when the app submits the expired transaction again', async () => {
    await submitTransaction({ signedDate: JULY + 1 });

    expect(await getPremiumUntil()).toBe(GRACE_PERIOD_END);
  });

  test('continues when an earlier notification arrives late', async () => {
    await sendStatus(STATUS.active, { signedDate: JUNE });

    expect(await getPremiumUntil()).toBe(GRACE_PERIOD_END);
  });

  test('gives way to a recovered renewal', async () => {
    await sendStatus(STATUS.active, {
      purchaseDate: JULY,
      expiresDate: AUGUST,
      signedDate: JULY + 1,
    });

    expect(await getPremiumUntil()).toBe(AUGUST);
  });

  test.each([
    ['she cancels', STATUS.expired, {}],
    ['Apple refunds the last period', STATUS.revoked, { revocationDate: JULY + 1 }],
  ])('ends when %s', async (_name, status, changes) => {
    await sendStatus(status, { ...changes, signedDate: JULY + 1 });

    expect(await getPremiumUntil()).toBeNull();
  });
});
