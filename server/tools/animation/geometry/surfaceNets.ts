// Naive surface nets: one vertex per grid cell that the surface crosses, and one quad per
// grid edge whose endpoints differ in sign.
import { MathUtils, Vector3 } from 'three';

import { type DistanceField, estimateGradient } from './distanceFields.ts';
import { appendQuad, createMesh, type Mesh } from './mesh.ts';

/** Axis-aligned sampling volume in meters. It must enclose the surface. */
export interface SamplingGrid {
  min: Vector3;
  max: Vector3;
  cellSize: number;
}

const NO_VERTEX = -1;

/** Cells farther than this from the surface skip the edge tests. */
const NARROW_BAND_CELLS = 8;

/** The 12 edges of a unit cell. */
const CELL_EDGES = [0, 1].flatMap((i) =>
  [0, 1].flatMap((j) => [
    { start: new Vector3(0, i, j), end: new Vector3(1, i, j) },
    { start: new Vector3(i, 0, j), end: new Vector3(i, 1, j) },
    { start: new Vector3(i, j, 0), end: new Vector3(i, j, 1) },
  ]),
);

interface SampledField {
  distances: Float32Array;
  pointCounts: Vector3;
  /** Index increment in `distances` per grid step on each axis. */
  strides: Vector3;
}

function sampleGrid(field: DistanceField, { min, max, cellSize }: SamplingGrid): SampledField {
  const size = max.clone().sub(min);
  const { x: countX, y: countY, z: countZ } = size.divideScalar(cellSize).ceil().addScalar(1);
  const distances = new Float32Array(countX * countY * countZ);
  let index = 0;
  for (let z = 0; z < countZ; z++) {
    for (let y = 0; y < countY; y++) {
      for (let x = 0; x < countX; x++) {
        distances[index++] = field(
          min.x + x * cellSize,
          min.y + y * cellSize,
          min.z + z * cellSize,
        );
      }
    }
  }
  return {
    distances,
    pointCounts: new Vector3(countX, countY, countZ),
    strides: new Vector3(1, countX, countX * countY),
  };
}

function hasSignChange(first: number, second: number): boolean {
  return first < 0 ? second >= 0 : second < 0;
}

/** Returns the mean zero crossing in unit-cell coordinates, or undefined if there is none. */
function averageCrossings(
  { distances, strides }: SampledField,
  cellIndex: number,
): Vector3 | undefined {
  const sum = new Vector3();
  let crossingCount = 0;
  for (const { start, end } of CELL_EDGES) {
    const startDistance = distances[cellIndex + start.dot(strides)]!;
    const endDistance = distances[cellIndex + end.dot(strides)]!;
    if (!hasSignChange(startDistance, endDistance)) continue;
    sum.add(start.clone().lerp(end, startDistance / (startDistance - endDistance)));
    crossingCount++;
  }
  return crossingCount > 0 ? sum.divideScalar(crossingCount) : undefined;
}

/** One Newton step removes the grid aliasing; it is limited to half a cell for stability. */
function projectOntoSurface(
  field: DistanceField,
  point: Vector3,
  cellSize: number,
): { position: Vector3; normal: Vector3 } {
  const gradient = estimateGradient(field, point, cellSize);
  const distance = field(point.x, point.y, point.z) / (gradient.length() || 1);
  const correction = MathUtils.clamp(distance, -cellSize / 2, cellSize / 2);
  const normal = gradient.normalize();
  return { position: point.clone().addScaledVector(normal, -correction), normal };
}

/** Emits a quad for each crossed edge at the cell's minimum corner, joining its four cells. */
function appendCellQuads(
  indices: number[],
  { distances, strides }: SampledField,
  vertexByCell: Int32Array,
  cellIndex: number,
): void {
  for (let axis = 0; axis < 3; axis++) {
    const edgeEndIndex = cellIndex + strides.getComponent(axis);
    if (!hasSignChange(distances[cellIndex]!, distances[edgeEndIndex]!)) continue;
    const firstStride = strides.getComponent((axis + 1) % 3);
    const secondStride = strides.getComponent((axis + 2) % 3);
    const cellOffsets = [0, firstStride, firstStride + secondStride, secondStride];
    const corners = cellOffsets.map((offset) => vertexByCell[cellIndex - offset] ?? NO_VERTEX);
    if (!corners.includes(NO_VERTEX)) appendQuad(indices, corners);
  }
}

export function extractMesh(field: DistanceField, grid: SamplingGrid): Mesh {
  const samples = sampleGrid(field, grid);
  const { distances, pointCounts, strides } = samples;
  const vertexByCell = new Int32Array(distances.length).fill(NO_VERTEX);
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];

  for (let z = 0; z < pointCounts.z - 1; z++) {
    for (let y = 0; y < pointCounts.y - 1; y++) {
      for (let x = 0; x < pointCounts.x - 1; x++) {
        const cellIndex = x + y * strides.y + z * strides.z;
        if (Math.abs(distances[cellIndex]!) > NARROW_BAND_CELLS * grid.cellSize) continue;
        const crossing = averageCrossings(samples, cellIndex);
        if (!crossing) continue;

        const point = new Vector3(x, y, z)
          .add(crossing)
          .multiplyScalar(grid.cellSize)
          .add(grid.min);
        const { position, normal } = projectOntoSurface(field, point, grid.cellSize);
        vertexByCell[cellIndex] = positions.length / 3;
        positions.push(position.x, position.y, position.z);
        normals.push(normal.x, normal.y, normal.z);
        appendCellQuads(indices, samples, vertexByCell, cellIndex);
      }
    }
  }
  return createMesh(positions, normals, indices);
}
