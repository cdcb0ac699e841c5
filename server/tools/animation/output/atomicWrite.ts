import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { CACHE_DIRECTORY } from '../paths.ts';

export function createTemporaryPath(): string {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return join(CACHE_DIRECTORY, `${randomUUID()}.tmp`);
}

export function moveFile(sourcePath: string, outputPath: string): void {
  mkdirSync(dirname(outputPath), { recursive: true });
  renameSync(sourcePath, outputPath);
}

/** Concurrent commands never observe a partially written file. */
export function writeFileAtomically(outputPath: string, content: string | Uint8Array): void {
  const temporaryPath = createTemporaryPath();
  writeFileSync(temporaryPath, content);
  moveFile(temporaryPath, outputPath);
}
