import { fork } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { ResolvedEntry } from '../catalogue/entryResolution.ts';
import { type Family, loadFamilies, selectFamilies } from '../catalogue/families.ts';
import { getManifestPath, getMediaPaths, hasCurrentMedia } from '../catalogue/publishedFiles.ts';
import { writeFileAtomically } from '../output/atomicWrite.ts';
import { MANIFEST_DIRECTORY, MEDIA_DIRECTORY } from '../paths.ts';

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

function removeFiles(directory: string, isStale: (path: string) => boolean): void {
  mkdirSync(directory, { recursive: true });
  const paths = readdirSync(directory).map((file) => join(directory, file));
  for (const path of paths.filter(isStale)) rmSync(path, { force: true });
}

/** Writes the family's manifest and removes earlier renders of its exercises. */
function publishFamily({ name, entries }: Family): void {
  const exercises = entries.map(({ exercise }) => exercise);
  writeFileAtomically(getManifestPath(name), `${JSON.stringify(exercises, null, 2)}\n`);
  const ids = new Set(exercises.map(({ id }) => id));
  const currentPaths = new Set(exercises.flatMap(getMediaPaths));
  removeFiles(
    MEDIA_DIRECTORY,
    (path) => ids.has(basename(path).split('.')[0]!) && !currentPaths.has(path),
  );
}

function removeOrphans(families: Family[]): void {
  const currentPaths = new Set(
    families.flatMap(({ name, entries }) => [
      getManifestPath(name),
      ...entries.flatMap(({ exercise }) => getMediaPaths(exercise)),
    ]),
  );
  for (const directory of [MEDIA_DIRECTORY, MANIFEST_DIRECTORY])
    removeFiles(directory, (path) => !currentPaths.has(path));
}

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { jobs: { type: 'string' } },
});
const jobCount = z.coerce
  .number()
  .int()
  .positive()
  .parse(values.jobs ?? availableParallelism());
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
