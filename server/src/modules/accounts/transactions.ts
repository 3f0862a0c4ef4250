import { and, eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import { getAccount } from './accounts';
import type { Transaction } from './schemas';
import { transactions, type TransactionRow } from './tables';

export function serializeTransaction(row: TransactionRow): Transaction {
  const { userId, ...transaction } = row;
  return transaction;
}

export async function listTransactions(
  db: Database,
  params: { userId: string; accountId: string } & PageQuery,
): Promise<Page<Transaction>> {
  await getAccount(db, { userId: params.userId, id: params.accountId });
  const keyset = buildKeyset(transactions.occurredAt, transactions.id, params);
  const rows = await db
    .select()
    .from(transactions)
    .where(and(eq(transactions.accountId, params.accountId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(rows.map(serializeTransaction), params, (item) => item.occurredAt);
}
