/** The nearest-rank percentile of `values`, for a `percent` above 0 and at most 100. */
export function getPercentile(values: number[], percent: number): number {
  return values.toSorted((a, b) => a - b)[Math.ceil((values.length * percent) / 100) - 1] ?? NaN;
}
