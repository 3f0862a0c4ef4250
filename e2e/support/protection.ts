import type { Page } from '@playwright/test';
import moment from 'moment';
import { API_URL } from './environment';
import { createClient, sendInvoice } from './invoices';
import { createEmailAddress, createOwner, postToDevConsole, readSignInCode } from './server';

/** Sends a $4,000.00 invoice to a new client. */
export async function sendProtectableInvoice(owner, clientName: string, dueDayCount = 28) {
  const items = [
    { desc: 'Title sequence', qty: 1, unitCents: 280_000 },
    { desc: 'Revisions', qty: 8, unitCents: 15_000 },
  ];
  return sendInvoice(owner, await createClient(owner, clientName), { items, dueDayCount });
}

export async function createProtectionRequest(owner, clientName: string, option = 'immediate') {
  const invoice = await sendProtectableInvoice(owner, clientName);
  return owner.api.post('/protections', { invoiceId: invoice.id, option });
}

export async function createApprovedProtection(owner, clientName: string, option = 'immediate') {
  const request = await createProtectionRequest(owner, clientName, option);
  return postToDevConsole('/protection-approvals', { protectionId: request.id });
}

/** Funds an invoice in the past, so that it is 130 days overdue. */
export async function createLongOverdueFunding(clientName: string) {
  await postToDevConsole('/clock', { now: moment().subtract(158, 'days').toISOString() });
  try {
    const owner = await createOwner({ availableCents: 0 });
    const { invoiceId } = await createApprovedProtection(owner, clientName);
    return { ownerEmail: owner.email, invoiceId };
  } finally {
    await postToDevConsole('/clock', { now: new Date().toISOString() });
  }
}

/** Opens the console's code step as a new staff user, and returns their address. */
export async function requestConsoleCode(page: Page): Promise<string> {
  const email = createEmailAddress('reviewer');
  await postToDevConsole('/staff-users', { email });
  await page.goto(`${API_URL}/staff`);
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').waitFor();
  return email;
}

/** Signs a new staff user in to the console, and returns their address. */
export async function signInToConsole(page: Page): Promise<string> {
  const email = await requestConsoleCode(page);
  await page.getByLabel('Code').fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Protection requests' }).waitFor();
  return email;
}
