import type { Page } from '@playwright/test';
import { captureScreen, PAGE_SIZES } from '../support/capture';
import { signInToConsole } from '../support/protection';
import { signIn } from '../support/server';
import { expectText, openApp, pressButton, test } from '../support/test';

// One sign-in serves every scene, because an address gets only five codes in 15 minutes.
let owner;

test.beforeAll(async () => {
  owner = await signIn('nora@vega.example');
});

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

async function captureWithText(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expectText(page, text);
  await page.waitForLoadState('networkidle');
  await captureScreen(page, `demo/${name}`);
}

test('tabs', async ({ page }) => {
  await openApp(page, owner);
  await captureWithText(page, '01-home', 'Northwind Films');

  await openTab(page, 'Money');
  await captureWithText(page, '02-money', /Harbor Credit Union/);

  await openTab(page, 'Payments');
  await captureWithText(page, '03-payments', 'Tidewater Press');

  await openTab(page, 'Business');
  await captureWithText(page, '04-business', 'Vega Studio LLC');
});

test('invoices', async ({ page }) => {
  await openApp(page, owner, '/invoices');
  await captureWithText(page, '05-invoices', 'Alder House');

  await pressButton(page, /Alder House/);
  await captureWithText(page, '06-invoice', 'Alder House owes');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: /Paid/ }).click();
  await captureWithText(page, '07-paid-invoices', 'Mori Tea Company');

  await page.getByRole('radio', { name: /Overdue/ }).click();
  await pressButton(page, /Loop Scooters/);
  await captureWithText(page, '08-written-off-invoice', 'Investor deck');
});

test('protection offer', async ({ page }) => {
  const { items } = await owner.api.get('/invoices?status=sent&query=kite');
  await openApp(page, owner, `/invoices/${items[0].id}/protect`);
  await captureWithText(page, '09-protection-offer', 'Fund now');
});

test('lists', async ({ page }) => {
  const { items: accounts } = await owner.api.get('/accounts');
  const { items: goals } = await owner.api.get('/goals');
  const getAccountPath = (kind: string) =>
    `/accounts/${accounts.find((account) => account.kind === kind).id}`;
  const screens = [
    ['10-account', getAccountPath('internal'), 'Northwind Films'],
    ['11-linked-account', getAccountPath('linked'), 'Clinton Hill Grocer'],
    ['12-transfers', '/transfers', '$3,500.00'],
    ['13-goals', '/goals', 'New laptop'],
    ['14-tax-goal', `/goals/${goals[0].id}`, /25% of/],
    ['15-bills', '/bills', 'Común Coworking'],
    ['16-clients', '/clients', 'Alder House'],
    ['17-plans', '/plans', 'Kite Bakery'],
    ['18-credit-profile', '/credit-profile', /on time/i],
    ['19-notifications', '/notifications', /We funded/],
  ] as const;
  for (const [name, path, text] of screens) {
    await openApp(page, owner, path);
    await captureWithText(page, name, text);
  }
});

test('staff queues', async ({ page }) => {
  await signInToConsole(page);
  await captureScreen(page, 'demo/20-staff-protection-requests', PAGE_SIZES);
  const queues = [
    ['21-staff-funded-invoices', /Funded invoices/],
    ['22-staff-filings', /Filings/i],
    ['23-staff-disputes', /Disputes/],
  ] as const;
  for (const [name, linkName] of queues) {
    await page.getByRole('navigation').getByRole('link', { name: linkName }).click();
    await captureScreen(page, `demo/${name}`, PAGE_SIZES);
  }
});
