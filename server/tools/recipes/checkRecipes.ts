import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { median } from 'es-toolkit';

import { loadRecipeFoods } from '../../src/features/foods/recipes/loadRecipeFoods.ts';
import { loadUsdaFoods } from '../../src/features/foods/usda/loadUsdaFoods.ts';
import { resolveArgumentPath } from '../../src/paths.ts';
import { type Comparison, compareWithReference } from './compareWithReference.ts';
import { parseReferenceTable } from './parseReferenceTable.ts';

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

function printReport(comparisons: Comparison[]): void {
  console.log(`  Matched foods: ${comparisons.length}`);
  if (comparisons.length === 0) return;

  const differences = comparisons.map(({ relativeDifference }) => relativeDifference);
  const outliers = comparisons
    .filter(({ isOutlier }) => isOutlier)
    .sort((left, right) => left.relativeDifference - right.relativeDifference);
  console.log(`  Median difference: ${formatPercent(median(differences))}`);
  console.log(`  Median absolute difference: ${formatPercent(median(differences.map(Math.abs)))}`);
  console.log(`  Outliers (kcal per 100 g): ${outliers.length}`);
  for (const { food, referenceKcal, referenceNames } of outliers) {
    console.log(
      `    ${food.id}: ${food.per100g.kcal}, reference ${Math.round(referenceKcal)} (${referenceNames.join('; ')})`,
    );
  }
}

const referencePaths = process.argv.slice(2);
if (referencePaths.length === 0) {
  console.error(
    'Usage: npm run check:recipes -- FILE...\nFILE is a CSV with name and kcal columns.',
  );
  process.exit(2);
}

const foods = loadRecipeFoods(loadUsdaFoods());
for (const referencePath of referencePaths) {
  const csvText = readFileSync(resolveArgumentPath(referencePath), 'utf8');
  console.log(basename(referencePath));
  printReport(compareWithReference(foods, parseReferenceTable(csvText)));
}
