import { captureScreen, PAGE_SIZES } from '../support/capture';
import { createConflictingReport, createDispute } from '../support/disputes';
import { API_URL } from '../support/environment';
import {
  createApprovedProtection,
  createProtectionRequest,
  requestConsoleCode,
  signInToConsole,
} from '../support/protection';
import { createOwner } from '../support/server';
import { pressButton, test } from '../support/test';

test('staff console', async ({ page }) => {
  const owner = await createOwner({ availableCents: 250_000 });
  await createApprovedProtection(owner, 'Kite Bakery');
  await createProtectionRequest(owner, 'Northwind Films');
  await createProtectionRequest(owner, 'Alder House', 'guarantee30');

  await page.goto(`${API_URL}/staff`);
  await captureScreen(page, 'staff/01-sign-in', PAGE_SIZES);

  await signInToConsole(page);
  await captureScreen(page, 'staff/02-protection-requests', PAGE_SIZES);

  await page.getByRole('link', { name: 'Funded invoices' }).click();
  await captureScreen(page, 'staff/03-funded-invoices', PAGE_SIZES);

  await page.goto(`${API_URL}/staff/owners?query=${owner.email}`);
  await captureScreen(page, 'staff/04-owners', PAGE_SIZES);

  await page.getByRole('table').getByRole('link').click();
  await page.getByLabel('Reason').fill('Sign-ins from two countries within an hour.');
  await pressButton(page, 'Freeze account');
  await captureScreen(page, 'staff/05-frozen-owner', PAGE_SIZES);

  await page.getByRole('link', { name: 'Audit log' }).click();
  await captureScreen(page, 'staff/06-audit-log', PAGE_SIZES);
});

test('the code step, disputes and reconciliation', async ({ page }) => {
  const owner = await createOwner();
  await createDispute(owner);
  await createConflictingReport(owner);

  await requestConsoleCode(page);
  await captureScreen(page, 'staff/08-code', PAGE_SIZES);

  await signInToConsole(page);
  await page.getByRole('link', { name: 'Disputes' }).click();
  await captureScreen(page, 'staff/09-disputes', PAGE_SIZES);

  await page.getByRole('link', { name: 'Reconciliation' }).click();
  await page.getByText('Conflicting report').first().waitFor();
  await captureScreen(page, 'staff/10-reconciliation', PAGE_SIZES);
});
