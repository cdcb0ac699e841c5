import {
  averageVectors,
  computeDotProduct,
} from '../../src/features/photos/recognition/vectors.ts';
import type { FeatureGroup } from './featureGraph.ts';
import { computeColumnStatistics, createMatrix, getRow, type Matrix } from './matrix.ts';

const DEVIATION_EPSILON = 1e-6;

export interface Standardization {
  means: Float32Array;
  scales: Float32Array;
}

export function fitStandardization(views: Float32Array[], groups: FeatureGroup[]): Standardization {
  const { means, deviations } = computeColumnStatistics(views);
  const targetDeviations = groups.flatMap(({ length, weight }) =>
    new Array<number>(length).fill(Math.sqrt(weight / length)),
  );
  return {
    means: Float32Array.from(means),
    scales: Float32Array.from(
      deviations,
      (deviation, index) => targetDeviations[index]! / (deviation + DEVIATION_EPSILON),
    ),
  };
}

/**
 * One row for each photo: the mean of its standardized unit-length views. The head is linear, so
 * its output for this row equals the mean of its outputs for the views.
 */
export function createDesignMatrix(
  viewsByPhoto: Float32Array[][],
  { means, scales }: Standardization,
): Matrix {
  function normalizeView(view: Float32Array): Float32Array {
    const standardized = view.map((value, index) => (value - means[index]!) * scales[index]!);
    const norm = Math.sqrt(computeDotProduct(standardized, standardized));
    return standardized.map((value) => value / norm);
  }

  const matrix = createMatrix(viewsByPhoto.length, means.length);
  viewsByPhoto.forEach((views, rowIndex) => {
    getRow(matrix, rowIndex).set(averageVectors(views.map(normalizeView)));
  });
  return matrix;
}
