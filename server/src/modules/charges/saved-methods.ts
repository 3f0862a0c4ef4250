import { and, eq, isNull } from 'drizzle-orm';
import { createId } from '@/db/columns';
import type { Database } from '@/db/database';
import type { Dependencies } from '@/dependencies';
import { createRefusal } from '@/http/problem';
import { defineJob } from '@/jobs/job';
import type { OwnerTransaction } from '@/journal/owner-transaction';
import { getClientRow } from '@/modules/clients/clients';
import { clients } from '@/modules/clients/tables';
import { formatMethodLabel } from './charges';
import type { SavedMethod } from './schemas';
import { savedMethods, type SavedMethodRow } from './tables';

/** A card or bank account that a client entered in the vault's fields. */
export type HostedMethod = Pick<SavedMethodRow, 'method' | 'token' | 'brand' | 'last4'>;

export const deleteVaultTokenJob = defineJob<{ token: string }>(
  'delete_payment_method_token',
  ({ providers }, { token }) => providers.vault.deleteToken(token),
);

/** Asks the vault what `token` stands for. Call it before opening a transaction. */
export async function resolveHostedMethod(
  { providers }: Dependencies,
  token: string,
): Promise<HostedMethod> {
  const vaultMethod = await providers.vault.findMethod(token);
  if (!vaultMethod) {
    throw createRefusal({
      code: 'unknown_token',
      detail: 'token is not a payment method in the vault',
      userMessage: "We couldn't read those payment details. Please enter them again.",
    });
  }
  const { kind, brand, last4 } = vaultMethod;
  return { method: kind === 'bank' ? 'bank' : 'card_not_present', token, brand, last4 };
}

export function serializeSavedMethod(row: SavedMethodRow): SavedMethod {
  return { method: row.method, label: formatMethodLabel(row), consentedAt: row.consentedAt };
}

function matchCurrentMethod(userId: string, clientId: string) {
  return and(
    eq(savedMethods.userId, userId),
    eq(savedMethods.clientId, clientId),
    isNull(savedMethods.removedAt),
  );
}

export async function findSavedMethod(
  { db, userId }: { db: Database; userId: string },
  clientId: string,
): Promise<SavedMethodRow | undefined> {
  const [row] = await db.select().from(savedMethods).where(matchCurrentMethod(userId, clientId));
  return row;
}

/** Throws 404 for another owner's client, and 422 `saved_method_required` without a saved method. */
export async function requireSavedMethod(
  transaction: OwnerTransaction,
  clientId: string,
): Promise<SavedMethodRow> {
  const savedMethod = await findSavedMethod(transaction, clientId);
  if (savedMethod) return savedMethod;

  const client = await getClientRow(transaction.db, { userId: transaction.userId, id: clientId });
  throw createRefusal({
    code: 'saved_method_required',
    detail: `clientId ${clientId} has no saved payment method`,
    userMessage: `${client.name} hasn't saved a card or bank account with you yet.`,
    field: 'clientId',
  });
}

/** Replaces the client's saved method, and records the sentence that they agreed to. */
export async function saveMethod(
  { db, userId, now }: OwnerTransaction,
  params: { clientId: string; source: HostedMethod; consentText: string; consentedAt?: Date },
): Promise<void> {
  const { clientId, source, consentText, consentedAt = now } = params;
  const replacedMethods = await db
    .update(savedMethods)
    .set({ removedAt: now })
    .where(matchCurrentMethod(userId, clientId))
    .returning();
  for (const { token } of replacedMethods) {
    if (token !== source.token) await deleteVaultTokenJob.enqueue(db, { token });
  }
  const id = createId();
  await db
    .insert(savedMethods)
    .values({ ...source, id, userId, clientId, consentText, consentedAt });
  // The API shows this reference, so it is not the token, with which the method can be charged.
  await db.update(clients).set({ vaultCustomerRef: id }).where(eq(clients.id, clientId));
}
