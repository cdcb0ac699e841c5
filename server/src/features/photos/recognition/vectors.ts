export function computeDotProduct(left: ArrayLike<number>, right: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) sum += left[index]! * right[index]!;
  return sum;
}

export function computeCosineSimilarity(left: ArrayLike<number>, right: ArrayLike<number>): number {
  const normProduct = Math.sqrt(computeDotProduct(left, left) * computeDotProduct(right, right));
  return computeDotProduct(left, right) / normProduct;
}

/** The element-wise mean of one or more vectors of equal length. */
export function averageVectors(vectors: Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]!.length);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index++) {
      mean[index]! += vector[index]! / vectors.length;
    }
  }
  return mean;
}

export function computeSoftmax(logits: Float32Array): Float32Array {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/** Scales `vector` to the int8 range, which preserves its direction. */
export function quantizeVector(vector: Float32Array): Int8Array {
  const maxMagnitude = Math.max(...vector.map(Math.abs));
  return Int8Array.from(vector, (value) => Math.round((127 * value) / maxMagnitude));
}
