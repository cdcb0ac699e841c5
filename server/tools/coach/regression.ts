import {
  type Classifier,
  computeProbabilities,
  type Features,
} from '../../src/features/coach/understanding/classifier.ts';

const EPOCH_COUNT = 30;
const INITIAL_LEARNING_RATE = 1.2;
const WEIGHT_DECAY_PER_EPOCH = 0.97;

/** The share of inputs hidden at each step, so that no single word decides a label. */
const DROPOUT_RATE = 0.5;

/** A label with a smaller gradient is not updated, which skips most of the work. */
const MIN_GRADIENT = 0.002;

export interface Sample<Label extends string> {
  features: Features;
  label: Label;
}

/** A Lehmer generator with a fixed seed, so that training is reproducible. */
function createRandom(): () => number {
  let state = 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function shuffleItems<Item>(items: Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, key: getRandom() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}

/** Index 0 is the bias, which is never hidden. */
function applyDropout({ indices, values }: Features, getRandom: () => number): Features {
  const keptValues = values.slice();
  for (let index = 1; index < values.length; index++) {
    keptValues[index] = getRandom() < DROPOUT_RATE ? 0 : values[index]! / (1 - DROPOUT_RATE);
  }
  return { indices, values: keptValues };
}

function applyGradient<Label extends string>(
  classifier: Classifier<Label>,
  { features, label }: Sample<Label>,
  learningRate: number,
): void {
  const { labels, weights } = classifier;
  const { indices, values } = features;
  computeProbabilities(classifier, features).forEach((probability, labelIndex) => {
    const gradient = probability - (labels[labelIndex] === label ? 1 : 0);
    if (Math.abs(gradient) < MIN_GRADIENT) return;
    const step = learningRate * gradient;
    for (let position = 0; position < indices.length; position++) {
      weights[indices[position]! * labels.length + labelIndex]! -= step * values[position]!;
    }
  });
}

/** Fits multinomial logistic regression by stochastic gradient descent. */
export function trainClassifier<Label extends string>(
  labels: readonly Label[],
  samples: Sample<Label>[],
  featureCount: number,
): Classifier<Label> {
  const classifier = { labels, weights: new Float32Array(featureCount * labels.length) };
  const getRandom = createRandom();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const remainingShare = 1 - epoch / EPOCH_COUNT;
    classifier.weights = classifier.weights.map(
      (value) => value * WEIGHT_DECAY_PER_EPOCH ** remainingShare,
    );
    for (const sample of shuffleItems(samples, getRandom)) {
      const features = applyDropout(sample.features, getRandom);
      applyGradient(
        classifier,
        { ...sample, features },
        INITIAL_LEARNING_RATE * remainingShare ** 2,
      );
    }
  }
  return classifier;
}
