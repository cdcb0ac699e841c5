import path from 'node:path';

import type { Logger } from 'pino';
import { Piscina } from 'piscina';

import { Problem } from '../../../http/problem.ts';
import type { PhotoAnalysis } from './photoModel.ts';

/** Bounds the wait to a few seconds, and the memory held by uploads to 160 MB. */
export const MAX_PENDING_COUNT = 16;

const RETRY_AFTER_SECONDS = 5;
const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 60 * 60 * 1000;

/** The worker has this module's extension: `.ts` in the source and `.js` in the build. */
const WORKER_URL = new URL(`./worker${path.extname(import.meta.url)}`, import.meta.url);

export type RecognizePhoto = (file: Buffer) => Promise<PhotoAnalysis>;

/** Recognizes photos one at a time on a worker thread, which the first photo starts. */
export function createPhotoRecognizer(logger: Logger): RecognizePhoto {
  const pool = new Piscina<Uint8Array, PhotoAnalysis | null>({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  pool.on('error', (error: unknown) => logger.error({ error }, 'photo worker failed'));
  let pendingCount = 0;

  return async (file) => {
    if (pendingCount >= MAX_PENDING_COUNT) {
      throw new Problem(503, 'recognizer_busy', `${MAX_PENDING_COUNT} photos are already queued.`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    pendingCount++;
    const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    const analysis = await pool.run(file, { signal }).finally(() => pendingCount--);
    if (!analysis) throw new Problem(422, 'unreadable_image', 'photo has corrupt pixel data.');
    return analysis;
  };
}
