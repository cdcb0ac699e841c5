import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sortBy, sumBy } from 'es-toolkit';

import {
  computeFoodScore,
  MANIFEST_FILE_NAME,
  MODEL_FILE_NAME,
  type ModelManifest,
} from '../../src/features/photos/recognition/photoModel.ts';
import { readBackboneWeights } from './backboneWeights.ts';
import { serializeClassifier } from './classifierGraph.ts';
import { extractFeatures } from './extractFeatures.ts';
import { createFeatureGraph } from './featureGraph.ts';
import { computeBalancedWeights, fitHead } from './fitHead.ts';
import { listLabelledPhotos, NON_FOOD_LABEL } from './labelledPhotos.ts';
import { getRows } from './matrix.ts';
import { createDesignMatrix, fitStandardization } from './standardization.ts';

/** The fraction of held-out food photos that the food threshold may reject. */
const FOOD_REJECTION_RATE = 0.015;
const VERSION_LENGTH = 12;

interface TrainingOptions {
  photoDirectory: string;
  weightsPath: string;
  cacheDirectory: string;
  outputDirectory: string;
}

interface HeldOutPhoto {
  weight: number;
  /** 0 if the true label has the highest logit. */
  rank: number;
  foodScore: number;
}

/** Writes the model and its manifest, and returns the class-balanced cross-validation figures. */
export async function trainModel(options: TrainingOptions): Promise<Record<string, number>> {
  const allPhotos = await listLabelledPhotos(options.photoDirectory);
  const photos = allPhotos.filter(({ label }) => label !== NON_FOOD_LABEL);
  const labels = [...new Set(photos.map(({ label }) => label))];
  const labelIndices = photos.map(({ label }) => labels.indexOf(label));

  const backboneWeights = await readBackboneWeights(options.weightsPath);
  const featureGraph = createFeatureGraph(backboneWeights);
  const extracted = await extractFeatures(photos, backboneWeights, options.cacheDirectory);
  const viewsByPhoto = extracted.map((views) => views.map(({ features }) => features));
  const standardization = fitStandardization(viewsByPhoto.flat(), featureGraph.groups);
  const design = createDesignMatrix(viewsByPhoto, standardization);
  const head = await fitHead(design, labelIndices, labels.length);

  const weights = computeBalancedWeights(labelIndices, labels.length);
  const heldOut = getRows(head.heldOutLogits).map((logits, index) => ({
    weight: weights[index]! / photos.length,
    rank: logits.filter((logit) => logit > logits[labelIndices[index]!]!).length,
    foodScore: computeFoodScore(extracted[index]![0]!.sceneLogits, logits),
  }));
  const minFoodScore = findFoodThreshold(heldOut);

  const model = serializeClassifier(featureGraph, standardization, head.weights);
  const version = createHash('sha256').update(model).digest('hex').slice(0, VERSION_LENGTH);
  await writeModel(options.outputDirectory, model, { version, minFoodScore, labels });

  const accepted = heldOut.filter(({ foodScore }) => foodScore >= minFoodScore);
  return {
    photoCount: photos.length,
    labelCount: labels.length,
    top1: sumWeights(accepted.filter(({ rank }) => rank < 1)),
    top5: sumWeights(accepted.filter(({ rank }) => rank < 5)),
    foodAccepted: sumWeights(accepted),
    modelBytes: model.length,
  };
}

function findFoodThreshold(photos: HeldOutPhoto[]): number {
  let rejectedWeight = 0;
  for (const { weight, foodScore } of sortBy(photos, ['foodScore'])) {
    rejectedWeight += weight;
    if (rejectedWeight > FOOD_REJECTION_RATE) return foodScore;
  }
  throw new Error('The weights of photos must sum to 1');
}

function sumWeights(photos: HeldOutPhoto[]): number {
  return sumBy(photos, ({ weight }) => weight);
}

async function writeModel(
  directory: string,
  model: Uint8Array,
  manifest: ModelManifest,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, MODEL_FILE_NAME), model);
  await writeFile(
    path.join(directory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}
