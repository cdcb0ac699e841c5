// The origin is the wrist. The fingers point along -y, the palm faces +z, the thumb is at +x.
import { MathUtils, Vector3 } from 'three';

import {
  blendUnion,
  type Capsule,
  type DistanceField,
  type Ellipsoid,
  type RoundedBox,
  sampleCapsule,
  sampleEllipsoid,
  sampleRoundedBox,
  type Sphere,
} from '../geometry/distanceFields.ts';

export type HandShape = 'flat' | 'open' | 'grip';

const WRIST_M: Ellipsoid = { center: new Vector3(), radii: new Vector3(0.02, 0.03, 0.017) };
const PALM_M: RoundedBox = {
  center: new Vector3(0, -0.052, 0),
  halfSize: new Vector3(0.031, 0.036, 0.012),
  cornerRadius: 0.012,
};
const WRIST_BLEND_RADIUS_M = 0.02;
const FINGER_BLEND_RADIUS_M = 0.005;

/** `splay` is the x offset per phalanx. */
const FINGERS_M = [
  { knuckleX: -0.024, length: 0.068, splay: -0.0018 }, // little
  { knuckleX: -0.008, length: 0.08, splay: -0.0006 }, // ring
  { knuckleX: 0.008, length: 0.085, splay: 0.0006 }, // middle
  { knuckleX: 0.024, length: 0.078, splay: 0.0018 }, // index
];
const KNUCKLE_Y_M = -0.08;
const KNUCKLE_RADIUS_M = 0.0088;
const PHALANX_TAPER_M = 0.0008;
const PHALANX_COUNT = 3;
/** The knuckle bends by this fraction of the curl angle; the other joints bend by all of it. */
const KNUCKLE_CURL_RATIO = 0.75;

const THUMB_BASE_M: Sphere = { center: new Vector3(0.014, -0.018, 0.003), radius: 0.015 };
const EXTENDED_THUMB_M: Capsule = {
  start: { center: new Vector3(0.044, -0.055, 0.004), radius: 0.01 },
  end: { center: new Vector3(0.054, -0.09, 0.004), radius: 0.0075 },
};
const OPPOSED_THUMB_M: Capsule = {
  start: { center: new Vector3(0.036, -0.055, 0.028), radius: 0.0105 },
  end: { center: new Vector3(0.02, -0.08, 0.042), radius: 0.008 },
};

const HAND_SHAPES = {
  flat: { curlDegrees: 0, isSplayed: true, thumb: EXTENDED_THUMB_M },
  open: { curlDegrees: 13, isSplayed: true, thumb: EXTENDED_THUMB_M },
  grip: { curlDegrees: 62, isSplayed: false, thumb: OPPOSED_THUMB_M },
};

function createFingerCapsules(shape: HandShape): Capsule[] {
  const { curlDegrees, isSplayed, thumb } = HAND_SHAPES[shape];
  const capsules: Capsule[] = [];
  for (const finger of FINGERS_M) {
    const phalanxLength = finger.length / PHALANX_COUNT;
    let start: Sphere = {
      center: new Vector3(finger.knuckleX, KNUCKLE_Y_M, 0),
      radius: KNUCKLE_RADIUS_M,
    };
    for (let i = 0; i < PHALANX_COUNT; i++) {
      const angle = MathUtils.degToRad(curlDegrees * (i + KNUCKLE_CURL_RATIO));
      const offset = new Vector3(
        isSplayed ? finger.splay : 0,
        -Math.cos(angle) * phalanxLength,
        Math.sin(angle) * phalanxLength,
      );
      const end = { center: offset.add(start.center), radius: start.radius - PHALANX_TAPER_M };
      capsules.push({ start, end });
      start = end;
    }
  }
  return [...capsules, { start: THUMB_BASE_M, end: thumb.start }, thumb];
}

export function createHandField(shape: HandShape): DistanceField {
  const capsules = createFingerCapsules(shape);
  return (x, y, z) => {
    const palm = sampleRoundedBox(PALM_M, x, y, z);
    let distance = blendUnion(palm, sampleEllipsoid(WRIST_M, x, y, z), WRIST_BLEND_RADIUS_M);
    for (const capsule of capsules) {
      distance = blendUnion(distance, sampleCapsule(capsule, x, y, z), FINGER_BLEND_RADIUS_M);
    }
    return distance;
  };
}
