import { readFileSync } from 'node:fs';

import wordListPath from 'word-list';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Matches the words worth correcting: a shorter one has too many neighbours. */
const CORRECTABLE_WORD = /\b[a-z]{4,20}\b/g;

/** The number of occurrences of each word in the coach's own texts. */
export type Lexicon = Record<string, number>;

/** Lists the strings one deletion, transposition, substitution or insertion away from `word`. */
function listEdits(word: string): string[] {
  return [...word].flatMap((_letter, index) => {
    const head = word.slice(0, index + 1);
    const tail = word.slice(index + 1);
    return [
      head + tail.slice(1),
      head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail.slice(1), head + letter + tail]),
    ];
  });
}

/** Drops inner vowels and doubled letters, where most phonetic misspellings differ. */
function getSkeleton(word: string): string {
  return word.replace(/(?!^)[aeiouy]/g, '').replace(/(.)\1+/g, '$1');
}

/** Returns a function that corrects words that are neither English nor in `lexicon`. */
export function createSpellingCorrector(lexicon: Lexicon): (text: string) => string {
  const englishWords = new Set(readFileSync(wordListPath, 'utf8').split('\n'));
  const counts = new Map(Object.entries(lexicon).sort(([, a], [, b]) => a - b));
  // Ascending order leaves the most frequent word as the value of each skeleton.
  const wordsBySkeleton = new Map([...counts.keys()].map((word) => [getSkeleton(word), word]));

  function correctWord(word: string): string {
    if (counts.has(word) || englishWords.has(word)) return word;
    const [neighbour] = listEdits(word)
      .filter((edit) => counts.has(edit))
      .sort((a, b) => (counts.get(b) ?? 0) - (counts.get(a) ?? 0));
    const skeleton = getSkeleton(word);
    return neighbour ?? (skeleton.length >= 4 ? wordsBySkeleton.get(skeleton) : undefined) ?? word;
  }

  return (text) => text.replace(CORRECTABLE_WORD, correctWord);
}
