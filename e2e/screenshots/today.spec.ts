import { openDemoApp, openMemberApp, tap, test, typeText } from '../support/app';
import { captureNarrowScreen, captureScreen, captureTallScreen } from '../support/captureScreen';

test('Today and water with history', async ({ page }) => {
  await openDemoApp(page);
  await page.getByText('1,250 of 2,500 ml').waitFor();
  await captureScreen(page, 'today');
  await captureTallScreen(page, 'today-whole', 1100);

  await tap(page, /^Water/);
  await captureScreen(page, 'water');
  await captureNarrowScreen(page, 'water-narrow');
  await tap(page, 'Previous day');
  await captureScreen(page, 'water-yesterday');
});

test('water without history', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, /^Water/);
  await captureScreen(page, 'water-empty');
  await tap(page, 'Change water goal');
  await captureScreen(page, 'water-goal');
  await tap(page, 'Close');
  await tap(page, 'Other amount');
  await typeText(page, 'Amount value', '9000');
  await tap(page, 'Add water');
  await captureScreen(page, 'water-amount-error');
});

test('Today while its records load', async ({ page }) => {
  await openDemoApp(page);
  await page.getByText(/Today’s workout|Rest day/).waitFor();
  // The dev entry assigns `rituServices` before the first render.
  await page.addInitScript(`Object.defineProperty(globalThis, 'rituServices', {
    set({ keyValueStore }) {
      const { getItem } = keyValueStore;
      keyValueStore.getItem = async (key) => {
        if (key.includes('/records/')) await new Promise((resolve) => setTimeout(resolve, 3000));
        return getItem(key);
      };
    },
  })`);
  await page.reload();
  await page.getByLabel('Today tab').waitFor();
  await captureScreen(page, 'today-loading');
});
