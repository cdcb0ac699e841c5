// Every body shape shares one skeleton, so any movement fits any shape.
import { Vector3 } from 'three';

import { writeVector } from '../geometry/mesh.ts';
import { sampleRamp } from '../math/scalar.ts';
import type { Meshes } from './meshes.ts';
import { ARM_COORDINATES } from './rig.ts';
import type { SkinnedMesh } from './skinWeights.ts';

/** Surface offsets in meters. */
interface BodyShape {
  hips: number;
  waist: number;
  bust: number;
  arms: number;
}

export const BODY_SHAPES: BodyShape[] = [
  { hips: 0, waist: 0, bust: 0, arms: 0 },
  { hips: 0.005, waist: 0.011, bust: 0.003, arms: 0.003 },
  { hips: 0.015, waist: 0.011, bust: 0.007, arms: 0.004 },
  { hips: 0.02, waist: 0.031, bust: 0.016, arms: 0.008 },
];

/** A smooth bump that is 1 at `peak` and 0 outside `start` to `end`. */
function sampleBump(start: number, peak: number, end: number, value: number): number {
  return sampleRamp({ from: value < peak ? start : end, to: peak }, value);
}

function displaceMesh(mesh: SkinnedMesh, getOffset: (point: Vector3) => number): SkinnedMesh {
  const positions = mesh.positions.slice();
  const point = new Vector3();
  const normal = new Vector3();
  for (let i = 0; i < positions.length; i += 3) {
    point.fromArray(positions, i);
    writeVector(
      point.addScaledVector(normal.fromArray(mesh.normals, i), getOffset(point)),
      positions,
      i,
    );
  }
  return { ...mesh, positions };
}

export function applyBodyShape(meshes: Meshes, shape: BodyShape): Meshes {
  return {
    ...meshes,
    body: displaceMesh(
      meshes.body,
      ({ y }) =>
        shape.hips * sampleBump(0.05, 0.88, 1.12, y) +
        shape.waist * sampleBump(0.88, 1.1, 1.3, y) +
        shape.bust * sampleBump(1.1, 1.28, 1.48, y),
    ),
    arms: displaceMesh(
      meshes.arms,
      ({ x, y }) =>
        shape.arms * sampleBump(-0.1, 0.12, 0.54, ARM_COORDINATES.getAxial(Math.abs(x), y)),
    ),
  };
}

const BREATH_EXPANSION_M = 0.028;

/** Expands the abdomen and lower ribs; `breath` runs from 0 (exhaled) to 1 (inhaled). */
export function applyBreath(body: SkinnedMesh, breath: number): SkinnedMesh {
  if (breath === 0) return body;
  return displaceMesh(
    body,
    ({ y, z }) =>
      breath *
      BREATH_EXPANSION_M *
      sampleBump(0.95, 1.12, 1.32, y) *
      sampleRamp({ from: -0.08, to: 0.08 }, z),
  );
}
