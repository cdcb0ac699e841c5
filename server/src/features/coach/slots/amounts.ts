import { round, sum } from 'es-toolkit';

import { convertNumberWords } from './numbers.ts';

export const ML_PER_GLASS = 250;
export const ML_PER_FLUID_OUNCE = 29.5735;
export const KG_PER_POUND = 0.45359237;

const POUNDS_PER_STONE = 14;
const MAX_BARE_LITRES = 6;
const MAX_BARE_GLASSES = 20;

const WATER_UNITS: [pattern: RegExp, ml: number][] = [
  [/^(?:ml|mls|millilit\w+)$/, 1],
  [/^(?:l|lt|ltrs?|lit(?:re|er)s?)$/, 1000],
  [/^(?:glass(?:es)?|gilaa?s|cups?|tumblers?|mugs?)$/, ML_PER_GLASS],
  [/^(?:bottles?|botal)$/, 500],
  [/^(?:oz|ounces?)$/, ML_PER_FLUID_OUNCE],
];

/** Numbers that are not the requested amount: a rejected or former value, a time or a duration. */
const IRRELEVANT_NUMBER =
  /\b(?:not|from|instead of|than) \d[\d.]*(?: ?(?:ml|l|lit\w+|glass\w*|kg|calories)\b)?|\b\d[\d.]*(?: ?[a-z]+)? (?:is|was|feels) (?:way |a bit )?(?:too|not enough)\b|\b\d[\d.:]* ?(?:am|pm|baje|days?|weeks?|months?|hours?|minutes|years?)\b/g;

/** Dictation gives "sixteen fifty" and "seven fifty" as two numbers. */
const SPOKEN_HUNDREDS = /(?<![\d.:])\b(\d\d?) ([1-9]\d)\b(?![.:]\d)/g;

const ARTICLE_OF_UNIT =
  /\b(?:an?|another)(?= (?:\w+ )?(?:lit(?:re|er)|glass|cup|tumbler|mug|bottle))(?! \d)/g;

/** "A litre and a half", unless the half has a unit of its own. */
const UNIT_AND_A_HALF = /\b(\d+) ([a-z]+) and 0\.5\b(?! ?(?:l|lit\w+|glass|bottle|cup)\b)/g;

const CONTAINER = '(?:bottle|glass|cup|mug|tumbler)\\w*';
const COUNT = '(\\d[\\d.]*)';
const SIZE = '(\\d[\\d.]*) ?(ml|l|lit(?:re|er)s?)\\b';

/** Each captures a count, a size and the size's unit. */
const SIZED_CONTAINERS = [
  `${COUNT} x ?${SIZE}`,
  `${COUNT} ${SIZE}(?: water)? ${CONTAINER}`,
  `${COUNT}(?: \\w+)? ${CONTAINER}(?: of)?(?: water)?(?: of)? ${SIZE}`,
  `${COUNT}(?: \\w+)? ${CONTAINER}\\D*?${SIZE}(?= each)`,
  `${COUNT}(?: \\w+)? ${CONTAINER}\\D*? (?:is|holds|are|each) ${SIZE}`,
].map((source) => new RegExp(source, 'g'));

const STEP =
  /\b(?:by|add|extra|another) \d|\d[\d.]* ?(?:[a-z]+ )?(?:more|less|extra|fewer|off|lower|higher)\b/;

const MEASURE = /(\d+(?:\.\d+)?) ?(?:(?:more|big|large|small|full|tall|extra|fl) )*([a-z]*)/g;

interface Measure {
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
function convertAmountWords(text: string): string {
  return convertNumberWords(text)
    .replace(SPOKEN_HUNDREDS, '$1$2')
    .replace(ARTICLE_OF_UNIT, '1')
    .replace(UNIT_AND_A_HALF, '$1.5 $2');
}

function listMeasures(text: string): Measure[] {
  const relevantText = convertAmountWords(text).replace(IRRELEVANT_NUMBER, '');
  return [...relevantText.matchAll(MEASURE)].map(([, value, unit = '']) => ({
    value: Number(value),
    unit,
  }));
}

function getWaterUnitMl(unit: string): number | undefined {
  return WATER_UNITS.find(([pattern]) => pattern.test(unit))?.[1];
}

/** Rewrites a count of containers of a stated size as one volume. */
function multiplyContainers(text: string): string {
  return SIZED_CONTAINERS.reduce(
    (result, pattern) =>
      result.replace(
        pattern,
        (_match, count: string, size: string, unit: string) =>
          `${Number(count) * Number(size)} ${unit}`,
      ),
    convertAmountWords(text),
  );
}

function convertToMl({ value, unit }: Measure): number | undefined {
  const unitMl = getWaterUnitMl(unit);
  return unitMl && Math.round(value * unitMl);
}

/** Parses an amount drunk. Several amounts add up, and a small bare number counts glasses. */
export function parseWaterDrunk(text: string): number | undefined {
  const measures = listMeasures(multiplyContainers(text));
  const volumes = measures.flatMap((measure) => convertToMl(measure) ?? []);
  if (volumes.length > 0) return sum(volumes);
  const value = measures[0]?.value;
  if (value === undefined)
    return text
      .split(' ')
      .map(getWaterUnitMl)
      .find((ml) => ml && ml >= ML_PER_GLASS);
  return Math.round(value <= MAX_BARE_GLASSES ? value * ML_PER_GLASS : value);
}

function createTargetChange(text: string, amount: number): TargetChange {
  const digitText = convertAmountWords(text);
  if (!STEP.test(digitText) || /\bto \d/.test(digitText)) return { amount };
  const isDecrease = /\b(?:lower|reduce|decrease|drop|cut|down|off|less|fewer|kam)\b/.test(text);
  return { amount, direction: isDecrease ? -1 : 1 };
}

/** Parses a daily water goal in ml from the last amount. A bare number is litres, glasses or ml, by its size. */
export function parseWaterGoal(text: string): TargetChange | undefined {
  // In "make it 2 litres, I never reach 3", the goal is the amount after the verb.
  const sizedText = multiplyContainers(text);
  const statedGoal = /\b(?:to|make it) \d[\d.]* ?[a-z]*/.exec(sizedText)?.[0];
  const measure = listMeasures(statedGoal ?? sizedText).findLast(
    ({ unit }) => !/^(?:kgs?|kilo\w*|degrees?|times)$/.test(unit),
  );
  if (!measure) return undefined;
  const { value } = measure;
  const bareUnitMl = value <= MAX_BARE_LITRES ? 1000 : value <= MAX_BARE_GLASSES ? ML_PER_GLASS : 1;
  return createTargetChange(text, convertToMl(measure) ?? Math.round(value * bareUnitMl));
}

export function parseKcal(text: string): TargetChange | undefined {
  const measure = listMeasures(text).findLast(
    ({ value, unit }) => value >= 25 && !/^(?:g|kgs?|grams?)$/.test(unit),
  );
  return measure && createTargetChange(text, Math.round(measure.value));
}

/** Parses a body weight in kg, precise to 0.1 of `defaultUnit`, which a bare number is in. */
export function parseWeightKg(text: string, defaultUnit: 'kg' | 'lb'): number | undefined {
  const measures = listMeasures(text);
  const stoneIndex = measures.findIndex(({ unit }) => /^(?:st|stones?)$/.test(unit));
  const stones = measures[stoneIndex];
  // In "down 2 kg to 64", the weight is the last number that could be one.
  const measure = stones
    ? {
        value: stones.value * POUNDS_PER_STONE + (measures[stoneIndex + 1]?.value ?? 0),
        unit: 'lb',
      }
    : measures.findLast(({ value }) => value >= 20);
  if (!measure) return undefined;
  const isKg = /^(?:kgs?|kilo\w*)$/.test(measure.unit);
  const isPounds = /^(?:lbs?|pounds?)$/.test(measure.unit) || (!isKg && defaultUnit === 'lb');
  return isPounds
    ? round(measure.value * KG_PER_POUND, defaultUnit === 'lb' ? 2 : 1)
    : measure.value;
}
