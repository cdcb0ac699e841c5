import { chunk, maxBy } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { type LocalDate, toDayNumber } from '../dates';
import type { RecordChange, RecordData } from '../records';
import { toMetricValue, UNITS } from '../units';
import { CycleDayBuilder } from './CycleDayBuilder';
import { MissingAnswerError } from './errors';
import { parseRecord } from './recordValidation';
import type {
  ImportAnswers,
  ImportSource,
  ParsedImport,
  SkipCounts,
  SkipReason,
  WeightUnit,
} from './types';

/** Marks a food or water record as another app's total, as opposed to one of the member's logs. */
export const TOTAL_ID_PREFIX = 'import:';

const WEIGHT_UNITS = { kg: UNITS.metric.weight, lb: UNITS.imperial.weight };
const MAX_INVALID_LOCATION_COUNT = 3;
const VALIDATION_BATCH_SIZE = 200;

interface Weight {
  date: LocalDate;
  value: number;
  /** Undefined if the file does not state it. */
  unit: WeightUnit | undefined;
}

export function getRecordKey({ type, id }: RecordChange): string {
  return `${type}/${id}`;
}

/** Collects what the source parsers find in one or more files, and turns it into valid records. */
export class HistoryBuilder {
  readonly cycleDays = new CycleDayBuilder();
  readonly sources = new Set<ImportSource>();
  /** The unit that another file of the same export shows the account to use. */
  accountWeightUnit: WeightUnit | undefined;
  private readonly weights = new Map<LocalDate, Weight>();
  private readonly candidates: unknown[] = [];
  private readonly skipCounts: SkipCounts = {};
  private readonly invalidLocations: string[] = [];

  constructor(
    private readonly today: LocalDate,
    readonly answers: ImportAnswers,
  ) {}

  skipEntries(reason: SkipReason, count = 1): void {
    if (count > 0) this.skipCounts[reason] = (this.skipCounts[reason] ?? 0) + count;
  }

  skipInvalid(location: string): void {
    this.skipEntries('invalid');
    if (this.invalidLocations.length < MAX_INVALID_LOCATION_COUNT)
      this.invalidLocations.push(location);
  }

  /** Replaces an earlier weight of the same date. */
  setWeight(weight: Weight): void {
    if (weight.value > 0) this.weights.set(weight.date, weight);
    else this.skipInvalid(weight.date);
  }

  /** A total above the limit of one log is split. The logs are at local noon. */
  setWaterTotal(date: LocalDate, totalMl: number): void {
    const maxMl = FIELD_LIMITS.WaterLog.ml.max;
    const at = new Date(`${date}T12:00:00`).toISOString();
    for (let index = 0; index * maxMl < Math.round(totalMl); index += 1) {
      const ml = Math.min(maxMl, Math.round(totalMl) - index * maxMl);
      const id = `${TOTAL_ID_PREFIX}${date}:${index}`;
      this.addPastRecord({ type: 'waterLog', id, date, data: { at, ml } });
    }
  }

  setMealTotal(date: LocalDate, data: RecordData<'foodLog'>): void {
    this.addPastRecord({
      type: 'foodLog',
      id: `${TOTAL_ID_PREFIX}${date}:${data.meal}`,
      date,
      data,
    });
  }

  /** Adds a record of Ritu's own export, which may be dated in the future, as a planned workout is. */
  addRecord(candidate: unknown): void {
    this.candidates.push(candidate);
  }

  /** Call it once. `onBatch` is awaited between batches, so that the caller can yield or cancel. */
  async build(onBatch: (progress: number) => Promise<void>): Promise<ParsedImport> {
    this.addWeightRecords();
    const { entries, truncatedNoteCount } = this.cycleDays.build();
    this.skipEntries('truncated', truncatedNoteCount);
    for (const { date, data } of entries)
      this.addPastRecord({ type: 'cycleDay', id: date, date, data });

    const records = new Map<string, RecordChange>();
    const batches = chunk(this.candidates, VALIDATION_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await onBatch(index / batches.length);
      for (const candidate of batch) {
        const record = parseRecord(candidate);
        if (record) records.set(getRecordKey(record), record);
        else this.skipEntries('invalid');
      }
    }
    const { sources, skipCounts, invalidLocations } = this;
    return { sources: [...sources], records: [...records.values()], skipCounts, invalidLocations };
  }

  private addPastRecord(record: RecordChange & { date: LocalDate }): void {
    if (record.date > this.today) this.skipEntries('future');
    else this.addRecord(record);
  }

  private addWeightRecords(): void {
    const weights = [...this.weights.values()];
    const defaultUnit = this.answers.weightUnit ?? this.accountWeightUnit;
    const example = maxBy(
      weights.filter(({ unit }) => !unit),
      ({ date }) => toDayNumber(date),
    );
    if (example && !defaultUnit) {
      throw new MissingAnswerError({
        kind: 'weightUnit',
        date: example.date,
        value: example.value,
      });
    }
    for (const { date, value, unit } of weights) {
      const kg = toMetricValue(value, WEIGHT_UNITS[unit ?? defaultUnit!]);
      this.addPastRecord({ type: 'weightEntry', id: date, date, data: { kg } });
    }
  }
}
