import express, { Router, type RequestHandler } from 'express';
import type { Dependencies } from '@/dependencies';
import { rejectUnknownRoute } from '@/http/error-handler';
import { findStaffUser } from '@/modules/staff/sessions';
import { auditLogSection } from './audit-log';
import { setStaffContext } from './context';
import { readCookie, SESSION_COOKIE } from './cookies';
import { createCsrfCheck, createCsrfToken } from './csrf';
import { discrepancySection } from './discrepancies';
import { disputeSection } from './disputes';
import { createErrorPageHandler } from './error-page';
import { filingSection } from './filings';
import { fundedInvoiceSection } from './funded-invoices';
import { ownerSection } from './owners';
import { protectionSection } from './protections';
import { createSignInRouter } from './sign-in';

const SECTIONS = [
  protectionSection,
  fundedInvoiceSection,
  disputeSection,
  filingSection,
  discrepancySection,
  ownerSection,
  auditLogSection,
];

function createSignInCheck(dependencies: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const token = readCookie(request, SESSION_COOKIE) ?? '';
    const staffUser = await findStaffUser(dependencies, token);
    if (!staffUser) return response.redirect(303, '/staff/sign-in');
    const csrfToken = createCsrfToken(dependencies.config, token);
    setStaffContext(response, { dependencies, staffUser, csrfToken, sections: SECTIONS });
    next();
  };
}

export function createStaffRouter(dependencies: Dependencies): Router {
  const router = Router()
    .use(express.urlencoded({ limit: '1mb' }))
    .use(createCsrfCheck(dependencies.config))
    .use(createSignInRouter(dependencies))
    .use(createSignInCheck(dependencies))
    .get('/', (_request, response) => response.redirect(303, '/staff/protections'));
  for (const section of SECTIONS) router.use(section.path, section.createRouter(dependencies));
  return router.use(rejectUnknownRoute).use(createErrorPageHandler(dependencies));
}
