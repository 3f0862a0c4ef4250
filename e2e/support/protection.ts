import type { Page } from '@playwright/test';
import moment from 'moment';
import { API_URL } from './environment';
import { createEmailAddress, postToDevConsole, readSignInCode } from './server';

/** Sends a $4,000.00 invoice to a new client, due `dueDayCount` days after the owner signed up. */
export async function sendProtectableInvoice(owner, clientName: string, dueDayCount = 28) {
  const { createdAt } = await owner.api.get('/me');
  const client = await owner.api.post('/clients', {
    name: clientName,
    email: createEmailAddress('billing'),
    country: 'US',
  });
  const draft = await owner.api.post('/invoices', {
    clientId: client.id,
    items: [
      { desc: 'Title sequence', qty: 1, unitCents: 280_000 },
      { desc: 'Revisions', qty: 8, unitCents: 15_000 },
    ],
    currency: 'USD',
    dueDate: moment(createdAt).add(dueDayCount, 'days').format('YYYY-MM-DD'),
  });
  return owner.api.post(`/invoices/${draft.id}/send`);
}

export async function createProtectionRequest(owner, clientName: string, option = 'immediate') {
  const invoice = await sendProtectableInvoice(owner, clientName);
  return owner.api.post('/protections', { invoiceId: invoice.id, option });
}

export async function createApprovedProtection(owner, clientName: string, option = 'immediate') {
  const request = await createProtectionRequest(owner, clientName, option);
  return postToDevConsole('/protection-approvals', { protectionId: request.id });
}

/** Signs a new staff user in to the console, and returns their address. */
export async function signInToConsole(page: Page): Promise<string> {
  const email = createEmailAddress('reviewer');
  await postToDevConsole('/staff-users', { email });
  await page.goto(`${API_URL}/staff`);
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Protection requests' }).waitFor();
  return email;
}
