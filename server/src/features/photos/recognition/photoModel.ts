import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { resolveServerPath } from '../../../paths.ts';
import { createSession, runSession } from './session.ts';
import { averageVectors, computeSoftmax, quantizeVector } from './vectors.ts';
import { createRegionViews, createWholeViews, type RgbImage } from './views.ts';

export const MODEL_DIRECTORY = resolveServerPath('models');
export const MODEL_FILE_NAME = 'photo.onnx';
export const MANIFEST_FILE_NAME = 'photo.json';

const PREDICTION_COUNT = 10;
const LABEL_LOGIT_WEIGHT = 0.75;

/** Above this probability the photo is taken as one dish, and its regions are not classified. */
const SINGLE_DISH_PROBABILITY = 0.8;
const MIN_REGION_PROBABILITY = 0.5;

export interface ModelManifest {
  /** Embeddings are comparable only within one version. */
  version: string;
  /** In the order of the `logits` output. */
  labels: string[];
  minFoodScore: number;
}

export interface Prediction {
  label: string;
  probability: number;
}

export interface PhotoAnalysis {
  isFood: boolean;
  /** The most probable labels of the whole photo, then any other label of `regionLabels`. */
  predictions: Prediction[];
  /** The distinct labels that were recognized in a region. */
  regionLabels: string[];
  embedding: Int8Array;
  modelVersion: string;
}

export type AnalyzeImage = (image: RgbImage) => Promise<PhotoAnalysis>;

type Outputs = Record<'logits' | 'sceneLogits' | 'embedding', Float32Array>;

/**
 * The backbone's log-odds of food plus the evidence for the best label. The backbone alone rejects
 * many photos of drinks and raw produce.
 */
export function computeFoodScore(sceneLogits: Float32Array, logits: Float32Array): number {
  const [food = 0, report = 0, other = 0] = sceneLogits;
  const foodLogOdds = food - Math.log(Math.exp(report) + Math.exp(other));
  return foodLogOdds + LABEL_LOGIT_WEIGHT * Math.max(...logits);
}

export async function readModelManifest(directory = MODEL_DIRECTORY): Promise<ModelManifest> {
  return JSON.parse(
    await readFile(path.join(directory, MANIFEST_FILE_NAME), 'utf8'),
  ) as ModelManifest;
}

/** The returned function blocks its thread while it runs. */
export async function loadPhotoModel(directory = MODEL_DIRECTORY): Promise<AnalyzeImage> {
  const { version, labels, minFoodScore } = await readModelManifest(directory);
  const session = await createSession(await readFile(path.join(directory, MODEL_FILE_NAME)));

  async function runViews(views: RgbImage[]): Promise<Outputs[]> {
    const outputs: Outputs[] = [];
    for (const view of views) outputs.push(await runSession(session, view));
    return outputs;
  }

  function rankLabels(logits: Float32Array): Prediction[] {
    const probabilities = computeSoftmax(logits);
    return labels
      .map((label, index) => ({ label, probability: probabilities[index]! }))
      .sort((left, right) => right.probability - left.probability);
  }

  async function findRegionLabels(image: RgbImage): Promise<string[]> {
    const regionLabels = (await runViews(await createRegionViews(image)))
      .map(({ logits }) => rankLabels(logits)[0]!)
      .filter(({ probability }) => probability >= MIN_REGION_PROBABILITY)
      .map(({ label }) => label);
    return [...new Set(regionLabels)];
  }

  return async (image) => {
    const outputs = await runViews(await createWholeViews(image));
    const logits = averageVectors(outputs.map((output) => output.logits));
    const predictions = rankLabels(logits);
    const isFood = computeFoodScore(outputs[0]!.sceneLogits, logits) >= minFoodScore;
    const mayHaveSeveralDishes = isFood && predictions[0]!.probability < SINGLE_DISH_PROBABILITY;
    const regionLabels = mayHaveSeveralDishes ? await findRegionLabels(image) : [];
    return {
      isFood,
      predictions: predictions.filter(
        ({ label }, rank) => rank < PREDICTION_COUNT || regionLabels.includes(label),
      ),
      regionLabels,
      embedding: quantizeVector(averageVectors(outputs.map((output) => output.embedding))),
      modelVersion: version,
    };
  };
}
