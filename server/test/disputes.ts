import { eq } from 'drizzle-orm';
import { payInvoice } from '@dev/scenarios/charges';
import { openDispute } from '@dev/scenarios/disputes';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { disputes } from '@/modules/disputes/tables';
import type { TestServer } from './test-server';

export const RESPOND_BY = '2027-01-21T20:00:00.000Z';

export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A $1,000 invoice paid by card, which leaves $970.70 available. */
export async function createPaidInvoice(server: TestServer, currency: 'USD' | 'EUR' = 'USD') {
  const owner = await server.createOwnerWithAccount();
  const items = [{ desc: 'Brand identity', qty: 1, unitCents: 100_000 }];
  const invoice = await createSentInvoice(server, { userId: owner.userId, items, currency });
  const charge = await payInvoice(server, { invoiceId: invoice.id });
  const getJson = async (path: string) => (await owner.api.get(path).expect(200)).body;
  const getAvailableCents = async () =>
    (await getJson(`/accounts/${owner.accountId}`)).availableCents;
  return { owner, invoice, charge, getJson, getAvailableCents };
}

/** An open dispute of a paid $1,000 invoice, with the deadline `RESPOND_BY`. */
export async function createOpenDispute(server: TestServer) {
  const paid = await createPaidInvoice(server);
  const dispute = await openDispute(server, { chargeId: paid.charge.id, respondBy: RESPOND_BY });
  const path = `/disputes/${dispute.id}`;
  const [{ providerRef }] = await server.db
    .select()
    .from(disputes)
    .where(eq(disputes.id, dispute.id));
  return {
    ...paid,
    dispute,
    path,
    uploadFile: (fileName: string, content: Buffer = PNG_BYTES) =>
      paid.owner.api.post(`${path}/evidence`).attach('file', content, fileName),
    findReceivedEvidence: () => server.fakes.cardProcessor.findReceivedEvidence(providerRef),
    listNotificationTitles: async (): Promise<string[]> =>
      (await paid.getJson('/notifications')).items.map(({ title }) => title),
  };
}
