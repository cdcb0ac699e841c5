import { chunk } from 'es-toolkit';

/** Keeps `String.fromCharCode` below the engines' limit on arguments. */
const MAX_CODE_UNIT_COUNT = 4096;

/** Decodes consecutive chunks of one document, without its byte-order mark. */
export type ChunkDecoder = (bytes: Uint8Array) => string;

/** Excel saves "Unicode Text" as UTF-16LE, which Expo's TextDecoder does not support. */
function createUtf16Decoder(): ChunkDecoder {
  let pendingBytes = new Uint8Array(0);
  return (bytes) => {
    const joinedBytes = new Uint8Array(pendingBytes.length + bytes.length);
    joinedBytes.set(pendingBytes);
    joinedBytes.set(bytes, pendingBytes.length);
    const codeUnits = new Uint16Array(joinedBytes.buffer, 0, Math.floor(joinedBytes.length / 2));
    pendingBytes = joinedBytes.slice(codeUnits.byteLength);
    return chunk([...codeUnits], MAX_CODE_UNIT_COUNT)
      .map((group) => String.fromCharCode(...group))
      .join('')
      .replace(/^\ufeff/, '');
  };
}

/** UTF-16LE if `firstBytes` start with its byte-order mark, else UTF-8. */
export function createChunkDecoder(firstBytes: Uint8Array): ChunkDecoder {
  if (firstBytes[0] === 0xff && firstBytes[1] === 0xfe) return createUtf16Decoder();
  const decoder = new TextDecoder();
  return (bytes) => decoder.decode(bytes, { stream: true });
}
