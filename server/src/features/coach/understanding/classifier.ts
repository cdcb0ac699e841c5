import { EMBEDDING_SIZE } from './encoder.ts';
import type { SparseVector } from './vectors.ts';

/** The non-zero inputs of a classifier, as parallel arrays. */
export interface Features {
  indices: Int32Array;
  values: Float32Array;
}

/** Multinomial logistic regression. `weights` has one row of `labels.length` values per feature. */
export interface Classifier<Label extends string> {
  labels: readonly Label[];
  weights: Float32Array;
}

export interface Prediction<Label extends string> {
  label: Label;
  probability: number;
}

/** The bias, then the embedding, precede the TF-IDF terms. */
export const TERM_OFFSET = 1 + EMBEDDING_SIZE;

export function combineFeatures(embedding: Float32Array, terms: SparseVector): Features {
  const indices = new Int32Array(TERM_OFFSET + terms.size).map((_value, index) => index);
  indices.set(
    [...terms.keys()].map((index) => TERM_OFFSET + index),
    TERM_OFFSET,
  );
  return { indices, values: Float32Array.from([1, ...embedding, ...terms.values()]) };
}

/** Returns the probability of each label, in the order of `labels`. */
export function computeProbabilities(
  { labels, weights }: Classifier<string>,
  { indices, values }: Features,
): Float64Array {
  const labelCount = labels.length;
  const logits = new Float64Array(labelCount);
  for (let position = 0; position < indices.length; position++) {
    const rowStart = indices[position]! * labelCount;
    const value = values[position]!;
    for (let label = 0; label < labelCount; label++)
      logits[label]! += value * weights[rowStart + label]!;
  }
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

/** Returns every label with its probability, most probable first. */
export function predictLabels<Label extends string>(
  classifier: Classifier<Label>,
  features: Features,
): Prediction<Label>[] {
  const probabilities = computeProbabilities(classifier, features);
  return classifier.labels
    .map((label, index) => ({ label, probability: probabilities[index]! }))
    .sort((a, b) => b.probability - a.probability);
}
