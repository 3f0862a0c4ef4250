import { eq } from 'drizzle-orm';
import { requireFound } from '@/http/problem';
import { runOwnerTransaction } from '@/journal/owner-transaction';
import { getCharge } from '@/modules/charges/charges';
import { buildConsentText, checkOutInvoice } from '@/modules/charges/checkout';
import { chargeClient, runCharge } from '@/modules/charges/creation';
import { resolveHostedMethod, saveMethod } from '@/modules/charges/saved-methods';
import type { Charge, ChargeInput } from '@/modules/charges/schemas';
import { clients } from '@/modules/clients/tables';
import { calculateAmountDueCents } from '@/modules/invoices/invoice-rows';
import { invoices } from '@/modules/invoices/tables';
import {
  storePaymentMethod,
  TEST_BANK_ACCOUNTS,
  TEST_CARDS,
  type TestOutcome,
} from '../fakes/payment-methods';
import { runUntilIdle, type Sandbox } from '../sandbox';

/** Selects a test card or test bank account. The default is the approving card. */
export interface TestMethod {
  fieldSet?: 'card' | 'us_bank';
  outcome?: TestOutcome;
}

/** Enters a test card or bank account in the fake vault, and returns its token. */
export function createTestToken(
  { kit }: Sandbox,
  { fieldSet = 'card', outcome = 'approved' }: TestMethod = {},
): Promise<string> {
  const numbers: Partial<Record<TestOutcome, string>> =
    fieldSet === 'card' ? TEST_CARDS : TEST_BANK_ACCOUNTS;
  const number = requireFound(numbers[outcome], 'test method', `${fieldSet}/${outcome}`);
  return storePaymentMethod(kit, fieldSet, number);
}

async function getClientOwnerId({ dependencies }: Sandbox, clientId: string): Promise<string> {
  const [client] = await dependencies.db.select().from(clients).where(eq(clients.id, clientId));
  return requireFound(client, 'client', clientId).userId;
}

/** The client pays what is due on the pay page. A bank payment stays pending for three days. */
export async function payInvoice(
  sandbox: Sandbox,
  { invoiceId, ...testMethod }: TestMethod & { invoiceId: string },
): Promise<Charge> {
  const { dependencies } = sandbox;
  const [row] = await dependencies.db.select().from(invoices).where(eq(invoices.id, invoiceId));
  const invoice = requireFound(row, 'invoice', invoiceId);
  const charge = await checkOutInvoice(dependencies, invoice, {
    token: await createTestToken(sandbox, testMethod),
    amountCents: calculateAmountDueCents(invoice),
    hasConsent: false,
  });
  await runUntilIdle(sandbox);
  return charge;
}

/** The client saves a test method with consent. It replaces the one that they saved before. */
export async function saveCard(
  sandbox: Sandbox,
  { clientId, ...testMethod }: TestMethod & { clientId: string },
): Promise<void> {
  const { dependencies } = sandbox;
  const userId = await getClientOwnerId(sandbox, clientId);
  const source = await resolveHostedMethod(
    dependencies,
    await createTestToken(sandbox, testMethod),
  );
  await runOwnerTransaction(dependencies, userId, (transaction) =>
    saveMethod(transaction, { clientId, source, consentText: buildConsentText(transaction.owner) }),
  );
}

/** The owner charges the method that `saveCard` saved, or the card of a `readerToken`. */
export async function chargeSavedMethod(sandbox: Sandbox, input: ChargeInput): Promise<Charge> {
  const { dependencies } = sandbox;
  const userId = await getClientOwnerId(sandbox, input.clientId);
  const { id } = await runOwnerTransaction(dependencies, userId, (transaction) =>
    chargeClient(transaction, input),
  );
  await runCharge(dependencies, id);
  await runUntilIdle(sandbox);
  return getCharge(dependencies.db, { userId, id });
}
