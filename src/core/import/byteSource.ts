import type { PickedFile } from '../services/filePicker';

const CHUNK_BYTES = 256 * 1024;

/** A picked file or an entry of a ZIP. It can be read more than once. */
export interface ByteSource {
  /** Uncompressed. */
  size: number;
  readChunks(): AsyncGenerator<Uint8Array>;
}

export async function* readRange(
  file: PickedFile,
  start: number,
  length: number,
  chunkBytes = CHUNK_BYTES,
): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < length; offset += chunkBytes) {
    yield await file.readBytes(start + offset, Math.min(chunkBytes, length - offset));
  }
}
