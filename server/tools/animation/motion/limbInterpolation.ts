import { MathUtils, type Quaternion } from 'three';

import type { Side } from '../figure/rig.ts';
import { composeRotations, type Transform } from '../math/transform.ts';
import type { LimbSolution } from './limbKinematics.ts';
import type { Coordinates } from './pose.ts';
import type { JointRotations, ResolvedArm, ResolvedLeg, ResolvedLimb } from './poseResolution.ts';
import type { Skeleton } from './skeleton.ts';
import {
  interpolateCoordinates,
  interpolateProperties,
  mapSegment,
  type Segment,
} from './spline.ts';

/** One limb at one keyframe. */
interface LimbKeyframe<Limb> {
  limb: Limb;
  solution: LimbSolution & { end: Transform };
  parent: Transform;
}

const STEP_M = {
  minDistance: 0.03,
  heightPerMeter: 0.25,
  minHeight: 0.035,
  maxHeight: 0.09,
  maxSurfaceY: 0.01,
};

function getRelativeRotation(parent: Transform, child: Transform): Quaternion {
  return composeRotations(parent.rotation.clone().invert(), child.rotation);
}

function blendJoints({
  values: [, start, end],
  fraction,
}: Segment<LimbKeyframe<ResolvedLimb>>): JointRotations {
  const weight = MathUtils.smoothstep(fraction, 0, 1);
  return {
    upper: getRelativeRotation(start.parent, start.solution.upper).slerp(
      getRelativeRotation(end.parent, end.solution.upper),
      weight,
    ),
    bend: MathUtils.lerp(start.solution.bendDegrees, end.solution.bendDegrees, weight),
    end: getRelativeRotation(start.solution.lower, start.solution.end).slerp(
      getRelativeRotation(end.solution.lower, end.solution.end),
      weight,
    ),
  };
}

/** Limbs with equal signatures can be interpolated value by value. */
function getSignature({ placement, pole, touch, fingers }: Partial<ResolvedArm>): string {
  return `${placement} ${touch} ${pole !== undefined} ${fingers !== undefined}`;
}

/** Returns undefined if the ends differ in signature. Incompatible neighbors give zero tangents. */
function selectCompatibleLimbs<Limb extends ResolvedLimb>(
  segment: Segment<LimbKeyframe<Limb>>,
): Segment<Limb> | undefined {
  const [previous, start, end, next] = mapSegment(segment, ({ limb }) => limb).values;
  const signature = getSignature(start);
  if (getSignature(end) !== signature) return undefined;
  const before = getSignature(previous) === signature ? previous : start;
  const after = getSignature(next) === signature ? next : end;
  return { ...segment, values: [before, start, end, after] };
}

/** A planted limb that moves to or from a point on the floor travels in an arc, like a step. */
function getStepHeight({ values: [, start, end], fraction }: Segment<ResolvedLimb>): number {
  const distance = Math.hypot(end.vector[0] - start.vector[0], end.vector[2] - start.vector[2]);
  const touchesFloor = Math.min(start.vector[1], end.vector[1]) <= STEP_M.maxSurfaceY;
  if (start.placement !== 'at' || !touchesFloor || distance < STEP_M.minDistance) return 0;
  const height = MathUtils.clamp(
    distance * STEP_M.heightPerMeter,
    STEP_M.minHeight,
    STEP_M.maxHeight,
  );
  return height * Math.sin(fraction * Math.PI);
}

function interpolateLimb(limbs: Segment<ResolvedLimb>, canSlide: boolean): ResolvedLimb {
  const [, start] = limbs.values;
  const [x, y, z] = interpolateCoordinates(limbs, (limb) => limb.vector);
  const vector: Coordinates = [x, canSlide ? y : y + getStepHeight(limbs), z];
  const pole = start.pole && interpolateCoordinates(limbs, (limb) => limb.pole!);
  return { placement: start.placement, vector, pole, ...interpolateProperties(limbs, ['bend']) };
}

export function interpolateLeg(
  segment: Segment<Skeleton>,
  side: Side,
  canSlide: boolean,
): ResolvedLeg {
  const keyframes = mapSegment(segment, ({ pose, legs, bones }) => ({
    limb: pose.legs[side],
    solution: legs[side],
    parent: bones.pelvis,
  }));
  const limbs = selectCompatibleLimbs(keyframes);
  if (!limbs) return { ...keyframes.values[1].limb, joints: blendJoints(keyframes) };
  return {
    ...interpolateLimb(limbs, canSlide),
    ...interpolateProperties(limbs, ['heel', 'toeOut', 'point']),
  };
}

export function interpolateArm(
  segment: Segment<Skeleton>,
  side: Side,
  canSlide: boolean,
): ResolvedArm {
  const keyframes = mapSegment(segment, ({ pose, arms, bones }) => ({
    limb: { ...pose.arms[side], turn: arms[side].turnDegrees },
    solution: arms[side],
    parent: bones.chest,
  }));
  const [, { limb: start }, { limb: end }] = keyframes.values;
  const shared = {
    hand: (segment.fraction < 0.5 ? start : end).hand,
    ...interpolateProperties(
      mapSegment(keyframes, ({ limb }) => limb),
      ['turn', 'wrist', 'shrug', 'protract'],
    ),
  };
  const limbs = selectCompatibleLimbs(keyframes);
  if (!limbs) return { ...start, ...shared, joints: blendJoints(keyframes) };
  return {
    ...interpolateLimb(limbs, canSlide),
    ...shared,
    touch: start.touch,
    // A constant thumb direction keeps the hand aligned with a bar throughout the segment.
    thumb: String(start.thumb) === String(end.thumb) ? start.thumb : undefined,
    fingers: start.fingers && interpolateCoordinates(limbs, (limb) => limb.fingers!),
    palm: start.fingers && interpolateCoordinates(limbs, (limb) => limb.palm!),
  };
}
