import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveServerPath } from '../paths.ts';

/** Lists the absolute paths of the JSON, YAML and text files under the server's `directory`. */
export function listDataFiles(directory: string): string[] {
  const absoluteDirectory = resolveServerPath(directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(json|yaml|txt)$/.test(file))
    .sort()
    .map((file) => path.join(absoluteDirectory, file));
}

/** A seed version that changes whenever the content of `files` does. */
export function computeFilesChecksum(files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(file));
  return hash.digest('hex');
}
