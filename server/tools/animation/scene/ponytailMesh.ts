import { MathUtils, type Vector3 } from 'three';

import { sweepTube } from '../geometry/primitives.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';
import type { Part } from './part.ts';

const ROOT_RADIUS_M = 0.016;
const MAX_RADIUS_M = 0.035;
// Ramps over the fraction of the length, from root to tip.
const WIDENING: Ramp = { from: 0.1, to: 0.42 };
const TAPER: Ramp = { from: 0.42, to: 1.04 };
const TAPER_EXPONENT = 1.3;

/** One iteration of Chaikin's corner cutting, keeping the endpoints. */
function subdivideCurve(points: Vector3[]): Vector3[] {
  const interiorPoints = points
    .slice(1)
    .flatMap((end, i) => [0.25, 0.75].map((fraction) => points[i]!.clone().lerp(end, fraction)));
  return [points[0]!, ...interiorPoints, points.at(-1)!];
}

function getRadius(lengthFraction: number): number {
  const radius = MathUtils.lerp(ROOT_RADIUS_M, MAX_RADIUS_M, sampleRamp(WIDENING, lengthFraction));
  return radius * (1 - sampleRamp(TAPER, lengthFraction) ** TAPER_EXPONENT);
}

export function createPonytailPart(controlPoints: Vector3[]): Part {
  const points = subdivideCurve(subdivideCurve(controlPoints));
  return { ...sweepTube(points, getRadius), material: 'ponytail' };
}
