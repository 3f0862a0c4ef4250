import { getProblem } from '@/lib/api/errors';
import type { Invoice } from '@/lib/api/generated';
import {
  createClient,
  createInvoice,
  deleteInvoice,
  updateInvoice,
} from '@/lib/api/generated/sdk.gen';
import { getInvoiceOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/lib/api/query-client';
import { cacheInvoice } from '@/lib/invoices/cache';
import {
  findLocalDraft,
  removeLocalClient,
  removeLocalDraft,
  saveLocalDraft,
  useInvoiceDraftStore,
  type LocalClient,
} from '@/lib/stores/invoice-drafts';
import { buildInvoiceInput } from './draft-input';
import { isDraftBlank, type DraftValues } from './draft-values';

/** Mutations that share a scope run one at a time, so an older upload never lands last. */
export const DRAFT_MUTATION_SCOPE = { id: 'invoice-drafts' };

function isDraftOnServer(id: string): boolean {
  const isCached =
    queryClient.getQueryData(getInvoiceOptions({ path: { id } }).queryKey) !== undefined;
  return isCached || (findLocalDraft(id)?.isOnServer ?? false);
}

/** True when the local draft has not been edited or removed since it held `values`. */
export function hasLocalValues(id: string, values: DraftValues): boolean {
  return JSON.stringify(findLocalDraft(id)?.values) === JSON.stringify(values);
}

export function saveDraftEdits(id: string, values: DraftValues): void {
  const isOnServer = isDraftOnServer(id);
  if (!isOnServer && isDraftBlank(values)) removeLocalDraft(id);
  else saveLocalDraft({ id, values, isOnServer, editedAt: new Date().toISOString() });
}

export async function uploadClient(client: LocalClient): Promise<void> {
  await createClient({ body: client });
  removeLocalClient(client.id);
}

/** Saves valid `values` on the server. Repeating the call makes one draft, because `id` is fixed. */
export async function uploadDraft(id: string, values: DraftValues): Promise<Invoice> {
  const { client } = values;
  if (!client) throw new Error(`draft ${id} has no client`);
  const localClient = useInvoiceDraftStore.getState().clients.find((item) => item.id === client.id);
  if (localClient) await uploadClient(localClient);

  const body = buildInvoiceInput(values, client);
  const { data: invoice } = isDraftOnServer(id)
    ? await updateInvoice({ path: { id }, body })
    : await createInvoice({ body: { ...body, id } });
  cacheInvoice(invoice);

  if (hasLocalValues(id, values)) removeLocalDraft(id);
  const laterEdits = findLocalDraft(id);
  if (laterEdits) saveLocalDraft({ ...laterEdits, isOnServer: true });
  return invoice;
}

/** A draft that exists only on the phone is deleted without a request. */
export async function deleteDraft(id: string): Promise<void> {
  if (isDraftOnServer(id)) {
    await deleteInvoice({ path: { id } }).catch((error: unknown) => {
      if (getProblem(error)?.code !== 'not_found') throw error;
    });
  }
  removeLocalDraft(id);
}
