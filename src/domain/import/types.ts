import type { RecordChange } from '../records';

export type ImportSource = 'clue' | 'flo' | 'drip' | 'appleHealth' | 'myFitnessPal' | 'ritu';

export type DateOrder = 'day-first' | 'month-first';

export type WeightUnit = 'kg' | 'lb';

/** The member's answers to what a file leaves open. */
export interface ImportAnswers {
  password?: string;
  dateOrder?: DateOrder;
  weightUnit?: WeightUnit;
}

export type SkipReason =
  | 'existing'
  | 'dayLogged'
  | 'deleted'
  | 'archivedPlan'
  | 'future'
  | 'invalid'
  | 'truncated'
  | 'unsupported';

export type SkipCounts = Partial<Record<SkipReason, number>>;

/** The content of the picked files, before it is compared with the member's records. */
export interface ParsedImport {
  sources: ImportSource[];
  /** Each one satisfies the server's schemas. */
  records: RecordChange[];
  skipCounts: SkipCounts;
  /** The first few invalid entries, as the member can find them: `row 12`. */
  invalidLocations: string[];
}
