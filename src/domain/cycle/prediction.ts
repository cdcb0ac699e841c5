import { mean, sum } from 'es-toolkit';

import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates';

import type { Prediction } from './types';

const MIN_CYCLE_LENGTH = 21;
export const MAX_CYCLE_LENGTH = 45;

/** The number of recent cycles that decide the mean length and irregularity. */
export const RECENT_CYCLE_COUNT = 6;

const DEVIATION_CYCLE_COUNT = 12;
const PREDICTED_PERIOD_COUNT = 3;
const DEFAULT_HALF_WIDTH = 5;

/** The member's variance is shrunk towards this deviation, weighted as three observations. */
const PRIOR_DEVIATION = 2.5;
const PRIOR_WEIGHT = 3;
const HALF_WIDTH_IN_DEVIATIONS = 1.1;

export function isValidLength(length: number): boolean {
  return length >= MIN_CYCLE_LENGTH && length <= MAX_CYCLE_LENGTH;
}

/** `lengths` here and below are those of the non-excluded cycles, oldest first. */
export function isIrregular(lengths: readonly number[]): boolean {
  return lengths.slice(-RECENT_CYCLE_COUNT).filter((length) => !isValidLength(length)).length >= 2;
}

export function estimateCycleLength(lengths: readonly number[], fallback: number): number {
  const counted = lengths.filter(isValidLength).slice(-RECENT_CYCLE_COUNT);
  return counted.length > 0 ? Math.round(mean(counted)) : fallback;
}

function getRangeHalfWidth(lengths: readonly number[]): number {
  const counted = lengths.filter(isValidLength).slice(-DEVIATION_CYCLE_COUNT);
  if (counted.length === 0) return DEFAULT_HALF_WIDTH;

  const meanLength = mean(counted);
  const sumOfSquares = sum(counted.map((length) => (length - meanLength) ** 2));
  const variance =
    (PRIOR_WEIGHT * PRIOR_DEVIATION ** 2 + sumOfSquares) / (PRIOR_WEIGHT + counted.length - 1);
  // The mean is itself an estimate, which adds its own variance.
  const predictiveVariance = variance * (1 + 1 / Math.min(counted.length, RECENT_CYCLE_COUNT));
  return Math.max(1, Math.round(HALF_WIDTH_IN_DEVIATIONS * Math.sqrt(predictiveVariance)));
}

interface PredictionInput {
  lastStart: LocalDate;
  lengths: readonly number[];
  cycleLengthDays: number;
  periodLengthDays: number;
  today: LocalDate;
}

function predictSpan({ lastStart, lengths, today }: PredictionInput): Prediction {
  const recentLengths = lengths.slice(-RECENT_CYCLE_COUNT);
  const range = {
    start: addDays(lastStart, Math.min(...recentLengths)),
    end: addDays(lastStart, Math.max(...recentLengths)),
  };
  const daysLate = Math.max(0, countDaysBetween(range.end, today));
  return { nextStart: range.start, range, daysLate, periods: [] };
}

function listPredictedPeriods(input: PredictionInput): DateRange[] {
  return Array.from({ length: PREDICTED_PERIOD_COUNT }, (_, index) => {
    const start = addDays(input.lastStart, (index + 1) * input.cycleLengthDays);
    return { start, end: addDays(start, input.periodLengthDays - 1) };
  });
}

export function predictNextPeriod(input: PredictionInput): Prediction {
  if (isIrregular(input.lengths)) return predictSpan(input);

  const nextStart = addDays(input.lastStart, input.cycleLengthDays);
  const halfWidth = getRangeHalfWidth(input.lengths);
  const daysLate = Math.max(0, countDaysBetween(nextStart, input.today));
  return {
    nextStart,
    range: { start: addDays(nextStart, -halfWidth), end: addDays(nextStart, halfWidth) },
    daysLate,
    periods: daysLate > 0 ? [] : listPredictedPeriods(input),
  };
}
