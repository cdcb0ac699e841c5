import { MathUtils, type Quaternion, Vector3 } from 'three';

import { ARM, JOINT_OFFSETS_M, mirrorForSide, type Side, SIDE_SIGNS } from '../figure/rig.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';
import {
  composeRotations,
  createBoneRotation,
  createChildTransform,
  createRotation,
  rotateVector,
  type Transform,
  X_AXIS,
  Y_AXIS,
} from '../math/transform.ts';
import { GRIP_FROM_WRIST_M } from './landmarks.ts';
import {
  type LimbSolution,
  orientLimbVector,
  raiseLimbEnd,
  solveForwardKinematics,
  solveInverseKinematics,
  usesForwardKinematics,
} from './limbKinematics.ts';
import type { ResolvedArm } from './poseResolution.ts';

export interface ArmSolution extends LimbSolution {
  end: Transform;
  turnDegrees: number;
}

// Shoulder displacement from its nominal position, in the chest frame.
const LOWERED_SHOULDER_SHIFT_M = new Vector3(0, -0.012, 0);
const RAISED_SHOULDER_SHIFT_M = new Vector3(-0.015, 0.035, 0);
const SHOULDER_PROTRACTION_M = 0.02;
/** Maps the y component of the upper arm's unit direction to shoulder elevation. */
const SHOULDER_ELEVATION: Ramp = { from: -0.3, to: 1 };

/** The point of each hand shape that a target positions, relative to the wrist. */
const CONTACT_OFFSETS_M = {
  grip: GRIP_FROM_WRIST_M,
  flat: new Vector3(0, 0, 0.018),
  open: new Vector3(),
};
const HAND_LENGTHS_M = { grip: 0.1, flat: 0.15, open: 0.15 };
const MIN_WRIST_Y_M = 0.018;
const MIN_ELBOW_Y_M = 0.025;
/** The shoulder and the wrist both depend on the solution, so it is refined iteratively. */
const REFINEMENT_COUNT = 3;
/** Pronation is reported in [-90, 270), so that interpolation follows the anatomical range. */
const MIN_TURN_DEGREES = -90;

function getShoulderShift(pose: ResolvedArm, upperArm: Transform, chest: Transform): Vector3 {
  const armDirection = new Vector3(0, -1, 0)
    .applyQuaternion(upperArm.rotation)
    .applyQuaternion(chest.rotation.clone().invert());
  const elevation = sampleRamp(SHOULDER_ELEVATION, armDirection.y);
  const shift = LOWERED_SHOULDER_SHIFT_M.clone().lerp(RAISED_SHOULDER_SHIFT_M, elevation);
  return shift.add(
    new Vector3(0, pose.shrug, pose.protract + SHOULDER_PROTRACTION_M * armDirection.z),
  );
}

/** The pronation that best aligns the thumb or the palm with its requested direction. */
function getTurnDegrees(
  pose: ResolvedArm,
  side: Side,
  frame: Quaternion,
  forearm: Transform,
): number {
  const direction = pose.thumb ?? pose.palm;
  if (!direction) return pose.turn;
  const local = orientLimbVector(direction, side, frame).applyQuaternion(
    forearm.rotation.clone().invert(),
  );
  const { x, z } = mirrorForSide(local, side);
  const degrees = MathUtils.radToDeg(pose.thumb ? Math.atan2(z, x) : Math.atan2(-x, z));
  return MathUtils.euclideanModulo(degrees - MIN_TURN_DEGREES, 360) + MIN_TURN_DEGREES;
}

function attachHand(
  limb: LimbSolution,
  pose: ResolvedArm,
  side: Side,
  frame: Quaternion,
): ArmSolution {
  const turnDegrees = getTurnDegrees(pose, side, frame, limb.lower);
  let rotation: Quaternion;
  if (pose.joints) {
    rotation = composeRotations(limb.lower.rotation, pose.joints.end);
  } else if (pose.fingers && pose.palm) {
    rotation = createBoneRotation(
      orientLimbVector(pose.fingers, side, frame),
      orientLimbVector(pose.palm, side, frame),
    );
  } else {
    const pronation = createRotation(Y_AXIS, -turnDegrees * SIDE_SIGNS[side]);
    rotation = composeRotations(
      limb.lower.rotation,
      pronation,
      createRotation(X_AXIS, -pose.wrist),
    );
  }
  return { ...limb, end: { position: limb.endPosition, rotation }, turnDegrees };
}

/** An arm bears no weight unless it is planted, so it bends to clear the floor. */
function clearFloor(arm: ArmSolution, pose: ResolvedArm): ArmSolution {
  const handDrop =
    Math.max(0, rotateVector(arm.end.rotation, Y_AXIS).y) * HAND_LENGTHS_M[pose.hand];
  const depth = MIN_WRIST_Y_M + handDrop - arm.endPosition.y;
  if (depth <= 0 && arm.lower.position.y >= MIN_ELBOW_Y_M) return arm;
  const limb = raiseLimbEnd(ARM, arm, Math.max(0, depth), MIN_ELBOW_Y_M);
  return { ...arm, ...limb, end: { position: limb.endPosition, rotation: arm.end.rotation } };
}

/** `frame` is the reference of the arm's target and hand directions. */
export function solveArm(
  pose: ResolvedArm,
  side: Side,
  chest: Transform,
  frame: Transform,
): ArmSolution {
  function solveOnce(estimate?: ArmSolution): ArmSolution {
    const offset = estimate ? getShoulderShift(pose, estimate.upper, chest) : new Vector3();
    const shoulder = createChildTransform(
      chest,
      mirrorForSide(offset.add(JOINT_OFFSETS_M.shoulderFromChest), side),
    );
    if (usesForwardKinematics(pose)) {
      return attachHand(
        solveForwardKinematics(ARM, side, shoulder, frame.rotation, pose),
        pose,
        side,
        frame.rotation,
      );
    }
    const origin = pose.placement === 'reach' ? shoulder.position : frame.position;
    const target = orientLimbVector(pose.vector, side, frame.rotation).add(origin);
    if (estimate) target.sub(rotateVector(estimate.end.rotation, CONTACT_OFFSETS_M[pose.hand]));
    const pole = orientLimbVector(pose.pole!, side, chest.rotation);
    const limb = solveInverseKinematics(ARM, shoulder.position, target, pole, MIN_ELBOW_Y_M);
    return attachHand(limb, pose, side, frame.rotation);
  }

  let arm = solveOnce();
  const refinementCount = usesForwardKinematics(pose) || pose.fingers ? 1 : REFINEMENT_COUNT;
  for (let i = 0; i < refinementCount; i++) arm = solveOnce(arm);
  return pose.placement === 'at' && !pose.joints ? arm : clearFloor(arm, pose);
}
