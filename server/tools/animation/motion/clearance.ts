// Heights above the floor, measured on spheres that approximate the body.
import { Vector3 } from 'three';

import { type Side, SIDES, type SpineBoneName } from '../figure/rig.ts';
import { transformPoint } from '../math/transform.ts';
import { getLandmark } from './landmarks.ts';
import { getFootClearance, isPlanted } from './legSolver.ts';
import type { Trunk } from './skeleton.ts';

const TORSO_SPHERES_M = [1, -1].flatMap((sign): [SpineBoneName, Vector3, number][] => [
  ['pelvis', new Vector3(0.064 * sign, -0.013, -0.028), 0.075], // glutes
  ['pelvis', new Vector3(0.068 * sign, 0, 0), 0.082],
  ['lumbar', new Vector3(0.04 * sign, 0.04, 0.01), 0.07],
  ['chest', new Vector3(0.05 * sign, 0.1, 0), 0.082],
  ['chest', new Vector3(0.13 * sign, 0.185, -0.015), 0.055], // shoulders
]);
const HEAD_RADIUS_M = 0.092;
const KNEE_RADIUS_M = 0.048;

function getTorsoClearance({ bones }: Trunk): number {
  return Math.min(
    ...TORSO_SPHERES_M.map(
      ([bone, center, radius]) => transformPoint(bones[bone], center).y - radius,
    ),
  );
}

export function getHeadClearance({ bones }: Trunk): number {
  return getLandmark(bones, 'head').position.y - HEAD_RADIUS_M;
}

function getKneeClearance({ legs }: Trunk, side: Side): number {
  return legs[side].lower.position.y - KNEE_RADIUS_M;
}

/** The clearance of the torso and of the legs that move rigidly with it. */
export function getRigidClearance(trunk: Trunk): number {
  const legClearances = SIDES.filter((side) => {
    const leg = trunk.pose.legs[side];
    return !isPlanted(leg) && !leg.joints;
  }).flatMap((side) => [getKneeClearance(trunk, side), getFootClearance(trunk.legs[side].end)]);
  return Math.min(getTorsoClearance(trunk), ...legClearances);
}

export function getBodyClearance(trunk: Trunk): number {
  const kneeClearances = SIDES.map((side) => getKneeClearance(trunk, side));
  return Math.min(getRigidClearance(trunk), getHeadClearance(trunk), ...kneeClearances);
}
