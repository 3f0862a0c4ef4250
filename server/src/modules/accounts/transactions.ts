import { and, desc, eq, gte, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import moment from 'moment-timezone';
import { addDays } from '@/dates';
import { defineStatement, type Database } from '@/db/database';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import { createRefusal } from '@/http/problem';
import { getAccount } from './accounts';
import type { Account, Transaction, TransactionFilter } from './schemas';
import { accounts, normalizeSearchText, transactions, type TransactionRow } from './tables';

/** `from` and `to` are inclusive dates in `timeZone`. */
export type TransactionSelection = TransactionFilter & {
  userId: string;
  accountId: string;
  timeZone: string;
};

function serializeTransaction(row: TransactionRow): Transaction {
  const { userId, externalId, searchText, ...transaction } = row;
  return transaction;
}

function matchPattern(pattern: string): SQL {
  return sql`${transactions.searchText} like ${normalizeSearchText(sql`${pattern}::text`)}`;
}

function matchWord(word: string): SQL | undefined {
  // One or two letters form a trigram, which the index needs, only at the start of a word.
  if (/^[a-z]{1,2}$/i.test(word)) return or(matchPattern(`${word}%`), matchPattern(`% ${word}%`));
  // Normalized first: a full-width percent sign becomes a wildcard under NFKD.
  return matchPattern(`%${word.normalize('NFKD').replace(/[\\%_]/g, '\\$&')}%`);
}

function buildFilter(selection: TransactionSelection): SQL | undefined {
  const { accountId, direction, from, to, query, timeZone } = selection;
  const getStartOfDay = (date: string) => moment.tz(date, timeZone).toDate();
  return and(
    eq(transactions.accountId, accountId),
    direction === 'in' ? sql`${transactions.amountCents} > 0` : undefined,
    direction === 'out' ? sql`${transactions.amountCents} < 0` : undefined,
    from ? gte(transactions.occurredAt, getStartOfDay(from)) : undefined,
    to ? lt(transactions.occurredAt, getStartOfDay(addDays(to, 1))) : undefined,
    ...(query ? query.split(' ').map(matchWord) : []),
  );
}

/** Returns the selected account. Throws 404 for another owner's, and 422 for a reversed range. */
export function checkSelection(db: Database, selection: TransactionSelection): Promise<Account> {
  const { userId, accountId, from, to } = selection;
  if (from && to && from > to) {
    throw createRefusal({
      code: 'invalid_input',
      detail: `from (${from}) is later than to (${to})`,
      userMessage: "The end date can't be before the start date.",
      field: 'to',
    });
  }
  return getAccount(db, { userId, id: accountId });
}

/** Reads one page of a selection that passed `checkSelection`. */
export async function loadTransactionPage(
  db: Database,
  selection: TransactionSelection,
  page: PageQuery,
): Promise<Page<Transaction>> {
  const keyset = buildKeyset(transactions.occurredAt, transactions.id, page);
  const rows = await db
    .select()
    .from(transactions)
    .where(and(buildFilter(selection), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(rows.map(serializeTransaction), page, (item) => item.occurredAt);
}

export async function listTransactions(
  db: Database,
  params: TransactionSelection & PageQuery,
): Promise<Page<Transaction>> {
  await checkSelection(db, params);
  return loadTransactionPage(db, params, params);
}

// The lateral join reads `limit` index entries for each account, however long its history is.
const selectRecentTransactions = defineStatement((db) => {
  const recent = db
    .select()
    .from(transactions)
    .where(eq(transactions.accountId, accounts.id))
    .orderBy(desc(transactions.occurredAt), desc(transactions.id))
    .limit(sql.placeholder('limit'))
    .as('recent');
  return db
    .select()
    .from(accounts)
    .crossJoinLateral(recent)
    .where(and(eq(accounts.userId, sql.placeholder('userId')), ne(accounts.status, 'closed')))
    .orderBy(desc(recent.occurredAt), desc(recent.id))
    .limit(sql.placeholder('limit'))
    .prepare('select_recent_transactions');
});

/** Lists the newest transactions across the owner's open accounts. */
export async function listRecentTransactions(
  db: Database,
  params: { userId: string; limit: number },
): Promise<Transaction[]> {
  const rows = await selectRecentTransactions(db).execute(params);
  return rows.map(({ recent }) => serializeTransaction(recent));
}
