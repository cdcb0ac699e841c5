import { type DietTag, MAX_CURATED_POPULARITY } from '../catalogueFood.ts';
import { type Diet, isExcludedByDiet } from '../diets.ts';
import type { QueryTerm } from './queryTerms.ts';
import { NEUTRAL_WORDS } from './vocabulary.ts';

interface RankedFields {
  id: string;
  /** Normalized: the name first, then the aliases. */
  searchNames: string[];
  popularity: number;
  dietTag: DietTag | null;
}

export interface RankedFood<Candidate> {
  food: Candidate;
  cost: number;
}

const COST = {
  exactName: -10,
  /** A generic alias such as "biryani" must not put a meat dish first for a vegetarian. */
  exactAliasOutsideDiet: -0.5,
  alias: 0.1,
  completedLetter: 0.04,
  termInOtherName: 0.7,
  missingOptionalTerm: 0.4,
  missingTerm: 4.5,
  /** English and Hindi names end with the head noun: "quinoa khichdi" is a khichdi. */
  missingLastTerm: 4.9,
  extraWord: 0.7,
  extraNeutralWord: 0.15,
  /** USDA descriptions start with the head noun: "Cheese, edam". */
  extraFirstWord: 0.2,
  outsideDiet: 1.5,
};

/** Part of an alias says less than part of a name: "cake" is in "rice cake", an alias of idli. */
const ALIAS_EXTRA_WORDS_FACTOR = 1.8;
/** Indexed by popularity. */
const POPULARITY_COSTS = [0, 0, 0.4, 0.9, 2.4, 4.5];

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

/** Lists `words` with each adjacent pair joined, and with all joined: "vanilla icecream". */
function listCompoundSpellings(words: string[]): string[][] {
  const withJoinedPair = words
    .slice(1)
    .map((word, index) => words.toSpliced(index, 2, `${words[index]}${word}`));
  return [...withJoinedPair, [words.join('')]];
}

/** Splits each name into words, and adds its compound spellings if a term matches no word. */
function splitNames(searchNames: string[], terms: QueryTerm[]): string[][] {
  const names = searchNames.map((name) => name.split(' '));
  const isEveryTermMatched = terms.every(
    (term) => term.isOptional || names.some((words) => getLowestMatchCost(term, words) < Infinity),
  );
  return isEveryTermMatched ? names : [...names, ...names.flatMap(listCompoundSpellings)];
}

/** The cost of the name or alias that fits `terms` best. */
function getTextCost(terms: QueryTerm[], searchNames: string[]): number {
  const names = splitNames(searchNames, terms);
  const termCosts = terms.map((term) => {
    const costsByName = names.map((words) => getLowestMatchCost(term, words));
    const fallbackCost = Math.min(
      Math.min(...costsByName) + COST.termInOtherName,
      getMissingTermCost(term, terms),
    );
    return costsByName.map((cost) => Math.min(cost, fallbackCost));
  });
  const nameCosts = names.map((words, nameIndex) => {
    const extraWordsCost = getExtraWordsCost(terms, words);
    const baseCost =
      nameIndex === 0 ? extraWordsCost : extraWordsCost * ALIAS_EXTRA_WORDS_FACTOR + COST.alias;
    return termCosts.reduce((sum, costs) => sum + (costs[nameIndex] ?? 0), baseCost);
  });
  return Math.min(...nameCosts);
}

function getExactMatchCost(food: RankedFields, terms: QueryTerm[], isOutsideDiet: boolean): number {
  const nameIndex = food.searchNames.indexOf(terms.map(({ text }) => text).join(' '));
  if (nameIndex === -1 || food.popularity > MAX_CURATED_POPULARITY) return 0;
  return nameIndex > 0 && isOutsideDiet ? COST.exactAliasOutsideDiet : COST.exactName;
}

function getFoodCost(food: RankedFields, terms: QueryTerm[], diet: Diet): number {
  const isOutsideDiet = isExcludedByDiet(food.dietTag, diet);
  return (
    getTextCost(terms, food.searchNames) +
    getExactMatchCost(food, terms, isOutsideDiet) +
    (POPULARITY_COSTS[food.popularity] ?? 0) +
    (isOutsideDiet ? COST.outsideDiet : 0)
  );
}

/** Sorts `foods` by ascending cost: the distance from the query plus popularity and diet costs. */
export function rankFoods<Candidate extends RankedFields>(
  foods: Candidate[],
  terms: QueryTerm[],
  diet: Diet,
): RankedFood<Candidate>[] {
  return foods
    .map((food) => ({ food, cost: getFoodCost(food, terms, diet) }))
    .sort((first, second) => first.cost - second.cost || (first.food.id < second.food.id ? -1 : 1));
}
