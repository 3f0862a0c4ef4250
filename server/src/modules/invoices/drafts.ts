import { and, eq } from 'drizzle-orm';
import { formatAmount, formatAmountInput } from '@shared/amounts';
import { calculateInvoiceTotals } from '@shared/invoice-totals';
import { LIMITS } from '@shared/limits';
import { addDays, countDaysBetween } from '@/dates';
import { createId } from '@/db/columns';
import { normalizeText } from '@/db/text-search';
import { createConflict, createRefusal, type Problem } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getClientRow, restoreClient } from '@/modules/clients/clients';
import type { ClientRow } from '@/modules/clients/tables';
import { estimateUsdCents } from '@/modules/rates/rates';
import type { UserRow } from '@/modules/users/tables';
import { getBusinessName } from '@/modules/users/users';
import { findInvoiceRow, getInvoiceRow } from './invoice-rows';
import type { InvoiceInput, NewInvoice } from './schemas';
import { invoices, type InvoiceRow } from './tables';

const SEARCH_TEXT_LENGTH = 2_000;

type InvoiceParties = Pick<
  InvoiceRow,
  `client${'Name' | 'Email' | 'Country' | 'Address'}` | `business${'Name' | 'Email' | 'Address'}`
>;

type InvoiceAmounts = Pick<
  InvoiceRow,
  'subtotalCents' | 'discountCents' | 'taxCents' | 'totalCents' | 'totalUsdCents'
>;

export function buildInvoiceParties(owner: UserRow, client: ClientRow): InvoiceParties {
  return {
    clientName: client.name,
    clientEmail: client.email,
    clientCountry: client.country,
    clientAddress: client.address,
    businessName: getBusinessName(owner),
    businessEmail: owner.email,
    businessAddress: owner.address,
  };
}

function calculateAmounts(input: InvoiceInput): InvoiceAmounts {
  const { roundingCents, ...totals } = calculateInvoiceTotals(input);
  const largestCents = Math.max(totals.subtotalCents, totals.totalCents);
  if (estimateUsdCents(largestCents, input.currency) > LIMITS.amountCents) {
    throw createRefusal({
      code: 'total_too_large',
      detail: `${largestCents} ${input.currency} exceeds ${LIMITS.amountCents} USD cents`,
      userMessage: `An invoice can be worth up to ${formatAmount(LIMITS.amountCents)}.`,
      field: 'items',
    });
  }
  if (totals.discountCents > totals.subtotalCents) {
    throw createRefusal({
      code: 'discount_too_large',
      detail: `discountCents (${totals.discountCents}) exceeds subtotalCents (${totals.subtotalCents})`,
      userMessage: "The discount can't be more than the subtotal.",
      field: 'discountCents',
    });
  }
  return { ...totals, totalUsdCents: estimateUsdCents(totals.totalCents, input.currency) };
}

function buildSearchText(input: InvoiceInput, client: ClientRow, totalCents: number): string {
  const terms = [
    client.name,
    input.poNumber,
    formatAmount(totalCents, input.currency),
    formatAmountInput(totalCents, input.currency),
    ...input.items.map((item) => item.desc),
  ];
  return terms.join(' ').replace(/\s+/g, ' ').slice(0, SEARCH_TEXT_LENGTH);
}

function createNotDraftConflict(invoice: InvoiceRow): Problem {
  return createConflict({
    code: 'invoice_not_draft',
    detail: `invoiceId ${invoice.id} has status ${invoice.status}, expected draft`,
    userMessage: `${invoice.number} was already sent. To correct it, void and reissue it.`,
  });
}

/** Creates the draft, or replaces the content of the owner's draft that has `id`. */
export async function saveDraft(
  transaction: OwnerTransaction,
  { id = createId(), ...input }: NewInvoice,
): Promise<InvoiceRow> {
  const { db, userId, owner, now } = transaction;
  const client = await getClientRow(db, { userId, id: input.clientId });
  if (client.removedAt) await restoreClient(db, client.id);
  const amounts = calculateAmounts(input);
  const content = {
    ...amounts,
    ...buildInvoiceParties(owner, client),
    clientId: client.id,
    items: input.items,
    currency: input.currency,
    dueDate: input.dueDate,
    taxRatePercent: input.taxRatePercent ?? 0,
    poNumber: input.poNumber || null,
    notes: input.notes || null,
    recurring: input.recurring ?? 'none',
    wantsProtection: input.wantsProtection ?? false,
    searchText: normalizeText(buildSearchText(input, client, amounts.totalCents)),
    listedAt: now,
  };
  const [draft] = await db
    .insert(invoices)
    .values({ ...content, id, userId, status: 'draft', createdAt: now })
    .onConflictDoUpdate({
      target: invoices.id,
      set: content,
      setWhere: and(eq(invoices.userId, userId), eq(invoices.status, 'draft')),
    })
    .returning();
  if (draft) return draft;
  throw createNotDraftConflict(await getInvoiceRow(db, { userId, id }));
}

export async function updateDraft(
  transaction: OwnerTransaction,
  id: string,
  input: InvoiceInput,
): Promise<InvoiceRow> {
  await getInvoiceRow(transaction.db, { userId: transaction.userId, id });
  return saveDraft(transaction, { ...input, id });
}

export async function deleteDraft({ db, userId }: OwnerTransaction, id: string): Promise<void> {
  const invoice = await getInvoiceRow(db, { userId, id });
  if (invoice.status !== 'draft') throw createNotDraftConflict(invoice);
  await db.delete(invoices).where(eq(invoices.id, id));
}

/**
 * Saves a draft with the content of `source`, which gives the client as many days to pay. The copy
 * is neither recurring nor protected unless `overrides` says so.
 */
export function copyInvoice(
  transaction: OwnerTransaction,
  source: InvoiceRow,
  overrides: Partial<NewInvoice> = {},
): Promise<InvoiceRow> {
  const { today } = transaction;
  const { clientId, items, currency, discountCents, taxRatePercent, poNumber, notes } = source;
  const termDayCount = Math.max(countDaysBetween(source.issueDate ?? today, source.dueDate), 0);
  return saveDraft(transaction, {
    clientId,
    items,
    currency,
    discountCents,
    taxRatePercent,
    poNumber,
    notes,
    dueDate: addDays(today, termDayCount),
    ...overrides,
  });
}

/** Returns the owner's invoice that has `draftId` if it exists, so that a retry copies nothing. */
export async function duplicateInvoice(
  transaction: OwnerTransaction,
  sourceId: string,
  draftId = createId(),
): Promise<InvoiceRow> {
  const { db, userId } = transaction;
  const source = await getInvoiceRow(db, { userId, id: sourceId });
  const earlierCopy = await findInvoiceRow(db, { userId, id: draftId });
  return earlierCopy ?? copyInvoice(transaction, source, { id: draftId });
}
