import { orderBy, sortBy } from 'es-toolkit';

import { countDaysBetween, type LocalDate } from '../dates';
import type { StoredRecord } from '../records';
import {
  getTypicalAmount,
  hasEnergy,
  replaceEnergy,
  restoreChoice,
  updateServingWeight,
} from './portions';
import type { Food, FoodChoice, FoodLog, Meal } from './types';

/** Recent foods come from this many days, so that a long history costs nothing. */
export const HISTORY_DAY_COUNT = 90;

const SCORE_HALF_LIFE_DAYS = 7;
const SAME_MEAL_WEIGHT = 3;

/** The foods that are available on the phone without a connection. */
export interface FoodLibrary {
  /** Logged foods with their last portion, the likeliest first. */
  recent: FoodChoice[];
  /** Custom foods and recipes, by name. */
  custom: FoodChoice[];
}

export function getFoodKey({ id, name }: Pick<Food, 'id' | 'name'>): string {
  return id ?? name;
}

export function toFood({ id, data }: Pick<StoredRecord<'food'>, 'id' | 'data'>): Food {
  const { recipe, ...fields } = data;
  return { ...fields, id, source: 'member' };
}

function isLaterLog(log: FoodLog, other: FoodLog): boolean {
  if (log.date !== other.date) return log.date > other.date;
  return (log.data.loggedAt ?? '') >= (other.data.loggedAt ?? '');
}

/** The last entry of each food. Each entry adds to its food's score, less the older it is. */
function rankLastLogs(logs: readonly FoodLog[], today: LocalDate, meal?: Meal): FoodLog[] {
  const usages = new Map<string, { lastLog: FoodLog; score: number }>();
  for (const log of logs) {
    if (log.data.grams === null) continue;
    const key = getFoodKey({ id: log.data.foodId, name: log.data.name });
    const usage = usages.get(key) ?? { lastLog: log, score: 0 };
    const recency = 0.5 ** (countDaysBetween(log.date, today) / SCORE_HALF_LIFE_DAYS);
    usage.score += log.data.meal === meal ? recency * SAME_MEAL_WEIGHT : recency;
    if (isLaterLog(log, usage.lastLog)) usage.lastLog = log;
    usages.set(key, usage);
  }
  return orderBy([...usages.values()], ['score'], ['desc']).map((usage) => usage.lastLog);
}

/** Proposes `food` with the portion of `lastChoice`, and its energy if the food states none. */
function mergeChoice(food: Food, lastChoice: FoodChoice | undefined): FoodChoice {
  if (!lastChoice) return { food, amount: getTypicalAmount(food) };
  const { amount } = lastChoice;
  return {
    food: hasEnergy(food) ? food : replaceEnergy(food, lastChoice.food.per100g.kcal),
    // A catalogue food keeps the logged unit, which may be her own size under a standard label.
    amount: food.source === 'member' ? updateServingWeight(amount, food) : amount,
  };
}

export function createFoodLibrary(
  logs: readonly FoodLog[],
  customFoodRecords: readonly StoredRecord<'food'>[],
  today: LocalDate,
  meal?: Meal,
): FoodLibrary {
  const customFoods = sortBy(customFoodRecords.map(toFood), [(food) => food.name.toLowerCase()]);
  const customFoodsById = new Map(customFoods.map((food) => [food.id, food]));

  const recent = rankLastLogs(logs, today, meal).flatMap((log) => {
    const choice = restoreChoice(log.data)!;
    const customFood = customFoodsById.get(choice.food.id);
    if (customFood) return [mergeChoice(customFood, choice)];
    const isDeletedCustomFood = choice.food.source === 'member';
    return isDeletedCustomFood ? [] : [choice];
  });
  const recentById = new Map(recent.map((choice) => [choice.food.id, choice]));
  return { recent, custom: customFoods.map((food) => mergeChoice(food, recentById.get(food.id))) };
}

/** `food` with the member's last portion of it, or with its typical serving. */
export function proposeChoice(food: Food, { recent }: FoodLibrary): FoodChoice {
  return mergeChoice(
    food,
    recent.find((choice) => choice.food.id === food.id),
  );
}
