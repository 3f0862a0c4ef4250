import { createConflictingReport, createDispute } from './support/disputes';
import { API_URL } from './support/environment';
import { submitFiling } from './support/formations';
import {
  createApprovedProtection,
  createProtectionRequest,
  requestConsoleCode,
  signInToConsole,
} from './support/protection';
import { createOwner } from './support/server';
import { expect, expectNoAxeViolations, pressButton, test } from './support/test';

test('a reviewer approves a request, which funds the owner', async ({ page }) => {
  const owner = await createOwner({ availableCents: 0 });
  await createProtectionRequest(owner, 'Harbor Light Pictures');
  await signInToConsole(page);

  const card = page.getByRole('article').filter({ hasText: 'Harbor Light Pictures' });
  await card.getByRole('button', { name: 'Approve and fund' }).click();

  await expect(page.getByRole('status')).toHaveText('Approved. The owner received $3,880.00.');
  expect((await owner.api.get(`/accounts/${owner.accountId}`)).availableCents).toBe(388_000);
});

test('a rejection reaches the audit log with its reviewer and reason', async ({ page }) => {
  await createProtectionRequest(await createOwner(), 'Quarry Lane Books');
  const email = await signInToConsole(page);

  const card = page.getByRole('article').filter({ hasText: 'Quarry Lane Books' });
  await card.getByLabel('Reason').fill('The client has not opened the invoice.');
  await card.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('row').filter({ hasText: email })).toContainText(
    'The client has not opened the invoice.',
  );
});

test('a reviewer finds an owner and freezes their account', async ({ page }) => {
  const owner = await createOwner();
  await signInToConsole(page);

  await page.getByRole('link', { name: 'Owners' }).click();
  await page.getByLabel('Email, name or business').fill(owner.email);
  await pressButton(page, 'Search');
  await page.getByRole('row').filter({ hasText: owner.email }).getByRole('link').click();
  await page.getByLabel('Reason').fill('Suspected takeover');
  await pressButton(page, 'Freeze account');

  await expect(page.getByRole('status')).toContainText('The account is now frozen.');
});

test('the code step has no axe violations', async ({ page }) => {
  await requestConsoleCode(page);

  await expectNoAxeViolations(page);
});

test('no page has axe violations, light on a desktop or dark on a phone', async ({ page }) => {
  const owner = await createOwner();
  const { id: userId } = await owner.api.get('/me');
  await createProtectionRequest(owner, 'Alder House', 'guarantee30');
  await createApprovedProtection(owner, 'Kite Bakery');
  await createDispute(owner);
  await createConflictingReport(owner);
  await submitFiling(owner, 'Larch Trust Studio LLC');
  await signInToConsole(page);
  const paths = [
    'sign-in',
    'protections',
    'funded-invoices',
    'disputes',
    'filings',
    'reconciliation',
    'owners',
    `owners/${userId}`,
    'audit-log',
    'missing',
  ];

  for (const [colorScheme, width] of [
    ['light', 1280],
    ['dark', 320],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });
    for (const path of paths) {
      await page.goto(`${API_URL}/staff/${path}`);
      await expectNoAxeViolations(page);
    }
  }
});
