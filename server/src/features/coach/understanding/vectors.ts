/** Maps a dimension's index to its non-zero value. */
export type SparseVector = Map<number, number>;

/** Values as base64 signed bytes, each to be multiplied by `scale`. */
export interface QuantizedVector {
  scale: number;
  bytes: string;
}

export function computeDotProduct(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!;
  return sum;
}

export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return vector.map((value) => value / length);
}

export function computeMeanVector(vectors: Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index++)
      mean[index]! += vector[index]! / vectors.length;
  }
  return mean;
}

export function dequantizeVector({ scale, bytes }: QuantizedVector): Float32Array {
  return new Float32Array(new Int8Array(Buffer.from(bytes, 'base64'))).map(
    (value) => value * scale,
  );
}
