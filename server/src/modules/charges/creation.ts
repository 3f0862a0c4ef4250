import type { Currency } from '@shared/currencies';
import { getOnlyRow } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { requirePayoutAccount } from '@/modules/accounts/accounts';
import { getClientRow } from '@/modules/clients/clients';
import type { ChargeResult } from '@/providers/card-processor';
import { defineOperation } from '@/providers/operations';
import { getCharge, getChargeRow } from './charges';
import { ensureMerchantAccount } from './merchant-accounts';
import { requireSavedMethod } from './saved-methods';
import type { Charge, ChargeInput } from './schemas';
import { applyChargeResult } from './settlement';
import { charges, type ChargeRow } from './tables';

/** What is charged. A saved method's row is one. */
export type ChargeSource = Pick<ChargeRow, 'method' | 'token' | 'brand' | 'last4'>;

interface NewCharge {
  clientId: string;
  amountCents: number;
  source: ChargeSource;
  currency?: Currency;
  description?: string | null;
  invoiceId?: string;
  planId?: string;
  consentText?: string;
  /** An extra link on the client's receipt. */
  receiptAction?: { label: string; url: string };
}

export const chargeOperation = defineOperation<ChargeResult>({
  kind: 'charge',
  async send(dependencies, { id: operationId, userId, subjectId }) {
    const { db, providers } = dependencies;
    const charge = await getChargeRow(db, { userId, id: subjectId });
    const client = await getClientRow(db, { userId, id: charge.clientId });
    const merchant = await ensureMerchantAccount(dependencies, userId);
    return providers.cardProcessor.createCharge({
      operationId,
      merchantRef: merchant.providerRef,
      amountCents: charge.amountCents,
      currency: charge.currency,
      country: client.country,
      method: charge.method,
      token: charge.token,
    });
  },
  find: ({ providers }, operation) => providers.cardProcessor.findCharge(operation.id),
  apply: (transaction, operation, result) =>
    applyChargeResult(transaction, operation.subjectId, result),
});

/** Records a pending charge. The worker sends it, unless `runCharge` does so first. */
export async function createCharge(
  transaction: OwnerTransaction,
  { source, currency = 'USD', ...charge }: NewCharge,
): Promise<ChargeRow> {
  const { db, userId, now } = transaction;
  const row = getOnlyRow(
    await db
      .insert(charges)
      .values({
        ...charge,
        userId,
        currency,
        method: source.method,
        token: source.token,
        brand: source.brand,
        last4: source.last4,
        status: 'pending',
        createdAt: now,
      })
      .returning(),
  );
  await chargeOperation.create(transaction, { subjectId: row.id });
  return row;
}

/** Calls the processor now. After a timeout the charge stays pending, and the worker looks it up. */
export function runCharge(dependencies: Dependencies, chargeId: string): Promise<void> {
  return chargeOperation.runForSubject(dependencies, chargeId);
}

/** The owner charges a card that their reader has read, or else the client's saved method. */
export async function chargeClient(
  transaction: OwnerTransaction,
  { readerToken, ...input }: ChargeInput,
): Promise<Charge> {
  const { db, userId } = transaction;
  await getClientRow(db, { userId, id: input.clientId });
  await requirePayoutAccount(transaction);
  const source: ChargeSource = readerToken
    ? { method: 'card_present', token: readerToken, brand: null, last4: null }
    : await requireSavedMethod(transaction, input.clientId);
  const { id } = await createCharge(transaction, { ...input, source });
  return getCharge(db, { userId, id });
}
