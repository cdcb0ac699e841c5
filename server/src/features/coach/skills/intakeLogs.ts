import { upperFirst } from 'es-toolkit';

import { MealSchema } from '../../records/types/food.ts';
import type { DaySummary } from '../contextSchema.ts';
import {
  formatBullets,
  formatCount,
  formatDay,
  formatInteger,
  formatList,
  formatOnDay,
  formatWater,
  formatWeight,
} from '../formatting.ts';
import { ML_PER_GLASS } from '../slots/volumes.ts';
import { DAY_MENTION } from '../slots/calendar.ts';
import { type Nutrient, parseMeal, parseNutrient } from '../slots/keywords.ts';
import {
  createAnswer,
  findDay,
  findSlot,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';
import { findKnowledgeAnswer } from './knowledge.ts';
import { findLogDate } from './logging.ts';
import { formatAmount, formatNutrient, MACROS, NUTRIENTS } from './nutrients.ts';

const WEEK_MENTION =
  /\b(?:week|weekly|hafte|hafta|average|lately|recently|7 days|seven days|been (?:eating|drinking|sleeping))\b/;

/** The newest utterance that names a period decides between the week and one day. */
export function isAboutWeek(turn: Turn): boolean {
  const isWeek = findSlot(turn, (text) => {
    if (WEEK_MENTION.test(text)) return true;
    return text.match(DAY_MENTION) ? false : undefined;
  });
  return isWeek ?? false;
}

function getTarget({ context }: Turn, nutrient: Nutrient): number | undefined {
  const { targetField } = NUTRIENTS[nutrient];
  return targetField && context.profile?.[targetField];
}

/** Lists each day that has a value, oldest first. */
export function formatDailyValues(
  turn: Turn,
  formatValue: (day: DaySummary) => string | undefined,
): string {
  const days = (turn.context.days ?? []).toSorted((a, b) => a.date.localeCompare(b.date));
  return formatBullets(
    days.map((day) => {
      const value = formatValue(day);
      return value && `${upperFirst(formatDay(turn, day.date))}: ${value}`;
    }),
  );
}

function describeWeekIntake(turn: Turn, nutrient: Nutrient): string[] {
  const { week } = turn.context;
  const { name, dayField } = NUTRIENTS[nutrient];
  const averages: Partial<Record<Nutrient, number>> = {
    kcal: week?.averageKcal,
    protein: week?.averageProteinG,
  };
  const average = averages[nutrient];
  const target = getTarget(turn, nutrient);
  const dailyValues = formatDailyValues(turn, (day) =>
    day[dayField] === undefined ? undefined : formatAmount(nutrient, day[dayField]),
  );
  if (!dailyValues && average === undefined) {
    return [
      `I don't see any ${name} logged this week, so there's no daily average yet. Log a few meals and I'll compare it with your target.`,
    ];
  }
  const summary = joinSentences(
    average === undefined
      ? `Here's your ${name} on the days you logged this week.`
      : `This week your ${name} averaged **${formatAmount(nutrient, average)}** on the days you logged.`,
    target !== undefined && `Your target is ${formatAmount(nutrient, target)} a day.`,
  );
  return [summary, dailyValues];
}

function describeDayIntake(turn: Turn, nutrient: Nutrient, date: string): string {
  const { name, dayField } = NUTRIENTS[nutrient];
  const amount = findDay(turn, date)?.[dayField];
  const target = getTarget(turn, nutrient);
  const day = formatOnDay(turn, date);
  if (amount === undefined) {
    return joinSentences(
      `I don't see any ${name} logged ${day}.`,
      target === undefined
        ? `Once you log a meal, I can tell you how many ${NUTRIENTS[nutrient].unit.replace(/^g$/, 'grams')} you've eaten and what's left of your target.`
        : `Your target is **${formatNutrient(nutrient, target)}**${date === turn.today ? ', and all of it is left' : ''}.`,
    );
  }
  const total = `You logged **${formatNutrient(nutrient, amount)}** ${day}.`;
  if (target === undefined) return total;
  const difference = formatAmount(nutrient, Math.abs(target - amount));
  const targetText = `your ${formatAmount(nutrient, target)} target`;
  if (amount > target) {
    return `${total} That's ${difference} over ${targetText}${nutrient === 'protein' ? '. Well done' : ', and one day changes very little'}.`;
  }
  return `${total} ${date === turn.today ? `You have **${difference}** left of` : `That's ${difference} under`} ${targetText}.`;
}

export function describeMacros(turn: Turn, date: string): string[] {
  const day = findDay(turn, date);
  return MACROS.flatMap((macro) => {
    const { name, dayField } = NUTRIENTS[macro];
    const amount = day?.[dayField];
    const target = getTarget(turn, macro);
    if (amount === undefined) return [];
    return `${upperFirst(name)}: ${formatInteger(amount)}${target ? ` of ${formatInteger(target)}` : ''} g`;
  });
}

export const describeMeals: Skill = (turn) => {
  const date = findLogDate(turn);
  const askedMeal = findSlot(turn, parseMeal);
  const foods = findDay(turn, date)?.foods ?? [];
  const lines = (askedMeal ? [askedMeal] : MealSchema.options).flatMap((meal) => {
    const mealFoods = foods.filter((food) => food.meal === meal);
    if (mealFoods.length === 0) return [];
    const kcal = mealFoods.reduce((sum, food) => sum + food.kcal, 0);
    return `${upperFirst(meal)}: ${formatList(mealFoods.map(({ name }) => name))} (**${formatInteger(kcal)} kcal**)`;
  });
  return lines.length > 0
    ? createAnswer(`Here's the food you logged ${formatOnDay(turn, date)}:`, formatBullets(lines))
    : createAnswer(
        `I don't see any ${askedMeal ?? 'meals'} logged ${formatOnDay(turn, date)}. Tell me what you ate, and I'll work out the calories and log it.`,
      );
};

export const describeIntake: Skill = (turn) => {
  const nutrient = findSlot(turn, parseNutrient) ?? 'kcal';
  if (isAboutWeek(turn)) return createAnswer(...describeWeekIntake(turn, nutrient));
  if (
    nutrient === 'kcal' &&
    hasMention(turn, /\b(?:was|in|at) (?:my )?(?:breakfast|lunch|dinner)\b/)
  )
    return describeMeals(turn);
  const date = findLogDate(turn);
  const macroLines = nutrient === 'kcal' ? formatBullets(describeMacros(turn, date)) : undefined;
  const hint =
    macroLines === '' &&
    hasMention(turn, /\bmacros?\b/) &&
    'Your macros (protein, carbs and fat) will show up then too.';
  return createAnswer(joinSentences(describeDayIntake(turn, nutrient, date), hint), macroLines);
};

export const describeWater: Skill = (turn) => {
  const { profile, week } = turn.context;
  const goalMl = profile?.waterTargetMl;
  const goalText = goalMl !== undefined && `Your goal is ${formatWater(turn, goalMl)} a day.`;
  if (isAboutWeek(turn) && week?.averageWaterMl !== undefined) {
    return createAnswer(
      joinSentences(
        `This week you drank **${formatWater(turn, week.averageWaterMl)}** of water a day on average.`,
        goalText,
      ),
      formatDailyValues(turn, ({ waterMl }) =>
        waterMl === undefined ? undefined : formatWater(turn, waterMl),
      ),
    );
  }
  const date = findLogDate(turn);
  const ml = findDay(turn, date)?.waterMl;
  if (ml === undefined) {
    const period = isAboutWeek(turn) ? 'this week' : formatOnDay(turn, date);
    return createAnswer(
      joinSentences(
        `I don't see any water logged ${period}.`,
        goalText,
        'Tell me what you drank, in glasses or ml, and I’ll add it.',
      ),
    );
  }
  const total = `You drank **${formatWater(turn, ml)}** of water ${formatOnDay(turn, date)}`;
  if (goalMl === undefined) return createAnswer(`${total}.`);
  if (ml >= goalMl)
    return createAnswer(
      `${total}, which meets your ${formatWater(turn, goalMl)} goal. Nicely done.`,
    );
  const glasses = formatCount(Math.ceil((goalMl - ml) / ML_PER_GLASS), 'glass', 'glasses');
  return createAnswer(
    `${total}, of your ${formatWater(turn, goalMl)} goal. That's ${formatWater(turn, goalMl - ml)} ${date === turn.today ? 'left' : 'short'}, or about ${glasses}.`,
  );
};

export const describeTargets: Skill = (turn) => {
  const { kcalTarget, proteinG, carbG, fatG, waterTargetMl, targetWeightKg } =
    turn.context.profile ?? {};
  const isAboutWater = hasMention(turn, /\b(?:water|glasses|drink|hydration)\b/);
  if (isAboutWater && waterTargetMl) {
    return createAnswer(
      `Your water goal is **${formatWater(turn, waterTargetMl)}** a day, about ${formatInteger(waterTargetMl / ML_PER_GLASS)} glasses. The usual guide is 35 ml per kg of body weight, with more in the heat or when you train.`,
    );
  }
  if (targetWeightKg && hasMention(turn, /\b(?:goal|target) weight\b/)) {
    return createAnswer(`Your target weight is **${formatWeight(turn, targetWeightKg)}**.`);
  }
  if (proteinG && findSlot(turn, parseNutrient) === 'protein') {
    return createAnswer(
      `Your protein target is **${proteinG} g** a day, or about ${formatInteger(proteinG / 4)} g at each of three meals and a snack. The usual guide for active women is 1.6 g per kg of body weight.`,
    );
  }
  if (!kcalTarget || isAboutWater) {
    const isOwnTarget = hasMention(turn, /\bmy\b.*\b(?:targets?|goals?|budget)\b/);
    return (
      (isOwnTarget ? undefined : findKnowledgeAnswer(turn)) ??
      createAnswer(
        "I can't see your targets just now; you'll find them on Today. Your calorie target comes from your age, height, weight and activity, protein is 1.6 g per kg, and water is 35 ml per kg.",
      )
    );
  }
  return createAnswer(
    `Your calorie target is **${formatInteger(kcalTarget)} kcal** a day. Unless you set it yourself, it comes from your age, height, weight, activity and goal.`,
    formatBullets([
      proteinG !== undefined && `Protein: ${proteinG} g`,
      carbG !== undefined && `Carbs: ${carbG} g`,
      fatG !== undefined && `Fat: ${fatG} g`,
      waterTargetMl !== undefined && `Water: ${formatWater(turn, waterTargetMl)}`,
    ]),
  );
};
