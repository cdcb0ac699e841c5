import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { migrateDatabase } from '../../src/db/migrate.ts';
import { createRecordClient, createWaterLog, type RecordClient } from '../recordClient.ts';
import { createSessionTokens, type ServerProcess, startServerProcess } from '../serverProcess.ts';
import { createCluster } from './cluster.ts';

const WRITER_COUNT = 8;
const CRASH_ROUND_COUNT = 5;
const LOAD_DURATION_MS = 1000;
const WRITE_INTERVAL_MS = 10;
const RECOVERY_TIMEOUT_MS = 30_000;

const cluster = await createCluster();
const environment = { DATABASE_URL: cluster.databaseUrl };
let server: ServerProcess;

async function createClient(): Promise<RecordClient> {
  const [token = ''] = await createSessionTokens(cluster.databaseUrl, 1);
  return createRecordClient(server.url, token);
}

async function waitUntilHealthy(): Promise<void> {
  const signal = AbortSignal.timeout(RECOVERY_TIMEOUT_MS);
  while (!(await fetch(`${server.url}/health`, { signal })).ok) await sleep(100);
}

/** Kills the server and crashes PostgreSQL in turn while writers run. */
async function checkCrashes(): Promise<Record<string, number>> {
  const client = await createClient();
  const { generation } = await client.pullRecords();
  const acknowledgedIds: string[] = [];
  let failedWriteCount = 0;
  let isWriting = true;

  async function runWriter(): Promise<void> {
    while (isWriting) {
      const record = createWaterLog();
      await client.pushRecords([record]).then(
        () => acknowledgedIds.push(record.id),
        () => failedWriteCount++,
      );
      await sleep(WRITE_INTERVAL_MS);
    }
  }

  async function expectProgress(): Promise<void> {
    await waitUntilHealthy();
    const previousCount = acknowledgedIds.length;
    await sleep(LOAD_DURATION_MS);
    assert.ok(acknowledgedIds.length > previousCount, 'writes must resume');
  }

  const writers = Array.from({ length: WRITER_COUNT }, runWriter);
  try {
    await expectProgress();
    for (let round = 0; round < CRASH_ROUND_COUNT; round++) {
      await server.stop('SIGKILL');
      server = await startServerProcess({ ...environment, PORT: String(server.port) });
      await expectProgress();
      await cluster.crashAndRestart();
      await expectProgress();
    }
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }

  const pull = await client.pullRecords();
  const storedIds = new Set(pull.records.map(({ id }) => id));
  const lostRecordCount = acknowledgedIds.filter((id) => !storedIds.has(id)).length;
  assert.equal(lostRecordCount, 0, 'no acknowledged record may be lost');
  assert.equal(pull.generation, generation, 'a restart must not change the generation');
  return { acknowledgedWriteCount: acknowledgedIds.length, failedWriteCount, lostRecordCount };
}

/** Restores a backup under the running server, then uploads again as a phone does. */
async function checkRestore(createBackup: () => Promise<() => Promise<void>>): Promise<void> {
  const client = await createClient();
  const [backedUp, newer] = [createWaterLog(), createWaterLog()];
  await client.pushRecords([backedUp]);
  const restoreBackup = await createBackup();
  await client.pushRecords([newer]);
  const { generation } = await client.pullRecords();

  await restoreBackup();
  await waitUntilHealthy();

  const pull = await client.pullRecords();
  assert.deepEqual(pull.records, [backedUp]);
  assert.notEqual(pull.generation, generation, 'a restore must change the generation');
  await client.pushRecords([backedUp, newer]);
  assert.deepEqual((await client.pullRecords()).records, [backedUp, newer]);
}

async function runChecks(): Promise<void> {
  await migrateDatabase(cluster.databaseUrl);
  server = await startServerProcess(environment);
  try {
    console.log('Crashes:', await checkCrashes());
    await checkRestore(cluster.createDump);
    console.log('Restore from pg_dump: passed');
    await checkRestore(cluster.createBaseBackup);
    console.log('Restore from pg_basebackup: passed');
  } finally {
    await server.stop();
  }
}

await runChecks().finally(cluster.remove);
