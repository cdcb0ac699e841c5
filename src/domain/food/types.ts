import type { LocalDate } from '../dates';
import type { Schemas, StoredRecord } from '../records';

export type Meal = Schemas['Meal'];

export type FoodPortion = Schemas['FoodPortion'];

export type ServingUnit = Schemas['ServingUnit'];

export type FoodLog = StoredRecord<'foodLog'>;

export type LogMethod = Schemas['FoodLog']['method'];

/** A catalogue food, a custom food, or the part of either that a logged portion preserves. */
export interface Food extends Partial<Omit<Schemas['Food'], 'id'>> {
  /** Null for an imported entry, which refers to no food. */
  id: string | null;
  name: string;
  per100g: Schemas['Food']['per100g'];
  servingUnits: ServingUnit[];
}

/** A weight, with the unit in which it was entered. */
export interface Amount {
  grams: number;
  unit?: ServingUnit;
}

/** A food with the amount that is proposed for it. */
export interface FoodChoice {
  food: Food;
  amount: Amount;
}

export interface MealTarget {
  date: LocalDate;
  meal: Meal;
}
