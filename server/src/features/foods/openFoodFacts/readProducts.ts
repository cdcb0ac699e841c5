import { createReadStream } from 'node:fs';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import splitLines from 'split2';

import type { ExportedProduct } from './exportedProduct.ts';
import { parseJsonlProduct } from './parseJsonlProduct.ts';
import { readCsvProducts } from './readCsvProducts.ts';

/** Bounds memory on a file without line breaks. */
const MAX_LINE_LENGTH = 32 * 1024 * 1024;

async function* readNonBlankLines(path: string): AsyncGenerator<string, void> {
  const lines = pipeline(
    createReadStream(path),
    path.toLowerCase().endsWith('.gz') ? createGunzip() : new PassThrough(),
    splitLines({ maxLength: MAX_LINE_LENGTH }),
    () => {
      // An error destroys `lines`, so the loop below throws it.
    },
  );
  for await (const line of lines as AsyncIterable<string>) {
    if (line.trim() !== '') yield line;
  }
}

/** Streams a CSV or JSONL export, optionally gzipped. Yields null for each malformed row. */
export async function* readProducts(path: string): AsyncGenerator<ExportedProduct | null> {
  const lines = readNonBlankLines(path);
  try {
    const firstLine = (await lines.next()).value?.replace(/^\uFEFF/, '');
    if (firstLine === undefined) throw new Error(`${path} is empty.`);

    if (firstLine.trimStart().startsWith('{')) {
      yield parseJsonlProduct(firstLine);
      for await (const line of lines) yield parseJsonlProduct(line);
    } else {
      yield* readCsvProducts(firstLine, lines);
    }
  } finally {
    await lines.return();
  }
}
