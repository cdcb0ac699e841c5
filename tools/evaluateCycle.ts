import { readFileSync } from 'node:fs';

import { meanBy, round } from 'es-toolkit';

import { analyzeCycles } from '@/domain/cycle/analysis';
import { EMPTY_CYCLE_DAY } from '@/domain/cycle/cycleDay';
import { RECENT_CYCLE_COUNT } from '@/domain/cycle/prediction';
import type { CycleEntry, CycleSettings } from '@/domain/cycle/types';
import { addDays, countDaysBetween, isInRange } from '@/domain/dates';

const CSV_HEADER = 'subject_index,cycle_index,cycle_length_days';
const FIRST_START = '2000-01-01';
const MIN_EARLIER_CYCLES = 3;
const VARIABLE_SPAN_DAYS = 8;
const SETTINGS: CycleSettings = {
  cycleLengthDays: 28,
  periodLengthDays: 5,
  lifeStage: 'natural',
  lifeStageSince: null,
};

interface CaseResult {
  errorDays: number;
  widthDays: number;
  isCovered: boolean;
  isVariable: boolean;
}

/** Each subject's cycle lengths, in cycle order. */
function readSubjects(path: string): number[][] {
  const [header, ...lines] = readFileSync(path, 'utf8').trim().split(/\r?\n/);
  if (header !== CSV_HEADER) throw new Error(`${path} must start with the header ${CSV_HEADER}`);

  const rows = lines.map((line, index) => {
    if (!/^\d+,\d+,[1-9]\d{0,3}$/.test(line)) {
      throw new Error(`line ${index + 2} of ${path} must be three integers, got "${line}"`);
    }
    return line.split(',').map(Number) as [number, number, number];
  });
  const subjects = new Map<number, number[]>();
  for (const [subjectIndex, , length] of rows.sort((left, right) => left[1] - right[1])) {
    subjects.set(subjectIndex, [...(subjects.get(subjectIndex) ?? []), length]);
  }
  return [...subjects.values()];
}

/** Logs the starts that `earlierLengths` imply, and predicts on the day of the last one. */
function evaluateCase(earlierLengths: number[], actualLength: number): CaseResult {
  const data = { ...EMPTY_CYCLE_DAY, flow: 'medium' as const };
  let lastStart = FIRST_START;
  const entries: CycleEntry[] = [{ date: lastStart, data }];
  for (const length of earlierLengths) {
    lastStart = addDays(lastStart, length);
    entries.push({ date: lastStart, data });
  }

  const { prediction, status } = analyzeCycles(entries, SETTINGS, lastStart);
  if (!prediction) throw new Error(`no prediction for lengths ${earlierLengths.join(', ')}`);
  const { nextStart, range } = prediction;
  const actualStart = addDays(lastStart, actualLength);
  const widthDays = countDaysBetween(range.start, range.end) + 1;
  // An irregular cycle has a span and no date, so its error is measured from the span's middle.
  const offsetDays = status === 'irregular' ? (widthDays - 1) / 2 : 0;
  const recentLengths = earlierLengths.slice(-RECENT_CYCLE_COUNT);

  return {
    errorDays: Math.abs(countDaysBetween(nextStart, actualStart) - offsetDays),
    widthDays,
    isCovered: isInRange(actualStart, range),
    isVariable: Math.max(...recentLengths) - Math.min(...recentLengths) >= VARIABLE_SPAN_DAYS,
  };
}

function getRoundedMean(results: CaseResult[], getValue: (result: CaseResult) => number): number {
  return round(meanBy(results, getValue), 4);
}

function printEvaluation(path: string | undefined): void {
  if (!path) throw new Error('usage: npm run eval:cycle -- <cycle_lengths.csv>');
  const results = readSubjects(path).flatMap((lengths) =>
    lengths.flatMap((length, index) =>
      index >= MIN_EARLIER_CYCLES ? evaluateCase(lengths.slice(0, index), length) : [],
    ),
  );
  if (results.length === 0) {
    throw new Error(`${path} has no cycle with ${MIN_EARLIER_CYCLES} earlier ones`);
  }

  const variableResults = results.filter(({ isVariable }) => isVariable);
  const summary = {
    caseCount: results.length,
    meanAbsoluteErrorDays: getRoundedMean(results, ({ errorDays }) => errorDays),
    rangeCoverage: getRoundedMean(results, ({ isCovered }) => Number(isCovered)),
    variableRangeCoverage: getRoundedMean(variableResults, ({ isCovered }) => Number(isCovered)),
    meanRangeWidthDays: getRoundedMean(results, ({ widthDays }) => widthDays),
  };
  console.table(summary);
  console.log(JSON.stringify(summary));
}

try {
  printEvaluation(process.argv[2]);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
