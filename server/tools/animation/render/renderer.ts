import { memoize } from 'es-toolkit';
import { Box3, Vector3 } from 'three';

import { applyBodyShape, BODY_SHAPES } from '../figure/bodyShapes.ts';
import { loadMeshes } from '../figure/meshes.ts';
import { SIDES } from '../figure/rig.ts';
import { MUSCLE_REGIONS } from '../materials/muscleRegions.ts';
import { APPEARANCES } from '../materials/palette.ts';
import { type Frame, solveKeyframes } from '../motion/frames.ts';
import { getLandmark } from '../motion/landmarks.ts';
import type { Movement } from '../motion/movement.ts';
import { createCueParts, type Cue } from '../scene/cueParts.ts';
import { createFigureParts } from '../scene/figureParts.ts';
import type { Part } from '../scene/part.ts';
import { createPropParts } from '../scene/propParts.ts';
import { createFloorProjection, drawFloorShadows, drawMat, getBackground } from './backdrop.ts';
import { fitCamera } from './camera.ts';
import { getMatBounds, listFloorCorners, sampleFigureOutline, sampleVertices } from './framing.ts';
import { createImage, type Image } from './image.ts';
import { createLighting } from './lighting.ts';
import { createGeometryBuffer, rasterizeScene } from './rasterizer.ts';
import { shadeScene } from './shading.ts';

interface RenderOptions {
  sizePixels: number;
  /** Samples per pixel along each axis. */
  supersampling: number;
  isTransparent?: boolean;
}

const CUES: Cue[] = ['breath', 'squeeze'];
const MAX_FRAMING_FRAME_COUNT = 16;
const MAX_SHADOW_CASTER_Y_M = 0.03;

const getShapedMeshes = memoize((bodyShapeIndex: number) =>
  applyBodyShape(loadMeshes(), BODY_SHAPES[bodyShapeIndex]!),
);
/** Frames are drawn one at a time, so all renderers of one size share a buffer. */
const getGeometryBuffer = memoize(createGeometryBuffer);

function listShadowCasters({ bones }: Frame, propParts: Part[]): Vector3[] {
  const floorProps = propParts
    .map(({ positions }) => new Box3().setFromArray(positions))
    .filter(({ min }) => min.y < MAX_SHADOW_CASTER_Y_M);
  return [
    ...Object.values(bones).map(({ position }) => position),
    ...SIDES.map((side) => getLandmark(bones, `${side}Foot`).position),
    ...floorProps.map((bounds) => bounds.getCenter(new Vector3()).setY(MAX_SHADOW_CASTER_Y_M)),
  ];
}

/** Returns a function that draws one frame, with a fixed camera that fits all of `frames`. */
export function createRenderer(
  movement: Movement,
  frames: Frame[],
  options: RenderOptions,
): (frame: Frame) => Image {
  const { sizePixels, supersampling, isTransparent } = options;
  const meshes = getShapedMeshes(movement.bodyShapeIndex);
  const keyframes = solveKeyframes(movement);
  const cues = CUES.filter((cue) => keyframes.some(({ pose }) => pose.torso[cue] > 0));
  const regions = movement.muscles.map((muscle) => MUSCLE_REGIONS[muscle]);
  const materials = {
    appearance: APPEARANCES[movement.appearanceIndex]!,
    bodyRegions: regions.filter(({ surface }) => surface !== 'arm'),
    armRegions: regions.filter(({ surface }) => surface === 'arm'),
  };

  const stride = Math.ceil(frames.length / MAX_FRAMING_FRAME_COUNT);
  const framingFrames = frames.filter((_, i) => i % stride === 0);
  const outline = sampleFigureOutline(framingFrames);
  const matBounds = movement.hasMat ? getMatBounds(outline) : undefined;
  const framingPoints = outline.concat(
    matBounds ? listFloorCorners(matBounds) : [],
    framingFrames
      .flatMap((frame) => createPropParts(movement.props, frame, keyframes))
      .flatMap(sampleVertices),
  );
  const bufferSize = sizePixels * supersampling;
  const camera = fitCamera(movement, framingPoints, bufferSize);
  const lighting = createLighting(camera, bufferSize);
  const floorProjection = createFloorProjection(camera, 1 / supersampling);
  const backdrop = createImage(sizePixels);
  if (!isTransparent) backdrop.pixels.set(getBackground(sizePixels).pixels);
  if (matBounds) drawMat(backdrop, camera, 1 / supersampling, matBounds);

  return (frame) => {
    const propParts = createPropParts(movement.props, frame, keyframes);
    const parts = [
      ...createFigureParts(meshes, frame, movement.isBarefoot),
      ...propParts,
      ...createCueParts(cues, frame, camera.rotation),
    ];
    const image = { size: sizePixels, pixels: backdrop.pixels.slice() };
    const buffer = getGeometryBuffer(bufferSize);
    drawFloorShadows(image, floorProjection, listShadowCasters(frame, propParts));
    rasterizeScene(buffer, parts, camera);
    shadeScene(image, buffer, parts, lighting, { ...materials, effort: frame.pose.torso.effort });
    return image;
  };
}
