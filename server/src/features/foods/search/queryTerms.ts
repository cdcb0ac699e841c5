import measureDistance from 'damerau-levenshtein';

import { MAX_CURATED_POPULARITY } from '../catalogueFood.ts';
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
  correctingAPrefix: 0.6,
  correctingACuratedWord: 0.8,
  /** Multiplied by the word's popularity value minus 3, to exceed its foods' popularity cost. */
  correctingAReferenceWord: 2.5,
};

export const MAX_COST_WITHOUT_TYPO = COST.prefix;

const MAX_SEEDED_POPULARITY = 5;
const MAX_WORDS_PER_TERM = 10;
const MIN_LENGTH_FOR_TWO_TYPOS = 5;
const MIN_INNER_PREFIX_LENGTH = 3;
const NUMBER = /^\d+$/;

function isPluralOf(plural: string, singular: string): boolean {
  return [`${singular}s`, `${singular}es`, singular.replace(/y$/, 'ies')].includes(plural);
}

function differsOnlyInNumber(first: string, second: string): boolean {
  return first === second || isPluralOf(first, second) || isPluralOf(second, first);
}

/** The popularity of the term, singular or plural, as a vocabulary word; Infinity if it is none. */
function getTermPopularity(term: ExpandedTerm): number {
  const forms = term.candidates.filter(([word]) => differsOnlyInNumber(word, term.text));
  return Math.min(...forms.map(([, , popularity]) => popularity));
}

/** A term that is a word, or the start of a curated word, is less likely to be a typo. */
function getCorrectionSurcharge(term: ExpandedTerm): number {
  const termPopularity = getTermPopularity(term);
  if (termPopularity <= MAX_CURATED_POPULARITY) return COST.correctingACuratedWord;
  if (termPopularity <= MAX_SEEDED_POPULARITY) {
    return (termPopularity - MAX_CURATED_POPULARITY) * COST.correctingAReferenceWord;
  }
  const isPrefix = term.candidates.some(
    ([word, , popularity]) => popularity <= MAX_CURATED_POPULARITY && word.startsWith(term.text),
  );
  return isPrefix ? COST.correctingAPrefix : 0;
}

function getMaxTypoCount(term: ExpandedTerm): number {
  if (term.text.length === 1) return 0;
  if (getTermPopularity(term) <= MAX_SEEDED_POPULARITY) return 1.25;
  return term.text.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1.5 : 2.5;
}

function getTypoCost(term: ExpandedTerm, word: string, key: string): number {
  const wordDistance = measureDistance(term.text, word).steps;
  const keyDistance = measureDistance(term.key, key).steps;
  // A difference that the keys absorb counts as a fraction of a typo.
  const typoCount = Math.min(wordDistance, keyDistance + 0.25 * (wordDistance - keyDistance));
  if (typoCount > getMaxTypoCount(term)) return Infinity;
  return typoCount * COST.typo + (key[0] === term.key[0] ? 0 : COST.firstLetterTypo);
}

function getWordCost(term: ExpandedTerm, word: string, key: string): number {
  if (word === term.text) return 0;
  if (differsOnlyInNumber(word, term.text)) return COST.plural;
  if (key === term.key) return COST.transliteration;
  const completionCost = key.startsWith(term.key) ? COST.transliteratedPrefix : Infinity;
  return Math.min(completionCost, getTypoCost(term, word, key)) + getCorrectionSurcharge(term);
}

function getWordCosts(term: ExpandedTerm, previousTerm?: ExpandedTerm): Map<string, number> {
  const wordCosts = new Map([[term.text, 0]]);
  const addWord = (word: string, cost: number): void => {
    if (cost < (wordCosts.get(word) ?? Infinity)) wordCosts.set(word, cost);
  };

  const closestWords = term.candidates
    .map(([word, key]) => ({ word, cost: getWordCost(term, word, key) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_WORDS_PER_TERM);
  for (const { word, cost } of closestWords) addWord(word, cost);
  for (const [word, cost] of [...wordCosts]) {
    for (const synonym of getSynonyms(word)) addWord(synonym, cost + COST.synonym);
  }
  for (const word of [...term.compounds, ...(previousTerm?.compounds ?? [])]) {
    addWord(word, COST.compound);
  }
  return wordCosts;
}

function getPrefixCost(term: ExpandedTerm, isLastTerm: boolean): number | null {
  const isCuratedWord = getTermPopularity(term) <= MAX_CURATED_POPULARITY;
  if (isLastTerm) return isCuratedWord ? COST.prefixThatIsAWord : COST.prefix;
  return isCuratedWord || term.text.length < MIN_INNER_PREFIX_LENGTH ? null : COST.prefix;
}

/** Assigns a cost to every reading of each term. At least one returned term is required. */
export function toQueryTerms(expandedTerms: ExpandedTerm[]): QueryTerm[] {
  const isOptional = ({ text }: ExpandedTerm): boolean =>
    OPTIONAL_WORDS.has(text) || NUMBER.test(text);
  const hasRequiredTerm = !expandedTerms.every(isOptional);

  return expandedTerms.map((term, index) => {
    const isTermOptional = hasRequiredTerm && isOptional(term);
    // An optional word is not corrected: "katori" is a unit and not a misspelled "kachori".
    const correctedTerm = isTermOptional ? { ...term, candidates: [] } : term;
    return {
      text: term.text,
      isOptional: isTermOptional,
      wordCosts: getWordCosts(correctedTerm, expandedTerms[index - 1]),
      prefixCost: getPrefixCost(term, index === expandedTerms.length - 1),
    };
  });
}
