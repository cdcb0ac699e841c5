import type { Page } from '@playwright/test';

import { openDemoApp, openTab, tap, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function captureTabs(page: Page, suffix: string) {
  for (const tab of ['Workouts', 'Food', 'Cycle', 'Coach', 'Today']) {
    await openTab(page, tab);
    await captureScreen(page, `tab-${tab.toLowerCase()}${suffix}`);
  }
  for (const screen of ['Progress', 'Settings']) {
    await tap(page, screen);
    await captureScreen(page, `tab-${screen.toLowerCase()}${suffix}`);
    await tap(page, 'Back');
  }
}

test('the tabs', async ({ page }) => {
  await openDemoApp(page);
  await captureTabs(page, '');
});

test('the tabs at 320 pt', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openDemoApp(page);
  await captureTabs(page, '-narrow');
});

test('the tabs at 160% text', async ({ page }) => {
  await openDemoApp(page);
  await page.evaluate(() => localStorage.setItem('ritu.appearance', '{"textScale":1.6}'));
  await page.reload();
  await captureTabs(page, '-large-text');
});
