import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { dumpTables } from '../../../test/dumpTables.ts';
import { createWaterLog, pullRecords, pushRecords } from '../../../test/records.ts';
import { createTestServer } from '../../../test/testServer.ts';
import { rateLimits } from '../../db/tables.ts';
import { identities } from '../auth/tables.ts';
import { grantPremium } from '../billing/entitlements.ts';
import { runWithQuota } from '../quotas/service.ts';

const server = await createTestServer({ overrides: { mailer: { send: async () => {} } } });

async function createMemberWithData() {
  const member = await server.createMember();
  const { userId, email } = member;
  await pushRecords(member, [createWaterLog()]);
  await server.api.post('/auth/code').send({ email }).expect(204);
  await server.database.insert(identities).values({ userId, provider: 'google', subject: userId });
  await runWithQuota(
    server.dependencies,
    { userId, feature: 'coachMessage', requestId: 'a', content: 'Hi', timeZone: 'UTC' },
    async () => ({ result: null, isCounted: true }),
  );
  await grantPremium(server.database, userId, new Date('2199-01-01'), new Date());
  return member;
}

/** Leaves out what belongs to no member: IP address counters and unlinked token hashes. */
async function dumpMemberTables() {
  const { deleted_sessions, rate_limits, ...tables } = await dumpTables(server.database);
  return { ...tables, rate_limits: rate_limits.filter(({ key }) => !key.includes('PerIp')) };
}

test('a new member is free, with full quotas', async () => {
  const { api, userId, email } = await server.createMember();

  await api.get('/account').expect(200, {
    userId,
    email,
    premiumUntil: null,
    coachMessagesRemaining: 10,
    photoScansRemaining: 3,
  });
});

describe('GET /export', () => {
  test.each([0, 1000, 1001])('is one JSON document with all %i records', async (recordCount) => {
    const member = await server.createMember();
    const records = Array.from({ length: recordCount }, () => createWaterLog());
    await pushRecords(member, records);

    const { body } = await member.api.get('/export').expect(200);

    expect(body).toMatchObject({ format: 'ritu-export', version: 1, records });
  });

  test('leaves out tombstones', async () => {
    const member = await server.createMember();
    await pushRecords(member, [{ ...createWaterLog(), data: null }]);

    expect((await member.api.get('/export')).body.records).toEqual([]);
  });

  test("holds her account, identities and entitlements, and no other member's", async () => {
    await createMemberWithData();
    const member = await createMemberWithData();

    const { body } = await member.api.get('/export');

    expect(body).toMatchObject({
      account: { email: member.email },
      identities: [{ provider: 'google', subject: member.userId }],
      entitlements: [{ source: 'operator', expiresAt: '2199-01-01T00:00:00.000Z' }],
      records: await pullRecords(member),
    });
  });
});

describe('DELETE /account', () => {
  test('leaves every table as it was before she signed up', async () => {
    await createMemberWithData();
    const tablesBefore = await dumpMemberTables();
    const member = await createMemberWithData();

    await member.api.delete('/account').expect(204);

    expect(await dumpMemberTables()).toEqual(tablesBefore);
  });

  test('removes her request counter', async () => {
    const { api, userId } = await server.createMember();
    await server.database.insert(rateLimits).values({ key: `requests:${userId}` });

    await api.delete('/account').expect(204);

    expect(JSON.stringify(await dumpTables(server.database))).not.toContain(userId);
  });

  test('every table with a user_id cascades from users', async () => {
    const { rows } = await server.database.execute(sql`
      select attrelid::regclass::text as name
      from pg_attribute join pg_class on pg_class.oid = attrelid
      where attname = 'user_id' and relkind = 'r' and not exists (
        select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and confdeltype = 'c'
      )`);

    expect(rows).toEqual([{ name: 'users' }]);
  });

  test.each([
    [29, 'account_deleted'],
    [31, 'unauthorized'],
  ])('after %i days, her other phone gets %s', async (dayCount, code) => {
    const member = await server.createMember();
    const otherPhone = await server.createMember({ email: member.email });
    await member.api.delete('/account');
    server.clock.advance(dayCount * millisecondsInDay);

    expect((await otherPhone.api.get('/sync').expect(401)).body.code).toBe(code);
  });

  test('signing in again starts an empty account', async () => {
    const member = await createMemberWithData();
    await member.api.delete('/account');

    expect(await pullRecords(await server.createMember({ email: member.email }))).toEqual([]);
  });
});
