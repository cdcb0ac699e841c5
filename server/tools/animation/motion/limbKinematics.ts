import { MathUtils, type Quaternion, Vector3 } from 'three';

import { type Limb, mirrorForSide, type Side, SIDE_SIGNS } from '../figure/rig.ts';
import {
  composeRotations,
  createBoneRotation,
  createChildTransform,
  createRotation,
  rotateVector,
  type Transform,
  transformPoint,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '../math/transform.ts';
import type { Coordinates } from './pose.ts';
import type { ResolvedLimb } from './poseResolution.ts';

export interface LimbSolution {
  upper: Transform;
  lower: Transform;
  endPosition: Vector3;
  /** The requested position of the ankle or wrist, which `endPosition` may not reach. */
  target: Vector3;
  bendDegrees: number;
}

// The solution is singular when the limb is fully folded or fully extended.
const MIN_REACH_M = 0.05;
const EXTENSION_MARGIN_M = 1e-5;

/** Converts a limb vector, whose +x points away from the midline, to world axes. */
export function orientLimbVector(vector: Coordinates, side: Side, frame: Quaternion): Vector3 {
  return mirrorForSide(new Vector3(...vector), side).applyQuaternion(frame);
}

export function usesForwardKinematics({ placement, joints }: ResolvedLimb): boolean {
  return joints !== undefined || placement === 'angles' || placement === 'upright';
}

/** `root` has the position of the hip or shoulder and the rotation of its parent bone. */
export function solveForwardKinematics(
  limb: Limb,
  side: Side,
  root: Transform,
  heading: Quaternion,
  { placement, vector: [flexion, abduction, twist], bend, joints }: ResolvedLimb,
): LimbSolution {
  const rotation = joints
    ? composeRotations(root.rotation, joints.upper)
    : composeRotations(
        placement === 'upright' ? heading : root.rotation,
        createRotation(X_AXIS, -flexion),
        createRotation(Z_AXIS, abduction * SIDE_SIGNS[side]),
        createRotation(Y_AXIS, twist * SIDE_SIGNS[side]),
      );
  const bendDegrees = joints?.bend ?? bend;
  const upper = { position: root.position, rotation };
  const hinge = createRotation(X_AXIS, bendDegrees * limb.bendSign);
  const lower = createChildTransform(upper, new Vector3(0, -limb.upperLength, 0), hinge);
  const endPosition = transformPoint(lower, new Vector3(0, -limb.lowerLength, 0));
  return { upper, lower, endPosition, target: endPosition, bendDegrees };
}

function createHingedBone(start: Vector3, end: Vector3, hingeAxis: Vector3): Transform {
  const direction = end.clone().sub(start);
  const forward = direction.clone().cross(hingeAxis);
  return { position: start, rotation: createBoneRotation(direction, forward) };
}

/** Swivels the unit vector `bendDirection` about `axis` until its y component reaches `minY`. */
function swivelUpward(bendDirection: Vector3, axis: Vector3, minY: number): void {
  if (bendDirection.y >= minY) return;
  const up = Y_AXIS.clone().projectOnPlane(axis).normalize();
  if (up.y === 0) return;
  const across = up.clone().cross(axis);
  const cosine = MathUtils.clamp(minY / up.y, -1, 1);
  const sine = Math.sqrt(1 - cosine ** 2) * (bendDirection.dot(across) < 0 ? -1 : 1);
  bendDirection.copy(up).multiplyScalar(cosine).addScaledVector(across, sine);
}

/** Analytic two-bone solver. The knee or elbow points toward `pole` and stays above `minMiddleY`. */
export function solveInverseKinematics(
  limb: Limb,
  root: Vector3,
  target: Vector3,
  pole: Vector3,
  minMiddleY = -Infinity,
): LimbSolution {
  const { upperLength, lowerLength } = limb;
  const maxReach = upperLength + lowerLength - EXTENSION_MARGIN_M;
  const reach = MathUtils.clamp(root.distanceTo(target), MIN_REACH_M, maxReach);
  const reachDirection = target.clone().sub(root).normalize();
  // The offset resolves a pole that is parallel to the limb.
  const bendDirection = pole.clone().addScalar(1e-6).projectOnPlane(reachDirection).normalize();

  // Law of cosines in the triangle formed by the root, middle and end joints.
  const middleAlong = (upperLength ** 2 - lowerLength ** 2 + reach ** 2) / (2 * reach);
  const middleAcross = Math.sqrt(Math.max(0, upperLength ** 2 - middleAlong ** 2));
  const interiorAngle = Math.acos(
    (upperLength ** 2 + lowerLength ** 2 - reach ** 2) / (2 * upperLength * lowerLength),
  );

  const middlePosition = root.clone().addScaledVector(reachDirection, middleAlong);
  swivelUpward(bendDirection, reachDirection, (minMiddleY - middlePosition.y) / middleAcross);
  middlePosition.addScaledVector(bendDirection, middleAcross);
  const endPosition = root.clone().addScaledVector(reachDirection, reach);
  const hingeAxis = bendDirection.clone().cross(reachDirection).multiplyScalar(limb.bendSign);
  return {
    upper: createHingedBone(root, middlePosition, hingeAxis),
    lower: createHingedBone(middlePosition, endPosition, hingeAxis),
    endPosition,
    target,
    bendDegrees: 180 - MathUtils.radToDeg(interiorAngle),
  };
}

/** Raises the ankle or wrist by `height` meters and keeps the direction of the knee or elbow. */
export function raiseLimbEnd(
  limb: Limb,
  solution: LimbSolution,
  height: number,
  minMiddleY?: number,
): LimbSolution {
  const { upper, lower, endPosition } = solution;
  const pole = rotateVector(upper.rotation, Z_AXIS)
    .add(rotateVector(lower.rotation, Z_AXIS))
    .multiplyScalar(limb.bendSign);
  const target = endPosition.clone().addScaledVector(Y_AXIS, height);
  return solveInverseKinematics(limb, upper.position, target, pole, minMiddleY);
}
