import { Box3, Vector3 } from 'three';
import { createSlug, type ResolvedEntry } from '../catalogue/entryResolution.ts';
import type { Family } from '../catalogue/families.ts';
import { SIDE_SIGNS, SIDES } from '../figure/rig.ts';
import { transformPoint } from '../math/transform.ts';
import { solveKeyframes } from '../motion/frames.ts';
import type { Movement } from '../motion/movement.ts';
import { checkMovement } from './movementChecks.ts';

const MIN_CLIP_DISTANCE_M = 0.03;
const THUMB_OFFSET_M = 0.06;
const TOE_OFFSET_M = new Vector3(0, 0, 0.15);

/** The range of each joint and cue over the keyframes; it ignores tempo, phase, camera and origin. */
function getMotionSignature(movement: Movement): number[] {
  const skeletons = solveKeyframes(movement);
  const origin = new Box3()
    .setFromPoints(skeletons.map(({ bones }) => bones.pelvis.position))
    .min.setY(0);
  const pointsByKeyframe = skeletons.map(({ bones, pose }) => [
    ...[
      ...Object.values(bones).map(({ position }) => position.clone()),
      transformPoint(bones.head, TOE_OFFSET_M),
      ...SIDES.flatMap((side) => [
        transformPoint(
          bones[`${side}Hand`],
          new Vector3(THUMB_OFFSET_M * SIDE_SIGNS[side], -THUMB_OFFSET_M, 0),
        ),
        transformPoint(bones[`${side}Foot`], TOE_OFFSET_M),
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

function getPropSignature({ props }: Movement): string {
  return JSON.stringify(props);
}

/** Cue-only exercises differ in the sequence of their cue values, not in their joints. */
function getCueSignature({ keyframes }: Movement): string {
  const cues = keyframes.map(({ pose }) => `${pose.torso.breath},${pose.torso.squeeze}`);
  return cues.every((cue) => cue === '0,0') ? '' : cues.join(' ');
}

export function findDuplicateClips(selected: ResolvedEntry[], all: ResolvedEntry[]): string[] {
  const entriesByStaging = new Map<string, ResolvedEntry[]>();
  const getStaging = ({ movement }: ResolvedEntry): string =>
    getPropSignature(movement) + getCueSignature(movement);
  for (const entry of all) {
    const staging = getStaging(entry);
    entriesByStaging.set(staging, [...(entriesByStaging.get(staging) ?? []), entry]);
  }
  const signatures = new Map<ResolvedEntry, number[]>();

  function getSignature(entry: ResolvedEntry): number[] {
    if (!signatures.has(entry)) signatures.set(entry, getMotionSignature(entry.movement));
    return signatures.get(entry)!;
  }

  return selected.flatMap((entry) => {
    const signature = getSignature(entry);
    const duplicate = entriesByStaging
      .get(getStaging(entry))
      ?.find(
        (other) =>
          other !== entry &&
          getSignature(other).every(
            (value, i) => Math.abs(value - signature[i]!) < MIN_CLIP_DISTANCE_M,
          ),
      );
    return duplicate
      ? [`${entry.exercise.id}: the clip nearly duplicates ${duplicate.exercise.id}`]
      : [];
  });
}

function listUniqueKeys({ exercise }: ResolvedEntry): string[] {
  const names = [exercise.id, exercise.name, ...exercise.aliases].map(
    (name) => `name "${createSlug(name)}"`,
  );
  return [...new Set(names), `steps "${exercise.steps.join(' ')}"`];
}

export function findDuplicateTexts(selected: ResolvedEntry[], families: Family[]): string[] {
  const ownersByKey = new Map<string, { entry: ResolvedEntry; family: string }[]>();
  for (const { name, entries } of families) {
    for (const entry of entries) {
      for (const key of listUniqueKeys(entry))
        ownersByKey.set(key, [...(ownersByKey.get(key) ?? []), { entry, family: name }]);
    }
  }
  return selected.flatMap((entry) =>
    listUniqueKeys(entry).flatMap((key) => {
      const owner = ownersByKey.get(key)?.find((candidate) => candidate.entry !== entry);
      return owner
        ? [
            `${entry.exercise.id}: ${key} also belongs to ${owner.entry.exercise.id} in ${owner.family}`,
          ]
        : [];
    }),
  );
}

/** Checks the `selected` families, also against the rest of `families`. Returns one line a failure. */
export function checkCatalogue(selected: Family[], families: Family[]): string[] {
  const entries = selected.flatMap((family) => family.entries);
  return [
    ...selected.flatMap(({ errors }) => errors),
    ...entries.flatMap((entry) =>
      checkMovement(entry).map((failure) => `${entry.exercise.id}: ${failure}`),
    ),
    ...findDuplicateTexts(entries, families),
    ...findDuplicateClips(
      entries,
      families.flatMap((family) => family.entries),
    ),
  ];
}
