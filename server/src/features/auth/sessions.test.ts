import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { dumpTables } from '../../../test/dumpTables.ts';
import { createTestServer } from '../../../test/testServer.ts';

const server = await createTestServer();

test('a token is not stored in plain text', async () => {
  const { token } = await server.createMember();

  expect(JSON.stringify(await dumpTables(server.database))).not.toContain(token);
});

test('signing out ends only that session', async () => {
  const phone = await server.createMember();
  const tablet = await server.createMember({ email: phone.email });

  await phone.api.post('/auth/sign-out').expect(204);

  expect((await phone.api.get('/account')).body.code).toBe('unauthorized');
  await tablet.api.get('/account').expect(200);
});

test('a session expires after 90 days without use', async () => {
  const member = await server.createMember();
  server.clock.advance(91 * millisecondsInDay);

  await member.api.get('/account').expect(401);
});

test('use renews a session', async () => {
  const member = await server.createMember();
  server.clock.advance(60 * millisecondsInDay);
  await member.api.get('/account');
  server.clock.advance(60 * millisecondsInDay);

  await member.api.get('/account').expect(200);
});
