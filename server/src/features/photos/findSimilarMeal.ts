import type { ConfirmedMeal } from './embeddingRepository.ts';
import { computeCosineSimilarity } from './recognition/vectors.ts';
import type { ConfirmedItem } from './schemas.ts';

const MIN_SIMILARITY = 0.6;

/** Within this distance of the best match the newest meal wins, so that a correction holds. */
const SIMILARITY_TOLERANCE = 0.03;

export interface SimilarMeal {
  items: ConfirmedItem[];
  similarity: number;
}

/** `meals` must be ordered newest first. */
export function findSimilarMeal(
  embedding: Int8Array,
  meals: ConfirmedMeal[],
): SimilarMeal | undefined {
  const matches = meals
    .map((meal) => ({
      items: meal.items,
      similarity: computeCosineSimilarity(embedding, meal.embedding),
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  const bestSimilarity = Math.max(...matches.map(({ similarity }) => similarity));
  return matches.find(({ similarity }) => similarity >= bestSimilarity - SIMILARITY_TOLERANCE);
}
