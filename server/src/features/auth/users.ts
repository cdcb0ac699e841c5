import { randomUUID } from 'node:crypto';

import type { Database } from '../../db/connection.ts';
import { users } from './tables.ts';

/** Returns the id of the member with the lower-case `email`. A null `email` creates a member. */
export async function findOrCreateUser(database: Database, email: string | null): Promise<string> {
  const newUserId = randomUUID();
  const [user] = await database
    .insert(users)
    .values({ userId: newUserId, email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ userId: users.userId });
  return user?.userId ?? newUserId;
}
