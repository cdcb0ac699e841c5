import type { PickedFile } from '../services/filePicker';

const CHUNK_BYTES = 256 * 1024;

/** A picked file or an entry of a ZIP. It can be read more than once. */
export interface ByteSource {
  /** Uncompressed. */
  size: number;
  readChunks(): AsyncGenerator<Uint8Array>;
}

export function createFileSource(file: PickedFile): ByteSource {
  return {
    size: file.size,
    async *readChunks() {
      for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
        yield await file.readBytes(offset, CHUNK_BYTES);
      }
    },
  };
}
