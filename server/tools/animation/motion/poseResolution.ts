// Converts the catalogue's notation to the complete numeric form that the solvers interpolate.
import type { Quaternion } from 'three';

import type { HandShape } from '../figure/handField.ts';
import { LEG, type Side } from '../figure/rig.ts';
import {
  type Anchor,
  type ArmPose,
  type Coordinates,
  DEFAULT_TORSO,
  type Direction,
  type LegPose,
  type Pose,
  type Torso,
  type TouchTarget,
} from './pose.ts';
import { flattenPose, TARGET_KEYS } from './poseLayers.ts';

/** Each rotation is relative to the parent bone. */
export interface JointRotations {
  upper: Quaternion;
  bend: number;
  end: Quaternion;
}

export interface ResolvedLimb {
  placement: 'angles' | 'upright' | (typeof TARGET_KEYS)[number];
  /** Flexion, abduction and rotation, or the target. */
  vector: Coordinates;
  bend: number;
  pole?: Coordinates;
  /** Overrides the placement between two keyframes that place the limb differently. */
  joints?: JointRotations;
}

export interface ResolvedLeg extends ResolvedLimb {
  heel: number;
  toeOut: number;
  point: number;
}

export interface ResolvedArm extends ResolvedLimb {
  touch?: TouchTarget;
  hand: HandShape;
  turn: number;
  wrist: number;
  shrug: number;
  protract: number;
  thumb?: Coordinates;
  palm?: Coordinates;
  fingers?: Coordinates;
}

export interface ResolvedPose {
  torso: Torso;
  anchor: Anchor;
  anchorPosition: Coordinates;
  level?: [Anchor, number];
  legs: Record<Side, ResolvedLeg>;
  arms: Record<Side, ResolvedArm>;
}

const DIRECTIONS = {
  up: [0, 1, 0],
  down: [0, -1, 0],
  forward: [0, 0, 1],
  back: [0, 0, -1],
  in: [-1, 0, 0],
  out: [1, 0, 0],
} satisfies Record<string, Coordinates>;

const DEFAULT_ELBOW_POLE: Coordinates = [0.45, -0.6, -0.7];
const DEFAULT_FLAT_FINGERS: Coordinates = [0.1, 0, 1];

function resolveDirection(direction?: Direction): Coordinates | undefined {
  return typeof direction === 'string' ? DIRECTIONS[direction] : direction;
}

function resolveLimb(limb: ArmPose): ResolvedLimb {
  const { flex = 0, abduct = 0, rotate = 0, bend = 0 } = limb;
  const placement = TARGET_KEYS.find((key) => limb[key] !== undefined);
  if (!placement) {
    return { placement: limb.upright ? 'upright' : 'angles', vector: [flex, abduct, rotate], bend };
  }
  const target = placement === 'touch' ? limb.offset : limb[placement];
  return { placement, vector: target ?? [0, 0, 0], bend: 0 };
}

function resolveLeg(leg: LegPose = {}): ResolvedLeg {
  const { heel = 0, toeOut = 5, point = 20 } = leg;
  return { ...resolveLimb(leg), pole: resolveDirection(leg.knee), heel, toeOut, point };
}

function resolveArm(arm: ArmPose = {}, isHolding: boolean): ResolvedArm {
  const { turn = 85, wrist = 0, shrug = 0, protract = 0, touch } = arm;
  const defaultHand = arm.at?.[1] === 0 ? 'flat' : 'open';
  const hand = arm.hand ?? (isHolding ? 'grip' : defaultHand);
  const isOnSurface = hand === 'flat' && arm.at !== undefined;
  const fingers = resolveDirection(arm.fingers) ?? (isOnSurface ? DEFAULT_FLAT_FINGERS : undefined);
  return {
    ...resolveLimb(arm),
    pole: resolveDirection(arm.elbow) ?? DEFAULT_ELBOW_POLE,
    touch,
    hand,
    turn,
    wrist,
    shrug,
    protract,
    thumb: resolveDirection(arm.thumb),
    palm: resolveDirection(arm.palm) ?? (fingers && DIRECTIONS.down),
    fingers,
  };
}

/** The hands on `holdingSides` close unless the pose sets their shape. */
export function resolvePose(pose: Pose, holdingSides: Side[] = []): ResolvedPose {
  const { position, pin, level, leftLeg, rightLeg, leftArm, rightArm, ...torso } =
    flattenPose(pose);
  const [anchor, anchorPosition]: [Anchor, Coordinates] = pin ?? ['hips', [0, LEG.bindRoot.y, 0]];
  return {
    torso: { ...DEFAULT_TORSO, ...torso },
    anchor,
    anchorPosition,
    level,
    legs: { left: resolveLeg(leftLeg), right: resolveLeg(rightLeg) },
    arms: {
      left: resolveArm(leftArm, holdingSides.includes('left')),
      right: resolveArm(rightArm, holdingSides.includes('right')),
    },
  };
}
