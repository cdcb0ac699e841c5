import { readFile } from 'node:fs/promises';

import { percentile } from 'es-toolkit';

import { createPhotoRecognizer } from '../../src/features/photos/recognition/recognizer.ts';
import { createLogger } from '../../src/logger.ts';
import { resolveArgumentPath } from '../../src/paths.ts';
import { listLabelledPhotos, NON_FOOD_LABEL } from './labelledPhotos.ts';

interface Outcome {
  label: string;
  isFood: boolean;
  /** The five best labels. */
  predictedLabels: string[];
  durationMs: number;
}

const directory = process.argv[2];
if (!directory) {
  console.error(`Usage: eval:photos -- DIRECTORY (with <label>/ and ${NON_FOOD_LABEL}/ inside)`);
  process.exit(2);
}

const photos = await listLabelledPhotos(resolveArgumentPath(directory));
const recognizePhoto = createPhotoRecognizer(createLogger('error'));

// The first photo loads the model, which is not part of a photo's time.
await recognizePhoto(await readFile(photos[0]!.filePath));

const outcomes: Outcome[] = [];
const startCpuUsage = process.cpuUsage();
for (const { label, filePath } of photos) {
  const file = await readFile(filePath);
  const startTime = performance.now();
  const { isFood, predictions } = await recognizePhoto(file);
  const predictedLabels = predictions.slice(0, 5).map((prediction) => prediction.label);
  outcomes.push({ label, isFood, predictedLabels, durationMs: performance.now() - startTime });
}
const cpuUsage = process.cpuUsage(startCpuUsage);

/** Null if `group` is empty. */
function getShare(group: Outcome[], isSuccess: (outcome: Outcome) => boolean): number | null {
  return group.length > 0
    ? Number((group.filter(isSuccess).length / group.length).toFixed(4))
    : null;
}

const foodOutcomes = outcomes.filter(({ label }) => label !== NON_FOOD_LABEL);
const nonFoodOutcomes = outcomes.filter(({ label }) => label === NON_FOOD_LABEL);
const durations = outcomes.map(({ durationMs }) => durationMs);

// A food photo that is rejected as non-food counts as a miss.
const summary = {
  foodPhotoCount: foodOutcomes.length,
  nonFoodPhotoCount: nonFoodOutcomes.length,
  top1Accuracy: getShare(
    foodOutcomes,
    ({ isFood, label, predictedLabels }) => isFood && predictedLabels[0] === label,
  ),
  top5Accuracy: getShare(
    foodOutcomes,
    ({ isFood, label, predictedLabels }) => isFood && predictedLabels.includes(label),
  ),
  foodAccepted: getShare(foodOutcomes, ({ isFood }) => isFood),
  nonFoodRejected: getShare(nonFoodOutcomes, ({ isFood }) => !isFood),
  medianMs: Math.round(percentile(durations, 50)),
  p95Ms: Math.round(percentile(durations, 95)),
  meanCpuMs: Math.round((cpuUsage.user + cpuUsage.system) / 1000 / outcomes.length),
};
console.table(summary);
console.log(JSON.stringify(summary));
