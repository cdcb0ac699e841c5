import { chunk } from 'es-toolkit';

import type { Exercise } from '@/domain/exercises/catalogue';

import type { KeyValueStore } from '../services/keyValueStore';

export interface StoredCatalogue {
  etag: string | null;
  exercises: readonly Exercise[];
}

interface Manifest {
  etag: string | null;
  chunkKeys: string[];
}

/** The catalogue is public, so it is neither encrypted nor cleared at sign-out. */
const KEY_PREFIX = 'ritu.exercises/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

/** About 200 kB a value; Android cannot read back a row of 2 MB. */
const CHUNK_LENGTH = 200;

async function readJson<T>(store: KeyValueStore, key: string): Promise<T> {
  const text = await store.getItem(key);
  if (text === null) throw new Error(`The key ${key} has no value`);
  return JSON.parse(text);
}

/** Null if the catalogue is absent or unreadable; either way it must be downloaded. */
export async function readCatalogue(store: KeyValueStore): Promise<StoredCatalogue | null> {
  try {
    const { etag, chunkKeys } = await readJson<Manifest>(store, MANIFEST_KEY);
    const chunks = await Promise.all(chunkKeys.map((key) => readJson<Exercise[]>(store, key)));
    return { etag, exercises: chunks.flat() };
  } catch {
    return null;
  }
}

/** The manifest is written after its chunks, so an interrupted write keeps the old catalogue. */
export async function writeCatalogue(
  store: KeyValueStore,
  { etag, exercises }: StoredCatalogue,
  writeId: string,
): Promise<void> {
  const chunkKeys: string[] = [];
  for (const [index, values] of chunk(exercises, CHUNK_LENGTH).entries()) {
    const key = `${KEY_PREFIX}${writeId}/${index}`;
    await store.setItem(key, JSON.stringify(values));
    chunkKeys.push(key);
  }
  await store.setItem(MANIFEST_KEY, JSON.stringify({ etag, chunkKeys } satisfies Manifest));
  const keys = await store.getAllKeys();
  await store.multiRemove(
    keys.filter(
      (key) => key.startsWith(KEY_PREFIX) && key !== MANIFEST_KEY && !chunkKeys.includes(key),
    ),
  );
}
