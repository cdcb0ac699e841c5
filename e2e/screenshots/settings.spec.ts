import { expect } from '@playwright/test';

import { createDefaultReminders } from '@/domain/reminders/reminders';

import { openMemberApp, tap, test, typeText } from '../support/app';
import {
  captureNarrowScreen,
  captureScreen,
  captureTallScreen,
  NARROW_VIEWPORT,
} from '../support/captureScreen';

const SUBSCREENS = {
  targets: 'Daily targets',
  reminders: 'Reminders',
  sync: 'Sync',
  'help-lines': 'Help lines',
  disclaimer: 'Medical disclaimer',
  'privacy-policy': 'Privacy policy',
  terms: 'Terms',
  credits: 'Data credits',
};

test('settings', async ({ page }) => {
  await openMemberApp(page, { records: createDefaultReminders([1, 3, 5], true) });
  await tap(page, 'Settings');
  await captureTallScreen(page, 'settings', 1600);
  for (const [name, row] of Object.entries(SUBSCREENS)) {
    await tap(page, row);
    await captureScreen(page, `settings-${name}`);
    await tap(page, 'Back');
  }
});

test('Premium', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, 'Settings');
  await tap(page, /^Ritu Premium/);
  await captureScreen(page, 'paywall');
  await captureNarrowScreen(page, 'paywall-narrow');
  await tap(page, 'Restore purchase');
  await captureScreen(page, 'paywall-nothing-to-restore');
  await tap(page, 'Continue');
  await page.getByText('You have Premium').waitFor();
  await captureScreen(page, 'paywall-premium');
});

test('the paywall shows both plans without scrolling on the smallest phone', async ({ page }) => {
  await page.setViewportSize(NARROW_VIEWPORT);
  await openMemberApp(page);
  await tap(page, 'Settings');
  await tap(page, /^Ritu Premium/);
  await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
});

test('editing the profile and the targets', async ({ page }) => {
  await openMemberApp(page, { profile: { lifeStage: 'postpartum', units: 'imperial' } });
  await tap(page, 'Settings');
  await tap(page, /^Profile and goals/);
  await captureTallScreen(page, 'settings-profile', 1100);
  await tap(page, /^Goal/);
  await captureScreen(page, 'settings-goal-sheet');
  await tap(page, /^Tone up/, 'radio');
  await tap(page, /^Goal/);
  await captureNarrowScreen(page, 'settings-goal-sheet-narrow');
  await tap(page, 'Close');
  await tap(page, /^Height/);
  await typeText(page, 'Inches', '14');
  await tap(page, 'Save');
  await captureScreen(page, 'settings-height-error');
  await tap(page, 'Close');
  await captureScreen(page, 'settings-discard');
  await tap(page, 'Discard');
  await tap(page, 'Back');

  await tap(page, 'Daily targets');
  await tap(page, /^Calories/);
  await typeText(page, 'Daily calories value', '1500');
  await tap(page, 'Save');
  await captureScreen(page, 'settings-targets-warning');
  await tap(page, /^Calories/);
  await captureScreen(page, 'settings-target-sheet');
});

test('deleting the account', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, 'Settings');
  await tap(page, /^Privacy and data/);
  await captureScreen(page, 'settings-privacy');
  await tap(page, /^Delete account/);
  await captureScreen(page, 'delete-account');
  await tap(page, 'Delete everything');
  await page.getByText(/have been deleted/).waitFor();
  await captureScreen(page, 'welcome-deleted');
});
