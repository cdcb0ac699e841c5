import { expect, test } from 'vitest';

import { createWaterLog, pullRecords, pushRecords, putRecord } from '../../../test/records.ts';
import { createTestServer } from '../../../test/testServer.ts';
import type { WireRecord } from './schemas.ts';

const server = await createTestServer();

test('a pull returns only what was written after the cursor', async () => {
  const member = await server.createMember();
  const [deleted, unchanged] = [createWaterLog(), createWaterLog()];
  await pushRecords(member, [deleted, unchanged]);
  const { cursor } = (await member.api.get('/sync?since=0')).body;
  const tombstone = { ...deleted, updatedAt: '2026-06-13T00:00:00.000Z', data: null };
  await pushRecords(member, [tombstone, unchanged]);

  const { body } = await member.api.get('/sync').query({ since: cursor });

  expect(body).toMatchObject({ records: [tombstone], hasMore: false });
});

test('pages return a long history whole and in order', async () => {
  const member = await server.createMember();
  const records = Array.from({ length: 2001 }, () => createWaterLog());
  await pushRecords(member, records);

  expect(await pullRecords(member)).toEqual(records);
});

test('minDate leaves out older logs, but not undated records, cycle days or weights', async () => {
  const member = await server.createMember();
  const oldRecord = {
    id: '2020-01-01',
    date: '2020-01-01',
    updatedAt: '2020-01-01T00:00:00.000Z',
    data: null,
  };
  const expected: WireRecord[] = [
    { ...oldRecord, type: 'habit', date: null },
    { ...oldRecord, type: 'cycleDay' },
    { ...oldRecord, type: 'weightEntry' },
    createWaterLog({ date: '2026-06-01' }),
  ];
  await pushRecords(member, [createWaterLog({ date: '2026-05-31' }), ...expected]);

  expect(await pullRecords(member, '2026-06-01')).toEqual(expected);
});

test('a cursor skips no record while eight writers run', async () => {
  const member = await server.createMember();
  let isWriting = true;
  const writers = Array.from({ length: 8 }, async () => {
    for (let count = 0; count < 25; count++) await putRecord(member, createWaterLog()).expect(200);
  });
  const writing = Promise.all(writers).finally(() => (isWriting = false));

  const pulledIds = new Set<string>();
  for (let since = 0, isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const { body } = await member.api.get('/sync').query({ since });
    for (const { id } of body.records) pulledIds.add(id);
    since = body.cursor;
  }
  await writing;

  expect(pulledIds.size).toBe(200);
});

test("a pull holds no other member's records", async () => {
  await putRecord(await server.createMember(), createWaterLog());

  expect(await pullRecords(await server.createMember())).toEqual([]);
});

test.each(['-1', '1.5', 'abc', '1e30'])('refuses since=%s', async (since) => {
  const member = await server.createMember();

  const { body } = await member.api.get('/sync').query({ since }).expect(400);

  expect(body.errors[0].field).toBe('since');
});
