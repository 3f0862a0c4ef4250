import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { SummaryRow } from '@/components/ui/summary-row';
import { useToday } from '@/hooks/use-current-user';
import { getProblem } from '@/lib/api/errors';
import type { Invoice } from '@/lib/api/generated';
import { sendInvoiceMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatShortDate } from '@/lib/dates';
import { cacheInvoice } from '@/lib/invoices/cache';
import { removeLocalDraft } from '@/lib/stores/invoice-drafts';
import { showToast } from '@/lib/stores/toast';
import { formatAmount } from '@/shared/amounts';

interface SendSheetProps {
  /** The draft as the server has it, so that the owner confirms exactly what is sent. */
  invoice: Invoice;
  onClose(): void;
}

/** Mounted only while open. */
export function SendSheet({ invoice, onClose }: SendSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id, clientName: name, recurring, wantsProtection } = invoice;
  const amount = formatAmount(invoice.totalCents, invoice.currency);
  const sending = useMutation({
    ...sendInvoiceMutation(),
    onSuccess(sentInvoice) {
      removeLocalDraft(id);
      cacheInvoice(sentInvoice);
      showToast(t('editor.send.done', { name }));
    },
  });

  function openSentInvoice(): void {
    onClose();
    router.replace(`/invoices/${id}`);
    // The offer opens on top of the invoice, so that leaving it returns there.
    if (wantsProtection) router.push(`/invoices/${id}/protect`);
  }

  function addAccount(): void {
    onClose();
    router.push('/accounts/new');
  }

  // Both branches render the same sheet: iOS cannot present one while another is being dismissed.
  if (getProblem(sending.error)?.code === 'account_required') {
    return (
      <ConfirmSheet
        isOpen
        title={t('editor.send.accountTitle')}
        body={t('editor.send.accountBody')}
        confirmLabel={t('editor.send.addAccount')}
        cancelLabel={t('editor.send.cancel')}
        onConfirm={addAccount}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isOpen
      title={t('editor.send.title', { name })}
      body={t('editor.send.body', { email: invoice.clientEmail })}
      confirmLabel={t('editor.send.confirm', { amount })}
      cancelLabel={t('editor.send.cancel')}
      request={sending}
      onConfirm={() => sending.mutate({ path: { id } }, { onSuccess: openSentInvoice })}
      onClose={() => !sending.isPending && onClose()}
    >
      <Card>
        <SummaryRow label={t('editor.terms.dueDate')} value={formatShortDate(invoice.dueDate)} />
        {recurring !== 'none' && (
          <SummaryRow
            label={t('editor.terms.recurring')}
            value={t(`editor.terms.recurrences.${recurring}`)}
          />
        )}
        <Divider />
        <SummaryRow isTotal label={t('editor.send.amount')} value={amount} />
      </Card>
      {invoice.dueDate < today && <Notice tone="warning" body={t('editor.terms.pastDueDate')} />}
      {wantsProtection && <Notice icon="verified-user" body={t('editor.send.protectNext')} />}
    </ConfirmSheet>
  );
}
