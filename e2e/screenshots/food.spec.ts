import { expect } from '@playwright/test';

import { createQuickPortion } from '@/domain/food/foodLogs';

import { createPortionLog } from '../../test/fixtures/food';
import { getToday, openTab, tap, test, typeText } from '../support/app';
import { captureNarrowScreen, captureScreen, captureTallScreen } from '../support/captureScreen';
import {
  closeSheet,
  createDiary,
  openDiary,
  setResponse,
  waitForUndoToExpire,
} from '../support/food';

test('food diary', async ({ page }) => {
  await openDiary(page);
  await captureScreen(page, 'food-diary');
  await captureTallScreen(page, 'food-diary-tall', 1320);
  await captureNarrowScreen(page, 'food-diary-320');

  await tap(page, /^Dal tadka, /);
  await captureScreen(page, 'food-entry');
  await captureNarrowScreen(page, 'food-entry-320');
  await tap(page, 'My serving');
  await captureScreen(page, 'food-serving-size');
  await closeSheet(page);
  await tap(page, 'Increase quantity');
  await closeSheet(page);
  await captureScreen(page, 'food-entry-discard');
  await tap(page, 'Discard');

  await tap(page, /^Quick add, /);
  await captureScreen(page, 'food-entry-quick');
  await closeSheet(page);

  await tap(page, /^Lunch options/);
  await captureScreen(page, 'food-meal');
  await tap(page, 'Save as a meal');
  await captureScreen(page, 'food-meal-name');
  await closeSheet(page);

  await tap(page, 'Quick add');
  await tap(page, /^Add to /);
  await captureScreen(page, 'food-quick-add-error');
  await closeSheet(page);

  await tap(page, 'Choose a day');
  await captureScreen(page, 'food-calendar');
  await closeSheet(page);
  await tap(page, 'Previous day');
  await tap(page, /^Dinner options/);
  await captureScreen(page, 'food-meal-past');
  await closeSheet(page);
  await tap(page, 'Previous day');
  await captureScreen(page, 'food-diary-empty');
});

test('food diary while it loads', async ({ page }) => {
  await openDiary(page);
  // AsyncStorage resolves with the result of getItem, so a pending promise suspends the read.
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Object.assign(Storage.prototype, {
      getItem(this: Storage, key: string) {
        return key.includes('records/foodLog') ? new Promise(() => {}) : getItem.call(this, key);
      },
    });
  });
  await page.reload();
  await openTab(page, 'Food');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, 'food-diary-loading');
});

test('food diary over the target, offline', async ({ page, context }) => {
  const feast = { ...createQuickPortion(1150), name: 'Wedding buffet' };
  await openDiary(page, [...createDiary(), createPortionLog(getToday(), 'breakfast', feast)]);
  await context.setOffline(true);
  await captureScreen(page, 'food-diary-over-offline');
});

test('food at 160% text size', async ({ page }) => {
  await openDiary(page);
  await page.evaluate(() => localStorage.setItem('ritu.appearance', '{"textScale":1.6}'));
  await page.reload();
  await openTab(page, 'Food');
  await captureTallScreen(page, 'food-diary-large-text', 1650);
  await tap(page, 'Add dinner');
  await captureScreen(page, 'food-search-large-text');
  await tap(page, /^Rajma, 1.5 katori ·/);
  await captureScreen(page, 'food-portion-large-text');
});

test('food search', async ({ page, context }) => {
  await openDiary(page, []);
  await tap(page, 'Add lunch');
  await captureScreen(page, 'food-search-empty');
  await tap(page, 'Meals', 'radio');
  await captureScreen(page, 'food-search-no-meals');
  await tap(page, 'All', 'radio');

  await typeText(page, 'Search foods', 'daal');
  await tap(page, /^Dal tadka, /);
  await tap(page, 'Increase quantity');
  await captureScreen(page, 'food-portion');
  await tap(page, 'Add to lunch');
  await captureScreen(page, 'food-search-recent');
  await typeText(page, 'Search foods', 'dal');
  await expect(page.getByText('Catalogue')).toBeVisible();
  await waitForUndoToExpire(page);
  await captureScreen(page, 'food-search');
  await captureNarrowScreen(page, 'food-search-320');
  await tap(page, /^Change meal/);
  await captureScreen(page, 'food-search-meal');
  await closeSheet(page);

  await typeText(page, 'Search foods', 'zzqqxx');
  await expect(page.getByText('No match for that')).toBeVisible();
  await captureScreen(page, 'food-search-no-match');

  await page.route('**/food/search?query=idli*', () => {});
  await typeText(page, 'Search foods', 'idli');
  await captureScreen(page, 'food-search-loading');

  await setResponse(page, '**/food/search?query=upma*', 429, { code: 'rate_limited' });
  await typeText(page, 'Search foods', 'upma');
  await expect(page.getByText('No match on this phone')).toBeVisible();
  await captureScreen(page, 'food-search-failed');

  await context.setOffline(true);
  await typeText(page, 'Search foods', 'moong');
  await expect(page.getByText(/^Needs connection/)).toBeVisible();
  await captureScreen(page, 'food-search-offline');
});
