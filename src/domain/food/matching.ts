import measureDistance from 'damerau-levenshtein';
import { deburr } from 'es-toolkit';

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

/** 0 for the same word, 1 for a prefix or a plural, 2 for a typo, and otherwise Infinity. */
function getWordCost(term: string, word: string): number {
  if (term === word) return 0;
  if (word.startsWith(term) || term === `${word}s` || term === `${word}es`) return 1;
  if (term.length < 4 || term[0] !== word[0]) return Infinity;
  const maxEditCount = term.length < 8 ? 1 : 2;
  const candidates = term.length > 4 ? [word, word.slice(0, term.length)] : [word];
  const isTypo = candidates.some(
    (candidate) => measureDistance(term, candidate).steps <= maxEditCount,
  );
  return isTypo ? 2 : Infinity;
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
