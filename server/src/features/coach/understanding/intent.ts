import { clamp, sumBy } from 'es-toolkit';

import type { KnowledgeMatch } from '../knowledge/retrieval.ts';
import type { Analysis } from './analyzer.ts';
import { predictLabels } from './classifier.ts';
import type { Intent } from './labels.ts';
import type { CoachModel } from './model.ts';

/** Below this probability the coach asks, unless a knowledge entry fits. */
const MIN_INTENT_PROBABILITY = 0.25;

/** The probability that a message without any known word needs, because random letters resemble a greeting. */
const MIN_UNKNOWN_TEXT_PROBABILITY = 0.8;

/** An entry with this score answers a message that the classifier is unsure of. */
const MIN_FALLBACK_SCORE = 0.15;

/**
 * `knowledge` has by far the most examples, so it attracts any unfamiliar message. Its probability
 * is scaled by how well the best entry fits, from 0 at the first score to 1 at the second.
 */
const KNOWLEDGE_SCORE_RANGE = [0.1, 0.4] as const;

export interface Classification {
  /** Undefined when the coach is unsure. */
  intent: Intent | undefined;
  probability: number;
  knowledgeMatches: KnowledgeMatch[];
}

export function classifyIntent(model: CoachModel, analysis: Analysis): Classification {
  const knowledgeMatches = model.searchKnowledge(analysis);
  if (!analysis.text) return { intent: undefined, probability: 0, knowledgeMatches };
  const score = knowledgeMatches[0]?.score ?? 0;
  const [minScore, maxScore] = KNOWLEDGE_SCORE_RANGE;
  const knowledgeFactor = clamp((score - minScore) / (maxScore - minScore), 0, 1);
  const predictions = predictLabels(model.intentClassifier, analysis.features)
    .map(({ label, probability }) => ({
      label,
      weight: probability * (label === 'knowledge' ? knowledgeFactor : 1),
    }))
    .sort((a, b) => b.weight - a.weight);
  const { label, weight } = predictions[0]!;
  const probability = weight / sumBy(predictions, (prediction) => prediction.weight);
  const minProbability = model.hasKnownWord(analysis.modelText)
    ? MIN_INTENT_PROBABILITY
    : MIN_UNKNOWN_TEXT_PROBABILITY;
  const fallbackIntent = score >= MIN_FALLBACK_SCORE ? 'knowledge' : undefined;
  return {
    intent: probability >= minProbability ? label : fallbackIntent,
    probability,
    knowledgeMatches,
  };
}
