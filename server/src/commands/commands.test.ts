import { spawnSync } from 'node:child_process';

import { afterAll, expect, test } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createTestServer } from '../../test/testServer.ts';
import { resolveServerPath } from '../paths.ts';

const server = await createTestServer();
const emptyDatabaseUrl = await createTemporaryDatabase();
afterAll(() => dropDatabase(emptyDatabaseUrl));

function runScript(name: string, databaseUrl: string, ...scriptArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', `src/commands/${name}.ts`, ...scriptArguments];
  return spawnSync(process.execPath, nodeArguments, {
    cwd: resolveServerPath(),
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
}

test('a command names a missing DATABASE_URL and fails', () => {
  expect(runScript('migrate', '')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DATABASE_URL: is required'),
  });
});

test('a command on an empty database says in one line to migrate it', () => {
  const { stderr } = runScript('grantPremium', emptyDatabaseUrl, 'a@example.com', '2199-01-01');

  expect(stderr).toBe('Grant failed: relation "users" does not exist. Run the migrations first.\n');
});

test('a grant gives Premium until the end of its last day', async () => {
  const { api, email } = await server.createMember();

  runScript('grantPremium', server.dependencies.config.DATABASE_URL, email, '2199-01-01');

  expect((await api.get('/account')).body.premiumUntil).toBe('2199-01-01T23:59:59.999Z');
});
