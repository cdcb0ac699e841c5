import { uniqBy } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import type { Schemas } from '../records';
import { formatAmountWithWeight } from './labels';
import { createPortion, hasEnergy, toAmount } from './portions';
import type { Food, FoodPortion, MealTarget } from './types';

export type PhotoScan = Schemas['PhotoScan'];

export type PhotoConfirmation = Schemas['PhotoConfirmation'];

const MAX_SUGGESTION_COUNT = 6;

const ESTIMATE_LABELS = {
  remembered: 'as last time',
  usual: 'your usual',
  typical: 'a typical serving',
};

/** A photo that is not logged yet. */
export interface PhotoDraft {
  /** The scan's request id; a retry with it is counted once. */
  id: string;
  /** A JPEG data URI. */
  photoUri: string;
  target: MealTarget;
  /** Absent until the server has answered. */
  scan?: PhotoScan;
  items: FoodPortion[];
}

function createPortions(estimates: { food: Food; grams: number }[]): FoodPortion[] {
  return estimates
    .filter(({ food }) => hasEnergy(food))
    .map(({ food, grams }) => createPortion(food, toAmount(food, grams)));
}

/** The items that start on the plate. An unsure scan proposes none, so that she chooses. */
export function listProposedItems({ candidates, isUnsure }: PhotoScan): FoodPortion[] {
  return isUnsure ? [] : createPortions(candidates.filter(({ role }) => role === 'item'));
}

/** The candidates that are not among `items`, after the other recipes of those that are. */
export function listSuggestions({ candidates }: PhotoScan, items: FoodPortion[]): FoodPortion[] {
  const itemIds = new Set(items.map((item) => item.foodId));
  const variants = candidates
    .filter(({ food, variants }) => [food, ...variants].some(({ id }) => itemIds.has(id)))
    .flatMap(({ variants, grams }) => variants.map((food) => ({ food, grams })));
  const estimates = [...variants, ...candidates].filter(({ food }) => !itemIds.has(food.id));
  return createPortions(uniqBy(estimates, ({ food }) => food.id)).slice(0, MAX_SUGGESTION_COUNT);
}

/** Labels a weight that she has not changed as an estimate, with its origin. */
export function describePhotoItem({ candidates }: PhotoScan, item: FoodPortion): string {
  const amount = formatAmountWithWeight({ grams: item.grams!, unit: item.unit });
  const candidate = candidates.find(
    ({ foodId, grams }) => foodId === item.foodId && grams === item.grams,
  );
  return candidate ? `${amount}\nEstimate: ${ESTIMATE_LABELS[candidate.portionSource]}` : amount;
}

/** The portions as the recognizer learns them. */
export function createPhotoConfirmation(portions: FoodPortion[]): PhotoConfirmation {
  const items = portions.flatMap(({ foodId, grams }) =>
    foodId && grams ? [{ foodId, grams }] : [],
  );
  return { items: items.slice(0, FIELD_LIMITS.PhotoConfirmation.items.max) };
}
