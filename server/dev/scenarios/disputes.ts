import { and, eq } from 'drizzle-orm';
import moment from 'moment';
import { convertToUsdCents } from '@shared/amounts';
import { getOnlyRow } from '@/db/database';
import { createConflict, requireFound } from '@/http/problem';
import { charges } from '@/modules/charges/tables';
import { getDispute } from '@/modules/disputes/disputes';
import type { Dispute } from '@/modules/disputes/schemas';
import { disputes } from '@/modules/disputes/tables';
import { POLICY } from '@/policy';
import type { DisputeReason } from '@/providers/card-disputes';
import { providerOperations } from '@/providers/tables';
import { runUntilIdle, type Sandbox } from '../sandbox';

const DEFAULT_RESPONSE_DAYS = 10;

interface DisputeOptions {
  chargeId: string;
  respondBy?: Date | string;
  reason?: DisputeReason;
}

/** Has the network dispute a charge's unrefunded amount. Its event is not yet delivered. */
export async function reportDispute(
  { dependencies: { db }, fakes, clock }: Sandbox,
  { chargeId, respondBy, reason = 'not_received' }: DisputeOptions,
): Promise<string> {
  const [result] = await db
    .select({ charge: charges, chargeOperationId: providerOperations.id })
    .from(charges)
    .innerJoin(providerOperations, eq(providerOperations.subjectId, charges.id))
    .where(and(eq(charges.id, chargeId), eq(providerOperations.kind, 'charge')));
  const { charge, chargeOperationId } = requireFound(result, 'payment', chargeId);
  if (charge.status !== 'succeeded' || charge.settlementRate === null) {
    throw createConflict({
      code: 'charge_not_disputable',
      detail: `chargeId ${chargeId} has status ${charge.status}`,
      userMessage: 'Only a succeeded payment can be disputed.',
    });
  }

  const amountCents = charge.amountCents - charge.refundedCents;
  const deadline = respondBy ?? moment.utc(clock.now()).add(DEFAULT_RESPONSE_DAYS, 'days');
  return fakes.cardProcessor.openDispute({
    chargeOperationId,
    reason,
    amountCents,
    amountUsdCents: convertToUsdCents(amountCents, charge.currency, charge.settlementRate),
    evidenceDueAt: moment.utc(deadline).add(POLICY.disputes.networkMarginDays, 'days').toDate(),
  });
}

/** The network opens a dispute. Returns it after the jobs that it causes have run. */
export async function openDispute(sandbox: Sandbox, options: DisputeOptions): Promise<Dispute> {
  const { db, clock } = sandbox.dependencies;
  const providerRef = await reportDispute(sandbox, options);
  await runUntilIdle(sandbox);
  const { id, userId } = getOnlyRow(
    await db.select().from(disputes).where(eq(disputes.providerRef, providerRef)),
  );
  return getDispute(db, { userId, id, now: clock.now() });
}

export async function decideDispute(
  sandbox: Sandbox,
  { disputeId, outcome }: { disputeId: string; outcome: 'won' | 'lost' },
): Promise<Dispute> {
  const { db, clock } = sandbox.dependencies;
  const [row] = await db.select().from(disputes).where(eq(disputes.id, disputeId));
  const { userId, providerRef } = requireFound(row, 'dispute', disputeId);
  await sandbox.fakes.cardProcessor.decideDispute(providerRef, outcome);
  await runUntilIdle(sandbox);
  return getDispute(db, { userId, id: disputeId, now: clock.now() });
}
