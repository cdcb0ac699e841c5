import { delay } from 'es-toolkit';

/** The longest that a task keeps the JavaScript thread before touches and rendering get a turn. */
const TIME_SLICE_MS = 80;

/** Takes a fraction from 0 to 1. Rejects if the task was cancelled. */
export type ProgressReporter = (progress: number) => Promise<void>;

/** Calls `onProgress` and yields to the event loop once in each time slice. */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): ProgressReporter {
  let sliceStartTime = performance.now();
  return async (progress) => {
    if (!signal.aborted && performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress(progress);
      await delay(0);
      sliceStartTime = performance.now();
    }
    if (signal.aborted) throw new Error('the import was cancelled');
  };
}
