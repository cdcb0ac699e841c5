import type { Page } from '@playwright/test';

import { openDemoApp, openTab, tap, test, typeText } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function sendMessage(page: Page, text: string) {
  await typeText(page, 'Message', text);
  const response = page.waitForResponse('**/coach/messages', { timeout: 60_000 });
  await tap(page, 'Send');
  await response;
}

test('coach', async ({ page, context }) => {
  await openDemoApp(page);
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-empty');
  await tap(page, 'What your coach sees');
  await captureScreen(page, 'coach-shared-data');
  await tap(page, 'Close');

  await sendMessage(page, 'why am I so tired after my workouts this week?');
  await captureScreen(page, 'coach-answer');
  await sendMessage(page, '2 roti and dal for dinner');
  await captureScreen(page, 'coach-proposal');
  await tap(page, 'Apply');
  await sendMessage(page, 'I have a sharp pain in my knee');
  await captureScreen(page, 'coach-safety');

  await tap(page, 'Talk to your coach');
  await page.getByText('Listening…').waitFor();
  await captureScreen(page, 'coach-voice');
  await tap(page, 'End voice mode');

  await context.setOffline(true);
  await typeText(page, 'Message', 'What should I eat tonight?');
  await tap(page, 'Send');
  await captureScreen(page, 'coach-offline');
});
