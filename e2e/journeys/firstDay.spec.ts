import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { Client } from 'pg';

import { openMemberApp, openTab, preparePage, tap, test, typeText } from '../support/app';
import { getDatabaseUrl } from '../support/environment';
import { startMailbox } from '../support/mailbox';
import { completeOnboarding } from '../support/onboarding';

let mailbox: Awaited<ReturnType<typeof startMailbox>>;

test.beforeAll(async () => (mailbox = await startMailbox()));
test.afterAll(() => mailbox.close());

async function signInWithMailedCode(page: Page, email: string) {
  await typeText(page, 'E-mail address', email);
  await tap(page, 'Send code');
  await page.getByText('Check your inbox').waitFor();
  await typeText(page, 'Six-digit code', mailbox.codes.at(-1)!);
}

async function listStoredTypes(email: string) {
  const client = new Client(getDatabaseUrl());
  await client.connect();
  const { rows } = await client.query(
    'select distinct type from records join users using (user_id) where email = $1',
    [email],
  );
  await client.end();
  return rows.map((row) => row.type);
}

async function expectLoggedDay(page: Page) {
  await expect(page.getByText('250 of 2,500 ml')).toBeVisible();
  await expect(page.getByRole('button', { name: /^105 of 1,801 kcal/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Day 1 / })).toBeVisible();
}

test('a new member logs a day offline and finds it in PostgreSQL and on a second phone', async ({
  page,
  context,
  browser,
}) => {
  const email = `member-${randomUUID()}@example.com`;
  await page.goto('/');
  await tap(page, 'Get started');
  await completeOnboarding(page);
  await signInWithMailedCode(page, email);

  await openTab(page, 'Food');
  await tap(page, 'Add breakfast');
  await typeText(page, 'Search foods', 'banana');
  await page.getByRole('button', { name: 'Add Banana', exact: true }).waitFor();
  await context.setOffline(true);
  await tap(page, 'Add Banana');
  await tap(page, 'Done');
  await openTab(page, 'Cycle');
  await tap(page, 'It started today');
  await openTab(page, 'Today');
  await tap(page, 'Add a glass of water');
  await expectLoggedDay(page);
  expect(await listStoredTypes(email)).not.toContain('waterLog');

  await context.setOffline(false);
  await expect
    .poll(() => listStoredTypes(email))
    .toEqual(expect.arrayContaining(['waterLog', 'foodLog', 'cycleDay']));

  const secondPhone = await browser.newPage();
  await preparePage(secondPhone);
  await secondPhone.goto('/');
  await tap(secondPhone, 'I already have an account');
  await signInWithMailedCode(secondPhone, email.toUpperCase());
  await expectLoggedDay(secondPhone);
  await secondPhone.close();
});

test('a double tap in a sheet does not reach the button beneath it', async ({ page }) => {
  await openMemberApp(page);
  await tap(page, /^Water/);
  await tap(page, 'Other amount');
  await typeText(page, 'Amount value', '330');

  await page.getByRole('button', { name: 'Add water' }).dblclick({ delay: 50 });

  await tap(page, 'Back');
  await expect(page.getByText('330 of 2,500 ml')).toBeVisible();
});
