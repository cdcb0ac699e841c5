import type { Page } from '@playwright/test';

import { tap } from './app';

export async function openImport(page: Page) {
  await tap(page, 'Settings');
  await tap(page, /^Import/);
}

export async function chooseFile(page: Page, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose file');
  const file = {
    name: 'export',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await fileChooser).setFiles(file);
}
