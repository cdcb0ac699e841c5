import { expect } from '@playwright/test';

import { addDays } from '@/domain/dates';

import { createPeriods, listStarts, toCycleRecords } from '../../test/fixtures/cycle';
import { getToday, openMemberApp, openTab, tap, test } from '../support/app';
import { API_URL } from '../support/environment';

test('an exclusion and a period start reach the server', async ({ page }) => {
  const starts = listStarts([28, 56, 28], addDays(getToday(), -27));
  const { token } = await openMemberApp(page, { records: toCycleRecords(createPeriods(starts)) });
  await openTab(page, 'Cycle');

  await tap(page, 'Exclude');
  await tap(page, 'Period started');

  const listRecords = async () => {
    const response = await page.request.get(`${API_URL}/sync?since=0`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    return (await response.json()).records;
  };
  await expect.poll(listRecords).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        id: starts[1],
        data: expect.objectContaining({ excludesCycle: true }),
      }),
      expect.objectContaining({
        id: getToday(),
        data: expect.objectContaining({ flow: 'medium' }),
      }),
    ]),
  );
});
