import { expect, type Page, type ViewportSize } from '@playwright/test';

import { findAccessibilityProblems } from './findAccessibilityProblems';

const SETTLE_MS = 350;

/** Writes `screenshots/<name>-light.png` and `-dark.png`, and checks their accessibility. */
export async function captureScreen(page: Page, name: string) {
  // Chromium fires no change event if a render reads the media query while the scheme changes.
  await page.waitForTimeout(SETTLE_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
    expect.soft(await findAccessibilityProblems(page), `${name}-${colorScheme}`).toEqual([]);
  }
}

async function captureAtSize(page: Page, name: string, size: Partial<ViewportSize>) {
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, ...size });
  await captureScreen(page, name);
  await page.setViewportSize(viewport);
}

/** Captures a scrolling screen whole, by making the viewport `height` pixels tall. */
export function captureTallScreen(page: Page, name: string, height = 1500) {
  return captureAtSize(page, name, { height });
}

/** Captures the screen on the smallest supported phone. */
export function captureNarrowScreen(page: Page, name: string) {
  return captureAtSize(page, name, { width: 320, height: 568 });
}
