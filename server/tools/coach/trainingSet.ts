import { loadKnowledgeEntries } from '../../src/features/coach/knowledge/entries.ts';
import { embedEntry } from '../../src/features/coach/knowledge/retrieval.ts';
import { matchSafetyRule } from '../../src/features/coach/safety/rules.ts';
import {
  type Analysis,
  createAnalyzer,
  createUtteranceParser,
} from '../../src/features/coach/understanding/analyzer.ts';
import { TERM_OFFSET } from '../../src/features/coach/understanding/classifier.ts';
import type { Intent, SafetyLabel } from '../../src/features/coach/understanding/labels.ts';
import type { Lexicon } from '../../src/features/coach/understanding/spelling.ts';
import {
  buildVocabulary,
  listClassifierTerms,
  type Vocabulary,
} from '../../src/features/coach/understanding/tfidf.ts';
import { loadCachingEncoder } from './embeddingCache.ts';
import { buildLexicon, type Example, readIntentExamples, readSafetyExamples } from './examples.ts';
import type { Sample } from './regression.ts';

const MIN_TERM_DOCUMENT_COUNT = 2;

type AnalyzedSample<Label extends string> = Sample<Label> & Analysis;

interface TrainingSet {
  lexicon: Lexicon;
  vocabulary: Vocabulary;
  featureCount: number;
  entryEmbeddings: [entryId: string, embedding: Float32Array][];
  intentSamples: AnalyzedSample<Intent>[];
  safetySamples: AnalyzedSample<SafetyLabel>[];
}

export async function buildTrainingSet(): Promise<TrainingSet> {
  const entries = loadKnowledgeEntries();
  const intentExamples = readIntentExamples();
  const safetyExamples = readSafetyExamples();
  const questions = entries.flatMap((entry) => entry.questions);
  const messages = [...intentExamples, ...safetyExamples].map(({ message }) => message);

  const lexicon = buildLexicon(messages, entries);
  const parseUtterance = createUtteranceParser(lexicon);
  const documents = [...messages, ...questions].map((message) => parseUtterance(message).modelText);
  const vocabulary = buildVocabulary(documents, listClassifierTerms, MIN_TERM_DOCUMENT_COUNT);
  const { analyzeUtterance, encode } = createAnalyzer(vocabulary, await loadCachingEncoder());

  async function analyzeExamples<Label extends string>(
    examples: Example<Label>[],
  ): Promise<AnalyzedSample<Label>[]> {
    const samples = [];
    for (const { message, label } of examples) {
      samples.push({ ...(await analyzeUtterance(parseUtterance(message))), label });
    }
    return samples;
  }

  const skillSamples = await analyzeExamples(intentExamples);
  const knowledgeQuestions = await analyzeExamples(
    questions.map((message) => ({ message, label: 'knowledge' as const })),
  );
  // A knowledge question may mention pain, and must not teach the classifier that pain is harmless.
  const harmlessQuestions = knowledgeQuestions.filter(
    ({ englishText }) => !matchSafetyRule(englishText),
  );
  const harmlessSamples = [...skillSamples, ...harmlessQuestions].map((sample) => ({
    ...sample,
    label: 'none' as const,
  }));

  const entryEmbeddings: TrainingSet['entryEmbeddings'] = [];
  for (const entry of entries)
    entryEmbeddings.push([entry.id, await embedEntry(entry, parseUtterance, encode)]);

  return {
    lexicon,
    vocabulary,
    featureCount: TERM_OFFSET + vocabulary.length,
    entryEmbeddings,
    intentSamples: [...skillSamples, ...knowledgeQuestions],
    safetySamples: [...(await analyzeExamples(safetyExamples)), ...harmlessSamples],
  };
}
