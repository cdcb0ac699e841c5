import { createMatrix, mapMatrix, type Matrix, multiplyMatrices } from './matrix.ts';

const MAX_ITERATION_COUNT = 200;
const RELATIVE_TOLERANCE = 1e-3;

/**
 * Solves weighted ridge regression in its dual form, (gram + penalty / rowWeights) x = targets, by
 * conjugate gradients on every column at once. A row of weight 0 is held out: its x is 0.
 */
export async function solveDualRidge(
  gram: Matrix,
  targets: Matrix,
  rowWeights: number[],
  penalty: number,
): Promise<Matrix> {
  let solution = createMatrix(targets.rowCount, targets.columnCount);
  let residual = mapMatrix(targets, (value, row) => (rowWeights[row] ? value : 0));
  let direction = residual;
  let squaredNorms = computeColumnDotProducts(residual, residual);
  const tolerances = squaredNorms.map((squaredNorm) => squaredNorm * RELATIVE_TOLERANCE ** 2);

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const isConverged = squaredNorms.map((value, column) => value <= tolerances[column]!);
    if (isConverged.every(Boolean)) return solution;

    const product = mapMatrix(await multiplyMatrices(gram, direction), (value, row, column) => {
      const weight = rowWeights[row];
      return weight ? value + (penalty / weight) * getElement(direction, row, column) : 0;
    });
    const steps = computeColumnDotProducts(direction, product).map((curvature, column) =>
      isConverged[column] ? 0 : squaredNorms[column]! / curvature,
    );
    solution = addScaledColumns(solution, direction, steps);
    residual = addScaledColumns(
      residual,
      product,
      steps.map((step) => -step),
    );

    const nextSquaredNorms = computeColumnDotProducts(residual, residual);
    const ratios = nextSquaredNorms.map((value, column) =>
      isConverged[column] ? 0 : value / squaredNorms[column]!,
    );
    direction = addScaledColumns(residual, direction, ratios);
    squaredNorms = nextSquaredNorms;
  }
  throw new Error(`Ridge regression did not converge in ${MAX_ITERATION_COUNT} iterations`);
}

function getElement({ columnCount, data }: Matrix, row: number, column: number): number {
  return data[row * columnCount + column]!;
}

function addScaledColumns(base: Matrix, addend: Matrix, scales: number[]): Matrix {
  return mapMatrix(
    base,
    (value, row, column) => value + scales[column]! * getElement(addend, row, column),
  );
}

function computeColumnDotProducts(left: Matrix, right: Matrix): number[] {
  const sums = new Array<number>(left.columnCount).fill(0);
  left.data.forEach((value, index) => {
    sums[index % left.columnCount]! += value * right.data[index]!;
  });
  return sums;
}
