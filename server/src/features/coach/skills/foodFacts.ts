import { formatBullets, formatInteger, formatList } from '../formatting.ts';
import { type Nutrient, parseNutrient } from '../slots/keywords.ts';
import { describeAmount, findPortions, type Portion, sumNutrient } from '../slots/portions.ts';
import {
  createAnswer,
  createClarification,
  findDay,
  findSlot,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';
import { findKnowledgeAnswer, findKnowledgeText, isEntryAbout } from './knowledge.ts';
import { formatNutrient, MACROS, NUTRIENTS } from './nutrients.ts';

const COMPARISON = /\b(?:vs|versus|or|than|compare\w*|which)\b/;
const JUDGEMENT = /\b(?:healthy|healthier|good|bad|better|ok|okay|fattening)\b/;
const PERMISSION = /\b(?:(?:can|could|may) i|allowed|room for|for me|sakti)\b/;

function describeBudgetFit(turn: Turn, portion: Portion): string | undefined {
  const kcalTarget = turn.context.profile?.kcalTarget;
  if (kcalTarget === undefined) return undefined;
  const remainingKcal = kcalTarget - (findDay(turn, turn.today)?.kcal ?? 0);
  return portion.kcal <= remainingKcal
    ? `It fits in the **${formatInteger(remainingKcal)} kcal** that you have left today.`
    : "It would take you over today's target, and that's okay now and then. Your week matters more than one day.";
}

function describePortion(portion: Portion, nutrient: Nutrient): string {
  const subject = `${portion.name} (${describeAmount(portion)})`;
  const amount = portion[nutrient];
  const otherAmounts = formatList(
    (['kcal', ...MACROS] as const)
      .filter((other) => other !== nutrient)
      .map((other) => formatNutrient(other, portion[other])),
  );
  return amount == null
    ? `${subject} has ${otherAmounts}. I have no ${NUTRIENTS[nutrient].name} value for it.`
    : `${subject} has about **${formatNutrient(nutrient, amount)}**, with ${otherAmounts}.`;
}

function comparePortions(portions: Portion[], nutrient: Nutrient): string | undefined {
  if (portions.some((portion) => portion[nutrient] == null)) return undefined;
  const getDensity = (portion: Portion): number => (100 * (portion[nutrient] ?? 0)) / portion.grams;
  const densities = portions
    .toSorted((a, b) => getDensity(b) - getDensity(a))
    .map((portion) => `${portion.name} has ${formatNutrient(nutrient, getDensity(portion))}`);
  return `Per 100 g, ${formatList(densities)}.`;
}

export const describeFoods: Skill = async (turn) => {
  const { portions, unknownNames } = await findPortions(turn);
  const [firstPortion] = portions;
  if (!firstPortion) {
    const missingText =
      unknownNames.length > 0 && `I couldn't find “${unknownNames.join(', ')}” in the food list.`;
    return (
      findKnowledgeAnswer(turn) ??
      createClarification(
        joinSentences(missingText, 'Which food would you like the calories and protein for?'),
      )
    );
  }
  const nutrient = findSlot(turn, parseNutrient) ?? 'kcal';
  const advice =
    hasMention(turn, JUDGEMENT) && isEntryAbout(turn, firstPortion.name) && findKnowledgeText(turn);
  if (portions.length === 1) {
    const isRecipe = firstPortion.source === 'ritu';
    return createAnswer(
      joinSentences(
        describePortion(firstPortion, nutrient),
        isRecipe && 'Calories vary with the recipe and the portion.',
      ),
      hasMention(turn, PERMISSION) && describeBudgetFit(turn, firstPortion),
      advice,
    );
  }
  return createAnswer(
    formatBullets(portions.map((portion) => describePortion(portion, nutrient))),
    hasMention(turn, COMPARISON)
      ? comparePortions(portions, nutrient)
      : `Together that's **${formatNutrient('kcal', sumNutrient(portions, 'kcal'))}** and ${formatNutrient('protein', sumNutrient(portions, 'protein'))}.`,
    advice,
  );
};
