import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DRAFT_MUTATION_SCOPE } from '@/lib/invoice-editor/draft-storage';
import { findDraftToSync, syncDrafts } from '@/lib/invoice-editor/draft-sync';
import { useIsOffline } from '@/lib/stores/connection';
import { useInvoiceDraftStore, useOpenDraftStore } from '@/lib/stores/invoice-drafts';

const RETRY_INTERVAL_MS = 30_000;

/** Mounted once. `isEnabled` is true while an approved owner is signed in and the app is unlocked. */
export function useDraftSync(isEnabled: boolean): void {
  const isOffline = useIsOffline();
  const openIds = useOpenDraftStore((state) => state.openIds);
  const hasUploads = useInvoiceDraftStore(
    ({ drafts, clients }) => clients.length > 0 || findDraftToSync(drafts, openIds) !== undefined,
  );
  const { mutate: startSync } = useMutation({
    mutationFn: syncDrafts,
    scope: DRAFT_MUTATION_SCOPE,
  });
  const shouldSync = isEnabled && !isOffline && hasUploads;

  useEffect(() => {
    if (!shouldSync) return;
    startSync();
    const timer = setInterval(() => startSync(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldSync, startSync]);
}
