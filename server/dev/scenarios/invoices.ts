import { addDays } from '@/dates';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { saveClient } from '@/modules/clients/clients';
import type { ClientInput } from '@/modules/clients/schemas';
import type { ClientRow } from '@/modules/clients/tables';
import { saveDraft } from '@/modules/invoices/drafts';
import { getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { getInvoice } from '@/modules/invoices/invoices';
import type { Invoice, InvoiceInput } from '@/modules/invoices/schemas';
import { sendDraft } from '@/modules/invoices/sending';
import type { Sandbox } from '../sandbox';

export const SAMPLE_CLIENT: ClientInput = {
  name: 'Northwind Films',
  email: 'billing@northwind.example',
  country: 'US',
};

const DEFAULT_TERM_DAY_COUNT = 30;

export interface InvoiceOptions extends Partial<InvoiceInput> {
  userId: string;
  /** The price of the only line, when `items` is absent. Defaults to $1,000.00. */
  totalCents?: number;
  /** The details of a new client, when `clientId` is absent. */
  client?: Partial<ClientInput>;
}

export function createClient(
  { dependencies: { db, clock } }: Sandbox,
  { userId, ...client }: { userId: string } & Partial<ClientInput>,
): Promise<ClientRow> {
  return saveClient({ db, userId, now: clock.now() }, { ...SAMPLE_CLIENT, ...client });
}

/** The draft is in USD and due in 30 days, unless `options` says otherwise. */
export async function createDraftInvoice(
  sandbox: Sandbox,
  { userId, totalCents = 100_000, client, ...input }: InvoiceOptions,
): Promise<Invoice> {
  const clientId = input.clientId ?? (await createClient(sandbox, { userId, ...client })).id;
  return runOwnerTransaction(sandbox.dependencies, userId, async (transaction) => {
    const { id } = await saveDraft(transaction, {
      ...input,
      clientId,
      items: input.items ?? [{ desc: 'Brand identity', qty: 1, unitCents: totalCents }],
      currency: input.currency ?? 'USD',
      dueDate: input.dueDate ?? addDays(transaction.today, DEFAULT_TERM_DAY_COUNT),
    });
    return getInvoice(transaction, { userId, id });
  });
}

/** Sends without the hourly limit. The e-mail stays queued until jobs run. */
export async function createSentInvoice(
  sandbox: Sandbox,
  options: InvoiceOptions,
): Promise<Invoice & { number: string; paymentLink: string }> {
  const { userId, id } = await createDraftInvoice(sandbox, options);
  const invoice = await runOwnerTransaction(sandbox.dependencies, userId, async (transaction) => {
    await sendDraft(transaction, await getInvoiceRow(transaction.db, { userId, id }));
    return getInvoice(transaction, { userId, id });
  });
  return { ...invoice, number: invoice.number ?? '', paymentLink: invoice.paymentLink ?? '' };
}
