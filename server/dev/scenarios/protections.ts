import { runOwnerTransaction } from '@/journal/owner-transaction';
import { recordOutsidePayment } from '@/modules/invoice-payments/outside-payments';
import type { InvoicePayment, OutsidePaymentInput } from '@/modules/invoice-payments/schemas';
import { requestProtection } from '@/modules/protections/offer';
import { approveProtection } from '@/modules/protections/review';
import type { Protection } from '@/modules/protections/schemas';
import type { ProtectionOption } from '@/modules/protections/tables';
import type { Sandbox } from '../sandbox';
import { createStaffUser } from './staff';

interface InvoiceReference {
  userId: string;
  invoiceId: string;
}

type ProtectionOptions = InvoiceReference & { option?: ProtectionOption };

export function createProtectionRequest(
  { dependencies }: Sandbox,
  { userId, invoiceId, option = 'immediate' }: ProtectionOptions,
): Promise<Protection> {
  return runOwnerTransaction(dependencies, userId, (transaction) =>
    requestProtection(transaction, { invoiceId, option }),
  );
}

export async function approveAsStaff(sandbox: Sandbox, protectionId: string): Promise<Protection> {
  const { staffUserId } = await createStaffUser(sandbox);
  return approveProtection(sandbox.dependencies, { id: protectionId, staffUserId });
}

/** Requests protection and has staff approve it. With `immediate`, that funds the invoice. */
export async function protectInvoice(
  sandbox: Sandbox,
  options: ProtectionOptions,
): Promise<Protection> {
  return approveAsStaff(sandbox, (await createProtectionRequest(sandbox, options)).id);
}

/** Records a payment received elsewhere, by default a check. */
export function createOutsidePayment(
  { dependencies }: Sandbox,
  { userId, ...input }: InvoiceReference & Partial<OutsidePaymentInput> & { amountCents: number },
): Promise<InvoicePayment> {
  return runOwnerTransaction(dependencies, userId, (transaction) =>
    recordOutsidePayment(transaction, { method: 'check', ...input }),
  );
}
