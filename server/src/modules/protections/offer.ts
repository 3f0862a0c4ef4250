import { formatAmount } from '@shared/amounts';
import { addDays, countDaysBetween, getLocalDate } from '@/dates';
import { getOnlyRow, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createConflict } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { calculateAmountDueCents, getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { addInvoiceEvent } from '@/modules/invoices/timeline';
import { estimateUsdCents } from '@/modules/rates/rates';
import { getUserRow } from '@/modules/users/users';
import { applyBasisPoints, POLICY } from '@/policy';
import { findIneligibility, type Candidate } from './eligibility';
import { findLatestProtection, serializeProtection } from './protections';
import type { Protection, ProtectionInput, ProtectionOffer, ProtectionQuote } from './schemas';
import { PROTECTION_OPTIONS, protections, type ProtectionOption } from './tables';
import { PROTECTION_TERMS_PATH, PROTECTION_TERMS_VERSION } from './terms';

const { immediateTiers, guaranteeBasisPoints, guaranteeDays } = POLICY.protection;

export const OPTION_NAMES: Record<ProtectionOption, string> = {
  immediate: 'Fund now',
  guarantee30: `${guaranteeDays}-day guarantee`,
};

async function loadCandidate(
  db: Database,
  { userId, invoiceId, today }: { userId: string; invoiceId: string; today: string },
): Promise<Candidate> {
  const invoice = await getInvoiceRow(db, { userId, id: invoiceId });
  const latestProtection = await findLatestProtection(db, invoiceId);
  const coveredCents = estimateUsdCents(calculateAmountDueCents(invoice), invoice.currency);
  return { invoice, latestProtection, coveredCents, today };
}

function getImmediateBasisPoints({ invoice, today }: Candidate): number {
  const dueDayCount = countDaysBetween(today, invoice.dueDate);
  const tier = immediateTiers.find(({ maximumDueDays }) => dueDayCount <= maximumDueDays);
  if (!tier) throw new Error(`no fee tier covers dueDayCount ${dueDayCount}`);
  return tier.basisPoints;
}

function buildQuote(candidate: Candidate, option: ProtectionOption): ProtectionQuote {
  const { invoice, coveredCents } = candidate;
  const isImmediate = option === 'immediate';
  const feeBasisPoints = isImmediate ? getImmediateBasisPoints(candidate) : guaranteeBasisPoints;
  const feeCents = applyBasisPoints(coveredCents, feeBasisPoints);
  return {
    option,
    coveredCents,
    feeBasisPoints,
    feeCents,
    netCents: coveredCents - feeCents,
    guaranteeDate: isImmediate ? null : addDays(invoice.dueDate, guaranteeDays),
  };
}

export async function getProtectionOffer(
  { db, clock, config }: Dependencies,
  { userId, invoiceId }: { userId: string; invoiceId: string },
): Promise<ProtectionOffer> {
  const { timeZone } = await getUserRow(db, userId);
  const today = getLocalDate(clock.now(), timeZone);
  const candidate = await loadCandidate(db, { userId, invoiceId, today });
  const problem = await findIneligibility(db, candidate);
  const { id, number, clientName, dueDate, currency } = candidate.invoice;
  const amountDueCents = calculateAmountDueCents(candidate.invoice);
  return {
    invoice: { id, number, clientName, dueDate, currency, amountDueCents },
    quotes: problem ? [] : PROTECTION_OPTIONS.map((option) => buildQuote(candidate, option)),
    ineligibility: problem && { code: problem.body.code, message: problem.body.userMessage },
    protection: candidate.latestProtection ? serializeProtection(candidate.latestProtection) : null,
    termsVersion: PROTECTION_TERMS_VERSION,
    termsUrl: config.publicUrl + PROTECTION_TERMS_PATH,
  };
}

/** Accepts the offer: freezes its quote and terms, and queues the request for staff. */
export async function requestProtection(
  transaction: OwnerTransaction,
  { invoiceId, option, accepted }: ProtectionInput,
): Promise<Protection> {
  const { db, userId, now, today } = transaction;
  const candidate = await loadCandidate(db, { userId, invoiceId, today });
  const problem = await findIneligibility(db, candidate);
  if (problem) throw problem;

  const { netCents, ...quote } = buildQuote(candidate, option);
  const termsVersion = PROTECTION_TERMS_VERSION;
  if (
    accepted &&
    (accepted.feeCents !== quote.feeCents || accepted.termsVersion !== termsVersion)
  ) {
    throw createConflict({
      code: 'offer_changed',
      detail: `accepted differs from feeCents ${quote.feeCents} and termsVersion ${termsVersion}`,
      userMessage: 'This offer has changed. Check the new figures before you accept.',
    });
  }

  const rows = await db
    .insert(protections)
    .values({
      ...quote,
      userId,
      invoiceId,
      state: 'requested',
      coveredInvoiceCents: calculateAmountDueCents(candidate.invoice),
      termsVersion,
      createdAt: now,
    })
    .returning();
  const detail = `${OPTION_NAMES[option]}, ${formatAmount(quote.feeCents)} fee`;
  await addInvoiceEvent(transaction, invoiceId, 'protection_requested', detail);
  return serializeProtection(getOnlyRow(rows));
}
