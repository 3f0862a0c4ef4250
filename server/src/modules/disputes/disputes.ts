import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { LIMITS } from '@shared/limits';
import { getOnlyRow, type Database } from '@/db/database';
import { buildKeyset, buildPage, type Page } from '@/http/pagination';
import { requireFound } from '@/http/problem';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { charges } from '@/modules/charges/tables';
import { clients } from '@/modules/clients/tables';
import { invoices } from '@/modules/invoices/tables';
import { isDisputeLocked } from './deadlines';
import { REASON_GUIDANCE } from './reasons';
import type { Dispute, DisputeQuery, DisputeSummary, EvidenceFile } from './schemas';
import { disputes, evidenceFiles, type DisputeRow } from './tables';

export interface DisputeParams {
  userId: string;
  id: string;
}

function selectDisputes(db: Database) {
  return db
    .select({
      row: disputes,
      clientName: clients.name,
      invoiceId: charges.invoiceId,
      invoiceNumber: invoices.number,
      chargedAt: charges.createdAt,
    })
    .from(disputes)
    .innerJoin(charges, eq(charges.id, disputes.chargeId))
    .innerJoin(clients, eq(clients.id, charges.clientId))
    .leftJoin(invoices, eq(invoices.id, charges.invoiceId));
}

type DisputeResult = Awaited<ReturnType<typeof selectDisputes>>[number];

function serializeSummary({ row, ...names }: DisputeResult, now: Date): DisputeSummary {
  const { userId, providerRef, statement, nextActionAt, chargeAmountCents, ...dispute } = row;
  return {
    ...dispute,
    ...names,
    reasonTitle: REASON_GUIDANCE[row.reason].title,
    isLocked: isDisputeLocked(row, now),
  };
}

export async function getDisputeRow(db: Database, params: DisputeParams): Promise<DisputeRow> {
  const [row] = await db
    .select()
    .from(disputes)
    .where(and(eq(disputes.userId, params.userId), eq(disputes.id, params.id)));
  return requireFound(row, 'dispute', params.id);
}

export async function updateDispute(
  { db }: OwnerTransaction,
  id: string,
  changes: Partial<DisputeRow>,
): Promise<DisputeRow> {
  return getOnlyRow(await db.update(disputes).set(changes).where(eq(disputes.id, id)).returning());
}

export async function listEvidenceFiles(db: Database, disputeId: string): Promise<EvidenceFile[]> {
  const { id, kind, fileName, contentType, sizeBytes } = evidenceFiles;
  const files = await db
    .select({ id, kind, fileName, contentType, sizeBytes })
    .from(evidenceFiles)
    .where(eq(evidenceFiles.disputeId, disputeId))
    .orderBy(evidenceFiles.createdAt, evidenceFiles.id);
  return files.map((file) => ({ ...file, uri: `/disputes/${disputeId}/evidence/${file.id}` }));
}

export async function getDispute(
  db: Database,
  { userId, id, now }: DisputeParams & { now: Date },
): Promise<Dispute> {
  const [results, files] = await Promise.all([
    selectDisputes(db).where(and(eq(disputes.userId, userId), eq(disputes.id, id))),
    listEvidenceFiles(db, id),
  ]);
  const result = requireFound(results[0], 'dispute', id);
  const { claim, suggestions } = REASON_GUIDANCE[result.row.reason];
  return {
    ...serializeSummary(result, now),
    claim,
    suggestions,
    statement: result.row.statement,
    evidence: files.map((file) => file.uri),
    evidenceFiles: files,
  };
}

/**
 * The first page starts with the undecided disputes, those that need a response first and then by
 * deadline. Decided disputes follow, newest first, and only they count toward `limit`.
 */
export async function listDisputes(
  db: Database,
  params: DisputeQuery & { userId: string; now: Date },
): Promise<Page<DisputeSummary>> {
  const isOwned = eq(disputes.userId, params.userId);
  const keyset = buildKeyset(disputes.createdAt, disputes.id, params);
  const undecidedResults = params.cursor
    ? []
    : await selectDisputes(db)
        .where(and(isOwned, inArray(disputes.status, ['open', 'evidence_submitted'])))
        .orderBy(sql`${disputes.response} is not null`, disputes.respondBy, disputes.id)
        .limit(LIMITS.pageRowCount);
  const decidedResults =
    params.state === 'undecided'
      ? []
      : await selectDisputes(db)
          .where(and(isOwned, isNotNull(disputes.decidedAt), keyset.where))
          .orderBy(...keyset.orderBy)
          .limit(keyset.limit);

  const serializeResult = (result: DisputeResult) => serializeSummary(result, params.now);
  const page = buildPage(decidedResults.map(serializeResult), params, (item) => item.createdAt);
  return { ...page, items: [...undecidedResults.map(serializeResult), ...page.items] };
}
