import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

import type { SyncPage, WireRecord } from '../src/features/records/schemas.ts';

const BATCH_SIZE = 500;
const REQUEST_TIMEOUT_MS = 30_000;

export interface RecordClient {
  /** Rejects unless the server acknowledges every record. */
  pushRecords: (records: WireRecord[]) => Promise<void>;
  /** Pulls every page from cursor 0. */
  pullRecords: (minDate?: string) => Promise<Pick<SyncPage, 'records' | 'generation'>>;
}

export function createWaterLog({
  id = randomUUID() as string,
  date = '2026-06-12',
  updatedAt = '2026-06-12T08:00:00.000Z',
  ml = 250,
} = {}): WireRecord {
  return { type: 'waterLog', id, date, updatedAt, data: { at: `${date}T08:00:00.000Z`, ml } };
}

export function createRecordClient(serverUrl: string, token: string): RecordClient {
  async function sendRequest<Result>(path: string, body?: object): Promise<Result> {
    const response = await fetch(serverUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`${path} returned ${await response.text()}`);
    return (await response.json()) as Result;
  }

  return {
    async pushRecords(records) {
      for (const batch of chunk(records, BATCH_SIZE)) {
        const { results } = await sendRequest<{ results: { status: string }[] }>('/records/batch', {
          records: batch,
        });
        const rejection = results.find(({ status }) => status !== 'stored');
        if (rejection) throw new Error(`A record was rejected: ${JSON.stringify(rejection)}`);
      }
    },

    async pullRecords(minDate) {
      const filter = minDate ? `&minDate=${minDate}` : '';
      const records: WireRecord[] = [];
      let page: SyncPage | undefined;
      do {
        page = await sendRequest<SyncPage>(`/sync?since=${page?.cursor ?? 0}${filter}`);
        records.push(...page.records);
      } while (page.hasMore);
      return { records, generation: page.generation };
    },
  };
}
