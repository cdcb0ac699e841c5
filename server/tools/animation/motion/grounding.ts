// Places a pose in the world: pins its anchor, moves it within reach of its planted limbs and lifts
// it out of the floor.
import { MathUtils, Vector3 } from 'three';

import { ARM, LEG, SIDES } from '../figure/rig.ts';
import { rotateVector, Y_AXIS, Z_AXIS } from '../math/transform.ts';
import { getBodyClearance, getHeadClearance, getRigidClearance } from './clearance.ts';
import { getLandmark } from './landmarks.ts';
import { isPlanted } from './legSolver.ts';
import type { Anchor } from './pose.ts';
import type { ResolvedLeg, ResolvedPose } from './poseResolution.ts';
import { attachArms, buildTrunk, type Skeleton, type Trunk } from './skeleton.ts';

export interface GroundedSkeleton extends Skeleton {
  /** The displacement in meters that brought the planted limbs within reach. */
  reachShift: Vector3;
  /** True when the floor, not the anchor, sets the height of the body. */
  isResting: boolean;
}

const TOLERANCE_M = 0.0005;
const REACH_ITERATION_COUNT = 30;
const LIFT_ITERATION_COUNT = 8;
const NOD_DEGREES_PER_METER = 520;
const MAX_AUTOMATIC_NOD_DEGREES = 75;
/** The y component of the chest's forward axis above which the figure lies on her back. */
const MIN_FACE_UP_COMPONENT = 0.3;
/** Offsets are measured high above the floor, where no limb bends to clear it. */
const MEASUREMENT_POSITION = new Vector3(0, 10, 0);

function straightenIfPlanted(leg: ResolvedLeg): ResolvedLeg {
  return isPlanted(leg) ? { ...leg, placement: 'angles', vector: [0, 0, 0], bend: 0 } : leg;
}

/** The anchor relative to the pelvis. A planted leg counts as straight and in line with the torso. */
export function getAnchorOffset(pose: ResolvedPose, anchor: Anchor): Vector3 {
  if (anchor === 'hips') return new Vector3();
  const legs = {
    left: straightenIfPlanted(pose.legs.left),
    right: straightenIfPlanted(pose.legs.right),
  };
  const { bones } = buildTrunk({ ...pose, legs }, MEASUREMENT_POSITION);
  return getLandmark(bones, anchor).position.sub(MEASUREMENT_POSITION);
}

/** Converts `level` to the nearest pitch that satisfies it. */
function applyLevel(pose: ResolvedPose): ResolvedPose {
  if (!pose.level) return pose;
  const [landmark, height] = pose.level;
  const { y, z } = getAnchorOffset(pose, landmark)
    .sub(getAnchorOffset(pose, pose.anchor))
    .applyAxisAngle(Y_AXIS, -MathUtils.degToRad(pose.torso.yaw));
  const cosine = MathUtils.clamp((height - pose.anchorPosition[1]) / Math.hypot(y, z), -1, 1);
  const change = Math.acos(cosine) * (z < 0 ? -1 : 1) - Math.atan2(z, y);
  const pitch = pose.torso.pitch + MathUtils.radToDeg(change);
  return { ...pose, level: undefined, torso: { ...pose.torso, pitch } };
}

function translateTrunk(trunk: Trunk, offset: Vector3): Trunk {
  return buildTrunk(trunk.pose, trunk.bones.pelvis.position.clone().add(offset));
}

/** On her back, the figure flexes her neck instead of resting her weight on her head. */
function restHead(trunk: Trunk): Trunk {
  if (rotateVector(trunk.bones.chest.rotation, Z_AXIS).y < MIN_FACE_UP_COMPONENT) return trunk;
  let result = trunk;
  for (let i = 0; i < LIFT_ITERATION_COUNT; i++) {
    const depth = -getHeadClearance(result);
    const { torso } = result.pose;
    if (depth < TOLERANCE_M || torso.nod < 0 || torso.nod >= MAX_AUTOMATIC_NOD_DEGREES) break;
    const nod = Math.min(torso.nod + depth * NOD_DEGREES_PER_METER, MAX_AUTOMATIC_NOD_DEGREES);
    result = buildTrunk({ ...result.pose, torso: { ...torso, nod } }, result.bones.pelvis.position);
  }
  return result;
}

/** Averaged projections onto the spheres within which each planted limb reaches its target. */
function getReachShift({ pose, legs, arms }: Skeleton): Vector3 {
  const constraints = SIDES.flatMap((side) => [
    ...(isPlanted(pose.legs[side]) ? [{ limb: LEG, solution: legs[side] }] : []),
    ...(isPlanted(pose.arms[side]) ? [{ limb: ARM, solution: arms[side] }] : []),
  ]).map(({ limb, solution }) => ({
    span: solution.target.clone().sub(solution.upper.position),
    length: limb.upperLength + limb.lowerLength,
  }));
  const shift = new Vector3();
  for (let i = 0; i < REACH_ITERATION_COUNT; i++) {
    const correction = new Vector3();
    for (const { span, length } of constraints) {
      const remainder = span.clone().sub(shift);
      const excess = remainder.length() - length;
      if (excess > 0) correction.add(remainder.setLength(excess / 2));
    }
    if (correction.length() < TOLERANCE_M / 10) break;
    shift.add(correction);
  }
  return shift;
}

function liftOutOfFloor(trunk: Trunk): Trunk {
  let result = trunk;
  for (let i = 0; i < LIFT_ITERATION_COUNT; i++) {
    const depth = -getBodyClearance(result);
    if (depth < TOLERANCE_M) break;
    result = translateTrunk(result, new Vector3(0, depth, 0));
  }
  return result;
}

/** With `mustRest`, the body also descends to the floor when the anchor holds it above. */
export function groundPose(requestedPose: ResolvedPose, mustRest = false): GroundedSkeleton {
  const pose = applyLevel(requestedPose);
  const pelvisPosition = new Vector3(...pose.anchorPosition).sub(
    getAnchorOffset(pose, pose.anchor),
  );
  let trunk = buildTrunk(pose, pelvisPosition);
  const clearance = getRigidClearance(trunk);
  const isResting = mustRest || clearance < 0;
  if (isResting) trunk = translateTrunk(trunk, new Vector3(0, -clearance, 0));

  const estimate = attachArms(restHead(trunk));
  const reachShift = getReachShift(estimate);
  const lifted = liftOutOfFloor(
    reachShift.lengthSq() > 0 ? translateTrunk(estimate, reachShift) : estimate,
  );
  return { ...(lifted === estimate ? estimate : attachArms(lifted)), reachShift, isResting };
}
