import type { Database } from '../../db/connection.ts';
import { listChanges } from '../records/repository.ts';
import { EXPORT_SECTIONS } from './exportSections.ts';
import type { Account } from './schemas.ts';

const PAGE_SIZE = 1000;

/**
 * Yields the member's records without tombstones, as comma-separated JSON. No connection is held
 * between pages, so a record edited during the export can appear twice, the newer one last.
 */
async function* generateRecordChunks(database: Database, userId: string): AsyncGenerator<string> {
  let since: number | undefined = 0;
  let separator = '';
  while (since !== undefined) {
    const changes = await listChanges(database, userId, { since }, PAGE_SIZE);
    const lines = changes.flatMap(({ record }) => (record.data ? [JSON.stringify(record)] : []));
    if (lines.length > 0) {
      yield separator + lines.join(',\n');
      separator = ',\n';
    }
    since = changes.at(PAGE_SIZE - 1)?.version;
  }
}

/** Yields one JSON document in chunks, with at most one page of records in memory. */
export async function* generateExportChunks(
  database: Database,
  account: Account,
  now: Date,
): AsyncGenerator<string> {
  yield `{"format":"ritu-export","version":1,"exportedAt":"${now.toISOString()}",\n`;
  yield `"account":${JSON.stringify(account)},\n`;
  for (const { name, load } of EXPORT_SECTIONS) {
    yield `"${name}":${JSON.stringify(await load(database, account.userId))},\n`;
  }
  yield '"records":[\n';
  yield* generateRecordChunks(database, account.userId);
  yield '\n]}\n';
}
