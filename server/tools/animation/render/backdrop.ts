// The background, the mat and the floor shadows are 2D shapes drawn behind the figure.
import { memoize } from 'es-toolkit';
import { Box2, type Box3, type Color, MathUtils, Matrix3, Vector2, Vector3 } from 'three';

import { PALETTE } from '../materials/palette.ts';
import { getLength } from '../math/scalar.ts';
import { X_AXIS, Z_AXIS } from '../math/transform.ts';
import type { Camera } from './camera.ts';
import { blendPixel, createImage, type Image } from './image.ts';

const DISC_RADIUS_IMAGE_FRACTION = 0.41;
const MAT_CORNER_RADIUS_M = 0.05;
const MAT_THICKNESS_M = 0.014;

// A shadow grows and fades with the height of its caster.
const SHADOW = {
  contactRadiusM: 0.17,
  radiusPerHeight: 0.25,
  contactOpacity: 0.2,
  fadePerMeter: 7,
};

function drawBackground(size: number): Image {
  const image = createImage(size);
  const { background, disc } = PALETTE;
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const depth = size * DISC_RADIUS_IMAGE_FRACTION - getLength(x - size / 2, y - size / 2);
      blendPixel(image, x, y, background.r, background.g, background.b, 1);
      blendPixel(image, x, y, disc.r, disc.g, disc.b, MathUtils.clamp(depth, 0, 1));
    }
  }
  return image;
}

/** The result is shared; copy it before drawing. */
export const getBackground = memoize(drawBackground);

/** Maps world x and z at the given height to pixels. `scale` is pixels per camera sample. */
export function createFloorProjection(camera: Camera, scale: number, height = 0): Matrix3 {
  const origin = new Vector3(0, height, 0).applyMatrix4(camera.worldToScreen);
  const linear = new Matrix3().setFromMatrix4(camera.worldToScreen);
  const xAxis = X_AXIS.clone().applyMatrix3(linear);
  const zAxis = Z_AXIS.clone().applyMatrix3(linear);
  return new Matrix3()
    .makeScale(scale, scale)
    .multiply(new Matrix3(xAxis.x, zAxis.x, origin.x, xAxis.y, zAxis.y, origin.y, 0, 0, 1));
}

/** `getOpacity` receives the floor position relative to `center`, within `halfSize` of it. */
function paintFloor(
  image: Image,
  projection: Matrix3,
  center: Vector2,
  halfSize: Vector2,
  color: Color,
  getOpacity: (x: number, z: number) => number,
): void {
  const corners = [-1, 1].flatMap((signX) =>
    [-1, 1].map((signZ) =>
      new Vector2(signX, signZ).multiply(halfSize).add(center).applyMatrix3(projection),
    ),
  );
  const { min, max } = new Box2().setFromPoints(corners).expandByScalar(1);
  min.floor().clampScalar(0, image.size - 1);
  max.ceil().clampScalar(0, image.size - 1);
  const inverse = projection.clone().invert();
  const point = new Vector2();
  for (let y = min.y; y <= max.y; y++) {
    for (let x = min.x; x <= max.x; x++) {
      point.set(x, y).applyMatrix3(inverse).sub(center);
      const opacity = getOpacity(point.x, point.y);
      if (opacity > 0) blendPixel(image, x, y, color.r, color.g, color.b, opacity);
    }
  }
}

export function drawMat(image: Image, camera: Camera, scale: number, { min, max }: Box3): void {
  const center = new Vector2(min.x + max.x, min.z + max.z).divideScalar(2);
  const halfSize = new Vector2(max.x - min.x, max.z - min.z).divideScalar(2);
  // The floor is foreshortened, so about four pixels of width antialias one pixel of height.
  const edgeWidth = 4 / (camera.pixelsPerMeter * scale);

  function getCoverage(x: number, z: number): number {
    const excessX = Math.max(0, Math.abs(x) - halfSize.x + MAT_CORNER_RADIUS_M);
    const excessZ = Math.max(0, Math.abs(z) - halfSize.y + MAT_CORNER_RADIUS_M);
    return MathUtils.clamp((MAT_CORNER_RADIUS_M - getLength(excessX, excessZ)) / edgeWidth, 0, 1);
  }

  const underside = createFloorProjection(camera, scale, -MAT_THICKNESS_M);
  paintFloor(image, underside, center, halfSize, PALETTE.matEdge, getCoverage);
  paintFloor(
    image,
    createFloorProjection(camera, scale),
    center,
    halfSize,
    PALETTE.mat,
    getCoverage,
  );
}

export function drawFloorShadows(image: Image, projection: Matrix3, casters: Vector3[]): void {
  for (const caster of casters) {
    const height = Math.max(0, caster.y);
    const radius = SHADOW.contactRadiusM + height * SHADOW.radiusPerHeight;
    const opacity = SHADOW.contactOpacity / (1 + height * SHADOW.fadePerMeter);
    const center = new Vector2(caster.x, caster.z);
    paintFloor(
      image,
      projection,
      center,
      new Vector2(radius, radius),
      PALETTE.shadow,
      (x, z) => opacity * (1 - getLength(x, z) / radius),
    );
  }
}
