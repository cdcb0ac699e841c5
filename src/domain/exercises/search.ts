import { deburr, partition, uniq } from 'es-toolkit';
import MiniSearch, { type SearchResult } from 'minisearch';

import type { Exercise } from './catalogue';

export interface SearchIndex {
  /** In the order that breaks ties: staples first, then the shorter name. */
  exercises: readonly Exercise[];
  /** A document is the index of an exercise in `exercises`. */
  engine: MiniSearch<number>;
}

const MAX_QUERY_WORD_COUNT = 6;
/** Indexing this many exercises stays within a frame. */
const INDEXING_CHUNK_SIZE = 50;
const STOP_WORDS = new Set(['exercise', 'workout', 'for', 'with', 'the']);
const WORD_ENDING = /(ch|ss)es\b|([a-z][a-rt-z])s\b|([a-z]{5})ing\b/g;

/** Lower-case words without a plural or -ing ending. */
function splitWords(text: string): string[] {
  const plainText = deburr(text).toLowerCase().replace(/['’]/g, '');
  return plainText.replace(WORD_ENDING, '$1$2$3').match(/[a-z0-9]+/g) ?? [];
}

/** The words, and each two neighbours joined, so that "pushup" finds "push-up". */
function listTerms(text: string): string[] {
  const words = splitWords(text);
  return [...words, ...words.slice(1).map((word, index) => words[index] + word)];
}

function joinWords(text: string): string {
  return splitWords(text).join('');
}

const TERMS_BY_FIELD: Record<string, (exercise: Exercise) => string[]> = {
  name: ({ name }) => listTerms(name),
  aliases: ({ aliases }) => aliases.flatMap(listTerms),
  attributes: ({ bodyParts, targetMuscles, equipment, type }) =>
    splitWords([...bodyParts, ...targetMuscles.slice(0, 2), ...equipment, type].join(' ')),
  wholeName: ({ name }) => [joinWords(name)],
  wholeAliases: ({ aliases }) => aliases.map(joinWords),
};

/** Indexes in chunks, between which the interface can render. */
export async function createSearchIndex(allExercises: readonly Exercise[]): Promise<SearchIndex> {
  const exercises = [...allExercises].sort(
    (first, second) => first.tier - second.tier || first.name.length - second.name.length,
  );
  const engine = new MiniSearch<number>({
    fields: Object.keys(TERMS_BY_FIELD),
    extractField: (index, field) =>
      field === 'id' ? index : TERMS_BY_FIELD[field]!(exercises[index]!).join(' '),
    tokenize: (text) => text.split(' '),
    searchOptions: { fields: ['name', 'aliases', 'attributes'], combineWith: 'AND', prefix: true },
  });
  await engine.addAllAsync([...exercises.keys()], { chunkSize: INDEXING_CHUNK_SIZE });
  return { exercises, engine };
}

/** Two exchanged letters are two edits. */
function getMaxEditCount({ length }: string): number {
  if (length < 4) return 0;
  return length === 4 ? 1 : 2;
}

/** Corrects only the words that match nothing, then tries "dead lift" as "deadlift". */
function searchWithTypos({ engine }: SearchIndex, words: string[]): SearchResult[] {
  const results = engine.search(words.join(' '), {
    fuzzy: (word) => (engine.search(word).length > 0 ? 0 : getMaxEditCount(word)),
  });
  return results.length > 0 ? results : engine.search(words.join(''), { fuzzy: getMaxEditCount });
}

/** Whole words outrank prefixes and typos, and a match in the name outranks any other. */
function getScore({ match }: SearchResult, words: string[]): number {
  const [wholeTerms, partialTerms] = partition(Object.keys(match), (term) => words.includes(term));
  const isInName = (term: string): boolean => match[term]!.includes('name');
  const hasPartialInName = wholeTerms.length < words.length && partialTerms.some(isInName);
  return 2 * wholeTerms.length + wholeTerms.filter(isInName).length + Number(hasPartialInName);
}

/** The exercises that match every word of `query`, best first. A blank query matches all. */
export function searchExercises(searchIndex: SearchIndex, query: string): readonly Exercise[] {
  const { exercises, engine } = searchIndex;
  if (query.trim() === '') return exercises;
  const allWords = splitWords(query);
  const words = allWords.filter((word) => !STOP_WORDS.has(word)).slice(0, MAX_QUERY_WORD_COUNT);
  if (words.length === 0) return allWords.length > 0 ? exercises : [];

  // Only the last word can still be incomplete.
  const exactResults = engine.search(words.join(' '), {
    prefix: (_, index) => index === words.length - 1,
  });
  const hasTypo = exactResults.length === 0;
  const wordResults = (hasTypo ? searchWithTypos(searchIndex, words) : exactResults)
    .map((result) => ({ id: result.id, score: getScore(result, words) }))
    .sort((first, second) => second.score - first.score || first.id - second.id);
  const wholeNameResults = engine.search(allWords.join(''), {
    fields: ['wholeName', 'wholeAliases'],
    boost: { wholeName: 2 },
    prefix: false,
    fuzzy: hasTypo && getMaxEditCount,
  });
  return uniq([...wholeNameResults, ...wordResults].map(({ id }) => exercises[id]!));
}
