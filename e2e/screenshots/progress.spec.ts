import { openDemoApp, openMemberApp, tap, test, typeText } from '../support/app';
import { captureNarrowScreen, captureScreen, captureTallScreen } from '../support/captureScreen';

test('progress and habits with history', async ({ page }) => {
  await openDemoApp(page);
  await page.getByText('1,250 of 2,500 ml').waitFor();
  await tap(page, 'Progress');
  await captureTallScreen(page, 'progress-week', 1950);
  await tap(page, '2 months', 'radio');
  await captureScreen(page, 'progress-two-months');
  await tap(page, 'Year', 'radio');
  await captureScreen(page, 'progress-year');
  await page.getByText('Water · daily average').scrollIntoViewIfNeeded();
  await captureNarrowScreen(page, 'progress-year-narrow');
  await tap(page, '2 months', 'radio');
  await page.getByText('Water · daily average').scrollIntoViewIfNeeded();
  await captureNarrowScreen(page, 'progress-two-months-narrow');
  await tap(page, 'All entries');
  await captureScreen(page, 'weight-entries');
  await tap(page, 'Log weight');
  await captureScreen(page, 'weight-sheet');
  await tap(page, 'Close');
  await page.getByRole('button', { name: / kg$/ }).first().click();
  await typeText(page, 'Weight', '0');
  await tap(page, 'Save');
  await captureScreen(page, 'weight-sheet-error');
  await tap(page, 'Close');
  await tap(page, 'Discard');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, /^Habits/);
  await tap(page, 'Reminder for Walk');
  await captureScreen(page, 'reminder-sheet');
  await tap(page, 'Save');
  await captureScreen(page, 'habits');
  await captureNarrowScreen(page, 'habits-narrow');
  await tap(page, 'Edit Walk');
  await typeText(page, 'Name', 'stretch');
  await tap(page, 'Save');
  await captureScreen(page, 'habit-sheet-error');
});

test('progress, habits and recovery without history', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, 'Progress');
  await captureScreen(page, 'progress-empty');
  await tap(page, 'Log weight');
  await tap(page, 'Save');
  await captureScreen(page, 'progress-first-weight');
  await tap(page, 'All entries');
  await tap(page, /^Today, First entry/);
  await tap(page, 'Delete entry');
  await captureScreen(page, 'weight-entries-empty');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Recovery trend');
  await page.getByText('Weight deleted').waitFor({ state: 'hidden' });
  await captureTallScreen(page, 'recovery-empty', 1100);
  await captureNarrowScreen(page, 'recovery-empty-narrow');
  await tap(page, 'Back');

  await tap(page, /^Add a habit/);
  await captureScreen(page, 'habit-sheet');
  await tap(page, 'Close');
  await captureScreen(page, 'habits-empty');
  await tap(page, 'Reminders');
  await captureScreen(page, 'reminders-empty');
});
