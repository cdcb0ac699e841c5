import { MathUtils, Vector3 } from 'three';

import { getLength } from '../math/scalar.ts';

/** Approximate signed distance to a surface in meters; negative inside. */
export type DistanceField = (x: number, y: number, z: number) => number;

export interface Ellipsoid {
  center: Vector3;
  radii: Vector3;
}

export interface Sphere {
  center: Vector3;
  radius: number;
}

/** A capsule whose radius varies linearly between two spheres. */
export interface Capsule {
  start: Sphere;
  end: Sphere;
}

export interface RoundedBox {
  center: Vector3;
  halfSize: Vector3;
  cornerRadius: number;
}

/** Quadratic smooth minimum: fillets the seam where the distances differ by under `blendRadius`. */
export function blendUnion(first: number, second: number, blendRadius: number): number {
  const overlap = Math.max(blendRadius - Math.abs(first - second), 0) / blendRadius;
  return Math.min(first, second) - (overlap * overlap * blendRadius) / 4;
}

export function blendIntersection(first: number, second: number, blendRadius: number): number {
  return -blendUnion(-first, -second, blendRadius);
}

/** First-order estimate, because an ellipsoid has no closed-form distance. */
export function sampleEllipsoid(
  { center, radii }: Ellipsoid,
  x: number,
  y: number,
  z: number,
): number {
  const unitX = (x - center.x) / radii.x;
  const unitY = (y - center.y) / radii.y;
  const unitZ = (z - center.z) / radii.z;
  const unitDistance = getLength(unitX, unitY, unitZ);
  const gradientLength = getLength(unitX / radii.x, unitY / radii.y, unitZ / radii.z);
  return gradientLength === 0 ? -radii.x : (unitDistance * (unitDistance - 1)) / gradientLength;
}

export function sampleCapsule({ start, end }: Capsule, x: number, y: number, z: number): number {
  const axisX = end.center.x - start.center.x;
  const axisY = end.center.y - start.center.y;
  const axisZ = end.center.z - start.center.z;
  const localX = x - start.center.x;
  const localY = y - start.center.y;
  const localZ = z - start.center.z;
  const projection = localX * axisX + localY * axisY + localZ * axisZ;
  const fraction = MathUtils.clamp(projection / (axisX ** 2 + axisY ** 2 + axisZ ** 2), 0, 1);
  const axisDistance = getLength(
    localX - axisX * fraction,
    localY - axisY * fraction,
    localZ - axisZ * fraction,
  );
  return axisDistance - MathUtils.lerp(start.radius, end.radius, fraction);
}

export function sampleRoundedBox(box: RoundedBox, x: number, y: number, z: number): number {
  const { center, halfSize, cornerRadius } = box;
  const excessX = Math.abs(x - center.x) - halfSize.x + cornerRadius;
  const excessY = Math.abs(y - center.y) - halfSize.y + cornerRadius;
  const excessZ = Math.abs(z - center.z) - halfSize.z + cornerRadius;
  const outside = getLength(Math.max(excessX, 0), Math.max(excessY, 0), Math.max(excessZ, 0));
  const inside = Math.min(Math.max(excessX, excessY, excessZ), 0);
  return outside + inside - cornerRadius;
}

/** Central differences over `step` meters either side of `point`. */
export function estimateGradient(field: DistanceField, point: Vector3, step: number): Vector3 {
  const { x, y, z } = point;
  return new Vector3(
    field(x + step, y, z) - field(x - step, y, z),
    field(x, y + step, z) - field(x, y - step, z),
    field(x, y, z + step) - field(x, y, z - step),
  ).divideScalar(2 * step);
}
