// Each segment blends the head's backward axis, gravity and a delayed head velocity. No state
// is carried between frames, so the motion loops exactly.
import { MathUtils, Vector3 } from 'three';

import type { Bones } from '../figure/rig.ts';
import { type Ramp, sampleRamp } from '../math/scalar.ts';
import { rotateVector, transformPoint, Y_AXIS } from '../math/transform.ts';
import type { Skeleton } from './skeleton.ts';

/** The two points that are fixed in the head frame. */
const ROOT_POINTS_M = [new Vector3(0, 0.116, -0.066), new Vector3(0, 0.128, -0.104)];
const ROOT_DIRECTION = new Vector3(0, 0.25, -1);
const SEGMENT_COUNT = 6;
const SEGMENT_LENGTH_M = 0.042;

// Weights decay along the chain as initial / segmentNumber ** exponent.
const STIFFNESS = { initial: 0.75, exponent: 1.6 };
const SIDEWAYS_BIAS = { initial: 0.55, exponent: 0.7 };
/** Maps the y component of the root direction to 1 when the figure faces the floor. */
const FACE_DOWN: Ramp = { from: 0.4, to: 0.95 };
const DRAG_SECONDS_PER_METER = 0.3;
/** Slower head motion causes no drag, so both directions of a repetition share their frames. */
const DRAG_SPEED_METERS_PER_SECOND: Ramp = { from: 0.75, to: 1.3 };
const VELOCITY_HALF_WINDOW_FRAMES = 2;

const COLLISION_SPHERES_M = [
  { bone: 'head', offset: new Vector3(0, 0.07, 0), radius: 0.118 },
  { bone: 'chest', offset: new Vector3(0, 0.15, 0), radius: 0.12 },
] as const;
const FLOOR_M = { deflectionStartY: 0.05, maxPenetration: 0.04, minY: 0.028 };
const FLOOR_DEFLECTION_GAIN = 1.1;

function getHeadVelocity(skeletons: Skeleton[], frameIndex: number, frameRate: number): Vector3 {
  const [before, after] = [-VELOCITY_HALF_WINDOW_FRAMES, VELOCITY_HALF_WINDOW_FRAMES].map(
    (offset) => skeletons[MathUtils.euclideanModulo(frameIndex + offset, skeletons.length)],
  );
  const windowSeconds = (2 * VELOCITY_HALF_WINDOW_FRAMES) / frameRate;
  const velocity = after!.bones.head.position
    .clone()
    .sub(before!.bones.head.position)
    .divideScalar(windowSeconds);
  return velocity.multiplyScalar(sampleRamp(DRAG_SPEED_METERS_PER_SECOND, velocity.length()));
}

/** Moves `point` out of the head, the chest and the floor. */
function resolveCollisions(point: Vector3, bones: Bones): void {
  for (const { bone, offset, radius } of COLLISION_SPHERES_M) {
    const center = transformPoint(bones[bone], offset);
    if (point.distanceTo(center) < radius) point.sub(center).setLength(radius).add(center);
  }
  // In a supine pose the hair extends along the floor, beyond the top of the head.
  const penetration = MathUtils.clamp(
    FLOOR_M.deflectionStartY - point.y,
    0,
    FLOOR_M.maxPenetration,
  );
  const headUp = rotateVector(bones.head.rotation, Y_AXIS);
  point.addScaledVector(headUp, penetration * FLOOR_DEFLECTION_GAIN);
  point.y = Math.max(point.y, FLOOR_M.minY);
}

/** Returns the control points of the ponytail in world space, from root to tip. */
export function solvePonytail(
  skeletons: Skeleton[],
  frameIndex: number,
  frameRate: number,
): Vector3[] {
  const { bones } = skeletons[frameIndex]!;
  const points = ROOT_POINTS_M.map((point) => transformPoint(bones.head, point));
  const rootDirection = rotateVector(bones.head.rotation, ROOT_DIRECTION);
  // Without a sideways bias, the hair would balance on top of a face-down head.
  const faceDownWeight = sampleRamp(FACE_DOWN, rootDirection.y);

  for (let segmentNumber = 1; segmentNumber <= SEGMENT_COUNT; segmentNumber++) {
    const stiffness = STIFFNESS.initial / segmentNumber ** STIFFNESS.exponent;
    const sidewaysBias = SIDEWAYS_BIAS.initial / segmentNumber ** SIDEWAYS_BIAS.exponent;
    const gravityWeight = 1 - stiffness;
    const delayedVelocity = getHeadVelocity(skeletons, frameIndex - segmentNumber, frameRate);
    const direction = new Vector3(-sidewaysBias * faceDownWeight, -gravityWeight, 0)
      .addScaledVector(rootDirection, stiffness)
      .addScaledVector(delayedVelocity, -DRAG_SECONDS_PER_METER);
    const point = direction.setLength(SEGMENT_LENGTH_M).add(points.at(-1)!);
    resolveCollisions(point, bones);
    points.push(point);
  }
  return points;
}
