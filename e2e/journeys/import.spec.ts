import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { sumBy } from 'es-toolkit';

import type { RecordChange } from '@/domain/records';

import { createSampleRecord } from '../../test/sampleRecords';
import { getToday, openMemberApp, preparePage, tap, test } from '../support/app';
import { API_URL } from '../support/environment';
import { chooseFile, openImport } from '../support/imports';

function createFoodLog(id: string, fields: object) {
  const log = createSampleRecord('foodLog', getToday(), 1);
  return { ...log, id, data: { ...log.data, ...fields } } as RecordChange;
}

async function getSyncedFood(page: Page, token: string) {
  const response = await page.request.get(`${API_URL}/export`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const records: RecordChange[] = (await response.json()).records;
  const logs = records.filter((record) => record.type === 'foodLog');
  return { entryCount: logs.length, kcal: sumBy(logs, ({ data }) => data!.kcal) };
}

test('an exported catalogue entry and quick add reach an empty account as 430 kcal', async ({
  page,
  browser,
}) => {
  const exportingPage = await browser.newPage();
  await preparePage(exportingPage);
  await openMemberApp(exportingPage, {
    records: [
      createFoodLog('catalogue', { foodId: 'poha', kcal: 180 }),
      createFoodLog('quick', { grams: null, method: 'quick', kcal: 250 }),
    ],
  });
  await tap(exportingPage, 'Settings');
  await tap(exportingPage, /^Privacy and /);
  const download = exportingPage.waitForEvent('download');
  await tap(exportingPage, /^Export my data/);
  const exportedFile = await readFile(await (await download).path());
  await exportingPage.close();

  const { token } = await openMemberApp(page);
  await openImport(page);
  await chooseFile(page, exportedFile);
  await tap(page, 'Add to Ritu');
  await tap(page, 'Done');
  await expect.poll(() => getSyncedFood(page, token)).toEqual({ entryCount: 2, kcal: 430 });
});
