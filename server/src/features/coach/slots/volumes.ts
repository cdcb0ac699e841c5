import { sum } from 'es-toolkit';

import {
  convertAmountWords,
  createTargetChange,
  listMeasures,
  type Measure,
  type TargetChange,
} from './measures.ts';

export const ML_PER_GLASS = 250;
export const ML_PER_FLUID_OUNCE = 29.5735;

const MAX_BARE_LITRES = 6;
const MAX_BARE_GLASSES = 20;

const WATER_UNITS: [pattern: RegExp, ml: number][] = [
  [/^(?:ml|mls|millilit\w+)$/, 1],
  [/^(?:l|lt|ltrs?|lit(?:re|er)s?)$/, 1000],
  [/^(?:glass(?:es)?|gilaa?s|cups?|tumblers?|mugs?)$/, ML_PER_GLASS],
  [/^(?:bottles?|botal)$/, 500],
  [/^(?:oz|ounces?)$/, ML_PER_FLUID_OUNCE],
];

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

/** A small number with no unit counts glasses, and a larger one ml. */
function convertBareNumberToMl(value: number): number {
  return Math.round(value <= MAX_BARE_GLASSES ? value * ML_PER_GLASS : value);
}

/** Parses an amount drunk. Several amounts add up. */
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
  return convertBareNumberToMl(value);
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
  const bareMl = value <= MAX_BARE_LITRES ? Math.round(value * 1000) : convertBareNumberToMl(value);
  return createTargetChange(text, convertToMl(measure) ?? bareMl);
}
