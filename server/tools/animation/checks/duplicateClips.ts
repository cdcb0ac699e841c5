import { groupBy, memoize } from 'es-toolkit';
import { Box3, Vector3 } from 'three';

import type { ResolvedEntry } from '../catalogue/entryResolution.ts';
import { SIDE_SIGNS, SIDES } from '../figure/rig.ts';
import { transformPoint } from '../math/transform.ts';
import { solveKeyframes } from '../motion/frames.ts';
import type { Movement } from '../motion/movement.ts';

const MIN_CLIP_DISTANCE_M = 0.03;

// Points off the axes of the hands, feet and head make their rotations count.
const THUMB_OFFSET_M = 0.06;
const FORWARD_OFFSET_M = new Vector3(0, 0, 0.15);

/** The range of each joint and cue over the keyframes; it ignores tempo, phase, camera and origin. */
function getMotionSignature(movement: Movement): number[] {
  const skeletons = solveKeyframes(movement);
  const origin = new Box3()
    .setFromPoints(skeletons.map(({ bones }) => bones.pelvis.position))
    .min.setY(0);
  const pointsByKeyframe = skeletons.map(({ bones, pose }) => [
    ...[
      ...Object.values(bones).map(({ position }) => position.clone()),
      transformPoint(bones.head, FORWARD_OFFSET_M),
      ...SIDES.flatMap((side) => [
        transformPoint(
          bones[`${side}Hand`],
          new Vector3(THUMB_OFFSET_M * SIDE_SIGNS[side], -THUMB_OFFSET_M, 0),
        ),
        transformPoint(bones[`${side}Foot`], FORWARD_OFFSET_M),
      ]),
    ].map((point) => point.sub(origin)),
    new Vector3(pose.torso.breath, pose.torso.squeeze, 0),
  ]);
  return pointsByKeyframe[0]!.flatMap((_, i) => {
    const points = pointsByKeyframe.map((keyframePoints) => keyframePoints[i]!);
    const { min, max } = new Box3().setFromPoints(points);
    return [...min, ...max];
  });
}

/** The props and the sequence of cue values, in which alone cue-only exercises differ. */
function getStagingKey({ movement: { props, keyframes } }: ResolvedEntry): string {
  const cues = keyframes.map(({ pose }) => `${pose.torso.breath},${pose.torso.squeeze}`);
  return JSON.stringify([props, cues.every((cue) => cue === '0,0') ? [] : cues]);
}

/** Reports each of `selected` that has the staging and nearly the motion of another of `all`. */
export function findDuplicateClips(selected: ResolvedEntry[], all: ResolvedEntry[]): string[] {
  const entriesByStaging = groupBy(all, getStagingKey);
  const getSignature = memoize(getMotionSignature);

  function hasSameMotion(first: ResolvedEntry, second: ResolvedEntry): boolean {
    const signature = getSignature(second.movement);
    return getSignature(first.movement).every(
      (value, i) => Math.abs(value - signature[i]!) < MIN_CLIP_DISTANCE_M,
    );
  }

  return selected.flatMap((entry) => {
    const duplicate = entriesByStaging[getStagingKey(entry)]?.find(
      (other) => other !== entry && hasSameMotion(entry, other),
    );
    return duplicate
      ? [`${entry.exercise.id}: the clip nearly duplicates ${duplicate.exercise.id}`]
      : [];
  });
}
