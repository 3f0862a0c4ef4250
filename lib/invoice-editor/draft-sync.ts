import { getProblem } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';
import {
  removeLocalDraft,
  saveLocalDraft,
  useInvoiceDraftStore,
  useOpenDraftStore,
  type LocalDraft,
} from '@/lib/stores/invoice-drafts';
import { showToast } from '@/lib/stores/toast';
import { hasLocalValues, uploadClient, uploadDraft } from './draft-storage';
import { listDraftErrors } from './draft-validation';

/** The server stores only complete drafts, so an unfinished one stays on the phone. */
export function findDraftToSync(drafts: LocalDraft[], openIds: string[]): LocalDraft | undefined {
  return drafts.find(
    ({ id, values, refusalMessage }) =>
      !openIds.includes(id) && !refusalMessage && listDraftErrors(values).length === 0,
  );
}

/** Rejects when the failure is temporary. After any other outcome `draft` is not uploaded again. */
async function syncDraft(draft: LocalDraft): Promise<void> {
  const { id, values } = draft;
  try {
    await uploadDraft(id, values);
  } catch (error) {
    const problem = getProblem(error);
    const wasSent = problem?.code === 'invoice_not_draft';
    const wasDeleted = problem?.code === 'not_found' && draft.isOnServer;
    if (wasSent || wasDeleted) {
      removeLocalDraft(id);
      const name = values.client?.name ?? '';
      showToast(i18n.t(wasSent ? 'editor.sync.sent' : 'editor.sync.deleted', { name }), 'error');
    } else if (problem?.status === 422 || problem?.status === 404) {
      if (hasLocalValues(id, values))
        saveLocalDraft({ ...draft, refusalMessage: problem.userMessage });
    } else {
      throw error;
    }
  }
}

/** Uploads each finished draft that no editor has open, and each client who was added offline. */
export async function syncDrafts(): Promise<void> {
  const findNextDraft = () =>
    findDraftToSync(useInvoiceDraftStore.getState().drafts, useOpenDraftStore.getState().openIds);
  for (let draft = findNextDraft(); draft; draft = findNextDraft()) await syncDraft(draft);
  for (const client of useInvoiceDraftStore.getState().clients) await uploadClient(client);
}
