import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { addYears } from 'date-fns';
import supertest from 'supertest';
import { afterAll, afterEach, inject } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.ts';
import { createApp } from '../src/app.ts';
import { loadConfig } from '../src/config.ts';
import { createDependencies, type DependencyOverrides } from '../src/dependencies.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { findOrCreateUser } from '../src/features/auth/users.ts';
import { grantPremium } from '../src/features/billing/entitlements.ts';

interface TestServerOptions {
  environment?: Record<string, string>;
  overrides?: DependencyOverrides;
}

type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['createMember']>>;

/** A clock that follows real time until a test sets it, and again after that test. */
function createTestClock() {
  let fixedTime: number | undefined;
  afterEach(() => {
    fixedTime = undefined;
  });
  return {
    getNow: () => new Date(fixedTime ?? Date.now()),
    set(instant: string) {
      fixedTime = Date.parse(instant);
    },
    advance(durationMs: number) {
      fixedTime = (fixedTime ?? Date.now()) + durationMs;
    },
  };
}

/** Starts the app on loopback with a database of its own. Call it at a test file's top level. */
export async function createTestServer({ environment, overrides }: TestServerOptions = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const config = loadConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'error',
    ...environment,
  });
  const clock = createTestClock();
  const dependencies = createDependencies(config, { getNow: clock.getNow, ...overrides });
  const { database } = dependencies;
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  afterAll(async () => {
    httpServer.close();
    await dependencies.pool.end();
    await dropDatabase(databaseUrl);
  });

  function createClient(token: string) {
    return supertest.agent(url).auth(token, { type: 'bearer' });
  }

  async function createMember({ email = `${randomUUID()}@example.com`, isPremium = false } = {}) {
    const now = clock.getNow();
    const userId = await findOrCreateUser(database, email);
    const { token } = await createSession(database, userId, now);
    if (isPremium) await grantPremium(database, userId, addYears(now, 1), now);
    return { userId, email, token, serverUrl: url, api: createClient(token) };
  }

  return { url, api: supertest(url), clock, database, dependencies, createClient, createMember };
}
