import { randomUUID } from 'node:crypto';
import { addDays } from '@/dates';
import { getBalanceCents } from '@/journal/balances';
import { getGoal } from '@/modules/goals/goals';
import { getNextEstimatedTaxDate } from '@/modules/goals/tax-dates';
import type { Transfer } from '@/modules/transfers/schemas';
import { getAccountRef, rejectTransfer, startTransfer } from '../scenarios/banking';
import { addPayee, payBill, returnBillPayment } from '../scenarios/bills';
import { createSavingsGoal } from '../scenarios/goals';
import type { DemoOwner } from './demo-owner';
import { HISTORY_DAY_COUNT } from './timeline';

const MONTH_DAY_COUNT = 30;
const POWER_BILL_CENTS = [
  9_124, 8_876, 7_231, 6_418, 7_702, 10_355, 11_890, 9_964, 7_145, 6_980, 7_833, 8_410,
];
const COWORKING_CENTS = 35_000;
const HOME_RENT_CENTS = 185_000;
const CARD_SPENDING_SHARE = 0.9873;
const RESERVE_CENTS = 300_000;
const MAXIMUM_DRAW_CENTS = 550_000;
const ROUNDING_CENTS = 5_000;
const TAX_LEAD_DAYS = 2;

function roundDownCents(amountCents: number): number {
  return amountCents - (amountCents % ROUNDING_CENTS);
}

/** Lists one day in each of the last twelve months, oldest first. */
function listMonthlyDays(lastDaysAgo: number): number[] {
  return Array.from({ length: 12 }, (_, index) => lastDaysAgo + (11 - index) * MONTH_DAY_COUNT);
}

function startDraw(
  owner: DemoOwner,
  amountCents: number,
  scheduledFor?: string,
): Promise<Transfer> {
  const { sandbox, userId, accountId: fromAccountId, linkedAccountId: toAccountId } = owner;
  const input = { fromAccountId, toAccountId, amountCents, scheduledFor, memo: 'Paying myself' };
  return startTransfer(sandbox, { userId, ...input });
}

async function spendAtLinkedBank(
  { sandbox, linkedAccountId }: DemoOwner,
  description: string,
  amountCents: number,
): Promise<void> {
  await sandbox.fakes.bankLink.reportChange({
    accountRef: await getAccountRef(sandbox, linkedAccountId),
    id: randomUUID(),
    description,
    amountCents: -amountCents,
    isPending: false,
  });
}

/** Each draw follows the balance, because tax dates and monthly rules shift with today's date. */
function scheduleDraws(owner: DemoOwner): void {
  const { timeline, runAsOwner } = owner;
  for (const daysAgo of listMonthlyDays(21)) {
    timeline.schedule(daysAgo, async () => {
      const availableCents = await runAsOwner((transaction) =>
        getBalanceCents(transaction, 'available'),
      );
      const drawCents = Math.min(
        roundDownCents(availableCents - RESERVE_CENTS),
        MAXIMUM_DRAW_CENTS,
      );
      if (drawCents <= 0) return;
      await startDraw(owner, drawCents);
      const rentCents = Math.min(drawCents, HOME_RENT_CENTS);
      const cardCents = Math.round((drawCents - rentCents) * CARD_SPENDING_SHARE);
      timeline.schedule(daysAgo - 6, () => spendAtLinkedBank(owner, 'Greene Ave rent', rentCents));
      if (cardCents === 0) return;
      timeline.schedule(daysAgo - 9, () => spendAtLinkedBank(owner, 'Meridale card', cardCents));
    });
  }
  timeline.schedule(95, async () =>
    rejectTransfer(owner.sandbox, { transferId: (await startDraw(owner, 50_000)).id }),
  );
  timeline.schedule(6, () => spendAtLinkedBank(owner, 'Fern Street Coffee', 1_475));
  timeline.schedule(5, () => spendAtLinkedBank(owner, 'Clinton Hill Grocer', 8_632));
  timeline.schedule(2, () => startDraw(owner, 350_000, timeline.getDate(-9)));
}

async function scheduleBills({ sandbox, timeline, userId }: DemoOwner): Promise<void> {
  const power = await addPayee(sandbox, { userId, billerName: 'City Power & Light' });
  const coworking = await addPayee(sandbox, {
    userId,
    billerName: 'Común Coworking',
    accountAtBiller: 'CC2093148',
  });
  const insurance = await addPayee(sandbox, {
    userId,
    billerName: "O'Malley Mutual Insurance",
    accountAtBiller: 'PL7745102',
    nickname: 'Liability insurance',
  });
  const payPayee = ({ id }: { id: string }, amountCents: number, sendOn?: string) =>
    payBill(sandbox, { userId, payeeId: id, amountCents, sendOn });

  for (const [monthsAgo, amountCents] of POWER_BILL_CENTS.toReversed().entries()) {
    timeline.schedule(1 + monthsAgo * MONTH_DAY_COUNT, () => payPayee(power, amountCents));
  }
  for (const daysAgo of listMonthlyDays(25)) {
    timeline.schedule(daysAgo, () => payPayee(coworking, COWORKING_CENTS));
  }
  timeline.schedule(2, () => payPayee(coworking, COWORKING_CENTS, timeline.getDate(-5)));
  timeline.schedule(46, async () => {
    const { id: billPaymentId } = await payPayee(insurance, 41_200);
    timeline.schedule(44, () => returnBillPayment(sandbox, { billPaymentId }));
    timeline.schedule(43, () => payPayee(insurance, 41_200));
  });
}

async function scheduleTaxPayments(owner: DemoOwner): Promise<void> {
  const { sandbox, timeline, userId, runAsOwner } = owner;
  const { id: goalId } = await createSavingsGoal(sandbox, { userId, targetCents: 1_000_000 });
  const { id: payeeId } = await addPayee(sandbox, {
    userId,
    billerName: 'Federal Tax Office, Estimated Tax',
    accountAtBiller: '1040ES2291',
    nickname: 'Quarterly tax',
  });

  async function payTaxFromGoal(): Promise<void> {
    const { balanceCents } = await runAsOwner((transaction) => getGoal(transaction, goalId));
    await payBill(sandbox, { userId, payeeId, goalId, amountCents: roundDownCents(balanceCents) });
  }

  // The goal is still empty in the first month.
  let taxDate = getNextEstimatedTaxDate(timeline.getDate(HISTORY_DAY_COUNT - MONTH_DAY_COUNT));
  while (timeline.getDaysAgo(taxDate) >= 0) {
    timeline.schedule(timeline.getDaysAgo(taxDate) + TAX_LEAD_DAYS, payTaxFromGoal);
    taxDate = getNextEstimatedTaxDate(addDays(taxDate, 1));
  }
}

export async function scheduleBanking(owner: DemoOwner): Promise<void> {
  const { sandbox, timeline, userId, accountId, linkedAccountId } = owner;
  timeline.schedule(HISTORY_DAY_COUNT, () =>
    startTransfer(sandbox, {
      userId,
      fromAccountId: linkedAccountId,
      toAccountId: accountId,
      amountCents: 250_000,
      memo: 'Opening deposit',
    }),
  );
  timeline.schedule(240, () =>
    createSavingsGoal(sandbox, {
      userId,
      name: 'New laptop',
      ruleType: 'monthly',
      rulePercent: null,
      ruleMonthlyCents: 20_000,
      targetCents: 280_000,
    }),
  );
  await scheduleTaxPayments(owner);
  await scheduleBills(owner);
  scheduleDraws(owner);
}
