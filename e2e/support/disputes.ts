import type { Page } from '@playwright/test';
import { createEmailAddress, postToDevConsole } from './server';
import { pressButton } from './test';

const DAY_MS = 86_400_000;

export function getInstantInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

/** Starts a plan for a new client who has saved a test card. */
export async function createPlan(owner, { name, outcome = 'approved', ...plan }) {
  const clientEmail = createEmailAddress('billing');
  const { id: clientId } = await owner.api.post('/clients', {
    name,
    email: clientEmail,
    country: 'US',
  });
  await postToDevConsole('/saved-cards', { clientId, outcome });
  const input = { clientId, amountCents: 120_000, interval: 'monthly', ...plan };
  return { ...(await owner.api.post('/plans', input)), clientEmail };
}

/** Opens a dispute of a paid $375.50 invoice. */
export async function createDispute(owner, { dueDayCount = 6.5, reason = 'not_received' } = {}) {
  const client = await owner.api.post('/clients', {
    name: 'Kite Bakery',
    email: createEmailAddress('kite'),
    country: 'US',
  });
  const invoice = await owner.api.post('/invoices', {
    clientId: client.id,
    items: [{ desc: 'Menu design', qty: 1, unitCents: 37_550 }],
    currency: 'USD',
    dueDate: getInstantInDays(14).slice(0, 10),
  });
  await owner.api.post(`/invoices/${invoice.id}/send`);
  const charge = await postToDevConsole('/invoice-payments', { invoiceId: invoice.id });
  return postToDevConsole('/disputes', {
    chargeId: charge.id,
    respondBy: getInstantInDays(dueDayCount),
    reason,
  });
}

export async function chooseEvidence(page: Page, files: Record<string, Buffer>): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Files');
  const payloads = Object.entries(files).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'image/png',
  }));
  await (await chooserPromise).setFiles(payloads);
}
