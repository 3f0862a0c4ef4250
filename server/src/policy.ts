import { prorateCents } from '@shared/amounts';

/** Every fee and business limit. Input limits that forms also need are in shared/. */
export const POLICY = {
  fees: {
    card_not_present: { basisPoints: 290, fixedCents: 30 },
    card_present: { basisPoints: 270, fixedCents: 5 },
    bank: { basisPoints: 100, minimumCents: 100, maximumCents: 1_000 },
    disputeCents: 1_500,
  },
  protection: {
    immediateTiers: [
      { maximumDueDays: 30, basisPoints: 300 },
      { maximumDueDays: 60, basisPoints: 400 },
      { maximumDueDays: 90, basisPoints: 500 },
    ],
    guaranteeBasisPoints: 150,
    guaranteeDays: 30,
    maximumDueDays: 90,
    clientCapCents: 5_000_000,
    writeOffOverdueDays: 120,
  },
  creditMilestones: [
    { service: 'credit_line', requiredProtectedCount: 5, requiredOnTimeRate: 0.8 },
    { service: 'client_pay_later', requiredProtectedCount: 10, requiredOnTimeRate: 0.9 },
  ],
  goals: { maximumCount: 30 },
  bills: { maximumPayeeCount: 200 },
  invoices: { reminderOffsetDays: [-3, 0, 7, 21] },
  paymentRequests: { lifetimeDays: 14 },
  plans: { retryCount: 2, retryIntervalDays: 2 },
  disputes: { networkMarginDays: 1, reminderDays: [3, 1] },
  bank: {
    timeZone: 'America/New_York',
    cutoffHour: 17,
    minimumAchDays: 1,
    maximumAchDays: 3,
    settlementRetryDays: 3,
  },
  reconciliation: {
    maximumPendingHours: 1,
    /** The slowest ACH transfer or bank debit, with a holiday weekend, settles within this. */
    maximumSettlementDays: 10,
    lookbackDays: 40,
  },
  signIn: {
    codeLifetimeMinutes: 10,
    codeAttemptCount: 5,
    accessTokenLifetimeMinutes: 15,
    refreshGraceSeconds: 60,
    sessionIdleDays: 90,
    staffSessionHours: 12,
  },
} as const;

const HOUR_SECONDS = 3_600;

/** They sit well above real use. Transfers have none. */
export const RATE_LIMITS = {
  codesPerNetwork: {
    name: 'codes_per_ip',
    maximumCount: 300,
    windowSeconds: HOUR_SECONDS,
    userMessage: 'Too many codes were requested from this network. Try again in an hour.',
  },
  codesPerEmail: {
    name: 'codes_per_email',
    maximumCount: 5,
    windowSeconds: 900,
    userMessage: 'You can ask for 5 codes every 15 minutes. Try again shortly.',
  },
  dailyCodesPerEmail: {
    name: 'daily_codes_per_email',
    maximumCount: 20,
    windowSeconds: 24 * HOUR_SECONDS,
    userMessage: 'You can ask for 20 codes a day. Try again tomorrow.',
  },
  invoiceSends: {
    name: 'send_invoice',
    maximumCount: 100,
    windowSeconds: HOUR_SECONDS,
    userMessage: 'You can send 100 invoices an hour. Your draft is saved, so try again later.',
  },
  invoiceResends: {
    name: 'resend_invoice',
    maximumCount: 100,
    windowSeconds: HOUR_SECONDS,
    userMessage: 'You can send 100 reminders and copies an hour. Try again later.',
  },
  paymentRequests: {
    name: 'payment_requests',
    maximumCount: 100,
    windowSeconds: HOUR_SECONDS,
    userMessage: 'You can create up to 100 payment links an hour. Try again later.',
  },
  /** For one plan. Each reactivation mails the client. */
  planReactivations: {
    name: 'plan_reactivations',
    maximumCount: 10,
    windowSeconds: 24 * HOUR_SECONDS,
    userMessage: 'You can resume a plan 10 times a day. Try again tomorrow.',
  },
  /** For one link, so that it cannot be used to test stolen cards. */
  paymentAttempts: {
    name: 'payment_attempts',
    maximumCount: 15,
    windowSeconds: HOUR_SECONDS,
    userMessage: 'This link allows 15 payment attempts an hour. Please try again later.',
  },
  linkDownloads: {
    name: 'pay_page_downloads',
    maximumCount: 60,
    windowSeconds: HOUR_SECONDS,
    userMessage: 'This link allows 60 downloads an hour. Please try again later.',
  },
} as const;

/** Returns `basisPoints` hundredths of a percent of `amountCents`, rounded half up. */
export function applyBasisPoints(amountCents: number, basisPoints: number): number {
  return prorateCents(amountCents, basisPoints, 10_000);
}

/** Returns the processing fee of a charge. The fee never exceeds `amountUsdCents`. */
export function calculateProcessingFeeCents(
  amountUsdCents: number,
  method: 'card_not_present' | 'card_present' | 'bank',
): number {
  const rule = POLICY.fees[method];
  const percentCents = applyBasisPoints(amountUsdCents, rule.basisPoints);
  const feeCents =
    'fixedCents' in rule
      ? percentCents + rule.fixedCents
      : Math.min(Math.max(percentCents, rule.minimumCents), rule.maximumCents);
  return Math.min(feeCents, amountUsdCents);
}
