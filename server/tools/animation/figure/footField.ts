// The bare left foot. The origin is the ankle joint.
import { Vector3 } from 'three';

import {
  blendIntersection,
  blendUnion,
  type Capsule,
  sampleCapsule,
} from '../geometry/distanceFields.ts';
import { createLoft, type CrossSection } from '../geometry/loft.ts';
import { JOINT_OFFSETS_M } from './rig.ts';

/** Lofted along z, so `front` is the top edge and `back` is the bottom edge. */
const FOOT_SECTIONS_MM: CrossSection[] = [
  { axial: -52, halfWidth: 8, front: -42, back: -64 }, // heel
  { axial: -40, halfWidth: 23, front: -14, back: -77 },
  { axial: -15, halfWidth: 28, front: 14, back: -80 },
  { axial: 25, halfWidth: 30, front: 6, back: -76 }, // instep
  { axial: 65, halfWidth: 35, front: -24, back: -77 },
  { axial: 115, halfWidth: 41, front: -44, back: -80 }, // ball
  { axial: 142, halfWidth: 36, front: -54, back: -76 },
];
const TOES_M = [
  { x: -0.025, tipZ: 0.172, radius: 0.012 },
  { x: -0.005, tipZ: 0.172, radius: 0.009 },
  { x: 0.009, tipZ: 0.166, radius: 0.0085 },
  { x: 0.021, tipZ: 0.158, radius: 0.008 },
  { x: 0.032, tipZ: 0.146, radius: 0.0075 },
];
const TOE_BASE_M = { y: -0.062, z: 0.12 };
const BLEND_RADIUS_M = 0.006;
const SOLE_Y_M = JOINT_OFFSETS_M.ballFromAnkle.y;

const TOE_CAPSULES: Capsule[] = TOES_M.map(({ x, tipZ, radius }) => ({
  start: { center: new Vector3(x, TOE_BASE_M.y, TOE_BASE_M.z), radius },
  end: { center: new Vector3(x, SOLE_Y_M + radius, tipZ), radius },
}));
const sampleFootLoft = createLoft(FOOT_SECTIONS_MM);

export function sampleFoot(x: number, y: number, z: number): number {
  let distance = sampleFootLoft(x, z, y);
  for (const toe of TOE_CAPSULES) {
    distance = blendUnion(distance, sampleCapsule(toe, x, y, z), BLEND_RADIUS_M);
  }
  return blendIntersection(distance, SOLE_Y_M - y, BLEND_RADIUS_M);
}
