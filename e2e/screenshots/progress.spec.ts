import { openDemoApp, openMemberApp, tap, test } from '../support/app';
import { captureScreen, captureTallScreen } from '../support/captureScreen';

test('Today, progress, water and habits with history', async ({ page }) => {
  await openDemoApp(page);
  await page.getByText('1,250 of 2,500 ml').waitFor();
  await captureScreen(page, 'today');
  await captureTallScreen(page, 'today-whole', 1100);

  await tap(page, 'Progress');
  await captureTallScreen(page, 'progress-week');
  await tap(page, '2 months', 'radio');
  await captureScreen(page, 'progress-two-months');
  await tap(page, 'Year', 'radio');
  await captureScreen(page, 'progress-year');
  await tap(page, 'All entries');
  await captureScreen(page, 'weight-entries');
  await tap(page, 'Log weight');
  await captureScreen(page, 'weight-sheet');
  await tap(page, 'Close');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, /^Water/);
  await captureScreen(page, 'water');
  await tap(page, 'Back');

  await tap(page, /^Habits/);
  await captureScreen(page, 'habits');
  await tap(page, 'Reminder for Walk');
  await captureScreen(page, 'reminder-sheet');
});

test('progress, water and habits without history', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, 'Progress');
  await captureScreen(page, 'progress-empty');
  await tap(page, 'Back');

  await tap(page, /^Water/);
  await captureScreen(page, 'water-empty');
  await tap(page, 'Back');

  await tap(page, /^Add a habit/);
  await captureScreen(page, 'habit-sheet');
  await tap(page, 'Close');
  await captureScreen(page, 'habits-empty');
  await tap(page, 'Reminders');
  await captureScreen(page, 'reminders-empty');
});
