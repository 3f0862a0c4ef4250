import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { idField } from '@/http/fields';
import { createConflict, requireFound } from '@/http/problem';
import { charges } from '@/modules/charges/tables';
import { TEST_OUTCOMES } from '../../fakes/payment-methods';
import type { Sandbox } from '../../sandbox';
import { payInvoice, saveCard } from '../../scenarios/charges';
import { defineAction } from '../action';

const testMethodFields = {
  fieldSet: z.enum(['card', 'us_bank']).optional(),
  outcome: z.enum(TEST_OUTCOMES).optional(),
};

async function getBankChargeRef({ dependencies }: Sandbox, chargeId: string): Promise<string> {
  const [row] = await dependencies.db.select().from(charges).where(eq(charges.id, chargeId));
  const { method, providerRef } = requireFound(row, 'payment', chargeId);
  if (method === 'bank' && providerRef) return providerRef;
  throw createConflict({
    code: 'not_a_bank_payment',
    detail: `chargeId ${chargeId} is not a bank payment that the processor has accepted`,
    userMessage: 'Only a bank payment can be settled or returned.',
  });
}

export const chargeActions = [
  defineAction({
    path: '/invoice-payments',
    title: 'A client pays an invoice',
    body: z.object({ invoiceId: idField, ...testMethodFields }),
    run: payInvoice,
  }),
  defineAction({
    path: '/saved-cards',
    title: 'A client saves a payment method',
    body: z.object({ clientId: idField, ...testMethodFields }),
    run: saveCard,
  }),
  defineAction({
    path: '/bank-returns',
    title: "A client's bank returns, fails or settles a payment",
    body: z.object({
      chargeId: idField,
      outcome: z.enum(['returned', 'failed', 'succeeded']).default('returned'),
    }),
    async run(sandbox, { chargeId, outcome }) {
      const chargeRef = await getBankChargeRef(sandbox, chargeId);
      await sandbox.fakes.cardProcessor.reportBankOutcome(chargeRef, outcome);
    },
  }),
];
