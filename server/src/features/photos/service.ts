import type { Database } from '../../db/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { Problem } from '../../http/problem.ts';
import { getPremiumUntil } from '../billing/entitlements.ts';
import { findCustomFoodsByIds } from '../foods/customFoods.ts';
import { findFoodsByIds, findProfileDiet } from '../foods/repository.ts';
import { getRemainingQuota, runWithQuota } from '../quotas/service.ts';
import { type MemberContext, proposeCandidates } from './candidates.ts';
import { confirmScan, deleteScan, findConfirmedMeals, saveScan } from './embeddingRepository.ts';
import { findSimilarMeal } from './findSimilarMeal.ts';
import { FOOD_IDS_BY_LABEL } from './labelFoods.ts';
import type { PhotoAnalysis } from './recognition/photoModel.ts';
import type { ConfirmedItem, PhotoScan, ScanRequest } from './schemas.ts';
import { findUsualPortions } from './usualPortions.ts';
import { validatePhoto } from './validatePhoto.ts';

export async function scanPhoto(
  dependencies: Dependencies,
  userId: string,
  { id, timeZone }: ScanRequest,
  file: Buffer,
): Promise<PhotoScan> {
  const { database, getNow, recognizePhoto } = dependencies;
  await validatePhoto(file);

  const proposal = await runWithQuota(
    dependencies,
    { userId, feature: 'photoScan', requestId: id, content: file, timeZone },
    async () => {
      const analysis = await recognizePhoto(file);
      const member = await loadMemberContext(database, userId, analysis, getNow());
      await saveScan(database, { userId, id }, analysis, getNow());
      const result = proposeCandidates(analysis, member);
      return { result, isCounted: result.candidates.length > 0 };
    },
  );

  const now = getNow();
  const premiumUntil = await getPremiumUntil(database, userId, now);
  const remainingScans = premiumUntil
    ? null
    : await getRemainingQuota(database, userId, 'photoScan', now);
  return { ...proposal, remainingScans };
}

/** Stores `items` as the meal of scan `id`. With no items, deletes the scan. */
export async function confirmPhotoItems(
  { database, getNow }: Dependencies,
  userId: string,
  id: string,
  items: ConfirmedItem[],
): Promise<void> {
  if (items.length === 0) return deleteScan(database, { userId, id });
  const isConfirmed = await confirmScan(database, { userId, id }, items, getNow());
  if (!isConfirmed) throw new Problem(404, 'not_found', `No photo scan has id ${id}.`);
}

async function loadMemberContext(
  database: Database,
  userId: string,
  { predictions, embedding, modelVersion }: PhotoAnalysis,
  now: Date,
): Promise<MemberContext> {
  const meals = await findConfirmedMeals(database, userId, modelVersion);
  const similarMeal = findSimilarMeal(embedding, meals);
  const mealFoodIds = similarMeal?.items.map(({ foodId }) => foodId) ?? [];
  const labelFoodIds = predictions.flatMap(({ label }) => FOOD_IDS_BY_LABEL[label] ?? []);
  const [diet = 'non_veg', usualPortions, catalogueFoods, customFoods] = await Promise.all([
    findProfileDiet(database, userId),
    findUsualPortions(database, userId, labelFoodIds, now),
    findFoodsByIds(database, [...labelFoodIds, ...mealFoodIds]),
    findCustomFoodsByIds(database, userId, mealFoodIds),
  ]);
  const foodsById = new Map([...customFoods, ...catalogueFoods].map((food) => [food.id, food]));
  return { diet, foodsById, usualPortions, similarMeal };
}
