// The origin is the ankle joint.
import { blendIntersection } from '../geometry/distanceFields.ts';
import { createLoft, type CrossSection } from '../geometry/loft.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';
import { JOINT_OFFSETS_M } from './rig.ts';

/** Lofted along z, so `front` is the top edge and `back` is the bottom edge. */
const SHOE_SECTIONS_MM: CrossSection[] = [
  { axial: -62, halfWidth: 8, front: -35, back: -70 }, // heel
  { axial: -52, halfWidth: 26, front: -2, back: -85 },
  { axial: -20, halfWidth: 34, front: 12, back: -92 },
  { axial: 30, halfWidth: 36, front: 12, back: -96 }, // instep
  { axial: 70, halfWidth: 41, front: -12, back: -98 },
  { axial: 120, halfWidth: 45, front: -31, back: -98 }, // ball
  { axial: 160, halfWidth: 39, front: -39, back: -90 },
  { axial: 182, halfWidth: 24, front: -46, back: -78 },
  { axial: 191, halfWidth: 6, front: -56, back: -68 }, // toe
];
const SOLE_EDGE_RADIUS_M = 0.006;
const TOE_SPRING_HEIGHT_M = 0.009;
const TOE_SPRING_Z_M: Ramp = { from: 0.13, to: 0.2 };

const sampleShoeLoft = createLoft(SHOE_SECTIONS_MM);

export function sampleShoe(x: number, y: number, z: number): number {
  const toeSpring = TOE_SPRING_HEIGHT_M * sampleRamp(TOE_SPRING_Z_M, z);
  const soleY = JOINT_OFFSETS_M.ballFromAnkle.y + toeSpring;
  return blendIntersection(sampleShoeLoft(x, z, y), soleY - y, SOLE_EDGE_RADIUS_M);
}
