import { prorateCents } from '@shared/amounts';

/** Every fee and business limit. Input limits that forms also need are in shared/limits.ts. */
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
  invoices: { reminderOffsetDays: [-3, 0, 7, 21] },
  plans: { retryCount: 2, retryIntervalDays: 2 },
  disputes: { networkMarginDays: 1, reminderDays: [3, 1] },
  bank: { timeZone: 'America/New_York', cutoffHour: 17, minimumAchDays: 1, maximumAchDays: 3 },
  signIn: {
    codeLifetimeMinutes: 10,
    codeAttemptCount: 5,
    accessTokenLifetimeMinutes: 15,
    refreshGraceSeconds: 60,
    sessionIdleDays: 90,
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
