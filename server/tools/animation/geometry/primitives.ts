import { memoize } from 'es-toolkit';
import {
  type BufferGeometry,
  CylinderGeometry,
  SphereGeometry,
  type Vector3,
  type Vector3Tuple,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import { X_AXIS, Y_AXIS } from '../math/transform.ts';
import { appendQuad, createMesh, type Mesh } from './mesh.ts';

const RING_SEGMENT_COUNT = 12;
/** The first vertex is repeated, because the texture coordinate does not wrap. */
const RING_VERTEX_COUNT = RING_SEGMENT_COUNT + 1;
const MAX_CORNER_RADIUS_M = 0.02;

function convertGeometry(geometry: BufferGeometry): Mesh {
  const positions = [...geometry.getAttribute('position').array];
  const indices = geometry.index?.array ?? Array(positions.length / 3).keys();
  return createMesh(positions, [...geometry.getAttribute('normal').array], [...indices]);
}

function createHexagonalPrism(): Mesh {
  const geometry = new CylinderGeometry(1, 1, 1, 6).toNonIndexed();
  geometry.computeVertexNormals();
  return convertGeometry(geometry);
}

// Radius 1 and, along y, length 1.
export const UNIT_CYLINDER = convertGeometry(new CylinderGeometry(1, 1, 1, 28));
export const UNIT_HEXAGONAL_PRISM = createHexagonalPrism();
export const UNIT_SPHERE = convertGeometry(new SphereGeometry(1, 36, 20));

function createRoundedBox(size: Vector3Tuple): Mesh {
  const cornerRadius = Math.min(MAX_CORNER_RADIUS_M, Math.min(...size) / 3);
  return convertGeometry(new RoundedBoxGeometry(...size, 1, cornerRadius));
}

export const getRoundedBox = memoize(createRoundedBox, { getCacheKey: String });

/** Sweeps a circle along `points`. Texture coordinates are the fractions around and along it. */
export function sweepTube(
  points: Vector3[],
  getRadius: (lengthFraction: number) => number,
): Mesh & { textureCoordinates: Float32Array } {
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];
  const textureCoordinates: number[] = [];
  // The slight skew keeps the first normal from being parallel to an axis-aligned tangent.
  const firstNormal = X_AXIS.clone().addScaledVector(Y_AXIS, 0.01);

  for (const [i, point] of points.entries()) {
    const lengthFraction = i / (points.length - 1);
    const radius = getRadius(lengthFraction);
    const tangent = (points[i + 1] ?? point)
      .clone()
      .sub(points[i - 1] ?? point)
      .normalize();
    firstNormal.projectOnPlane(tangent).normalize();

    for (let j = 0; j < RING_VERTEX_COUNT; j++) {
      const ringFraction = j / RING_SEGMENT_COUNT;
      const { x, y, z } = firstNormal.clone().applyAxisAngle(tangent, ringFraction * 2 * Math.PI);
      positions.push(point.x + x * radius, point.y + y * radius, point.z + z * radius);
      normals.push(x, y, z);
      textureCoordinates.push(ringFraction, lengthFraction, 0);
      if (i === 0 || j === 0) continue;
      const vertex = i * RING_VERTEX_COUNT + j;
      const previousRingVertex = vertex - RING_VERTEX_COUNT;
      appendQuad(indices, [vertex, vertex - 1, previousRingVertex - 1, previousRingVertex]);
    }
  }
  return {
    ...createMesh(positions, normals, indices),
    textureCoordinates: new Float32Array(textureCoordinates),
  };
}
