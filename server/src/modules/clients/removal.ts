import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { createConflict } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { invoices, invoiceSeries, OPEN_INVOICE_STATUSES } from '@/modules/invoices/tables';
import { plans } from '@/modules/plans/tables';
import { getClientRow } from './clients';
import { clients } from './tables';

/** Returns, in the owner's words, what would still bill the client after their removal. */
async function findRemovalObstacle(
  { db, userId }: OwnerTransaction,
  clientId: string,
): Promise<string | null> {
  const [unfinishedInvoice] = await db
    .select({ status: invoices.status })
    .from(invoices)
    .where(
      and(
        eq(invoices.clientId, clientId),
        inArray(invoices.status, ['draft', ...OPEN_INVOICE_STATUSES]),
      ),
    )
    .limit(1);
  if (unfinishedInvoice?.status === 'draft') return 'a draft invoice. Send or delete it first.';
  if (unfinishedInvoice) return 'an unpaid invoice. Record its payment or void it first.';

  const [series] = await db
    .select({ id: invoiceSeries.id })
    .from(invoiceSeries)
    .innerJoin(invoices, eq(invoices.id, invoiceSeries.templateInvoiceId))
    .where(
      and(
        eq(invoiceSeries.userId, userId),
        isNotNull(invoiceSeries.nextRunDate),
        eq(invoices.clientId, clientId),
      ),
    )
    .limit(1);
  if (series) return 'a repeating invoice. Stop it first.';

  const activePlanCount = await db.$count(
    plans,
    and(eq(plans.userId, userId), eq(plans.clientId, clientId), eq(plans.active, true)),
  );
  return activePlanCount > 0 ? 'a recurring plan. Stop it first.' : null;
}

/** Takes the client off the list. Their past invoices and charges stay. */
export async function removeClient(transaction: OwnerTransaction, id: string): Promise<void> {
  const { db, userId, now } = transaction;
  const client = await getClientRow(db, { userId, id });
  const obstacle = await findRemovalObstacle(transaction, id);
  if (obstacle) {
    throw createConflict({
      code: 'client_in_use',
      detail: `clientId ${id} has an unfinished invoice, an active series or an active plan`,
      userMessage: `${client.name} still has ${obstacle}`,
    });
  }
  await db.update(clients).set({ removedAt: now }).where(eq(clients.id, id));
}
