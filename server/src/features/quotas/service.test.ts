import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { createTestServer, type TestMember } from '../../../test/testServer.ts';
import { runWithQuota } from './service.ts';

const server = await createTestServer();

let member: TestMember;
beforeEach(async () => {
  server.clock.set('2026-06-12T10:00:00Z');
  member = await server.createMember();
});

function scanPhoto(changes = {}, work = async () => ({ result: 'scanned', isCounted: true })) {
  const request = {
    userId: member.userId,
    requestId: randomUUID(),
    content: 'photo',
    timeZone: 'Asia/Kolkata',
  };
  return runWithQuota(server.dependencies, { ...request, feature: 'photoScan', ...changes }, work);
}

/** Returns how many of eight concurrent scans are admitted. */
async function countAdmittedScans(changes = {}) {
  const results = await Promise.allSettled(Array.from({ length: 8 }, () => scanPhoto(changes)));
  return results.filter(({ status }) => status === 'fulfilled').length;
}

async function getRemainingScans() {
  return (await member.api.get('/account')).body.photoScansRemaining;
}

test('concurrent requests do not exceed the limit', async () => {
  expect(await countAdmittedScans()).toBe(3);
});

test('the refusal is a 402 with the next local midnight', async () => {
  await countAdmittedScans();

  await expect(scanPhoto()).rejects.toMatchObject({
    details: { status: 402, code: 'quota_exceeded', resetsAt: '2026-06-12T18:30:00.000Z' },
  });
});

test('each feature has its own counter', async () => {
  await scanPhoto({ feature: 'coachMessage' });

  const { body } = await member.api.get('/account');

  expect(body).toMatchObject({ coachMessagesRemaining: 9, photoScansRemaining: 3 });
});

test('retries of one request count once', async () => {
  expect(await countAdmittedScans({ requestId: 'retried' })).toBe(8);
  expect(await getRemainingScans()).toBe(2);
});

test('a reused request id with other content counts again', async () => {
  await scanPhoto({ requestId: 'reused', content: 'first' });
  await scanPhoto({ requestId: 'reused', content: 'second' });

  expect(await getRemainingScans()).toBe(1);
});

test('an uncounted outcome is refunded', async () => {
  await scanPhoto({}, async () => ({ result: 'no food', isCounted: false }));

  expect(await getRemainingScans()).toBe(3);
});

test('a failure is refunded', async () => {
  await expect(scanPhoto({}, () => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(await getRemainingScans()).toBe(3);
});

test('the counter resets at local midnight', async () => {
  await countAdmittedScans();
  server.clock.set('2026-06-12T18:30:00Z');

  expect(await countAdmittedScans()).toBe(3);
});

test('moving to a time zone where midnight has passed grants nothing', async () => {
  await countAdmittedScans();
  server.clock.set('2026-06-12T13:00:00Z');

  expect(await countAdmittedScans({ timeZone: 'Pacific/Auckland' })).toBe(0);
});

test('moving to a time zone where midnight is near does not shorten the next day', async () => {
  await countAdmittedScans();
  server.clock.set('2026-06-12T18:30:00Z');
  await countAdmittedScans({ timeZone: 'Asia/Karachi' });
  server.clock.set('2026-06-12T19:00:00Z');

  expect(await countAdmittedScans({ timeZone: 'Asia/Karachi' })).toBe(0);
});

test('Premium has no limit', async () => {
  member = await server.createMember({ isPremium: true });

  expect(await countAdmittedScans()).toBe(8);
});
