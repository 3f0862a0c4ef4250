import { createOutsidePayment } from '@dev/scenarios/protections';
import type { TestServer } from './test-server';

/** Records a check for `amountCents`, by default the invoice's total. */
export function recordCheck(server: TestServer, invoice, amountCents = invoice.totalCents) {
  return createOutsidePayment(server, {
    userId: invoice.userId,
    invoiceId: invoice.id,
    amountCents,
  });
}
