import { fromDayNumber, type LocalDate, toDayNumber } from '../dates';
import { MissingAnswerError } from './errors';
import type { DateOrder } from './types';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Serial number 0 in Excel, Numbers and Google Sheets. */
const SPREADSHEET_EPOCH = '1899-12-30';

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME =
  /^(?:[a-z]+,? )?(\d\d?)(?:st|nd|rd|th|\.)?[ -]([a-z]{3})[a-z.,]*[ -](\d{4}|\d\d)\b/;
const NAME_THEN_DAY = /^(?:[a-z]+,? )?([a-z]{3})[a-z.]* (\d\d?)(?:st|nd|rd|th)?,? (\d{4})\b/;
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;

export type DateParser = (text: string) => LocalDate | null;

type DatePart = string | number | undefined;

function createDate(year: DatePart, month: DatePart, day: DatePart): LocalDate | null {
  const padPart = (part: DatePart): string => String(part).padStart(2, '0');
  const date = `${String(year).padStart(4, '20')}-${padPart(month)}-${padPart(day)}`;
  const dayNumber = toDayNumber(date);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === date ? date : null;
}

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.indexOf(name) + 1;
}

/** The calendar date as written. A time and a zone after it are ignored, never converted. */
export function parseDate(input: string, order: DateOrder = 'day-first'): LocalDate | null {
  const text = input.trim().toLowerCase();
  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) return createDate(match[1], match[2], match[3]);

  match = YEAR_LAST.exec(text);
  if (match) {
    const [, first, separator, second, year] = match;
    // Every locale that separates with dots puts the day first.
    const isDayFirst = order === 'day-first' || separator === '.';
    return isDayFirst ? createDate(year, second, first) : createDate(year, first, second);
  }

  match = DAY_THEN_NAME.exec(text);
  if (match) return createDate(match[3], getMonthNumber(match[2]), match[1]);

  match = NAME_THEN_DAY.exec(text);
  if (match) return createDate(match[3], getMonthNumber(match[1]), match[2]);

  match = SERIAL_NUMBER.exec(text);
  return match && fromDayNumber(toDayNumber(SPREADSHEET_EPOCH) + Number(match[1]));
}

/**
 * A parser for one file, whose dates are `texts`. A date such as 31/01/2025 determines the order of
 * day and month. Without one, or with conflicting ones, the order is `answer`.
 */
export function createDateParser(texts: readonly string[], answer?: DateOrder): DateParser {
  const provenOrders = new Set<DateOrder>();
  let ambiguity: MissingAnswerError | undefined;
  for (const text of texts.filter((candidate) => YEAR_LAST.test(candidate.trim()))) {
    const dayFirst = parseDate(text, 'day-first');
    const monthFirst = parseDate(text, 'month-first');
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) {
      const dates = { 'day-first': dayFirst, 'month-first': monthFirst };
      ambiguity ??= new MissingAnswerError({ kind: 'dateOrder', text, dates });
    } else {
      provenOrders.add(dayFirst ? 'day-first' : 'month-first');
    }
  }
  const order = provenOrders.size === 1 ? [...provenOrders][0] : answer;
  if (!order && ambiguity) throw ambiguity;
  return (text) => parseDate(text, order);
}
