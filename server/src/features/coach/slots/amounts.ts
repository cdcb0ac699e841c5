import { round } from 'es-toolkit';

import { createTargetChange, listMeasures, type TargetChange } from './measures.ts';

export const KG_PER_POUND = 0.45359237;

const POUNDS_PER_STONE = 14;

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
