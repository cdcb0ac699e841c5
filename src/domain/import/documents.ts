import { attempt } from 'es-toolkit';

import { findCsvHeader, parseCsvRows } from './csv';
import { ImportError } from './errors';
import type { HistoryBuilder } from './HistoryBuilder';
import { isAppleHealthXml } from './sources/appleHealth';
import { parseClue } from './sources/clue';
import { isDripHeader, parseDrip } from './sources/drip';
import { parseFlo } from './sources/flo';
import { isMyFitnessPalHeader, parseMyFitnessPal } from './sources/myFitnessPal';
import { parseRitu } from './sources/ritu';

export type DocumentFormat = 'xml' | 'json' | 'csv';

const JSON_PARSERS = [
  ['ritu', parseRitu],
  ['flo', parseFlo],
  ['clue', parseClue],
] as const;

function isKnownHeader(columns: string[]): boolean {
  return isDripHeader(columns) || isMyFitnessPalHeader(columns);
}

/** The format of the document that starts with `head`, or undefined if no source could match. */
export function detectFormat(head: string): DocumentFormat | undefined {
  // A header has no NUL, unless the file is binary or UTF-16.
  if (/^.*\0/.test(head)) return undefined;
  if (findCsvHeader(head, isKnownHeader)) return 'csv';
  if (/^\s*[[{]/.test(head)) return 'json';
  return isAppleHealthXml(head) ? 'xml' : undefined;
}

/** Leaves `history` unchanged if the JSON belongs to no source. */
export function parseJsonDocument(text: string, history: HistoryBuilder): void {
  const [error, document] = attempt((): unknown => JSON.parse(text));
  if (error) throw new ImportError('damaged', 'the file is not valid JSON');
  const match = JSON_PARSERS.find(([, parseSource]) => parseSource(document, history));
  if (match) history.sources.add(match[0]);
}

/** `text` must have been detected as CSV. */
export function parseCsvDocument(text: string, history: HistoryBuilder): void {
  const header = findCsvHeader(text, isKnownHeader)!;
  const rows = parseCsvRows(text, header, history);
  if (isDripHeader(header.columns)) {
    history.sources.add('drip');
    parseDrip(rows, header.columns, history);
  } else {
    history.sources.add('myFitnessPal');
    parseMyFitnessPal(rows, header.columns, history);
  }
}
