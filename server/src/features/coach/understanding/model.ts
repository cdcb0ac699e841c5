import { type KnowledgeEntry, loadKnowledgeEntries } from '../knowledge/entries.ts';
import { createKnowledgeSearch, embedEntry, type KnowledgeSearch } from '../knowledge/retrieval.ts';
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
import { splitWords } from './normalization.ts';
import { dequantizeVector } from './vectors.ts';

export interface CoachModel extends Analyzer {
  parseUtterance: UtteranceParser;
  /** True if the classifiers' vocabulary has a word of `text`. */
  hasKnownWord: (text: string) => boolean;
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
  const knownTerms = new Set(file.vocabulary.map(([term]) => term));
  const storedEmbeddings = new Map(file.entryEmbeddings);

  /** An entry added since the last training has no stored embedding. */
  async function getEntryEmbedding(entry: KnowledgeEntry): Promise<Float32Array> {
    const storedEmbedding = storedEmbeddings.get(entry.id);
    return storedEmbedding
      ? dequantizeVector(storedEmbedding)
      : embedEntry(entry, parseUtterance, encode);
  }

  return {
    parseUtterance,
    hasKnownWord: (text) => splitWords(text).some((word) => knownTerms.has(word)),
    ...createAnalyzer(file.vocabulary, encode),
    safetyClassifier: restoreClassifier(file.safety),
    intentClassifier: restoreClassifier(file.intent),
    searchKnowledge: await createKnowledgeSearch(
      loadKnowledgeEntries(),
      parseUtterance,
      getEntryEmbedding,
    ),
  };
}

/** Returns a function that loads the model on its first call and shares it afterwards. */
export function createCoachModelLoader(): () => Promise<CoachModel> {
  let model: Promise<CoachModel> | undefined;
  return () => (model ??= loadCoachModel());
}
