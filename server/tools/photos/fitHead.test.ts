import { expect, test } from 'vitest';

import { computeBalancedWeights, fitHead } from './fitHead.ts';
import { assignFolds } from './folds.ts';
import { getRows, multiplyMatrices } from './matrix.ts';
import { solveDualRidge } from './ridge.ts';

function createMatrixFromRows(rows: number[][]) {
  return {
    rowCount: rows.length,
    columnCount: rows[0].length,
    data: Float32Array.from(rows.flat()),
  };
}

function getBestIndex(logits: Float32Array) {
  return logits.indexOf(Math.max(...logits));
}

const GRAM = createMatrixFromRows([
  [2, 1],
  [1, 2],
]);
const TARGETS = createMatrixFromRows([[5], [7]]);

test('ridge regression solves the penalized system', async () => {
  const { data } = await solveDualRidge(GRAM, TARGETS, [1, 1], 1);
  expect([...data]).toEqual([expect.closeTo(1), expect.closeTo(2)]);
});

test('a row of weight 0 does not affect the ridge solution', async () => {
  const { data } = await solveDualRidge(GRAM, TARGETS, [1, 0], 1);
  expect([...data]).toEqual([expect.closeTo(5 / 3), 0]);
});

test('near-duplicates share a fold', () => {
  const gram = createMatrixFromRows([
    [1, 0.1, 0.95],
    [0.1, 1, 0.1],
    [0.95, 0.1, 1],
  ]);
  expect(assignFolds(gram)).toEqual([0, 1, 0]);
});

test('balanced weights give each label the same total', () => {
  expect(computeBalancedWeights([0, 0, 0, 1], 2)).toEqual([2 / 3, 2 / 3, 2 / 3, 2]);
});

test('the fitted head separates labels that differ in one feature', async () => {
  const labelIndices = Array.from({ length: 15 }, (_, index) => index % 3);
  const design = createMatrixFromRows(
    labelIndices.map((labelIndex, row) =>
      Array.from({ length: 18 }, (_, column) =>
        Number(column === labelIndex || column === row + 3),
      ),
    ),
  );

  const { weights } = await fitHead(design, labelIndices, 3);

  expect(getRows(await multiplyMatrices(design, weights)).map(getBestIndex)).toEqual(labelIndices);
});
