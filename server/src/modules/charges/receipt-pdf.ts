import type { Dependencies } from '@/dependencies';
import { createConflict } from '@/http/problem';
import { getBusinessName, getUserRow } from '@/modules/users/users';
import { renderReceiptDocument } from '@/web/documents/receipt';
import { getCharge } from './charges';
import { buildReceiptRows } from './receipts';
import type { Charge } from './schemas';

export function hasReceipt({ status }: Charge): boolean {
  return status !== 'pending' && status !== 'failed';
}

/** Uses the pool and Chromium, so call it with no transaction open. */
export async function renderReceiptPdf(
  { db, config, pdfRenderer }: Dependencies,
  params: { userId: string; id: string },
): Promise<Buffer> {
  const [charge, owner] = await Promise.all([getCharge(db, params), getUserRow(db, params.userId)]);
  if (!hasReceipt(charge)) {
    throw createConflict({
      code: 'no_receipt',
      detail: `chargeId ${charge.id} is ${charge.status}`,
      userMessage: 'Only a completed payment has a receipt.',
    });
  }
  return pdfRenderer.render(
    renderReceiptDocument({
      businessName: getBusinessName(owner),
      rows: buildReceiptRows(charge, owner),
      isDemo: config.isDemo,
    }),
  );
}
