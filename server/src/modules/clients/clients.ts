import { and, eq } from 'drizzle-orm';
import { createId } from '@/db/columns';
import type { Database } from '@/db/database';
import { normalizeText } from '@/db/text-search';
import { requireFound } from '@/http/problem';
import type { NewClient } from './schemas';
import { clients, type ClientRow } from './tables';

/** Also returns a removed client, because old invoices and charges refer to it. */
export async function getClientRow(
  db: Database,
  { userId, id }: { userId: string; id: string },
): Promise<ClientRow> {
  const [client] = await db
    .select()
    .from(clients)
    .where(and(eq(clients.id, id), eq(clients.userId, userId)));
  return requireFound(client, 'client', id);
}

/** Creates the client, or replaces the owner's client that has `id` and returns it to the list. */
export async function saveClient(
  { db, userId, now }: { db: Database; userId: string; now: Date },
  { id = createId(), address, ...input }: NewClient,
): Promise<ClientRow> {
  const searchText = normalizeText(`${input.name} ${input.email}`);
  const details = { ...input, address: address || null, searchText, removedAt: null };
  const [client] = await db
    .insert(clients)
    .values({ ...details, id, userId, createdAt: now })
    .onConflictDoUpdate({ target: clients.id, set: details, setWhere: eq(clients.userId, userId) })
    .returning();
  return requireFound(client, 'client', id);
}

/** Returns a removed client to the list. */
export async function restoreClient(db: Database, id: string): Promise<void> {
  await db.update(clients).set({ removedAt: null }).where(eq(clients.id, id));
}
