import { Router } from 'express';
import pMap from 'p-map';
import { formatAmount } from '@shared/amounts';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { idParamsSchema } from '@/http/fields';
import { sendDownload } from '@/http/route';
import { parseInput } from '@/http/validation';
import { getInvoiceFileName, renderInvoicePdf } from '@/modules/invoices/documents';
import { getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { getInvoiceHistory } from '@/modules/protections/history';
import { getProtectionRow } from '@/modules/protections/protections';
import { countRequests, listQueue } from '@/modules/protections/queues';
import { approveProtection, rejectProtection } from '@/modules/protections/review';
import { EmptyState, QUEUE_ROW_COUNT } from './components';
import { createDecisionHandler } from './decisions';
import { sendStaffPage } from './layout';
import { getOwnerRecord } from './owner-facts';
import { ProtectionRequestCard, type ProtectionRequest } from './protection-request';
import type { StaffSection } from './section';

/** Keeps one page view from taking the connection pool away from owners' requests. */
const REQUEST_CONCURRENCY = 2;

async function listRequests(db: Database): Promise<ProtectionRequest[]> {
  return pMap(
    await listQueue(db, { state: 'requested', limit: QUEUE_ROW_COUNT }),
    async (item) => ({
      ...item,
      ownerRecord: await getOwnerRecord(db, item.owner.id),
      clientHistory: await getInvoiceHistory(db, item.invoice),
    }),
    { concurrency: REQUEST_CONCURRENCY },
  );
}

function createRouter(dependencies: Dependencies): Router {
  const { db } = dependencies;
  return Router()
    .get('/', async (_request, response) => {
      const requests = await listRequests(db);
      await sendStaffPage(response, {
        title: 'Protection requests',
        description: 'Oldest first. Open exposure includes every pending request.',
        content:
          requests.length === 0 ? (
            <EmptyState title="No requests waiting" message="New requests appear here." />
          ) : (
            requests.map((request) => (
              <ProtectionRequestCard key={request.protection.id} request={request} />
            ))
          ),
      });
    })
    .get('/:id/invoice', async (request, response) => {
      const protection = await getProtectionRow(db, parseInput(idParamsSchema, request.params));
      const invoice = await getInvoiceRow(db, { ...protection, id: protection.invoiceId });
      await sendDownload(response.set('Cache-Control', 'no-store'), {
        fileName: getInvoiceFileName(invoice),
        content: await renderInvoicePdf(dependencies, invoice),
      });
    })
    .post(
      '/:id/approve',
      createDecisionHandler(async (decision) => {
        const { state, netCents } = await approveProtection(dependencies, decision);
        return state === 'funded'
          ? `Approved. The owner received ${formatAmount(netCents)}.`
          : 'Approved. The invoice is now guaranteed.';
      }),
    )
    .post(
      '/:id/reject',
      createDecisionHandler(async (decision) => {
        await rejectProtection(dependencies, decision);
        return 'Rejected. The owner has been told why.';
      }),
    );
}

export const protectionSection: StaffSection = {
  path: '/protections',
  title: 'Protection',
  countWaiting: countRequests,
  createRouter,
};
