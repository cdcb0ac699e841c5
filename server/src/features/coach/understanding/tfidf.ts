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
const CHARACTER_GRAM_PREFIX = '#';

/** Each term with its inverse document frequency. A term's position is its dimension. */
export type Vocabulary = [term: string, idf: number][];

export type Vectorizer = (text: string) => SparseVector;

/** Replaces a number by its order of magnitude, so that 1,600 and 1,750 are one term. */
function generalizeNumber(word: string): string {
  return /^\d/.test(word) ? '0'.repeat(Math.min(String(parseInt(word, 10)).length, 5)) : word;
}

function listCharacterGrams(word: string): string[] {
  const paddedWord = ` ${word} `;
  return CHARACTER_GRAM_LENGTHS.flatMap((length) =>
    Array.from(
      { length: paddedWord.length - length + 1 },
      (_value, start) => CHARACTER_GRAM_PREFIX + paddedWord.slice(start, start + length),
    ),
  );
}

/** Lists the distinct words, word pairs, negated words and character n-grams of `text`. */
function listTerms(text: string): Set<string> {
  const words = splitWords(text).map(generalizeNumber);
  const pairs = words.map((word, index) => `${words[index - 1] ?? '^'} ${word}`);
  const negatedWords = words.flatMap((word, index) =>
    NEGATORS.has(word)
      ? words.slice(index + 1, index + 1 + NEGATION_SCOPE_WORDS).map((next) => `!${next}`)
      : [],
  );
  return new Set([...words, ...pairs, ...negatedWords, ...words.flatMap(listCharacterGrams)]);
}

export function buildVocabulary(documents: string[], minDocumentCount: number): Vocabulary {
  const documentCounts = new Map<string, number>();
  for (const document of documents) {
    for (const term of listTerms(document)) {
      documentCounts.set(term, (documentCounts.get(term) ?? 0) + 1);
    }
  }
  return [...documentCounts]
    .filter(([, count]) => count >= minDocumentCount)
    .map(([term, count]) => [term, Number(Math.log(1 + documents.length / count).toFixed(2))]);
}

/** Word terms and character terms each make up half of a vector's squared length. */
export function createVectorizer(vocabulary: Vocabulary): Vectorizer {
  const dimensions = new Map(vocabulary.map(([term, idf], index) => [term, { index, idf }]));

  function weighTerms(terms: string[]): [number, number][] {
    const knownTerms = terms.flatMap((term) => dimensions.get(term) ?? []);
    const length = Math.sqrt(2 * knownTerms.reduce((sum, { idf }) => sum + idf ** 2, 0));
    return knownTerms.map(({ index, idf }) => [index, idf / length]);
  }

  return (text) => {
    const terms = [...listTerms(text)];
    return new Map([
      ...weighTerms(terms.filter((term) => !term.startsWith(CHARACTER_GRAM_PREFIX))),
      ...weighTerms(terms.filter((term) => term.startsWith(CHARACTER_GRAM_PREFIX))),
    ]);
  };
}
