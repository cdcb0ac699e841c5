import { randomUUID } from 'node:crypto';

import type { WireRecord } from '../src/features/records/schemas.ts';
import type { TestMember } from './testServer.ts';

export function createWaterLog({
  id = randomUUID() as string,
  date = '2026-06-12',
  updatedAt = '2026-06-12T08:00:00.000Z',
  ml = 250,
} = {}): WireRecord {
  return { type: 'waterLog', id, date, updatedAt, data: { at: `${date}T08:00:00.000Z`, ml } };
}

export function putRecord(member: TestMember, { type, id, ...content }: WireRecord) {
  return member.api.put(`/records/${type}/${id}`).send(content);
}

export async function pushRecords(member: TestMember, records: WireRecord[]) {
  for (let start = 0; start < records.length; start += 500) {
    const batch = records.slice(start, start + 500);
    await member.api.post('/records/batch').send({ records: batch }).expect(200);
  }
}

/** Pulls every page from cursor 0. */
export async function pullRecords(member: TestMember, minDate?: string) {
  const records: WireRecord[] = [];
  for (let since = 0, hasMore = true; hasMore;) {
    const { body } = await member.api.get('/sync').query({ since, minDate }).expect(200);
    records.push(...body.records);
    ({ cursor: since, hasMore } = body);
  }
  return records;
}
