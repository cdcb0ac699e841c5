import measureDistance from 'damerau-levenshtein';

import { getSynonyms, OPTIONAL_WORDS } from './vocabulary.ts';

/** One element of the result of the SQL function `expand_food_query`. */
export interface ExpandedTerm {
  text: string;
  key: string;
  candidates: [word: string, phoneticKey: string, popularity: number][];
  compounds: string[];
}

export interface QueryTerm {
  text: string;
  isOptional: boolean;
  /** The vocabulary words that the term may stand for, each with the cost of assuming so. */
  wordCosts: Map<string, number>;
  /** The cost of matching the start of a longer word; null if the term is not used as a prefix. */
  prefixCost: number | null;
}

const COST = {
  plural: 0.1,
  compound: 0.15,
  transliteration: 0.3,
  synonym: 0.5,
  prefix: 0.8,
  typo: 0.9,
  firstLetterTypo: 0.4,
  transliteratedPrefix: 1.4,
  prefixThatIsAWord: 1.6,
};

const MAX_CURATED_POPULARITY = 3;
const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 6;
const MIN_INNER_PREFIX_LENGTH = 3;
const QUANTITY = /^\d+(g|gms?|ml)?$/;

function getTypoCost(term: ExpandedTerm, word: string, key: string): number {
  const wordDistance = measureDistance(term.text, word).steps;
  const typoCount = Math.min(wordDistance, measureDistance(term.key, key).steps + 0.2);
  const minLength = typoCount < 2 ? MIN_LENGTH_FOR_ONE_TYPO : MIN_LENGTH_FOR_TWO_TYPOS;
  if (typoCount >= 3 || term.text.length < minLength) return Infinity;
  return typoCount * COST.typo + (key[0] === term.key[0] ? 0 : COST.firstLetterTypo);
}

function isPluralOf(plural: string, singular: string): boolean {
  return [`${singular}s`, `${singular}es`, singular.replace(/y$/, 'ies')].includes(plural);
}

function getWordCost(term: ExpandedTerm, word: string, key: string): number {
  if (word === term.text) return 0;
  if (isPluralOf(word, term.text) || isPluralOf(term.text, word)) return COST.plural;
  if (key === term.key) return COST.transliteration;
  const completionCost = key.startsWith(term.key) ? COST.transliteratedPrefix : Infinity;
  return Math.min(completionCost, getTypoCost(term, word, key));
}

function getWordCosts(term: ExpandedTerm, previousTerm?: ExpandedTerm): Map<string, number> {
  const wordCosts = new Map([[term.text, 0]]);
  const addWord = (word: string, cost: number): void => {
    if (cost < (wordCosts.get(word) ?? Infinity)) wordCosts.set(word, cost);
  };

  for (const [word, key] of term.candidates) addWord(word, getWordCost(term, word, key));
  for (const [word, cost] of [...wordCosts]) {
    for (const synonym of getSynonyms(word)) addWord(synonym, cost + COST.synonym);
  }
  for (const word of [...term.compounds, ...(previousTerm?.compounds ?? [])]) {
    addWord(word, COST.compound);
  }
  return wordCosts;
}

function getPrefixCost(term: ExpandedTerm, isLastTerm: boolean): number | null {
  const isCuratedWord = term.candidates.some(
    ([word, , popularity]) => word === term.text && popularity <= MAX_CURATED_POPULARITY,
  );
  if (isLastTerm) return isCuratedWord ? COST.prefixThatIsAWord : COST.prefix;
  return isCuratedWord || term.text.length < MIN_INNER_PREFIX_LENGTH ? null : COST.prefix;
}

/** Assigns a cost to every reading of each term. At least one returned term is required. */
export function toQueryTerms(expandedTerms: ExpandedTerm[]): QueryTerm[] {
  const isOptional = ({ text }: ExpandedTerm): boolean =>
    OPTIONAL_WORDS.has(text) || QUANTITY.test(text);
  const hasRequiredTerm = !expandedTerms.every(isOptional);

  return expandedTerms.map((term, index) => ({
    text: term.text,
    isOptional: hasRequiredTerm && isOptional(term),
    wordCosts: getWordCosts(term, expandedTerms[index - 1]),
    prefixCost: getPrefixCost(term, index === expandedTerms.length - 1),
  }));
}
