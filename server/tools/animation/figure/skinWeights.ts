// Skin weights are analytic functions of the bind-pose position.
import { Vector3 } from 'three';

import type { Mesh } from '../geometry/mesh.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';
import { ARM_COORDINATES, type BoneName, LEG, LEG_COORDINATES, type Side } from './rig.ts';

export interface Influence {
  bone: BoneName;
  weight: number;
}

export interface SkinnedMesh extends Mesh {
  influencesByVertex: Influence[][];
  /** Bind-pose positions before a body shape displaces them. */
  textureCoordinates: Float32Array;
}

/** `x` is the distance from the midline on `side`. */
type WeightFunction = (side: Side, x: number, y: number, z: number) => Influence[];

const MIN_WEIGHT = 1e-4;

const LUMBAR_Y_M: Ramp = { from: 0.98, to: 1.12 };
const CHEST_Y_M: Ramp = { from: 1.12, to: 1.28 };
const NECK_Y_M: Ramp = { from: 1.43, to: 1.54 };
const CLAVICLE_X_M: Ramp = { from: 0.04, to: 0.135 };
const CLAVICLE_Y_M: Ramp = { from: 1.25, to: 1.38 };
const KNEE_AXIAL_M: Ramp = { from: 0.385, to: 0.475 };
const ELBOW_AXIAL_M: Ramp = { from: 0.245, to: 0.315 };

const LEG_MAX_Y_M = 1.12;
/** The hip crease rises away from the midline with this slope. */
const HIP_CREASE_SLOPE = 0.45;
const HIP_BELOW_CREASE_M: Ramp = { from: -0.06, to: 0.075 };
/** The blend is wider at the rear, so that the glutes stay round in deep flexion. */
const HIP_REAR_WIDENING_M = { above: 0.03, below: 0.06 };
const HIP_REAR_Z_M: Ramp = { from: 0.04, to: -0.08 };
// The midline above the crotch follows the pelvis, so that it stays closed when the legs separate.
const OFF_MIDLINE_X_M: Ramp = { from: 0, to: 0.045 };
const BELOW_CROTCH_Y_M: Ramp = { from: 0.84, to: 0.79 };

function getLegWeight(x: number, y: number, z: number): number {
  if (y >= LEG_MAX_Y_M) return 0;
  const rearWeight = sampleRamp(HIP_REAR_Z_M, z);
  const hipBlend: Ramp = {
    from: HIP_BELOW_CREASE_M.from - HIP_REAR_WIDENING_M.above * rearWeight,
    to: HIP_BELOW_CREASE_M.to + HIP_REAR_WIDENING_M.below * rearWeight,
  };
  const depthBelowCrease = LEG.bindRoot.y - y + HIP_CREASE_SLOPE * (x - LEG.bindRoot.x);
  const separation = Math.max(sampleRamp(OFF_MIDLINE_X_M, x), sampleRamp(BELOW_CROTCH_Y_M, y));
  return sampleRamp(hipBlend, depthBelowCrease) * separation;
}

export function getBodyInfluences(side: Side, x: number, y: number, z: number): Influence[] {
  const leg = getLegWeight(x, y, z);
  const clavicle = sampleRamp(CLAVICLE_X_M, x) * sampleRamp(CLAVICLE_Y_M, y);
  const torso = 1 - leg - clavicle;
  const lumbar = sampleRamp(LUMBAR_Y_M, y);
  const chest = sampleRamp(CHEST_Y_M, y);
  const neck = sampleRamp(NECK_Y_M, y);
  const shank = sampleRamp(KNEE_AXIAL_M, LEG_COORDINATES.getAxial(x, y));
  return [
    { bone: 'pelvis', weight: torso * (1 - lumbar) },
    { bone: 'lumbar', weight: torso * lumbar * (1 - chest) },
    { bone: 'chest', weight: torso * chest * (1 - neck) },
    { bone: 'neck', weight: torso * neck },
    { bone: `${side}Thigh`, weight: leg * (1 - shank) },
    { bone: `${side}Shank`, weight: leg * shank },
    { bone: `${side}Clavicle`, weight: clavicle },
  ];
}

export function getArmInfluences(side: Side, x: number, y: number): Influence[] {
  const forearm = sampleRamp(ELBOW_AXIAL_M, ARM_COORDINATES.getAxial(x, y));
  return [
    { bone: `${side}UpperArm`, weight: 1 - forearm },
    { bone: `${side}Forearm`, weight: forearm },
  ];
}

export function bindMesh(mesh: Mesh, getInfluences: WeightFunction): SkinnedMesh {
  const influencesByVertex: Influence[][] = [];
  for (let i = 0; i < mesh.positions.length; i += 3) {
    const { x, y, z } = new Vector3().fromArray(mesh.positions, i);
    const influences = getInfluences(x > 0 ? 'left' : 'right', Math.abs(x), y, z);
    influencesByVertex.push(influences.filter(({ weight }) => weight > MIN_WEIGHT));
  }
  return { ...mesh, influencesByVertex, textureCoordinates: mesh.positions };
}
