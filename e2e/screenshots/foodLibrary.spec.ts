import { expect } from '@playwright/test';

import { tap, test, typeText } from '../support/app';
import { captureNarrowScreen, captureScreen, captureTallScreen } from '../support/captureScreen';
import { openDiary, waitForUndoToExpire } from '../support/food';

test('her foods, recipes and meals', async ({ page }) => {
  await openDiary(page);
  await tap(page, /^My foods/);
  await captureScreen(page, 'food-library-empty');
  for (const kind of ['Recipes', 'Meals', 'Servings']) {
    await tap(page, kind, 'radio');
    await captureScreen(page, `food-library-empty-${kind.toLowerCase()}`);
  }

  await tap(page, 'Foods', 'radio');
  await tap(page, 'New food');
  await tap(page, 'Save food');
  await captureScreen(page, 'food-custom-errors');
  await typeText(page, 'Name', 'Protein laddoo');
  await typeText(page, 'Calories', '410');
  await expect(page.getByText(/^Not saved yet/)).toBeHidden();
  await tap(page, 'Back');
  await captureScreen(page, 'food-discard');
  await tap(page, 'Keep editing');
  await tap(page, 'Save food');
  await captureScreen(page, 'food-library');
  await waitForUndoToExpire(page);
  await tap(page, /^Protein laddoo/);
  await captureNarrowScreen(page, 'food-custom-edit-320');
  await tap(page, 'Back');

  await tap(page, 'Recipes', 'radio');
  await tap(page, 'New recipe');
  await tap(page, 'Save recipe');
  await captureScreen(page, 'food-recipe-errors');
  await expect(page.getByText(/^Not saved yet/)).toBeHidden();
  await typeText(page, 'Name', 'Mum’s rajma');
  for (const name of ['Rajma', 'Dal tadka']) {
    await tap(page, 'Add an ingredient');
    await tap(page, `Add ${name}`);
  }
  await typeText(page, 'Teaspoons of oil', '3');
  await captureTallScreen(page, 'food-recipe', 1000);
  await captureNarrowScreen(page, 'food-recipe-320');
  await tap(page, 'Save recipe');
  await expect(page.getByText('2 ingredients · 288 kcal per serving')).toBeVisible();
  await waitForUndoToExpire(page);

  await tap(page, 'Meals', 'radio');
  await tap(page, 'New meal');
  await typeText(page, 'Meal name', 'Weekday breakfast');
  await tap(page, 'Add a food');
  await captureScreen(page, 'food-picker');
  await tap(page, 'Add Poha');
  await captureScreen(page, 'food-saved-meal');
  await tap(page, 'Save meal');
  await expect(page.getByText('1 food · 322 kcal')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Add dinner');
  await waitForUndoToExpire(page);
  await tap(page, 'Meals', 'radio');
  await captureScreen(page, 'food-search-meals');
  await tap(page, 'My foods', 'radio');
  await captureScreen(page, 'food-search-own');
});

test('her serving sizes', async ({ page }) => {
  await openDiary(page);
  await tap(page, /^Dal tadka, /);
  await tap(page, 'My serving');
  await typeText(page, 'Serving name', 'Blue bowl');
  await tap(page, 'Save serving');
  await tap(page, 'Save');
  await tap(page, /^My foods/);
  await tap(page, 'Servings', 'radio');
  await waitForUndoToExpire(page);
  await captureScreen(page, 'food-library-servings');
});
