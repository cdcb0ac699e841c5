import { expect } from '@playwright/test';

import { openMemberApp, openTab, tap, test } from '../support/app';
import { API_URL } from '../support/environment';

test('the first plan’s workout runs offline from start to finish, and syncs later', async ({
  page,
  context,
}) => {
  const clipUrls = new Set<string>();
  page.on('requestfinished', (request) => {
    if (request.url().endsWith('.mp4')) clipUrls.add(request.url());
  });
  const { token } = await openMemberApp(page);
  await expect(page.getByText('Today’s workout')).toBeVisible();
  await expect.poll(() => clipUrls.size).toBeGreaterThan(8);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await tap(page, 'Start today’s workout');
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  const mainAction = page.getByRole('button', {
    name: /^(Start now|Skip rest|Switch sides|Next|Done, rest \d+ s|Finish)$/,
  });
  const finishHeading = page.getByText('Well done');
  while (!(await finishHeading.isVisible())) {
    await expect(page.getByText('Animation needs a connection')).toBeHidden();
    await mainAction.click();
    await expect(mainAction.or(finishHeading)).toBeVisible();
  }
  await tap(page, 'Effort 6', 'radio');
  await tap(page, 'Save workout');
  await tap(page, 'Done');
  await openTab(page, 'Workouts');
  await expect(page.getByRole('radio', { name: /, done$/ })).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => {
      const response = await page.request.get(`${API_URL}/sync?since=0`, {
        headers: { Authorization: `Bearer ${token}` },
      });
      const { records } = await response.json();
      return records.filter((record: { type: string }) => record.type === 'workoutSession');
    })
    .toMatchObject([{ data: { effort: 6, planDayId: expect.stringMatching(/^first:/) } }]);
});

test('a restart revalidates the stored catalogue with its ETag', async ({ page }) => {
  await openMemberApp(page);
  await expect(page.getByText('Today’s workout')).toBeVisible();

  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/exercises') && candidate.request().method() === 'GET',
  );
  await page.reload();

  expect((await response).status()).toBe(304);
});
