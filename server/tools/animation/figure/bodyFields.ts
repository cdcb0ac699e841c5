import { blendUnion, sampleEllipsoid } from '../geometry/distanceFields.ts';
import { createLoft } from '../geometry/loft.ts';
import {
  ARM_SECTIONS_MM,
  BREAST_M,
  GLUTE_M,
  LEG_SECTIONS_MM,
  TORSO_SECTIONS_MM,
} from './bodyDimensions.ts';
import { ARM, ARM_COORDINATES, LEG_COORDINATES } from './rig.ts';

const HIP_BLEND_RADIUS_M = 0.018;

// Each shape is sampled only at heights where it can affect the surface.
const LEG_MAX_Y_M = 1.15;
const GLUTE_MIN_Y_M = 0.7;
const BREAST_MIN_Y_M = 1;

export const sampleTorsoLoft = createLoft(TORSO_SECTIONS_MM);
export const sampleArmLoft = createLoft(ARM_SECTIONS_MM);
const sampleLegLoft = createLoft(LEG_SECTIONS_MM);

/** Mirrors `shape` with a smooth absolute value, so that clothing spans the midline crease. */
function sampleMirroredPair(shape: typeof GLUTE_M, x: number, y: number, z: number): number {
  return sampleEllipsoid(shape, Math.sqrt(x * x + shape.midlineSmoothingSquared), y, z);
}

/** Neck, torso and both legs in the bind pose. */
export function sampleBody(signedX: number, y: number, z: number): number {
  const x = Math.abs(signedX);
  let distance = sampleTorsoLoft(x, y, z);
  if (y < LEG_MAX_Y_M) {
    const leg = sampleLegLoft(LEG_COORDINATES.getLateral(x, y), LEG_COORDINATES.getAxial(x, y), z);
    distance = blendUnion(distance, leg, HIP_BLEND_RADIUS_M);
  }
  if (y > GLUTE_MIN_Y_M && y < LEG_MAX_Y_M) {
    distance = blendUnion(distance, sampleMirroredPair(GLUTE_M, x, y, z), GLUTE_M.blendRadius);
  }
  if (y > BREAST_MIN_Y_M) {
    distance = blendUnion(distance, sampleMirroredPair(BREAST_M, x, y, z), BREAST_M.blendRadius);
  }
  return distance;
}

/** Both arms in the bind pose. A separate mesh lets them rise without stretching the armpit. */
export function sampleArms(signedX: number, y: number, z: number): number {
  const x = Math.abs(signedX);
  return sampleArmLoft(
    ARM_COORDINATES.getLateral(x, y),
    ARM_COORDINATES.getAxial(x, y),
    z - ARM.bindRoot.z,
  );
}
