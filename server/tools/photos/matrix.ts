import { Tensor } from 'onnxruntime-web';

import { createSession } from '../../src/features/photos/recognition/session.ts';
import { DataType, GraphBuilder } from './graphBuilder.ts';

/** Row-major. */
export interface Matrix {
  rowCount: number;
  columnCount: number;
  data: Float32Array;
}

export function createMatrix(rowCount: number, columnCount: number): Matrix {
  return { rowCount, columnCount, data: new Float32Array(rowCount * columnCount) };
}

/** Returns a view that shares memory with `matrix`. */
export function getRow({ columnCount, data }: Matrix, rowIndex: number): Float32Array {
  return data.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount);
}

export function getRows(matrix: Matrix): Float32Array[] {
  return Array.from({ length: matrix.rowCount }, (_, rowIndex) => getRow(matrix, rowIndex));
}

export function mapMatrix(
  matrix: Matrix,
  transform: (value: number, rowIndex: number, columnIndex: number) => number,
): Matrix {
  const { columnCount } = matrix;
  const data = matrix.data.map((value, index) =>
    transform(value, Math.floor(index / columnCount), index % columnCount),
  );
  return { ...matrix, data };
}

/** The mean and standard deviation of each column of `rows`. */
export function computeColumnStatistics(rows: Float32Array[]): {
  means: Float64Array;
  deviations: Float64Array;
} {
  const means = new Float64Array(rows[0]!.length);
  const meanSquares = new Float64Array(means.length);
  for (const row of rows) {
    for (let index = 0; index < row.length; index++) {
      means[index]! += row[index]! / rows.length;
      meanSquares[index]! += row[index]! ** 2 / rows.length;
    }
  }
  const deviations = means.map((mean, index) =>
    Math.sqrt(Math.max(meanSquares[index]! - mean ** 2, 0)),
  );
  return { means, deviations };
}

/** Multiplies in the ONNX runtime, whose SIMD kernel is many times faster than JavaScript. */
export async function multiplyMatrices(
  left: Matrix,
  right: Matrix,
  transposition: { transA?: 1; transB?: 1 } = {},
): Promise<Matrix> {
  const graph = new GraphBuilder();
  const inputs = ['left', 'right'].map((name) =>
    graph.addInput(name, DataType.FLOAT, [`${name}Rows`, `${name}Columns`]),
  );
  graph.addOutput('product', graph.addNode('Gemm', inputs, transposition));
  const session = await createSession(graph.serialize());
  const { product } = await session.run({ left: createTensor(left), right: createTensor(right) });
  await session.release();
  const [rowCount = 0, columnCount = 0] = product!.dims;
  return { rowCount, columnCount, data: product!.data as Float32Array };
}

function createTensor({ rowCount, columnCount, data }: Matrix): Tensor {
  return new Tensor('float32', data, [rowCount, columnCount]);
}
