import type { Page } from '@playwright/test';

import { createDefaultReminders } from '@/domain/reminders/reminders';

import { openMemberApp, openTab, tap, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

/** Sets fields of one of the dev entry's fakes. */
async function configureFake(page: Page, service: string, fields: object) {
  await page.evaluate(`void Object.assign(rituServices.${service}, ${JSON.stringify(fields)})`);
}

test('denied permissions', async ({ page }) => {
  await openMemberApp(page, { records: createDefaultReminders([1, 3, 5], true) });
  await configureFake(page, 'notifier', { currentPermission: 'denied' });
  await configureFake(page, 'speech', { permission: 'denied' });

  await tap(page, 'Settings');
  await tap(page, 'Reminders');
  await captureScreen(page, 'reminders-denied');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await openTab(page, 'Coach');
  await tap(page, 'Talk to your coach');
  await captureScreen(page, 'coach-voice-denied');
});

test('unfinished purchases and an unavailable store', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, 'Settings');
  await tap(page, /^Ritu Premium/);
  for (const nextStatus of ['pending', 'cancelled', 'failed']) {
    await configureFake(page, 'billing', { nextStatus });
    await tap(page, 'Continue');
    await captureScreen(page, `paywall-${nextStatus}`);
  }
  await tap(page, 'Close');

  await configureFake(page, 'billing', { availablePlans: [] });
  await tap(page, /^Ritu Premium/);
  await captureScreen(page, 'paywall-unavailable');
  await tap(page, 'Close');

  await page.evaluate(`void (rituServices.billing.plans = () => Promise.reject(new Error()))`);
  await tap(page, /^Ritu Premium/);
  await page.getByText(/Needs connection/).waitFor();
  await captureScreen(page, 'paywall-offline');
});

test('app lock', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, 'Settings');
  await tap(page, /^Privacy and data/);
  await tap(page, 'App lock', 'switch');
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await page.getByText('Ritu is locked').waitFor();
  await captureScreen(page, 'app-lock');
});
