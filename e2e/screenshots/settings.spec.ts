import { createDefaultReminders } from '@/domain/reminders/reminders';

import { openMemberApp, tap, test } from '../support/app';
import { captureScreen, captureTallScreen } from '../support/captureScreen';

const SUBSCREENS = {
  profile: /^Profile and goals/,
  targets: 'Daily targets',
  reminders: 'Reminders',
  sync: 'Sync',
  'help-lines': 'Help lines',
  disclaimer: 'Medical disclaimer',
  'privacy-policy': 'Privacy',
  terms: 'Terms',
  credits: 'Data credits',
};

test('settings', async ({ page }) => {
  await openMemberApp(page, { records: createDefaultReminders([1, 3, 5], true) });
  await tap(page, 'Settings');
  await captureTallScreen(page, 'settings', 1400);
  for (const [name, row] of Object.entries(SUBSCREENS)) {
    await tap(page, row);
    await captureScreen(page, `settings-${name}`);
    await tap(page, 'Back');
  }
});

test('privacy and Premium', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, 'Settings');
  await tap(page, /^Privacy and data/);
  await captureScreen(page, 'settings-privacy');
  await tap(page, /^Delete account/);
  await captureScreen(page, 'delete-account');
  await tap(page, 'Keep my account');
  await tap(page, 'Back');

  await tap(page, /^Ritu Premium/);
  await captureScreen(page, 'paywall');
  await tap(page, 'Restore purchase');
  await captureScreen(page, 'paywall-nothing-to-restore');
  await tap(page, 'Continue');
  await page.getByText('You have Premium').waitFor();
  await captureScreen(page, 'paywall-premium');
});

test('a change that could not be synced', async ({ page }) => {
  await openMemberApp(page);
  await page.route('**/records/batch', (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'record_limit_reached' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await tap(page, 'Add a glass of water');
  await tap(page, 'Review');
  await captureScreen(page, 'sync-failed');
});
