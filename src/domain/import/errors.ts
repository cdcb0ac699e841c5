import type { LocalDate } from '../dates';
import type { DateOrder } from './types';

export type ImportErrorCode =
  | 'password_protected'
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
  | { kind: 'weightUnit'; date: LocalDate; value: number }
  | { kind: 'dateOrder'; text: string; dates: Record<DateOrder, LocalDate> };

/** Parsing needs the answer to `question`, and must be repeated with it. */
export class AmbiguousInputError extends Error {
  constructor(readonly question: ImportQuestion) {
    super(`the file does not determine ${question.kind}`);
  }
}
