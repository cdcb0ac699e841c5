import { chunk } from 'es-toolkit';

import type { SyncRecord } from '@/domain/records';

import { isConnectionError } from './api/ApiError';
import type { Member } from './auth/member';

const EXPORT_TIMEOUT_MS = 120_000;
const RECORDS_PER_CHUNK = 1000;

interface MemberExport {
  chunks: Iterable<string>;
  /** False if the server was unreachable, so the export holds only what this phone has. */
  hasServerData: boolean;
}

function* generateChunks(sections: object, records: SyncRecord[]): Generator<string> {
  yield `${JSON.stringify(sections).slice(0, -1)},"records":[\n`;
  for (const [index, group] of chunk(records, RECORDS_PER_CHUNK).entries()) {
    yield (index > 0 ? ',\n' : '') + group.map((record) => JSON.stringify(record)).join(',\n');
  }
  yield '\n]}\n';
}

/** The server's export, with each record replaced by this phone's copy where that is newer. */
export async function createMemberExport(
  { api, records }: Pick<Member, 'api' | 'records'>,
  now: Date,
): Promise<MemberExport> {
  const serverExport = await api
    .request('get', '/export', { timeoutMs: EXPORT_TIMEOUT_MS })
    .catch((error: unknown) => {
      if (!isConnectionError(error)) throw error;
    });
  const { records: serverRecords = [], ...serverSections } = serverExport ?? {};

  const newestRecords = new Map<string, SyncRecord>();
  const addRecord = (record: SyncRecord): void => {
    const key = `${record.type}/${record.id}`;
    if (record.updatedAt > (newestRecords.get(key)?.updatedAt ?? ''))
      newestRecords.set(key, record);
  };
  (serverRecords as SyncRecord[]).forEach(addRecord);
  for await (const partition of records.iterateAll()) partition.forEach(addRecord);

  const sections = {
    format: 'ritu-export',
    version: 1,
    exportedAt: now.toISOString(),
    ...serverSections,
  };
  return {
    chunks: generateChunks(
      sections,
      [...newestRecords.values()].filter((record) => record.data !== null),
    ),
    hasServerData: serverExport !== undefined,
  };
}
