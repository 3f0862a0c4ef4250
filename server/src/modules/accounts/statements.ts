import { and, eq, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import moment from 'moment-timezone';
import { getLocalDate } from '@/dates';
import { getOnlyRow, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createRefusal } from '@/http/problem';
import type { FileDownload } from '@/http/route';
import { sumBalances } from '@/journal/balances';
import { getUserRow } from '@/modules/users/users';
import { renderStatementHtml, type StatementLine } from '@/web/documents/statement';
import { getOpenedAccountRow } from './account-numbers';
import { accounts, transactions } from './tables';

const MAXIMUM_LINE_COUNT = 5_000;

/** Moving money to a goal leaves the account's balance unchanged, so a statement omits it. */
function matchPostedSince(accountId: string, start: Date): SQL | undefined {
  return and(
    eq(transactions.accountId, accountId),
    ne(transactions.type, 'goal_sweep'),
    gte(transactions.postedAt, start),
  );
}

/** Works back from the journal in one snapshot, so the cost does not grow with older history. */
async function calculateBalanceAt(db: Database, accountId: string, instant: Date): Promise<number> {
  const laterSum = db
    .select({ amountCents: sql`coalesce(sum(${transactions.amountCents}), 0)` })
    .from(transactions)
    .where(matchPostedSince(accountId, instant));
  const { balanceCents, laterCents } = getOnlyRow(
    await db
      .select({
        balanceCents: sumBalances(
          accounts.userId,
          sql`name in ('available', 'hold') or name like 'goal:%'`,
        ),
        laterCents: sql`${laterSum}`.mapWith(Number),
      })
      .from(accounts)
      .where(eq(accounts.id, accountId)),
  );
  return balanceCents - laterCents;
}

async function listLines(
  db: Database,
  params: { accountId: string; start: Date; end: Date; timeZone: string },
): Promise<StatementLine[]> {
  const { accountId, start, end, timeZone } = params;
  const rows = await db
    .select()
    .from(transactions)
    .where(and(matchPostedSince(accountId, start), lt(transactions.postedAt, end)))
    .orderBy(transactions.postedAt, transactions.id)
    .limit(MAXIMUM_LINE_COUNT + 1);
  if (rows.length > MAXIMUM_LINE_COUNT) {
    throw createRefusal({
      code: 'statement_too_long',
      detail: `accountId ${accountId} has more than ${MAXIMUM_LINE_COUNT} rows in the month`,
      userMessage: `A statement holds up to ${MAXIMUM_LINE_COUNT.toLocaleString('en-US')} transactions. Export this month as a spreadsheet instead.`,
    });
  }
  return rows.map(({ postedAt, occurredAt, description, detail, amountCents }) => ({
    date: getLocalDate(postedAt ?? occurredAt, timeZone),
    description,
    detail,
    amountCents,
  }));
}

/** Renders a calendar month in the owner's time zone. The current month runs up to today. */
export async function renderStatement(
  { db, clock, config, pdfRenderer }: Dependencies,
  params: { userId: string; id: string; month: string },
): Promise<FileDownload> {
  const account = await getOpenedAccountRow(db, params);
  const owner = await getUserRow(db, params.userId);
  const { timeZone } = owner;
  const start = moment.tz(`${params.month}-01`, timeZone).toDate();
  const monthEnd = moment.tz(start, timeZone).endOf('month');
  if (start > clock.now() || monthEnd.isBefore(account.createdAt)) {
    throw createRefusal({
      code: 'statement_unavailable',
      detail: `month ${params.month} is outside the life of accountId ${account.id}`,
      userMessage: 'There is no statement for that month.',
      field: 'month',
    });
  }

  const end = new Date(monthEnd.valueOf() + 1);
  const html = renderStatementHtml({
    owner,
    account,
    startDate: `${params.month}-01`,
    endDate: getLocalDate(moment.min(monthEnd, moment(clock.now())).toDate(), timeZone),
    openingBalanceCents: await calculateBalanceAt(db, account.id, start),
    lines: await listLines(db, { accountId: account.id, start, end, timeZone }),
    supportEmail: config.supportEmail,
    isDemo: config.isDemo,
  });
  return { fileName: `statement-${params.month}.pdf`, content: await pdfRenderer.render(html) };
}
