import type { Quaternion, Vector3 } from 'three';

import { type Bones, JOINT_OFFSETS_M, type Side, type SpineBoneName } from '../figure/rig.ts';
import {
  composeRotations,
  createChildTransform,
  createRotation,
  IDENTITY_TRANSFORM,
  type Transform,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '../math/transform.ts';
import { type ArmSolution, solveArm } from './armSolver.ts';
import { getLandmark, type Landmark } from './landmarks.ts';
import { type LegSolution, solveLeg } from './legSolver.ts';
import type { Torso, TouchTarget } from './pose.ts';
import type { ResolvedArm, ResolvedPose } from './poseResolution.ts';

type TrunkBones = Omit<Bones, `${Side}${'Clavicle' | 'UpperArm' | 'Forearm' | 'Hand'}`>;

/** The spine and the legs, which do not depend on the arms. */
export interface Trunk {
  pose: ResolvedPose;
  bones: TrunkBones;
  legs: Record<Side, LegSolution>;
}

export interface Skeleton extends Trunk {
  bones: Bones;
  arms: Record<Side, ArmSolution>;
}

/** The angles are divided equally between two joints. */
function createHalfRotation(flexion: number, twist: number, sideBend: number): Quaternion {
  return composeRotations(
    createRotation(X_AXIS, flexion / 2),
    createRotation(Z_AXIS, -sideBend / 2),
    createRotation(Y_AXIS, twist / 2),
  );
}

function solveSpine(torso: Torso, position: Vector3): Record<SpineBoneName, Transform> {
  const rotation = composeRotations(
    createRotation(Y_AXIS, torso.yaw),
    createRotation(X_AXIS, torso.pitch),
    createRotation(Y_AXIS, torso.roll),
    createRotation(Z_AXIS, -torso.lean),
  );
  const spineRotation = createHalfRotation(torso.curl, torso.twist, torso.side);
  const neckRotation = createHalfRotation(torso.nod, torso.look, torso.tilt);
  const pelvis = { position, rotation };
  const lumbar = createChildTransform(pelvis, JOINT_OFFSETS_M.lumbarFromPelvis, spineRotation);
  const chest = createChildTransform(lumbar, JOINT_OFFSETS_M.chestFromLumbar, spineRotation);
  const neck = createChildTransform(chest, JOINT_OFFSETS_M.neckFromChest, neckRotation);
  const head = createChildTransform(neck, JOINT_OFFSETS_M.headFromNeck, neckRotation);
  return { pelvis, lumbar, chest, neck, head };
}

export function buildTrunk(pose: ResolvedPose, pelvisPosition: Vector3): Trunk {
  const spine = solveSpine(pose.torso, pelvisPosition);
  const heading = createRotation(Y_AXIS, pose.torso.yaw);
  const left = solveLeg(pose.legs.left, 'left', spine.pelvis, heading);
  const right = solveLeg(pose.legs.right, 'right', spine.pelvis, heading);
  const bones = {
    ...spine,
    leftThigh: left.upper,
    leftShank: left.lower,
    leftFoot: left.end,
    rightThigh: right.upper,
    rightShank: right.lower,
    rightFoot: right.end,
  };
  return { pose, bones, legs: { left, right } };
}

function getTouchedLandmark(touch: TouchTarget, side: Side): Landmark {
  if (touch.startsWith('other')) {
    return touch.replace('other', side === 'left' ? 'right' : 'left') as Landmark;
  }
  return `${side}${touch.charAt(0).toUpperCase()}${touch.slice(1)}` as Landmark;
}

function getArmFrame({ bones, pose }: Trunk, arm: ResolvedArm, side: Side): Transform {
  const rotation = createRotation(Y_AXIS, pose.torso.yaw);
  switch (arm.placement) {
    case 'at':
      return IDENTITY_TRANSFORM;
    case 'chest':
      return getLandmark(bones, 'shoulders');
    case 'head':
      return bones.head;
    case 'hips':
      return bones.pelvis;
    case 'touch':
      return { ...getLandmark(bones, getTouchedLandmark(arm.touch!, side)), rotation };
    case 'angles':
    case 'upright':
    case 'reach':
      return { position: bones.chest.position, rotation };
  }
}

export function attachArms(trunk: Trunk): Skeleton {
  const { chest } = trunk.bones;
  const { arms } = trunk.pose;
  const left = solveArm(arms.left, 'left', chest, getArmFrame(trunk, arms.left, 'left'));
  const right = solveArm(arms.right, 'right', chest, getArmFrame(trunk, arms.right, 'right'));
  const bones: Bones = {
    ...trunk.bones,
    leftClavicle: { position: left.upper.position, rotation: chest.rotation },
    leftUpperArm: left.upper,
    leftForearm: left.lower,
    leftHand: left.end,
    rightClavicle: { position: right.upper.position, rotation: chest.rotation },
    rightUpperArm: right.upper,
    rightForearm: right.lower,
    rightHand: right.end,
  };
  return { ...trunk, bones, arms: { left, right } };
}

export function buildSkeleton(pose: ResolvedPose, pelvisPosition: Vector3): Skeleton {
  return attachArms(buildTrunk(pose, pelvisPosition));
}
