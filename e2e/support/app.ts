import { randomUUID } from 'node:crypto';

import { expect, type Page, test as baseTest } from '@playwright/test';
import { chunk } from 'es-toolkit';

import type { Profile, RecordChange } from '@/domain/records';

import { createProfileRecord } from '../../test/createProfile';
import { API_URL, TIME_ZONE } from './environment';

const TEST_LOGIN_CODE = '000000';

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium logs each refused or offline request, which the app handles.
  /Failed to load resource/,
  // The tests turn reduced motion on.
  /Reduced motion setting is enabled/,
  // The `Circle` of react-native-progress always renders an animated SVG, to which
  // react-native-web adds `collapsable`. The prop is valid on a phone.
  /non-boolean attribute[^]*collapsable/,
];

/** Collects console warnings and errors, and keeps Fast Refresh from reloading the page. */
export async function preparePage(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['warning', 'error'].includes(message.type()) && !isExpected) problems.push(message.text());
  });
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  return problems;
}

/** Playwright's `test`, failing on any console warning or error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = await preparePage(page);
    await runTest(page);
    expect([...new Set(problems)], 'console warnings and errors').toEqual([]);
  },
});

/** The date in the browser's time zone. */
export function getToday() {
  return new Date().toLocaleDateString('sv', { timeZone: TIME_ZONE });
}

interface MemberOptions {
  /** Signs in to an existing test login, such as the demo's, and adds no profile. */
  email?: string;
  isPremium?: boolean;
  profile?: Partial<Profile>;
  records?: RecordChange[];
}

/** Creates a member on the real server and opens the app signed in, at Today. */
export async function openMemberApp(
  page: Page,
  { email, isPremium, profile, records = [] }: MemberOptions = {},
) {
  const address =
    email ?? `${isPremium ? 'premium' : 'member'}-${randomUUID().slice(0, 8)}@ritu.test`;
  const response = await page.request.post(`${API_URL}/auth/verify`, {
    data: { email: address, code: TEST_LOGIN_CODE },
  });
  const session = await response.json();
  const updatedAt = new Date().toISOString();
  const changes = email ? records : [...records, createProfileRecord(profile)];
  for (const batch of chunk(changes, 500)) {
    const batchResponse = await page.request.post(`${API_URL}/records/batch`, {
      headers: { Authorization: `Bearer ${session.token}` },
      data: { records: batch.map((change) => ({ ...change, updatedAt })) },
    });
    const { results } = await batchResponse.json();
    expect(results.filter((result: { status: string }) => result.status !== 'stored')).toEqual([]);
  }
  await page.addInitScript((storedSession) => {
    if (localStorage.length === 0) localStorage.setItem('ritu.session', storedSession);
  }, JSON.stringify(session));
  await page.goto('/');
  await expect(page.getByLabel('Today tab')).toBeVisible({ timeout: 90_000 });
  return { ...session, email: address } as { token: string; userId: string; email: string };
}

/** Opens a new account that has the demo's six months of history. */
export function openDemoApp(page: Page, records: RecordChange[] = []) {
  return openMemberApp(page, { email: `demo-${randomUUID().slice(0, 8)}@ritu.test`, records });
}

export function tap(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByLabel(`${name} tab`).click();
}

export function typeText(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
