// Depth-buffered rasterizer for deferred shading. Culling uses the vertex normals, because
// extractMesh does not produce a consistent triangle winding.
import { Vector3 } from 'three';

import { writeVector } from '../geometry/mesh.ts';
import { rotateVector, Z_AXIS } from '../math/transform.ts';
import type { Part } from '../scene/part.ts';
import type { Camera } from './camera.ts';

/** The nearest surface at each sample of a square image, in row-major order. */
export interface GeometryBuffer {
  size: number;
  /** Meters toward the viewer; -Infinity where no surface is drawn. */
  depths: Float32Array;
  partIndices: Uint16Array;
  /** Offset of the triangle in its part's `indices`. */
  triangleOffsets: Uint32Array;
  /** Barycentric weights of the triangle's second and third vertices. */
  weights: Float32Array;
  /** The first and last drawn column of each row. */
  rowStarts: Int32Array;
  rowEnds: Int32Array;
}

/** Keeps rounding errors from opening gaps along shared edges. */
const MIN_BARYCENTRIC_WEIGHT = -1e-5;
const MIN_FACING_COSINE = -0.25;
const CUE_DEPTH_OFFSET_M = 5;

export function createGeometryBuffer(size: number): GeometryBuffer {
  const sampleCount = size * size;
  return {
    size,
    depths: new Float32Array(sampleCount),
    partIndices: new Uint16Array(sampleCount),
    triangleOffsets: new Uint32Array(sampleCount),
    weights: new Float32Array(sampleCount * 2),
    rowStarts: new Int32Array(size),
    rowEnds: new Int32Array(size),
  };
}

interface Projection {
  screenPositions: Float32Array;
  /** 1 for each vertex that may face the camera. */
  visibility: Uint8Array;
}

function projectPart({ positions, normals, material }: Part, camera: Camera): Projection {
  const screenPositions = new Float32Array(positions.length);
  const visibility = new Uint8Array(positions.length / 3);
  const viewDirection = rotateVector(camera.rotation, Z_AXIS);
  const depthOffset = material === 'cue' ? CUE_DEPTH_OFFSET_M : 0;
  // Bent toes keep their bind-pose normals, and bands are visible from both sides.
  const isCulled = material === 'body' || material === 'arms' || material === 'head';
  const vector = new Vector3();
  for (let i = 0; i < positions.length; i += 3) {
    vector.fromArray(positions, i).applyMatrix4(camera.worldToScreen);
    vector.z += depthOffset;
    writeVector(vector, screenPositions, i);
    const isHidden =
      isCulled && vector.fromArray(normals, i).dot(viewDirection) < MIN_FACING_COSINE;
    visibility[i / 3] = isHidden ? 0 : 1;
  }
  return { screenPositions, visibility };
}

/** Draws every triangle ABC. Offsets index the array that holds x, y, z per vertex. */
function rasterizePart(
  buffer: GeometryBuffer,
  indices: Uint32Array,
  partIndex: number,
  projection: Projection,
): void {
  const { size, depths, partIndices, triangleOffsets, weights, rowStarts, rowEnds } = buffer;
  const { screenPositions, visibility } = projection;
  for (let i = 0; i < indices.length; i += 3) {
    const isVisible =
      visibility[indices[i]!] || visibility[indices[i + 1]!] || visibility[indices[i + 2]!];
    if (!isVisible) continue;
    const offsetA = indices[i]! * 3;
    const offsetB = indices[i + 1]! * 3;
    const offsetC = indices[i + 2]! * 3;
    const originX = screenPositions[offsetA]!;
    const originY = screenPositions[offsetA + 1]!;
    const edgeABX = screenPositions[offsetB]! - originX;
    const edgeABY = screenPositions[offsetB + 1]! - originY;
    const edgeACX = screenPositions[offsetC]! - originX;
    const edgeACY = screenPositions[offsetC + 1]! - originY;
    const inverseDeterminant = 1 / (edgeABX * edgeACY - edgeABY * edgeACX);
    if (!Number.isFinite(inverseDeterminant)) continue;

    const originDepth = screenPositions[offsetA + 2]!;
    const edgeABDepth = screenPositions[offsetB + 2]! - originDepth;
    const edgeACDepth = screenPositions[offsetC + 2]! - originDepth;
    const minX = Math.max(0, Math.ceil(originX + Math.min(0, edgeABX, edgeACX))) | 0;
    const minY = Math.max(0, Math.ceil(originY + Math.min(0, edgeABY, edgeACY))) | 0;
    const maxX = Math.min(size - 1, originX + Math.max(0, edgeABX, edgeACX)) | 0;
    const maxY = Math.min(size - 1, originY + Math.max(0, edgeABY, edgeACY)) | 0;
    for (let y = minY; y <= maxY; y++) {
      let hasEntered = false;
      for (let x = minX; x <= maxX; x++) {
        const weightB = ((x - originX) * edgeACY - (y - originY) * edgeACX) * inverseDeterminant;
        const weightC = ((y - originY) * edgeABX - (x - originX) * edgeABY) * inverseDeterminant;
        if (
          weightB < MIN_BARYCENTRIC_WEIGHT ||
          weightC < MIN_BARYCENTRIC_WEIGHT ||
          1 - weightB - weightC < MIN_BARYCENTRIC_WEIGHT
        ) {
          if (hasEntered) break;
          continue;
        }
        hasEntered = true;
        const depth = originDepth + weightB * edgeABDepth + weightC * edgeACDepth;
        const sampleIndex = y * size + x;
        if (depth <= depths[sampleIndex]!) continue;

        depths[sampleIndex] = depth;
        partIndices[sampleIndex] = partIndex;
        triangleOffsets[sampleIndex] = i;
        weights[sampleIndex * 2] = weightB;
        weights[sampleIndex * 2 + 1] = weightC;
        if (x < rowStarts[y]!) rowStarts[y] = x;
        if (x > rowEnds[y]!) rowEnds[y] = x;
      }
    }
  }
}

/** Replaces the contents of `buffer`. */
export function rasterizeScene(buffer: GeometryBuffer, parts: Part[], camera: Camera): void {
  buffer.depths.fill(-Infinity);
  buffer.rowStarts.fill(buffer.size);
  buffer.rowEnds.fill(-1);
  parts.forEach((part, i) => rasterizePart(buffer, part.indices, i, projectPart(part, camera)));
}
