import express, { Router, type ErrorRequestHandler, type Response } from 'express';
import type { Dependencies } from '@/dependencies';
import { convertToProblem, rejectUnknownRoute } from '@/http/error-handler';
import { createRefusal, requireFound } from '@/http/problem';
import { consumeRateLimit } from '@/http/rate-limit';
import { sendDownload } from '@/http/route';
import { parseInput } from '@/http/validation';
import { checkOutInvoice, checkOutRequest, type StartPlan } from '@/modules/charges/checkout';
import { findPaymentRequestByToken } from '@/modules/charges/payment-requests';
import { renderReceiptPdf } from '@/modules/charges/receipt-pdf';
import { checkoutInputSchema, type Charge } from '@/modules/charges/schemas';
import type { PaymentRequestRow } from '@/modules/charges/tables';
import { getInvoiceFileName, renderInvoicePdf } from '@/modules/invoices/documents';
import { findInvoiceByPayToken } from '@/modules/invoices/invoice-rows';
import type { InvoiceRow } from '@/modules/invoices/tables';
import { markInvoiceViewed } from '@/modules/invoices/timeline';
import { createPlan } from '@/modules/plans/billing';
import { RATE_LIMITS } from '@/policy';
import { sendPage } from '../page';
import { findLastCharge, sendInvoicePage } from './invoice-page';
import { ProblemPage } from './layout';
import { sendLogo } from './logo';
import { createPlanCancellationRouter } from './plan-cancellation';
import { sendRequestPage } from './request-page';

const readJsonBody = express.json({ limit: '10kb' });

const startPlan: StartPlan = async (transaction, terms) =>
  (await createPlan(transaction, terms)).lastRun.chargeId;

/** pay.js shows a refusal above the button and keeps the fields. Otherwise it reloads the page. */
function sendCheckoutResult(response: Response, charge: Charge | null): void {
  if (charge?.status === 'failed') {
    throw createRefusal({
      code: 'declined',
      detail: `chargeId ${charge.id} failed`,
      userMessage: `${charge.failureReason} Nothing was charged.`,
    });
  }
  response.status(204).end();
}

async function sendReceiptPdf(
  dependencies: Dependencies,
  response: Response,
  { userId, chargeId }: { userId: string; chargeId: string | null | undefined },
): Promise<void> {
  const id = requireFound(chargeId, 'receipt', 'of this link');
  await consumeRateLimit(dependencies, RATE_LIMITS.linkDownloads, id);
  const content = await renderReceiptPdf(dependencies, { userId, id });
  await sendDownload(response, { fileName: 'Receipt.pdf', content });
}

function createInvoiceRouter(dependencies: Dependencies): Router {
  async function getInvoice(token: string): Promise<InvoiceRow> {
    return requireFound(await findInvoiceByPayToken(dependencies.db, token), 'link', 'token');
  }

  return Router()
    .get('/:token', async ({ params, query }, response) => {
      const invoice = await getInvoice(params.token);
      await markInvoiceViewed(dependencies, invoice);
      await sendInvoicePage(dependencies, response, { invoice, hasChanged: 'changed' in query });
    })
    .post('/:token', readJsonBody, async ({ params, body }, response) => {
      const invoice = await getInvoice(params.token);
      await consumeRateLimit(dependencies, RATE_LIMITS.paymentAttempts, invoice.id);
      const input = parseInput(checkoutInputSchema, body);
      sendCheckoutResult(response, await checkOutInvoice(dependencies, invoice, input));
    })
    .get('/:token/logo', async ({ params }, response) => {
      await sendLogo(dependencies.db, response, (await getInvoice(params.token)).userId);
    })
    .get('/:token/pdf', async ({ params }, response) => {
      const invoice = await getInvoice(params.token);
      await consumeRateLimit(dependencies, RATE_LIMITS.linkDownloads, invoice.id);
      const content = await renderInvoicePdf(dependencies, invoice);
      await sendDownload(response, { fileName: getInvoiceFileName(invoice), content });
    })
    .get('/:token/receipt', async ({ params }, response) => {
      const invoice = await getInvoice(params.token);
      const charge = await findLastCharge(dependencies, invoice);
      await sendReceiptPdf(dependencies, response, {
        userId: invoice.userId,
        chargeId: charge?.id,
      });
    });
}

function createRequestRouter(dependencies: Dependencies): Router {
  async function getRequestRow(token: string): Promise<PaymentRequestRow> {
    return requireFound(await findPaymentRequestByToken(dependencies.db, token), 'link', 'token');
  }

  return Router()
    .get('/:token', async ({ params, query }, response) => {
      const row = await getRequestRow(params.token);
      await sendRequestPage(dependencies, response, { row, hasChanged: 'changed' in query });
    })
    .post('/:token', readJsonBody, async ({ params, body }, response) => {
      const row = await getRequestRow(params.token);
      await consumeRateLimit(dependencies, RATE_LIMITS.paymentAttempts, row.id);
      const input = { ...parseInput(checkoutInputSchema, body), startPlan };
      sendCheckoutResult(response, await checkOutRequest(dependencies, row, input));
    })
    .get('/:token/logo', async ({ params }, response) => {
      await sendLogo(dependencies.db, response, (await getRequestRow(params.token)).userId);
    })
    .get('/:token/receipt', async ({ params }, response) => {
      await sendReceiptPdf(dependencies, response, await getRequestRow(params.token));
    });
}

/** A browser's own request gets a page. The requests of pay.js keep their problem responses. */
function createPageErrorHandler({ config, logger }: Dependencies): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (request.is('json') || response.headersSent) return next(error);
    const { body } = convertToProblem(error, logger);
    const page = <ProblemPage problem={body} isDemo={config.isDemo} />;
    sendPage(response, page, { status: body.status });
  };
}

export function createPayRouter(dependencies: Dependencies): Router {
  return Router()
    .use((_request, response, next) => {
      response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' });
      next();
    })
    .use('/plans', createPlanCancellationRouter(dependencies))
    .use('/requests', createRequestRouter(dependencies))
    .use(createInvoiceRouter(dependencies))
    .use(rejectUnknownRoute, createPageErrorHandler(dependencies));
}
