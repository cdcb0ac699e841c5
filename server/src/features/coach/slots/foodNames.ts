import measureDistance from 'damerau-levenshtein';

import type { Food } from '../../foods/schemas.ts';
import { getSynonyms } from '../../foods/search/vocabulary.ts';
import type { Turn } from '../turn.ts';
import { normalizeText } from '../understanding/normalization.ts';
import { listNameWords } from './foodMentions.ts';

const MIN_WORD_SIMILARITY = 0.72;

/** A catalogue food or one of the member's custom foods. */
export type MatchedFood = Pick<Food, 'id' | 'name' | 'per100g' | 'servingUnits' | 'source'>;

function isSameWord(word: string, nameWord: string): boolean {
  return [word, word.replace(/e?s$/, ''), word.replace(/s$/, '')]
    .flatMap((form) => [form, ...getSynonyms(form)])
    .filter((form) => form[0] === nameWord[0])
    .some((form) => measureDistance(form, nameWord).similarity >= MIN_WORD_SIMILARITY);
}

function hasAllWords(nameWords: string[], words: string[]): boolean {
  return (
    isSameWord(words.join(''), nameWords.join('')) ||
    words.every((word) => nameWords.some((nameWord) => isSameWord(word, nameWord)))
  );
}

/**
 * A custom food that `words` name in full precedes the catalogue. One that they name in part
 * follows it, so that a custom "Paneer sandwich" does not take the word "paneer".
 */
async function findFood(turn: Turn, words: string[]): Promise<MatchedFood | undefined> {
  const { customFoods = [], profile } = turn.context;
  const customMatches = customFoods
    .map((food) => ({
      food: { ...food, source: 'member' as const },
      nameWords: listNameWords(normalizeText(food.name)),
    }))
    .filter(({ nameWords }) => hasAllWords(nameWords, words));
  const fullMatch = customMatches.find(({ nameWords }) => nameWords.length <= words.length);
  if (fullMatch) return fullMatch.food;

  // The search also returns foods that have only some of the words.
  const candidates = await turn.catalogue.searchFoods(words.join(' '), profile?.diet);
  const catalogueMatch = candidates.find(({ searchNames }) =>
    searchNames.some((name) => hasAllWords(name.split(' '), words)),
  );
  return catalogueMatch ?? customMatches[0]?.food;
}

/** Reads `words` as foods from left to right, longest name first: "idli sambar" may be two. */
export async function matchFoods(turn: Turn, words: string[]): Promise<MatchedFood[]> {
  if (words.length === 0) return [];
  for (let length = words.length; length > 0; length--) {
    const food = await findFood(turn, words.slice(0, length));
    if (food) return [food, ...(await matchFoods(turn, words.slice(length)))];
  }
  return matchFoods(turn, words.slice(1));
}
