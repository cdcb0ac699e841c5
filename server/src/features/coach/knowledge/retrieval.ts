import type { Analysis, UtteranceParser } from '../understanding/analyzer.ts';
import type { Encoder } from '../understanding/encoder.ts';
import { normalizeText } from '../understanding/normalization.ts';
import {
  buildVocabulary,
  createVectorizer,
  listLexicalTerms,
  type Vectorizer,
} from '../understanding/tfidf.ts';
import { computeDotProduct, computeMeanVector, normalizeVector } from '../understanding/vectors.ts';
import type { KnowledgeEntry } from './entries.ts';
import { indexKeywords } from './keywordCoverage.ts';

/** The share of each similarity in an entry's score. */
const WEIGHTS = { meaning: 0.2, questionWords: 0.4, answerWords: 0.1, keywords: 0.3 };

export interface KnowledgeMatch {
  entry: KnowledgeEntry;
  score: number;
}

/** Returns every entry, best match first. */
export type KnowledgeSearch = (
  query: Pick<Analysis, 'modelText' | 'embedding'>,
) => KnowledgeMatch[];

/** Builds an inverted index; the result gives a text's similarity to each of `documents`. */
function indexDocuments(
  documents: string[],
  vectorize: Vectorizer,
): (text: string) => Float32Array {
  const postings: [documentIndex: number, weight: number][][] = [];
  documents.forEach((document, documentIndex) => {
    for (const [term, weight] of vectorize(document)) {
      (postings[term] ??= []).push([documentIndex, weight]);
    }
  });
  return (text) => {
    const similarities = new Float32Array(documents.length);
    for (const [term, queryWeight] of vectorize(text)) {
      for (const [documentIndex, weight] of postings[term] ?? []) {
        similarities[documentIndex]! += queryWeight * weight;
      }
    }
    return similarities;
  };
}

/** Returns the mean embedding of the entry's questions. */
export async function embedEntry(
  { questions }: KnowledgeEntry,
  parseUtterance: UtteranceParser,
  encode: Encoder,
): Promise<Float32Array> {
  const embeddings = [];
  for (const question of questions)
    embeddings.push(await encode(parseUtterance(question).modelText));
  return computeMeanVector(embeddings);
}

export async function createKnowledgeSearch(
  entries: KnowledgeEntry[],
  parseUtterance: UtteranceParser,
  getEntryEmbedding: (entry: KnowledgeEntry) => Promise<Float32Array>,
): Promise<KnowledgeSearch> {
  const questionLists = entries.map(({ questions }) =>
    questions.map((question) => parseUtterance(question).modelText),
  );
  const questionTexts = questionLists.map((questions) => questions.join(' . '));
  const answerTexts = entries.map(({ answer }) => normalizeText(answer));
  const entryTexts = questionTexts.map((text, index) => `${text} . ${answerTexts[index]}`);
  const vectorize = createVectorizer(
    buildVocabulary(entryTexts, listLexicalTerms, 1),
    listLexicalTerms,
  );
  const compareQuestions = indexDocuments(questionTexts, vectorize);
  const compareAnswers = indexDocuments(answerTexts, vectorize);
  const measureKeywordCoverage = indexKeywords(
    questionLists.map((questions, index) => [...questions, ...answerTexts[index]!.split('. ')]),
  );

  const meanEmbeddings = await Promise.all(entries.map(getEntryEmbedding));
  // All entries share a health-and-fitness direction, which tells no two of them apart.
  const commonDirection = computeMeanVector(meanEmbeddings);
  function centerEmbedding(embedding: Float32Array): Float32Array {
    return normalizeVector(embedding.map((value, index) => value - commonDirection[index]!));
  }
  const entryEmbeddings = meanEmbeddings.map(centerEmbedding);

  return ({ modelText, embedding }) => {
    const queryEmbedding = centerEmbedding(embedding);
    const questionSimilarities = compareQuestions(modelText);
    const answerSimilarities = compareAnswers(modelText);
    const keywordCoverages = measureKeywordCoverage(modelText);
    return entries
      .map((entry, index) => ({
        entry,
        score:
          WEIGHTS.meaning * computeDotProduct(queryEmbedding, entryEmbeddings[index]!) +
          WEIGHTS.questionWords * questionSimilarities[index]! +
          WEIGHTS.answerWords * answerSimilarities[index]! +
          WEIGHTS.keywords * keywordCoverages[index]!,
      }))
      .sort((a, b) => b.score - a.score);
  };
}
