import { useShallow } from 'zustand/react/shallow';
import { useInvoiceDraftStore, type LocalDraft } from '@/lib/stores/invoice-drafts';

/** The drafts that exist only on this phone, last edited first. */
export function useLocalDrafts(): LocalDraft[] {
  return useInvoiceDraftStore(
    useShallow(({ drafts }) => drafts.filter((draft) => !draft.isOnServer)),
  );
}

/** Unlike `useLocalDrafts`, this causes no render while a draft is being typed. */
export function useLocalDraftCount(): number {
  return useInvoiceDraftStore(({ drafts }) => drafts.filter((draft) => !draft.isOnServer).length);
}
