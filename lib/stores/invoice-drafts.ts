import { create } from 'zustand';
import type { NewClient } from '@/lib/api/generated';
import type { DraftValues } from '@/lib/invoice-editor/draft-values';
import { createOwnerStore } from './storage';

/** Edits that the server does not have yet. An upload removes them from the phone. */
export interface LocalDraft {
  id: string;
  values: DraftValues;
  /** Such a draft is updated and never created, so that one deleted elsewhere stays deleted. */
  isOnServer: boolean;
  editedAt: string;
  /** Why the server refused `values`. They are not uploaded again until they change. */
  refusalMessage?: string;
}

/** A client who was added offline. */
export type LocalClient = NewClient & { id: string };

export interface InvoiceDraftState {
  /** Last edited first. */
  drafts: LocalDraft[];
  clients: LocalClient[];
}

export const useInvoiceDraftStore = createOwnerStore<InvoiceDraftState>(
  { name: 'invoice-drafts', version: 1 },
  () => ({ drafts: [], clients: [] }),
);

/** The ids of the drafts that an editor has open. Background sync skips them. */
export const useOpenDraftStore = create(() => ({ openIds: [] as string[] }));

function omitById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function findLocalDraft(id: string): LocalDraft | undefined {
  return useInvoiceDraftStore.getState().drafts.find((draft) => draft.id === id);
}

export function saveLocalDraft(draft: LocalDraft): void {
  useInvoiceDraftStore.setState(({ drafts }) => ({
    drafts: [draft, ...omitById(drafts, draft.id)],
  }));
}

export function removeLocalDraft(id: string): void {
  useInvoiceDraftStore.setState(({ drafts }) => ({ drafts: omitById(drafts, id) }));
}

export function saveLocalClient(client: LocalClient): void {
  useInvoiceDraftStore.setState(({ clients }) => ({
    clients: [client, ...omitById(clients, client.id)],
  }));
}

export function removeLocalClient(id: string): void {
  useInvoiceDraftStore.setState(({ clients }) => ({ clients: omitById(clients, id) }));
}
