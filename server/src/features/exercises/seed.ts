import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { mergeSeedRows } from '../../db/mergeSeedRows.ts';
import type { Seed } from '../../db/seed.ts';
import { computeFilesChecksum, listDataFiles } from '../../db/seedFiles.ts';
import { type Exercise, ExerciseSchema } from './schemas.ts';
import { exercises } from './tables.ts';

const CATALOGUE_DIRECTORY = 'data/exercises/generated';

function readCatalogueFile(file: string): Exercise[] {
  const result = z.array(ExerciseSchema).safeParse(JSON.parse(readFileSync(file, 'utf8')));
  if (!result.success) throw new Error(`Invalid ${file}:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export const exerciseSeed: Seed = {
  name: 'exercises',
  get version() {
    return computeFilesChecksum(listDataFiles(CATALOGUE_DIRECTORY));
  },
  run: (database) =>
    mergeSeedRows(
      database,
      exercises,
      listDataFiles(CATALOGUE_DIRECTORY).flatMap(readCatalogueFile),
    ),
};
