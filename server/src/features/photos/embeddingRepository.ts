import { addHours } from 'date-fns';
import { and, desc, eq, gt, inArray, isNotNull, isNull, ne, or, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import type { PhotoAnalysis } from './recognition/photoModel.ts';
import type { ConfirmedItem } from './schemas.ts';
import { photoEmbeddings } from './tables.ts';

export const MAX_CONFIRMED_COUNT = 300;
export const MAX_UNCONFIRMED_COUNT = 20;
const UNCONFIRMED_LIFETIME_HOURS = 24;

interface ScanKey {
  userId: string;
  id: string;
}

export interface ConfirmedMeal {
  embedding: Int8Array;
  items: ConfirmedItem[];
}

function matchScan({ userId, id }: ScanKey): SQL | undefined {
  return and(eq(photoEmbeddings.userId, userId), eq(photoEmbeddings.id, id));
}

/** Deletes the member's rows that match `condition`, except the `keptCount` newest. */
async function deleteOldest(
  database: Database,
  userId: string,
  condition: SQL,
  keptCount: number,
): Promise<void> {
  const isOwned = eq(photoEmbeddings.userId, userId);
  const oldestIds = database
    .select({ id: photoEmbeddings.id })
    .from(photoEmbeddings)
    .where(and(isOwned, condition))
    .orderBy(desc(photoEmbeddings.updatedAt))
    .offset(keptCount);
  await database
    .delete(photoEmbeddings)
    .where(and(isOwned, inArray(photoEmbeddings.id, oldestIds)));
}

/** Stores a scan as unconfirmed. A retry with the same photo keeps its confirmed items. */
export async function saveScan(
  database: Database,
  key: ScanKey,
  { embedding, modelVersion }: Pick<PhotoAnalysis, 'embedding' | 'modelVersion'>,
  now: Date,
): Promise<void> {
  const expiresAt = addHours(now, UNCONFIRMED_LIFETIME_HOURS);
  const content = { embedding, modelVersion, items: null, updatedAt: now, expiresAt };
  await database
    .insert(photoEmbeddings)
    .values({ ...key, ...content })
    .onConflictDoUpdate({
      target: [photoEmbeddings.userId, photoEmbeddings.id],
      set: content,
      setWhere: or(isNull(photoEmbeddings.items), ne(photoEmbeddings.embedding, embedding)),
    });
  await deleteOldest(database, key.userId, isNull(photoEmbeddings.items), MAX_UNCONFIRMED_COUNT);
}

/** Returns false if the scan does not exist or has expired. */
export async function confirmScan(
  database: Database,
  key: ScanKey,
  items: ConfirmedItem[],
  now: Date,
): Promise<boolean> {
  const isUnexpired = or(isNull(photoEmbeddings.expiresAt), gt(photoEmbeddings.expiresAt, now));
  const { rowCount } = await database
    .update(photoEmbeddings)
    .set({ items, updatedAt: now, expiresAt: null })
    .where(and(matchScan(key), isUnexpired));
  await deleteOldest(database, key.userId, isNotNull(photoEmbeddings.items), MAX_CONFIRMED_COUNT);
  return rowCount === 1;
}

export async function deleteScan(database: Database, key: ScanKey): Promise<void> {
  await database.delete(photoEmbeddings).where(matchScan(key));
}

/** Newest first. */
export async function findConfirmedMeals(
  database: Database,
  userId: string,
  modelVersion: string,
): Promise<ConfirmedMeal[]> {
  const rows = await database
    .select({ embedding: photoEmbeddings.embedding, items: photoEmbeddings.items })
    .from(photoEmbeddings)
    .where(and(eq(photoEmbeddings.userId, userId), eq(photoEmbeddings.modelVersion, modelVersion)))
    .orderBy(desc(photoEmbeddings.updatedAt));
  return rows.flatMap(({ embedding, items }) => (items ? [{ embedding, items }] : []));
}

export async function exportPhotoEmbeddings(database: Database, userId: string): Promise<unknown> {
  const rows = await database
    .select()
    .from(photoEmbeddings)
    .where(eq(photoEmbeddings.userId, userId))
    .orderBy(photoEmbeddings.updatedAt);
  return rows.map(({ id, modelVersion, embedding, items, updatedAt }) => ({
    id,
    modelVersion,
    embedding: Array.from(embedding),
    items,
    updatedAt,
  }));
}
