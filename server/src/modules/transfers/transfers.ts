import { and, eq, sql } from 'drizzle-orm';
import { defineStatement, type Database } from '@/db/database';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import { requireFound } from '@/http/problem';
import type { Transfer } from './schemas';
import { transfers, type TransferRow } from './tables';

function serializeTransfer(row: TransferRow): Transfer {
  const { userId, ...transfer } = row;
  return transfer;
}

const selectTransfer = defineStatement((db) =>
  db
    .select()
    .from(transfers)
    .where(
      and(eq(transfers.id, sql.placeholder('id')), eq(transfers.userId, sql.placeholder('userId'))),
    )
    .prepare('select_transfer'),
);

export async function getTransfer(
  db: Database,
  params: { userId: string; id: string },
): Promise<Transfer> {
  const [row] = await selectTransfer(db).execute(params);
  return serializeTransfer(requireFound(row, 'transfer', params.id));
}

export async function listTransfers(
  db: Database,
  params: { userId: string } & PageQuery,
): Promise<Page<Transfer>> {
  const keyset = buildKeyset(transfers.createdAt, transfers.id, params);
  const rows = await db
    .select()
    .from(transfers)
    .where(and(eq(transfers.userId, params.userId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return buildPage(rows.map(serializeTransfer), params, (item) => item.createdAt);
}

const selectUpcomingTransfers = defineStatement((db) =>
  db
    .select()
    .from(transfers)
    // The status is a literal, so that the generic plan can use the partial index.
    .where(and(eq(transfers.userId, sql.placeholder('userId')), sql`status = 'scheduled'`))
    .orderBy(transfers.scheduledFor, transfers.id)
    .limit(sql.placeholder('limit'))
    .prepare('select_upcoming_transfers'),
);

/** Lists scheduled transfers, soonest first. */
export async function listUpcomingTransfers(
  db: Database,
  params: { userId: string; limit: number },
): Promise<Transfer[]> {
  return (await selectUpcomingTransfers(db).execute(params)).map(serializeTransfer);
}

export async function updateTransfer(
  db: Database,
  id: string,
  changes: Partial<TransferRow>,
): Promise<void> {
  await db.update(transfers).set(changes).where(eq(transfers.id, id));
}
