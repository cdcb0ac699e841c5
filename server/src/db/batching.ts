import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Passes the calls made in one turn of the event loop to `runBatch` together, which returns one
 * result per input, in order. A result that is an Error rejects its call. Nothing is cached.
 */
export function createBatchedFunction<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader<Input, Result>(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
