// The origin is the head joint, at the height of the mouth.
import { MathUtils, Vector3 } from 'three';

import { blendUnion, sampleCapsule, sampleEllipsoid } from '../geometry/distanceFields.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';

const CRANIUM_M = {
  center: new Vector3(0, 0.072, 0.004),
  radii: new Vector3(0.069, 0.082, 0.086),
};
const JAW_M = {
  center: new Vector3(0, 0.022, 0.032),
  radii: new Vector3(0.054, 0.062, 0.057),
  blendRadius: 0.02,
};
const CHIN_M = {
  center: new Vector3(0, -0.026, 0.06),
  radii: new Vector3(0.019, 0.016, 0.019),
  blendRadius: 0.026,
};
const NOSE_M = {
  start: { center: new Vector3(0, 0.058, 0.083), radius: 0.004 },
  end: { center: new Vector3(0, 0.029, 0.095), radius: 0.007 },
  blendRadius: 0.011,
};
const LIPS_M = {
  center: new Vector3(0, -0.001, 0.083),
  radii: new Vector3(0.017, 0.008, 0.009),
  blendRadius: 0.007,
};
const EAR_M = {
  center: new Vector3(0.067, 0.044, -0.002),
  radii: new Vector3(0.008, 0.021, 0.013),
  blendRadius: 0.004,
};

const HAIR_THICKNESS_M = 0.012;
const HAIR_THICKNESS_ABOVE_HAIRLINE_M: Ramp = { from: -0.004, to: 0.024 };
const HAIRLINE_STEP_DEGREES = 15;

/** Hairline height at each azimuth step, from the forehead (0 degrees) to the nape (180). */
const HAIRLINE_Y_M = [
  0.121, 0.117, 0.106, 0.088, 0.066, 0.052, 0.068, 0.05, 0.02, 0.002, -0.005, -0.008, -0.008,
];

export function getHeightAboveHairline(x: number, y: number, z: number): number {
  const tablePosition = MathUtils.radToDeg(Math.atan2(Math.abs(x), z)) / HAIRLINE_STEP_DEGREES;
  const index = Math.min(Math.floor(tablePosition), HAIRLINE_Y_M.length - 2);
  return y - MathUtils.lerp(HAIRLINE_Y_M[index]!, HAIRLINE_Y_M[index + 1]!, tablePosition - index);
}

export function sampleHead(signedX: number, y: number, z: number): number {
  const x = Math.abs(signedX);
  let distance = sampleEllipsoid(CRANIUM_M, x, y, z);
  distance = blendUnion(distance, sampleEllipsoid(JAW_M, x, y, z), JAW_M.blendRadius);
  distance = blendUnion(distance, sampleEllipsoid(CHIN_M, x, y, z), CHIN_M.blendRadius);
  distance = blendUnion(distance, sampleCapsule(NOSE_M, x, y, z), NOSE_M.blendRadius);
  distance = blendUnion(distance, sampleEllipsoid(LIPS_M, x, y, z), LIPS_M.blendRadius);
  const hairWeight = sampleRamp(HAIR_THICKNESS_ABOVE_HAIRLINE_M, getHeightAboveHairline(x, y, z));
  distance -= HAIR_THICKNESS_M * hairWeight;
  // The ear is added last so that the hair offset does not inflate it.
  return blendUnion(distance, sampleEllipsoid(EAR_M, x, y, z), EAR_M.blendRadius);
}
