import { expect, type Page, type ViewportSize } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

import { findAccessibilityProblems } from './findAccessibilityProblems';

/** The smallest supported phone. */
export const NARROW_VIEWPORT = { width: 320, height: 568 };

const SETTLE_MS = 350;
const BACKGROUND_COLORS = { dark: DARK_COLORS.background, light: LIGHT_COLORS.background };

type ColorScheme = keyof typeof BACKGROUND_COLORS;

/** Whether any element has the background colour of `colorScheme`. */
function isColorSchemeRendered(page: Page, colorScheme: ColorScheme) {
  return page.locator('div').evaluateAll((elements, hexColor) => {
    const { style } = document.createElement('div');
    style.color = hexColor;
    return elements.some((element) => getComputedStyle(element).backgroundColor === style.color);
  }, BACKGROUND_COLORS[colorScheme]);
}

async function emulateColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
}

async function applyColorScheme(page: Page, colorScheme: ColorScheme) {
  await emulateColorScheme(page, colorScheme);
  if (await isColorSchemeRendered(page, colorScheme)) return;
  // Chromium fires no change event if a render reads the media query while the scheme changes.
  await emulateColorScheme(page, colorScheme === 'dark' ? 'light' : 'dark');
  await emulateColorScheme(page, colorScheme);
  expect.soft(await isColorSchemeRendered(page, colorScheme), `${colorScheme} scheme`).toBe(true);
}

/** Writes `screenshots/<name>-light.png` and `-dark.png`, and checks their accessibility. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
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
  return captureAtSize(page, name, NARROW_VIEWPORT);
}
