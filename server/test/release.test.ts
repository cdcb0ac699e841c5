import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import supertest from 'supertest';
import { afterAll, describe, expect, test } from 'vitest';

import { createRecordClient, createWaterLog } from '../tools/recordClient.ts';
import { startServerProcess } from '../tools/serverProcess.ts';
import { createTestServer } from './testServer.ts';

// The release entry runs in a child process, on the database of the server in this process.
const environment = { MAX_REQUESTS_PER_MINUTE: '200' };
const server = await createTestServer({ environment });
const release = await startServerProcess({
  ...environment,
  DATABASE_URL: server.dependencies.config.DATABASE_URL,
});
afterAll(() => release.stop());
const releaseApi = supertest(release.url);

describe('the release entry', () => {
  test('refuses test logins', async () => {
    await releaseApi
      .post('/auth/verify')
      .send({ email: 'demo@ritu.test', code: '000000' })
      .expect(400);
  });

  test('has no stand-in identity provider', async () => {
    await releaseApi.get('/auth/providers').expect(200, { apple: false, google: false });
  });

  test('has no stand-in store', async () => {
    const { token } = await server.createMember();

    const { body } = await releaseApi
      .post('/billing/receipts')
      .auth(token, { type: 'bearer' })
      .send({ store: 'app_store', receipt: 'monthly' });

    expect(body.code).toBe('store_not_configured');
  });

  test('allows no cross-origin request', async () => {
    const { headers } = await releaseApi.get('/health').set('Origin', 'http://localhost:8081');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('two processes on one database', () => {
  test('both return the same records after concurrent writes', async () => {
    const { token } = await server.createMember();
    const clients = [server.url, release.url].map((url) => createRecordClient(url, token));
    const edits = Array.from({ length: 40 }, (_, index) =>
      createWaterLog({ id: `log${index % 5}`, updatedAt: new Date(index).toISOString() }),
    );

    await Promise.all(edits.map((edit, index) => clients[index % 2].pushRecords([edit])));

    const [first, second] = await Promise.all(clients.map((client) => client.pullRecords()));
    expect(second).toEqual(first);
    expect(new Set(first.records)).toEqual(new Set(edits.slice(-5)));
  });

  test('a sign-out on one takes effect on the other at once', async () => {
    const { api, token } = await server.createMember();
    await releaseApi.get('/account').auth(token, { type: 'bearer' }).expect(200);

    await api.post('/auth/sign-out');

    await releaseApi.get('/account').auth(token, { type: 'bearer' }).expect(401);
  });

  test('sign-in attempts count against one limit', async () => {
    const attempt = { email: 'limited@example.com', code: '123456' };
    for (let count = 0; count < 15; count++) await server.api.post('/auth/verify').send(attempt);

    await releaseApi.post('/auth/verify').send(attempt).expect(429);
  });

  test('requests count against one limit, to within 50 a process', async () => {
    const { token } = await server.createMember();
    let admittedCount = 0;

    for (let index = 0; index < 320; index++) {
      const api = index % 2 ? server.api : releaseApi;
      const { status } = await api.get('/records/habit/a').auth(token, { type: 'bearer' });
      if (status !== 429) admittedCount++;
    }

    expect(admittedCount).toBeGreaterThanOrEqual(200);
    expect(admittedCount).toBeLessThanOrEqual(300);
  });
});

// Last, because it stops the release process.
test('SIGTERM lets a request in progress finish', async () => {
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = createRequest(`${release.url}/auth/verify`, {
    method: 'POST',
    headers,
    agent: false,
  });
  await once(request, 'continue');

  const exitCode = release.stop();
  await expect.poll(() => fetch(`${release.url}/health`).catch(() => 'refused')).toBe('refused');
  request.end(JSON.stringify({ email: 'late@example.com', code: '123456' }));

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(400);
  expect(await exitCode).toBe(0);
});
