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
  return convertNumberWords(text).replace(SPOKEN_HUNDREDS, '$1$2').replace(ARTICLE_OF_UNIT, '1');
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

/** Lists the volumes in `text` that have a unit. */
function listVolumes(text: string): number[] {
  const sizedContainer =
    /(?:(\d+) (?:x |(?:bottles?|glass(?:es)?)(?: of)?(?: water)?(?: of)?,? )?)?(\d[\d.]*) ?(ml|l|lit(?:re|er))\b(?: (?:water )?(?:bottle|glass)\w*)?/g;
  const sizedText = convertAmountWords(text).replace(
    sizedContainer,
    (match, count: string | undefined, size: string, unit: string) =>
      `${(/bottle|glass| x /.test(match) ? Number(count ?? 1) : 1) * Number(size)} ${unit}`,
  );
  return listMeasures(sizedText).flatMap(({ value, unit }) => {
    const unitMl = getWaterUnitMl(unit);
    return unitMl ? Math.round(value * unitMl) : [];
  });
}

/** Parses an amount drunk. Several amounts add up, and a small bare number counts glasses. */
export function parseWaterDrunk(text: string): number | undefined {
  const volumes = listVolumes(text);
  if (volumes.length > 0) return volumes.reduce((sum, ml) => sum + ml);
  const value = listMeasures(text)[0]?.value;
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

/** Parses a daily water goal in ml. A bare number is litres, glasses or ml, by its size. */
export function parseWaterGoal(text: string): TargetChange | undefined {
  // In "3 litres is too much, down to 2", the goal is the number after "to".
  const goalText = /\b(?:to|make it) \d.*/.exec(convertAmountWords(text))?.[0] ?? text;
  const volume = listVolumes(goalText).at(-1);
  if (volume !== undefined) return createTargetChange(text, volume);
  const value = listMeasures(goalText).at(-1)?.value;
  if (value === undefined) return undefined;
  if (value <= MAX_BARE_LITRES) return createTargetChange(text, Math.round(value * 1000));
  return createTargetChange(
    text,
    Math.round(value <= MAX_BARE_GLASSES ? value * ML_PER_GLASS : value),
  );
}

export function parseKcal(text: string): TargetChange | undefined {
  const measure = listMeasures(text).findLast(
    ({ value, unit }) => value >= 25 && !/^(?:g|kgs?|grams?)$/.test(unit),
  );
  return measure && createTargetChange(text, Math.round(measure.value));
}

/** Parses a body weight in kg, to 0.1 kg. A number with no unit is in `defaultUnit`. */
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
  return isPounds ? Number((measure.value * KG_PER_POUND).toFixed(1)) : measure.value;
}
