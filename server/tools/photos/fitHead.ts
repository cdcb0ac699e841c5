import { fitCalibration } from './calibration.ts';
import { assignFolds, FOLD_COUNT } from './folds.ts';
import { createMatrix, getRow, mapMatrix, type Matrix, multiplyMatrices } from './matrix.ts';
import { solveDualRidge } from './ridge.ts';

const RIDGE_PENALTY = 0.5;

interface Head {
  /** Shape [featureCount, labelCount]. */
  weights: Matrix;
  /** Each photo's logits from a head that was fitted without the photo's fold. */
  heldOutLogits: Matrix;
}

/** Weights with a mean of 1 that give every label the same total. */
export function computeBalancedWeights(labelIndices: number[], labelCount: number): number[] {
  const photoCounts = new Array<number>(labelCount).fill(0);
  for (const labelIndex of labelIndices) photoCounts[labelIndex]!++;
  return labelIndices.map(
    (labelIndex) => labelIndices.length / (labelCount * photoCounts[labelIndex]!),
  );
}

/** Fits a class-balanced ridge classifier on the rows of `design`, and calibrates it. */
export async function fitHead(
  design: Matrix,
  labelIndices: number[],
  labelCount: number,
): Promise<Head> {
  const gram = await multiplyMatrices(design, design, { transB: 1 });
  const folds = assignFolds(gram);
  const rowWeights = computeBalancedWeights(labelIndices, labelCount);
  const targets = mapMatrix(
    createMatrix(design.rowCount, labelCount),
    (_zero, row, column) => Number(labelIndices[row] === column) - 1 / labelCount,
  );

  /** Takes each row from the `predict` call whose weights excluded that row's fold. */
  async function predictHeldOut(predict: (weights: number[]) => Promise<Matrix>): Promise<Matrix> {
    const heldOut = createMatrix(design.rowCount, labelCount);
    for (let fold = 0; fold < FOLD_COUNT; fold++) {
      const predictions = await predict(
        rowWeights.map((weight, row) => (folds[row] === fold ? 0 : weight)),
      );
      folds.forEach((rowFold, row) => {
        if (rowFold === fold) getRow(heldOut, row).set(getRow(predictions, row));
      });
    }
    return heldOut;
  }

  const scores = await predictHeldOut(async (weights) =>
    multiplyMatrices(gram, await solveDualRidge(gram, targets, weights, RIDGE_PENALTY)),
  );
  const heldOutLogits = await predictHeldOut(async (weights) =>
    multiplyMatrices(scores, await fitCalibration(scores, labelIndices, weights)),
  );

  const coefficients = await multiplyMatrices(
    await solveDualRidge(gram, targets, rowWeights, RIDGE_PENALTY),
    await fitCalibration(scores, labelIndices, rowWeights),
  );
  return { weights: await multiplyMatrices(design, coefficients, { transA: 1 }), heldOutLogits };
}
