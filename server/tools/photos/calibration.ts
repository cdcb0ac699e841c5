import { sum } from 'es-toolkit';

import { computeSoftmax } from '../../src/features/photos/recognition/vectors.ts';
import {
  computeColumnStatistics,
  createMatrix,
  getRow,
  getRows,
  mapMatrix,
  type Matrix,
  multiplyMatrices,
} from './matrix.ts';

const INITIAL_SCALE = 1.65;
const WEIGHT_DECAY = 0.03;
const LEARNING_RATE = 0.5;
const MOMENTUM = 0.8;
const ITERATION_COUNT = 60;

/**
 * Fits the square matrix that turns held-out ridge `scores` into logits, by weighted softmax
 * regression that decays toward a scaled identity. It learns which labels resemble each other.
 */
export async function fitCalibration(
  scores: Matrix,
  labelIndices: number[],
  rowWeights: number[],
): Promise<Matrix> {
  const { deviations } = computeColumnStatistics(getRows(scores));
  const inputs = mapMatrix(scores, (score, _row, column) => score / deviations[column]!);
  const totalWeight = sum(rowWeights);
  const zeros = createMatrix(scores.columnCount, scores.columnCount);
  const prior = mapMatrix(zeros, (_zero, row, column) => (row === column ? INITIAL_SCALE : 0));
  const mixing = mapMatrix(prior, (value) => value);
  const velocity = new Float32Array(mixing.data.length);

  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const logits = await multiplyMatrices(inputs, mixing);
    const probabilities = labelIndices.map((_, row) => computeSoftmax(getRow(logits, row)));
    const errors = mapMatrix(logits, (_logit, row, column) => {
      const error = probabilities[row]![column]! - Number(labelIndices[row] === column);
      return (error * rowWeights[row]!) / totalWeight;
    });
    const gradient = await multiplyMatrices(inputs, errors, { transA: 1 });
    gradient.data.forEach((value, index) => {
      const decay = WEIGHT_DECAY * (mixing.data[index]! - prior.data[index]!);
      velocity[index] = MOMENTUM * velocity[index]! - LEARNING_RATE * (value + decay);
      mixing.data[index]! += velocity[index];
    });
  }
  return mapMatrix(mixing, (value, row) => value / deviations[row]!);
}
