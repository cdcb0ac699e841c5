import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { Exercise } from '../../../src/features/exercises/schemas.ts';
import { MANIFEST_DIRECTORY, MEDIA_DIRECTORY } from '../paths.ts';

export function getMediaPaths({
  animationUrl,
  posterUrl,
}: Exercise): [clip: string, poster: string] {
  return [
    join(MEDIA_DIRECTORY, basename(animationUrl)),
    join(MEDIA_DIRECTORY, basename(posterUrl)),
  ];
}

export function hasCurrentMedia(exercise: Exercise): boolean {
  return getMediaPaths(exercise).every(existsSync);
}

/** The JSON file from which the server's seed reads a family. */
export function getManifestPath(familyName: string): string {
  return join(MANIFEST_DIRECTORY, `${familyName.replace('/', '.')}.json`);
}
