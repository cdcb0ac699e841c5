import type { Page } from '@playwright/test';

import { tap } from './app';

/** A drawn thali. */
export const PLATE_SVG = `<rect width="400" height="300" fill="#7a5236"/>
  <circle cx="200" cy="150" r="138" fill="#c9ced4"/><circle cx="200" cy="150" r="126" fill="#e4e8ec"/>
  <circle cx="240" cy="196" r="58" fill="#dcb678"/><circle cx="226" cy="182" r="7" fill="#a8763c"/>
  <circle cx="260" cy="210" r="9" fill="#b5854a"/><ellipse cx="134" cy="190" rx="44" ry="38" fill="#fffdf5"/>
  <circle cx="152" cy="98" r="44" fill="#aab1b9"/><circle cx="152" cy="98" r="37" fill="#eab02c"/>
  <circle cx="246" cy="92" r="40" fill="#aab1b9"/><circle cx="246" cy="92" r="33" fill="#4b7a2e"/>`;

/** A drawn street, which shows no food. */
export const STREET_SVG = `<rect width="400" height="300" fill="#9fd0f5"/>
  <rect y="230" width="400" height="70" fill="#555"/><rect x="40" y="60" width="90" height="170" fill="#8a93a0"/>
  <rect x="160" y="20" width="70" height="210" fill="#5f6b7c"/><rect x="270" y="100" width="100" height="130" fill="#a9b1bb"/>
  <path d="M0 266H400" stroke="#fff" stroke-width="4" stroke-dasharray="30 20"/>`;

/** Picks a 1600 × 1200 picture of `svgContent` from the photo library. */
export async function choosePhoto(page: Page, svgContent: string) {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(
    `<svg width="1600" height="1200" viewBox="0 0 400 300">${svgContent}</svg>`,
  );
  const buffer = await drawingPage.locator('svg').screenshot({ type: 'jpeg' });
  await drawingPage.close();

  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
}
