import { and, eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { buildKeyset, buildPage, type Page, type PageQuery } from '@/http/pagination';
import { createConflict, requireFound } from '@/http/problem';
import { runOwnerTransaction, type OwnerTransaction } from '@/journal/owner-transaction';
import type { Formation, FormationInput, FormationSummary } from './schemas';
import { formations, type FormationRow } from './tables';

export interface FormationKey {
  userId: string;
  id: string;
}

export function serializeFormation(row: FormationRow): Formation {
  const { filingRef, submissionId, ...formation } = row;
  return formation;
}

export async function getFormationRow(
  db: Database,
  { userId, id }: FormationKey,
): Promise<FormationRow> {
  const [row] = await db
    .select()
    .from(formations)
    .where(and(eq(formations.id, id), eq(formations.userId, userId)));
  return requireFound(row, 'filing', id);
}

export async function updateFormationRow(
  { db }: OwnerTransaction,
  id: string,
  changes: Partial<FormationRow>,
): Promise<FormationRow> {
  return getOnlyRow(
    await db.update(formations).set(changes).where(eq(formations.id, id)).returning(),
  );
}

export async function listFormations(
  db: Database,
  params: { userId: string } & PageQuery,
): Promise<Page<FormationSummary>> {
  const keyset = buildKeyset(formations.createdAt, formations.id, params);
  const rows = await db
    .select()
    .from(formations)
    .where(and(eq(formations.userId, params.userId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  const items = rows.map(serializeFormation).map(({ ein, ...summary }) => summary);
  return buildPage(items, params, (item) => item.createdAt);
}

export async function createFormation(
  { db, clock }: Dependencies,
  userId: string,
  input: FormationInput,
): Promise<Formation> {
  const values = { ...input, userId, createdAt: clock.now() };
  return serializeFormation(getOnlyRow(await db.insert(formations).values(values).returning()));
}

export function isEditable({ status }: FormationRow): boolean {
  return status === 'draft' || status === 'rejected';
}

function assertEditable(row: FormationRow): void {
  if (isEditable(row)) return;
  throw createConflict({
    code: 'formation_not_editable',
    detail: `formation ${row.id} is ${row.status}`,
    userMessage: "This filing has been submitted, so it can't be changed.",
  });
}

/** A rejected filing keeps its status and reason while it is being corrected. */
export function updateFormation(
  dependencies: Dependencies,
  key: FormationKey,
  input: FormationInput,
): Promise<Formation> {
  return runOwnerTransaction(dependencies, key.userId, async (transaction) => {
    const row = await getFormationRow(transaction.db, key);
    assertEditable(row);
    const changes = { step: row.step, ...input };
    return serializeFormation(await updateFormationRow(transaction, row.id, changes));
  });
}

export function discardFormation(dependencies: Dependencies, key: FormationKey): Promise<void> {
  return runOwnerTransaction(dependencies, key.userId, async ({ db }) => {
    assertEditable(await getFormationRow(db, key));
    await db.delete(formations).where(eq(formations.id, key.id));
  });
}
