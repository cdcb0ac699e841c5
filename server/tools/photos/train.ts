import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MODEL_DIRECTORY } from '../../src/features/photos/recognition/photoModel.ts';
import { resolveArgumentPath } from '../../src/paths.ts';
import { trainModel } from './trainModel.ts';

const USAGE = 'Usage: train:photos -- PHOTO_DIRECTORY WEIGHTS_FILE [--cache DIR] [--output DIR]';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    cache: { type: 'string', default: path.join(tmpdir(), 'ritu-photo-features') },
    output: { type: 'string', default: MODEL_DIRECTORY },
  },
});
const [photoDirectory, weightsPath] = positionals;
if (!photoDirectory || !weightsPath) {
  console.error(USAGE);
  process.exit(2);
}

const figures = await trainModel({
  photoDirectory: resolveArgumentPath(photoDirectory),
  weightsPath: resolveArgumentPath(weightsPath),
  cacheDirectory: resolveArgumentPath(values.cache),
  outputDirectory: resolveArgumentPath(values.output),
});
console.table(figures);
console.log(JSON.stringify(figures));
