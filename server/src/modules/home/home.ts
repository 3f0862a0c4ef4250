import { and, eq, gt, isNull } from 'drizzle-orm';
import { getLocalDate } from '@/dates';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { listAccounts } from '@/modules/accounts/accounts';
import type { Account } from '@/modules/accounts/schemas';
import { listRecentTransactions } from '@/modules/accounts/transactions';
import { listUpcomingBillPayments } from '@/modules/bills/history';
import { disputes } from '@/modules/disputes/tables';
import { listGoals } from '@/modules/goals/goals';
import { summarizeOpenInvoices } from '@/modules/invoices/summary';
import { countUnreadNotifications } from '@/modules/notifications/inbox';
import { listUpcomingTransfers } from '@/modules/transfers/transfers';
import { getUserRow } from '@/modules/users/users';
import type { Home, UpcomingPayment } from './schemas';

const RECENT_TRANSACTION_COUNT = 5;
const UPCOMING_PAYMENT_COUNT = 5;
const OPEN_DISPUTE_COUNT = 3;

function calculateTotals(accounts: Account[]): Home['totals'] {
  const internalAccount = accounts.find(({ kind }) => kind === 'internal');
  const totalCents = accounts.reduce((sumCents, account) => sumCents + account.balanceCents, 0);
  return {
    availableCents: internalAccount?.availableCents ?? 0,
    setAsideCents: internalAccount?.setAsideCents ?? 0,
    linkedCents: totalCents - (internalAccount?.balanceCents ?? 0),
    totalCents,
  };
}

async function listUpcomingPayments(db: Database, userId: string): Promise<UpcomingPayment[]> {
  const params = { userId, limit: UPCOMING_PAYMENT_COUNT };
  const [transfers, billPayments] = await Promise.all([
    listUpcomingTransfers(db, params),
    listUpcomingBillPayments(db, params),
  ]);
  const upcomingTransfers = transfers.map(
    ({ id, toName, amountCents, scheduledFor }): UpcomingPayment => ({
      id,
      type: 'transfer',
      name: toName,
      amountCents,
      date: scheduledFor,
    }),
  );
  const upcomingBills = billPayments.map(({ id, payee, amountCents, sendOn }): UpcomingPayment => ({
    id,
    type: 'bill_payment',
    name: payee.name,
    amountCents,
    date: sendOn,
  }));
  return [...upcomingTransfers, ...upcomingBills]
    .sort((first, second) => first.date.localeCompare(second.date))
    .slice(0, UPCOMING_PAYMENT_COUNT);
}

function listOpenDisputes(db: Database, userId: string, now: Date): Promise<Home['openDisputes']> {
  return db
    .select({ id: disputes.id, amountCents: disputes.amountCents, respondBy: disputes.respondBy })
    .from(disputes)
    .where(
      and(
        eq(disputes.userId, userId),
        eq(disputes.status, 'open'),
        isNull(disputes.response),
        gt(disputes.respondBy, now),
      ),
    )
    .orderBy(disputes.respondBy)
    .limit(OPEN_DISPUTE_COUNT);
}

/** Runs nine indexed queries, none of which reads finished history beyond its limit. */
export async function getHome(
  { db, clock, config }: Dependencies,
  { userId, timeZone }: { userId: string; timeZone: string },
): Promise<Home> {
  const now = clock.now();
  const [
    user,
    unreadNotificationCount,
    accounts,
    goals,
    invoicesDue,
    upcomingPayments,
    recentTransactions,
    openDisputes,
  ] = await Promise.all([
    getUserRow(db, userId),
    countUnreadNotifications(db, { userId }),
    listAccounts(db, { userId }),
    listGoals({ db, userId, today: getLocalDate(now, timeZone) }),
    summarizeOpenInvoices(db, { userId }),
    listUpcomingPayments(db, userId),
    listRecentTransactions(db, { userId, limit: RECENT_TRANSACTION_COUNT }),
    listOpenDisputes(db, userId, now),
  ]);
  return {
    legalName: user.legalName,
    businessName: user.businessName,
    isDemo: config.isDemo,
    unreadNotificationCount,
    accounts,
    totals: calculateTotals(accounts),
    goals,
    invoicesDue,
    upcomingPayments,
    recentTransactions,
    openDisputes,
  };
}
