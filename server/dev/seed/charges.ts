import { randomUUID } from 'node:crypto';
import { createRefund } from '@/modules/charges/refunds';
import type { Charge } from '@/modules/charges/schemas';
import { saveStatement } from '@/modules/disputes/evidence';
import { respondToDispute } from '@/modules/disputes/responses';
import type { DisputeReason } from '@/providers/card-disputes';
import { runUntilIdle } from '../sandbox';
import { chargeSavedMethod, saveCard } from '../scenarios/charges';
import { decideDispute, openDispute } from '../scenarios/disputes';
import { startPlan } from '../scenarios/plans';
import type { ClientKey } from './clients';
import type { DemoOwner } from './demo-owner';

/** A charge with no invoice. */
interface Sale {
  daysAgo: number;
  client: ClientKey;
  amountCents: number;
  description: string;
  method: 'reader' | 'declined_reader' | 'card' | 'us_bank';
  refundedDaysAgo?: number;
  dispute?: SaleDispute;
}

/** With a `statement` the owner submits evidence. With an `outcome` the network decides. */
interface SaleDispute {
  daysAgo: number;
  reason: DisputeReason;
  statement?: string;
  outcome?: 'won' | 'lost';
}

const RESPONSE_DELAY_DAYS = 2;
const DECISION_DELAY_DAYS = 25;

// prettier-ignore
const SALES: Sale[] = [
  {
    daysAgo: 284, client: 'marcus', amountCents: 32_000, description: 'Lettering workshop', method: 'card',
    dispute: {
      daysAgo: 262, reason: 'unrecognized', outcome: 'won',
      statement: 'Marcus booked the workshop by email and signed the attendance sheet.',
    },
  },
  { daysAgo: 215, client: 'priya', amountCents: 14_000, description: 'Two risograph prints', method: 'reader' },
  {
    daysAgo: 215, client: 'owen', amountCents: 8_500, description: 'Poster, shipped', method: 'reader',
    dispute: {
      daysAgo: 184, reason: 'not_received', outcome: 'lost',
      statement: 'I mailed the poster the next day, without tracking.',
    },
  },
  { daysAgo: 62, client: 'elena', amountCents: 32_000, description: 'Lettering workshop', method: 'card', refundedDaysAgo: 57 },
  {
    daysAgo: 40, client: 'dana', amountCents: 45_000, description: 'Wedding invitations', method: 'card',
    dispute: {
      daysAgo: 18, reason: 'not_as_described',
      statement: 'Dana approved the final proof in writing before it went to print.',
    },
  },
  { daysAgo: 24, client: 'priya', amountCents: 21_000, description: 'Three risograph prints', method: 'declined_reader' },
  { daysAgo: 24, client: 'priya', amountCents: 21_000, description: 'Three risograph prints', method: 'reader' },
  {
    daysAgo: 13, client: 'elena', amountCents: 18_000, description: 'Portfolio review', method: 'card',
    dispute: { daysAgo: 4, reason: 'duplicate' },
  },
  { daysAgo: 2, client: 'tidewater', amountCents: 60_000, description: 'Deposit for the field guide', method: 'us_bank' },
];

async function chargeSale({ sandbox, ensureClientId }: DemoOwner, sale: Sale): Promise<Charge> {
  const { amountCents, description, method } = sale;
  const input = { clientId: await ensureClientId(sale.client), amountCents, description };
  if (method === 'card' || method === 'us_bank') {
    await saveCard(sandbox, { clientId: input.clientId, fieldSet: method });
    return chargeSavedMethod(sandbox, input);
  }
  const outcome = method === 'reader' ? 'approved' : 'declined';
  return chargeSavedMethod(sandbox, { ...input, readerToken: `reader_${outcome}_${randomUUID()}` });
}

function scheduleDispute(owner: DemoOwner, chargeId: string, dispute: SaleDispute): void {
  const { sandbox, timeline, userId } = owner;
  const { daysAgo, reason, statement, outcome } = dispute;
  timeline.schedule(daysAgo, async () => {
    const { id } = await openDispute(sandbox, { chargeId, reason });
    if (!statement) return;
    timeline.schedule(daysAgo - RESPONSE_DELAY_DAYS, async () => {
      await saveStatement(sandbox.dependencies, { userId, id, statement });
      await respondToDispute(sandbox.dependencies, { userId, id, response: 'evidence' });
      await runUntilIdle(sandbox);
    });
    if (!outcome) return;
    timeline.schedule(daysAgo - DECISION_DELAY_DAYS, () =>
      decideDispute(sandbox, { disputeId: id, outcome }),
    );
  });
}

export function scheduleCharges(owner: DemoOwner): void {
  const { sandbox, timeline, ensureClientId, runAsOwner } = owner;
  for (const sale of SALES) {
    timeline.schedule(sale.daysAgo, async () => {
      const { id: chargeId } = await chargeSale(owner, sale);
      if (sale.dispute) scheduleDispute(owner, chargeId, sale.dispute);
      if (!sale.refundedDaysAgo) return;
      timeline.schedule(sale.refundedDaysAgo, async () => {
        await runAsOwner((transaction) => createRefund(transaction, { chargeId }));
        await runUntilIdle(sandbox);
      });
    });
  }
  timeline.schedule(160, async () => {
    const clientId = await ensureClientId('kite');
    await saveCard(sandbox, { clientId });
    await startPlan(sandbox, { clientId, amountCents: 24_000, description: 'Website care' });
  });
}
