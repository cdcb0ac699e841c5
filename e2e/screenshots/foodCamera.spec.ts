import { expect } from '@playwright/test';

import { createPhotoCandidate, createPhotoScan } from '../../test/fixtures/food';
import { tap, test, typeText } from '../support/app';
import {
  BISCUIT_BARCODE,
  CAMERA_LAUNCH_OPTIONS,
  importPackagedFoods,
  NO_ENERGY_BARCODE,
  showBarcodeToCamera,
  UNKNOWN_BARCODE,
} from '../support/barcodes';
import { captureNarrowScreen, captureScreen, captureTallScreen } from '../support/captureScreen';
import {
  closeSheet,
  DAL,
  openDiary,
  PANEER,
  POHA,
  RAJMA,
  ROTI,
  setResponse,
} from '../support/food';
import { choosePhoto, PLATE_SVG } from '../support/photos';

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });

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
  await tap(page, 'Discard');

  await typeBarcode(BISCUIT_BARCODE);
  await expect(page.getByText('Elaichi biscuits')).toBeVisible();
  await captureScreen(page, 'food-scanner-found');
  await closeSheet(page);
  await typeBarcode(NO_ENERGY_BARCODE);
  await expect(page.getByText('Millet puffs')).toBeVisible();
  await captureScreen(page, 'food-scanner-no-energy');
  await closeSheet(page);

  await setResponse(page, '**/food/barcode/*', 429, { code: 'rate_limited' });
  await typeBarcode(UNKNOWN_BARCODE);
  await expect(page.getByText('That lookup didn’t work')).toBeVisible();
  await captureScreen(page, 'food-scanner-failed');
  await closeSheet(page);
  await page.unroute('**/food/barcode/*');

  await context.setOffline(true);
  await typeBarcode(UNKNOWN_BARCODE);
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'food-scanner-offline');
  await context.setOffline(false);
  await tap(page, 'Try again');
  await expect(page.getByText('New food')).toBeVisible();
  await captureTallScreen(page, 'food-scanner-unknown', 1050);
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
    setResponse(page, '**/food/photo', status, json);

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
    if (name === 'result') await captureNarrowScreen(page, 'food-photo-result-320');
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
  await captureScreen(page, 'food-diary-pending-photo');
  await tap(page, 'Finish');
  await captureScreen(page, 'food-photo-waiting');

  await setScanResponse(402, { code: 'quota_exceeded' });
  await tap(page, 'Scan photo');
  await expect(page.getByText('Ritu Premium')).toBeVisible();
  await tap(page, 'Close');
  await captureScreen(page, 'food-photo-over-quota');
});
