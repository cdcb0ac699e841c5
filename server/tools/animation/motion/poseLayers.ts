import type { Anchor, ArmPose, LegPose, Pose, PoseLayer } from './pose.ts';

export const TARGET_KEYS = ['at', 'hips', 'reach', 'chest', 'head', 'touch'] as const;
const ANGLE_KEYS = ['flex', 'abduct', 'rotate', 'bend', 'upright'] as const;
const LATERAL_KEYS = ['yaw', 'roll', 'lean', 'twist', 'side', 'look', 'tilt'] as const;

type AnyLimb = ArmPose & LegPose;

function getPlacement(limb: AnyLimb): string | undefined {
  const hasAngles = ANGLE_KEYS.some((key) => limb[key] !== undefined);
  return TARGET_KEYS.find((key) => limb[key] !== undefined) ?? (hasAngles ? 'angles' : undefined);
}

/** A limb that changes its kind of placement keeps only the way that it holds an object. */
function mergeLimb(base: AnyLimb = {}, { reset, ...override }: AnyLimb = {}): AnyLimb {
  if (reset) return override;
  const placement = getPlacement(override);
  const inherited: AnyLimb =
    placement && placement !== (getPlacement(base) ?? placement)
      ? { thumb: base.thumb, turn: base.turn, hand: base.hand === 'grip' ? 'grip' : undefined }
      : base;
  const setsOrientation = (override.turn ?? override.thumb ?? override.palm) !== undefined;
  const { turn, thumb, palm, fingers, ...withoutOrientation } = inherited;
  return { ...(setsOrientation ? withoutOrientation : inherited), ...override };
}

function mergeLayer(base: PoseLayer, layer: PoseLayer): PoseLayer {
  const { hips, legs, arms, ...values } = layer;
  const inherited = layer.position ? {} : base;
  const setsPitch = layer.pitch !== undefined || hips !== undefined;
  return {
    ...inherited,
    ...values,
    pin: hips ? ['hips', hips] : (layer.pin ?? inherited.pin),
    level: layer.level ?? (setsPitch ? undefined : inherited.level),
    leftLeg: mergeLimb(mergeLimb(inherited.leftLeg, legs), layer.leftLeg),
    rightLeg: mergeLimb(mergeLimb(inherited.rightLeg, legs), layer.rightLeg),
    leftArm: mergeLimb(mergeLimb(inherited.leftArm, arms), layer.leftArm),
    rightArm: mergeLimb(mergeLimb(inherited.rightArm, arms), layer.rightArm),
  };
}

function listLayers(pose: Pose): PoseLayer[] {
  return Array.isArray(pose) ? pose.flatMap(listLayers) : [pose];
}

/** Returns one layer without the shorthands `hips`, `legs` and `arms`. */
export function flattenPose(pose: Pose): PoseLayer {
  return listLayers(pose).reduce(mergeLayer, {});
}

function mirrorAnchor(anchor: Anchor): Anchor {
  return anchor.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left')) as Anchor;
}

function mirrorLayer(layer: PoseLayer): PoseLayer {
  const { leftLeg, rightLeg, leftArm, rightArm, hips, pin, level } = layer;
  const mirrored = {
    ...layer,
    leftLeg: rightLeg,
    rightLeg: leftLeg,
    leftArm: rightArm,
    rightArm: leftArm,
  };
  for (const key of LATERAL_KEYS) {
    if (layer[key]) mirrored[key] = -layer[key];
  }
  if (hips) mirrored.hips = [-hips[0], hips[1], hips[2]];
  if (pin) mirrored.pin = [mirrorAnchor(pin[0]), [-pin[1][0], pin[1][1], pin[1][2]]];
  if (level) mirrored.level = [mirrorAnchor(level[0]), level[1]];
  return mirrored;
}

/** Exchanges left and right. */
export function mirrorPose(pose: Pose): Pose {
  return listLayers(pose).map(mirrorLayer);
}
