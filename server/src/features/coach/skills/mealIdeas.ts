import { z } from 'zod';

import { type Diet, isExcludedByDiet } from '../../foods/diets.ts';
import { MealSchema } from '../../records/types/food.ts';
import { readDataFile } from '../dataFiles.ts';
import { formatBullets, formatInteger } from '../formatting.ts';
import { parseKcal } from '../slots/amounts.ts';
import { createKeywordParser, getMealAtHour, type Meal, parseMeal } from '../slots/keywords.ts';
import { createPortion, sumNutrient } from '../slots/portions.ts';
import {
  createAnswer,
  findDay,
  findSlot,
  hasMention,
  joinSentences,
  type Skill,
  type Turn,
} from '../turn.ts';
import { splitWords } from '../understanding/normalization.ts';
import { answerFromKnowledge, findKnowledgeText, MIN_SPECIFIC_SCORE } from './knowledge.ts';

const IDEA_COUNT = 3;
const DEFAULT_KCAL_TARGET = 1800;
const SMALL_SNACK_KCAL = 150;
const MEAL_SHARES: Record<Meal, number> = {
  breakfast: 0.25,
  lunch: 0.32,
  snack: 0.12,
  dinner: 0.31,
};

const MealIdeaSchema = z.strictObject({
  name: z.string(),
  meals: z.array(MealSchema),
  /** Grams by catalogue food id. */
  foods: z.record(z.string(), z.number()),
});

export const MEAL_IDEAS = readDataFile('mealIdeas.yaml', z.array(MealIdeaSchema));

interface MeasuredIdea {
  name: string;
  meals: Meal[];
  kcal: number;
  protein: number;
}

const parseDiet = createKeywordParser<Diet>({
  vegan: 'vegan|plant[ -]based|dairy[ -]free',
  non_veg: 'non[ -]?veg\\w*|(?<!no |without |eat )(?:chicken|fish|mutton)',
  eggetarian: 'eggetarian',
  veg: 'veg|veggie|vegetarian|no meat|meatless',
});

const MAIN_INGREDIENT =
  /\b(?:chicken|fish|egg|paneer|tofu|dal|oats|rice|soya|chana|rajma|salad|soup|dosa|idli|curd|yogurt|fruit)/g;
const EXCLUSION =
  /\b(?:no|not|without|hate|allergic to|dont (?:eat|like|want|have))\b(?: \w+){1,2}/g;

/** Computes the nutrients of each idea whose foods all exist and fit `diet`. */
async function measureIdeas(turn: Turn, diet: Diet): Promise<MeasuredIdea[]> {
  const foods = await turn.catalogue.findFoods(
    MEAL_IDEAS.flatMap((idea) => Object.keys(idea.foods)),
  );
  const allowedFoods = new Map(
    foods
      .filter(({ dietTag }) => dietTag !== null && !isExcludedByDiet(dietTag, diet))
      .map((food) => [food.id, food]),
  );
  return MEAL_IDEAS.flatMap(({ name, meals, foods: gramsById }) => {
    const portions = Object.entries(gramsById).flatMap(([id, grams]) => {
      const food = allowedFoods.get(id);
      return food ? createPortion(food, grams) : [];
    });
    if (portions.length < Object.keys(gramsById).length) return [];
    return {
      name,
      meals,
      kcal: sumNutrient(portions, 'kcal'),
      protein: sumNutrient(portions, 'protein'),
    };
  });
}

/** Orders the ideas for `meal`: asked-for ingredients, then closeness to `budgetKcal`, then protein. */
function rankIdeas(
  turn: Turn,
  ideas: MeasuredIdea[],
  meal: Meal,
  budgetKcal: number,
): MeasuredIdea[] {
  const text = turn.utterances.map(({ englishText }) => englishText).join(' , ');
  const excludedWords = splitWords(text.match(EXCLUSION)?.join(' ') ?? '').flatMap((word) =>
    /^(?:no|not|or|to|and|for|dont|eat|with)$/.test(word) || word.length < 3
      ? []
      : word.replace(/s$/, ''),
  );
  const requestedWords = text.replace(EXCLUSION, '').match(MAIN_INGREDIENT) ?? [];
  const proteinWeight = hasMention(turn, /\bprotein\b/) ? 6 : 1.5;
  const lastReply = turn.context.messages?.at(-1)?.text ?? '';

  function computeCost({ name, kcal, protein }: MeasuredIdea): number {
    const kcalError = (kcal - budgetKcal) / budgetKcal;
    return (
      (kcalError > 0 ? 0.5 + 4 * kcalError : -kcalError) -
      (proteinWeight * 4 * protein) / kcal -
      (requestedWords.some((word) => name.toLowerCase().includes(word)) ? 2 : 0) +
      (lastReply.includes(name) ? 3 : 0)
    );
  }

  return ideas
    .filter(
      ({ name, meals }) =>
        meals.includes(meal) && !excludedWords.some((word) => name.toLowerCase().includes(word)),
    )
    .sort((a, b) => computeCost(a) - computeCost(b));
}

function formatIdea({ name, kcal, protein }: MeasuredIdea): string {
  return `**${name}**: ${formatInteger(kcal)} kcal, ${formatInteger(protein)} g protein`;
}

export const suggestMeals: Skill = async (turn) => {
  const { kcalTarget, proteinG, diet: profileDiet } = turn.context.profile ?? {};
  const diet = findSlot(turn, parseDiet) ?? profileDiet ?? 'veg';
  const ideas = await measureIdeas(turn, diet);
  if (ideas.length === 0) return answerFromKnowledge(turn);

  const getUsualKcal = (meal: Meal): number =>
    (kcalTarget ?? DEFAULT_KCAL_TARGET) * MEAL_SHARES[meal];
  if (hasMention(turn, /\b(?:diet (?:chart|plan)|meal plan|plan my meals|(?:full|whole) day)\b/)) {
    const dayIdeas = new Set<MeasuredIdea>();
    const lines = MealSchema.options.map((meal) => {
      const idea = rankIdeas(turn, ideas, meal, getUsualKcal(meal)).find(
        (other) => !dayIdeas.has(other),
      );
      return idea && dayIdeas.add(idea) && `For ${meal}, ${formatIdea(idea)}`;
    });
    return createAnswer(
      "Here's a day of meals that fits your diet and calories:",
      formatBullets(lines),
    );
  }

  const eaten = findDay(turn, turn.today);
  const isForToday = !hasMention(turn, /\btomorrow\b/);
  const remainingKcal = kcalTarget && isForToday ? kcalTarget - (eaten?.kcal ?? 0) : Infinity;
  const remainingProtein = (proteinG ?? 0) - (eaten?.proteinG ?? 0);
  // In "I skipped breakfast, what's for lunch", the last clause names the meal to plan.
  const meal =
    findSlot(turn, (text) =>
      parseMeal(text.replace(/\b(?:skipped|missed|since|after|forgot to eat|had) \w+/g, '')),
    ) ?? getMealAtHour(turn.hour);
  const usualKcal = getUsualKcal(meal) * (hasMention(turn, /\b(?:light|low cal\w*)\b/) ? 0.7 : 1);
  const budgetKcal =
    findSlot(turn, parseKcal)?.amount ??
    Math.max(Math.min(usualKcal, remainingKcal), SMALL_SNACK_KCAL);
  const balance =
    remainingKcal < SMALL_SNACK_KCAL
      ? "You're at about your calories for today, but do eat if you're hungry."
      : `You have **${formatInteger(remainingKcal)} kcal**${remainingProtein > 0 ? ` and **${formatInteger(remainingProtein)} g** of protein` : ''} left today.`;
  return createAnswer(
    joinSentences(
      Number.isFinite(remainingKcal) && balance,
      `Here are some ${meal} ideas${diet === 'vegan' ? ', all vegan' : ''}:`,
    ),
    formatBullets(rankIdeas(turn, ideas, meal, budgetKcal).slice(0, IDEA_COUNT).map(formatIdea)),
    findKnowledgeText(turn, MIN_SPECIFIC_SCORE),
  );
};
