import { mean } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates';
import type { SessionEntry } from '@/domain/recovery/trainingLoad';

import {
  findPatterns,
  MIN_PATTERN_CYCLES,
  type CycleSample,
  type Metric,
  type Pattern,
  type SegmentSample,
} from './patterns';
import { listIncludedCycles } from './periods';
import { isValidLength } from './prediction';
import { getCurrentSegment, listSegmentDays, listSegments, type Segment } from './segments';
import type { CompletedCycle, Cycle, CycleAnalysis } from './types';

/** Insights read this many recent cycles, so their cost does not grow with the history. */
const INSIGHT_CYCLE_COUNT = 12;

export interface SegmentSummary {
  segment: Segment;
  /** Null for a metric with data from fewer than three cycles. */
  means: Record<Metric, number | null>;
}

export interface CycleInsights {
  summaries: SegmentSummary[];
  patterns: Pattern[];
  /** The patterns of today's segment. */
  currentPatterns: Pattern[];
}

export interface LengthSummary {
  count: number;
  mean: number;
  min: number;
  max: number;
}

function summarizeLengths(lengths: number[]): LengthSummary | null {
  if (lengths.length === 0) return null;
  return {
    count: lengths.length,
    mean: Math.round(mean(lengths)),
    min: Math.min(...lengths),
    max: Math.max(...lengths),
  };
}

/** Describes the non-excluded `cycles` as logged, those outside 21–45 days too. */
export function summarizeCycles(cycles: readonly Cycle[]): {
  cycleLength: LengthSummary | null;
  periodLength: LengthSummary | null;
} {
  const included = cycles.filter(({ isExcluded }) => !isExcluded);
  return {
    cycleLength: summarizeLengths(included.flatMap(({ length }) => length ?? [])),
    periodLength: summarizeLengths(included.flatMap(({ periodLength }) => periodLength ?? [])),
  };
}

function groupEffortsByDate(
  sessions: readonly SessionEntry[],
  since: LocalDate,
): Map<LocalDate, number[]> {
  const efforts = new Map<LocalDate, number[]>();
  for (const { date, data } of sessions) {
    if (date >= since) efforts.set(date, [...(efforts.get(date) ?? []), data.effort]);
  }
  return efforts;
}

function sampleCycle(
  analysis: CycleAnalysis,
  cycle: CompletedCycle,
  efforts: ReadonlyMap<LocalDate, number[]>,
): CycleSample {
  const samples = new Map<Segment, SegmentSample>();
  for (const { date, segment, day } of listSegmentDays(analysis, cycle)) {
    const sample = samples.get(segment) ?? {
      dayCount: 0,
      ratings: { energy: [], mood: [], effort: [] },
      symptoms: [],
    };
    samples.set(segment, sample);
    sample.dayCount += 1;
    sample.ratings.effort.push(...(efforts.get(date) ?? []));
    if (day?.energy) sample.ratings.energy.push(day.energy);
    if (day?.mood) sample.ratings.mood.push(day.mood);
    if (day) sample.symptoms.push(...day.symptoms);
  }
  return samples;
}

function summarizeSegment(cycles: CycleSample[], segment: Segment): SegmentSummary {
  const getMetricMean = (metric: Metric): number | null => {
    const cycleMeans = cycles
      .map((cycle) => cycle.get(segment)?.ratings[metric] ?? [])
      .filter((ratings) => ratings.length > 0)
      .map((ratings) => mean(ratings));
    return cycleMeans.length >= MIN_PATTERN_CYCLES ? mean(cycleMeans) : null;
  };
  return {
    segment,
    means: {
      energy: getMetricMean('energy'),
      mood: getMetricMean('mood'),
      effort: getMetricMean('effort'),
    },
  };
}

/** Phases cannot be placed in a cycle outside 21–45 days; distances from bleeding can. */
export function listInsightCycles(analysis: CycleAnalysis): CompletedCycle[] {
  return listIncludedCycles(analysis.cycles)
    .filter(({ length }) => !analysis.hasOvulation || isValidLength(length))
    .slice(-INSIGHT_CYCLE_COUNT);
}

/** Mood, energy, workout effort and symptoms by segment, over the recent completed cycles. */
export function computeInsights(
  analysis: CycleAnalysis,
  sessions: readonly SessionEntry[],
): CycleInsights {
  const cycles = listInsightCycles(analysis);
  const efforts = groupEffortsByDate(sessions, cycles[0]?.start ?? analysis.today);
  const samples = cycles.map((cycle) => sampleCycle(analysis, cycle, efforts));
  const segments = listSegments(analysis);
  const patterns = findPatterns(samples, segments);
  const currentSegment = getCurrentSegment(analysis);

  return {
    summaries: segments.map((segment) => summarizeSegment(samples, segment)),
    patterns,
    currentPatterns: patterns.filter(({ segment }) => segment === currentSegment),
  };
}
