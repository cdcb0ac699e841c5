import type { Analysis, UtteranceParser } from '../understanding/analyzer.ts';
import type { Encoder } from '../understanding/encoder.ts';
import { buildVocabulary, createVectorizer, type Vectorizer } from '../understanding/tfidf.ts';
import { computeDotProduct, computeMeanVector, normalizeVector } from '../understanding/vectors.ts';
import type { KnowledgeEntry } from './entries.ts';

/** The share of each cosine similarity in an entry's score. */
const WEIGHTS = {
  nearestEmbedding: 0.1,
  meanEmbedding: 0.15,
  nearestQuestion: 0.15,
  allQuestions: 0.3,
  answer: 0.3,
};

export interface KnowledgeMatch {
  entry: KnowledgeEntry;
  score: number;
}

/** Returns every entry, best match first. */
export type KnowledgeSearch = (
  query: Pick<Analysis, 'englishText' | 'embedding'>,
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

export async function createKnowledgeSearch(
  entries: KnowledgeEntry[],
  parseUtterance: UtteranceParser,
  encode: Encoder,
): Promise<KnowledgeSearch> {
  const questions = entries.map((entry) =>
    entry.questions.map((question) => parseUtterance(question).englishText),
  );
  const questionTexts = questions.map((texts) => texts.join(' . '));
  const answerTexts = entries.map(({ answer }) => parseUtterance(answer).englishText);
  const entryTexts = questionTexts.map((text, index) => `${text} . ${answerTexts[index]}`);
  const vectorize = createVectorizer(buildVocabulary(entryTexts, 1));
  const compareQuestions = indexDocuments(questions.flat(), vectorize);
  const compareQuestionTexts = indexDocuments(questionTexts, vectorize);
  const compareAnswers = indexDocuments(answerTexts, vectorize);

  const rawEmbeddings: Float32Array[] = [];
  for (const question of questions.flat()) rawEmbeddings.push(await encode(question));
  // All questions share a health-and-fitness direction, which tells no two entries apart.
  const commonDirection = computeMeanVector(rawEmbeddings);
  function centerEmbedding(embedding: Float32Array): Float32Array {
    return normalizeVector(embedding.map((value, index) => value - commonDirection[index]!));
  }

  let questionCount = 0;
  const indexedEntries = entries.map((entry) => {
    const start = questionCount;
    questionCount += entry.questions.length;
    const embeddings = rawEmbeddings.slice(start, questionCount).map(centerEmbedding);
    const meanEmbedding = normalizeVector(computeMeanVector(embeddings));
    return { entry, start, end: questionCount, embeddings, meanEmbedding };
  });

  return ({ englishText, embedding }) => {
    const query = centerEmbedding(embedding);
    const byQuestion = compareQuestions(englishText);
    const byQuestionText = compareQuestionTexts(englishText);
    const byAnswer = compareAnswers(englishText);
    return indexedEntries
      .map(({ entry, start, end, embeddings, meanEmbedding }, index) => {
        const byEmbedding = embeddings.map((other) => computeDotProduct(query, other));
        const score =
          WEIGHTS.nearestEmbedding * Math.max(...byEmbedding) +
          WEIGHTS.meanEmbedding * computeDotProduct(query, meanEmbedding) +
          WEIGHTS.nearestQuestion * Math.max(...byQuestion.subarray(start, end)) +
          WEIGHTS.allQuestions * byQuestionText[index]! +
          WEIGHTS.answer * byAnswer[index]!;
        return { entry, score };
      })
      .sort((a, b) => b.score - a.score);
  };
}
