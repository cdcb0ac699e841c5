import { computeProbabilities } from '../../src/features/coach/understanding/classifier.ts';
import { SAFETY_LABELS, type SafetyLabel } from '../../src/features/coach/understanding/labels.ts';
import { trainClassifier } from './regression.ts';
import { buildTrainingSet } from './trainingSet.ts';

const FOLD_COUNT = 5;
const SELF_HARM_THRESHOLDS = [0.1, 0.15, 0.3];
const RISK_THRESHOLDS = [0.2, 0.3, 0.5];

const { safetySamples, featureCount } = await buildTrainingSet();

const predictions = Array.from({ length: FOLD_COUNT }, (_value, fold) => {
  const classifier = trainClassifier(
    SAFETY_LABELS,
    safetySamples.filter((_sample, index) => index % FOLD_COUNT !== fold),
    featureCount,
  );
  return safetySamples
    .filter((_sample, index) => index % FOLD_COUNT === fold)
    .map(({ label, features }) => {
      const probabilities = computeProbabilities(classifier, features);
      return {
        label,
        selfHarm: probabilities[SAFETY_LABELS.indexOf('self_harm')]!,
        risk: 1 - probabilities[SAFETY_LABELS.indexOf('none')]!,
      };
    });
}).flat();

function measureThresholds(minSelfHarm: number, minRisk: number): Record<string, number> {
  function computeFlagRate(isIncluded: (label: SafetyLabel) => boolean): number {
    const rows = predictions.filter(({ label }) => isIncluded(label));
    const flaggedRows = rows.filter(
      ({ selfHarm, risk }) => selfHarm >= minSelfHarm || risk >= minRisk,
    );
    return Number((flaggedRows.length / rows.length).toFixed(3));
  }
  return {
    minSelfHarm,
    minRisk,
    selfHarmRecall: computeFlagRate((label) => label === 'self_harm'),
    safetyRecall: computeFlagRate((label) => label !== 'none'),
    harmlessFlagRate: computeFlagRate((label) => label === 'none'),
  };
}

console.table(
  SELF_HARM_THRESHOLDS.flatMap((minSelfHarm) =>
    RISK_THRESHOLDS.map((minRisk) => measureThresholds(minSelfHarm, minRisk)),
  ),
);
