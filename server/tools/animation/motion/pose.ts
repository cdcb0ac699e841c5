// The pose notation of the catalogue; docs/exercises.md is its manual. Positions are in meters and
// angles in degrees. In limb vectors, +x points away from the midline, so one value serves both sides.
import type { Exercise } from '../../../src/features/exercises/schemas.ts';
import type { HandShape } from '../figure/handField.ts';
import type { Side } from '../figure/rig.ts';

export type Coordinates = [x: number, y: number, z: number];
export type Direction = 'up' | 'down' | 'forward' | 'back' | 'in' | 'out' | Coordinates;

export type Anchor =
  'hips' | 'shoulders' | 'head' | 'knees' | 'ankles' | `${Side}${'Knee' | 'Ankle'}`;

export type LegLandmark = 'Thigh' | 'Knee' | 'Shin' | 'Ankle' | 'Heel' | 'Foot';
export type TouchTarget = Lowercase<LegLandmark> | `other${LegLandmark}`;

interface LimbPose {
  /** Discards the inherited limb instead of merging with it. */
  reset?: boolean;
  flex?: number;
  abduct?: number;
  /** External rotation about the upper bone. */
  rotate?: number;
  /** Knee or elbow flexion. */
  bend?: number;
  /** Measures the angles from an upright frame instead of from the pelvis or chest. */
  upright?: boolean;
  /** Target in the world; the limb is planted there. */
  at?: Coordinates;
  /** Target in the pelvis frame. */
  hips?: Coordinates;
  /** Target relative to the limb's own hip or shoulder, in upright axes. */
  reach?: Coordinates;
}

export interface LegPose extends LimbPose {
  /** Direction of the knee in the pelvis frame; applies with a target. */
  knee?: Direction;
  /** Foot pitch about the ball; applies with `at`. */
  heel?: number;
  /** Foot yaw, which the knee follows; applies with `at`. */
  toeOut?: number;
  /** Plantar flexion; applies without `at`. */
  point?: number;
}

export interface ArmPose extends LimbPose {
  /** Target in the chest frame, whose origin is midway between the shoulders. */
  chest?: Coordinates;
  /** Target in the head frame. */
  head?: Coordinates;
  /** Target on a leg, displaced by `offset` in upright axes. */
  touch?: TouchTarget;
  offset?: Coordinates;
  /** Direction of the elbow in the chest frame; applies with a target. */
  elbow?: Direction;
  hand?: HandShape;
  /** Forearm pronation: 0 is underhand, 90 neutral and 180 overhand. */
  turn?: number;
  thumb?: Direction;
  palm?: Direction;
  /** With `palm`, fixes the hand's orientation regardless of the forearm. */
  fingers?: Direction;
  /** Wrist flexion; applies without `fingers`. */
  wrist?: number;
  /** Shoulder elevation and protraction in meters. */
  shrug?: number;
  protract?: number;
}

export const DEFAULT_TORSO = {
  pitch: 0,
  yaw: 0,
  roll: 0,
  lean: 0,
  curl: 0,
  twist: 0,
  side: 0,
  nod: 0,
  look: 0,
  tilt: 0,
  effort: 0,
  breath: 0,
  squeeze: 0,
};
export type Torso = typeof DEFAULT_TORSO;

export interface PoseLayer extends Partial<Torso> {
  /** Marks a base pose, which discards every earlier layer. */
  position?: Exercise['position'];
  /** Shorthand for `pin: ['hips', coordinates]`. */
  hips?: Coordinates;
  pin?: [Anchor, Coordinates];
  /** Replaces `pitch` with the nearest angle that puts the landmark at this height. */
  level?: [Anchor, number];
  legs?: LegPose;
  leftLeg?: LegPose;
  rightLeg?: LegPose;
  arms?: ArmPose;
  leftArm?: ArmPose;
  rightArm?: ArmPose;
}

/** Later layers override earlier ones. */
export type Pose = PoseLayer | Pose[];
