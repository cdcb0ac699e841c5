export const BYTES_PER_MEGABYTE = 1_000_000;

/** The uncompressed size of all documents of one format. Only XML is streamed. */
export const MAX_BYTES_BY_FORMAT = {
  xml: 4000 * BYTES_PER_MEGABYTE,
  json: 100 * BYTES_PER_MEGABYTE,
  csv: 20 * BYTES_PER_MEGABYTE,
};

export const MAX_ZIP_ENTRY_COUNT = 20_000;
