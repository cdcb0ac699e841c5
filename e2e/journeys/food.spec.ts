import { expect, type Page } from '@playwright/test';

import { addDays } from '@/domain/dates';

import { createFood, createFoodLog } from '../../test/fixtures/food';
import { getToday, openMemberApp, openTab, tap, test, typeText } from '../support/app';
import {
  BISCUIT_BARCODE,
  CAMERA_LAUNCH_OPTIONS,
  importPackagedFoods,
  showBarcodeToCamera,
} from '../support/barcodes';
import { choosePhoto, STREET_SVG } from '../support/photos';

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS, permissions: ['camera'] });

/** Counts the pointer presses that the page receives while `logFood` runs, starting from Today. */
async function countTaps(page: Page, logFood: () => Promise<void>) {
  await openTab(page, 'Today');
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  await logFood();
  return counter.evaluate((state) => state.tapCount);
}

test('from Today, a repeated meal takes 2 taps, a recent food 3 and a new food 4', async ({
  page,
}) => {
  const yesterday = addDays(getToday(), -1);
  await openMemberApp(page, {
    records: [
      createFoodLog(yesterday, 'breakfast', createFood('Poha', 160)),
      createFoodLog(yesterday, 'breakfast', createFood('Masala chai', 60)),
    ],
  });

  const repeatTapCount = await countTaps(page, async () => {
    await openTab(page, 'Food');
    await tap(page, /^Same as yesterday, breakfast/);
    await expect(page.getByText('2 foods added to breakfast')).toBeVisible();
  });

  const recentTapCount = await countTaps(page, async () => {
    await openTab(page, 'Food');
    await tap(page, 'Add lunch');
    await tap(page, 'Add Poha');
    await expect(page.getByText('Poha added to lunch')).toBeVisible();
  });
  await tap(page, 'Done');

  const newTapCount = await countTaps(page, async () => {
    await openTab(page, 'Food');
    await tap(page, 'Add dinner');
    await expect(page.getByRole('textbox', { name: 'Search foods' })).toBeFocused();
    await page.keyboard.type('banana');
    await tap(page, /^Banana, 1 /);
    await tap(page, 'Add to dinner');
    await expect(page.getByText('Banana added to dinner')).toBeVisible();
  });

  expect([repeatTapCount, recentTapCount, newTapCount]).toEqual([2, 3, 4]);
});

test('the camera decodes a barcode image, and the product is found again offline', async ({
  page,
  context,
}) => {
  importPackagedFoods();
  await showBarcodeToCamera(BISCUIT_BARCODE);
  await openMemberApp(page);
  await openTab(page, 'Food');

  await tap(page, 'Scan barcode');
  await expect(page.getByText('Data from Open Food Facts (ODbL)')).toBeVisible();
  await tap(page, /^Add to /);
  await expect(
    page.getByRole('button', { name: 'Elaichi biscuits, 1 serving, 120 kcal' }),
  ).toBeVisible();

  await context.setOffline(true);
  await tap(page, 'Scan barcode');
  await expect(page.getByRole('heading', { name: 'Elaichi biscuits' })).toBeVisible();
});

test('a photo that she has corrected is recognized the next time', async ({ page }) => {
  await openMemberApp(page);
  await openTab(page, 'Food');
  await tap(page, 'Photo');
  await choosePhoto(page, STREET_SVG);
  await expect(page.getByText(/^No food found/)).toBeVisible();
  await expect(page.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 800);

  await tap(page, 'Search for a food');
  await typeText(page, 'Search foods', 'banana');
  await tap(page, 'Add Banana');
  const confirmation = page.waitForResponse((response) => response.request().method() === 'PUT');
  await tap(page, /^Add to /);
  await confirmation;

  await tap(page, 'Photo');
  await choosePhoto(page, STREET_SVG);
  await expect(page.getByText('This looks like a meal you’ve logged.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Banana' })).toBeVisible();
});
