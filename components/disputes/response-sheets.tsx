import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { SummaryRow } from '@/components/ui/summary-row';
import { useCacheDispute } from '@/hooks/disputes/use-dispute';
import type { StatementDraft } from '@/hooks/disputes/use-statement-draft';
import type { Dispute } from '@/lib/api/generated';
import { submitDisputeEvidence } from '@/lib/api/generated/sdk.gen';
import { acceptDisputeMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';

interface ResponseSheetProps {
  dispute: Dispute;
  onClose(): void;
}

interface SubmitSheetProps extends ResponseSheetProps {
  draft: StatementDraft;
  failedUploadCount: number;
}

export function SubmitSheet({
  dispute,
  draft,
  failedUploadCount,
  onClose,
}: SubmitSheetProps): ReactElement {
  const { t } = useTranslation();
  const cacheDispute = useCacheDispute();
  const submission = useMutation({
    async mutationFn() {
      if (draft.hasChanges) await draft.save();
      return (await submitDisputeEvidence({ path: { id: dispute.id } })).data;
    },
    onSuccess(submittedDispute) {
      cacheDispute(submittedDispute);
      onClose();
      showToast(t('disputes.submit.done'));
    },
  });
  return (
    <ConfirmSheet
      isOpen
      title={t('disputes.submit.title')}
      body={t('disputes.submit.body')}
      confirmLabel={t('disputes.submit.confirm')}
      request={submission}
      onConfirm={() => submission.mutate()}
      onClose={onClose}
    >
      <Card>
        <SummaryRow
          label={t('disputes.submit.files')}
          value={String(dispute.evidenceFiles.length)}
        />
        <SummaryRow
          label={t('disputes.statement.label')}
          value={t(draft.text.trim() ? 'disputes.submit.included' : 'disputes.submit.missing')}
        />
      </Card>
      {failedUploadCount > 0 && (
        <Notice
          tone="error"
          body={t('disputes.submit.failedUploads', { count: failedUploadCount })}
        />
      )}
      {!dispute.evidenceFiles.some(({ kind }) => kind === 'upload') && (
        <Notice tone="warning" body={t('disputes.submit.noUploads')} />
      )}
    </ConfirmSheet>
  );
}

export function AcceptSheet({ dispute, onClose }: ResponseSheetProps): ReactElement {
  const { t } = useTranslation();
  const cacheDispute = useCacheDispute();
  const acceptance = useMutation({
    ...acceptDisputeMutation(),
    onSuccess(acceptedDispute) {
      cacheDispute(acceptedDispute);
      onClose();
      showToast(t('disputes.accept.done'));
    },
  });
  const { id, clientName, amountCents, feeCents, invoiceNumber } = dispute;
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('disputes.accept.title')}
      body={t('disputes.accept.body', {
        name: clientName,
        amount: formatAmount(amountCents),
        fee: formatAmount(feeCents),
      })}
      confirmLabel={t('disputes.accept.confirm')}
      request={acceptance}
      onConfirm={() => acceptance.mutate({ path: { id } })}
      onClose={onClose}
    >
      {invoiceNumber ? (
        <Notice body={t('disputes.accept.reopens', { number: invoiceNumber })} />
      ) : null}
    </ConfirmSheet>
  );
}
