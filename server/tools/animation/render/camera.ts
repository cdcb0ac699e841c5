import { Box3, Matrix4, type Quaternion, Vector3 } from 'three';

import { composeRotations, createRotation, X_AXIS, Y_AXIS } from '../math/transform.ts';
import type { Movement } from '../motion/movement.ts';

/** Orthographic camera. Screen x and y are in samples, y down; z is meters toward the viewer. */
export interface Camera {
  yawDegrees: number;
  rotation: Quaternion;
  pixelsPerMeter: number;
  worldToScreen: Matrix4;
}

// Fractions of the image size.
const MAX_SUBJECT_EXTENT = 0.9;
const MAX_IMAGE_FRACTION_PER_METER = 0.62;

/** Returns a fixed camera that frames `worldPoints` in a square image of `sizePixels`. */
export function fitCamera(movement: Movement, worldPoints: Vector3[], sizePixels: number): Camera {
  const yawDegrees = movement.cameraYawDegrees;
  const rotation = composeRotations(
    createRotation(Y_AXIS, -yawDegrees),
    createRotation(X_AXIS, -movement.cameraElevationDegrees),
  );
  const worldToView = new Matrix4().makeRotationFromQuaternion(rotation).invert();
  const bounds = new Box3().setFromPoints(
    worldPoints.map((point) => point.clone().applyMatrix4(worldToView)),
  );
  const center = bounds.getCenter(new Vector3());
  const extent = bounds.getSize(new Vector3());
  const pixelsPerMeter =
    sizePixels *
    Math.min(MAX_SUBJECT_EXTENT / Math.max(extent.x, extent.y), MAX_IMAGE_FRACTION_PER_METER);
  const worldToScreen = new Matrix4()
    .makeTranslation(sizePixels / 2, sizePixels / 2, 0)
    .scale(new Vector3(pixelsPerMeter, -pixelsPerMeter, 1))
    .multiply(new Matrix4().makeTranslation(-center.x, -center.y, 0))
    .multiply(worldToView);
  return { yawDegrees, rotation, pixelsPerMeter, worldToScreen };
}
