// The version is pinned: 2.8.43 and 2.54.0 have an `import()` that Hermes does not compile.
import {
  configure,
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  type FileEntry,
  Reader,
  ZipReader,
} from '@zip.js/zip.js/index-native.js';
import { isEqual, noop } from 'es-toolkit';

import { ImportError, MissingAnswerError } from '@/domain/import/errors';
import { MAX_ZIP_ENTRY_COUNT } from '@/domain/import/limits';

import type { PickedFile } from '../services/filePicker';
import type { ByteSource } from './byteSource';
import { InflateStream } from './InflateStream';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Stored and deflated. */
const SUPPORTED_METHODS = [0, 8];

configure({
  // A chunk is inflated without yielding, and XML expands about 15 times.
  chunkSize: 16 * 1024,
  // Hermes has neither, and tests and tools must run the same code as the phone.
  useWebWorkers: false,
  useCompressionStream: false,
  DecompressionStreamZlib: InflateStream,
});

interface ZipEntry extends ByteSource {
  name: string;
}

class PickedFileReader extends Reader<PickedFile> {
  constructor(private readonly file: PickedFile) {
    super(file);
    this.size = file.size;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.file.readBytes(offset, length);
  }
}

/** zip.js identifies its errors by their messages. */
function translateError(error: Error): Error {
  if (error.message === ERR_ENCRYPTED || error.message === ERR_INVALID_PASSWORD) {
    return new MissingAnswerError({ kind: 'password' });
  }
  return error instanceof ImportError ? error : new ImportError('damaged', error.message);
}

/** Throws at the end of an entry whose CRC-32 is wrong, and as soon as it exceeds its size. */
async function* readEntry(entry: FileEntry): AsyncGenerator<Uint8Array> {
  const method = entry.compressionMethod;
  if (!SUPPORTED_METHODS.includes(method)) {
    throw new ImportError('unsupported_compression', `ZIP method is ${method}, expected 0 or 8`);
  }
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
  // On its own, zip.js closes `writable` after a failure too, which would read as a normal end.
  entry
    .getData(writable, { preventClose: true })
    .then(
      () => writable.close(),
      (error) => writable.abort(error),
    )
    .catch(noop);
  const reader = readable.getReader();
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      yield chunk.value;
    }
  } catch (error) {
    throw translateError(error as Error);
  } finally {
    await reader.cancel().catch(noop);
  }
}

/** Checks the start of the file, so that a truncated ZIP is reported as damaged, not as unknown. */
export async function isZipFile(file: PickedFile): Promise<boolean> {
  return isEqual([...(await file.readBytes(0, ZIP_SIGNATURE.length))], ZIP_SIGNATURE);
}

/** Reads only the directory; an entry is decompressed when its chunks are read. */
export async function* iterateZipEntries(
  file: PickedFile,
  password: string | undefined,
): AsyncGenerator<ZipEntry> {
  const zipReader = new ZipReader(new PickedFileReader(file), {
    password,
    checkSignature: true,
    // The stricter modes guard extraction to disk. Here the CRC and size limits guard the content.
    strictness: 'tolerant',
  });
  let entryCount = 0;
  try {
    for await (const entry of zipReader.getEntriesGenerator()) {
      entryCount += 1;
      if (entryCount > MAX_ZIP_ENTRY_COUNT) {
        throw new ImportError('too_large', `the ZIP has over ${MAX_ZIP_ENTRY_COUNT} entries`);
      }
      if (entry.directory) continue;
      const { filename, uncompressedSize } = entry;
      yield { name: filename, size: uncompressedSize, readChunks: () => readEntry(entry) };
    }
  } catch (error) {
    throw translateError(error as Error);
  }
}
