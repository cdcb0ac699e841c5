// Named points on the body, to which anchors, hands and props refer.
import { Vector3 } from 'three';

import { type BoneName, type Bones, JOINT_OFFSETS_M, type Side, SIDES } from '../figure/rig.ts';
import { createChildTransform, type Transform } from '../math/transform.ts';
import type { LegLandmark } from './pose.ts';

type SideLandmark = `${Side}${LegLandmark | 'Hip' | 'Shoulder' | 'Elbow' | 'Wrist' | 'Hand'}`;
type SingleLandmark = 'hips' | 'waist' | 'chest' | 'shoulders' | 'head' | SideLandmark;
export type Landmark = SingleLandmark | keyof typeof MIDPOINTS;

/** The center of a closed hand. */
export const GRIP_FROM_WRIST_M = new Vector3(0, -0.078, 0.022);
const ORIGIN = new Vector3();

type Attachment = [bone: BoneName, offset: Vector3];

function listSideAttachments(side: Side): [SideLandmark, Attachment][] {
  return [
    [`${side}Hip`, [`${side}Thigh`, ORIGIN]],
    [`${side}Thigh`, [`${side}Thigh`, new Vector3(0, -0.28, 0)]],
    [`${side}Knee`, [`${side}Shank`, ORIGIN]],
    [`${side}Shin`, [`${side}Shank`, new Vector3(0, -0.2, 0)]],
    [`${side}Ankle`, [`${side}Foot`, ORIGIN]],
    [`${side}Heel`, [`${side}Foot`, JOINT_OFFSETS_M.heelFromAnkle]],
    [`${side}Foot`, [`${side}Foot`, JOINT_OFFSETS_M.ballFromAnkle]],
    [`${side}Shoulder`, [`${side}UpperArm`, ORIGIN]],
    [`${side}Elbow`, [`${side}Forearm`, ORIGIN]],
    [`${side}Wrist`, [`${side}Hand`, ORIGIN]],
    [`${side}Hand`, [`${side}Hand`, GRIP_FROM_WRIST_M]],
  ];
}

const ATTACHMENTS = {
  hips: ['pelvis', ORIGIN],
  waist: ['lumbar', ORIGIN],
  chest: ['chest', new Vector3(0, 0.08, 0)],
  shoulders: ['chest', JOINT_OFFSETS_M.shoulderFromChest.clone().setX(0)],
  head: ['head', new Vector3(0, 0.07, 0)],
  ...Object.fromEntries(SIDES.flatMap(listSideAttachments)),
} as Record<SingleLandmark, Attachment>;

const MIDPOINTS = {
  hands: 'Hand',
  elbows: 'Elbow',
  knees: 'Knee',
  ankles: 'Ankle',
  feet: 'Foot',
} as const;

export const SINGLE_LANDMARKS = Object.keys(ATTACHMENTS) as SingleLandmark[];

/** A midpoint has the rotation of its right member. `bones` needs only the landmark's bones. */
export function getLandmark(bones: Partial<Bones>, landmark: Landmark): Transform {
  if (landmark in MIDPOINTS) {
    const member = MIDPOINTS[landmark as keyof typeof MIDPOINTS];
    const right = getLandmark(bones, `right${member}`);
    right.position.lerp(getLandmark(bones, `left${member}`).position, 0.5);
    return right;
  }
  const attachment = ATTACHMENTS[landmark as SingleLandmark];
  if (!attachment) throw new Error(`Unknown landmark "${landmark}"`);
  return createChildTransform(bones[attachment[0]]!, attachment[1]);
}
