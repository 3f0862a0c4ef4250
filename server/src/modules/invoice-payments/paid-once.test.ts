import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createSentInvoice } from '@dev/scenarios/invoices';
import { approveAsStaff, createProtectionRequest } from '@dev/scenarios/protections';
import { createStaffUser } from '@dev/scenarios/staff';
import { test, type TestServer } from '@test/test-server';
import { Problem } from '@/http/problem';
import { runDueWork } from '@/jobs/due-work';
import { getBalanceCents } from '@/journal/balances';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import { calculateAmountDueCents, getInvoiceRow } from '@/modules/invoices/invoice-rows';
import { guaranteeFundingWork } from '@/modules/protections/funding';
import { getProtectionRow } from '@/modules/protections/protections';
import { writeOffProtection } from '@/modules/protections/review';
import { PROTECTION_OPTIONS, type ProtectionOption } from '@/modules/protections/tables';
import { applyOnlinePayment, beginOnlinePayment, reverseOnlinePayment } from './online-payments';
import {
  previewOutsidePayment,
  recordOutsidePayment,
  undoOutsidePayment,
} from './outside-payments';
import type { InvoicePayment } from './schemas';

const SEED = 20_270_111;
const RUN_COUNT = 60;
const TIMEOUT_MS = 180_000;
const DAY_MS = 86_400_000;

/** A requested protection on a new owner's invoice, with everything that can then happen to it. */
async function createScenario(server: TestServer, totalCents: number, option: ProtectionOption) {
  const { dependencies, db, clock } = server;
  const { userId } = await server.createOwnerWithAccount();
  const { id: invoiceId } = await createSentInvoice(server, { userId, totalCents });
  const { id } = await createProtectionRequest(server, { userId, invoiceId, option });
  const run = (work: (transaction: OwnerTransaction) => Promise<unknown>) =>
    runOwnerTransaction(dependencies, userId, work);
  const addDays = (dayCount: number) =>
    clock.moveTo(new Date(clock.now().getTime() + dayCount * DAY_MS));

  const pendingAmounts: number[] = [];
  const settledChargeIds: string[] = [];
  const outsidePayments: InvoicePayment[] = [];

  const startPayment = () =>
    run(async (transaction) => {
      pendingAmounts.push((await beginOnlinePayment(transaction, invoiceId)).amountDueCents);
    });
  // The processing fee is zero, so that the platform's revenue is the protection's fee alone.
  const settlePayment = () =>
    run(async (transaction) => {
      const amountCents = pendingAmounts.pop();
      if (!amountCents) return;
      const charge = { invoiceId, chargeId: randomUUID(), amountCents };
      await applyOnlinePayment(transaction, { ...charge, grossUsdCents: amountCents, feeCents: 0 });
      settledChargeIds.push(charge.chargeId);
    });
  const recordShare = (divisor: number) =>
    run(async (transaction) => {
      const invoice = await getInvoiceRow(transaction.db, { userId, id: invoiceId });
      const amountCents = Math.ceil(calculateAmountDueCents(invoice) / divisor);
      const input = { invoiceId, amountCents, method: 'check' } as const;
      const { debitCents } = await previewOutsidePayment(transaction.db, { ...input, userId });
      outsidePayments.push(
        await recordOutsidePayment(transaction, { ...input, confirmedDebitCents: debitCents }),
      );
    });

  const actions: Record<Action, () => Promise<unknown>> = {
    approve: () => approveAsStaff(server, id),
    startPayment,
    settlePayment,
    payByCard: () => startPayment().then(settlePayment),
    returnPayment: () =>
      run(async (transaction) => {
        const chargeId = settledChargeIds.pop();
        if (chargeId) await reverseOnlinePayment(transaction, { invoiceId, chargeId });
      }),
    recordPart: () => recordShare(3),
    recordRest: () => recordShare(1),
    undoOldest: () =>
      run(async (transaction) => {
        if (outsidePayments[0]) await undoOutsidePayment(transaction, outsidePayments[0].id);
        outsidePayments.shift();
      }),
    reachGuaranteeDay: () =>
      addDays(61).then(() => runDueWork(dependencies, [guaranteeFundingWork])),
    async writeOff() {
      await addDays(151);
      const { staffUserId } = await createStaffUser(server);
      await writeOffProtection(dependencies, { id, staffUserId, reason: 'No contact' });
    },
  };

  async function getOutcome() {
    const feeCents = await getBalanceCents({ db, userId }, 'fee_revenue');
    const availableCents = await getBalanceCents({ db, userId }, 'available');
    const outsideCents = outsidePayments.reduce((sum, payment) => sum + payment.amountCents, 0);
    const protection = await getProtectionRow(db, { id });
    return { grossReceivedCents: availableCents + outsideCents + feeCents, feeCents, protection };
  }

  /** Starts the actions together. A refusal is a valid outcome; any other error fails the test. */
  async function performAll(names: Action[]) {
    const results = await Promise.allSettled(names.map((name) => actions[name]()));
    for (const result of results) {
      if (result.status === 'rejected' && !(result.reason instanceof Problem)) throw result.reason;
    }
  }

  return { performAll, getOutcome };
}

const ACTIONS = [
  'approve',
  'startPayment',
  'settlePayment',
  'payByCard',
  'returnPayment',
  'recordPart',
  'recordRest',
  'undoOldest',
  'reachGuaranteeDay',
  'writeOff',
] as const;

type Action = (typeof ACTIONS)[number];

// Most of the life cycle lies behind approval, so it is drawn more often than the other actions.
const actionArbitrary = fc.constantFrom<Action>('approve', 'approve', ...ACTIONS);
const stepArbitrary = fc.array(actionArbitrary, { minLength: 1, maxLength: 2 });

test(
  'pays the owner the total once, less one fee, whatever the order of events',
  { timeout: TIMEOUT_MS },
  async ({ server }) => {
    const property = fc.asyncProperty(
      fc.integer({ min: 100, max: 5_000_000 }),
      fc.constantFrom(...PROTECTION_OPTIONS),
      fc.array(stepArbitrary, { minLength: 4, maxLength: 9 }),
      async (totalCents, option, steps) => {
        const { performAll, getOutcome } = await createScenario(server, totalCents, option);

        for (const step of steps) {
          await performAll(step);
          expect((await getOutcome()).grossReceivedCents).toBeLessThanOrEqual(totalCents);
        }
        expect(await server.findInvariantViolations()).toEqual([]);
        await performAll(['settlePayment']);
        await performAll(['payByCard']);

        const { grossReceivedCents, feeCents, protection } = await getOutcome();
        expect(grossReceivedCents).toBe(totalCents);
        expect(feeCents).toBe(protection.approvedAt ? protection.feeCents : 0);
        expect(protection.state).toBe(protection.fundedAt ? 'recovered' : 'closed');
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
);
