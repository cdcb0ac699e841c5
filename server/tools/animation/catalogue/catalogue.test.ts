import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { checkCatalogue } from '../checks/catalogueChecks.ts';
import { MANIFEST_DIRECTORY, MEDIA_DIRECTORY } from '../paths.ts';
import { loadFamilies } from './families.ts';
import { getManifestPath, getMediaPaths } from './publishedFiles.ts';

const CHECK_TIMEOUT_MS = 120_000;

const families = await loadFamilies();
const exercises = families.flatMap(({ entries }) => entries.map(({ exercise }) => exercise));

function listFiles(directory: string) {
  return readdirSync(directory)
    .map((file) => join(directory, file))
    .sort();
}

test('every exercise passes the checks', { timeout: CHECK_TIMEOUT_MS }, () => {
  expect(checkCatalogue(families, families)).toEqual([]);
});

test('the media directory holds exactly the current clips and posters', () => {
  expect(listFiles(MEDIA_DIRECTORY)).toEqual(exercises.flatMap(getMediaPaths).sort());
});

test('each family has one manifest', () => {
  expect(listFiles(MANIFEST_DIRECTORY)).toEqual(
    families.map(({ name }) => getManifestPath(name)).sort(),
  );
});

test('the manifests equal the catalogue files', () => {
  const published = families.flatMap(({ name }) =>
    JSON.parse(readFileSync(getManifestPath(name), 'utf8')),
  );
  expect(published).toEqual(exercises);
});
