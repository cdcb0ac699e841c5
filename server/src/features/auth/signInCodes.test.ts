import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { millisecondsInMinute } from 'date-fns/constants';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { dumpTables } from '../../../test/dumpTables.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { rateLimits } from '../../db/tables.ts';

const lastMessageByRecipient = new Map<string, string>();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('refused') ? new Error() : null),
  async onData(stream, { envelope }, done) {
    lastMessageByRecipient.set(envelope.rcptTo[0].address, await text(stream));
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtpServer.close());

const smtpPort = (smtpServer.server.address() as AddressInfo).port;
const server = await createTestServer({
  environment: { SMTP_URL: `smtp://127.0.0.1:${smtpPort}`, LOG_LEVEL: 'silent' },
});

let email: string;
beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.database.delete(rateLimits);
});

async function requestCode() {
  await server.api.post('/auth/code').send({ email }).expect(204);
  return /Enter (\d{6})/.exec(lastMessageByRecipient.get(email)!)![1];
}

function verifyCode(code: string, address = email) {
  return server.api.post('/auth/verify').send({ email: address, code });
}

async function submitWrongCodes(code: string, attemptCount: number) {
  const wrongCode = code === '111111' ? '222222' : '111111';
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    expect((await verifyCode(wrongCode).expect(400)).body.code).toBe('invalid_code');
  }
}

test('the mailed code opens a session', async () => {
  const { body: session } = await verifyCode(await requestCode()).expect(200);

  const { body: account } = await server.createClient(session.token).get('/account').expect(200);

  expect(account).toMatchObject({ userId: session.userId, email });
});

test('an address in another case reaches the same account', async () => {
  const member = await server.createMember({ email });

  const { body } = await verifyCode(await requestCode(), ` ${email.toUpperCase()} `);

  expect(body.userId).toBe(member.userId);
});

test('a code works once, even for concurrent requests', async () => {
  const code = await requestCode();

  const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  server.clock.advance(10 * millisecondsInMinute);

  expect((await verifyCode(code)).body.code).toBe('code_expired');
});

test('the fifth attempt can succeed', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 4);

  await verifyCode(code).expect(200);
});

test('the sixth attempt fails even with the correct code', async () => {
  const code = await requestCode();
  await submitWrongCodes(code, 5);

  expect((await verifyCode(code)).body.code).toBe('code_expired');
});

test('a resend does not reset the attempts of an address', async () => {
  for (let round = 0; round < 3; round++) await submitWrongCodes(await requestCode(), 5);

  await verifyCode(await requestCode()).expect(429);
});

test('the sixth mail to an address in an hour is refused with Retry-After', async () => {
  for (let round = 0; round < 5; round++) await requestCode();

  const response = await server.api.post('/auth/code').send({ email }).expect(429);

  expect(response.body.code).toBe('rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
});

test('one IP address is limited, whatever X-Forwarded-For claims', async () => {
  for (let index = 0; index < 60; index++) {
    const request = server.api.post('/auth/code').set('X-Forwarded-For', `192.0.2.${index}`);
    await request.send({ email: 'refused@example.com' });
  }

  const { status } = await server.api.post('/auth/code').send({ email });

  expect(status).toBe(429);
});

test('a refusal by the mail server is a 503', async () => {
  const { body } = await server.api.post('/auth/code').send({ email: 'refused@example.com' });

  expect(body).toMatchObject({ status: 503, code: 'mail_unavailable' });
});

test('a pending code and its address are not stored in plain text', async () => {
  const code = await requestCode();

  const tables = JSON.stringify(await dumpTables(server.database));

  expect(tables).not.toContain(`"${code}"`);
  expect(tables).not.toContain(email);
});
