import { expect } from '@playwright/test';

import { openTab, tap, test, typeText } from '../support/app';
import { captureScreen, captureTallScreen } from '../support/captureScreen';
import { captureBothWidths, openTrainedMember } from '../support/workouts';

test('the library', async ({ page, context }) => {
  await openTrainedMember(page);
  await openTab(page, 'Workouts');
  await tap(page, 'Exercises', 'radio');
  await captureBothWidths(page, 'exercises-library');
  await tap(page, 'Equipment: any');
  await captureScreen(page, 'exercises-filter');
  await tap(page, 'Dumbbells', 'checkbox');
  await typeText(page, 'Search exercises', 'xylophone');
  await captureScreen(page, 'exercises-no-results');
  await typeText(page, 'Search exercises', 'goblit sqaut');
  await captureScreen(page, 'exercises-search');
  await tap(page, /^Goblet squat, /);
  await captureTallScreen(page, 'exercises-detail', 1650);

  await tap(page, 'Back');
  await tap(page, 'Equipment: Dumbbells');
  await tap(page, 'Any', 'checkbox');
  await typeText(page, 'Search exercises', 'jumping jack');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await tap(page, /^Jumping jack, /);
  await expect(page.getByText('Animation needs a connection')).toBeVisible();
  await captureBothWidths(page, 'exercises-detail-offline');
});
