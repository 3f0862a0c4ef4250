import { and, desc, eq, isNull } from 'drizzle-orm';
import { runTransaction, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import type { InvoiceEvent } from './schemas';
import { invoiceEvents, invoices, type InvoiceEventKind, type InvoiceRow } from './tables';

/** Anyone with the pay link can add events, by failing to pay. */
const MAXIMUM_EVENT_COUNT = 200;

/** The owner reads `detail` under the event's title, so write a phrase: "$375.50 by card". */
export async function addInvoiceEvent(
  { db, now }: { db: Database; now: Date },
  invoiceId: string,
  kind: InvoiceEventKind,
  detail?: string,
): Promise<void> {
  await db.insert(invoiceEvents).values({ invoiceId, kind, detail, occurredAt: now });
}

/** Lists the latest events, oldest first. */
export async function listInvoiceEvents(db: Database, invoiceId: string): Promise<InvoiceEvent[]> {
  const { id, kind, detail, occurredAt } = invoiceEvents;
  const events = await db
    .select({ id, kind, detail, occurredAt })
    .from(invoiceEvents)
    .where(eq(invoiceEvents.invoiceId, invoiceId))
    .orderBy(desc(occurredAt), desc(id))
    .limit(MAXIMUM_EVENT_COUNT);
  return events.toReversed();
}

/** Records the first visit to the pay page. Later visits write nothing. */
export async function markInvoiceViewed(
  dependencies: Pick<Dependencies, 'db' | 'clock'>,
  invoice: InvoiceRow,
): Promise<void> {
  if (invoice.viewedAt) return;
  const now = dependencies.clock.now();
  await runTransaction(dependencies.db, async (db) => {
    const { rowCount } = await db
      .update(invoices)
      .set({ viewedAt: now })
      .where(and(eq(invoices.id, invoice.id), isNull(invoices.viewedAt)));
    if (rowCount) await addInvoiceEvent({ db, now }, invoice.id, 'viewed');
  });
}
