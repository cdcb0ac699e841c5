import Papa from 'papaparse';

import type { LocalDate } from '../dates';
import { parseDecimal } from '../numbers';
import { createDateParser } from './dateParser';
import { ImportError } from './errors';
import type { HistoryBuilder } from './HistoryBuilder';
import { toKey } from './vocabulary';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 30;

const LINE_END = /\r\n?|\n/;
const DECIMAL_COMMA = /^[\d.]*\d,\d\d?$/;
const DOT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const EXPONENT_NUMBER = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const UNIT_SUFFIX = /(kcal|cal|m?g|kgs?|lbs?)$/i;

export interface CsvHeader {
  lineIndex: number;
  delimiter: string;
  /** The column names, normalized by `toKey`. */
  columns: string[];
}

export interface CsvRow {
  date: LocalDate;
  location: string;
  /** The trimmed cell of the first of `columns` that exists, or an empty string. */
  getText(...columns: string[]): string;
  /** Null for an empty cell, and NaN for one that is not a number. */
  getNumber(...columns: string[]): number | null;
}

/** Finds the first line that has a date column and columns for which `isKnown` is true. */
export function findCsvHeader(
  text: string,
  isKnown: (columns: string[]) => boolean,
): CsvHeader | undefined {
  for (const [lineIndex, line] of text.split(LINE_END, MAX_TITLE_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(toKey);
      if (columns.includes('date') && isKnown(columns)) return { lineIndex, delimiter, columns };
    }
  }
  return undefined;
}

/**
 * Repairs two departures from RFC 4180 that would shift columns: spaces before a quoted field, and
 * drip's unquoted field that starts with a doubled quote.
 */
function repairQuotes(text: string, delimiter: string): string {
  const separator = `[${delimiter}]`;
  const quotedField = `"[^"]*(?:""[^"]*)*"(?= *(?:${separator}|\\n|$))`;
  const pattern = new RegExp(`${separator} *(?:(${quotedField})|(""[^${delimiter}\\n]+))`, 'g');
  return text.replace(pattern, (_, quoted, unquoted) => delimiter + (quoted ?? `"${unquoted}"`));
}

function parseNumber(cell: string, hasDecimalCommas: boolean): number | null {
  if (cell === '') return null;
  const text = cell
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace(UNIT_SUFFIX, '');
  if (EXPONENT_NUMBER.test(text)) return Number(text.replace(',', '.'));
  if (!hasDecimalCommas) return parseDecimal(text) ?? NaN;
  const ungroupedText = DOT_GROUPED_NUMBER.test(text) ? text.replaceAll('.', '') : text;
  return parseDecimal(ungroupedText.replace(',', '.')) ?? NaN;
}

/** The rows below `header`. A row with no valid date or with surplus cells is reported instead. */
export function parseCsvRows(text: string, header: CsvHeader, history: HistoryBuilder): CsvRow[] {
  const { lineIndex, delimiter, columns } = header;
  const body = text
    .split(LINE_END)
    .slice(lineIndex + 1)
    .join('\n');
  const { data, errors } = Papa.parse<string[]>(repairQuotes(body, delimiter), {
    delimiter,
    newline: '\n',
    transform: (cell) => cell.trim(),
  });
  const getLocation = (rowIndex = 0): string => `row ${lineIndex + rowIndex + 2}`;
  if (errors[0]) {
    throw new ImportError('damaged', `${errors[0].message} in ${getLocation(errors[0].row)}`);
  }

  const dateIndex = columns.indexOf('date');
  const dateTexts = data.map((cells) => cells[dateIndex] ?? '');
  const parseDate = createDateParser(dateTexts, history.answers.dateOrder);
  const hasDecimalCommas = data.some((cells) => cells.some((cell) => DECIMAL_COMMA.test(cell)));

  return data.flatMap((cells, rowIndex) => {
    if (!cells.some(Boolean)) return [];
    const location = getLocation(rowIndex);
    const date = parseDate(dateTexts[rowIndex]!);
    if (!date || cells.slice(columns.length).some(Boolean)) {
      history.skipInvalid(location);
      return [];
    }
    const getText = (...names: string[]): string => {
      const name = names.find((candidate) => columns.includes(candidate));
      return name === undefined ? '' : (cells[columns.indexOf(name)] ?? '');
    };
    const getNumber = (...names: string[]): number | null =>
      parseNumber(getText(...names), hasDecimalCommas);
    return { date, location, getText, getNumber };
  });
}
