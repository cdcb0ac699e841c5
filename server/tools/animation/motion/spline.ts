import { interpolateHermite } from '../math/scalar.ts';
import type { Coordinates } from './pose.ts';

export type Window<Value> = [previous: Value, start: Value, end: Value, next: Value];

/** The interval between two keyframes, with one more keyframe on each side for the tangents. */
export interface Segment<Value> {
  values: Window<Value>;
  phases: Window<number>;
  /** Progress from start (0) to end (1). */
  fraction: number;
}

/** A larger step between two keyframes means that a circular motion has wrapped around. */
const MAX_ANGLE_STEP_DEGREES = 265;

export function mapSegment<Value, Result>(
  segment: Segment<Value>,
  select: (value: Value) => Result,
): Segment<Result> {
  return { ...segment, values: segment.values.map(select) as Window<Result> };
}

/** Harmonic mean of the slopes; zero at an extremum or a hold, which prevents overshoot. */
function getMonotoneSlope(slopeBefore: number, slopeAfter: number): number {
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

function unwrapAngle(value: number, reference: number): number {
  const step = value - reference;
  return Math.abs(step) > MAX_ANGLE_STEP_DEGREES ? value - 360 * Math.sign(step) : value;
}

/** Monotone cubic. Equal start and end values give a constant, so floor contacts stay fixed. */
function interpolateNumber<Value>(
  { values, phases, fraction }: Segment<Value>,
  select: (value: Value) => number,
): number {
  const start = select(values[1]);
  const end = unwrapAngle(select(values[2]), start);
  if (start === end) return start;
  const span = phases[2] - phases[1];
  const slope = (end - start) / span;
  const slopeBefore = (start - unwrapAngle(select(values[0]), start)) / (phases[1] - phases[0]);
  const slopeAfter = (unwrapAngle(select(values[3]), end) - end) / (phases[3] - phases[2]);
  const startTangent = getMonotoneSlope(slopeBefore, slope) * span;
  const endTangent = getMonotoneSlope(slope, slopeAfter) * span;
  return interpolateHermite(start, startTangent, end, endTangent, fraction);
}

export function interpolateCoordinates<Value>(
  segment: Segment<Value>,
  select: (value: Value) => Coordinates,
): Coordinates {
  const vectors = mapSegment(segment, select);
  return [
    interpolateNumber(vectors, (vector) => vector[0]),
    interpolateNumber(vectors, (vector) => vector[1]),
    interpolateNumber(vectors, (vector) => vector[2]),
  ];
}

/** Interpolates the numeric properties `keys`. */
export function interpolateProperties<Key extends string>(
  segment: Segment<Record<Key, number>>,
  keys: readonly Key[],
): Record<Key, number> {
  const result = {} as Record<Key, number>;
  for (const key of keys) result[key] = interpolateNumber(segment, (value) => value[key]);
  return result;
}
