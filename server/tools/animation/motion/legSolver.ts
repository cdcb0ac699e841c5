import { MathUtils, type Quaternion, Vector3 } from 'three';

import { JOINT_OFFSETS_M, LEG, mirrorForSide, type Side, SIDE_SIGNS } from '../figure/rig.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';
import {
  composeRotations,
  createChildTransform,
  createRotation,
  rotateVector,
  type Transform,
  transformPoint,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '../math/transform.ts';
import {
  type LimbSolution,
  orientLimbVector,
  raiseLimbEnd,
  solveForwardKinematics,
  solveInverseKinematics,
  usesForwardKinematics,
} from './limbKinematics.ts';
import type { ResolvedLeg } from './poseResolution.ts';

export interface LegSolution extends LimbSolution {
  end: Transform;
  toeBendDegrees: number;
}

const TOE_CONTACT_Y_M: Ramp = { from: 0.1, to: 0.03 };
/** Maps the y component of the foot's up axis to 1 when the foot rests on its instep. */
const INSTEP_DOWN: Ramp = { from: 0, to: -0.6 };
const TOE_TIP_M = new Vector3(0, -0.045, 0.175);
const ANKLE_RADIUS_M = 0.033;

function getInstepWeight(rotation: Quaternion): number {
  return sampleRamp(INSTEP_DOWN, rotateVector(rotation, Y_AXIS).y);
}

/** Height of the foot's lowest point. Toes that can bend do not count. */
export function getFootClearance(foot: Transform): number {
  const toe = JOINT_OFFSETS_M.ballFromAnkle.clone().lerp(TOE_TIP_M, getInstepWeight(foot.rotation));
  return Math.min(
    transformPoint(foot, toe).y,
    transformPoint(foot, JOINT_OFFSETS_M.heelFromAnkle).y,
    foot.position.y - ANKLE_RADIUS_M,
  );
}

/** On a surface, the toes bend by the heel lift angle so that they stay horizontal. */
function getToeBendDegrees(foot: Transform, surfaceY: number): number {
  const downward = MathUtils.clamp(-rotateVector(foot.rotation, Z_AXIS).y, 0, 1);
  const ballHeight = transformPoint(foot, JOINT_OFFSETS_M.ballFromAnkle).y - surfaceY;
  const contactWeight =
    sampleRamp(TOE_CONTACT_Y_M, ballHeight) * (1 - getInstepWeight(foot.rotation));
  return MathUtils.radToDeg(Math.asin(downward)) * contactWeight;
}

function solvePlantedLeg(pose: ResolvedLeg, side: Side, hip: Transform): LegSolution {
  const yaw = createRotation(Y_AXIS, pose.toeOut * SIDE_SIGNS[side]);
  const rotation = composeRotations(yaw, createRotation(X_AXIS, pose.heel));
  const ball = mirrorForSide(new Vector3(...pose.vector), side);
  const ankle = ball.clone().sub(rotateVector(rotation, JOINT_OFFSETS_M.ballFromAnkle));
  ankle.y -= Math.min(0, getFootClearance({ position: ankle, rotation }));
  // A pole perpendicular to the foot's lateral axis keeps the knee aligned with the toes.
  const pole = pose.pole
    ? orientLimbVector(pose.pole, side, hip.rotation)
    : ankle.clone().sub(hip.position).cross(rotateVector(yaw, X_AXIS));
  const limb = solveInverseKinematics(LEG, hip.position, ankle, pole);
  const end = { position: limb.endPosition, rotation };
  return { ...limb, end, toeBendDegrees: getToeBendDegrees(end, ball.y) };
}

function solveFreeLeg(
  pose: ResolvedLeg,
  side: Side,
  pelvis: Transform,
  hip: Transform,
  heading: Quaternion,
): LimbSolution {
  if (usesForwardKinematics(pose)) return solveForwardKinematics(LEG, side, hip, heading, pose);
  const frame = pose.placement === 'hips' ? pelvis : { position: hip.position, rotation: heading };
  const offset = orientLimbVector(pose.vector, side, frame.rotation);
  const ankle = offset.add(frame.position);
  const pole = pose.pole
    ? orientLimbVector(pose.pole, side, pelvis.rotation)
    : ankle.clone().sub(hip.position).cross(rotateVector(pelvis.rotation, X_AXIS));
  return solveInverseKinematics(LEG, hip.position, ankle, pole);
}

export function isPlanted({
  placement,
  joints,
}: Pick<ResolvedLeg, 'placement' | 'joints'>): boolean {
  return placement === 'at' && !joints;
}

export function solveLeg(
  pose: ResolvedLeg,
  side: Side,
  pelvis: Transform,
  heading: Quaternion,
): LegSolution {
  const hip = createChildTransform(pelvis, mirrorForSide(JOINT_OFFSETS_M.hipFromPelvis, side));
  if (isPlanted(pose)) return solvePlantedLeg(pose, side, hip);

  let limb = solveFreeLeg(pose, side, pelvis, hip, heading);
  const ankleRotation = pose.joints?.end ?? createRotation(X_AXIS, pose.point);
  const rotation = composeRotations(limb.lower.rotation, ankleRotation);
  const clearance = getFootClearance({ position: limb.endPosition, rotation });
  // A leg in transition bears no weight, so it bends to clear the floor.
  if (pose.joints && clearance < 0) limb = raiseLimbEnd(LEG, limb, -clearance);
  const end = { position: limb.endPosition, rotation };
  return { ...limb, end, toeBendDegrees: getToeBendDegrees(end, 0) };
}
