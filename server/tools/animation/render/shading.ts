import { Color, Vector3 } from 'three';

import { type MaterialSettings, paintMaterial } from '../materials/materials.ts';
import type { Part } from '../scene/part.ts';
import { blendPixel, CHANNEL_COUNT, type Image } from './image.ts';
import { applyLighting, type Lighting, type SurfaceSample } from './lighting.ts';
import type { GeometryBuffer } from './rasterizer.ts';

const MAX_SURFACE_STEP_M = 0.01;

/** Writes the per-vertex attribute `values`, interpolated at one sample, to `result`. */
function interpolateAttribute(
  result: Vector3,
  values: Float32Array,
  indices: Uint32Array,
  buffer: GeometryBuffer,
  sampleIndex: number,
): void {
  const triangleOffset = buffer.triangleOffsets[sampleIndex]!;
  const a = indices[triangleOffset]! * 3;
  const b = indices[triangleOffset + 1]! * 3;
  const c = indices[triangleOffset + 2]! * 3;
  const weightB = buffer.weights[sampleIndex * 2]!;
  const weightC = buffer.weights[sampleIndex * 2 + 1]!;
  const weightA = 1 - weightB - weightC;
  result.x = weightA * values[a]! + weightB * values[b]! + weightC * values[c]!;
  result.y = weightA * values[a + 1]! + weightB * values[b + 1]! + weightC * values[c + 1]!;
  result.z = weightA * values[a + 2]! + weightB * values[b + 2]! + weightC * values[c + 2]!;
}

/** True if the sample lies on the same surface as its left neighbor, whose color it can reuse. */
function continuesSurface({ depths, partIndices }: GeometryBuffer, index: number): boolean {
  return (
    partIndices[index] === partIndices[index - 1] &&
    Math.abs(depths[index]! - depths[index - 1]!) < MAX_SURFACE_STEP_M
  );
}

/** Blends one row of red, green and blue sums and sample counts into `image`, then clears it. */
function flushRow(image: Image, row: number, sums: Float32Array, samplesPerPixel: number): void {
  for (let x = 0; x < image.size; x++) {
    const offset = x * CHANNEL_COUNT;
    const count = sums[offset + 3]!;
    if (count === 0) continue;
    const [red, green, blue] = [
      sums[offset]! / count,
      sums[offset + 1]! / count,
      sums[offset + 2]! / count,
    ];
    blendPixel(image, x, row, red, green, blue, count / samplesPerPixel);
  }
  sums.fill(0);
}

/**
 * Shades `buffer` and downsamples it over `image`, whose size must divide the buffer's. Inside a
 * surface, supersampling shades only a checkerboard of the samples.
 */
export function shadeScene(
  image: Image,
  buffer: GeometryBuffer,
  parts: Part[],
  lighting: Lighting,
  settings: MaterialSettings,
): void {
  const factor = buffer.size / image.size;
  const sums = new Float32Array(image.size * CHANNEL_COUNT);
  const color = new Color();
  const surface: SurfaceSample = {
    index: 0,
    material: 'prop',
    textureCoordinates: new Vector3(),
    normal: new Vector3(),
  };

  for (let y = 0; y < buffer.size; y++) {
    for (let x = buffer.rowStarts[y]!; x <= buffer.rowEnds[y]!; x++) {
      const index = y * buffer.size + x;
      if (buffer.depths[index] === -Infinity) continue;
      if (factor === 1 || (x + y) % 2 === 0 || !continuesSurface(buffer, index)) {
        const part = parts[buffer.partIndices[index]!]!;
        surface.index = index;
        surface.material = part.material;
        if (!part.color) {
          interpolateAttribute(
            surface.textureCoordinates,
            part.textureCoordinates,
            part.indices,
            buffer,
            index,
          );
        }
        interpolateAttribute(surface.normal, part.normals, part.indices, buffer, index);
        surface.normal.normalize();
        paintMaterial(color, part, surface.textureCoordinates, settings);
        applyLighting(color, surface, buffer, lighting);
      }

      const offset = ((x / factor) | 0) * CHANNEL_COUNT;
      sums[offset]! += color.r;
      sums[offset + 1]! += color.g;
      sums[offset + 2]! += color.b;
      sums[offset + 3]! += 1;
    }
    if ((y + 1) % factor === 0) flushRow(image, (y + 1) / factor - 1, sums, factor ** 2);
  }
}
