import type { Page } from '@playwright/test';
import moment from 'moment';
import { createClient, sendInvoice } from './invoices';
import { postToDevConsole } from './server';
import { pressButton } from './test';

/** Opens a dispute of a paid $375.50 invoice. */
export async function createDispute(owner, { dueDayCount = 6.5, reason = 'not_received' } = {}) {
  const invoice = await sendInvoice(owner, await createClient(owner));
  const charge = await postToDevConsole('/invoice-payments', { invoiceId: invoice.id });
  const respondBy = moment()
    .add(dueDayCount * 24, 'hours')
    .toISOString();
  return postToDevConsole('/disputes', { chargeId: charge.id, respondBy, reason });
}

/** Has the network decide one dispute both ways, which staff must reconcile. */
export async function createConflictingReport(owner): Promise<void> {
  const { id: disputeId } = await createDispute(owner);
  await postToDevConsole('/dispute-decisions', { disputeId, outcome: 'won' });
  await postToDevConsole('/dispute-decisions', { disputeId, outcome: 'lost' });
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
