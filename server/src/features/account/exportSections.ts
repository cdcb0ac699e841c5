import { eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { identities } from '../auth/tables.ts';
import { entitlements } from '../billing/tables.ts';
import { exportPhotoEmbeddings } from '../photos/embeddingRepository.ts';

interface ExportSection {
  /** The section's property in the export. */
  name: string;
  load: (database: Database, userId: string) => Promise<unknown>;
}

/** The member's data outside the records table. */
export const EXPORT_SECTIONS: ExportSection[] = [
  {
    name: 'identities',
    load: (database, userId) =>
      database
        .select({ provider: identities.provider, subject: identities.subject })
        .from(identities)
        .where(eq(identities.userId, userId)),
  },
  {
    name: 'entitlements',
    load: (database, userId) =>
      database
        .select({ source: entitlements.source, expiresAt: entitlements.expiresAt })
        .from(entitlements)
        .where(eq(entitlements.userId, userId)),
  },
  { name: 'photoEmbeddings', load: exportPhotoEmbeddings },
];
