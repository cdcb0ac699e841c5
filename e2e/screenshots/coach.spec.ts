import { expect, type Page, type Route } from '@playwright/test';

import { openDemoApp, openMemberApp, openTab, tap, test, typeText } from '../support/app';
import { captureNarrowScreen, captureScreen } from '../support/captureScreen';
import { createTrainingRecords, TRAINED_PROFILE } from '../support/workouts';

async function sendMessage(page: Page, text: string) {
  await typeText(page, 'Message', text);
  const response = page.waitForResponse('**/coach/messages', { timeout: 60_000 });
  await tap(page, 'Send');
  await response;
  await expect(page.getByText('Thinking…')).toBeHidden();
}

test('coach thread', async ({ page, context }) => {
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

  await context.setOffline(true);
  await typeText(page, 'Message', 'What should I eat tonight?');
  await tap(page, 'Send');
  await captureScreen(page, 'coach-offline');
});

test('coach proposals', async ({ page }) => {
  await openMemberApp(page, {
    records: createTrainingRecords(),
    profile: TRAINED_PROFILE,
    isPremium: true,
  });
  await openTab(page, 'Coach');
  await sendMessage(page, 'Set my water goal to 3 litres');
  await captureScreen(page, 'coach-proposal-target');
  await tap(page, 'Dismiss');
  await sendMessage(page, 'Make today’s workout lighter');
  await captureScreen(page, 'coach-proposal-plan');
  await captureNarrowScreen(page, 'coach-proposal-narrow');
  await tap(page, 'Apply');

  await sendMessage(page, 'Remind me to drink water at 3 pm');
  await tap(page, 'Apply');
  await sendMessage(page, 'Remind me to drink water at 3 pm');
  await tap(page, 'Apply');
  await captureScreen(page, 'coach-proposal-refused');
});

test('coach voice mode', async ({ page }) => {
  await openDemoApp(page);
  await page.evaluate('rituServices.speech.isSpeechInstant = false');
  await openTab(page, 'Coach');
  await tap(page, 'Talk to your coach');
  await page.getByText('Tap the mic to interrupt').waitFor();
  await captureScreen(page, 'coach-voice-speaking');
  await tap(page, 'Interrupt');
  await captureScreen(page, 'coach-voice');
  await tap(page, 'Pause');
  await captureScreen(page, 'coach-voice-paused');
});

test('coach waiting, failing and at its limits', async ({ page }) => {
  await openMemberApp(page);
  await openTab(page, 'Coach');
  await typeText(page, 'Message', 'I had a long day. '.repeat(120));
  await captureScreen(page, 'coach-too-long');

  const heldRoute = new Promise<Route>((resolve) => {
    void page.route('**/coach/messages', resolve, { times: 1 });
  });
  await typeText(page, 'Message', 'How much protein do I need?');
  await tap(page, 'Send');
  await captureScreen(page, 'coach-thinking');
  await (await heldRoute).fulfill({ status: 429, headers: { 'Access-Control-Allow-Origin': '*' } });
  await captureScreen(page, 'coach-error');

  for (let count = 0; count < 10; count++) await sendMessage(page, 'How much protein do I need?');
  await page.getByText(/^0 messages left/).waitFor();
  await captureScreen(page, 'coach-quota-used');
});
