export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** NaN for an empty list. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** NaN for an empty list. */
export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  return getMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}
