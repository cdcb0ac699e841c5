import { addDays } from 'date-fns';
import { expect, test } from 'vitest';

import { createTestServer } from '../../test/testServer.ts';
import { sessions } from '../features/auth/tables.ts';
import { deleteExpiredRows } from './expiry.ts';

const server = await createTestServer();

test('deletes an expired session and keeps a current one', async () => {
  const current = await server.createMember();
  server.clock.set(addDays(new Date(), -91).toISOString());
  await server.createMember();

  await deleteExpiredRows(server.database, new Date());

  expect(await server.database.select().from(sessions)).toMatchObject([{ userId: current.userId }]);
});
