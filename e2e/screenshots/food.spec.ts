import { expect, type Page, type Route } from '@playwright/test';

import { addDays } from '@/domain/dates';
import { createQuickPortion } from '@/domain/food/foodLogs';

import {
  createFood,
  createFoodLog,
  createPhotoCandidate,
  createPhotoScan,
  createPortionLog,
} from '../../test/fixtures/food';
import { getToday, openMemberApp, openTab, tap, test, typeText } from '../support/app';
import {
  BISCUIT_BARCODE,
  CAMERA_LAUNCH_OPTIONS,
  importPackagedFoods,
  NO_ENERGY_BARCODE,
  showBarcodeToCamera,
  UNKNOWN_BARCODE,
} from '../support/barcodes';
import { captureScreen, captureTallScreen } from '../support/captureScreen';
import { choosePhoto, PLATE_SVG } from '../support/photos';

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });

const NARROW_VIEWPORT = { width: 320, height: 640 };

const POHA = createFood('Poha', 161, { servingUnits: [{ label: 'plate', grams: 200 }] });
const CHAI = createFood('Masala chai', 60, { servingUnits: [{ label: 'cup', grams: 150 }] });
const ROTI = createFood('Roti', 297, { servingUnits: [{ label: 'medium', grams: 40 }] });
const DAL = createFood('Dal tadka', 112, {
  per100g: { kcal: 112, protein: 5.8, carb: 14.9, fat: 3.3, fibre: 3.1, ironMg: 1.4 },
});
const PANEER = createFood('Palak paneer with extra spinach and less cream', 177);
const RAJMA = createFood('Rajma', 128);

function createDiary() {
  const today = getToday();
  return [
    createFoodLog(addDays(today, -1), 'dinner', RAJMA, 225),
    createFoodLog(addDays(today, -1), 'dinner', ROTI, 80),
    createFoodLog(today, 'breakfast', POHA, 200),
    createFoodLog(today, 'breakfast', CHAI),
    createFoodLog(today, 'lunch', ROTI, 80),
    createFoodLog(today, 'lunch', DAL),
    createFoodLog(today, 'lunch', PANEER),
    createPortionLog(today, 'snack', createQuickPortion(150)),
  ];
}

async function openDiary(page: Page, records = createDiary()) {
  await openMemberApp(page, { records });
  await openTab(page, 'Food');
}

async function captureNarrowScreen(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, `${name}-320`);
  await page.setViewportSize(viewport);
}

function closeSheet(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

function respondWith(route: Route, status: number, json: object) {
  return route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
}

test('food diary', async ({ page }) => {
  await openDiary(page);
  await captureScreen(page, 'food-diary');
  await captureTallScreen(page, 'food-diary-tall', 1350);
  await captureNarrowScreen(page, 'food-diary');

  await tap(page, /^Dal tadka, /);
  await captureScreen(page, 'food-entry');
  await captureNarrowScreen(page, 'food-entry');
  await tap(page, 'My serving');
  await captureScreen(page, 'food-serving-size');
  await closeSheet(page);

  await tap(page, 'Lunch options');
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
  await tap(page, 'Previous day');
  await captureScreen(page, 'food-diary-empty');
});

test('food at 160% text size', async ({ page }) => {
  await openDiary(page);
  await page.evaluate(() => localStorage.setItem('ritu.appearance', '{"textScale":1.6}'));
  await page.reload();
  await openTab(page, 'Food');
  await captureTallScreen(page, 'food-diary-large-text', 1900);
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
  await captureScreen(page, 'food-search');
  await captureNarrowScreen(page, 'food-search');
  await tap(page, /^Change meal/);
  await captureScreen(page, 'food-search-meal');
  await closeSheet(page);

  await typeText(page, 'Search foods', 'zzqqxx');
  await expect(page.getByText('No match for that')).toBeVisible();
  await captureScreen(page, 'food-search-no-match');

  await page.route('**/food/search?query=idli*', () => {});
  await typeText(page, 'Search foods', 'idli');
  await captureScreen(page, 'food-search-loading');

  await context.setOffline(true);
  await typeText(page, 'Search foods', 'moong');
  await expect(page.getByText(/^Needs connection/)).toBeVisible();
  await captureScreen(page, 'food-search-offline');
});

test('her foods, recipes and meals', async ({ page }) => {
  await openDiary(page);
  await tap(page, /^My foods/);
  await captureScreen(page, 'food-library-empty');

  await tap(page, 'New food');
  await tap(page, 'Save food');
  await captureScreen(page, 'food-custom-errors');
  await typeText(page, 'Name', 'Protein laddoo');
  await typeText(page, 'Calories', '410');
  await tap(page, 'Back');
  await captureScreen(page, 'food-discard');
  await tap(page, 'Keep editing');
  await tap(page, 'Save food');
  await captureScreen(page, 'food-library');

  await tap(page, 'Recipes', 'radio');
  await tap(page, 'New recipe');
  await typeText(page, 'Name', 'Mum’s rajma');
  for (const name of ['Rajma', 'Dal tadka']) {
    await tap(page, 'Add an ingredient');
    await tap(page, `Add ${name}`);
  }
  await typeText(page, 'Teaspoons of oil', '3');
  await captureTallScreen(page, 'food-recipe', 1000);
  await captureNarrowScreen(page, 'food-recipe');
  await tap(page, 'Save recipe');
  await expect(page.getByText('2 ingredients · 288 kcal per serving')).toBeVisible();

  await tap(page, 'Meals', 'radio');
  await tap(page, 'New meal');
  await typeText(page, 'Meal name', 'Weekday breakfast');
  await tap(page, 'Add a food');
  await captureScreen(page, 'food-picker');
  await tap(page, 'Add Poha');
  await captureScreen(page, 'food-saved-meal');
});

test('barcode scanner', async ({ page, context }) => {
  async function typeBarcode(code: string) {
    await tap(page, 'Type the barcode');
    await typeText(page, 'Barcode number', code);
    await tap(page, 'Look up');
  }

  importPackagedFoods();
  await showBarcodeToCamera(null);
  await context.grantPermissions([]);
  await openDiary(page);
  await tap(page, 'Scan barcode');
  await expect(page.getByText('Open settings')).toBeVisible();
  await captureScreen(page, 'food-scanner-denied');
  await tap(page, 'Close');

  await context.grantPermissions(['camera']);
  await tap(page, 'Scan barcode');
  await captureScreen(page, 'food-scanner');
  await typeBarcode('8900000000011');
  await captureScreen(page, 'food-scanner-entry');
  await closeSheet(page);

  await typeBarcode(BISCUIT_BARCODE);
  await expect(page.getByText('Elaichi biscuits')).toBeVisible();
  await captureScreen(page, 'food-scanner-found');
  await closeSheet(page);
  await typeBarcode(NO_ENERGY_BARCODE);
  await expect(page.getByText('Millet puffs')).toBeVisible();
  await captureScreen(page, 'food-scanner-no-energy');
  await closeSheet(page);

  await context.setOffline(true);
  await typeBarcode(UNKNOWN_BARCODE);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'food-scanner-offline');
  await context.setOffline(false);
  await tap(page, 'Try again');
  await expect(page.getByText('New food')).toBeVisible();
  await captureTallScreen(page, 'food-scanner-unknown', 1000);
});

test('photo logging', async ({ page, context }) => {
  const alternatives = [RAJMA, PANEER, POHA].map((food) => createPhotoCandidate(food));
  const dalItem = createPhotoCandidate(DAL, { role: 'item', portionSource: 'usual' });
  const rememberedItems = [DAL, ROTI].map((food) =>
    createPhotoCandidate(food, { role: 'item', portionSource: 'remembered' }),
  );
  const scans = {
    result: createPhotoScan([dalItem, ...alternatives]),
    unsure: createPhotoScan([dalItem, ...alternatives], { isUnsure: true }),
    remembered: createPhotoScan([...rememberedItems, ...alternatives], { isRemembered: true }),
    'no-food': createPhotoScan([]),
  };
  const setScanResponse = (status: number, json: object) =>
    page.route('**/food/photo', (route) => respondWith(route, status, json));

  await context.grantPermissions([]);
  await openDiary(page);
  await tap(page, 'Photo');
  await captureScreen(page, 'food-photo-start');
  await tap(page, 'Take a photo');
  await expect(page.getByText('Open settings')).toBeVisible();
  await captureScreen(page, 'food-photo-denied');

  for (const [name, scan] of Object.entries(scans)) {
    await setScanResponse(200, scan);
    await choosePhoto(page, PLATE_SVG);
    await expect(page.getByText('On your plate')).toBeVisible();
    await captureScreen(page, `food-photo-${name}`);
    if (name === 'result') await captureNarrowScreen(page, 'food-photo-result');
    await tap(page, 'Discard photo');
  }

  await page.route('**/food/photo', () => {});
  await choosePhoto(page, PLATE_SVG);
  await expect(page.getByText('Looking at your plate…')).toBeVisible();
  await captureScreen(page, 'food-photo-scanning');
  await tap(page, 'Discard photo');

  await page.route('**/food/photo', (route) => route.abort());
  await choosePhoto(page, PLATE_SVG);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'food-photo-offline');

  await setScanResponse(503, { code: 'recognizer_busy' });
  await tap(page, 'Try again');
  await captureScreen(page, 'food-photo-busy');

  await setScanResponse(422, { code: 'unreadable_image' });
  await tap(page, 'Try again');
  await captureScreen(page, 'food-photo-unreadable');
  await tap(page, 'Close');
  await tap(page, 'Photo');
  await captureScreen(page, 'food-photo-waiting');

  await setScanResponse(402, { code: 'quota_exceeded' });
  await tap(page, 'Scan photo');
  await expect(page.getByText('Ritu Premium')).toBeVisible();
  await tap(page, 'Close');
  await captureScreen(page, 'food-photo-over-quota');
});
