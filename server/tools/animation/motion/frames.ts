import type { Vector3 } from 'three';

import { getAnchorOffset, type GroundedSkeleton, groundPose } from './grounding.ts';
import { interpolateArm, interpolateLeg } from './limbInterpolation.ts';
import type { Movement } from './movement.ts';
import { solvePonytail } from './ponytailMotion.ts';
import { DEFAULT_TORSO, type Torso } from './pose.ts';
import type { Skeleton } from './skeleton.ts';
import {
  interpolateCoordinates,
  interpolateProperties,
  mapSegment,
  type Segment,
  type Window,
} from './spline.ts';

export const FRAME_RATE_HZ = 20;
const TORSO_KEYS = Object.keys(DEFAULT_TORSO) as (keyof Torso)[];

export interface Frame extends Skeleton {
  phase: number;
  ponytailPoints: Vector3[];
}

export function solveKeyframes(movement: Movement): GroundedSkeleton[] {
  return movement.keyframes.map(({ pose }) => groundPose(pose));
}

/** Keyframe indices wrap around, so the motion is continuous across the loop boundary. */
function findSegment(
  movement: Movement,
  skeletons: GroundedSkeleton[],
  phase: number,
): Segment<GroundedSkeleton> {
  const { keyframes } = movement;
  const startIndex = keyframes.findLastIndex((keyframe) => keyframe.phase <= phase);
  const indices = [-1, 0, 1, 2].map((offset) => startIndex + offset);
  const values = indices.map((i) => skeletons.at(i % keyframes.length)) as Window<GroundedSkeleton>;
  const phases = indices.map(
    (i) => keyframes.at(i % keyframes.length)!.phase + Math.floor(i / keyframes.length),
  ) as Window<number>;
  return { values, phases, fraction: (phase - phases[1]) / (phases[2] - phases[1]) };
}

/** `keyframeSkeletons` is the result of `solveKeyframes(movement)`. */
export function sampleSkeleton(
  movement: Movement,
  keyframeSkeletons: GroundedSkeleton[],
  phase: number,
): GroundedSkeleton {
  const { canSlide } = movement;
  const segment = findSegment(movement, keyframeSkeletons, phase);
  const [, start, end] = segment.values;
  const legs = {
    left: interpolateLeg(segment, 'left', canSlide),
    right: interpolateLeg(segment, 'right', canSlide),
  };
  const arms = {
    left: interpolateArm(segment, 'left', canSlide),
    right: interpolateArm(segment, 'right', canSlide),
  };
  // The offset of a leg anchor is discontinuous where a leg changes its placement.
  const isLegAnchorUnstable =
    /knee|ankle/i.test(start.pose.anchor) && (legs.left.joints || legs.right.joints);
  const anchor =
    start.pose.anchor === end.pose.anchor && !isLegAnchorUnstable ? start.pose.anchor : 'hips';
  const anchorPosition = interpolateCoordinates(segment, ({ pose, bones }) =>
    getAnchorOffset(pose, anchor).add(bones.pelvis.position).toArray(),
  );
  const torso = interpolateProperties(
    mapSegment(segment, ({ pose }) => pose.torso),
    TORSO_KEYS,
  );
  const mustRest = start.isResting && end.isResting && !legs.left.joints && !legs.right.joints;
  return groundPose({ torso, anchor, anchorPosition, legs, arms }, mustRest);
}

/** Samples one loop at evenly spaced phases. Phase 1 is excluded because it equals phase 0. */
export function solveFrames(movement: Movement): Frame[] {
  const keyframeSkeletons = solveKeyframes(movement);
  const frameCount = Math.round(movement.seconds * FRAME_RATE_HZ);
  const skeletons = Array.from({ length: frameCount }, (_, i) =>
    sampleSkeleton(movement, keyframeSkeletons, i / frameCount),
  );
  return skeletons.map((skeleton, i) => ({
    ...skeleton,
    phase: i / frameCount,
    ponytailPoints: solvePonytail(skeletons, i, FRAME_RATE_HZ),
  }));
}

/** One frame for each keyframe, with the hair at rest. */
export function solveStillFrames(movement: Movement): Frame[] {
  return solveKeyframes(movement).map((skeleton, i) => ({
    ...skeleton,
    phase: movement.keyframes[i]!.phase,
    ponytailPoints: solvePonytail([skeleton], 0, FRAME_RATE_HZ),
  }));
}

/** Frames with equal keys look identical, unless a prop depends on the phase. */
export function getFrameKey({ bones, pose, ponytailPoints }: Frame): string {
  const { effort, breath, squeeze } = pose.torso;
  const values = [
    ...Object.values(bones).flatMap(({ position, rotation }) => [...position, ...rotation]),
    ...ponytailPoints.at(-1)!,
    effort,
    breath,
    squeeze,
  ];
  return values.map((value) => Math.round(value * 1000)).join();
}
