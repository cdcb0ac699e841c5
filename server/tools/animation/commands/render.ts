import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import type { ResolvedEntry } from '../catalogue/entryResolution.ts';
import { loadFamilies, selectFamilies } from '../catalogue/families.ts';
import { hasCurrentMedia } from '../catalogue/publishedFiles.ts';
import { publishFamily, removeOrphans } from '../output/publishing.ts';

/** Takes entries from the shared `queue` until it is empty. */
function runWorker(queue: ResolvedEntry[]): Promise<void> {
  const worker = fork(new URL('./renderWorker.ts', import.meta.url), { serialization: 'advanced' });
  let entry: ResolvedEntry | undefined;

  function sendNextEntry(): void {
    entry = queue.shift();
    if (entry) worker.send(entry);
    else worker.disconnect();
  }

  return new Promise((resolve, reject) => {
    worker.on('message', sendNextEntry);
    worker.on('exit', (code) =>
      code === 0
        ? resolve()
        : reject(new Error(`Rendering ${entry?.exercise.id} failed with exit code ${code}`)),
    );
    sendNextEntry();
  });
}

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { jobs: { type: 'string' } },
});
const jobCount = Number(values.jobs ?? availableParallelism());
if (!Number.isInteger(jobCount) || jobCount < 1) {
  throw new Error(`--jobs must be a positive integer, not ${values.jobs}`);
}
const families = await loadFamilies(filters);
const selected = selectFamilies(families, filters);
const errors = selected.flatMap((family) => family.errors);
const queue = selected
  .flatMap(({ entries }) => entries)
  .filter(({ exercise }) => !hasCurrentMedia(exercise));
const renderCount = queue.length;
await Promise.all(Array.from({ length: Math.min(jobCount, renderCount) }, () => runWorker(queue)));

for (const family of families.filter(({ name }) => selected.some((other) => other.name === name))) {
  const isComplete =
    family.errors.length === 0 && family.entries.every(({ exercise }) => hasCurrentMedia(exercise));
  if (isComplete) publishFamily(family);
  else console.log(`${family.name} has invalid or unrendered exercises; its manifest is unchanged`);
}
if (filters.length === 0 && errors.length === 0) removeOrphans(families);
console.log([...errors, `Rendered ${renderCount} clips`].join('\n'));
process.exitCode = errors.length > 0 ? 1 : 0;
