import { listConcepts } from './concepts.ts';
import { splitWords } from './normalization.ts';
import type { SparseVector } from './vectors.ts';

const NEGATORS = new Set([
  'no',
  'not',
  'dont',
  'doesnt',
  'didnt',
  'isnt',
  'never',
  'without',
  'zero',
]);
const NEGATION_SCOPE_WORDS = 3;
const CHARACTER_GRAM_LENGTHS = [3, 4, 5];

/** Counts and hours, a very low weight, a weight, a very low intake, and an intake. */
const NUMBER_RANGE_LIMITS = [25, 45, 200, 1000, Infinity];

/** Each term with its inverse document frequency. A term's position is its dimension. */
export type Vocabulary = [term: string, idf: number][];

export type Vectorizer = (text: string) => SparseVector;

/** Replaces a number by the index of its range, so that 1,600 and 1,750 are one term. */
function generalizeNumber(word: string): string {
  return /^\d/.test(word)
    ? String(NUMBER_RANGE_LIMITS.findIndex((limit) => Number(word) < limit))
    : word;
}

function listCharacterGrams(word: string): string[] {
  const paddedWord = ` ${word} `;
  return CHARACTER_GRAM_LENGTHS.flatMap((length) =>
    Array.from(
      { length: paddedWord.length - length + 1 },
      (_value, start) => `#${paddedWord.slice(start, start + length)}`,
    ),
  );
}

/** Splits a text into groups of terms. Each group has an equal share of the text's vector. */
type Tokenizer = (text: string) => string[][];

/** Words with their pairs and negated forms, and character n-grams. */
export const listLexicalTerms: Tokenizer = (text) => {
  const words = splitWords(text).map(generalizeNumber);
  const pairs = words.map((word, index) => `${words[index - 1] ?? '^'} ${word}`);
  const negatedWords = words.flatMap((word, index) =>
    NEGATORS.has(word)
      ? words.slice(index + 1, index + 1 + NEGATION_SCOPE_WORDS).map((next) => `!${next}`)
      : [],
  );
  return [[...words, ...pairs, ...negatedWords], words.flatMap(listCharacterGrams)];
};

export const listClassifierTerms: Tokenizer = (text) => [
  ...listLexicalTerms(text),
  listConcepts(text).map((concept) => `@${concept}`),
];

export function buildVocabulary(
  documents: string[],
  tokenize: Tokenizer,
  minDocumentCount: number,
): Vocabulary {
  const documentCounts = new Map<string, number>();
  for (const document of documents) {
    for (const term of new Set(tokenize(document).flat())) {
      documentCounts.set(term, (documentCounts.get(term) ?? 0) + 1);
    }
  }
  return [...documentCounts]
    .filter(([, count]) => count >= minDocumentCount)
    .map(([term, count]) => [term, Number(Math.log(1 + documents.length / count).toFixed(2))]);
}

export function createVectorizer(vocabulary: Vocabulary, tokenize: Tokenizer): Vectorizer {
  const dimensions = new Map(vocabulary.map(([term, idf], index) => [term, { index, idf }]));
  return (text) =>
    new Map(
      tokenize(text).flatMap((terms, _index, groups) => {
        const knownTerms = [...new Set(terms)].flatMap((term) => dimensions.get(term) ?? []);
        const length = Math.sqrt(
          groups.length * knownTerms.reduce((sum, { idf }) => sum + idf ** 2, 0),
        );
        return knownTerms.map(({ index, idf }) => [index, idf / length] as const);
      }),
    );
}
