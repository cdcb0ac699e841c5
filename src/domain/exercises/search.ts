import measureDistance from 'damerau-levenshtein';
import { deburr } from 'es-toolkit';

import type { Exercise } from './catalogue';

/** Maps the index of an exercise to its score. */
type Scores = Map<number, number>;

export interface SearchIndex {
  /** In the order that breaks ties: staples first, then the shorter name. */
  exercises: readonly Exercise[];
  scoresByWord: Map<string, Scores>;
  /** Keyed by a whole name or alias with its words joined. */
  indexByPhrase: Map<string, number>;
  /** The two maps cover this many of `exercises`. */
  indexedCount: number;
}

const FIELD_WEIGHTS = { name: 10, alias: 7, attribute: 4 };
const PREFIX_FACTOR = 0.7;
const TYPO_FACTOR = 0.5;
const WHOLE_PHRASE_SCORE = 1000;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;
const MAX_QUERY_WORD_COUNT = 6;
/** One step of indexing stays well within a frame. */
const INDEXING_STEP_COUNT = 100;
const STOP_WORDS = new Set(['exercise', 'workout', 'for', 'with', 'the']);

const WORD_ENDING = /(ch|ss)es\b|([a-z][a-rt-z])s\b|([a-z]{5})ing\b/g;

/** Lower-case words without a plural or -ing ending. */
function splitWords(text: string): string[] {
  const plainText = deburr(text).toLowerCase().replace(/['’]/g, '');
  return plainText.replace(WORD_ENDING, '$1$2$3').match(/[a-z0-9]+/g) ?? [];
}

function keepHigherScore(scores: Scores, index: number, score: number): void {
  if (score > (scores.get(index) ?? 0)) scores.set(index, score);
}

/** The index starts empty; `extendSearchIndex` fills it in steps, or the first search does at once. */
export function createSearchIndex(allExercises: readonly Exercise[]): SearchIndex {
  const exercises = [...allExercises].sort(
    (first, second) => first.tier - second.tier || first.name.length - second.name.length,
  );
  return { exercises, scoresByWord: new Map(), indexByPhrase: new Map(), indexedCount: 0 };
}

/** Indexes up to `maxCount` more exercises. Returns true when all are indexed. */
export function extendSearchIndex(
  searchIndex: SearchIndex,
  maxCount = INDEXING_STEP_COUNT,
): boolean {
  const { exercises, scoresByWord, indexByPhrase, indexedCount } = searchIndex;
  const endIndex = Math.min(exercises.length, indexedCount + maxCount);

  function addWord(word: string, index: number, weight: number): void {
    if (!scoresByWord.has(word)) scoresByWord.set(word, new Map());
    keepHigherScore(scoresByWord.get(word)!, index, weight);
  }

  function addPhrase(text: string, index: number, weight: number): void {
    const words = splitWords(text);
    const phrase = words.join('');
    if (weight === FIELD_WEIGHTS.name || !indexByPhrase.has(phrase))
      indexByPhrase.set(phrase, index);
    words.forEach((word, position) => {
      addWord(word, index, weight);
      // Joined pairs let "pushup" find "push-up".
      if (position > 0) addWord(words[position - 1] + word, index, weight);
    });
  }

  for (let index = indexedCount; index < endIndex; index++) {
    const { name, aliases, bodyParts, targetMuscles, equipment, type } = exercises[index]!;
    addPhrase(name, index, FIELD_WEIGHTS.name);
    for (const alias of aliases) addPhrase(alias, index, FIELD_WEIGHTS.alias);
    const attributes = [...bodyParts, ...targetMuscles.slice(0, 2), ...equipment, type].join(' ');
    for (const word of splitWords(attributes)) addWord(word, index, FIELD_WEIGHTS.attribute);
  }
  searchIndex.indexedCount = endIndex;
  return endIndex === exercises.length;
}

function isTypoOf(queryWord: string, word: string): boolean {
  const maxDistance = queryWord.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  // Comparing the first letters avoids most distance computations.
  const hasSimilarStart =
    word[0] === queryWord[0] || (word[2] === queryWord[2] && word[3] === queryWord[3]);
  return (
    hasSimilarStart &&
    Math.abs(word.length - queryWord.length) <= maxDistance &&
    measureDistance(queryWord, word).steps <= maxDistance
  );
}

/** Typos are considered only if no indexed word starts with `queryWord`. */
function scoreWord({ scoresByWord, indexByPhrase }: SearchIndex, queryWord: string): Scores {
  const scores: Scores = new Map();
  const addMatches = (wordScores: Scores, factor: number): void =>
    wordScores.forEach((weight, index) => keepHigherScore(scores, index, weight * factor));

  scoresByWord.forEach((wordScores, word) => {
    if (word.startsWith(queryWord)) addMatches(wordScores, word === queryWord ? 1 : PREFIX_FACTOR);
  });
  if (scores.size > 0 || queryWord.length < MIN_LENGTH_FOR_ONE_TYPO) return scores;
  scoresByWord.forEach((wordScores, word) => {
    if (!isTypoOf(queryWord, word)) return;
    addMatches(wordScores, TYPO_FACTOR);
    // The exercise that has the word as its whole name or alias comes first.
    if (indexByPhrase.has(word))
      keepHigherScore(scores, indexByPhrase.get(word)!, FIELD_WEIGHTS.name);
  });
  return scores;
}

function intersectScores(first: Scores, second: Scores): Scores {
  const scores: Scores = new Map();
  first.forEach((score, index) => {
    if (second.has(index)) scores.set(index, score + second.get(index)!);
  });
  return scores;
}

/** The exercises that match every word of `query`, best first. A blank query matches all. */
export function searchExercises(searchIndex: SearchIndex, query: string): readonly Exercise[] {
  const { exercises, indexByPhrase } = searchIndex;
  if (query.trim() === '') return exercises;
  extendSearchIndex(searchIndex, exercises.length);
  const allWords = splitWords(query);
  const words = allWords.filter((word) => !STOP_WORDS.has(word)).slice(0, MAX_QUERY_WORD_COUNT);
  if (words.length === 0) return allWords.length > 0 ? exercises : [];

  const separateScores = words.map((word) => scoreWord(searchIndex, word)).reduce(intersectScores);
  // Joining the words lets "dead lift" find "deadlift".
  const scores = separateScores.size > 0 ? separateScores : scoreWord(searchIndex, words.join(''));
  const phraseIndex = indexByPhrase.get(allWords.join(''));
  if (phraseIndex !== undefined) scores.set(phraseIndex, WHOLE_PHRASE_SCORE);

  return [...scores]
    .sort((first, second) => second[1] - first[1] || first[0] - second[0])
    .map((entry) => exercises[entry[0]]!);
}
