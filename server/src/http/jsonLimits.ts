import { Problem } from './problem.ts';

const MAX_DEPTH = 32;

/** A batch of 500 of the largest valid records has about 460,000. */
const MAX_CONTAINER_COUNT = 500_000;

const [QUOTE, BACKSLASH, ARRAY_START, ARRAY_END, OBJECT_START, OBJECT_END] = Buffer.from('"\\[]{}');

/**
 * Throws a problem if the UTF-8 `json` nests too deeply or has too many objects and arrays. It runs
 * before parsing, because parsing 16 MiB of brackets blocks the event loop for seconds.
 */
export function checkJsonLimits(json: Buffer): void {
  let depth = 0;
  let containerCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (isInString) {
      if (byte === BACKSLASH) index++;
      else if (byte === QUOTE) isInString = false;
    } else if (byte === QUOTE) {
      isInString = true;
    } else if (byte === ARRAY_END || byte === OBJECT_END) {
      depth--;
    } else if (byte === ARRAY_START || byte === OBJECT_START) {
      depth++;
      containerCount++;
      if (depth > MAX_DEPTH) {
        throw new Problem(400, 'body_too_deep', `body is nested over ${MAX_DEPTH} levels deep.`);
      }
      if (containerCount > MAX_CONTAINER_COUNT) {
        const detail = `body has over ${MAX_CONTAINER_COUNT} objects and arrays.`;
        throw new Problem(413, 'body_too_large', detail);
      }
    }
  }
}
