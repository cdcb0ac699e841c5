import { clamp } from 'es-toolkit';

import { type Diet, isExcludedByDiet } from '../foods/diets.ts';
import type { Food } from '../foods/schemas.ts';
import type { SimilarMeal } from './findSimilarMeal.ts';
import { FOOD_IDS_BY_LABEL } from './labelFoods.ts';
import type { PhotoAnalysis, Prediction } from './recognition/photoModel.ts';
import type { PhotoCandidate, PhotoScan } from './schemas.ts';
import type { UsualPortion } from './usualPortions.ts';

const LISTED_LABEL_COUNT = 5;
const DEFAULT_GRAMS = 100;
const REMEMBERED_LABEL = 'remembered_meal';

/** Below this confidence, the best label is wrong more often than right. */
const MIN_SURE_CONFIDENCE = 0.5;

/** A dish outside the member's diet comes first only if it is over twice as probable. */
const OUTSIDE_DIET_FACTOR = 0.5;

export interface MemberContext {
  diet: Diet;
  /** The foods of the predicted labels and of `similarMeal`, without the deleted ones. */
  foodsById: Map<string, Food>;
  usualPortions: Map<string, UsualPortion>;
  similarMeal: SimilarMeal | undefined;
}

export type Proposal = Omit<PhotoScan, 'remainingScans'>;

type Recognition = Pick<PhotoAnalysis, 'isFood' | 'predictions' | 'regionLabels'>;

/** Turns the model's labels and the member's history into the candidates of a scan. */
export function proposeCandidates(recognition: Recognition, member: MemberContext): Proposal {
  const { isFood, predictions, regionLabels } = recognition;
  const ranked = predictions
    .flatMap((prediction) => createLabelCandidate(prediction, member) ?? [])
    .sort((left, right) => right.confidence - left.confidence);
  const listed = ranked.filter(
    ({ label }, rank) => rank < LISTED_LABEL_COUNT || regionLabels.includes(label),
  );
  const [best] = listed;

  const remembered = createRememberedCandidates(member, best?.confidence ?? 0);
  if (remembered.length > 0) {
    const alternatives = listed.filter(
      ({ foodId }) => !remembered.some((item) => item.foodId === foodId),
    );
    return { candidates: [...remembered, ...alternatives], isRemembered: true, isUnsure: false };
  }
  if (!isFood || !best) return { candidates: [], isRemembered: false, isUnsure: false };

  const isUnsure = best.confidence < MIN_SURE_CONFIDENCE;
  const itemLabels = selectItemLabels(best.label, isUnsure, regionLabels);
  const candidates = listed.map((candidate) =>
    itemLabels.includes(candidate.label) ? { ...candidate, role: 'item' as const } : candidate,
  );
  return { candidates, isRemembered: false, isUnsure };
}

/** The whole of a plate of several dishes resembles none, so its uncertain label is left out. */
function selectItemLabels(bestLabel: string, isUnsure: boolean, regionLabels: string[]): string[] {
  if (!isUnsure) return [bestLabel, ...regionLabels];
  return regionLabels.length > 1 ? regionLabels : [bestLabel];
}

function createLabelCandidate(
  { label, probability }: Prediction,
  { diet, foodsById, usualPortions }: MemberContext,
): PhotoCandidate | undefined {
  const getLogCount = ({ id }: Food): number => usualPortions.get(id)?.logCount ?? 0;
  const recipes = (FOOD_IDS_BY_LABEL[label] ?? [])
    .flatMap((foodId) => foodsById.get(foodId) ?? [])
    .sort((left, right) => getLogCount(right) - getLogCount(left));
  const allowedRecipes = recipes.filter(({ dietTag }) => !isExcludedByDiet(dietTag, diet));
  const food = allowedRecipes[0] ?? recipes.find(({ dietTag }) => dietTag === 'veg') ?? recipes[0];
  if (!food) return undefined;

  const usualGrams = usualPortions.get(food.id)?.grams;
  return {
    label,
    foodId: food.id,
    name: food.name,
    grams: usualGrams ?? food.servingUnits[0]?.grams ?? DEFAULT_GRAMS,
    confidence: probability * (allowedRecipes.length > 0 ? 1 : OUTSIDE_DIET_FACTOR),
    food,
    role: 'alternative',
    portionSource: usualGrams === undefined ? 'typical' : 'usual',
    variants: allowedRecipes.slice(1),
  };
}

function createRememberedCandidates(
  { similarMeal, foodsById }: MemberContext,
  minConfidence: number,
): PhotoCandidate[] {
  if (!similarMeal) return [];
  const confidence = clamp(similarMeal.similarity, minConfidence, 1);
  return similarMeal.items.flatMap(({ foodId, grams }) => {
    const food = foodsById.get(foodId);
    if (!food) return [];
    return {
      label: REMEMBERED_LABEL,
      foodId,
      name: food.name,
      grams,
      confidence,
      food,
      role: 'item',
      portionSource: 'remembered',
      variants: [],
    };
  });
}
