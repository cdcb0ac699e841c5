import { describe, expect, test } from 'vitest';

import { createWaterLog, pullRecords, putRecord } from '../../../test/records.ts';
import { createTestServer } from '../../../test/testServer.ts';

const server = await createTestServer({ environment: { MAX_RECORDS_PER_MEMBER: '5' } });

const EARLIER = '2026-06-12T08:00:00.000Z';
const LATER = '2026-06-12T08:00:00.001Z';

describe('PUT /records/{type}/{id}', () => {
  test('stores a record that GET then returns', async () => {
    const member = await server.createMember();
    const record = createWaterLog();

    await putRecord(member, record).expect(200, record);

    await member.api.get(`/records/waterLog/${record.id}`).expect(200, record);
  });

  test('a newer write replaces the stored record', async () => {
    const member = await server.createMember();
    const newer = createWaterLog({ id: 'a', updatedAt: LATER, ml: 500 });
    await putRecord(member, createWaterLog({ id: 'a', updatedAt: EARLIER }));

    await putRecord(member, newer).expect(200, newer);

    expect(await pullRecords(member)).toEqual([newer]);
  });

  test.each([EARLIER, LATER])(
    'a write that is not newer (%s) gets the stored record',
    async (updatedAt) => {
      const member = await server.createMember();
      const stored = createWaterLog({ id: 'a', updatedAt: LATER });
      await putRecord(member, stored);

      await putRecord(member, createWaterLog({ id: 'a', updatedAt, ml: 500 })).expect(200, stored);
    },
  );

  test('a late retry does not undo a deletion', async () => {
    const member = await server.createMember();
    const record = createWaterLog({ updatedAt: EARLIER });
    const tombstone = { ...record, updatedAt: LATER, data: null };
    await putRecord(member, tombstone);

    await putRecord(member, record).expect(200, tombstone);
  });

  test('accepts the epoch as updatedAt', async () => {
    const member = await server.createMember();
    const record = createWaterLog({ updatedAt: '1970-01-01T00:00:00.000Z' });

    await putRecord(member, record).expect(200, record);

    expect(await pullRecords(member)).toEqual([record]);
  });

  test('normalizes updatedAt to UTC milliseconds', async () => {
    const member = await server.createMember();

    const { body } = await putRecord(
      member,
      createWaterLog({ updatedAt: '2026-06-12T13:30:00+05:30' }),
    );

    expect(body.updatedAt).toBe(EARLIER);
  });

  test("refuses a stamp over a minute ahead, with the server's time", async () => {
    const member = await server.createMember();
    server.clock.set(EARLIER);

    const response = await putRecord(
      member,
      createWaterLog({ updatedAt: '2026-06-12T08:01:00.001Z' }),
    );

    expect(response.body).toMatchObject({ status: 400, code: 'clock_skew', serverTime: EARLIER });
  });

  test('refuses to change the date of a record', async () => {
    const member = await server.createMember();
    await putRecord(member, createWaterLog({ id: 'a', date: '2026-06-12', updatedAt: EARLIER }));

    const response = await putRecord(
      member,
      createWaterLog({ id: 'a', date: '2026-06-13', updatedAt: LATER }),
    );

    expect(response.body).toMatchObject({ status: 409, code: 'date_immutable' });
  });

  const habit = { name: 'Walk', target: 'daily', createdAt: EARLIER };
  test.each([
    ['data.ml', { data: { at: EARLIER, ml: 0 } }],
    ['date', { date: null }],
    ['date', { date: '2026-02-30' }],
    ['date', { type: 'habit', data: habit }],
    ['updatedAt', { updatedAt: 'yesterday' }],
    ['type', { type: 'constructor' }],
    ['id', { type: 'profile', date: null, data: null }],
    ['id', { type: 'weightEntry', data: { kg: 60 } }],
    ['id', { type: 'habitCheck', id: 'walk:2026-06-12', data: { habitId: 'read' } }],
    ['data.name', { type: 'habit', date: null, data: { ...habit, name: 'a\0b' } }],
    ['data.name', { type: 'habit', date: null, data: { ...habit, name: '\ud83d' } }],
  ])('names the invalid field %s in %j', async (field, changes) => {
    const member = await server.createMember();

    const { body } = await putRecord(member, { ...createWaterLog(), ...changes }).expect(400);

    expect(body.errors).toEqual([{ field, message: expect.any(String) }]);
  });

  test("does not expose or replace another member's record", async () => {
    const [owner, other] = [await server.createMember(), await server.createMember()];
    const record = createWaterLog({ updatedAt: EARLIER });
    await putRecord(owner, record);

    await other.api.get(`/records/waterLog/${record.id}`).expect(404);
    await putRecord(other, { ...record, updatedAt: LATER, data: null }).expect(200);

    expect(await pullRecords(owner)).toEqual([record]);
  });
});

test('concurrent writes of one id by several members each get their own winner', async () => {
  const members = await Promise.all(Array.from({ length: 12 }, () => server.createMember()));
  const records = members.map((_, index) => createWaterLog({ id: 'shared', ml: index + 1 }));

  const responses = await Promise.all(
    members.map((member, index) => putRecord(member, records[index])),
  );

  expect(responses.map(({ body }) => body)).toEqual(records);
  expect((await Promise.all(members.map((member) => pullRecords(member)))).flat()).toEqual(records);
});

describe('POST /records/batch', () => {
  test('answers in request order, and an invalid record fails no other', async () => {
    const member = await server.createMember();
    const [first, last] = [createWaterLog(), createWaterLog()];
    const records = [first, createWaterLog({ ml: -1 }), null, last];

    const { body } = await member.api.post('/records/batch').send({ records }).expect(200);

    expect(body.results).toMatchObject([
      { status: 'stored', record: first },
      { status: 'rejected', problem: { code: 'invalid_request' } },
      { status: 'rejected', problem: { code: 'invalid_request' } },
      { status: 'stored', record: last },
    ]);
  });

  test('duplicates of one id all get the newest', async () => {
    const member = await server.createMember();
    const older = createWaterLog({ id: 'a', updatedAt: EARLIER });
    const newer = createWaterLog({ id: 'a', updatedAt: LATER, ml: 500 });

    const { body } = await member.api
      .post('/records/batch')
      .send({ records: [older, newer, older] });

    expect(body.results).toEqual(Array(3).fill({ status: 'stored', record: newer }));
  });

  test('refuses more than 500 records', async () => {
    const member = await server.createMember();
    const records = Array.from({ length: 501 }, () => createWaterLog());

    const { body } = await member.api.post('/records/batch').send({ records }).expect(400);

    expect(body.errors[0].field).toBe('records');
  });

  test('at the record limit, rejects new records and still stores edits', async () => {
    const member = await server.createMember();
    const records = ['a', 'b', 'c', 'd', 'e'].map((id) =>
      createWaterLog({ id, updatedAt: EARLIER }),
    );
    await member.api.post('/records/batch').send({ records });
    const edit = createWaterLog({ id: 'a', updatedAt: LATER });

    const { body } = await member.api
      .post('/records/batch')
      .send({ records: [createWaterLog(), edit] });

    expect(body.results).toMatchObject([
      { status: 'rejected', problem: { code: 'record_limit_reached' } },
      { status: 'stored', record: edit },
    ]);
  });
});
