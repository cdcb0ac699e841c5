import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { Family } from '../catalogue/families.ts';
import { getManifestPath, getMediaPaths } from '../catalogue/publishedFiles.ts';
import { MANIFEST_DIRECTORY, MEDIA_DIRECTORY } from '../paths.ts';
import { writeFileAtomically } from './atomicWrite.ts';

function removeFiles(directory: string, isStale: (path: string) => boolean): void {
  mkdirSync(directory, { recursive: true });
  const paths = readdirSync(directory).map((file) => join(directory, file));
  for (const path of paths.filter(isStale)) rmSync(path, { force: true });
}

/** Writes the family's manifest and removes earlier renders of its exercises. */
export function publishFamily({ name, entries }: Family): void {
  const exercises = entries.map(({ exercise }) => exercise);
  writeFileAtomically(getManifestPath(name), `${JSON.stringify(exercises, null, 2)}\n`);
  const ids = new Set(exercises.map(({ id }) => id));
  const currentPaths = new Set(exercises.flatMap(getMediaPaths));
  removeFiles(
    MEDIA_DIRECTORY,
    (path) => ids.has(basename(path).split('.')[0]!) && !currentPaths.has(path),
  );
}

/** Removes the manifests and media that belong to none of `families`. */
export function removeOrphans(families: Family[]): void {
  const currentPaths = new Set(
    families.flatMap(({ name, entries }) => [
      getManifestPath(name),
      ...entries.flatMap(({ exercise }) => getMediaPaths(exercise)),
    ]),
  );
  for (const directory of [MEDIA_DIRECTORY, MANIFEST_DIRECTORY]) {
    removeFiles(directory, (path) => !currentPaths.has(path));
  }
}
