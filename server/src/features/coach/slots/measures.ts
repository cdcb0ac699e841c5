import { convertNumberWords } from './numbers.ts';

/** Numbers that are not the requested amount: a rejected or former value, a time or a duration. */
const IRRELEVANT_NUMBER =
  /\b(?:not|from|instead of|than) \d[\d.]*(?: ?(?:ml|l|lit\w+|glass\w*|kg|calories)\b)?|\b\d[\d.]*(?: ?[a-z]+)? (?:is|was|feels) (?:way |a bit )?(?:too|not enough)\b|\b\d[\d.:]* ?(?:am|pm|baje|days?|weeks?|months?|hours?|minutes|years?)\b/g;

/** Dictation gives "sixteen fifty" and "seven fifty" as two numbers. */
const SPOKEN_HUNDREDS = /(?<![\d.:])\b(\d\d?) ([1-9]\d)\b(?![.:]\d)/g;

const ARTICLE_OF_UNIT =
  /\b(?:an?|another)(?= (?:\w+ )?(?:lit(?:re|er)|glass|cup|tumbler|mug|bottle))(?! \d)/g;

/** "A litre and a half", unless the half has a unit of its own. */
const UNIT_AND_A_HALF = /\b(\d+) ([a-z]+) and 0\.5\b(?! ?(?:l|lit\w+|glass|bottle|cup)\b)/g;

const STEP =
  /\b(?:by|add|extra|another) \d|\d[\d.]* ?(?:[a-z]+ )?(?:more|less|extra|fewer|off|lower|higher)\b/;

const MEASURE = /(\d+(?:\.\d+)?) ?(?:(?:more|big|large|small|full|tall|extra|fl) )*([a-z]*)/g;

export interface Measure {
  value: number;
  /** The word after the number; it may be no unit at all. */
  unit: string;
}

/** An absolute value, or with `direction` a step from the current one. */
export interface TargetChange {
  amount: number;
  direction?: 1 | -1;
}

/** Like `convertNumberWords`, and reads "a glass" as "1 glass". */
export function convertAmountWords(text: string): string {
  return convertNumberWords(text)
    .replace(SPOKEN_HUNDREDS, '$1$2')
    .replace(ARTICLE_OF_UNIT, '1')
    .replace(UNIT_AND_A_HALF, '$1.5 $2');
}

export function listMeasures(text: string): Measure[] {
  const relevantText = convertAmountWords(text).replace(IRRELEVANT_NUMBER, '');
  return [...relevantText.matchAll(MEASURE)].map(([, value, unit = '']) => ({
    value: Number(value),
    unit,
  }));
}

export function createTargetChange(text: string, amount: number): TargetChange {
  const digitText = convertAmountWords(text);
  if (!STEP.test(digitText) || /\bto \d/.test(digitText)) return { amount };
  const isDecrease = /\b(?:lower|reduce|decrease|drop|cut|down|off|less|fewer|kam)\b/.test(text);
  return { amount, direction: isDecrease ? -1 : 1 };
}
