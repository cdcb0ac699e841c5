import { expect } from '@playwright/test';

import { openMemberApp, openTab, tap, test, typeText } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { captureBothWidths, openTrainedMember } from '../support/workouts';

test('the player', async ({ page }) => {
  await openTrainedMember(page);
  await tap(page, 'Start today’s workout');
  await captureScreen(page, 'player-ready');
  await tap(page, 'Start now');
  await captureBothWidths(page, 'player-timer');
  await tap(page, 'All exercises');
  await captureBothWidths(page, 'player-overview');
  await page
    .getByRole('button', { name: /, 3 × \d+$/ })
    .first()
    .click();
  await tap(page, 'Start now');
  await captureBothWidths(page, 'player-reps');
  await tap(page, /^Try /);
  await tap(page, /^Done, rest/);
  await captureBothWidths(page, 'player-rest');
  await tap(page, 'Leave workout');
  await captureScreen(page, 'player-leave');
  await tap(page, 'Continue later');
  await captureScreen(page, 'workouts-today-resume');

  await tap(page, 'Resume workout');
  await tap(page, 'Leave workout');
  await tap(page, 'Finish and save');
  await tap(page, 'Effort 7', 'radio');
  await captureBothWidths(page, 'player-finish');
  await tap(page, 'Save workout');
  await expect(page.getByText('Personal bests')).toBeVisible();
  await captureScreen(page, 'workouts-saved');
  await tap(page, 'Done');
  await captureScreen(page, 'workouts-today-done');

  await openTab(page, 'Workouts');
  await tap(page, 'Start an empty workout');
  await captureScreen(page, 'player-empty');
});

test('her own choice of exercise in pregnancy, at 160% text', async ({ page }) => {
  await openMemberApp(page, { profile: { lifeStage: 'pregnant' } });
  await page.evaluate(() => localStorage.setItem('ritu.appearance', '{"textScale":1.6}'));
  await page.reload();
  await openTab(page, 'Workouts');
  await tap(page, 'Start an empty workout');
  await tap(page, 'Add exercises');
  await typeText(page, 'Search exercises', 'kettlebell swing');
  await tap(page, /^Kettlebell swing Ask/, 'checkbox');
  await captureScreen(page, 'player-picker-large-text');
  await tap(page, 'Add 1 exercise');
  await captureScreen(page, 'player-caution-large-text');
  await tap(page, 'Start now');
  await typeText(page, 'Reps', '0');
  await captureScreen(page, 'player-error-large-text');
  await typeText(page, 'Reps', '12');
  await tap(page, /^Done, rest/);
  await tap(page, 'Skip rest');
  await tap(page, 'Skip');
  await tap(page, 'Skip');
  await captureScreen(page, 'player-complete-large-text');
});
