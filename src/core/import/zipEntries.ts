import { attempt } from 'es-toolkit';
import { Inflate, strFromU8 } from 'fflate';

import { ImportError } from '@/domain/import/errors';
import { MAX_ZIP_ENTRY_COUNT } from '@/domain/import/limits';

import type { PickedFile } from '../services/filePicker';
import { type ByteSource, readRange } from './byteSource';

// fflate's streaming `Unzip` reads neither the central directory nor the encryption flag, and its
// `unzipSync` needs the whole archive in memory. So the directory is read here (APPNOTE.TXT, 4.3).
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;

const MAX_DIRECTORY_BYTES = 500 * MAX_ZIP_ENTRY_COUNT;

/** Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB. */
const COMPRESSED_CHUNK_BYTES = 16 * 1024;

interface EntryHeader {
  name: string;
  isEncrypted: boolean;
  method: number;
  size: number;
  compressedSize: number;
  offset: number;
}

export type ZipEntry = ByteSource & Pick<EntryHeader, 'name'>;

async function readView(file: PickedFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size)
    throw new ImportError('damaged', `ZIP offset ${offset} is past the end`);
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(
  file: PickedFile,
): Promise<{ entryCount: number; size: number; offset: number }> {
  const tailSize = Math.min(
    file.size,
    ZIP64_LOCATOR.size + END_RECORD.size + END_RECORD.maxCommentSize,
  );
  const tail = await readView(file, file.size - tailSize, tailSize);
  let end = tailSize - END_RECORD.size;
  while (end >= 0 && tail.getUint32(end, true) !== END_RECORD.signature) end -= 1;
  if (end < 0) throw new ImportError('damaged', 'the ZIP has no end record');

  const locator = end - ZIP64_LOCATOR.size;
  if (locator >= 0 && tail.getUint32(locator, true) === ZIP64_LOCATOR.signature) {
    const record = await readView(file, getUint64(tail, locator + 8), ZIP64_END_RECORD_SIZE);
    return {
      entryCount: getUint64(record, 32),
      size: getUint64(record, 40),
      offset: getUint64(record, 48),
    };
  }
  return {
    entryCount: tail.getUint16(end + 10, true),
    size: tail.getUint32(end + 12, true),
    offset: tail.getUint32(end + 16, true),
  };
}

/** Replaces each field of `header` that overflowed 32 bits with its value in the extra field. */
function applyZip64Fields(header: EntryHeader, view: DataView, start: number, end: number): void {
  for (let field = start; field < end; field += 4 + view.getUint16(field + 2, true)) {
    if (view.getUint16(field, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    const keys = (['size', 'compressedSize', 'offset'] as const).filter(
      (key) => header[key] === ZIP64_MARKER,
    );
    for (const [index, key] of keys.entries()) header[key] = getUint64(view, field + 4 + 8 * index);
  }
}

function parseDirectory(view: DataView, entryCount: number): EntryHeader[] {
  let position = 0;
  return Array.from({ length: entryCount }, () => {
    if (view.getUint32(position, true) !== DIRECTORY_HEADER.signature) {
      throw new Error(`no directory header at offset ${position}`);
    }
    const nameStart = position + DIRECTORY_HEADER.size;
    const nameLength = view.getUint16(position + 28, true);
    const extraEnd = nameStart + nameLength + view.getUint16(position + 30, true);
    const header = {
      name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameStart, nameLength), true),
      isEncrypted: (view.getUint16(position + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(position + 10, true),
      compressedSize: view.getUint32(position + 20, true),
      size: view.getUint32(position + 24, true),
      offset: view.getUint32(position + 42, true),
    };
    applyZip64Fields(header, view, nameStart + nameLength, extraEnd);
    position = extraEnd + view.getUint16(position + 32, true);
    return header;
  });
}

async function* inflateChunks(chunks: AsyncGenerator<Uint8Array>): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const inflater = new Inflate((bytes) => output.push(bytes));
  for await (const chunk of chunks) {
    const [error] = attempt(() => inflater.push(chunk));
    if (error) throw new ImportError('damaged', 'a ZIP entry has invalid deflate data');
    for (const bytes of output.splice(0)) yield bytes;
  }
}

/** Stops at the declared size, so the size limits also hold for an entry that understates it. */
async function* readEntry(file: PickedFile, header: EntryHeader): AsyncGenerator<Uint8Array> {
  const { method, offset, size, compressedSize } = header;
  if (header.isEncrypted) throw new ImportError('password_protected', 'the ZIP is encrypted');
  if (method !== METHOD_STORED && method !== METHOD_DEFLATE) {
    throw new ImportError('unsupported_compression', `ZIP method is ${method}, expected 0 or 8`);
  }
  const localHeader = await readView(file, offset, LOCAL_HEADER.size);
  const start =
    offset + LOCAL_HEADER.size + localHeader.getUint16(26, true) + localHeader.getUint16(28, true);
  if (start + compressedSize > file.size)
    throw new ImportError('damaged', 'a ZIP entry is truncated');
  const chunks =
    method === METHOD_STORED
      ? readRange(file, start, compressedSize)
      : inflateChunks(readRange(file, start, compressedSize, COMPRESSED_CHUNK_BYTES));

  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > size) break;
    yield chunk;
  }
  if (byteCount !== size)
    throw new ImportError('damaged', `a ZIP entry is not its declared ${size} bytes`);
}

export async function isZipFile(file: PickedFile): Promise<boolean> {
  if (file.size < LOCAL_HEADER.size) return false;
  return (await readView(file, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
}

/** Reads only the directory; an entry is decompressed when its chunks are read. */
export async function listZipEntries(file: PickedFile): Promise<ZipEntry[]> {
  const { entryCount, size, offset } = await locateDirectory(file);
  if (entryCount > MAX_ZIP_ENTRY_COUNT || size > MAX_DIRECTORY_BYTES) {
    throw new ImportError(
      'too_large',
      `the ZIP has ${entryCount} entries; the limit is ${MAX_ZIP_ENTRY_COUNT}`,
    );
  }
  const directory = await readView(file, offset, size);
  const [, headers] = attempt(() => parseDirectory(directory, entryCount));
  if (!headers) throw new ImportError('damaged', 'the ZIP directory is invalid');
  return headers.map((header) => ({
    name: header.name,
    size: header.size,
    readChunks: () => readEntry(file, header),
  }));
}
