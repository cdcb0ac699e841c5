import { expect } from '@playwright/test';

import { tap, test, typeText } from '../support/app';
import { captureNarrowScreen, captureScreen } from '../support/captureScreen';
import { completeOnboarding } from '../support/onboarding';

test('welcome, onboarding and sign-up', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await captureScreen(page, 'welcome');
  await captureNarrowScreen(page, 'welcome-narrow');

  await tap(page, 'Get started');
  await completeOnboarding(page, (step) => captureScreen(page, `onboarding-${step}`));
  await captureScreen(page, 'sign-up');

  await typeText(page, 'E-mail address', `new-${Date.now()}@ritu.test`);
  await context.setOffline(true);
  await tap(page, 'Send code');
  await expect(page.getByText(/Needs connection/)).toBeVisible();
  await captureScreen(page, 'sign-up-offline');

  await context.setOffline(false);
  await tap(page, 'Send code');
  await page.getByText('Check your inbox').waitFor();
  await captureScreen(page, 'sign-in-code');
  await typeText(page, 'Six-digit code', '123456');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await typeText(page, 'Six-digit code', '000000');
  await expect(page.getByText('Log your first meal')).toBeVisible();
  await captureScreen(page, 'today-empty');

  await context.setOffline(true);
  await tap(page, 'Add a glass of water');
  await captureScreen(page, 'today-offline');
});

test('signing in to an account that has no profile', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'I already have an account');
  await typeText(page, 'E-mail address', `unknown-${Date.now()}@ritu.test`);
  await tap(page, 'Send code');
  await typeText(page, 'Six-digit code', '000000');
  await page.getByText(/This account is new/).waitFor();
  await tap(page, 'Continue');
  await captureScreen(page, 'onboarding-new-account');

  await tap(page, /^Lose weight/, 'radio');
  await tap(page, 'Continue');
  await typeText(page, 'Birth year', '97');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'onboarding-error');
});
