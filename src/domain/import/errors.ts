import type { LocalDate } from '../dates';
import type { DateOrder } from './types';

export type ImportErrorCode =
  | 'unsupported_compression'
  | 'unknown_format'
  | 'newer_version'
  | 'too_large'
  | 'damaged'
  | 'empty';

/** A file that cannot be imported. `detail` must not contain health data. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    detail: string,
  ) {
    super(`${code}: ${detail}`);
  }
}

export type ImportQuestion =
  | { kind: 'password' }
  | { kind: 'weightUnit'; date: LocalDate; value: number }
  | { kind: 'dateOrder'; text: string; dates: Record<DateOrder, LocalDate> };

/** Parsing needs the answer to `question`, and must be repeated with it. */
export class MissingAnswerError extends Error {
  constructor(readonly question: ImportQuestion) {
    super(`the file needs an answer for ${question.kind}`);
  }
}
