import { type Page, test as baseTest } from '@playwright/test';

import { openMemberApp, preparePage, tap, test, typeText } from '../support/app';
import { captureScreen } from '../support/captureScreen';

function refuseRequests(page: Page, url: string, status: number, code: string) {
  return page.route(url, (route) =>
    route.fulfill({ status, json: { code }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

/** Logs a glass of water and waits until the server has it. */
async function syncGlass(page: Page) {
  await tap(page, 'Add a glass of water');
  await tap(page, 'Settings');
  await tap(page, 'Sync');
  await page.getByText('Everything is synced').waitFor();
}

/** Restarts the app with storage that throws for each key that contains `keyPart`. */
async function restartWithFailingStorage(page: Page, keyPart: string) {
  await page.addInitScript((failingKeyPart) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes(failingKeyPart)) throw new Error(`Cannot read ${key}`);
      return getItem.call(this, key);
    };
  }, keyPart);
  await page.reload();
}

test('changes that could not be synced', async ({ page }) => {
  await openMemberApp(page);
  await page.getByText('Today’s workout').waitFor();
  await refuseRequests(page, '**/records/batch', 409, 'record_limit_reached');
  await tap(page, 'Add a glass of water');
  await tap(page, 'Add a glass of water');
  await page.getByText(/changes couldn’t be synced/).waitFor();
  await captureScreen(page, 'today-sync-failed');
  await tap(page, 'Review');
  await page.getByText('Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sync-failed');
  await page.getByRole('button', { name: 'Discard' }).first().click();
  await captureScreen(page, 'sync-discard');
});

test('unsent changes', async ({ page, context }) => {
  await openMemberApp(page);
  await context.setOffline(true);
  await tap(page, 'Add a glass of water');
  await tap(page, 'Settings');
  await tap(page, 'Sync');
  await page.getByText('Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sync-offline');
  await tap(page, 'Back');
  await tap(page, 'Sign out');
  await captureScreen(page, 'sign-out-unsent');
});

test('an expired session', async ({ page }) => {
  await openMemberApp(page);
  await refuseRequests(page, '**/sync?*', 401, 'unauthorized');
  await page.reload();
  await page.getByText(/Please sign in again/).waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('a first sync that is slow and then fails', async ({ page }) => {
  await page.route('**/sync?*', () => {});
  await page.goto('/');
  await tap(page, 'I already have an account');
  await captureScreen(page, 'sign-in');
  await typeText(page, 'E-mail address', 'first-sync@ritu.test');
  await tap(page, 'Send code');
  await typeText(page, 'Six-digit code', '000000');
  await page.getByText('Getting things ready').waitFor();
  await captureScreen(page, 'first-sync');

  await page.route('**/sync?*', (route) => route.abort());
  await page.reload();
  await page.getByText('Needs connection').waitFor();
  await captureScreen(page, 'first-sync-offline');
});

test('a stored value that cannot be decrypted', async ({ page }) => {
  await openMemberApp(page);
  await syncGlass(page);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('records/waterLog'))!;
    localStorage.setItem(key, '1:AAAA');
  });
  await page.reload();
  await page.getByText(/Some data on this phone/).waitFor();
  await captureScreen(page, 'today-data-loss');
  await tap(page, 'Review');
  await captureScreen(page, 'sync-data-loss');
});

test('an unreadable secure store', async ({ page }) => {
  await openMemberApp(page);
  await restartWithFailingStorage(page, 'ritu.key');
  await page.getByText(/can’t use this phone’s storage/).waitFor();
  await captureScreen(page, 'app-storage-error');
});

// React logs the error that the boundary catches, so this test tolerates console errors.
baseTest('a render error', async ({ page }) => {
  await preparePage(page);
  await openMemberApp(page);
  await syncGlass(page);
  await restartWithFailingStorage(page, 'records/waterLog');
  await page.getByText('Something went wrong').waitFor();
  // Expo's development overlay, which a release does not have.
  await page.addStyleTag({ content: 'body > div:not(#root) { display: none !important }' });
  await captureScreen(page, 'app-error');
});
