import { lt } from 'drizzle-orm';

import { deletedSessions, sessions, signInCodes } from '../features/auth/tables.ts';
import { photoEmbeddings } from '../features/photos/tables.ts';
import { quotaUses } from '../features/quotas/tables.ts';
import type { Database } from './connection.ts';
import { rateLimits } from './tables.ts';

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of [sessions, deletedSessions, signInCodes, quotaUses, photoEmbeddings]) {
    await database.delete(table).where(lt(table.expiresAt, now));
  }
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
