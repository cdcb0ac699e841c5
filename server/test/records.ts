import type { WireRecord } from '../src/features/records/schemas.ts';
import { createRecordClient } from '../tools/recordClient.ts';
import type { TestMember } from './testServer.ts';

export { createWaterLog } from '../tools/recordClient.ts';

export function putRecord(member: TestMember, { type, id, ...content }: WireRecord) {
  return member.api.put(`/records/${type}/${id}`).send(content);
}

export function pushRecords(member: TestMember, records: WireRecord[]) {
  return createRecordClient(member.serverUrl, member.token).pushRecords(records);
}

export async function pullRecords(member: TestMember, minDate?: string) {
  return (await createRecordClient(member.serverUrl, member.token).pullRecords(minDate)).records;
}
