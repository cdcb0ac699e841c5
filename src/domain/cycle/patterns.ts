import { mean, median, sumBy } from 'es-toolkit';

import type { Segment } from './segments';

export const METRICS = ['energy', 'mood', 'effort'] as const;
export type Metric = (typeof METRICS)[number];

/** What was logged in one segment of one cycle. */
export interface SegmentSample {
  dayCount: number;
  ratings: Record<Metric, number[]>;
  /** One element for each day on which a symptom was logged. */
  symptoms: string[];
}

export type CycleSample = ReadonlyMap<Segment, SegmentSample>;

interface Evidence {
  segment: Segment;
  /** The cycles that show the pattern, of the `cycleCount` that have data for it. */
  matchCount: number;
  cycleCount: number;
}

export type Pattern = Evidence &
  (
    | { kind: 'symptom'; symptom: string }
    | { kind: 'metric'; metric: Metric; direction: 'higher' | 'lower' }
  );

export const MIN_PATTERN_CYCLES = 3;

/** Mood and energy are rated 1–5 and effort 1–10. */
const MIN_DIFFERENCE: Record<Metric, number> = { energy: 0.5, mood: 0.5, effort: 1 };
const MIN_METRIC_SHARE = 0.75;
const MIN_SYMPTOM_SHARE = 0.5;

/** A symptom belongs to a segment only if it is this many times as frequent there as elsewhere. */
const MIN_SYMPTOM_RATE_RATIO = 2;

function isSupported({ matchCount, cycleCount }: Evidence, minShare: number): boolean {
  return matchCount >= MIN_PATTERN_CYCLES && matchCount >= minShare * cycleCount;
}

/** The segment's mean less the median of the other segments' means, so one outlier is one pattern. */
function getDifference(cycle: CycleSample, segment: Segment, metric: Metric): number | null {
  const ratings = cycle.get(segment)?.ratings[metric] ?? [];
  const otherMeans = [...cycle]
    .filter(([other, sample]) => other !== segment && sample.ratings[metric].length > 0)
    .map(([, sample]) => mean(sample.ratings[metric]));
  if (ratings.length === 0 || otherMeans.length === 0) return null;
  return mean(ratings) - median(otherMeans);
}

/** At most one higher and one lower segment: those with the largest mean difference. */
function findMetricPatterns(cycles: CycleSample[], segments: Segment[], metric: Metric): Pattern[] {
  const comparisons = segments
    .map((segment) => ({
      segment,
      differences: cycles.flatMap((cycle) => getDifference(cycle, segment, metric) ?? []),
    }))
    .filter(({ differences }) => differences.length > 0);

  return (['lower', 'higher'] as const).flatMap((direction) => {
    const sign = direction === 'higher' ? 1 : -1;
    return [...comparisons]
      .sort((left, right) => sign * (mean(right.differences) - mean(left.differences)))
      .slice(0, 1)
      .map(({ segment, differences }): Pattern => {
        const matches = differences.filter((value) => sign * value >= MIN_DIFFERENCE[metric]);
        const evidence = { segment, matchCount: matches.length, cycleCount: differences.length };
        return { kind: 'metric', metric, direction, ...evidence };
      })
      .filter((pattern) => isSupported(pattern, MIN_METRIC_SHARE));
  });
}

function countOccurrences(groups: Iterable<string>[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const values of groups) {
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

interface SymptomTally {
  dayCount: number;
  /** The number of days on which each symptom was logged. */
  symptomDays: Map<string, number>;
  /** The number of cycles in which each symptom was logged. */
  symptomCycles: Map<string, number>;
}

function tallySymptoms(cycles: CycleSample[], segment: Segment): SymptomTally {
  const samples = cycles.flatMap((cycle) => cycle.get(segment) ?? []);
  return {
    dayCount: sumBy(samples, ({ dayCount }) => dayCount),
    symptomDays: countOccurrences(samples.map(({ symptoms }) => symptoms)),
    symptomCycles: countOccurrences(samples.map(({ symptoms }) => new Set(symptoms))),
  };
}

function getDailyRate(tallies: SymptomTally[], symptom: string): number {
  const dayCount = Math.max(
    1,
    sumBy(tallies, (tally) => tally.dayCount),
  );
  return sumBy(tallies, ({ symptomDays }) => symptomDays.get(symptom) ?? 0) / dayCount;
}

function findSymptomPatterns(cycles: CycleSample[], segments: Segment[]): Pattern[] {
  const tallies = segments.map((segment) => ({ segment, ...tallySymptoms(cycles, segment) }));
  return tallies.flatMap((tally) => {
    const { segment, symptomCycles } = tally;
    const otherTallies = tallies.filter((other) => other !== tally);
    return [...symptomCycles]
      .filter(
        ([symptom]) =>
          getDailyRate([tally], symptom) >=
          MIN_SYMPTOM_RATE_RATIO * getDailyRate(otherTallies, symptom),
      )
      .map(([symptom, matchCount]): Pattern => {
        return { kind: 'symptom', symptom, segment, matchCount, cycleCount: cycles.length };
      })
      .filter((pattern) => isSupported(pattern, MIN_SYMPTOM_SHARE));
  });
}

/** Most consistent first. */
export function findPatterns(cycles: CycleSample[], segments: Segment[]): Pattern[] {
  const cyclesWithSymptoms = cycles.filter((cycle) =>
    [...cycle.values()].some(({ symptoms }) => symptoms.length > 0),
  );
  return [
    ...METRICS.flatMap((metric) => findMetricPatterns(cycles, segments, metric)),
    ...findSymptomPatterns(cyclesWithSymptoms, segments),
  ].sort((left, right) => right.matchCount / right.cycleCount - left.matchCount / left.cycleCount);
}
