import type { z } from 'zod';

import type { DietSchema } from '../../records/types/profile.ts';
import type { DietTag } from '../catalogueFood.ts';
import type { QueryTerm } from './queryTerms.ts';
import { NEUTRAL_WORDS } from './vocabulary.ts';

export type Diet = z.infer<typeof DietSchema>;

interface RankedFields {
  id: string;
  /** Normalized: the name first, then the aliases. */
  searchNames: string[];
  popularity: number;
  dietTag: DietTag | null;
}

const COST = {
  exactName: -10,
  alias: 0.1,
  completedLetter: 0.04,
  termInOtherName: 0.7,
  missingOptionalTerm: 0.4,
  missingTerm: 4,
  /** English and Hindi names end with the head noun: "quinoa khichdi" is a khichdi. */
  missingLastTerm: 4.4,
  extraWord: 0.7,
  extraNeutralWord: 0.15,
  /** USDA descriptions start with the head noun: "Cheese, edam". */
  extraFirstWord: 0.2,
  outsideDiet: 1.5,
};

const POPULARITY_COSTS = [0, 0, 0.4, 0.9, 2.4, 4.5];
const MAX_CURATED_POPULARITY = 3;

const EXCLUDED_DIET_TAGS: Record<Diet, DietTag[]> = {
  non_veg: [],
  eggetarian: ['non_veg'],
  veg: ['non_veg', 'egg'],
  vegan: ['non_veg', 'egg', 'veg'],
};

function getMatchCost(term: QueryTerm, word: string): number {
  const wordCost = term.wordCosts.get(word) ?? Infinity;
  if (term.prefixCost === null || !word.startsWith(term.text)) return wordCost;
  const completionCost = (word.length - term.text.length) * COST.completedLetter;
  return Math.min(wordCost, term.prefixCost + completionCost);
}

function getLowestMatchCost(term: QueryTerm, words: string[]): number {
  return words.reduce((lowest, word) => Math.min(lowest, getMatchCost(term, word)), Infinity);
}

function getMissingTermCost(term: QueryTerm, terms: QueryTerm[]): number {
  if (term.isOptional) return COST.missingOptionalTerm;
  return term === terms.at(-1) ? COST.missingLastTerm : COST.missingTerm;
}

/** Grows with the square root, because the tenth extra word matters less than the first. */
function getExtraWordsCost(terms: QueryTerm[], words: string[]): number {
  const extraWords = words.filter((word) =>
    terms.every((term) => getMatchCost(term, word) === Infinity),
  );
  const neutralCount = extraWords.filter((word) => NEUTRAL_WORDS.has(word)).length;
  return (
    Math.sqrt(extraWords.length - neutralCount) * COST.extraWord +
    neutralCount * COST.extraNeutralWord +
    (extraWords[0] === words[0] ? COST.extraFirstWord : 0)
  );
}

/** The cost of the name or alias that fits `terms` best. */
function getTextCost(terms: QueryTerm[], searchNames: string[]): number {
  const names = searchNames.map((name) => name.split(' '));
  const termCosts = terms.map((term) => {
    const costsByName = names.map((words) => getLowestMatchCost(term, words));
    const fallbackCost = Math.min(
      Math.min(...costsByName) + COST.termInOtherName,
      getMissingTermCost(term, terms),
    );
    return costsByName.map((cost) => Math.min(cost, fallbackCost));
  });
  const nameCosts = names.map((words, nameIndex) => {
    const baseCost = getExtraWordsCost(terms, words) + (nameIndex === 0 ? 0 : COST.alias);
    return termCosts.reduce((sum, costs) => sum + (costs[nameIndex] ?? 0), baseCost);
  });
  return Math.min(...nameCosts);
}

function getFoodCost(food: RankedFields, terms: QueryTerm[], diet: Diet): number {
  const isOutsideDiet = food.dietTag !== null && EXCLUDED_DIET_TAGS[diet].includes(food.dietTag);
  const exactIndex = food.searchNames.indexOf(terms.map(({ text }) => text).join(' '));
  // A generic alias such as "biryani" does not put a meat dish first for a vegetarian.
  const isExact = exactIndex === 0 || (exactIndex > 0 && !isOutsideDiet);
  return (
    getTextCost(terms, food.searchNames) +
    (POPULARITY_COSTS[food.popularity] ?? 0) +
    (isOutsideDiet ? COST.outsideDiet : 0) +
    (isExact && food.popularity <= MAX_CURATED_POPULARITY ? COST.exactName : 0)
  );
}

/** Sorts `foods` by ascending cost: the distance from the query plus popularity and diet costs. */
export function rankFoods<Candidate extends RankedFields>(
  foods: Candidate[],
  terms: QueryTerm[],
  diet: Diet,
): Candidate[] {
  return foods
    .map((food) => ({ food, cost: getFoodCost(food, terms, diet) }))
    .sort((first, second) => first.cost - second.cost || (first.food.id < second.food.id ? -1 : 1))
    .map(({ food }) => food);
}
