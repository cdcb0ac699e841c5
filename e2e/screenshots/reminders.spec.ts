import { createDefaultReminders } from '@/domain/reminders/reminders';

import { openMemberApp, tap, test } from '../support/app';
import { captureNarrowScreen, captureScreen } from '../support/captureScreen';

test('reminders', async ({ page }) => {
  await openMemberApp(page, { records: createDefaultReminders([1, 3, 5], true) });
  await tap(page, 'Settings');
  await tap(page, 'Reminders');
  await tap(page, 'Allow');
  await captureScreen(page, 'reminders');
  await captureNarrowScreen(page, 'reminders-narrow');

  await tap(page, /^Period · /);
  await captureScreen(page, 'reminder-sheet-period');
  await tap(page, 'Close');

  await tap(page, /^Workout · /);
  for (const day of ['Monday', 'Wednesday', 'Friday']) await tap(page, day, 'checkbox');
  await tap(page, 'Save');
  await captureScreen(page, 'reminder-sheet-error');
});
