import { getRow, type Matrix } from './matrix.ts';

export const FOLD_COUNT = 5;

/** Photos above this cosine similarity are copies, crops or frames of one scene. */
const NEAR_DUPLICATE_SIMILARITY = 0.8;

/** Returns each photo's fold. Near-duplicates share one, or they would inflate the accuracy. */
export function assignFolds(gram: Matrix): number[] {
  const norms = Array.from({ length: gram.rowCount }, (_, index) =>
    Math.sqrt(getRow(gram, index)[index]!),
  );
  const folds = new Array<number>(gram.rowCount).fill(-1);
  let groupCount = 0;

  for (let firstIndex = 0; firstIndex < folds.length; firstIndex++) {
    if (folds[firstIndex] !== -1) continue;
    // Iteration over a Set visits the members added during it: a breadth-first search.
    const group = new Set([firstIndex]);
    for (const index of group) {
      folds[index] = groupCount % FOLD_COUNT;
      getRow(gram, index).forEach((product, otherIndex) => {
        const similarity = product / (norms[index]! * norms[otherIndex]!);
        if (similarity > NEAR_DUPLICATE_SIMILARITY) group.add(otherIndex);
      });
    }
    groupCount++;
  }
  return folds;
}
