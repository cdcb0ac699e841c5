import { isEqual, round, sumBy } from 'es-toolkit';
import type { z } from 'zod';

import type { FoodPortionSchema } from '../../records/types/food.ts';
import { formatDecimal, formatInteger } from '../formatting.ts';
import type { Turn } from '../turn.ts';
import type { Utterance } from '../understanding/analyzer.ts';
import { type FoodMention, parseFoodMentions } from './foodMentions.ts';
import { type MatchedFood, matchFoods } from './foodNames.ts';

const DEFAULT_GRAMS = 100;

/** A larger number with no unit is a weight ("rice 150"), not a count. */
const MAX_COUNT = 40;

const MEASURED_UNITS = new Set(['g', 'kg', 'ml', 'litre', 'oz']);
const DISH_LABEL = /^(?:katori|bowl|plate)$/;
const CONTAINER_LABEL = /\b(?:katori|bowl|plate|cup|glass|handful|tbsp|tsp|oz|serving)\b/;

export type Portion = z.infer<typeof FoodPortionSchema> & { grams: number };

interface ResolvedFoods {
  portions: Portion[];
  unknownNames: string[];
}

function scaleNutrient(per100g: number, grams: number): number {
  return round((per100g * grams) / 100, 1);
}

export function createPortion(food: MatchedFood, grams: number, unit?: Portion['unit']): Portion {
  const { kcal, protein, carb, fat, fibre, ironMg, calciumMg } = food.per100g;
  return {
    foodId: food.id,
    name: food.name,
    grams: round(grams, 1),
    kcal: scaleNutrient(kcal ?? 0, grams),
    protein: scaleNutrient(protein, grams),
    carb: scaleNutrient(carb, grams),
    fat: scaleNutrient(fat, grams),
    fibre: fibre == null ? null : scaleNutrient(fibre, grams),
    ironMg: ironMg == null ? null : scaleNutrient(ironMg, grams),
    calciumMg: calciumMg == null ? null : scaleNutrient(calciumMg, grams),
    unit,
    source: food.source,
  };
}

export function sumNutrient(portions: Portion[], nutrient: 'kcal' | 'protein'): number {
  return sumBy(portions, (portion) => portion[nutrient]);
}

/** Returns, for example, "2 × katori, 300 g". */
export function describeAmount({ grams, unit }: Portion): string {
  const weight = `${formatInteger(grams)} g`;
  return unit ? `${formatDecimal(grams / unit.grams)} × ${unit.label}, ${weight}` : weight;
}

/** "10 almonds" counts pieces, whereas "almonds" and "2 dal" count the typical serving. */
function selectUnit(
  { servingUnits }: MatchedFood,
  { unit, quantity = 1 }: FoodMention,
): Portion['unit'] {
  if (unit) {
    const ownUnit = servingUnits.find(({ label }) => label.split(/\W+/).includes(unit.label));
    // A bowl of one food weighs several times a bowl of another, so the typical serving is closer.
    const dishUnit = DISH_LABEL.test(unit.label)
      ? servingUnits.find(({ label }) => /katori|bowl|plate|cup|serving/.test(label))
      : undefined;
    return ownUnit ?? dishUnit ?? unit;
  }
  const pieceUnit = servingUnits.find(({ label }) => !CONTAINER_LABEL.test(label));
  return (quantity > 1 ? pieceUnit : undefined) ?? servingUnits[0];
}

function measurePortion(food: MatchedFood, mention: FoodMention): Portion {
  const { quantity = 1, unit } = mention;
  if (unit && MEASURED_UNITS.has(unit.label)) return createPortion(food, quantity * unit.grams);
  if (!unit && quantity > MAX_COUNT) return createPortion(food, quantity);
  const servingUnit = selectUnit(food, mention);
  return createPortion(food, quantity * (servingUnit?.grams ?? DEFAULT_GRAMS), servingUnit);
}

async function resolveMentions(turn: Turn, mentions: FoodMention[]): Promise<ResolvedFoods> {
  const result: ResolvedFoods = { portions: [], unknownNames: [] };
  for (const mention of mentions) {
    const [food, ...otherFoods] = await matchFoods(turn, mention.words);
    if (food) result.portions.push(measurePortion(food, mention));
    else result.unknownNames.push(mention.words.join(' '));
    result.portions.push(
      ...otherFoods.map((otherFood) => measurePortion(otherFood, { words: [] })),
    );
  }
  return result;
}

/** Applies a follow-up that names no food, such as "make it 3", to the amount of `mention`. */
function amendMention(mention: FoodMention, { literalText }: Utterance): FoodMention {
  const [amendment] = parseFoodMentions(
    `${literalText.replace(/[^\w. ]/g, '')} ${mention.words.join(' ')}`,
  );
  if (amendment?.quantity === undefined) return mention;
  return { ...mention, ...amendment };
}

/** Applies a follow-up to the foods before it. One that names another food replaces them all. */
function amendMentions(mentions: FoodMention[], followUp: Utterance): FoodMention[] {
  const newMentions = parseFoodMentions(followUp.literalText);
  if (newMentions.length === 0) {
    return mentions.map((mention, index) =>
      index === 0 ? amendMention(mention, followUp) : mention,
    );
  }
  const findAmendment = (mention: FoodMention): FoodMention | undefined =>
    newMentions.find(({ words }) => isEqual(words, mention.words));
  return mentions.filter(findAmendment).length === newMentions.length
    ? mentions.map((mention) => findAmendment(mention) ?? mention)
    : newMentions;
}

/** Resolves the foods that the utterances name, each amending the ones before it. */
export function findPortions(turn: Turn): Promise<ResolvedFoods> {
  return resolveMentions(turn, turn.utterances.reduceRight(amendMentions, []));
}
