import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Encoder, loadEncoder } from '../../src/features/coach/understanding/encoder.ts';
import { resolveServerPath } from '../../src/paths.ts';

const CACHE_PATH = resolveServerPath('.cache/coach/embeddings.jsonl');

/** Returns an encoder that keeps its results on disk, so that retraining embeds only new texts. */
export async function loadCachingEncoder(): Promise<Encoder> {
  mkdirSync(path.dirname(CACHE_PATH), { recursive: true });
  const lines = readFileSync(CACHE_PATH, { encoding: 'utf8', flag: 'a+' }).split('\n');
  const cache = new Map(lines.filter(Boolean).map((line) => JSON.parse(line) as [string, string]));
  const encode = await loadEncoder();

  return async (text) => {
    const cachedBytes = cache.get(text);
    if (cachedBytes)
      return new Float32Array(new Uint8Array(Buffer.from(cachedBytes, 'base64')).buffer);
    const embedding = await encode(text);
    const bytes = Buffer.from(embedding.buffer).toString('base64');
    cache.set(text, bytes);
    appendFileSync(CACHE_PATH, `${JSON.stringify([text, bytes])}\n`);
    return embedding;
  };
}
