import { loadKnowledgeEntries } from '../knowledge/entries.ts';
import { createKnowledgeSearch, type KnowledgeSearch } from '../knowledge/retrieval.ts';
import {
  type Analyzer,
  createAnalyzer,
  createUtteranceParser,
  type UtteranceParser,
} from './analyzer.ts';
import type { Classifier } from './classifier.ts';
import { loadEncoder } from './encoder.ts';
import type { Intent, SafetyLabel } from './labels.ts';
import { readModelFile, type StoredClassifier } from './modelFile.ts';
import { dequantizeVector } from './vectors.ts';

export interface CoachModel extends Analyzer {
  parseUtterance: UtteranceParser;
  safetyClassifier: Classifier<SafetyLabel>;
  intentClassifier: Classifier<Intent>;
  searchKnowledge: KnowledgeSearch;
}

function restoreClassifier<Label extends string>({
  labels,
  weights,
}: StoredClassifier<Label>): Classifier<Label> {
  return { labels, weights: dequantizeVector(weights) };
}

async function loadCoachModel(): Promise<CoachModel> {
  const [file, encode] = await Promise.all([readModelFile(), loadEncoder()]);
  const parseUtterance = createUtteranceParser(file.lexicon);
  const storedEmbeddings = new Map(file.embeddings);

  /** A question added since the last training has no stored embedding. */
  async function encodeQuestion(question: string): Promise<Float32Array> {
    const storedEmbedding = storedEmbeddings.get(question);
    return storedEmbedding ? dequantizeVector(storedEmbedding) : encode(question);
  }

  return {
    parseUtterance,
    ...createAnalyzer(file.vocabulary, encode),
    safetyClassifier: restoreClassifier(file.safety),
    intentClassifier: restoreClassifier(file.intent),
    searchKnowledge: await createKnowledgeSearch(
      loadKnowledgeEntries(),
      parseUtterance,
      encodeQuestion,
    ),
  };
}

/** Returns a function that loads the model on its first call and shares it afterwards. */
export function createCoachModelLoader(): () => Promise<CoachModel> {
  let model: Promise<CoachModel> | undefined;
  return () => (model ??= loadCoachModel());
}
