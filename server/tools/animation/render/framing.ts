import { Box3, Vector3 } from 'three';

import type { Frame } from '../motion/frames.ts';
import { getLandmark, SINGLE_LANDMARKS } from '../motion/landmarks.ts';
import type { Part } from '../scene/part.ts';

/** The body extends at most about this far beyond its landmarks. */
const LANDMARK_MARGIN_M = 0.1;
const MARGIN_OFFSETS = [-LANDMARK_MARGIN_M, LANDMARK_MARGIN_M].flatMap((margin) => [
  new Vector3(margin, 0, 0),
  new Vector3(0, margin, 0),
  new Vector3(0, 0, margin),
]);
const PROP_VERTEX_STRIDE = 5;
const MAT_M = { minWidth: 0.66, minLength: 1.3, maxContactY: 0.3 };

/** Points that enclose the figure in every frame. */
export function sampleFigureOutline(frames: Frame[]): Vector3[] {
  return frames.flatMap(({ bones, ponytailPoints }) => [
    ...ponytailPoints,
    ...SINGLE_LANDMARKS.flatMap((landmark) => {
      const { position } = getLandmark(bones, landmark);
      return MARGIN_OFFSETS.map((offset) =>
        position
          .clone()
          .add(offset)
          .setY(Math.max(0, position.y + offset.y)),
      );
    }),
  ]);
}

export function sampleVertices({ positions }: Part): Vector3[] {
  const count = Math.ceil(positions.length / 3 / PROP_VERTEX_STRIDE);
  return Array.from({ length: count }, (_, i) =>
    new Vector3().fromArray(positions, i * PROP_VERTEX_STRIDE * 3),
  );
}

/** The mat lies under every part of `outline` that comes near the floor, along its longer axis. */
export function getMatBounds(outline: Vector3[]): Box3 {
  const bounds = new Box3().setFromPoints(outline.filter(({ y }) => y < MAT_M.maxContactY));
  const size = bounds.getSize(new Vector3());
  const minSize =
    size.x > size.z
      ? new Vector3(MAT_M.minLength, 0, MAT_M.minWidth)
      : new Vector3(MAT_M.minWidth, 0, MAT_M.minLength);
  return bounds.setFromCenterAndSize(
    bounds.getCenter(new Vector3()).setY(0),
    size.max(minSize).setY(0),
  );
}

export function listFloorCorners({ min, max }: Box3): Vector3[] {
  return [min.x, max.x].flatMap((x) => [min.z, max.z].map((z) => new Vector3(x, 0, z)));
}
