import { expect, type Page } from '@playwright/test';

import { createProfileRecord } from '../../test/createProfile';
import {
  createEncryptedZip,
  createFlowSample,
  createHealthHistory,
  createHealthXml,
  createPatchedZip,
  createRituExport,
  createWeightSample,
  createZip,
  STEP_SAMPLE,
  ZIP_PASSWORD,
} from '../../test/fixtures/imports';
import { createSampleRecord, RECORD_TYPES } from '../../test/sampleRecords';
import { openMemberApp, openTab, tap, test, typeText } from '../support/app';
import { captureScreen, captureTallScreen } from '../support/captureScreen';
import { chooseFile, openImport } from '../support/imports';

const HEALTH_ZIP = createZip({
  'export.xml': createHealthXml(
    ...createHealthHistory('2023-03-06', 34),
    STEP_SAMPLE.repeat(48_000),
    createFlowSample('2099-01-01'),
    createWeightSample('2024-05-09 07:00:00', 6.6),
  ),
});

const FAILURES = {
  compression: [createPatchedZip('[]', 'method', 12), 'can’t unpack'],
  unknown: ['Shopping list', 'doesn’t know'],
  'newer-version': [createRituExport([], 2), 'newer Ritu'],
  'too-large': [createPatchedZip(`[${' '.repeat(20_000)}]`, 'size', 2e8), 'too large'],
  damaged: ['{"operationalData":', 'incomplete or damaged'],
  empty: ['', 'is empty'],
} as const;

async function captureState(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, `import-${name}`);
}

/** Slows each file read, so that the progress screen stays up. */
function delayReads(page: Page, delayMs: number) {
  return page.evaluate((milliseconds) => {
    Blob.prototype.arrayBuffer = async function () {
      await new Promise((resolve) => setTimeout(resolve, milliseconds));
      return new Response(this).arrayBuffer();
    };
  }, delayMs);
}

test('import from Apple Health', async ({ page }) => {
  await openMemberApp(page, {
    records: [
      createSampleRecord('cycleDay', '2023-03-07', 1),
      createSampleRecord('waterLog', '2023-03-07', 250),
    ],
  });
  await openImport(page);
  await captureState(page, 'Bring your history', 'start');
  for (const name of ['Clue', 'Flo', 'drip', 'Apple Health', 'MyFitnessPal', 'Ritu']) {
    await tap(page, new RegExp(`^${name}, `));
    await captureScreen(page, `import-guide-${name.toLowerCase().replace(' ', '-')}`);
    await tap(page, 'Got it');
  }

  await delayReads(page, 300);
  await chooseFile(page, createHealthXml(STEP_SAMPLE.repeat(40_000)));
  await captureState(page, /^[3-8]\d%$/, 'reading');
  await tap(page, 'Cancel');
  await delayReads(page, 0);

  await chooseFile(page, HEALTH_ZIP);
  await captureState(page, 'Ready to add', 'preview');
  await captureTallScreen(page, 'import-preview-whole', 1100);
  await page.evaluate(() => {
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    crypto.subtle.encrypt = (...parameters) =>
      new Promise((resolve) => setTimeout(() => resolve(encrypt(...parameters)), 60));
  });
  await tap(page, 'Add to Ritu');
  await captureState(page, 'Adding your history', 'importing');
  await tap(page, 'Stop');
  await captureState(page, 'Import stopped', 'stopped');
  await page.evaluate(() => Reflect.deleteProperty(crypto.subtle, 'encrypt'));

  await chooseFile(page, HEALTH_ZIP);
  await tap(page, 'Add to Ritu');
  await captureState(page, 'Your history is in', 'done');
  await tap(page, 'See my cycle');
  await expect(page.getByLabel('Cycle tab')).toBeVisible();
  await captureScreen(page, 'import-cycle');
  await openTab(page, 'Today');
  await openImport(page);
  await chooseFile(page, HEALTH_ZIP);
  await captureState(page, 'Nothing new to add', 'nothing-new');
});

test('import questions and failures', async ({ page }) => {
  await openMemberApp(page);
  await openImport(page);
  await chooseFile(page, await createEncryptedZip('Date,Weight\n03/02/2026,150.5\n03/09/2026,149'));
  await captureState(page, 'has a password', 'password');
  await typeText(page, 'ZIP password', 'correct house');
  await tap(page, 'Continue');
  await captureState(page, 'didn’t open it', 'password-wrong');
  await typeText(page, 'ZIP password', ZIP_PASSWORD);
  await tap(page, 'Continue');
  await captureState(page, 'Which date is', 'date-order');
  await tap(page, /Month, then day/, 'radio');
  await tap(page, 'Continue');
  await tap(page, /^Pounds/, 'radio');
  await captureState(page, 'Kilograms or pounds?', 'weight-unit');
  await tap(page, 'Back');

  const records = RECORD_TYPES.map((type) => createSampleRecord(type, '2026-02-03', 7));
  await chooseFile(page, createRituExport([...records, createProfileRecord({ diet: 'vegan' })]));
  await expect(page.getByText('Ready to add')).toBeVisible();
  await captureTallScreen(page, 'import-preview-ritu', 1100);
  await page.evaluate(() => {
    crypto.subtle.encrypt = () => Promise.reject(new Error('storage is full'));
  });
  await tap(page, 'Add to Ritu');
  await captureState(page, 'didn’t finish', 'error-write');

  for (const [name, [content, text]] of Object.entries(FAILURES)) {
    await chooseFile(page, content);
    await captureState(page, text, `error-${name}`);
  }
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => Promise.reject(new Error('the file is unavailable'));
  });
  await chooseFile(page, HEALTH_ZIP);
  await captureState(page, 'couldn’t open', 'error-read');
});
