import type { KnowledgeMatch } from '../knowledge/retrieval.ts';
import type { Analysis } from './analyzer.ts';
import { predictLabels } from './classifier.ts';
import type { Intent } from './labels.ts';
import type { CoachModel } from './model.ts';

/** Below this probability the coach asks, unless a knowledge entry fits. */
const MIN_INTENT_PROBABILITY = 0.25;

/** An entry with this score answers a message that the classifier is unsure of or finds off topic. */
const MIN_FALLBACK_SCORE = 0.25;

export interface Classification {
  /** Undefined when the coach is unsure. */
  intent: Intent | undefined;
  probability: number;
  knowledgeMatches: KnowledgeMatch[];
}

export function classifyIntent(model: CoachModel, analysis: Analysis): Classification {
  const { label, probability } = predictLabels(model.intentClassifier, analysis.features)[0]!;
  const knowledgeMatches = model.searchKnowledge(analysis);
  const hasEntry = (knowledgeMatches[0]?.score ?? 0) >= MIN_FALLBACK_SCORE;
  const isUnsure = probability < MIN_INTENT_PROBABILITY;
  if (hasEntry && (isUnsure || label === 'out_of_scope'))
    return { intent: 'knowledge', probability, knowledgeMatches };
  return { intent: isUnsure ? undefined : label, probability, knowledgeMatches };
}
