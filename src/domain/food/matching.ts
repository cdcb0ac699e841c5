import measureDistance from 'damerau-levenshtein';
import { deburr } from 'es-toolkit';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;
const MIN_MISTYPED_PREFIX_LENGTH = 5;

/** Lower-case words, with the common variants of romanized Indian names made equal. */
function splitWords(text: string): string[] {
  return deburr(text.toLowerCase())
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replace(/([bdgjkpt])h/g, '$1')
    .replace(/([a-z])\1+/g, '$1')
    .split(/[\s,.()/&'’+-]+/)
    .filter(Boolean);
}

function getMaxTypoCount({ length }: string): number {
  if (length < MIN_LENGTH_FOR_ONE_TYPO) return 0;
  return length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/** A typo is one missing, extra or wrong letter, or two adjacent letters that are swapped. */
function isWithinTypoLimit(term: string, word: string): boolean {
  const maxTypoCount = getMaxTypoCount(term);
  return (
    Math.abs(word.length - term.length) <= maxTypoCount &&
    measureDistance(term, word).steps <= maxTypoCount
  );
}

/** Another first letter usually names another food: "cake" and "hake", "malt" and "salt". */
function isTypoOf(term: string, word: string): boolean {
  if (term[0] !== word[0]) return false;
  const isMistypedPrefix =
    term.length >= MIN_MISTYPED_PREFIX_LENGTH &&
    isWithinTypoLimit(term, word.slice(0, term.length));
  return isMistypedPrefix || isWithinTypoLimit(term, word);
}

/** 0 for the same word, 1 for a prefix or a plural, 2 for a typo, and otherwise Infinity. */
function getWordCost(term: string, word: string): number {
  if (term === word) return 0;
  if (word.startsWith(term) || term === `${word}s` || term === `${word}es`) return 1;
  return isTypoOf(term, word) ? 2 : Infinity;
}

/** The items whose name matches every word of `query`, best first; ties keep their order. */
export function filterByName<T>(
  items: readonly T[],
  query: string,
  getName: (item: T) => string,
): T[] {
  const terms = splitWords(query);
  if (terms.length === 0) return query === '' ? [...items] : [];
  return items
    .map((item) => {
      const words = splitWords(getName(item));
      const termCosts = terms.map((term) =>
        Math.min(...words.map((word) => getWordCost(term, word))),
      );
      return { item, cost: Math.max(...termCosts) };
    })
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .map(({ item }) => item);
}
