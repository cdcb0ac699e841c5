import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { INTENTS, SAFETY_LABELS } from '../../src/features/coach/understanding/labels.ts';
import {
  MODEL_PATH,
  type ModelFile,
  type StoredClassifier,
} from '../../src/features/coach/understanding/modelFile.ts';
import type { QuantizedVector } from '../../src/features/coach/understanding/vectors.ts';
import { type Sample, trainClassifier } from './regression.ts';
import { buildTrainingSet } from './trainingSet.ts';

const MAX_BYTE_VALUE = 127;

function quantizeVector(vector: Float32Array): QuantizedVector {
  const scale = vector.reduce((max, value) => Math.max(max, Math.abs(value)), 0) / MAX_BYTE_VALUE;
  const values = new Int8Array(vector.map((value) => Math.round(value / scale)));
  return { scale, bytes: Buffer.from(values.buffer).toString('base64') };
}

const { lexicon, vocabulary, featureCount, entryEmbeddings, intentSamples, safetySamples } =
  await buildTrainingSet();

function trainStoredClassifier<Label extends string>(
  labels: readonly Label[],
  samples: Sample<Label>[],
): StoredClassifier<Label> {
  return {
    labels,
    weights: quantizeVector(trainClassifier(labels, samples, featureCount).weights),
  };
}

const model: ModelFile = {
  lexicon,
  vocabulary,
  safety: trainStoredClassifier(SAFETY_LABELS, safetySamples),
  intent: trainStoredClassifier(INTENTS, intentSamples),
  entryEmbeddings: entryEmbeddings.map(([entryId, embedding]) => [
    entryId,
    quantizeVector(embedding),
  ]),
};
writeFileSync(MODEL_PATH, gzipSync(JSON.stringify(model)));
console.log(
  `Wrote ${MODEL_PATH}: ${intentSamples.length} intent samples, ${safetySamples.length} safety samples, ${featureCount} features.`,
);
